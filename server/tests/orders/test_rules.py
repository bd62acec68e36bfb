"""Runs the cases that the app's Jest suite also runs."""

import json
from decimal import Decimal

import pytest

from dev.settings import SERVER_DIRECTORY
from rimsmith.orders import rules
from rimsmith.price_list.schemas import PriceBand

CASES_PATH = SERVER_DIRECTORY.parent / "test" / "cases" / "orderRules.json"
CASES = json.loads(CASES_PATH.read_text(), parse_float=Decimal)


def get_case_name(case):
    return case["name"]


@pytest.mark.parametrize("case", CASES["totals"], ids=get_case_name)
def test_total(case):
    subtotal = sum(line["qty"] * line["price"] for line in case["lines"])

    total = rules.calculate_total(
        subtotal, case["discount"], case["pointsUsed"], case["currencyDigits"]
    )

    assert total == case["expected"]


@pytest.mark.parametrize("case", CASES["pointsLimits"], ids=get_case_name)
def test_points_limit(case):
    points_limit = rules.calculate_points_limit(
        case["subtotal"],
        case["discount"],
        case["availablePoints"],
        Decimal(case["maxRedeemPct"]),
        case["currencyDigits"],
    )

    assert points_limit == case["expected"]


@pytest.mark.parametrize("case", CASES["nextStages"], ids=lambda case: case["stage"])
def test_next_stage(case):
    assert rules.get_next_stage(case["stage"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["unpaidChecks"], ids=get_case_name)
def test_unpaid_check(case):
    assert rules.has_unpaid_balance(case["total"], case["paid"]) is case["expected"]


@pytest.mark.parametrize("case", CASES["listPrices"], ids=get_case_name)
def test_list_price(case):
    bands = [PriceBand.model_validate(band).model_dump() for band in case["priceBands"]]

    assert rules.get_list_price(case["price"], bands, case["diameter"]) == case["expected"]
