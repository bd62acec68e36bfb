from tests.access.expectation import (
    HIDDEN,
    MANAGERS,
    NON_MANAGERS,
    STAFF,
    VISIBLE,
    Expectation,
    Variant,
)

READER_SECTIONS = {"manager": "clients orders schedule storage money", "technician": "clients"}
CREATOR_SECTIONS = "clients orders schedule storage"

LIST_OUTCOMES = {VISIBLE: f"{STAFF} client", HIDDEN: "foreign_owner other_client"}
READ_OUTCOMES = {200: f"{STAFF} client", 404: "foreign_owner other_client"}
UPDATE_OUTCOMES = {200: f"owner {MANAGERS}", 403: NON_MANAGERS, 404: "foreign_owner"}

EXPECTATIONS = [
    Expectation(
        "listClients",
        LIST_OUTCOMES,
        marker=lambda client: client["id"],
        sections=READER_SECTIONS,
        variants=[
            Variant(
                "search by phone",
                LIST_OUTCOMES,
                lambda client: {"search": client["phone"]},
                marker=lambda client: client["id"],
            ),
            Variant(
                "search by plate",
                LIST_OUTCOMES,
                lambda vehicle: {"search": vehicle["plate"]},
                marker=lambda client: client["id"],
            ),
        ],
    ),
    Expectation(
        "getClient",
        READ_OUTCOMES,
        lambda client: {"client_id": client["id"]},
        sections=READER_SECTIONS,
    ),
    Expectation(
        "createClient",
        {201: f"owner foreign_owner {MANAGERS}", 403: NON_MANAGERS},
        lambda: {"name": "Nina New", "phone": "+4915177777777"},
        sections=CREATOR_SECTIONS,
        variants=[
            Variant(
                "repeated id",
                {201: "owner", 409: "foreign_owner"},
                lambda client: {"id": client["id"]},
            ),
            Variant(
                "known phone",
                {201: "foreign_owner", 409: "owner"},
                lambda client: {"phone": client["phone"]},
            ),
        ],
    ),
    Expectation(
        "updateClient",
        UPDATE_OUTCOMES,
        lambda client: {"client_id": client["id"], "name": "Renamed"},
        sections="clients",
    ),
    Expectation(
        "listVehicles",
        LIST_OUTCOMES,
        marker=lambda vehicle: vehicle["id"],
        sections=READER_SECTIONS,
        variants=[
            Variant(
                "filters",
                LIST_OUTCOMES,
                lambda vehicle: {"clientId": vehicle["clientId"], "plate": vehicle["plate"]},
                marker=lambda vehicle: vehicle["id"],
            ),
        ],
    ),
    Expectation(
        "getVehicle",
        READ_OUTCOMES,
        lambda vehicle: {"vehicle_id": vehicle["id"]},
        sections=READER_SECTIONS,
    ),
    Expectation(
        "createVehicle",
        {201: f"owner {MANAGERS}", 403: NON_MANAGERS, 404: "foreign_owner"},
        lambda client: {"clientId": client["id"], "make": "Volvo V60"},
        sections=CREATOR_SECTIONS,
        variants=[
            Variant(
                "repeated foreign id",
                {409: "owner"},
                lambda foreign_vehicle: {"id": foreign_vehicle["id"]},
            )
        ],
    ),
    Expectation(
        "updateVehicle",
        UPDATE_OUTCOMES,
        lambda vehicle: {"vehicle_id": vehicle["id"], "make": "Volvo V60"},
        sections="clients",
    ),
]
