from tests.access.expectation import (
    CLIENTS,
    HIDDEN,
    NON_OWNERS,
    TECHNICIANS,
    VISIBLE,
    Expectation,
    Variant,
)
from tests.support.bodies import build_branch_body

READERS = f"owner manager {TECHNICIANS} {CLIENTS}"

EXPECTATIONS = [
    Expectation(
        "listBranches",
        {VISIBLE: READERS, HIDDEN: "foreign_owner other_manager"},
        marker=lambda branch: branch["id"],
    ),
    Expectation(
        "getBranch",
        {200: READERS, 404: "foreign_owner other_manager"},
        lambda branch: {"branch_id": branch["id"]},
    ),
    Expectation(
        "createBranch",
        {201: "owner foreign_owner", 403: NON_OWNERS},
        lambda: build_branch_body(name="South"),
        variants=[
            Variant(
                "repeated id",
                {201: "owner", 409: "foreign_owner"},
                lambda branch: {"id": branch["id"]},
            )
        ],
    ),
    Expectation(
        "updateBranch",
        {200: "owner", 403: NON_OWNERS, 404: "foreign_owner"},
        lambda branch: {"branch_id": branch["id"], "name": "Renamed"},
    ),
]
