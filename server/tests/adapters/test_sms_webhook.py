import pytest

from rimsmith.adapters.code_sender import WebhookCodeSender
from rimsmith.adapters.errors import DeliveryError
from rimsmith.adapters.webhook import Webhook
from tests.support.api import read_error

PHONE = "+442079460123"


def create_sender(port, token=None):
    return WebhookCodeSender(Webhook(f"http://127.0.0.1:{port}/sms", token))


@pytest.mark.parametrize(("token", "expected_header"), [("abc", "Bearer abc"), (None, None)])
async def test_webhook_receives_message_and_token(webhook_server, token, expected_header):
    await create_sender(webhook_server.server_port, token).send_code(PHONE, "012345")

    assert webhook_server.requests == [
        (expected_header, {"phone": PHONE, "text": "Your Rimsmith code is 012345"})
    ]


async def test_error_status_fails_delivery(webhook_server):
    webhook_server.status_code = 500

    with pytest.raises(DeliveryError, match="status_code=500"):
        await create_sender(webhook_server.server_port).send_code(PHONE, "012345")


def test_unreachable_webhook_fails_code_request(anonymous_api, override_runtime, closed_port):
    override_runtime(code_sender=create_sender(closed_port))

    response = anonymous_api.post("/auth/request", identifier=PHONE)

    assert read_error(response) == (503, "delivery_failed")
