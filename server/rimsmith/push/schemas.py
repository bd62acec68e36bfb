from typing import Annotated

from pydantic import StringConstraints

from rimsmith.adapters.push_gateway import PushPlatform
from rimsmith.core.schemas import ApiModel
from rimsmith.push.models import MAX_TOKEN_LENGTH


class PushTokenCreate(ApiModel):
    token: Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=MAX_TOKEN_LENGTH)]
    platform: PushPlatform
