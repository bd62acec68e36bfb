from tests.access.expectation import CLIENTS, HIDDEN, NON_MANAGERS, VISIBLE, Expectation, Variant

READERS = "owner manager technician"
OUTSIDERS = "foreign_owner other_manager other_technician"
LIST_OUTCOMES = {VISIBLE: READERS, HIDDEN: OUTSIDERS, 403: CLIENTS}
RECORD_OUTCOMES = {200: READERS, 404: OUTSIDERS, 403: CLIENTS}
DECISION_OUTCOMES = {200: "owner manager", 403: NON_MANAGERS, 404: "foreign_owner other_manager"}
# The cash is the technician's own, for which they need no section.
COLLEAGUE_SECTIONS = {"manager": "money"}


def get_handover_parameters(technician_handover):
    return {"handover_id": technician_handover["id"]}


EXPECTATIONS = [
    Expectation(
        "listCashBalances",
        LIST_OUTCOMES,
        marker=lambda technician_api: technician_api.user_id,
        sections="money",
    ),
    Expectation(
        "getCashBalance",
        RECORD_OUTCOMES,
        lambda technician_api: {"employee_id": technician_api.user_id},
        sections=COLLEAGUE_SECTIONS,
        without_sections=404,
    ),
    Expectation(
        "listCashEntries",
        RECORD_OUTCOMES,
        lambda technician_api: {"employeeId": technician_api.user_id},
        sections=COLLEAGUE_SECTIONS,
        without_sections=404,
        variants=[
            Variant(
                "own employeeId with a colleague's handoverId",
                {404: "other_technician"},
                lambda other_technician_api, technician_handover: {
                    "employeeId": other_technician_api.user_id,
                    "handoverId": technician_handover["id"],
                },
            )
        ],
    ),
    Expectation(
        "listHandovers",
        LIST_OUTCOMES,
        marker=lambda technician_handover: technician_handover["id"],
        sections=COLLEAGUE_SECTIONS,
        without_sections=HIDDEN,
    ),
    Expectation(
        "createHandover",
        {201: "technician", 409: f"owner manager {OUTSIDERS}", 403: CLIENTS},
        lambda technician_cash_payment: {"expectedAmount": technician_cash_payment["amount"]},
        variants=[
            Variant(
                "repeated id of the technician's handover",
                {201: "technician", 409: f"owner manager {OUTSIDERS}"},
                lambda technician_handover: {"id": technician_handover["id"]},
            )
        ],
    ),
    Expectation(
        "getHandover",
        RECORD_OUTCOMES,
        get_handover_parameters,
        sections=COLLEAGUE_SECTIONS,
        without_sections=404,
    ),
    Expectation("confirmHandover", DECISION_OUTCOMES, get_handover_parameters, sections="money"),
    Expectation("rejectHandover", DECISION_OUTCOMES, get_handover_parameters, sections="money"),
]
