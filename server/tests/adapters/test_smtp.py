import re

import pytest

from rimsmith.adapters.errors import DeliveryError
from tests.support.api import read_body

EMAIL = "ann@example.com"


def test_code_from_delivered_mail_signs_in(anonymous_api, override_runtime, mailpit):
    override_runtime(mail_sender=mailpit.create_sender())

    read_body(anonymous_api.post("/auth/request", identifier=EMAIL))

    message = mailpit.fetch_latest_message()
    code = re.search(r"[0-9]{6}", message["Text"])[0]
    assert [recipient["Address"] for recipient in message["To"]] == [EMAIL]
    assert anonymous_api.post("/auth/verify", identifier=EMAIL, code=code).status_code == 200


async def test_wrong_password_fails_delivery(mailpit):
    with pytest.raises(DeliveryError, match="SMTPAuthenticationError"):
        await mailpit.create_sender(password="wrong").send_mail(EMAIL, "Subject", "Body")


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_tls_does_not_fall_back_to_plain_text(mailpit, security):
    with pytest.raises(DeliveryError):
        await mailpit.create_sender(security=security).send_mail(EMAIL, "Subject", "Body")
