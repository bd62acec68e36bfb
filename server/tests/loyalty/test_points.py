import pytest

from tests.support.api import read_body, read_error


@pytest.fixture
def client_with_500_points(create_order):
    return create_order(stage="issued", total=1_000_000, paid=1_000_000)["client"]


def test_issue_earns_five_percent_by_default(client_with_500_points):
    assert client_with_500_points["loyaltyPoints"] == 500


def test_open_order_earns_no_points(create_order):
    assert create_order(total=100_000, paid=100_000)["client"]["loyaltyPoints"] == 0


def test_surplus_earns_no_points(create_order):
    assert create_order(stage="issued", total=19_999, paid=50_000)["pointsEarned"] == 9


def test_fractional_rate_is_exact(owner_api, create_order):
    read_body(owner_api.patch("/company", loyaltyEarnPct=8.2))

    assert create_order(stage="issued", total=150_000, paid=150_000)["pointsEarned"] == 123


def test_debt_payment_earns_at_rate_of_issue(owner_api, client, create_order):
    order = create_order(stage="issued", total=100_000, paid=41_000)
    read_body(owner_api.patch("/company", loyaltyEarnPct=50))

    read_body(owner_api.pay_order(order, 59_000))

    assert owner_api.fetch_client(client)["loyaltyPoints"] == 50


@pytest.mark.usefixtures("client_with_500_points")
class TestSpending:
    def test_points_reduce_total_when_order_is_saved(self, create_order):
        order = create_order(total=100_000, pointsUsed=200)

        assert (order["total"], order["client"]["loyaltyPoints"]) == (80_000, 300)

    def test_points_above_company_limit_are_rejected(self, owner_api, build_order_body):
        response = owner_api.post("/orders", **build_order_body(total=100_000, pointsUsed=201))

        assert read_error(response) == (409, "points_limit")
        assert response.json()["details"] == {"pointsLimit": 200}

    def test_simultaneous_orders_cannot_spend_same_points(
        self, owner_api, build_order_body, run_concurrently
    ):
        body = build_order_body(total=1_000_000, pointsUsed=300)

        responses = run_concurrently(*[lambda: owner_api.post("/orders", **body)] * 3)

        assert sorted(response.status_code for response in responses) == [201, 409, 409]

    def test_edit_returns_unused_points(self, owner_api, create_order):
        order = read_body(owner_api.edit_order(create_order(pointsUsed=200), pointsUsed=50))

        assert order["client"]["loyaltyPoints"] == 450

    def test_edit_keeps_points_that_order_holds(self, owner_api, create_order):
        order = create_order(total=1_000_000, pointsUsed=500)

        assert read_body(owner_api.edit_order(order, discount=10_000))["total"] == 940_000

    def test_cancellation_returns_points(self, create_order):
        assert create_order(stage="cancelled", pointsUsed=200)["client"]["loyaltyPoints"] == 500
