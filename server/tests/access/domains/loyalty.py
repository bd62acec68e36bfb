from tests.access.expectation import HIDDEN, MANAGERS, VISIBLE, Expectation, Variant

# Points belong to the client, and clients are company-wide.
OUTCOMES = {
    VISIBLE: f"owner {MANAGERS} technician client",
    HIDDEN: "foreign_owner other_technician other_client",
}

EXPECTATIONS = [
    Expectation(
        "listLoyaltyEntries",
        OUTCOMES,
        marker=lambda loyalty_entry: loyalty_entry["id"],
        sections="loyalty",
        variants=[
            Variant(
                "clientId filter",
                OUTCOMES,
                lambda client: {"clientId": client["id"]},
                marker=lambda loyalty_entry: loyalty_entry["id"],
            )
        ],
    ),
]
