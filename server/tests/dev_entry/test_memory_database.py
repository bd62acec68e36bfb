import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.settings import MEMORY_DATABASE_URL


@pytest.fixture
def http_client(monkeypatch, media_directory):
    """Points every other fixture at the dev entry with its in-memory database."""
    monkeypatch.setenv("DATABASE_URL", MEMORY_DATABASE_URL)
    monkeypatch.setenv("MEDIA_DIRECTORY", str(media_directory))
    monkeypatch.setenv("SEED_DEMO", "false")
    with TestClient(create_dev_app()) as http_client:
        yield http_client


def test_dev_route_returns_valid_sign_in_code(anonymous_api):
    email = "ann@example.com"
    anonymous_api.post("/auth/request", identifier=email)

    code = anonymous_api.fetch_record("/dev/sign-in-codes", identifier=email)["code"]

    assert anonymous_api.post("/auth/verify", identifier=email, code=code).status_code == 200


def test_issue_records_debt_and_points(create_order):
    client = create_order(stage="issued", total=100_000, paid=60_000)["client"]

    assert (client["balance"], client["loyaltyPoints"]) == (40_000, 30)


def test_simultaneous_requests_are_serialized(create_order, run_concurrently):
    orders = run_concurrently(*[create_order] * 3)

    assert sorted(order["number"] for order in orders) == [1, 2, 3]
