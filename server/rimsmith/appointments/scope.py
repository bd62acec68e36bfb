from sqlalchemy import Select, select

from rimsmith.access.context import Caller
from rimsmith.access.roles import Role
from rimsmith.appointments.models import Appointment


def select_appointments(caller: Caller) -> Select[Appointment]:
    if caller.role == Role.CLIENT:
        return select(Appointment).where(Appointment.client_id == caller.client_id)
    return select(Appointment).where(
        Appointment.company_id == caller.company.id,
        caller.build_branch_condition(Appointment.branch_id),
    )
