import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest

from rimsmith.access.callers import load_caller
from rimsmith.access.context import Context
from rimsmith.adapters.push_gateway import PushMessage, WebhookPushGateway
from rimsmith.adapters.webhook import Webhook
from rimsmith.jobs.background import wait_for_background_tasks
from rimsmith.jobs.scheduler import run_scheduler
from rimsmith.push.delivery import deliver_outbox
from rimsmith.push.service import send_urgent_push
from rimsmith.realtime.connections import ConnectionRegistry
from tests.support.api import read_invalid_fields


def register_device(api):
    assert api.post("/push-tokens", token="device-1", platform="ios").status_code == 204


@pytest.fixture
def ready_order(client_api, create_order, push_gateway):
    """An order whose push to the client's device is in the outbox."""
    register_device(client_api)
    return create_order(stage="ready")


@pytest.fixture
def push_webhook(ready_order, webhook_server, override_runtime):
    webhook = Webhook(f"http://127.0.0.1:{webhook_server.server_port}/push", None)
    override_runtime(push_gateway=WebhookPushGateway(webhook))
    return webhook_server


@pytest.mark.parametrize("token", ["", "two words", "a" * 513])
def test_malformed_token_is_refused(account_api, token):
    response = account_api.post("/push-tokens", token=token, platform="ios")

    assert read_invalid_fields(response) == ["token"]


def test_webhook_receives_device_and_record(push_webhook, ready_order, client_api, run_async):
    notification = client_api.fetch_record("/notifications")["items"][0]

    run_async(deliver_outbox)

    assert push_webhook.requests[0][1] == {
        "token": "device-1",
        "platform": "ios",
        "title": "Your wheels are ready",
        "body": notification["body"],
        "data": {
            "id": notification["id"],
            "recordType": "order",
            "recordId": ready_order["id"],
            "companyId": client_api.session["company"]["id"],
            "userId": client_api.user_id,
        },
    }


@pytest.mark.parametrize(
    ("status_code", "expected_counts"), [(204, [1, 1, 1, 1, 1]), (500, [1, 1, 2, 2, 3])]
)
def test_only_a_failure_is_retried_with_backoff(
    push_webhook, clock, run_async, status_code, expected_counts
):
    push_webhook.status_code = status_code
    request_counts = []

    for seconds in (0, 14, 1, 29, 1):
        clock.advance_time(timedelta(seconds=seconds))
        run_async(deliver_outbox)
        request_counts.append(len(push_webhook.requests))

    assert request_counts == expected_counts


def test_expired_push_is_not_sent(ready_order, push_gateway, clock, run_async):
    clock.advance_time(timedelta(hours=24))

    run_async(deliver_outbox)

    assert push_gateway.payloads == []


def test_concurrent_deliveries_send_once(ready_order, push_gateway, run_async, run_concurrently):
    run_concurrently(*[lambda: run_async(deliver_outbox)] * 4)

    assert len(push_gateway.payloads) == 1


def test_sign_out_drops_queued_pushes(ready_order, client_api, push_gateway, run_async):
    client_api.create_record("/auth/logout")

    run_async(deliver_outbox)

    assert push_gateway.payloads == []


def test_repeated_registration_keeps_queued_pushes(
    ready_order, client_api, push_gateway, run_async
):
    register_device(client_api)

    run_async(deliver_outbox)

    assert len(push_gateway.payloads) == 1


def test_shared_phone_gets_only_the_latest_accounts_pushes(
    ready_order, technician_api, create_order, push_gateway, run_async
):
    register_device(technician_api)
    create_order(stage="ready")

    run_async(deliver_outbox)

    assert [payload.title for payload in push_gateway.payloads] == ["New order for you"]


def test_delivery_holds_no_connection_during_send(ready_order, run_async):
    connection_counts = []

    async def run_delivery(runtime):
        class ObservingGateway:
            async def send(self, user_id, payload):
                connection_counts.append(runtime.engine.pool.checkedout())

        await deliver_outbox(replace(runtime, push_gateway=ObservingGateway()))

    run_async(run_delivery)

    assert connection_counts == [0]


def test_scheduler_delivers_the_outbox(ready_order, client_api, run_async):
    async def wait_for_recipient_id(runtime):
        recipient_id = asyncio.Future()

        class ObservingGateway:
            async def send(self, user_id, payload):
                recipient_id.set_result(user_id)

        async with run_scheduler(
            replace(runtime, push_gateway=ObservingGateway()), ConnectionRegistry()
        ):
            return await asyncio.wait_for(recipient_id, timeout=60)

    assert run_async(wait_for_recipient_id) == client_api.user_id


def test_urgent_push_skips_the_outbox(owner_api, client_api, push_gateway, run_async):
    register_device(client_api)

    async def send_push(runtime):
        async with runtime.begin_transaction() as session:
            caller = await load_caller(session, owner_api.user_id)
            context = Context(runtime, session, caller, runtime.clock.get_time())
            await send_urgent_push(context, [client_api.user_id], PushMessage("Urgent", "", {}))
        await wait_for_background_tasks()

    run_async(send_push)

    assert [payload.title for payload in push_gateway.payloads] == ["Urgent"]
