"""The owner uses one API process, and the manager another."""

import pytest
from websockets import ConnectionClosed

from rimsmith.core.models import generate_id
from tests.faults.servers import ApiServer, wait_until
from tests.support.api import read_body

PROBE_TIMEOUT_SECONDS = 1


@pytest.fixture(scope="module")
def api_environment(api_environment, redis_server):
    return api_environment | {"REDIS_URL": f"redis://127.0.0.1:{redis_server.port}"}


@pytest.fixture(scope="module")
def second_server(api_environment):
    with ApiServer(api_environment) as server:
        yield server


@pytest.fixture
def open_remote_socket(second_server, open_socket, owner_api, manager_api, direct_chat):
    """Return the manager's socket on the second process, once events from the first reach it."""
    second_server.wait_until_ready()
    sockets = []

    def probe_relay():
        try:
            sockets.append(open_socket(second_server.create_api(manager_api)))
            open_socket(owner_api).send_frame("typing", chatId=direct_chat["id"])
            return sockets[-1].wait_for_frame("typing", PROBE_TIMEOUT_SECONDS)
        except (ConnectionClosed, TimeoutError):
            return None

    def connect_socket():
        wait_until(probe_relay)
        return sockets[-1]

    return connect_socket


@pytest.fixture
def remote_socket(open_remote_socket):
    return open_remote_socket()


@pytest.fixture
def owner_socket(remote_socket, open_socket, owner_api):
    return open_socket(owner_api)


@pytest.fixture
def stopped_redis(remote_socket, redis_server):
    redis_server.kill_process()
    yield redis_server
    if redis_server.process.poll() is not None:
        redis_server.start_process()


def send_text(socket, chat, text):
    socket.send_frame("message.send", id=generate_id(), chatId=chat["id"], kind="text", text=text)


def test_messages_reach_both_processes_once_in_order(owner_socket, remote_socket, direct_chat):
    texts = ["First", "Two\nlines 🛞", "Last"]

    for text in texts:
        send_text(owner_socket, direct_chat, text)

    for socket in (owner_socket, remote_socket):
        assert [socket.wait_for_frame("message.new")["text"] for _ in texts] == texts


def test_call_signals_cross_processes(owner_socket, remote_socket, manager_api, direct_chat):
    call_id = generate_id()
    owner_socket.send_frame("call.invite", callId=call_id, chatId=direct_chat["id"], isVideo=False)
    remote_socket.wait_for_frame("call.invite")
    remote_socket.send_frame("call.accept", callId=call_id)
    owner_socket.wait_for_frame("call.accept")

    owner_socket.send_frame(
        "call.signal", callId=call_id, toUserId=manager_api.user_id, signal={"sdp": "offer"}
    )

    assert remote_socket.wait_for_frame("call.signal")["signal"] == {"sdp": "offer"}


def test_live_update_crosses_processes(remote_socket, create_service):
    create_service()

    assert remote_socket.wait_for_frame("resource.changed") == {"resource": "priceList"}


def test_sign_out_closes_socket_in_other_process(remote_socket, manager_api):
    read_body(manager_api.post("/auth/logout"))

    assert remote_socket.wait_for_close_code() == 4401


def test_payment_succeeds_during_redis_outage(stopped_redis, owner_api, order):
    assert owner_api.pay_order(order, 100).is_success


def test_redis_restart_closes_sockets_that_may_have_missed_events(stopped_redis, remote_socket):
    stopped_redis.start_process()

    assert remote_socket.wait_for_close_code() == 4409


def test_live_updates_resume_after_redis_restart(stopped_redis, open_remote_socket, create_service):
    stopped_redis.start_process()
    socket = open_remote_socket()

    create_service()

    assert socket.wait_for_frame("resource.changed") == {"resource": "priceList"}
