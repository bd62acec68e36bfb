from tests.access.expectation import CLIENTS, HIDDEN, STAFF, VISIBLE, Expectation, Variant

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
            Variant(
                "today's appointments",
                {VISIBLE: "owner manager technician", HIDDEN: "foreign_owner other_manager"},
                marker=lambda create_appointment: create_appointment(start="2027-03-01T15:00")[
                    "id"
                ],
            ),
        ],
    ),
    Expectation(
        "getClientHome",
        {VISIBLE: "client", HIDDEN: "other_client", 403: f"{STAFF} foreign_owner"},
        marker=lambda order: order["id"],
        sections="orders",
        without_sections=HIDDEN,
        variants=[
            Variant(
                "upcoming appointments",
                {VISIBLE: "client", HIDDEN: "other_client"},
                marker=lambda appointment: appointment["id"],
            ),
            Variant("notes", {HIDDEN: "client"}, marker=lambda order, appointment: "Staff note"),
        ],
    ),
]
