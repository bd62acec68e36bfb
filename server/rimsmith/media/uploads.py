"""Route classes for multipart uploads."""

from collections.abc import Callable, Coroutine
from typing import Any, ClassVar

from fastapi import Request, Response
from fastapi.routing import APIRoute

from rimsmith.access.dependencies import bearer_scheme, decode_credentials
from rimsmith.core.body_limit import MAX_BODY_BYTES, set_body_limit
from rimsmith.core.runtime import get_runtime
from rimsmith.media.images import MAX_IMAGE_BYTES
from rimsmith.media.recordings import MAX_VIDEO_BYTES


class UploadRoute(APIRoute):
    """Raises the body limit for a request whose token has a valid signature.

    FastAPI reads the body before it runs dependencies, so a dependency cannot do this.
    """

    max_file_bytes: ClassVar[int]

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            decode_credentials(await get_runtime(request), await bearer_scheme(request))
            set_body_limit(request, self.max_file_bytes + MAX_BODY_BYTES)
            return await handle_request(request)

        return handle_upload


class ImageUploadRoute(UploadRoute):
    max_file_bytes = MAX_IMAGE_BYTES


class VideoUploadRoute(UploadRoute):
    max_file_bytes = MAX_VIDEO_BYTES
