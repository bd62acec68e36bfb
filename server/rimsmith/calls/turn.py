"""Issues the time-limited credentials that coturn verifies with `use-auth-secret`."""

import base64
import hmac
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from rimsmith.core.schemas import ApiModel

# Outlasts a call, because an ICE restart reuses the credentials that the call started with.
CREDENTIAL_LIFETIME = timedelta(hours=6)


class IceServer(ApiModel):
    urls: list[str]
    username: str
    credential: str


@dataclass(frozen=True)
class TurnServer:
    urls: list[str]
    secret: str = field(repr=False)

    def issue_credentials(self, user_id: str, now: datetime) -> IceServer:
        expires_at = now + CREDENTIAL_LIFETIME
        username = f"{int(expires_at.timestamp())}:{user_id}"
        digest = hmac.digest(self.secret.encode(), username.encode(), "sha1")
        return IceServer(
            urls=self.urls, username=username, credential=base64.b64encode(digest).decode()
        )
