from functools import partial

import pytest


@pytest.fixture
def team_call(owner_device, manager_device, technician_device, branch_chat):
    return owner_device.start_call(branch_chat)


def test_one_decline_keeps_others_ringing(manager_device, team_call):
    manager_device.end_call(team_call)

    assert manager_device.fetch_states(team_call)["Tom Technician"] == "ringing"


def test_call_continues_after_third_participant_leaves(
    owner_device, manager_device, technician_device, team_call
):
    manager_device.accept_call(team_call)
    technician_device.accept_call(team_call)

    assert owner_device.end_call(team_call)["call"]["status"] == "active"
    assert owner_device.list_outcomes(team_call) == []


def test_member_can_join_after_ring_timeout(
    manager_device, technician_device, team_call, run_call_jobs
):
    manager_device.accept_call(team_call)
    run_call_jobs(after_seconds=45)
    assert manager_device.fetch_states(team_call)["Tom Technician"] == "left"

    technician_device.accept_call(team_call)

    assert manager_device.fetch_states(team_call)["Tom Technician"] == "joined"


def test_simultaneous_accepts_admit_four_participants(
    connect_device, create_member, manager_device, technician_device, team_call, run_concurrently
):
    new_devices = [connect_device(create_member("technician", name)) for name in ("Ann", "Bob")]
    devices = [manager_device, technician_device, *new_devices]

    def list_accept_errors(device):
        device.socket.send_frame("call.accept", callId=team_call["id"])
        return [error["code"] for error in device.socket.read_data("error")]

    error_codes = run_concurrently(*(partial(list_accept_errors, device) for device in devices))

    assert sorted(error_codes) == [[], [], [], ["call_full"]]
    assert list(manager_device.fetch_states(team_call).values()).count("joined") == 4


def test_starting_another_call_stops_own_ringing(
    manager_device, client_device, client_chat, team_call
):
    manager_device.start_call(client_chat)

    assert manager_device.fetch_states(team_call)["Mia Manager"] == "busy"


def test_first_employee_takes_clients_call(
    owner_device, manager_device, client_device, client_chat
):
    call = client_device.start_call(client_chat)

    manager_device.accept_call(call)

    [event] = owner_device.socket.read_data("call.end")
    assert event["call"]["endReason"] == "answeredElsewhere"
    assert owner_device.api.list_values("/calls", "id") == []
    assert client_device.fetch_call(call)["subtitle"] == "Mia Manager"


def test_simultaneous_accepts_give_client_one_employee(
    owner_device, manager_device, client_device, client_chat, run_concurrently
):
    call = client_device.start_call(client_chat)

    run_concurrently(
        partial(owner_device.accept_call, call), partial(manager_device.accept_call, call)
    )

    assert sorted(client_device.fetch_states(call).values()) == ["joined", "joined", "left"]


def test_call_to_client_rings_no_colleague(
    owner_device, manager_device, client_device, client_chat
):
    manager_device.start_call(client_chat)

    assert (client_device.read_types(), owner_device.read_types()) == (["call.invite"], [])


def test_client_without_app_cannot_be_called(owner_device, client):
    chat = owner_device.api.create_record("/chats", kind="client", clientId=client["id"])

    assert owner_device.send_invite(chat)["code"] == "nobody_to_call"
