import asyncio
import smtplib
import ssl
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Protocol

from rimsmith.adapters.errors import DeliveryError

TIMEOUT_SECONDS = 10

SmtpSecurity = Literal["starttls", "tls", "none"]


class MailSender(Protocol):
    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Deliver a plain-text message, or raise DeliveryError."""


@dataclass(frozen=True, kw_only=True)
class SmtpMailSender:
    host: str
    port: int
    security: SmtpSecurity
    sender: str
    username: str | None = None
    password: str = field(default="", repr=False)

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self.host)
        message.set_content(body)
        try:
            await asyncio.to_thread(self.submit_message, message)
        except OSError as error:
            raise DeliveryError(f"SMTP delivery failed with {type(error).__name__}") from error

    def submit_message(self, message: EmailMessage) -> None:
        tls_context = ssl.create_default_context()
        with self.open_connection(tls_context) as connection:
            if self.security == "starttls":
                connection.starttls(context=tls_context)
            if self.username:
                connection.login(self.username, self.password)
            connection.send_message(message)

    def open_connection(self, tls_context: ssl.SSLContext) -> smtplib.SMTP:
        if self.security == "tls":
            return smtplib.SMTP_SSL(
                self.host, self.port, timeout=TIMEOUT_SECONDS, context=tls_context
            )
        return smtplib.SMTP(self.host, self.port, timeout=TIMEOUT_SECONDS)
