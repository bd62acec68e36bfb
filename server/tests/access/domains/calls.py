from tests.access.expectation import HIDDEN, MANAGERS, MEMBERS, TECHNICIANS, VISIBLE, Expectation

NON_MEMBERS = f"{TECHNICIANS} other_client foreign_owner"

EXPECTATIONS = [
    Expectation(
        "listCalls",
        {VISIBLE: f"owner {MANAGERS} client", HIDDEN: NON_MEMBERS},
        marker=lambda client_call: client_call["id"],
        sections="chats",
    ),
    Expectation(
        "getCall",
        {200: f"owner {MANAGERS} client", 404: NON_MEMBERS},
        lambda client_call: {"call_id": client_call["id"]},
        sections="chats",
    ),
    Expectation("getTurnCredentials", {200: f"{MEMBERS} foreign_owner"}, sections="chats"),
]
