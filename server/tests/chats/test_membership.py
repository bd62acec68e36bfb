import pytest

from tests.support.api import UNKNOWN_ID, read_body


@pytest.fixture
def apis_by_name(
    owner_api,
    manager_api,
    technician_api,
    client_api,
    other_company_api,
    create_member,
    other_branch,
):
    return {
        "owner": owner_api,
        "manager": manager_api,
        "technician": technician_api,
        "client": client_api,
        "foreign_owner": other_company_api,
        "other_manager": create_member("manager", branches=[other_branch]),
        "other_technician": create_member("technician"),
    }


@pytest.mark.parametrize(
    ("chat_fixture", "expected_names"),
    [
        ("order_chat", {"owner", "technician"}),
        ("client_chat", {"owner", "other_manager", "client"}),
        ("branch_chat", {"owner", "technician", "other_technician"}),
        ("custom_chat", {"technician"}),
    ],
)
def test_message_reaches_only_members(
    request,
    apis_by_name,
    open_socket,
    send_message,
    register_devices,
    deliver_pushes,
    chat_fixture,
    expected_names,
):
    chat = request.getfixturevalue(chat_fixture)
    register_devices(**apis_by_name)
    sender_api = apis_by_name.pop("manager")
    sockets = {name: open_socket(api) for name, api in apis_by_name.items()}

    send_message(sender_api, chat)

    assert {name for name in sockets if sockets[name].read_frames()} == expected_names
    assert {name for name in sockets if apis_by_name[name].fetch_unread_count()} == expected_names
    assert {push.token for push in deliver_pushes()} == expected_names


@pytest.mark.parametrize("frame_type", ["message.send", "typing", "read"])
def test_frame_of_non_member_is_refused(owner_api, client_api, order_chat, open_socket, frame_type):
    owner_socket, client_socket = open_socket(owner_api), open_socket(client_api)

    client_socket.send_frame(
        frame_type, id=UNKNOWN_ID, chatId=order_chat["id"], kind="text", text="Hi", sequence=1
    )

    assert [error["code"] for error in client_socket.read_data("error")] == ["not_found"]
    assert owner_socket.read_frames() == []


@pytest.fixture(params=["assignment", "branch", "section"])
def remove_technician(request, owner_api, technician_api, order, other_branch):
    changes = {
        "assignment": lambda: owner_api.edit_order(order, technicianId=None),
        "branch": lambda: owner_api.edit_employee(technician_api, branchIds=[other_branch["id"]]),
        "section": lambda: owner_api.patch("/company", sectionAccess={"technician": ["orders"]}),
    }
    return lambda: read_body(changes[request.param]())


def test_former_member_receives_nothing(
    owner_api,
    technician_api,
    order_chat,
    remove_technician,
    open_socket,
    send_message,
    register_devices,
    deliver_pushes,
):
    register_devices(technician=technician_api)
    socket = open_socket(technician_api)
    remove_technician()

    send_message(owner_api, order_chat)

    assert socket.read_data("message.new") == []
    assert deliver_pushes() == []
    assert technician_api.get(f"/chats/{order_chat['id']}/messages").is_client_error


def test_demoted_manager_loses_unread_client_messages(
    owner_api, manager_api, client_api, client_chat, send_message
):
    send_message(client_api, client_chat)

    read_body(owner_api.edit_employee(manager_api, role="technician"))

    assert manager_api.fetch_unread_count() == 0


def test_role_change_resets_only_the_chats_that_were_left(
    owner_api, manager_api, branch_chat, client_chat, send_message
):
    send_message(owner_api, branch_chat)
    send_message(owner_api, client_chat)

    read_body(owner_api.edit_employee(manager_api, role="technician"))
    read_body(owner_api.edit_employee(manager_api, role="manager"))

    assert manager_api.list_values("/chats", "unreadCount") == [0, 1]


def test_chat_follows_order_to_another_branch(
    owner_api, manager_api, order, order_chat, other_branch
):
    read_body(owner_api.edit_order(order, branchId=other_branch["id"]))

    assert owner_api.fetch_chat(order_chat)["memberIds"] == [owner_api.user_id]


def test_new_member_reads_history_without_inheriting_unread(
    owner_api, order, order_chat, create_member, send_message
):
    send_message(owner_api, order_chat, "Before")
    new_api = create_member("technician")
    read_body(owner_api.edit_order(order, technicianId=new_api.user_id))

    send_message(owner_api, order_chat, "After")

    assert new_api.list_values(f"/chats/{order_chat['id']}/messages", "text") == ["After", "Before"]
    assert new_api.fetch_unread_count() == 1


def test_deactivated_employee_is_not_a_member(
    owner_api, manager_api, branch_chat, deactivate_member
):
    deactivate_member(manager_api)

    assert owner_api.fetch_chat(branch_chat)["memberIds"] == [owner_api.user_id]
