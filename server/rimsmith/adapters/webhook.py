import asyncio
from collections.abc import Mapping
from dataclasses import dataclass, field
from ssl import SSLContext

import httpx2

from rimsmith.adapters.errors import DeliveryError

TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Webhook:
    """An operator's endpoint that relays messages to a vendor of their choice."""

    url: str
    token: str | None = field(repr=False)
    # Loading the trusted certificates blocks the event loop, so it happens once.
    ssl_context: SSLContext = field(default_factory=httpx2.create_ssl_context, compare=False)

    async def post_json(self, body: Mapping[str, object]) -> None:
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        try:
            async with (
                asyncio.timeout(TIMEOUT_SECONDS),
                httpx2.AsyncClient(verify=self.ssl_context, timeout=None) as client,
            ):
                response = await client.post(self.url, json=body, headers=headers)
        except (httpx2.HTTPError, TimeoutError) as error:
            raise DeliveryError(f"webhook request failed with {type(error).__name__}") from error
        if not response.is_success:
            raise DeliveryError(f"webhook returned status_code={response.status_code}")
