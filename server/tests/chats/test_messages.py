from functools import partial

import pytest

from rimsmith.core.models import generate_id


@pytest.fixture
def messages_path(branch_chat):
    return f"/chats/{branch_chat['id']}/messages"


@pytest.fixture
def send_texts(owner_api, branch_chat, send_message):
    return lambda *texts: [send_message(owner_api, branch_chat, text) for text in texts]


def test_messages_sent_while_disconnected_are_paged_in_order(
    manager_api, send_texts, messages_path
):
    send_texts("One", "Two", "Three")

    assert manager_api.list_pages(messages_path, "text", limit=2) == [["Three", "Two"], ["One"]]


def test_concurrent_messages_get_gapless_sequences(
    owner_api, manager_api, technician_api, order_chat, send_message, run_concurrently
):
    sends = [partial(send_message, api, order_chat) for api in [owner_api, technician_api] * 4]

    messages = run_concurrently(*sends)

    assert sorted(message["sequence"] for message in messages) == [1, 2, 3, 4, 5, 6, 7, 8]
    assert manager_api.fetch_unread_count() == 8


def test_repeated_id_is_acknowledged_and_delivered_once(
    owner_api, manager_api, branch_chat, send_message, open_socket, run_concurrently
):
    socket = open_socket(manager_api)
    send = partial(send_message, owner_api, branch_chat, id=generate_id())

    messages = run_concurrently(send, send, send)

    assert [message["sequence"] for message in messages] == [1, 1, 1]
    assert socket.read_data("message.new") == messages[:1]


def test_id_of_another_senders_message_is_refused(
    client_api, client_chat, send_message, send_texts
):
    [message] = send_texts("Staff only")

    assert send_message(client_api, client_chat, id=message["id"])["code"] == "duplicate_record"


@pytest.mark.parametrize(
    "text", ["🛞" * 4000, "<b>Tom</b> 100% '\\\nnext"], ids=["limit", "markup"]
)
def test_text_is_stored_unchanged(owner_api, send_texts, messages_path, text):
    send_texts(text)

    assert owner_api.list_values(messages_path, "text") == [text]


@pytest.mark.parametrize(
    ("fields", "expected_fields"),
    [
        ({"text": "a" * 4001}, {"text": "string_too_long"}),
        ({"text": " \n "}, {"text": "missing"}),
        ({"kind": "photo"}, {"attachmentId": "missing"}),
        ({"kind": "call"}, {"kind": "literal_error"}),
    ],
)
def test_invalid_message_is_refused(owner_api, branch_chat, send_message, fields, expected_fields):
    assert send_message(owner_api, branch_chat, **fields)["fields"] == expected_fields


def test_typing_reaches_only_the_other_members(
    owner_api, manager_api, technician_api, custom_chat, open_socket
):
    sockets = [open_socket(api) for api in (manager_api, technician_api, owner_api)]

    sockets[0].send_frame("typing", chatId=custom_chat["id"])

    names = [[event["userName"] for event in socket.read_data("typing")] for socket in sockets]
    assert names == [[], ["Mia Manager"], []]


def test_read_reduces_unread_count(manager_api, branch_chat, send_texts, mark_read):
    send_texts("One", "Two", "Three")

    mark_read(manager_api, branch_chat, 2)

    assert manager_api.list_values("/chats", "unreadCount") == [1]


def test_read_receipt_is_limited_to_the_last_sequence(
    owner_api, manager_api, branch_chat, send_texts, mark_read, open_socket
):
    send_texts("One")
    socket = open_socket(owner_api)

    mark_read(manager_api, branch_chat, 10**30)

    assert socket.read_data("read") == [
        {"chatId": branch_chat["id"], "userId": manager_api.user_id, "sequence": 1}
    ]


def test_read_sequence_never_decreases(manager_api, branch_chat, send_texts, mark_read):
    send_texts("One", "Two")
    mark_read(manager_api, branch_chat, 2)

    mark_read(manager_api, branch_chat, 1)

    members = manager_api.fetch_chat(branch_chat)["members"]
    assert [member["lastReadSequence"] for member in members] == [2, 2]


def test_reply_marks_the_chat_read(manager_api, branch_chat, send_texts, send_message):
    send_texts("One")

    send_message(manager_api, branch_chat)

    assert manager_api.fetch_unread_count() == 0


def test_read_within_the_delay_withdraws_only_that_push(
    manager_api,
    technician_api,
    branch_chat,
    send_texts,
    mark_read,
    register_devices,
    deliver_pushes,
):
    register_devices(manager=manager_api, technician=technician_api)
    send_texts("One", "Two")
    deliver_pushes(elapsed_seconds=2)

    mark_read(manager_api, branch_chat, 1)

    tokens = sorted(push.token for push in deliver_pushes(elapsed_seconds=1))
    assert tokens == ["manager", "technician", "technician"]


def test_push_names_the_chat_and_truncates_the_text(
    owner_api, technician_api, order_chat, send_message, register_devices, deliver_pushes
):
    register_devices(owner=owner_api)

    send_message(technician_api, order_chat, "a" * 300)

    [push] = deliver_pushes()
    assert (push.title, push.body) == ("Order #1", f"Tom Technician: {'a' * 200}…")
    assert (push.data["recordType"], push.data["recordId"]) == ("chat", order_chat["id"])


def test_client_message_is_pushed_to_owner_and_managers(
    owner_api, manager_api, client_api, client_chat, send_message, register_devices, deliver_pushes
):
    register_devices(owner=owner_api, manager=manager_api, client=client_api)

    send_message(client_api, client_chat, "Ready?")

    bodies = {push.token: push.body for push in deliver_pushes()}
    assert bodies == {"owner": "Ready?", "manager": "Ready?"}
