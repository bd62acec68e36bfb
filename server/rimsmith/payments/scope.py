"""Payment statements scoped to the caller."""

from sqlalchemy import Select, select

from rimsmith.access.context import Caller
from rimsmith.access.roles import Role
from rimsmith.payments.models import Payment


def select_payments(caller: Caller) -> Select[Payment]:
    statement = select(Payment).where(Payment.company_id == caller.company.id)
    if caller.role == Role.TECHNICIAN:
        return statement.where(Payment.received_by == caller.user.id)
    if caller.role == Role.CLIENT:
        return statement.where(Payment.client_id == caller.client_id)
    return statement.where(caller.build_branch_condition(Payment.branch_id))
