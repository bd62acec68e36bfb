"""Fixed-window rate limits, counted in the database so that all API processes share them."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from rimsmith.core.database import insert_or_lock
from rimsmith.core.errors import RateLimitError
from rimsmith.core.locks import lock_rows
from rimsmith.core.models import Base, build_exact_string


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(build_exact_string(64), primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta

    async def count_request(self, session: AsyncSession, subject: str, now: datetime) -> None:
        """Count one request by subject, or raise RateLimitError when the window is full."""
        key_hash = hashlib.sha256(f"{self.name}:{subject}".encode()).hexdigest()
        await insert_or_lock(
            session, RateLimitCounter, key_hash=key_hash, request_count=0, expires_at=now
        )
        statement = select(RateLimitCounter).where(RateLimitCounter.key_hash == key_hash)
        counter = (await session.scalars(lock_rows(statement))).one()

        if counter.expires_at <= now:
            counter.request_count = 0
            counter.expires_at = now + self.window
        if counter.request_count >= self.max_requests:
            raise RateLimitError(
                f"rate limit {self.name} allows max_requests={self.max_requests} per {self.window}",
                details={"retryAfterSeconds": int((counter.expires_at - now).total_seconds()) + 1},
            )
        counter.request_count += 1


async def get_remote_address(request: Request) -> str:
    return request.client.host if request.client else ""


RemoteAddress = Annotated[str, Depends(get_remote_address)]
