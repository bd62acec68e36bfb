import pytest

from rimsmith.auth.codes import list_sign_in_methods
from rimsmith.production import create_runtime
from rimsmith.settings import Settings, load_settings

SECRET = "9d2e61b7c04fa3581e7b6c2d90f4a8e3"
REQUIRED_VARIABLES = {
    "DATABASE_URL": f"mysql+aiomysql://app:{SECRET}@127.0.0.1/rimsmith",
    "JWT_SECRET": SECRET,
    "MEDIA_DIRECTORY": ".",
}
SMTP_VARIABLES = {"SMTP_HOST": "localhost", "SMTP_FROM": "shop@example.com"}
SMS_VARIABLES = {"SMS_WEBHOOK_URL": f"http://localhost/{SECRET}", "WEBHOOK_TOKEN": SECRET}


@pytest.fixture
def load_variables(monkeypatch):
    def load_from_environment(**variables):
        for field_name in Settings.model_fields:
            monkeypatch.delenv(field_name.upper(), raising=False)
        for name, value in (REQUIRED_VARIABLES | variables).items():
            monkeypatch.setenv(name, value)
        return load_settings(Settings)

    return load_from_environment


@pytest.mark.parametrize(
    ("variables", "expected_prefix"),
    [
        ({"JWT_SECRET": ""}, "JWT_SECRET: is required"),
        ({"JWT_SECRET": SECRET[1:]}, "JWT_SECRET: must have at least 32 characters"),
        ({"JWT_SECRET": f"ChangeMe-{SECRET}"}, "JWT_SECRET: looks like a placeholder"),
        ({"JWT_SECRET": "01101001100101111010001110000101"}, "JWT_SECRET: is too repetitive"),
        ({"JWT_SECRET": "k3Jx9Qp2w" * 4}, "JWT_SECRET: is too repetitive"),
        ({"DATABASE_URL": "sqlite+aiosqlite://"}, "DATABASE_URL: must have the form mysql"),
        ({"DATABASE_URL": "mysql+aiomysql://host:port/db"}, "DATABASE_URL: must have the form"),
        ({"MEDIA_DIRECTORY": ""}, "MEDIA_DIRECTORY: is required"),
        ({"MEDIA_DIRECTORY": "missing"}, "MEDIA_DIRECTORY: must be a writable directory"),
        ({"MEDIA_DIRECTORY": __file__}, "MEDIA_DIRECTORY: must be a writable directory"),
        ({"REDIS_URL": "localhost:6379"}, "REDIS_URL: must be a redis:// or rediss:// URL"),
        ({"SMTP_HOST": "localhost"}, "SMTP_FROM: is required when SMTP_HOST is set"),
        ({"SMTP_FROM": "shop@example.com"}, "SMTP_FROM: has no effect without SMTP_HOST"),
        (SMTP_VARIABLES | {"SMTP_USERNAME": "shop"}, "SMTP_PASSWORD: is required"),
        (SMTP_VARIABLES | {"SMTP_PORT": "70000"}, "SMTP_PORT: "),
        (SMS_VARIABLES | {"SMS_WEBHOOK_URL": "sms"}, "SMS_WEBHOOK_URL: "),
        (SMS_VARIABLES | {"SMS_WEBHOOK_URL": "http://example.com"}, "SMS_WEBHOOK_URL: must use"),
        ({"PUSH_WEBHOOK_URL": "https://example.com"}, "WEBHOOK_TOKEN: is required"),
        ({"TURN_URLS": "turn:example.com"}, "TURN_SECRET: is required when TURN_URLS is set"),
    ],
)
def test_invalid_variable_is_named_on_one_line(load_variables, capsys, variables, expected_prefix):
    with pytest.raises(SystemExit):
        load_variables(**variables)

    [line] = capsys.readouterr().err.splitlines()
    assert line.startswith(expected_prefix)


def test_repr_omits_secrets(load_variables):
    settings = load_variables(
        **SMS_VARIABLES, **SMTP_VARIABLES, SMTP_USERNAME="shop", SMTP_PASSWORD=SECRET
    )

    assert SECRET not in repr(settings)


def test_smtp_uses_starttls_by_default(load_variables):
    assert load_variables().smtp_security == "starttls"


@pytest.mark.parametrize(
    ("variables", "expected"), [({}, []), (SMS_VARIABLES, ["phone"]), (SMTP_VARIABLES, ["email"])]
)
def test_configured_senders_determine_sign_in_methods(load_variables, variables, expected):
    assert list_sign_in_methods(create_runtime(load_variables(**variables))) == expected
