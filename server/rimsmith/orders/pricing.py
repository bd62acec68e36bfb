"""An order's lines, points and total."""

from rimsmith.access.context import Context
from rimsmith.clients.models import Client
from rimsmith.loyalty.service import record_spent_points
from rimsmith.orders.errors import PointsLimitError
from rimsmith.orders.models import Order, OrderLine
from rimsmith.orders.rules import calculate_points_limit, calculate_total, get_list_price
from rimsmith.orders.schemas import OrderLineInput
from rimsmith.price_list.service import get_services_by_id


async def build_lines(
    context: Context, line_inputs: list[OrderLineInput], diameter: int, saved_lines: list[OrderLine]
) -> list[OrderLine]:
    """Build lines; a service that is in saved_lines keeps its saved name and default price.

    Archived services are accepted, because the order may have been taken offline before that.
    """
    services = await get_services_by_id(context, [line.service_id for line in line_inputs])
    saved_lines_by_service = {line.service_id: line for line in saved_lines}
    lines = []
    for line_index, line_input in enumerate(line_inputs):
        service = services[line_input.service_id]
        saved_line = saved_lines_by_service.get(service.id)
        list_price = get_list_price(service.price, service.price_bands, diameter)
        default_price = saved_line.price if saved_line else list_price
        lines.append(
            OrderLine(
                line_index=line_index,
                service_id=service.id,
                name=(saved_line or service).name,
                qty=line_input.qty,
                price=default_price if line_input.price is None else line_input.price,
            )
        )
    return lines


def update_total(context: Context, order: Order, client: Client, points_used: int) -> None:
    """Make order use points_used of the client's points, and recalculate its total."""
    company = context.caller.company
    subtotal = sum(line.qty * line.price for line in order.lines)
    # Points that the order already holds stay available when the client's own go negative.
    available_points = max(0, client.loyalty_points) + order.points_used
    points_limit = calculate_points_limit(
        subtotal,
        order.discount,
        available_points,
        company.loyalty_max_redeem_pct,
        company.currency_digits,
    )
    if points_used > points_limit:
        raise PointsLimitError(
            f"points_used={points_used} exceeds points_limit={points_limit}",
            fields={"pointsUsed": PointsLimitError.code},
            details={"pointsLimit": points_limit},
        )

    record_spent_points(context, client, order, points_used - order.points_used)
    order.points_used = points_used
    order.total = calculate_total(subtotal, order.discount, points_used, company.currency_digits)
