import pytest


def test_signal_reaches_recipient_unchanged(owner_device, manager_device, active_call):
    owner_device.send_signal(active_call, manager_device)

    assert manager_device.socket.read_data("call.signal") == [
        {
            "callId": active_call["id"],
            "fromUserId": owner_device.user_id,
            "signal": {"sdp_mid": "0"},
        }
    ]


def test_ringing_participant_exchanges_no_signals(owner_device, manager_device, ringing_call):
    assert owner_device.send_signal(ringing_call, manager_device)["code"] == "not_found"
    assert manager_device.send_signal(ringing_call, owner_device)["code"] == "not_found"


def test_second_device_cannot_send_signals(owner_device, second_manager_device, active_call):
    assert second_manager_device.send_signal(active_call, owner_device)["code"] == "not_found"


@pytest.fixture(params=["technician_api", "client_api", "other_company_api"])
def non_member_device(request, connect_device):
    return connect_device(request.getfixturevalue(request.param))


def test_non_member_receives_no_call_frames(non_member_device, owner_device, active_call):
    owner_device.send_signal(active_call, non_member_device)
    owner_device.end_call(active_call)

    assert non_member_device.read_frames() == []


def test_non_member_cannot_affect_call(non_member_device, manager_device, direct_chat, active_call):
    assert non_member_device.send_invite(direct_chat)["code"] == "not_found"
    assert non_member_device.accept_call(active_call)["code"] == "not_found"
    assert non_member_device.send_signal(active_call, manager_device)["code"] == "not_found"
    assert non_member_device.end_call(active_call) is None
    assert manager_device.read_frames() == []
