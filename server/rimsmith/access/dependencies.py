"""Authenticates requests."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from rimsmith.access.callers import load_identity
from rimsmith.access.context import AccountContext, Identity
from rimsmith.auth.tokens import decode_token
from rimsmith.core.database import SessionDependency
from rimsmith.core.errors import UnauthorizedError
from rimsmith.core.runtime import RuntimeDependency

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_identity(
    credentials: Credentials, session: SessionDependency, runtime: RuntimeDependency
) -> Identity:
    if credentials is None:
        raise UnauthorizedError("the Authorization header has no bearer token")
    return await load_identity(session, decode_token(runtime, credentials.credentials))


async def get_account_context(
    identity: Annotated[Identity, Depends(get_identity)],
    session: SessionDependency,
    runtime: RuntimeDependency,
) -> AccountContext:
    return AccountContext(session, identity, runtime.clock.get_time())


AnyAccount = Annotated[AccountContext, Depends(get_account_context)]
