from tests.access.expectation import HIDDEN, NON_MANAGERS, NON_OWNERS, VISIBLE, Expectation, Variant
from tests.access.variants import FOREIGN_BRANCHES

READER_SECTIONS = "orders schedule storage money salaries"
CLIENT_USER = Variant(
    "client's user_id", {404: "owner"}, lambda client_api: {"user_id": client_api.user_id}
)

EXPECTATIONS = [
    Expectation(
        "listEmployees",
        {VISIBLE: "owner manager", HIDDEN: "foreign_owner other_manager", 403: NON_MANAGERS},
        marker=lambda employee: employee["id"],
        sections=READER_SECTIONS,
        variants=[
            Variant(
                "branchId filter",
                {VISIBLE: "manager", HIDDEN: "foreign_owner other_manager"},
                lambda branch: {"branchId": branch["id"]},
                marker=lambda employee: employee["id"],
            )
        ],
    ),
    Expectation(
        "getEmployee",
        {200: "owner manager", 403: NON_MANAGERS, 404: "foreign_owner other_manager"},
        lambda employee: {"user_id": employee["id"]},
        sections=READER_SECTIONS,
        variants=[CLIENT_USER],
    ),
    Expectation(
        "updateEmployee",
        {200: "owner", 403: NON_OWNERS, 404: "foreign_owner"},
        lambda employee: {"user_id": employee["id"], "role": "manager"},
        variants=[CLIENT_USER, FOREIGN_BRANCHES],
    ),
]
