from tests.access.expectation import CLIENTS, HIDDEN, NON_MANAGERS, VISIBLE, Expectation, Variant
from tests.access.variants import FOREIGN_BRANCH, FOREIGN_CLIENT, OTHER_BRANCH

IN_SCOPE = "owner manager technician client"
OUT_OF_SCOPE = "foreign_owner other_manager other_technician other_client"
LIST_OUTCOMES = {VISIBLE: IN_SCOPE, HIDDEN: OUT_OF_SCOPE}
STAFF_ONLY = {VISIBLE: "owner manager technician", HIDDEN: "client"}
ZERO_COUNT_OUTCOMES = {VISIBLE: OUT_OF_SCOPE, HIDDEN: IN_SCOPE}

CARD_VARIANTS = [
    Variant("staff note", STAFF_ONLY, marker=lambda order: order["note"]),
    Variant("refund reason", STAFF_ONLY, marker=lambda refund: refund["reason"]),
]

REFERENCE_VARIANTS = [
    FOREIGN_BRANCH,
    OTHER_BRANCH,
    Variant(
        "foreign vehicleId",
        {404: "owner"},
        lambda foreign_vehicle: {"vehicleId": foreign_vehicle["id"]},
    ),
    Variant(
        "other client's vehicleId",
        {404: "owner"},
        lambda other_vehicle: {"vehicleId": other_vehicle["id"]},
    ),
    Variant(
        "foreign serviceId",
        {404: "owner"},
        lambda foreign_service: {"lines": [{"serviceId": foreign_service["id"], "qty": 1}]},
    ),
    Variant(
        "foreign technicianId",
        {404: "owner"},
        lambda other_company_api: {"technicianId": other_company_api.user_id},
    ),
    Variant(
        "client as technicianId",
        {404: "owner"},
        lambda client_api: {"technicianId": client_api.user_id},
    ),
    Variant(
        "other branch's technicianId",
        {404: "manager", 409: "owner"},
        lambda other_manager_api: {"technicianId": other_manager_api.user_id},
    ),
]


def build_filters(order):
    return {name: order[name] for name in ("branchId", "clientId", "technicianId")}


def get_order_id(order):
    return order["id"]


EXPECTATIONS = [
    Expectation(
        "listOrders",
        LIST_OUTCOMES,
        marker=get_order_id,
        sections="orders",
        variants=[
            Variant("filters", LIST_OUTCOMES, build_filters, marker=get_order_id),
            Variant(
                "search",
                LIST_OUTCOMES,
                lambda order: {"search": str(order["number"])},
                marker=get_order_id,
            ),
        ],
    ),
    Expectation(
        "countOrders",
        {200: f"{IN_SCOPE} {OUT_OF_SCOPE}"},
        build_filters,
        sections="orders",
        variants=[
            Variant("zero counts", ZERO_COUNT_OUTCOMES, marker=lambda: '"active":0,"unpaid":0')
        ],
    ),
    Expectation(
        "getOrder",
        {200: IN_SCOPE, 404: OUT_OF_SCOPE},
        lambda order: {"order_id": order["id"]},
        sections="orders",
        variants=CARD_VARIANTS,
    ),
    Expectation(
        "listOpenOrders",
        LIST_OUTCOMES,
        build_filters,
        marker=get_order_id,
        sections="orders",
        variants=CARD_VARIANTS,
    ),
    Expectation(
        "createOrder",
        {201: "owner manager", 403: NON_MANAGERS, 404: "foreign_owner other_manager"},
        lambda build_order_body: build_order_body(),
        sections="orders",
        variants=[
            *REFERENCE_VARIANTS,
            FOREIGN_CLIENT,
            Variant(
                "repeated foreign id",
                {409: "owner"},
                lambda foreign_order: {"id": foreign_order["id"]},
            ),
            Variant(
                "repeated id from another branch",
                {201: "owner", 409: "other_manager"},
                lambda order, other_branch: {"id": order["id"], "branchId": other_branch["id"]},
            ),
        ],
    ),
    Expectation(
        "updateOrder",
        {200: "owner manager", 403: NON_MANAGERS, 404: "foreign_owner other_manager"},
        lambda order: {"order_id": order["id"], "version": order["version"], "diameter": 19},
        sections="orders",
        variants=[
            *REFERENCE_VARIANTS,
            Variant(
                "repeated foreign editId",
                {409: "owner"},
                lambda foreign_order: {"editId": foreign_order["history"][0]["id"]},
            ),
        ],
    ),
    Expectation(
        "changeStage",
        {
            201: "owner manager technician",
            403: CLIENTS,
            404: "foreign_owner other_manager other_technician",
        },
        lambda order: {"order_id": order["id"], "from": "received", "to": "inRepair"},
        sections="orders",
        variants=[
            Variant(
                "cancellation", {201: "manager", 403: "technician"}, lambda: {"to": "cancelled"}
            ),
            Variant(
                "repeated foreign id",
                {409: "owner"},
                lambda foreign_order: {"id": foreign_order["history"][0]["id"]},
            ),
        ],
    ),
]
