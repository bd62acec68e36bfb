"""The month-by-month record of an employee's pay and employment."""

from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rimsmith.branches.models import Branch
from rimsmith.core.time_zones import convert_to_local
from rimsmith.users.models import PayTerms, User


async def fetch_time_zones(session: AsyncSession, company_id: str) -> dict[str, str]:
    """Return the company's time zones by branch id, oldest branch first."""
    statement = select(Branch.id, Branch.time_zone).where(Branch.company_id == company_id)
    rows = await session.execute(statement.order_by(Branch.created_at))
    return {row.id: row.time_zone for row in rows}


def get_employee_time_zone(user: User, time_zones: dict[str, str]) -> str:
    """Return the zone of the employee's oldest branch, or else of the company's."""
    own_zones = [zone for branch_id, zone in time_zones.items() if user.works_at_branch(branch_id)]
    return next(iter(own_zones or time_zones.values()))


def get_local_month(moment: datetime, time_zone: str) -> date:
    """Return the first day of the month that contains moment in time_zone."""
    return convert_to_local(moment, time_zone).date().replace(day=1)


async def record_pay_terms(
    session: AsyncSession, user: User, now: datetime, *, was_active: bool
) -> None:
    """Make the user's current pay and status apply from the current month."""
    time_zones = await fetch_time_zones(session, user.company_id)
    month = get_local_month(now, get_employee_time_zone(user, time_zones))
    history = select(PayTerms).where(PayTerms.user_id == user.id).order_by(PayTerms.month.desc())
    terms = await session.scalar(history.limit(1))
    # After a time zone change, the latest row can be for a month that is later than month.
    if terms is None or terms.month < month:
        terms = PayTerms(user_id=user.id, month=month, has_active_day=was_active)
        session.add(terms)
    terms.base_salary = user.base_salary
    terms.piece_rate_pct = user.piece_rate_pct
    terms.active = user.active
    terms.has_active_day = terms.has_active_day or user.active
