from dataclasses import asdict, dataclass, field
from enum import StrEnum
from typing import Protocol

from rimsmith.adapters.webhook import Webhook


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str
    # FCM accepts only string values.
    data: dict[str, str]


@dataclass(frozen=True)
class PushPayload(PushMessage):
    """A message addressed to one device."""

    token: str = field(repr=False)
    platform: PushPlatform


class PushGateway(Protocol):
    async def register(self, token: str) -> None:
        """Prepare the gateway for payloads that are addressed to token."""

    async def send(self, user_id: str, payload: PushPayload) -> None:
        """Deliver payload to one device of user_id, or raise DeliveryError."""


@dataclass(frozen=True)
class WebhookPushGateway:
    webhook: Webhook

    async def register(self, token: str) -> None:
        """The webhook keeps no device list, because every payload carries its token."""

    async def send(self, user_id: str, payload: PushPayload) -> None:
        await self.webhook.post_json(asdict(payload))
