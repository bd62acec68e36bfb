"""Authenticates requests."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from rimsmith.access.callers import load_identity
from rimsmith.access.context import AccountContext, Identity
from rimsmith.auth.tokens import TokenClaims, decode_token
from rimsmith.core.database import SessionDependency
from rimsmith.core.errors import UnauthorizedError
from rimsmith.core.runtime import Runtime, RuntimeDependency

bearer_scheme = HTTPBearer(auto_error=False)
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


def decode_credentials(runtime: Runtime, credentials: Credentials) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError("the Authorization header has no bearer token")
    return decode_token(runtime, credentials.credentials)


async def get_identity(
    credentials: Credentials, session: SessionDependency, runtime: RuntimeDependency
) -> Identity:
    return await load_identity(session, decode_credentials(runtime, credentials))


async def get_account_context(
    identity: Annotated[Identity, Depends(get_identity)],
    session: SessionDependency,
    runtime: RuntimeDependency,
) -> AccountContext:
    return AccountContext(runtime, session, identity, runtime.clock.get_time())


AnyAccount = Annotated[AccountContext, Depends(get_account_context)]
