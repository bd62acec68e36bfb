import pytest

from tests.support.api import read_body


@pytest.fixture
def charge_storage_fee(owner_api, branch, client):
    def charge_fee(fee):
        read_body(owner_api.patch("/company", storageFeePerMonth=fee))
        owner_api.charge_storage_month(branchId=branch["id"], clientId=client["id"])

    return charge_fee


def test_storage_fee_is_settled_between_older_and_newer_order(
    owner_api, create_order, charge_storage_fee, create_balance_payment
):
    create_order(stage="issued", total=1000)
    charge_storage_fee(500)
    create_order(stage="issued", total=1000)

    create_balance_payment(1700)

    assert owner_api.list_values("/orders", "paid") == [200, 1000]


def test_void_makes_storage_fee_unpaid(owner_api, client, prepayment, charge_storage_fee):
    charge_storage_fee(500)

    read_body(owner_api.void_payment(prepayment))

    balances = owner_api.list_values(f"/clients/{client['id']}/statement", "balance")
    assert balances == [500, -4500, -5000]
