"""Changes to loyalty points. The client must be locked."""

from rimsmith.access.context import Context
from rimsmith.clients.models import Client
from rimsmith.core.money import calculate_points
from rimsmith.loyalty.models import LoyaltyEntry, LoyaltyEntryKind
from rimsmith.orders.models import Order


def record_spent_points(context: Context, client: Client, order: Order, points: int) -> None:
    """Take points from the client for order; a negative value returns them."""
    kind = LoyaltyEntryKind.SPENT if points > 0 else LoyaltyEntryKind.RETURNED
    add_entry(context, client, order, kind, -points)


def update_earned_points(context: Context, client: Client, order: Order) -> None:
    """Make the points that an issued order has earned match its paid amount."""
    if order.loyalty_earn_pct is None:
        return
    currency_digits = context.caller.company.currency_digits
    points_earned = calculate_points(order.paid, order.loyalty_earn_pct, currency_digits)
    difference = points_earned - order.points_earned
    kind = LoyaltyEntryKind.EARNED if difference > 0 else LoyaltyEntryKind.CORRECTED
    add_entry(context, client, order, kind, difference)
    order.points_earned = points_earned


def add_entry(
    context: Context, client: Client, order: Order, kind: LoyaltyEntryKind, points: int
) -> None:
    if points == 0:
        return
    client.loyalty_points += points
    context.session.add(
        LoyaltyEntry(
            client_id=client.id, order_id=order.id, kind=kind, points=points, at=context.now
        )
    )
