from rimsmith.core.models import generate_id
from tests.support.api import read_invalid_fields


def test_every_branch_has_a_team_chat(owner_api, branch, other_branch):
    assert owner_api.list_values("/chats", "title") == ["North", branch["name"]]


def test_empty_order_and_client_chats_are_not_listed(owner_api, order_chat, client_chat):
    assert owner_api.list_values("/chats", "kind") == ["team"]


def test_order_filter_returns_empty_chat(technician_api, order):
    assert technician_api.list_values("/chats", "title", orderId=order["id"]) == ["Order #1"]


def test_client_has_one_chat_named_after_the_workshop(client_api, order):
    assert client_api.list_values("/chats", "title") == [client_api.session["company"]["name"]]


def test_client_opens_own_chat_without_client_id(client_api, client_chat):
    assert client_api.create_record("/chats", kind="client")["id"] == client_chat["id"]


def test_pages_are_sorted_by_newest_activity(
    manager_api, order_chat, client_chat, custom_chat, branch_chat, send_message
):
    for index, chat in enumerate([branch_chat, order_chat, custom_chat, client_chat]):
        send_message(manager_api, chat, str(index))

    pages = manager_api.list_pages("/chats", "lastMessage", limit=3)

    assert [[message["text"] for message in page] for page in pages] == [["3", "2", "1"], ["0"]]


def test_query_count_is_independent_of_chat_count(
    owner_api, order_chat, create_order, send_message, count_queries
):
    send_message(owner_api, order_chat)
    expected_count = count_queries(lambda: owner_api.fetch_record("/chats"))
    for _ in range(3):
        chat = owner_api.create_record("/chats", kind="order", orderId=create_order()["id"])
        send_message(owner_api, chat)

    assert count_queries(lambda: owner_api.fetch_record("/chats")) == expected_count


def test_order_chat_includes_its_order(technician_api, order_chat, client):
    chat = technician_api.fetch_chat(order_chat)

    assert (chat["order"]["number"], chat["subtitle"]) == (1, client["name"])


def test_order_is_omitted_without_orders_section(technician_api, order_chat, set_sections):
    set_sections("technician", ["chats"])

    chat = technician_api.fetch_chat(order_chat)

    assert (chat["order"], chat["subtitle"]) == (None, None)


def test_unnamed_chat_is_titled_by_the_other_members(technician_api, custom_chat):
    assert custom_chat["title"] == "Tom Technician"
    assert technician_api.fetch_chat(custom_chat)["title"] == "Mia Manager"


def test_unnamed_chat_with_equal_members_is_reused(
    manager_api, technician_api, custom_chat, create_custom_chat
):
    assert create_custom_chat(technician_api, manager_api)["id"] == custom_chat["id"]


def test_unnamed_chat_with_more_members_is_not_reused(
    owner_api, manager_api, technician_api, create_custom_chat
):
    create_custom_chat(manager_api, technician_api, owner_api)

    assert create_custom_chat(manager_api, technician_api)["title"] == "Tom Technician"


def test_repeated_chat_id_creates_one_chat(owner_api, manager_api, create_custom_chat, branch):
    chat_id = generate_id()

    for _ in range(2):
        create_custom_chat(owner_api, manager_api, id=chat_id, name="Paint")

    assert manager_api.list_values("/chats", "title") == ["Paint", branch["name"]]


def test_new_chat_is_announced_to_members(owner_api, manager_api, create_custom_chat, open_socket):
    socket = open_socket(manager_api)

    create_custom_chat(owner_api, manager_api)

    assert socket.read_resources() == {"chats"}


def test_team_chat_requires_a_colleague(owner_api):
    response = owner_api.post("/chats", kind="team", memberIds=[owner_api.user_id])

    assert read_invalid_fields(response) == ["memberIds"]
