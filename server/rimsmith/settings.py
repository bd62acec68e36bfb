"""Production settings, read from environment variables."""

import sys
from typing import Annotated, TypeVar

from pydantic import AfterValidator, Field, ValidationError, ValidationInfo
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict

from rimsmith.adapters.mail_sender import SmtpSecurity
from rimsmith.calls.turn import TurnServer
from rimsmith.core.setting_types import (
    DatabaseUrl,
    IceUrls,
    RedisUrl,
    StrongSecret,
    WebhookUrl,
    WritableDirectory,
)

# uvicorn's supervisor restarts a worker that exits with any other code.
STARTUP_FAILURE_EXIT_CODE = 3

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def require_with(*field_names: str) -> AfterValidator:
    """Require a value exactly when one of field_names, which are declared earlier, has one."""
    variable_names = " or ".join(map(str.upper, field_names))

    def validate_presence(value: object, info: ValidationInfo) -> object:
        # A field that is set but invalid is absent from info.data.
        is_required = any(info.data.get(name, True) for name in field_names)
        if is_required and not value:
            raise ValueError(f"is required when {variable_names} is set")
        if value and not is_required:
            raise ValueError(f"has no effect without {variable_names}")
        return value

    return AfterValidator(validate_presence)


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(
        alias_generator=str.upper, env_ignore_empty=True, hide_input_in_errors=True
    )

    database_url: Annotated[DatabaseUrl, Field(repr=False)]


class TurnSettings(BaseSettings):
    turn_urls: IceUrls | None = None
    turn_secret: Annotated[StrongSecret | None, require_with("turn_urls"), Field(repr=False)] = None

    def create_turn_server(self) -> TurnServer | None:
        if not self.turn_urls or not self.turn_secret:
            return None
        return TurnServer([url.strip() for url in self.turn_urls.split(",")], self.turn_secret)


# pydantic merges model_config from left to right, so DatabaseSettings must come last.
class Settings(TurnSettings, DatabaseSettings):
    jwt_secret: Annotated[StrongSecret, Field(repr=False)]
    media_directory: WritableDirectory
    redis_url: Annotated[RedisUrl | None, Field(repr=False)] = None

    smtp_host: str | None = None
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 587
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str | None = None
    smtp_password: Annotated[str, require_with("smtp_username"), Field(repr=False)] = ""
    smtp_from: Annotated[str, require_with("smtp_host")] = ""

    sms_webhook_url: Annotated[WebhookUrl | None, Field(repr=False)] = None
    push_webhook_url: Annotated[WebhookUrl | None, Field(repr=False)] = None
    webhook_token: Annotated[
        StrongSecret | None, require_with("sms_webhook_url", "push_webhook_url"), Field(repr=False)
    ] = None


def format_issue(issue: ErrorDetails) -> str:
    reason = "is required" if issue["type"] == "missing" else issue["msg"]
    return f"{str(issue['loc'][0]).upper()}: {reason.removeprefix('Value error, ')}"


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Return the settings, or exit with one line on stderr per invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        for issue in error.errors():
            print(format_issue(issue), file=sys.stderr)
        sys.exit(STARTUP_FAILURE_EXIT_CODE)
