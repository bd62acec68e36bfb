from tests.access.expectation import CLIENTS, HIDDEN, TECHNICIANS, VISIBLE, Expectation, Variant
from tests.access.variants import FOREIGN_BRANCH, FOREIGN_CLIENT, OTHER_BRANCH

BRANCH_STAFF = f"owner manager {TECHNICIANS}"
OUT_OF_SCOPE = "foreign_owner other_manager other_client"
WRITE_REFUSALS = {403: TECHNICIANS, 404: OUT_OF_SCOPE}
AVAILABILITY_OUTCOMES = {200: f"{BRANCH_STAFF} {CLIENTS}", 404: "foreign_owner other_manager"}
FOREIGN_SERVICE = Variant(
    "foreign id in serviceIds",
    {404: "owner"},
    lambda foreign_service: {"serviceIds": [foreign_service["id"]]},
)


def build_availability_parameters(branch, service):
    return {"branch_id": branch["id"], "serviceIds": [service["id"]]}


EXPECTATIONS = [
    Expectation(
        "listSlots",
        AVAILABILITY_OUTCOMES,
        lambda branch, service: (
            build_availability_parameters(branch, service) | {"date": "2027-03-02"}
        ),
        sections="schedule",
        variants=[FOREIGN_SERVICE],
    ),
    Expectation(
        "listAvailableDays",
        AVAILABILITY_OUTCOMES,
        build_availability_parameters,
        sections="schedule",
        variants=[FOREIGN_SERVICE],
    ),
    Expectation(
        "listAppointments",
        {VISIBLE: f"{BRANCH_STAFF} client", HIDDEN: OUT_OF_SCOPE},
        marker=lambda appointment: appointment["id"],
        sections="schedule",
    ),
    Expectation(
        "getAppointment",
        {200: f"{BRANCH_STAFF} client", 404: OUT_OF_SCOPE},
        lambda appointment: {"appointment_id": appointment["id"]},
        sections="schedule",
        variants=[
            Variant("note", {VISIBLE: BRANCH_STAFF, HIDDEN: "client"}, marker=lambda: "Staff note")
        ],
    ),
    Expectation(
        "createAppointment",
        {201: "owner manager client", **WRITE_REFUSALS},
        lambda build_appointment_body: build_appointment_body(),
        sections="schedule",
        variants=[
            FOREIGN_BRANCH,
            OTHER_BRANCH,
            FOREIGN_CLIENT,
            FOREIGN_SERVICE,
            Variant(
                "repeated id",
                {201: "client", 409: "other_client"},
                lambda appointment: {"id": appointment["id"], "clientId": None},
            ),
        ],
    ),
    Expectation(
        "updateAppointment",
        {200: "owner manager client", **WRITE_REFUSALS},
        lambda appointment: {"appointment_id": appointment["id"], "status": "cancelled"},
        sections="schedule",
        variants=[
            FOREIGN_SERVICE,
            Variant("arrival", {200: "manager", 403: "client"}, lambda: {"status": "arrived"}),
            Variant("another field", {200: "manager", 403: "client"}, lambda: {"note": None}),
        ],
    ),
]
