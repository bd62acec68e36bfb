import pytest
from pydantic import ValidationError

from rimsmith.auth.codes import list_sign_in_methods
from rimsmith.production import create_runtime
from rimsmith.settings import Settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "mysql+aiomysql://app:private-password@127.0.0.1/rimsmith",
    "JWT_SECRET": "private-secret-with-at-least-32-bytes",
    "MEDIA_DIRECTORY": ".",
}


@pytest.fixture
def load_settings(monkeypatch):
    def load_from_environment(**variables):
        for field_name in Settings.model_fields:
            monkeypatch.delenv(field_name.upper(), raising=False)
        for name, value in (REQUIRED_VARIABLES | variables).items():
            monkeypatch.setenv(name, value)
        return Settings()

    return load_from_environment


@pytest.mark.parametrize(
    ("variables", "expected_name"),
    [
        ({"JWT_SECRET": ""}, "JWT_SECRET"),
        ({"JWT_SECRET": "changeme"}, "JWT_SECRET"),
        ({"DATABASE_URL": "sqlite+aiosqlite://"}, "DATABASE_URL"),
        ({"MEDIA_DIRECTORY": ""}, "MEDIA_DIRECTORY"),
        ({"MEDIA_DIRECTORY": "missing-directory"}, "MEDIA_DIRECTORY"),
        ({"SMTP_HOST": "localhost"}, "SMTP_FROM"),
        ({"SMS_WEBHOOK_URL": "sms"}, "SMS_WEBHOOK_URL"),
    ],
)
def test_error_names_invalid_variable(load_settings, variables, expected_name):
    with pytest.raises(ValidationError, match=expected_name):
        load_settings(**variables)


def test_repr_omits_secrets(load_settings):
    assert "private" not in repr(load_settings(SMTP_PASSWORD="private", WEBHOOK_TOKEN="private"))


def test_smtp_uses_starttls_by_default(load_settings):
    assert load_settings().smtp_security == "starttls"


@pytest.mark.parametrize(
    ("variables", "expected"),
    [
        ({}, []),
        ({"SMS_WEBHOOK_URL": "http://localhost/sms"}, ["phone"]),
        ({"SMTP_HOST": "localhost", "SMTP_FROM": "shop@example.com"}, ["email"]),
    ],
)
def test_configured_senders_determine_sign_in_methods(load_settings, variables, expected):
    assert list_sign_in_methods(create_runtime(load_settings(**variables))) == expected
