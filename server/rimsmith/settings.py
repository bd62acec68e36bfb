"""Production settings, read from environment variables."""

from typing import Annotated, Self

from pydantic import DirectoryPath, Field, HttpUrl, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from rimsmith.adapters.mail_sender import SmtpSecurity
from rimsmith.calls.turn import TurnServer

ICE_URL_PATTERN = r"\s*(stuns?|turns?):[^\s,/]+\s*"


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(
        alias_generator=str.upper, env_ignore_empty=True, hide_input_in_errors=True
    )

    database_url: Annotated[str, Field(pattern=r"^mysql\+aiomysql://.+/.+", repr=False)]


class TurnSettings(BaseSettings):
    turn_urls: Annotated[str | None, Field(pattern=f"^{ICE_URL_PATTERN}(,{ICE_URL_PATTERN})*$")] = (
        None
    )
    turn_secret: Annotated[str | None, Field(min_length=32, repr=False)] = None

    @model_validator(mode="after")
    def check_turn_server(self) -> Self:
        if bool(self.turn_urls) != bool(self.turn_secret):
            raise ValueError("TURN_URLS and TURN_SECRET must be set together")
        return self

    def create_turn_server(self) -> TurnServer | None:
        if not self.turn_urls or not self.turn_secret:
            return None
        return TurnServer([url.strip() for url in self.turn_urls.split(",")], self.turn_secret)


# pydantic merges model_config from left to right, so DatabaseSettings must come last.
class Settings(TurnSettings, DatabaseSettings):
    jwt_secret: Annotated[str, Field(min_length=32, repr=False)]
    media_directory: DirectoryPath

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str | None = None
    smtp_password: Annotated[str, Field(repr=False)] = ""
    smtp_from: str = ""

    sms_webhook_url: HttpUrl | None = None
    push_webhook_url: HttpUrl | None = None
    webhook_token: Annotated[str | None, Field(repr=False)] = None

    @model_validator(mode="after")
    def check_senders(self) -> Self:
        if self.smtp_host and not self.smtp_from:
            raise ValueError("SMTP_FROM is required when SMTP_HOST is set")
        return self
