"""Signs and checks bearer and socket tokens."""

from dataclasses import dataclass
from datetime import timedelta

import jwt

from rimsmith.core.errors import UnauthorizedError
from rimsmith.core.runtime import Runtime

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenKind:
    # The `aud` claim, which keeps one kind of token from being accepted as another.
    audience: str
    lifetime: timedelta


BEARER_TOKEN = TokenKind("api", timedelta(days=180))
# It is sent in a URL, which a proxy may log.
SOCKET_TOKEN = TokenKind("socket", timedelta(seconds=60))


@dataclass(frozen=True)
class TokenClaims:
    auth_session_id: str
    # A token names one membership, so a queued write can never reach another company.
    user_id: str | None


def encode_token(runtime: Runtime, claims: TokenClaims, kind: TokenKind = BEARER_TOKEN) -> str:
    payload = {
        "sid": claims.auth_session_id,
        "uid": claims.user_id,
        "exp": runtime.clock.get_time() + kind.lifetime,
        "aud": kind.audience,
    }
    return jwt.encode(payload, runtime.jwt_secret, ALGORITHM)


def decode_token(runtime: Runtime, token: str, kind: TokenKind = BEARER_TOKEN) -> TokenClaims:
    try:
        # PyJWT would compare exp with the system time instead of runtime.clock.
        payload = jwt.decode(
            token, runtime.jwt_secret, [ALGORITHM], {"verify_exp": False}, audience=kind.audience
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("the token is malformed or has an invalid signature") from error
    if payload["exp"] <= runtime.clock.get_time().timestamp():
        raise UnauthorizedError(f"the token expired at exp={payload['exp']}")
    return TokenClaims(payload["sid"], payload["uid"])
