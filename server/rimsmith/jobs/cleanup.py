from sqlalchemy import delete

from rimsmith.auth.models import AuthSession, SignInCode
from rimsmith.core.rate_limit import RateLimitCounter
from rimsmith.core.runtime import Runtime
from rimsmith.push.models import QueuedPush


async def delete_expired_rows(runtime: Runtime) -> None:
    now = runtime.clock.get_time()
    for model in (SignInCode, RateLimitCounter, QueuedPush, AuthSession):
        # One transaction per table, because requests lock these tables in different orders.
        async with runtime.begin_transaction() as session:
            await session.execute(delete(model).where(model.expires_at <= now))
