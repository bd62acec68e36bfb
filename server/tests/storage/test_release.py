from datetime import UTC, date, datetime, timedelta

import pytest

from rimsmith.storage.fees import count_billed_months
from tests.support.api import read_body, read_error


@pytest.fixture
def item(clock, owner_api, create_storage_item):
    """A set that was checked in 40 days ago, at 500 a month."""
    clock.time = datetime(2027, 4, 10, 12, tzinfo=UTC)
    read_body(owner_api.patch("/company", storageFeePerMonth=50_000))
    return create_storage_item(checkedIn="2027-03-01")


@pytest.fixture
def pay_balance(owner_api, branch, client):
    def create_payment(amount):
        return owner_api.create_record(
            "/payments", branchId=branch["id"], clientId=client["id"], amount=amount, method="card"
        )

    return create_payment


@pytest.mark.parametrize(
    ("check_in_date", "release_date", "expected"),
    [
        ("2027-03-01", "2027-03-01", 0),
        ("2027-03-01", "2027-03-02", 1),
        ("2027-03-01", "2027-03-31", 1),
        ("2027-07-01", "2027-09-01", 2),
        ("2027-07-01", "2027-09-02", 3),
        ("2027-01-31", "2027-02-28", 1),
        ("2027-01-31", "2027-03-01", 2),
        ("2026-12-31", "2027-01-01", 1),
        ("2028-02-29", "2029-02-28", 12),
        ("2027-03-01", "2027-02-28", 0),
    ],
)
def test_started_calendar_month_is_billed_in_full(check_in_date, release_date, expected):
    dates = map(date.fromisoformat, (check_in_date, release_date))

    assert count_billed_months(*dates) == expected


def test_stored_set_shows_its_fee_without_charging_it(owner_api, client, item):
    assert (item["monthCount"], item["fee"], item["balance"]) == (2, 100_000, 0)
    assert owner_api.fetch_client(client)["balance"] == 0


def test_release_without_body_adds_fee_to_client_balance(owner_api, client, item):
    response = owner_api.send_content("POST", f"/storage-items/{item['id']}/release", b"")

    body = read_body(response)
    assert (body["status"], body["releasedAt"], body["fee"]) == ("released", "2027-04-10", 100_000)
    assert owner_api.fetch_client(client)["balance"] == 100_000


def test_set_keeps_monthly_fee_of_check_in(owner_api, item, release_storage_item):
    read_body(owner_api.patch("/company", storageFeePerMonth=90_000))

    assert read_body(release_storage_item(item))["fee"] == 100_000


def test_month_starts_at_branch_midnight(clock, item, release_storage_item):
    clock.time = datetime(2027, 5, 1, 22, 30, tzinfo=UTC)

    assert read_body(release_storage_item(item))["fee"] == 150_000


def test_release_is_refused_when_fee_changed(owner_api, client, item, release_storage_item):
    response = release_storage_item(item, expectedFee=50_000)

    assert read_error(response) == (409, "storage_fee_changed")
    assert owner_api.fetch_client(client)["balance"] == 0


def test_repeated_release_keeps_first_fee(clock, item, release_storage_item):
    read_body(release_storage_item(item))
    clock.advance_time(timedelta(days=31))

    assert read_body(release_storage_item(item))["fee"] == 100_000


def test_simultaneous_releases_charge_once(
    owner_api, client, item, release_storage_item, run_concurrently
):
    responses = run_concurrently(*[lambda: release_storage_item(item)] * 20)

    assert {response.status_code for response in responses} == {200}
    assert owner_api.fetch_client(client)["balance"] == 100_000


def test_prepayment_settles_fee_at_release(item, pay_balance, release_storage_item):
    pay_balance(30_000)

    body = read_body(release_storage_item(item))

    assert (body["paid"], body["balance"]) == (30_000, 70_000)


def test_later_payment_settles_fee(owner_api, item, pay_balance, release_storage_item):
    read_body(release_storage_item(item))

    pay_balance(100_000)

    assert owner_api.fetch_record(f"/storage-items/{item['id']}")["balance"] == 0


def test_released_set_is_read_only(owner_api, item, release_storage_item):
    read_body(release_storage_item(item))

    response = owner_api.patch(f"/storage-items/{item['id']}", location="B-01")

    assert read_error(response) == (409, "storage_item_released")
