"""Signs and checks media URLs. A response carries one only if its caller may see the file."""

import hmac
from datetime import timedelta

from rimsmith.access.context import Context
from rimsmith.core.errors import ForbiddenError
from rimsmith.core.runtime import Runtime

WINDOW_SECONDS = int(timedelta(days=1).total_seconds())


def calculate_signature(runtime: Runtime, key: str, expires: int) -> str:
    message = f"media:{key}:{expires}"
    return hmac.digest(runtime.jwt_secret.encode(), message.encode(), "sha256")[:16].hex()


def build_media_url(context: Context, key: str) -> str:
    """Return a server-relative URL that is constant in this window and expires after the next."""
    window_index = int(context.now.timestamp()) // WINDOW_SECONDS
    expires = (window_index + 2) * WINDOW_SECONDS
    signature = calculate_signature(context.runtime, key, expires)
    return f"/media/{key}?expires={expires}&signature={signature}"


def check_signature(runtime: Runtime, key: str, expires: int, signature: str) -> None:
    expected_signature = calculate_signature(runtime, key, expires)
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise ForbiddenError(f"signature does not match key={key} and expires={expires}")
    if expires <= runtime.clock.get_time().timestamp():
        raise ForbiddenError(f"the URL expired at expires={expires}")
