"""Stand-ins for the clock and for outside services."""

import logging
import re
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from rimsmith.adapters.push_gateway import PushPayload

logger = logging.getLogger("uvicorn.error")


@dataclass
class FakeClock:
    time: datetime

    def get_time(self) -> datetime:
        # Successive requests never share a time, as with a real clock.
        self.time += timedelta(microseconds=1)
        return self.time

    def advance_time(self, duration: timedelta) -> None:
        self.time += duration


@dataclass
class FakeCodeSender:
    """A CodeSender and MailSender that logs each sign-in code and keeps the latest."""

    codes: dict[str, str] = field(default_factory=dict)

    async def send_code(self, phone: str, code: str) -> None:
        self.record_code(phone, code)

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        self.record_code(recipient, re.findall(r"[0-9]{6}", body)[0])

    def record_code(self, identifier: str, code: str) -> None:
        self.codes[identifier] = code
        logger.info("Sign-in code for %s: %s", identifier, code)


@dataclass
class FakePushGateway:
    """A PushGateway that logs and records what it is given."""

    tokens: set[str] = field(default_factory=set)
    payloads: list[PushPayload] = field(default_factory=list)

    async def register(self, token: str) -> None:
        self.tokens.add(token)

    async def send(self, user_id: str, payload: PushPayload) -> None:
        self.payloads.append(payload)
        logger.info("Push for user_id=%s: %s", user_id, payload.title)
