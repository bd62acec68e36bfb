import pytest

from tests.support.api import read_body


def test_statement_has_running_balance_newest_first(
    owner_api, client, create_order, create_balance_payment
):
    create_order(stage="issued", total=3000)
    read_body(owner_api.void_payment(create_balance_payment(700)))
    create_balance_payment(5000)
    order = read_body(owner_api.apply_prepayment(create_order(total=1500)))
    read_body(owner_api.change_stage(order, to="cancelled"))
    read_body(owner_api.refund_order(order, 2000))

    entries = owner_api.fetch_record(f"/clients/{client['id']}/statement")["items"]

    assert [(entry["kind"], entry["amount"], entry["balance"]) for entry in entries] == [
        ("refund", 2000, 0),
        ("orderCancelled", -1500, -2000),
        ("prepaymentUsed", 1500, -500),
        ("payment", -5000, -2000),
        ("void", 700, 3000),
        ("payment", -700, 2300),
        ("orderIssued", 3000, 3000),
    ]


def test_statement_entry_has_order_number_and_branch_offset(client_api, client, create_order):
    create_order(stage="issued")

    [entry] = client_api.fetch_record(f"/clients/{client['id']}/statement")["items"]

    assert (entry["orderNumber"], entry["at"][-6:]) == (1, "+01:00")


def test_statement_is_paged(owner_api, client, create_balance_payment):
    for _ in range(3):
        create_balance_payment(100)

    pages = owner_api.list_pages(f"/clients/{client['id']}/statement", "balance", limit=2)

    assert pages == [[-300, -200], [-100]]


@pytest.fixture
def client_balances(create_client, create_order, create_balance_payment):
    """Debts of 100 and 300, and prepayments of 200 and 600."""
    for amount in (100, 300):
        create_order(stage="issued", total=amount, clientId=create_client()["id"])
        create_balance_payment(amount * 2, clientId=create_client()["id"])


@pytest.mark.usefixtures("client_balances")
def test_balances_are_listed_largest_first(owner_api):
    debts = owner_api.list_pages("/client-balances", "balance", kind="debt", limit=1)
    prepayments = owner_api.list_pages("/client-balances", "balance", kind="prepayment", limit=1)

    assert (debts, prepayments) == ([[300], [100]], [[-600], [-200]])


@pytest.mark.usefixtures("client_balances")
def test_balances_are_totalled_by_kind(owner_api):
    assert owner_api.fetch_record("/client-balance-totals") == {"debt": 400, "prepayment": 800}
