import pytest

from tests.support.api import read_body, read_invalid_fields


@pytest.fixture
def chat_url(named_chat):
    return f"/chats/{named_chat['id']}"


def test_rename_changes_title_for_every_member(manager_api, technician_api, named_chat, chat_url):
    read_body(technician_api.patch(chat_url, name="  Paint shop "))

    assert manager_api.fetch_chat(named_chat)["title"] == "Paint shop"


def test_blank_name_restores_member_title(manager_api, named_chat, chat_url):
    read_body(manager_api.patch(chat_url, name="Paint shop"))

    chat = read_body(manager_api.patch(chat_url, name=" "))

    assert (chat["name"], chat["title"]) == (None, "Tom Technician")


def test_overlong_name_is_refused(manager_api, chat_url):
    assert list(read_invalid_fields(manager_api.patch(chat_url, name="a" * 1000))) == ["name"]


def test_added_member_reads_history(owner_api, manager_api, named_chat, chat_url, send_message):
    send_message(manager_api, named_chat, "Before")

    read_body(manager_api.post(f"{chat_url}/members", memberIds=[owner_api.user_id]))

    assert owner_api.list_values(f"{chat_url}/messages", "text") == ["Before"]


def test_added_member_gets_change_event(owner_api, manager_api, chat_url, open_socket):
    socket = open_socket(owner_api)

    read_body(manager_api.post(f"{chat_url}/members", memberIds=[owner_api.user_id]))

    assert [event["resource"] for event in socket.read_data("resource.changed")] == ["chats"]


def test_adding_existing_member_changes_nothing(manager_api, technician_api, chat_url):
    chat = read_body(manager_api.post(f"{chat_url}/members", memberIds=[technician_api.user_id]))

    assert len(chat["members"]) == 2


def test_client_cannot_be_added(manager_api, client_api, chat_url):
    response = manager_api.post(f"{chat_url}/members", memberIds=[client_api.user_id])

    assert response.status_code == 404


def test_leaving_ends_access(technician_api, chat_url):
    technician_api.post(f"{chat_url}/leave")

    assert technician_api.get(f"{chat_url}/messages").status_code == 404


def test_leaving_withdraws_queued_pushes(
    manager_api, technician_api, named_chat, send_message, register_devices, deliver_pushes
):
    register_devices(technician=technician_api)
    send_message(manager_api, named_chat)

    technician_api.post(f"/chats/{named_chat['id']}/leave")

    assert deliver_pushes() == []


@pytest.mark.parametrize(
    "chat_fixture", ["branch_chat", "order_chat", "client_chat", "custom_chat"]
)
def test_unnamed_chat_cannot_be_changed(request, owner_api, manager_api, chat_fixture):
    url = f"/chats/{request.getfixturevalue(chat_fixture)['id']}"

    responses = [
        manager_api.patch(url, name="Paint shop"),
        manager_api.post(f"{url}/members", memberIds=[owner_api.user_id]),
        manager_api.post(f"{url}/leave"),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]
