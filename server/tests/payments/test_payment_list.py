import pytest


@pytest.fixture(autouse=True)
def create_payments(create_balance_payment):
    create_balance_payment(200, at="2027-02-28T23:00:00Z", method="card")
    create_balance_payment(100, at="2027-02-28T22:59:59Z")
    create_balance_payment(300, orderDiscarded=True)


def test_payments_are_paged_newest_first(owner_api):
    assert owner_api.list_pages("/payments", "amount", limit=1) == [[300], [200], [100]]


@pytest.mark.parametrize(
    ("query", "expected_amounts"),
    [
        ({"from": "2027-03-01"}, [300, 200]),
        ({"to": "2027-02-28"}, [100]),
        ({"method": "card"}, [200]),
        ({"hasConflict": True}, [300]),
    ],
)
def test_payments_are_filtered(owner_api, query, expected_amounts):
    assert owner_api.list_values("/payments", "amount", **query) == expected_amounts
