"""Validated types for settings. No error message may contain the value."""

import re
from pathlib import Path
from tempfile import TemporaryFile
from typing import Annotated

from pydantic import AfterValidator, HttpUrl, RedisDsn, ValidationError
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_CHARACTERS = 8
SECRET_HINT = "generate one with `openssl rand -hex 32`"
PLACEHOLDER_PATTERN = re.compile(
    "change|replace|example|placeholder|secret|password|development|qwerty|12345678|abcdefgh",
    re.IGNORECASE,
)
REPEATED_SUBSTRING_PATTERN = re.compile(r"(.{10}).*\1")
ICE_URL_PATTERN = re.compile(r"\s*(stuns?|turns?):[^\s,/]+\s*")
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "[::1]")


def validate_secret(secret: str) -> str:
    if len(secret) < MIN_SECRET_LENGTH:
        raise ValueError(f"must have at least {MIN_SECRET_LENGTH} characters; {SECRET_HINT}")
    if PLACEHOLDER_PATTERN.search(secret):
        raise ValueError(f"looks like a placeholder; {SECRET_HINT}")
    if len(set(secret)) < MIN_DISTINCT_CHARACTERS or REPEATED_SUBSTRING_PATTERN.search(secret):
        raise ValueError(f"is too repetitive; {SECRET_HINT}")
    return secret


def validate_database_url(database_url: str) -> str:
    message = "must have the form mysql+aiomysql://user:password@host:port/database"
    try:
        url = make_url(database_url)
    except (ArgumentError, ValueError):
        raise ValueError(message) from None
    if url.drivername != "mysql+aiomysql" or not url.host or not url.database:
        raise ValueError(message)
    return database_url


def validate_redis_url(redis_url: str) -> str:
    try:
        RedisDsn(redis_url)
    except ValidationError:
        raise ValueError("must be a redis:// or rediss:// URL") from None
    return redis_url


def validate_writable_directory(directory: Path) -> Path:
    # Permission bits do not reveal a read-only mount, so only a write is conclusive.
    try:
        TemporaryFile(dir=directory).close()
    except OSError as error:
        raise ValueError(f"must be a writable directory ({error.strerror})") from None
    return directory


def validate_ice_urls(urls: str) -> str:
    if not all(ICE_URL_PATTERN.fullmatch(url) for url in urls.split(",")):
        raise ValueError("must be comma-separated stun:, stuns:, turn: or turns: URLs")
    return urls


def validate_webhook_url(url: HttpUrl) -> HttpUrl:
    if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
        raise ValueError("must use https unless its host is loopback")
    return url


StrongSecret = Annotated[str, AfterValidator(validate_secret)]
DatabaseUrl = Annotated[str, AfterValidator(validate_database_url)]
RedisUrl = Annotated[str, AfterValidator(validate_redis_url)]
WritableDirectory = Annotated[Path, AfterValidator(validate_writable_directory)]
IceUrls = Annotated[str, AfterValidator(validate_ice_urls)]
WebhookUrl = Annotated[HttpUrl, AfterValidator(validate_webhook_url)]
