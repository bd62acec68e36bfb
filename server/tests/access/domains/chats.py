from tests.access.expectation import (
    CLIENTS,
    HIDDEN,
    MANAGERS,
    MEMBERS,
    TECHNICIANS,
    VISIBLE,
    Expectation,
    Variant,
)
from tests.support.images import build_image

ORDER_MEMBERS = "owner manager technician"
ORDER_NON_MEMBERS = f"other_manager other_technician {CLIENTS} foreign_owner"
CLIENT_OUTCOMES = {
    200: f"owner {MANAGERS} client",
    404: f"{TECHNICIANS} other_client foreign_owner",
}
CUSTOM_CHAT_REFUSALS = {403: CLIENTS, 404: "owner other_manager other_technician foreign_owner"}
CHAT_VARIANTS = [
    Variant("client chat", CLIENT_OUTCOMES, lambda client_chat: {"chat_id": client_chat["id"]}),
    Variant(
        "branch chat",
        {200: f"owner manager {TECHNICIANS}", 404: f"other_manager {CLIENTS} foreign_owner"},
        lambda branch_chat: {"chat_id": branch_chat["id"]},
    ),
    Variant(
        "custom chat",
        {200: "manager technician", 404: f"owner {ORDER_NON_MEMBERS}"},
        lambda custom_chat: {"chat_id": custom_chat["id"]},
    ),
]

EXPECTATIONS = [
    Expectation(
        "listChats",
        {VISIBLE: ORDER_MEMBERS, HIDDEN: ORDER_NON_MEMBERS},
        lambda order: {"orderId": order["id"]},
        marker=lambda order_chat: order_chat["id"],
        sections="chats",
    ),
    Expectation(
        "openChat",
        {200: ORDER_MEMBERS, 404: ORDER_NON_MEMBERS},
        lambda order: {"kind": "order", "orderId": order["id"]},
        sections="chats",
        variants=[
            Variant(
                "client chat",
                CLIENT_OUTCOMES,
                lambda client: {"kind": "client", "clientId": client["id"]},
            ),
            Variant(
                "team chat",
                {200: f"owner {TECHNICIANS}", 403: CLIENTS, 404: "other_manager foreign_owner"},
                lambda manager_api: {"kind": "team", "memberIds": [manager_api.user_id]},
            ),
            Variant(
                "repeated id of someone else's team chat",
                {409: "owner"},
                lambda custom_chat: {key: custom_chat[key] for key in ("id", "kind", "memberIds")},
            ),
        ],
    ),
    *(
        Expectation(
            operation_id,
            {200: ORDER_MEMBERS, 404: ORDER_NON_MEMBERS},
            lambda order_chat: {"chat_id": order_chat["id"]},
            sections="chats",
            variants=CHAT_VARIANTS,
        )
        for operation_id in ("getChat", "listMessages")
    ),
    Expectation(
        "renameChat",
        {200: "manager technician", **CUSTOM_CHAT_REFUSALS},
        lambda named_chat: {"chat_id": named_chat["id"], "name": "Paint shop"},
        sections="chats",
    ),
    Expectation(
        "addChatMembers",
        {200: "manager technician", **CUSTOM_CHAT_REFUSALS},
        lambda named_chat, owner_api: {
            "chat_id": named_chat["id"],
            "memberIds": [owner_api.user_id],
        },
        sections="chats",
    ),
    Expectation(
        "leaveChat",
        {204: "manager technician", **CUSTOM_CHAT_REFUSALS},
        lambda named_chat: {"chat_id": named_chat["id"]},
        sections="chats",
    ),
    Expectation(
        "uploadAttachment",
        {201: ORDER_MEMBERS, 404: ORDER_NON_MEMBERS},
        lambda order_chat: {"chat_id": order_chat["id"], "kind": "photo", "file": build_image()},
        sections="chats",
    ),
    Expectation("countUnreadMessages", {200: f"{MEMBERS} foreign_owner"}, sections="chats"),
    Expectation(
        "listChatContacts",
        {
            VISIBLE: ORDER_MEMBERS,
            HIDDEN: "other_technician other_manager foreign_owner",
            403: CLIENTS,
        },
        marker=lambda other_technician_api: other_technician_api.user_id,
        sections="chats",
    ),
]
