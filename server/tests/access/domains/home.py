from tests.access.expectation import CLIENTS, HIDDEN, VISIBLE, Expectation, Variant

ORDER_OUTCOMES = {
    VISIBLE: "owner manager technician",
    HIDDEN: "foreign_owner other_manager other_technician",
    403: CLIENTS,
}

EXPECTATIONS = [
    Expectation(
        "getHome",
        ORDER_OUTCOMES,
        marker=lambda order: order["id"],
        sections="orders",
        without_sections=HIDDEN,
        variants=[
            Variant(
                "branchId filter",
                ORDER_OUTCOMES,
                lambda branch: {"branchId": branch["id"]},
                marker=lambda order: order["id"],
            ),
            Variant(
                "setup progress",
                {VISIBLE: "owner", HIDDEN: "manager technician"},
                marker=lambda: '"hasTeam"',
            ),
        ],
    ),
]
