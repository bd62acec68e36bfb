"""The month-by-month record of an employee's pay and employment."""

from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rimsmith.branches.models import Branch
from rimsmith.core.time_zones import convert_to_local
from rimsmith.users.models import PayTerms, User


async def get_current_month(session: AsyncSession, user: User, now: datetime) -> date:
    """Return the first day of the current month at the employee's oldest branch."""
    statement = select(Branch.time_zone).where(Branch.company_id == user.company_id)
    if user.branch_ids:
        statement = statement.where(Branch.id.in_(user.branch_ids))
    time_zone = (await session.scalars(statement.order_by(Branch.created_at).limit(1))).one()
    return convert_to_local(now, time_zone).date().replace(day=1)


async def record_pay_terms(
    session: AsyncSession, user: User, now: datetime, *, was_active: bool
) -> None:
    """Make the user's current pay and status apply from the current month."""
    month = await get_current_month(session, user, now)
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
