"""The order rules that the app repeats for offline work. Both run the same test cases."""

from decimal import Decimal

from rimsmith.core.money import calculate_points, convert_points_to_amount
from rimsmith.orders.models import OPEN_STAGES, Stage
from rimsmith.price_list.models import StoredPriceBand

STAGE_SEQUENCE = (*OPEN_STAGES, Stage.ISSUED)


def get_next_stage(stage: Stage) -> Stage | None:
    if stage not in OPEN_STAGES:
        return None
    return STAGE_SEQUENCE[STAGE_SEQUENCE.index(stage) + 1]


def get_list_price(base_price: int, price_bands: list[StoredPriceBand], diameter: int) -> int:
    """Return the price of the last band that diameter reaches; price_bands is ascending."""
    band_prices = [band["price"] for band in price_bands if band["min_diameter"] <= diameter]
    return band_prices[-1] if band_prices else base_price


def calculate_total(subtotal: int, discount: int, points_used: int, currency_digits: int) -> int:
    return max(0, subtotal - discount - convert_points_to_amount(points_used, currency_digits))


def calculate_points_limit(
    subtotal: int,
    discount: int,
    available_points: int,
    max_redeem_pct: Decimal,
    currency_digits: int,
) -> int:
    """Return the most points that one order can use."""
    company_limit = calculate_points(subtotal, max_redeem_pct, currency_digits)
    payable_points = calculate_points(max(0, subtotal - discount), Decimal(100), currency_digits)
    return max(0, min(company_limit, available_points, payable_points))


def has_unpaid_balance(total: int, paid: int) -> bool:
    return paid < total
