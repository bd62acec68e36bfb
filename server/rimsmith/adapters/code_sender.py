from dataclasses import dataclass
from typing import Protocol

from rimsmith.adapters.webhook import Webhook


class CodeSender(Protocol):
    async def send_code(self, phone: str, code: str) -> None:
        """Deliver a sign-in code to phone, or raise DeliveryError."""


@dataclass(frozen=True)
class WebhookCodeSender:
    webhook: Webhook

    async def send_code(self, phone: str, code: str) -> None:
        await self.webhook.post_json({"phone": phone, "text": f"Your Rimsmith code is {code}"})
