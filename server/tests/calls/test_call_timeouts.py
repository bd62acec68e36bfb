from datetime import timedelta
from functools import partial

from rimsmith.jobs.call_timeouts import expire_call_participants


def test_unanswered_call_ends_after_45_seconds(owner_device, ringing_call, run_call_jobs):
    run_call_jobs(after_seconds=44)
    assert owner_device.read_types() == []

    run_call_jobs(after_seconds=1)

    assert owner_device.read_types() == ["call.end"]
    assert owner_device.list_outcomes(ringing_call) == ["missed"]


def test_participant_without_socket_leaves_when_lease_expires(
    owner_device, manager_device, active_call, run_call_jobs
):
    manager_device.close_socket()
    run_call_jobs(after_seconds=30)
    assert owner_device.list_outcomes(active_call) == []

    run_call_jobs(after_seconds=5)

    assert owner_device.list_outcomes(active_call) == ["completed"]


def test_accept_after_reconnect_moves_call_to_new_socket(
    connect_device, owner_device, manager_device, active_call, run_call_jobs
):
    manager_device.close_socket()
    run_call_jobs(after_seconds=20)
    reconnected_device = connect_device(manager_device.api)

    reconnected_device.accept_call(active_call)
    run_call_jobs(after_seconds=60)
    owner_device.send_signal(active_call, reconnected_device)

    assert reconnected_device.read_types() == ["call.signal"]


def test_callers_reconnect_does_not_answer_call(connect_device, owner_api, ringing_call):
    assert connect_device(owner_api).accept_call(ringing_call)["call"]["status"] == "ringing"


def test_nobody_stays_busy_when_no_process_renews_leases(
    client_device, client_chat, active_call, clock, run_async
):
    clock.advance_time(timedelta(seconds=35))

    run_async(expire_call_participants)

    assert client_device.start_call(client_chat)["status"] == "ringing"


def test_concurrent_jobs_leave_one_line(
    owner_device, ringing_call, clock, run_async, run_concurrently
):
    clock.advance_time(timedelta(seconds=45))
    run_job = partial(run_async, expire_call_participants)

    run_concurrently(run_job, run_job)

    assert owner_device.list_outcomes(ringing_call) == ["missed"]


def test_call_of_deactivated_caller_ends(
    owner_device, manager_device, direct_chat, deactivate_member, run_call_jobs
):
    call = manager_device.start_call(direct_chat)
    owner_device.accept_call(call)
    deactivate_member(manager_device.api)
    assert manager_device.socket.read_close_code() == 4401

    run_call_jobs(after_seconds=35)

    assert owner_device.list_outcomes(call) == ["completed"]
