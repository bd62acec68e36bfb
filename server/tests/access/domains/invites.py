from tests.access.expectation import (
    CLIENTS,
    HIDDEN,
    MANAGERS,
    NON_MANAGERS,
    NON_OWNERS,
    STAFF,
    VISIBLE,
    Expectation,
    Variant,
)

EXPECTATIONS = [
    Expectation(
        "listInvites",
        {VISIBLE: "owner", HIDDEN: "foreign_owner", 403: NON_OWNERS},
        marker=lambda invite: invite["id"],
    ),
    Expectation(
        "revokeInvite",
        {200: "owner", 403: NON_OWNERS, 404: "foreign_owner"},
        lambda invite: {"invite_id": invite["id"]},
    ),
    Expectation(
        "createInvite",
        {201: f"owner {MANAGERS}", 403: NON_MANAGERS, 404: "foreign_owner"},
        lambda unlinked_client: {"role": "client", "clientId": unlinked_client["id"]},
        sections="clients",
        variants=[
            Variant(
                "staff invite",
                {201: "owner", 403: NON_OWNERS, 404: "foreign_owner"},
                lambda branch: {"role": "manager", "clientId": None, "branchIds": [branch["id"]]},
            ),
            Variant(
                "repeated id of a staff invite",
                {409: "manager"},
                lambda invite: {"id": invite["id"]},
            ),
            Variant(
                "repeated id from another company",
                {409: "foreign_owner"},
                lambda invite, foreign_client: {
                    "id": invite["id"],
                    "clientId": foreign_client["id"],
                },
            ),
        ],
    ),
    Expectation(
        "joinCompany",
        {200: f"no_company foreign_owner {CLIENTS}", 409: STAFF},
        lambda company: {"code": company["code"], "name": "Nina New"},
    ),
]
