from functools import partial

from rimsmith.jobs.background import wait_for_background_tasks


def test_invite_rings_callee_with_callers_name(owner_device, manager_device, direct_chat):
    manager_device.start_call(direct_chat, isVideo=True)

    [event] = owner_device.socket.read_data("call.invite")
    call = event["call"]
    assert (call["title"], call["status"], call["isVideo"]) == ("Mia Manager", "ringing", True)


def test_invite_is_pushed_to_callees_only(
    push_gateway,
    register_devices,
    owner_api,
    manager_device,
    technician_api,
    direct_chat,
    run_async,
):
    register_devices(owner=owner_api, manager=manager_device.api, technician=technician_api)

    call = manager_device.start_call(direct_chat)
    run_async(lambda _: wait_for_background_tasks())

    [push] = push_gateway.payloads
    assert push.token == "owner"
    assert (push.title, push.body) == ("Mia Manager", "Incoming call")
    assert (push.data["recordType"], push.data["recordId"]) == ("call", call["id"])


def test_hang_up_on_both_sides_leaves_one_line_with_duration(
    owner_device, manager_device, active_call, run_call_jobs, run_concurrently
):
    run_call_jobs(after_seconds=125)

    run_concurrently(
        partial(owner_device.end_call, active_call), partial(manager_device.end_call, active_call)
    )

    assert owner_device.list_call_lines(active_call) == [
        {"id": active_call["id"], "isVideo": False, "outcome": "completed", "durationSeconds": 125}
    ]


def test_decline_ends_call_for_caller(owner_device, manager_device, ringing_call):
    manager_device.end_call(ringing_call)

    assert owner_device.read_types() == ["call.end"]
    assert owner_device.list_outcomes(ringing_call) == ["declined"]


def test_connection_failure_is_recorded(manager_device, active_call):
    manager_device.end_call(active_call, reason="failed")

    assert manager_device.list_outcomes(active_call) == ["failed"]


def test_end_200_ms_after_invite_leaves_one_missed_call_and_no_ringing(
    owner_device, manager_device, ringing_call, run_call_jobs
):
    run_call_jobs(after_seconds=0.2)
    owner_device.end_call(ringing_call)

    assert manager_device.read_types() == ["call.invite", "call.end"]
    assert manager_device.fetch_states(ringing_call)["Mia Manager"] == "left"
    assert manager_device.api.list_values("/calls", "id") == []
    run_call_jobs(after_seconds=45)
    assert manager_device.list_outcomes(ringing_call) == ["missed"]
    assert manager_device.api.fetch_record("/chat-unread-count") == {"count": 1}


def test_late_accept_does_not_restart_call(owner_device, manager_device, ringing_call):
    owner_device.end_call(ringing_call)
    manager_device.read_frames()

    assert manager_device.accept_call(ringing_call)["call"]["endReason"] == "missed"


def test_repeated_invite_rings_once(owner_device, manager_device, direct_chat, ringing_call):
    assert owner_device.start_call(direct_chat, callId=ringing_call["id"]) == ringing_call
    assert manager_device.read_types() == ["call.invite"]


def test_call_id_of_another_call_is_refused(client_device, client_chat, ringing_call):
    error = client_device.send_invite(client_chat, callId=ringing_call["id"])

    assert (error["code"], error["id"]) == ("duplicate_record", ringing_call["id"])


def test_call_ends_busy_when_every_callee_is_in_a_call(
    manager_device, client_device, client_chat, active_call
):
    call = client_device.start_call(client_chat)

    assert call["endReason"] == "busy"
    assert client_device.list_outcomes(call) == ["busy"]
    assert manager_device.read_frames() == []


def test_mutual_invites_create_one_call(
    owner_device, manager_device, direct_chat, run_concurrently
):
    replies = run_concurrently(
        partial(owner_device.send_invite, direct_chat),
        partial(manager_device.send_invite, direct_chat),
    )

    [call_id] = owner_device.api.list_values("/calls", "id")
    assert [reply.get("details", reply)["callId"] for reply in replies] == [call_id, call_id]


def test_invite_names_chats_ongoing_call(manager_device, direct_chat, ringing_call):
    error = manager_device.send_invite(direct_chat)

    assert (error["code"], error["details"]) == ("call_in_progress", {"callId": ringing_call["id"]})


def test_simultaneous_accepts_connect_one_device(
    owner_device, manager_device, second_manager_device, ringing_call, run_concurrently
):
    devices = (manager_device, second_manager_device)
    run_concurrently(*(partial(device.accept_call, ringing_call) for device in devices))

    owner_device.send_signal(ringing_call, manager_device)

    assert sorted(device.read_types().count("call.signal") for device in devices) == [0, 1]


def test_accept_on_second_device_is_answered_elsewhere(second_manager_device, active_call):
    call = second_manager_device.accept_call(active_call)["call"]

    assert (call["status"], call["endReason"]) == ("ended", "answeredElsewhere")


def test_late_decline_on_second_device_keeps_call(second_manager_device, active_call):
    second_manager_device.end_call(active_call)

    assert second_manager_device.fetch_call(active_call)["status"] == "active"


def test_second_device_cannot_start_another_call(second_manager_device, branch_chat, active_call):
    assert second_manager_device.send_invite(branch_chat)["code"] == "already_in_call"


def test_restarted_app_can_call_again_at_once(
    connect_device, manager_device, direct_chat, active_call
):
    manager_device.close_socket()

    call = connect_device(manager_device.api).start_call(direct_chat)

    assert call["status"] == "ringing"
    assert manager_device.list_outcomes(active_call) == ["completed"]


def test_eleventh_invite_in_a_minute_is_refused(owner_device, direct_chat):
    for _ in range(10):
        owner_device.end_call(owner_device.start_call(direct_chat))

    assert owner_device.send_invite(direct_chat)["code"] == "rate_limited"
