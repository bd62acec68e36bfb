import asyncio
from datetime import timedelta

import pytest
from fastapi import WebSocket

from rimsmith.access.permissions import Grant
from rimsmith.access.roles import STAFF_ROLES, Section
from rimsmith.core.errors import NotFoundError
from rimsmith.core.schemas import ApiModel
from rimsmith.realtime import transport
from rimsmith.realtime.dispatcher import FrameDispatcher, FrameHandler
from rimsmith.realtime.publishing import publish_frame
from rimsmith.realtime.schemas import Frame, build_frame


class Echo(ApiModel):
    text: str


async def handle_echo(context, data):
    frame = build_frame("echo", data)
    publish_frame(
        context.runtime, context.session, [context.caller.user.id], frame, context.connection.id
    )
    if data.text == "not_found":
        raise NotFoundError("text was not found")
    if data.text == "internal_error":
        raise RuntimeError


@pytest.fixture(autouse=True)
def install_echo_handler(http_client, monkeypatch):
    handlers = {"echo": FrameHandler(Grant(STAFF_ROLES, Section.CHATS), Echo, handle_echo)}
    dispatcher = FrameDispatcher(handlers)
    monkeypatch.setattr(http_client.app.state, "frame_dispatcher", dispatcher)


@pytest.fixture
def socket(open_socket, manager_api):
    return open_socket(manager_api)


def test_handler_can_reply_to_one_connection(socket, open_socket, manager_api):
    other_socket = open_socket(manager_api)

    socket.send_frame("echo", text="Hello")

    assert socket.read_frames() == [{"type": "echo", "data": {"text": "Hello"}}]
    assert other_socket.read_frames() == []


@pytest.mark.parametrize("code", ["not_found", "internal_error"])
def test_failed_handler_sends_error_and_publishes_nothing(socket, code):
    socket.send_frame("echo", text=code)

    assert [(frame["type"], frame["data"]["code"]) for frame in socket.read_frames()] == [
        ("error", code)
    ]


def test_error_identifies_refused_frame_and_field(socket):
    socket.send_frame("echo", id="message-1")

    [error] = socket.read_data("error")

    assert (error["frameType"], error["id"]) == ("echo", "message-1")
    assert error["fields"] == {"text": "missing"}


def test_handler_checks_current_access(socket, set_sections):
    set_sections("manager", ["orders"])

    socket.send_frame("echo", text="Hello")

    assert socket.read_data("error")[0]["code"] == "forbidden"


@pytest.mark.parametrize(
    "payload",
    [
        b"",
        b"{",
        b"[]",
        b"\xff",
        b'{"type":"x"}',
        b'{"type":"echo","data":1}',
        b'{"type":"\\ud800"}',
    ],
)
def test_malformed_frame_gets_error(socket, payload):
    socket.websocket.send_bytes(payload)

    assert socket.read_data("error")[0]["code"] == "invalid_input"


def test_oversized_frame_closes_socket(socket):
    socket.send_frame("echo", text="a" * 65_536)

    assert socket.read_close_code() == 1009


@pytest.mark.parametrize(("delay_seconds", "expected_code"), [(9, 4429), (10, None)])
def test_rate_limit_is_200_frames_in_10_seconds(socket, clock, delay_seconds, expected_code):
    for _ in range(200):
        socket.read_frames()

    clock.advance_time(timedelta(seconds=delay_seconds))

    assert socket.read_close_code() == expected_code


def test_idle_timeout_closes_socket(open_socket, owner_api, monkeypatch):
    monkeypatch.setattr(transport, "IDLE_TIMEOUT_SECONDS", 0)

    assert open_socket(owner_api).websocket.receive()["code"] == 4408


def test_idle_socket_receives_ping_request_and_stays_open(open_socket, owner_api, monkeypatch):
    monkeypatch.setattr(transport, "PING_REQUEST_DELAY_SECONDS", 0)
    socket = open_socket(owner_api)

    assert socket.websocket.receive_json() == {"type": "ping.request", "data": {}}
    assert socket.read_close_code() is None


def test_idle_socket_holds_no_database_connection(socket, http_client):
    socket.send_frame("echo", text="Hello")
    socket.read_frames()

    assert http_client.app.state.runtime.engine.pool.checkedout() == 0


def test_slow_reader_is_closed_without_blocking_others(
    socket, open_socket, owner_api, manager_api, run_async, monkeypatch
):
    owner_socket = open_socket(owner_api)
    send_text = WebSocket.send_text

    async def block_manager_socket(websocket, text):
        if websocket.scope["query_string"] == socket.websocket.scope["query_string"]:
            await asyncio.Event().wait()
        await send_text(websocket, text)

    async def publish_to_both(runtime):
        async with runtime.begin_transaction() as session:
            user_ids = [manager_api.user_id, owner_api.user_id]
            publish_frame(runtime, session, user_ids, Frame(type="echo"))

    monkeypatch.setattr(WebSocket, "send_text", block_manager_socket)
    for _ in range(300):
        run_async(publish_to_both)

    assert socket.read_close_code() == 4503
    assert len(owner_socket.read_frames()) == 300
