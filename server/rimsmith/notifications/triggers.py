"""One function per event: who is notified, and with which text."""

from decimal import Decimal

from babel.dates import format_datetime
from babel.numbers import format_currency

from rimsmith.access.audiences import Audience, list_audience_user_ids
from rimsmith.access.context import Context
from rimsmith.access.roles import Role, Section
from rimsmith.appointments.models import Appointment
from rimsmith.branches.models import Branch
from rimsmith.cash.models import Handover, HandoverStatus
from rimsmith.cash.scope import select_confirmers
from rimsmith.clients.models import Client
from rimsmith.core.time_zones import convert_to_local
from rimsmith.notifications.models import NotificationKind as Kind
from rimsmith.notifications.service import NotificationContent, create_notifications
from rimsmith.orders.models import Order
from rimsmith.payments.models import Payment
from rimsmith.users.models import User

TEXT_LOCALE = "en"


async def notify_order_ready(context: Context, order: Order) -> None:
    branch = await context.session.get_one(Branch, order.branch_id)
    audience = Audience(sections=[Section.ORDERS], staff_roles=(), client_id=order.client_id)
    body = f"You can pick up order #{order.number} at {branch.name}."
    content = NotificationContent(Kind.ORDER_READY, order, "Your wheels are ready", body)
    await notify_audience(context, audience, content)


async def notify_order_assigned(context: Context, order: Order) -> None:
    if order.technician_id is None:
        return
    client = await context.session.get_one(Client, order.client_id)
    audience = Audience(
        sections=[Section.ORDERS],
        staff_roles=(),
        employee_ids=[order.technician_id],
        branch_id=order.branch_id,
    )
    body = f"Order #{order.number} · {client.name}"
    content = NotificationContent(Kind.ORDER_ASSIGNED, order, "New order for you", body)
    await notify_audience(context, audience, content)


async def notify_booking_created(context: Context, appointment: Appointment) -> None:
    kind = Kind.BOOKING_CREATED
    await notify_booking_managers(context, appointment, kind, "New booking")
    await notify_booking_client(context, appointment, kind, "Your visit is booked")


async def notify_booking_moved(context: Context, appointment: Appointment) -> None:
    await notify_booking_client(
        context, appointment, Kind.BOOKING_MOVED, "Your visit has a new time"
    )


async def notify_booking_cancelled(context: Context, appointment: Appointment) -> None:
    kind = Kind.BOOKING_CANCELLED
    await notify_booking_managers(context, appointment, kind, "Booking cancelled")
    await notify_booking_client(context, appointment, kind, "Your visit was cancelled")


async def notify_booking_restored(context: Context, appointment: Appointment) -> None:
    await notify_booking_client(context, appointment, Kind.BOOKING_CREATED, "Your visit is back on")


async def notify_booking_upcoming(client_context: Context, appointment: Appointment) -> None:
    """A reminder has no actor, so the caller of client_context is its recipient."""
    caller = client_context.caller
    if caller.role != Role.CLIENT or Section.SCHEDULE not in caller.sections:
        return
    body = await describe_appointment(client_context, appointment)
    title = "Your visit is coming up"
    content = NotificationContent(Kind.BOOKING_REMINDER, appointment, title, body)
    await create_notifications(client_context, [caller.user.id], content)


async def notify_handover_pending(context: Context, handover: Handover) -> None:
    statement = select_confirmers(context.caller).with_only_columns(User.id)
    confirmer_ids = (await context.session.scalars(statement)).all()
    body = f"{context.caller.user.name} handed over {format_amount(context, handover.amount)}."
    content = NotificationContent(Kind.HANDOVER_PENDING, handover, "Cash to confirm", body)
    await create_notifications(context, confirmer_ids, content)


async def notify_handover_decided(context: Context, handover: Handover) -> None:
    """Notify the employee, unless the handover was confirmed with the exact amount."""
    name, amount = context.caller.user.name, format_amount(context, handover.amount)
    if handover.status == HandoverStatus.REJECTED:
        kind, title = Kind.HANDOVER_REJECTED, "Handover rejected"
        body = f"{name} rejected it, so {amount} is back in your cash to hand over."
    elif handover.counted_amount is not None and handover.counted_amount != handover.amount:
        kind, title = Kind.HANDOVER_DIFFERENCE, "Handover count differs"
        body = f"{name} counted {format_amount(context, handover.counted_amount)}, not {amount}."
    else:
        return
    audience = Audience(staff_roles=(), employee_ids=[handover.employee_id])
    await notify_audience(context, audience, NotificationContent(kind, handover, title, body))


async def notify_payment_conflict(context: Context, payment: Payment) -> None:
    client = await context.session.get_one(Client, payment.client_id)
    audience = Audience(sections=[Section.MONEY], branch_id=payment.branch_id)
    body = f"{format_amount(context, payment.amount)} from {client.name}. Keep it or void it."
    content = NotificationContent(Kind.PAYMENT_CONFLICT, payment, "Payment needs a check", body)
    await notify_audience(context, audience, content)


async def notify_booking_managers(
    context: Context, appointment: Appointment, kind: Kind, title: str
) -> None:
    client = await context.session.get_one(Client, appointment.client_id)
    audience = Audience(sections=[Section.SCHEDULE], branch_id=appointment.branch_id)
    body = f"{client.name} · {await describe_appointment(context, appointment)}"
    await notify_audience(context, audience, NotificationContent(kind, appointment, title, body))


async def notify_booking_client(
    context: Context, appointment: Appointment, kind: Kind, title: str
) -> None:
    client_id = appointment.client_id
    audience = Audience(sections=[Section.SCHEDULE], staff_roles=(), client_id=client_id)
    body = await describe_appointment(context, appointment)
    await notify_audience(context, audience, NotificationContent(kind, appointment, title, body))


async def notify_audience(
    context: Context, audience: Audience, content: NotificationContent
) -> None:
    """Notify everyone in audience except the caller, who caused the event."""
    user_ids = await list_audience_user_ids(context.session, context.caller.company, audience)
    await create_notifications(context, sorted(user_ids - {context.caller.user.id}), content)


async def describe_appointment(context: Context, appointment: Appointment) -> str:
    branch = await context.session.get_one(Branch, appointment.branch_id)
    start = convert_to_local(appointment.start, branch.time_zone)
    return f"{format_datetime(start, 'EEE d MMM, HH:mm', locale=TEXT_LOCALE)} · {branch.name}"


def format_amount(context: Context, amount: int) -> str:
    company = context.caller.company
    major_units = Decimal(amount).scaleb(-company.currency_digits)
    text = format_currency(major_units, company.currency, locale=TEXT_LOCALE)
    # The app shows whole amounts without a fraction.
    return text.removesuffix("." + "0" * company.currency_digits)
