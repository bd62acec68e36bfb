from tests.access.expectation import CLIENTS, HIDDEN, NON_MANAGERS, VISIBLE, Expectation, Variant
from tests.access.variants import FOREIGN_BRANCH, FOREIGN_CLIENT, OTHER_BRANCH
from tests.support.workshop_api import build_payment_body

REFERENCE_VARIANTS = [
    FOREIGN_BRANCH,
    OTHER_BRANCH,
    FOREIGN_CLIENT,
    Variant(
        "other clientId", {404: "owner"}, lambda other_client: {"clientId": other_client["id"]}
    ),
    Variant(
        "foreign orderId", {404: "owner"}, lambda foreign_order: {"orderId": foreign_order["id"]}
    ),
    Variant(
        "own branchId with another branch's orderId",
        {404: "other_manager"},
        lambda other_branch: {"branchId": other_branch["id"]},
    ),
    Variant(
        "repeated foreign id", {409: "owner"}, lambda foreign_payment: {"id": foreign_payment["id"]}
    ),
]

LIST_OUTCOMES = {
    VISIBLE: "owner manager technician",
    HIDDEN: "foreign_owner other_manager other_technician",
    403: CLIENTS,
}
MANAGER_ONLY_OUTCOMES = {403: NON_MANAGERS, 404: "foreign_owner other_manager"}

EXPECTATIONS = [
    Expectation(
        "listPayments",
        LIST_OUTCOMES,
        marker=lambda technician_card_payment: technician_card_payment["id"],
        sections="money",
    ),
    Expectation(
        "getMoneySummary",
        LIST_OUTCOMES,
        lambda: {"from": "2027-03-01", "to": "2027-03-01"},
        marker=lambda technician_card_payment: str(technician_card_payment["amount"]),
        sections="money",
    ),
    Expectation(
        "getPayment",
        {200: LIST_OUTCOMES[VISIBLE], 403: CLIENTS, 404: LIST_OUTCOMES[HIDDEN]},
        lambda technician_card_payment: {"payment_id": technician_card_payment["id"]},
        sections="money",
    ),
    Expectation(
        "voidPayment",
        {200: "owner manager", **MANAGER_ONLY_OUTCOMES},
        lambda payment: {"payment_id": payment["id"], "reason": "Entered by mistake"},
        sections="money",
    ),
    Expectation(
        "keepPayment",
        {200: "owner manager", **MANAGER_ONLY_OUTCOMES},
        lambda payment: {"payment_id": payment["id"]},
        sections="money",
    ),
    Expectation(
        "applyPrepayment",
        {201: "owner manager", **MANAGER_ONLY_OUTCOMES},
        lambda order, prepayment: {"order_id": order["id"], "amount": prepayment["amount"]},
        sections="orders",
    ),
    Expectation(
        "createPayment",
        {
            201: "owner manager technician",
            403: CLIENTS,
            404: "foreign_owner other_manager other_technician",
        },
        lambda order: build_payment_body(order, 100),
        sections={"manager": "orders money", "technician": "money"},
        variants=[
            *REFERENCE_VARIANTS,
            Variant("no orderId", {201: "manager", 403: "technician"}, lambda: {"orderId": None}),
            Variant(
                "repeated id of the owner's payment",
                {201: "owner manager", 409: "technician"},
                lambda payment: {"id": payment["id"]},
            ),
        ],
    ),
    Expectation(
        "createRefund",
        {201: "owner manager", **MANAGER_ONLY_OUTCOMES},
        lambda order: build_payment_body(order, 100, reason="Client request"),
        sections="orders money",
        variants=REFERENCE_VARIANTS,
    ),
]
