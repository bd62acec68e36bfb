from tests.access.expectation import ACCOUNTS, HIDDEN, MEMBERS, VISIBLE, Expectation

MEMBERS_ONLY = {VISIBLE: MEMBERS, HIDDEN: "foreign_owner no_company"}

EXPECTATIONS = [
    Expectation("checkHealth", {200: "anonymous"}),
    Expectation("listSignInMethods", {200: "anonymous"}),
    Expectation("requestCode", {200: "anonymous"}, lambda: {"identifier": "new@example.com"}),
    Expectation("verifyCode", {200: "anonymous"}, lambda code_verification: code_verification),
    Expectation("endSession", {200: ACCOUNTS}),
    Expectation("getProfile", MEMBERS_ONLY, marker=lambda company: company["id"]),
    Expectation("updateProfile", {200: f"{MEMBERS} foreign_owner"}, lambda: {"name": "Renamed"}),
    Expectation("deleteAccount", {200: ACCOUNTS}),
    Expectation("addContact", {200: ACCOUNTS}, lambda code_verification: code_verification),
    Expectation("listMemberships", MEMBERS_ONLY, marker=lambda company: company["id"]),
    Expectation(
        "switchCompany",
        {200: MEMBERS, 404: "foreign_owner no_company"},
        lambda company: {"companyId": company["id"]},
    ),
]
