from tests.access.expectation import (
    ACCOUNTS,
    HIDDEN,
    MEMBERS,
    NON_OWNERS,
    VISIBLE,
    Expectation,
    Variant,
)
from tests.support.bodies import build_branch_body, build_company_body

OWN_COMPANY_ONLY = {VISIBLE: "owner", HIDDEN: "foreign_owner", 403: NON_OWNERS}

EXPECTATIONS = [
    Expectation(
        "createCompany",
        {201: ACCOUNTS},
        lambda: build_company_body(),
        variants=[
            Variant(
                "repeated id",
                {201: "owner", 409: "foreign_owner no_company"},
                lambda company: {"id": company["id"]},
            ),
            Variant(
                "repeated id grants no ownership",
                {VISIBLE: "owner", HIDDEN: NON_OWNERS},
                lambda company: {"id": company["id"]},
                marker=lambda: '"role":"owner"',
            ),
            Variant(
                "repeated branch id",
                {409: "no_company"},
                lambda branch: {"branch": build_branch_body(id=branch["id"])},
            ),
        ],
    ),
    Expectation(
        "getCompany",
        {VISIBLE: MEMBERS, HIDDEN: "foreign_owner"},
        marker=lambda company: company["id"],
    ),
    Expectation(
        "updateCompany",
        OWN_COMPANY_ONLY,
        lambda: {"name": "Renamed"},
        marker=lambda company: company["id"],
    ),
    Expectation("replaceCompanyCode", OWN_COMPANY_ONLY, marker=lambda company: company["id"]),
    Expectation("getCurrencyLock", OWN_COMPANY_ONLY, marker=lambda order: '"isLocked":true'),
]
