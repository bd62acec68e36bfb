"""One-time codes that prove ownership of a phone or e-mail."""

import asyncio
import secrets
from datetime import datetime, timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from rimsmith.auth.models import SignInCode
from rimsmith.auth.schemas import CodeVerification, SignInMethod, get_sign_in_method
from rimsmith.core.errors import InvalidInputError, RateLimitError, RuleViolationError
from rimsmith.core.locks import lock_rows
from rimsmith.core.rate_limit import RateLimit
from rimsmith.core.runtime import Runtime

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS = 5
RESEND_AFTER_SECONDS = 30

# A workshop's phones, or a mobile carrier's customers, can share one address.
ADDRESS_LIMIT = RateLimit("code_requests_per_address", 600, timedelta(hours=1))
IDENTIFIER_LIMITS = (
    RateLimit("code_requests_per_identifier", 5, timedelta(minutes=15)),
    RateLimit("daily_code_requests_per_identifier", 20, timedelta(days=1)),
)


class WrongCodeError(InvalidInputError):
    code = "wrong_code"
    commits_transaction = True


class CodeExpiredError(InvalidInputError):
    code = "code_expired"


class TooManyAttemptsError(RateLimitError):
    code = "too_many_attempts"


class SignInMethodUnavailableError(RuleViolationError):
    code = "sign_in_method_unavailable"


def list_sign_in_methods(runtime: Runtime) -> list[SignInMethod]:
    senders = {SignInMethod.PHONE: runtime.code_sender, SignInMethod.EMAIL: runtime.mail_sender}
    return [method for method, sender in senders.items() if sender is not None]


async def send_code(runtime: Runtime, identifier: str, remote_address: str) -> None:
    """Store a new code, then deliver it; a slow sender holds no connection or lock."""
    async with runtime.begin_transaction() as session:
        code = await create_code(session, identifier, remote_address, runtime.clock.get_time())
    await deliver_code(runtime, identifier, code)


async def create_code(
    session: AsyncSession, identifier: str, remote_address: str, now: datetime
) -> str:
    for rate_limit in IDENTIFIER_LIMITS:
        await rate_limit.count_request(session, identifier, now)
    await ADDRESS_LIMIT.count_request(session, remote_address, now)

    code = f"{secrets.randbelow(1_000_000):06d}"
    # A verification may delete the previous row at any time, so it cannot be read and updated.
    await session.execute(delete(SignInCode).where(SignInCode.identifier == identifier))
    session.add(
        SignInCode(
            identifier=identifier,
            code_hash=await asyncio.to_thread(pbkdf2_sha256.hash, code),
            attempt_count=0,
            expires_at=now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    return code


async def deliver_code(runtime: Runtime, identifier: str, code: str) -> None:
    method = get_sign_in_method(identifier)
    if method == SignInMethod.PHONE and runtime.code_sender:
        await runtime.code_sender.send_code(identifier, code)
    elif method == SignInMethod.EMAIL and runtime.mail_sender:
        body = (
            f"Your Rimsmith code is {code}.\n\n"
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you didn't ask for it, you can ignore this message.\n"
        )
        await runtime.mail_sender.send_mail(identifier, f"{code} is your Rimsmith code", body)
    else:
        raise SignInMethodUnavailableError(f"no sender is configured for method={method}")


async def consume_code(session: AsyncSession, request: CodeVerification, now: datetime) -> None:
    """Delete the stored code if request.code matches it; otherwise count the attempt and raise."""
    statement = select(SignInCode).where(SignInCode.identifier == request.identifier)
    stored_code = await session.scalar(lock_rows(statement))
    if stored_code is None or stored_code.expires_at <= now:
        raise CodeExpiredError("identifier has no valid code", fields={"code": "code_expired"})
    if stored_code.attempt_count >= MAX_ATTEMPTS:
        raise TooManyAttemptsError(f"code reached max_attempts={MAX_ATTEMPTS}")

    stored_code.attempt_count += 1
    if not await asyncio.to_thread(pbkdf2_sha256.verify, request.code, stored_code.code_hash):
        raise WrongCodeError("code does not match", fields={"code": "wrong_code"})
    await session.delete(stored_code)
