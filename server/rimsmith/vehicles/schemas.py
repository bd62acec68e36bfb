from typing import Annotated

from pydantic import StringConstraints

from rimsmith.core.schemas import ApiModel, CreateModel, Id, Name
from rimsmith.vehicles.models import MAX_PLATE_LENGTH

Plate = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_PLATE_LENGTH)]


class VehicleCreate(CreateModel):
    client_id: Id
    make: Name
    plate: Plate = ""


class VehicleResponse(ApiModel):
    id: str
    client_id: str
    make: str
    plate: str
