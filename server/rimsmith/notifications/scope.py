"""Notification statements scoped to the caller."""

from typing import Any

from sqlalchemy import Select, false, or_, select

from rimsmith.access.context import Caller
from rimsmith.access.roles import STAFF_ROLES, Section
from rimsmith.appointments.scope import select_appointments
from rimsmith.cash.scope import select_handovers
from rimsmith.notifications.models import Notification, RecordType
from rimsmith.orders.scope import select_orders
from rimsmith.payments.scope import select_payments


def select_notifications(caller: Caller) -> Select[Notification]:
    """Select the caller's notifications whose record the caller can still open."""
    conditions = [
        (Notification.record_type == record_type)
        & records.filter_by(id=Notification.record_id).exists()
        for record_type, records in build_record_statements(caller).items()
    ]
    return select(Notification).where(
        Notification.user_id == caller.user.id, or_(false(), *conditions)
    )


def build_record_statements(caller: Caller) -> dict[RecordType, Select[Any]]:
    statements: dict[RecordType, Select[Any]] = {}
    if Section.ORDERS in caller.sections:
        statements[RecordType.ORDER] = select_orders(caller)
    if Section.SCHEDULE in caller.sections:
        statements[RecordType.APPOINTMENT] = select_appointments(caller)
    if Section.MONEY in caller.sections:
        statements[RecordType.PAYMENT] = select_payments(caller)
    if caller.role in STAFF_ROLES:
        statements[RecordType.HANDOVER] = select_handovers(caller)
    return statements
