from tests.support.api import read_body


def test_void_corrects_points_at_rate_of_issue(owner_api, create_order):
    order = create_order(stage="issued", total=100_000, paid=60_000)
    read_body(owner_api.patch("/company", loyaltyEarnPct=50))
    read_body(owner_api.pay_order(order, 40_000))

    read_body(owner_api.void_payment(order["payments"][0]))

    entries = owner_api.fetch_record("/loyalty-entries")["items"]
    assert [(entry["kind"], entry["points"]) for entry in entries] == [
        ("corrected", -30),
        ("earned", 20),
        ("earned", 30),
    ]


def test_void_after_spending_leaves_negative_points(owner_api, client, create_order):
    order = create_order(stage="issued", total=100_000, paid=100_000)
    create_order(pointsUsed=40)

    read_body(owner_api.void_payment(order["payments"][0]))

    assert owner_api.fetch_client(client)["loyaltyPoints"] == -40
