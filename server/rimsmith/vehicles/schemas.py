from typing import Annotated

from pydantic import Field, StringConstraints

from rimsmith.core.pagination import PageQuery
from rimsmith.core.schemas import ApiModel, CreateModel, Id, Name, PatchModel
from rimsmith.vehicles.models import MAX_PLATE_LENGTH

Plate = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_PLATE_LENGTH)]


class VehicleCreate(CreateModel):
    client_id: Id
    make: Name
    plate: Plate = ""


class VehicleUpdate(PatchModel):
    make: Name | None = None
    plate: Plate | None = None


class VehicleQuery(PageQuery):
    client_id: Id | None = None
    plate: Plate | None = Field(default=None, description="A whole plate, however it is spelled.")


class VehicleResponse(ApiModel):
    id: str
    client_id: str
    make: str
    plate: str
