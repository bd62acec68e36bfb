import pytest

from rimsmith.core.models import generate_id
from tests.support.api import read_body, read_error, read_invalid_fields
from tests.support.bodies import build_company_body


def test_creator_becomes_owner_of_first_branch(account_api):
    session = account_api.create_record("/companies", **build_company_body())

    assert (session["role"], session["branches"][0]["name"]) == ("owner", "Central")


@pytest.mark.parametrize(("currency", "expected"), [("eur", 2), ("JPY", 0), ("KWD", 3)])
def test_currency_determines_digits(create_company, currency, expected):
    assert create_company(currency=currency).fetch_record("/company")["currencyDigits"] == expected


def test_simultaneous_retries_store_one_company(account_api, run_concurrently):
    body = build_company_body(id=generate_id())

    sessions = run_concurrently(*[lambda: account_api.create_record("/companies", **body)] * 3)

    assert len({session["user"]["id"] for session in sessions}) == 1


def test_id_of_other_company_is_rejected(account_api, branch):
    response = account_api.post("/companies", **build_company_body(id=branch["companyId"]))

    assert read_error(response) == (409, "duplicate_record")


@pytest.mark.parametrize(
    ("field", "value"), [("name", " "), ("ownerName", ""), ("currency", "ZZZ")]
)
def test_invalid_value_is_reported_at_its_field(account_api, field, value):
    response = account_api.post("/companies", **build_company_body(**{field: value}))

    assert read_invalid_fields(response) == [field]


def test_update_changes_only_given_rate(owner_api):
    read_body(owner_api.patch("/company", loyaltyEarnPct=4.35))

    company = owner_api.fetch_record("/company")
    assert (company["loyaltyEarnPct"], company["loyaltyMaxRedeemPct"]) == (4.35, 20)


@pytest.mark.parametrize(
    "rate", [-1, 100.01, 1.005, None, float("nan"), "1e999999999", "1e-999999999"]
)
def test_invalid_rate_is_reported_at_its_field(owner_api, rate):
    assert read_invalid_fields(owner_api.patch("/company", loyaltyEarnPct=rate)) == [
        "loyaltyEarnPct"
    ]


def test_manager_cannot_update_company(manager_api):
    assert read_error(manager_api.patch("/company", loyaltyEarnPct=1)) == (403, "forbidden")
