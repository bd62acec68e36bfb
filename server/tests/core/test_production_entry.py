"""Runs `uvicorn rimsmith.main:app` as a process, and reads everything that it prints."""

import os
import re
import secrets
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx2
import pytest
from sqlalchemy import text
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect

from tests.support.api import UNKNOWN_ID, ApiClient
from tests.support.processes import find_free_port, run_server_process

COMMAND = [sys.executable, "-m", "uvicorn", "rimsmith.main:app"]
BASE_ENVIRONMENT = {"PATH": os.environ["PATH"], "PYTHONPATH": str(Path(__file__).parents[2])}
PHONE = "+4915177665544"
EMAIL = "ann.client@example.com"


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "api.log"


@pytest.fixture
def run_api(database, database_url, tmp_path, log_path, webhook_server, closed_port):
    """The log is complete once the block has ended."""
    environment = BASE_ENVIRONMENT | {
        "DATABASE_URL": database_url.render_as_string(hide_password=False),
        "JWT_SECRET": secrets.token_hex(32),
        "MEDIA_DIRECTORY": str(tmp_path),
        "SMS_WEBHOOK_URL": f"http://127.0.0.1:{webhook_server.server_port}/private-webhook-path",
        "WEBHOOK_TOKEN": secrets.token_hex(32),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(closed_port),
        "SMTP_FROM": "shop@example.com",
    }

    @contextmanager
    def run_process():
        port = find_free_port()
        command = [*COMMAND, f"--port={port}"]
        with (
            log_path.open("w") as log_file,
            run_server_process(command, [port], env=environment, stdout=log_file, stderr=log_file),
            httpx2.Client(base_url=f"http://127.0.0.1:{port}", timeout=30) as http_client,
        ):
            yield ApiClient(http_client)

    return run_process


@pytest.fixture
def fail_code_requests(database):
    """Make MySQL refuse a code request with error_number and a message that quotes a client."""

    def create_trigger(error_number):
        database.exec_driver_sql(
            "CREATE TRIGGER fail_insert BEFORE INSERT ON rate_limit_counters FOR EACH ROW "
            "SIGNAL SQLSTATE '45000' SET MYSQL_ERRNO = %s, MESSAGE_TEXT = %s",
            (error_number, f"Ann Client {PHONE}"),
        )

    yield create_trigger
    database.execute(text("DROP TRIGGER IF EXISTS fail_insert"))


def read_request_lines(log_path, response):
    marker = f"request_id={response.headers['X-Request-ID']} "
    lines = log_path.read_text().splitlines()
    return [line.partition(marker)[2] for line in lines if marker in line]


def test_start_up_prints_only_one_line_per_invalid_variable():
    environment = BASE_ENVIRONMENT | {"JWT_SECRET": "hunter2", "SMTP_HOST": "localhost"}

    process = subprocess.run(COMMAND, env=environment, capture_output=True, text=True)

    assert process.returncode == 3
    assert (process.stdout + process.stderr).splitlines() == [
        "DATABASE_URL: is required",
        "JWT_SECRET: must have at least 32 characters; generate one with `openssl rand -hex 32`",
        "MEDIA_DIRECTORY: is required",
        "SMTP_FROM: is required when SMTP_HOST is set",
    ]


def test_request_has_one_line_with_its_route_template(run_api, log_path):
    with run_api() as api:
        response = api.get(f"/orders/{UNKNOWN_ID}", search="Ann")

    [line] = read_request_lines(log_path, response)
    assert line.startswith("rimsmith.requests: GET /orders/{order_id} status=401 duration_ms=")
    assert UNKNOWN_ID not in log_path.read_text()


def test_log_omits_credentials_and_contact_details(run_api, log_path, webhook_server):
    with run_api() as api:
        api.create_record("/auth/request", identifier=PHONE)
        [(authorization, sms)] = webhook_server.requests
        code = sms["text"][-6:]
        session = api.create_record("/auth/verify", identifier=PHONE, code=code)
        ApiClient(api.http_client, session).get("/clients", search=PHONE)
        api.post("/auth/request", identifier=EMAIL)
        api.post("/auth/verify", identifier=EMAIL, code=PHONE)
        api.get(f"/media/{UNKNOWN_ID}.jpg", expires=1, signature="private-signature")
        api.get(f"/{EMAIL}")
        socket_url = api.http_client.base_url.copy_with(scheme="ws", path="/ws")
        with pytest.raises(InvalidStatus), connect(f"{socket_url}?token={session['token']}"):
            pass

    log = log_path.read_text()
    values = [PHONE[1:], code, session["token"], authorization[7:], "ann.client", "private-"]
    assert " ".join(sorted(re.findall(r"status=(\d+)", log))) == "200 200 403 403 403 404 422 503"
    assert [value for value in values if value in log] == []
    assert [line for line in log.splitlines() if " request_id=" not in line] == []


@pytest.mark.parametrize(
    ("error_number", "expected_line"),
    [
        (1406, "uvicorn.error: sqlalchemy.exc.DataError errno=1406"),
        (1205, "Database operation failed: sqlalchemy.exc.OperationalError errno=1205"),
    ],
)
def test_database_error_is_logged_without_its_message(
    run_api, log_path, fail_code_requests, error_number, expected_line
):
    fail_code_requests(error_number)

    with run_api() as api:
        response = api.post("/auth/request", identifier=PHONE)

    assert expected_line in "\n".join(read_request_lines(log_path, response))
    assert "Ann Client" not in log_path.read_text()
