from rimsmith.appointments.schemas import AppointmentResponse
from rimsmith.cash.schemas import EmployeeCash
from rimsmith.core.schemas import ApiModel, Id
from rimsmith.orders.schemas import OrderResponse, OrderSummary


class HomeQuery(ApiModel):
    branch_id: Id | None = None


class HomeOrders(ApiModel):
    has_orders: bool
    # The app derives the stage counts from these, so that queued changes count too.
    open_orders: list[OrderSummary]


class SetupProgress(ApiModel):
    has_services: bool
    has_team: bool


class HomeResponse(ApiModel):
    """The staff Home screen. A part is null when the caller lacks its section."""

    orders: HomeOrders | None
    appointments: list[AppointmentResponse] | None
    setup: SetupProgress | None
    cash: EmployeeCash
    waiting_handover_count: int


class ClientHomeResponse(ApiModel):
    """The client's Home screen. A part is null without its section; balance needs none."""

    active_orders: list[OrderResponse] | None
    upcoming_appointments: list[AppointmentResponse] | None
    loyalty_points: int | None
    balance: int
