"""Builds the production runtime from settings."""

from rimsmith.adapters.clock import SystemClock
from rimsmith.adapters.code_sender import CodeSender, WebhookCodeSender
from rimsmith.adapters.event_bus import EventBus, InProcessEventBus
from rimsmith.adapters.mail_sender import MailSender, SmtpMailSender
from rimsmith.adapters.media_store import DirectoryMediaStore
from rimsmith.adapters.push_gateway import PushGateway, WebhookPushGateway
from rimsmith.adapters.redis_event_bus import RedisEventBus
from rimsmith.adapters.webhook import Webhook
from rimsmith.core.database import create_database_engine
from rimsmith.core.runtime import Runtime
from rimsmith.settings import Settings


def create_runtime(settings: Settings) -> Runtime:
    return Runtime(
        engine=create_database_engine(settings.database_url),
        jwt_secret=settings.jwt_secret,
        clock=SystemClock(),
        code_sender=create_code_sender(settings),
        mail_sender=create_mail_sender(settings),
        media_store=DirectoryMediaStore(settings.media_directory),
        event_bus=create_event_bus(settings),
        push_gateway=create_push_gateway(settings),
        turn_server=settings.create_turn_server(),
    )


def create_event_bus(settings: Settings) -> EventBus:
    if not settings.redis_url:
        return InProcessEventBus()
    return RedisEventBus(str(settings.redis_url))


def create_code_sender(settings: Settings) -> CodeSender | None:
    if not settings.sms_webhook_url:
        return None
    return WebhookCodeSender(Webhook(str(settings.sms_webhook_url), settings.webhook_token))


def create_push_gateway(settings: Settings) -> PushGateway | None:
    if not settings.push_webhook_url:
        return None
    return WebhookPushGateway(Webhook(str(settings.push_webhook_url), settings.webhook_token))


def create_mail_sender(settings: Settings) -> MailSender | None:
    if not settings.smtp_host:
        return None
    return SmtpMailSender(
        host=settings.smtp_host,
        port=settings.smtp_port,
        security=settings.smtp_security,
        sender=settings.smtp_from,
        username=settings.smtp_username,
        password=settings.smtp_password,
    )
