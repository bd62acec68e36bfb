import secrets
from datetime import UTC, datetime, timedelta

from tests.faults.servers import ApiServer, wait_until

DELETE_BOOKING_CONFIRMATIONS = "DELETE FROM push_outbox"
MAKE_REMINDERS_DUE = """
    UPDATE appointments
    SET start = UTC_TIMESTAMP() + INTERVAL 2 HOUR, created_at = UTC_TIMESTAMP() - INTERVAL 2 HOUR
"""
SELECT_PENDING_WORK = """
    SELECT id FROM appointments WHERE reminded_at IS NULL UNION ALL SELECT id FROM push_outbox
"""


def test_two_processes_push_each_reminder_once(
    api_server, api_environment, mysql_server, webhook_server, client_api, create_appointment
):
    today = datetime.now(UTC).date()
    monday = today + timedelta(days=14 - today.weekday())
    appointment_ids = [
        create_appointment(start=f"{monday}T{hour}:00")["id"] for hour in [*range(10, 18)] * 2
    ]
    client_api.post("/push-tokens", token="device", platform="ios").raise_for_status()
    api_server.kill_process()
    mysql_server.execute_sql(DELETE_BOOKING_CONFIRMATIONS)
    mysql_server.execute_sql(MAKE_REMINDERS_DUE)
    environment = api_environment | {
        "PUSH_WEBHOOK_URL": f"http://127.0.0.1:{webhook_server.server_port}",
        "WEBHOOK_TOKEN": secrets.token_hex(32),
    }

    with ApiServer(environment) as first_server, ApiServer(environment) as second_server:
        first_server.wait_until_ready()
        second_server.wait_until_ready()
        wait_until(lambda: not mysql_server.list_values(SELECT_PENDING_WORK))
        # A graceful shutdown waits for running jobs, so a duplicate push would have arrived.
        first_server.terminate_process()
        second_server.terminate_process()

    pushed_ids = [body["data"]["recordId"] for _, body in webhook_server.requests]
    assert sorted(pushed_ids) == sorted(appointment_ids)
