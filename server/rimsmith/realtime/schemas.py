"""Socket frames, and the bus messages that carry them between processes."""

from enum import IntEnum, StrEnum
from typing import Annotated, Any, Literal

from pydantic import Field, TypeAdapter

from rimsmith.core.schemas import ApiModel


class Resource(StrEnum):
    """What `resource.changed` names. src/services/socket/resources.js maps each to queries."""

    APPOINTMENTS = "appointments"
    BRANCHES = "branches"
    CASH = "cash"
    CHATS = "chats"
    CLIENTS = "clients"
    INVITES = "invites"
    NOTIFICATIONS = "notifications"
    ORDERS = "orders"
    PAYMENTS = "payments"
    PRICE_LIST = "priceList"
    PROFILE = "profile"
    SALARIES = "salaries"
    STORAGE = "storage"
    TEAM = "team"


class CloseCode(IntEnum):
    FRAME_TOO_LARGE = 1009
    UNAUTHORIZED = 4401
    TIMEOUT = 4408
    RESYNC_REQUIRED = 4409
    RATE_LIMITED = 4429
    SEND_QUEUE_FULL = 4503


class Frame(ApiModel):
    type: Annotated[str, Field(max_length=50)]
    data: dict[str, Any] = Field(default_factory=dict)


class ResourceChange(ApiModel):
    resource: Resource


class SocketToken(ApiModel):
    token: str


class SendCommand(ApiModel):
    kind: Literal["send"] = "send"
    user_ids: list[str]
    frame: Frame
    connection_id: str | None = None
    # If set, every client of this company also receives frame.
    client_company_id: str | None = None


class CloseCommand(ApiModel):
    kind: Literal["close"] = "close"
    user_ids: list[str]
    auth_session_id: str | None = None


class ResyncCommand(ApiModel):
    kind: Literal["resync"]


BusCommand = SendCommand | CloseCommand
BusMessage = Annotated[BusCommand | ResyncCommand, Field(discriminator="kind")]
bus_command_adapter: TypeAdapter[BusMessage] = TypeAdapter(BusMessage)


def build_frame(frame_type: str, data: ApiModel) -> Frame:
    return Frame(type=frame_type, data=data.model_dump(mode="json", by_alias=True))
