from tests.access.expectation import (
    HIDDEN,
    MANAGERS,
    NON_MANAGERS,
    TECHNICIANS,
    VISIBLE,
    Expectation,
)

# A balance belongs to the client, and clients are company-wide.
BALANCE_OUTCOMES = {VISIBLE: f"owner {MANAGERS}", HIDDEN: "foreign_owner", 403: NON_MANAGERS}

EXPECTATIONS = [
    Expectation(
        "listClientBalances",
        BALANCE_OUTCOMES,
        lambda: {"kind": "prepayment"},
        marker=lambda prepayment: prepayment["clientId"],
        sections="money",
    ),
    Expectation(
        "getBalanceTotals",
        BALANCE_OUTCOMES,
        marker=lambda prepayment: str(prepayment["amount"]),
        sections="money",
    ),
    Expectation(
        "listStatement",
        {200: f"owner {MANAGERS} client", 403: TECHNICIANS, 404: "foreign_owner other_client"},
        lambda prepayment: {"client_id": prepayment["clientId"]},
        sections={"manager": "money"},
    ),
]
