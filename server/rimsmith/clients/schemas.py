from typing import Self

from rimsmith.access.context import Caller
from rimsmith.access.roles import Role, Section
from rimsmith.core.pagination import PageQuery
from rimsmith.core.schemas import ApiModel, CreateModel, Email, Name, PatchModel, Phone, ShortText
from rimsmith.vehicles.schemas import VehicleResponse


class ClientQuery(PageQuery):
    search: ShortText | None = None


class ClientCreate(CreateModel):
    name: Name
    phone: Phone | None = None
    email: Email | None = None


class ClientUpdate(PatchModel):
    nullable_fields = ("phone", "email")

    name: Name | None = None
    phone: Phone | None = None
    email: Email | None = None


class OrderDefaults(ApiModel):
    vehicle_id: str | None
    wheel_count: int
    diameter: int


class ClientSummary(ApiModel):
    """balance and loyalty_points are null for a technician who lacks their section."""

    id: str
    user_id: str | None
    name: str
    phone: str | None
    email: str | None
    balance: int | None
    loyalty_points: int | None
    order_count: int

    def redact_for_caller(self, caller: Caller) -> Self:
        if caller.role != Role.TECHNICIAN:
            return self
        if Section.MONEY not in caller.sections:
            self.balance = None
        if Section.LOYALTY not in caller.sections:
            self.loyalty_points = None
        return self


class ClientResponse(ClientSummary):
    company_id: str
    order_defaults: OrderDefaults | None
    vehicles: list[VehicleResponse]
