from tests.access.expectation import HIDDEN, MEMBERS, NON_OWNERS, VISIBLE, Expectation, Variant

EXPECTATIONS = [
    Expectation(
        "listServices",
        {VISIBLE: MEMBERS, HIDDEN: "foreign_owner"},
        marker=lambda service: service["id"],
        sections="orders schedule storage",
    ),
    Expectation(
        "getService",
        {200: MEMBERS, 404: "foreign_owner"},
        lambda service: {"service_id": service["id"]},
        sections="orders schedule storage",
    ),
    Expectation(
        "createService",
        {201: "owner foreign_owner", 403: NON_OWNERS},
        lambda: {"name": "Polishing", "price": 5_000},
        variants=[
            Variant(
                "repeated id",
                {201: "owner", 409: "foreign_owner"},
                lambda service: {"id": service["id"]},
            )
        ],
    ),
    Expectation(
        "updateService",
        {200: "owner", 403: NON_OWNERS, 404: "foreign_owner"},
        lambda service: {"service_id": service["id"], "price": 100},
    ),
]
