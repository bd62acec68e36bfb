"""Changing a company's currency before it has money records."""

from decimal import ROUND_HALF_UP, Decimal

from sqlalchemy import select

from rimsmith.access.context import Context
from rimsmith.core.database import has_rows
from rimsmith.core.errors import RuleViolationError
from rimsmith.core.money import get_currency_digits
from rimsmith.orders.scope import select_orders
from rimsmith.payments.scope import select_payments
from rimsmith.price_list.service import select_services
from rimsmith.salaries.scope import select_adjustments, select_paid_salaries
from rimsmith.storage.scope import select_storage_items
from rimsmith.users.models import PayTerms, User
from rimsmith.users.service import select_employees


class CurrencyLockedError(RuleViolationError):
    code = "currency_locked"


async def is_currency_locked(context: Context) -> bool:
    selectors = (select_orders, select_payments, select_storage_items, select_paid_salaries)
    for select_records in selectors:
        if await has_rows(context.session, select_records(context.caller)):
            return True
    return False


async def change_currency(context: Context, currency: str) -> None:
    """Switch currency, keeping the face value of configured amounts: 140.00 EUR becomes 140 JPY."""
    session, company = context.session, context.caller.company
    if await is_currency_locked(context):
        raise CurrencyLockedError(
            f"company_id={company.id} has money records in currency={company.currency}",
            fields={"currency": CurrencyLockedError.code},
        )
    digit_difference = get_currency_digits(currency) - company.currency_digits

    def rescale_amount(amount: int) -> int:
        return int(Decimal(amount).scaleb(digit_difference).to_integral_value(ROUND_HALF_UP))

    company.currency = currency
    company.storage_fee_per_month = rescale_amount(company.storage_fee_per_month)
    for service in await session.scalars(select_services(context.caller)):
        service.price = rescale_amount(service.price)
        service.price_bands = [
            {**band, "price": rescale_amount(band["price"])} for band in service.price_bands
        ]
    for employee in await session.scalars(select_employees(context.caller)):
        employee.base_salary = rescale_amount(employee.base_salary)
    for adjustment in await session.scalars(select_adjustments(context.caller)):
        adjustment.amount = rescale_amount(adjustment.amount)
    company_terms = select(PayTerms).join(User).where(User.company_id == company.id)
    for terms in await session.scalars(company_terms):
        terms.base_salary = rescale_amount(terms.base_salary)
