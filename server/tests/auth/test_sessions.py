from datetime import timedelta

from tests.support.api import ApiClient, read_body, read_error


def test_logout_revokes_only_that_device(sign_in):
    first_device, second_device = sign_in("ann@example.com"), sign_in("ann@example.com")

    read_body(first_device.post("/auth/logout"))

    assert read_error(first_device.get("/me")) == (401, "unauthorized")
    assert second_device.get("/me").status_code == 200


def test_token_expires_after_180_days(account_api, clock):
    clock.advance_time(timedelta(days=180))

    assert read_error(account_api.get("/me")) == (401, "unauthorized")


def test_token_signed_with_other_secret_is_rejected(account_api, override_runtime):
    override_runtime(jwt_secret="x" * 32)

    assert read_error(account_api.get("/me")) == (401, "unauthorized")


def test_malformed_token_is_rejected(http_client):
    assert read_error(ApiClient(http_client, {"token": "a.b.c"}).get("/me")) == (
        401,
        "unauthorized",
    )


def test_deactivation_applies_to_next_request(manager_api, deactivate_member):
    deactivate_member(manager_api)

    assert read_error(manager_api.get("/me")) == (401, "membership_ended")
