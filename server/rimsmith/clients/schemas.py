from rimsmith.core.pagination import PageQuery
from rimsmith.core.schemas import ApiModel, CreateModel, Email, Name, Phone, ShortText
from rimsmith.vehicles.schemas import VehicleResponse


class ClientQuery(PageQuery):
    search: ShortText | None = None


class ClientCreate(CreateModel):
    name: Name
    phone: Phone | None = None
    email: Email | None = None


class OrderDefaults(ApiModel):
    vehicle_id: str | None
    wheel_count: int
    diameter: int


class ClientSummary(ApiModel):
    id: str
    user_id: str | None
    name: str
    phone: str | None
    email: str | None
    balance: int
    loyalty_points: int
    order_count: int


class ClientResponse(ClientSummary):
    company_id: str
    order_defaults: OrderDefaults | None
    vehicles: list[VehicleResponse]
