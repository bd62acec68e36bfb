import logging
from datetime import timedelta

import pytest
from fastapi import WebSocketDisconnect

from tests.support.api import ApiClient, read_body


@pytest.fixture
def socket_token(owner_api):
    return owner_api.create_record("/auth/socket-token")["token"]


@pytest.fixture
def is_accepted(http_client):
    def attempt_handshake(token):
        try:
            with http_client.websocket_connect(f"/ws?token={token}"):
                return True
        except WebSocketDisconnect:
            return False

    return attempt_handshake


@pytest.mark.parametrize(("age_seconds", "expected"), [(59, True), (61, False)])
def test_socket_token_lasts_60_seconds(is_accepted, socket_token, clock, age_seconds, expected):
    clock.advance_time(timedelta(seconds=age_seconds))

    assert is_accepted(socket_token) is expected


def test_handshake_requires_token(is_accepted):
    assert not is_accepted("")


def test_handshake_rejects_bearer_token(is_accepted, owner_api):
    assert not is_accepted(owner_api.session["token"])


def test_handshake_rejects_token_of_revoked_session(is_accepted, socket_token, owner_api):
    read_body(owner_api.post("/auth/logout"))

    assert not is_accepted(socket_token)


def test_socket_token_is_not_a_bearer_token(http_client, socket_token):
    assert ApiClient(http_client, {"token": socket_token}).get("/me").status_code == 401


def test_sign_out_closes_only_sockets_of_that_session(open_socket, owner_api, sign_in):
    sockets = [open_socket(owner_api), open_socket(sign_in("account1@example.com"))]

    read_body(owner_api.post("/auth/logout"))

    assert [socket.read_close_code() for socket in sockets] == [4401, None]


def test_deactivation_closes_socket(open_socket, technician_api, deactivate_member):
    socket = open_socket(technician_api)

    deactivate_member(technician_api)

    assert socket.read_close_code() == 4401


def test_account_deletion_closes_socket(open_socket, client_api):
    socket = open_socket(client_api)

    read_body(client_api.delete("/me"))

    assert socket.read_close_code() == 4401


def test_deleting_last_owner_closes_sockets_of_members(open_socket, owner_api, manager_api):
    socket = open_socket(manager_api)

    read_body(owner_api.delete("/me"))

    assert socket.read_close_code() == 4401


@pytest.mark.parametrize("logger_name", ["uvicorn.access", "uvicorn.error"])
def test_logs_omit_token(http_client, caplog, logger_name):
    logging.getLogger(logger_name).warning('"WebSocket %s" %d', "/ws?token=a.b.c", 403)

    assert caplog.messages == ['"WebSocket /ws?token=redacted" 403']
