"""Integer money arithmetic."""

from decimal import ROUND_HALF_UP, Decimal
from functools import cache

from babel.numbers import get_currency_precision


@cache
def get_currency_digits(currency: str) -> int:
    return get_currency_precision(currency)


def convert_points_to_amount(points: int, currency_digits: int) -> int:
    """Return the value of points in minor units; one point is one whole currency unit."""
    return int(points * 10**currency_digits)


def calculate_percentage(amount: int, percent: Decimal) -> int:
    """Return percent of amount in minor units, rounded half up."""
    return int((amount * percent / 100).to_integral_value(ROUND_HALF_UP))


def calculate_points(amount: int, percent: Decimal, currency_digits: int) -> int:
    """Return percent of amount in whole points, rounded down."""
    return int(amount * percent // convert_points_to_amount(100, currency_digits))
