from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.responses import FileResponse

from rimsmith.core.errors import NotFoundError
from rimsmith.core.runtime import RuntimeDependency
from rimsmith.media.files import KEY_PATTERN, get_content_type
from rimsmith.media.urls import WINDOW_SECONDS, check_signature

RESPONSE_HEADERS = {
    "Cache-Control": f"private, max-age={WINDOW_SECONDS}, immutable",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(tags=["media"])


@router.get("/media/{key}", response_class=FileResponse)
async def get_media_file(
    runtime: RuntimeDependency,
    key: Annotated[str, Path(pattern=KEY_PATTERN)],
    expires: int,
    signature: str,
) -> FileResponse:
    """The signature replaces the bearer token. Supports Range requests."""
    check_signature(runtime, key, expires, signature)
    path = await runtime.media_store.find_file(key)
    if path is None:
        raise NotFoundError(f"file with key={key} was not found")
    return FileResponse(path, media_type=get_content_type(key), headers=RESPONSE_HEADERS)
