"""The tests share one seeded database, so none of them may change the demo company."""

from collections import Counter
from dataclasses import replace

import pytest
from sqlalchemy import func, select

from dev.demo.seed import seed_demo_company
from dev.fakes import FakeClock
from rimsmith.companies.models import Company
from tests.fixtures.application import START_TIME
from tests.fixtures.database import delete_all_rows


@pytest.fixture(scope="module")
def database(database_connection, shared_http_client):
    runtime = replace(shared_http_client.app.state.runtime, clock=FakeClock(START_TIME))
    shared_http_client.portal.call(seed_demo_company, runtime)
    yield database_connection
    delete_all_rows(database_connection)


@pytest.fixture
def media_directory(shared_http_client):
    return shared_http_client.app.state.runtime.media_store.directory


def test_demo_manager_sees_open_orders_in_every_stage(sign_in):
    home = sign_in("anna@example.com").fetch_record("/home")

    stage_counts = Counter(order["stage"] for order in home["orders"]["openOrders"])
    assert stage_counts == {
        "received": 4,
        "inRepair": 5,
        "painting": 5,
        "qualityCheck": 1,
        "ready": 3,
    }


def test_demo_ready_order_has_comparable_photos(sign_in, fetch_image):
    orders = sign_in("anna@example.com").fetch_record("/open-orders")["items"]

    photos = next(order["photos"] for order in orders if order["stage"] == "ready")
    assert [photo["kind"] for photo in photos] == ["before", "before", "after"]
    assert {fetch_image(photo["url"]).size for photo in photos} == {(1260, 720)}


def test_demo_owner_sees_configured_settings(sign_in):
    api = sign_in("olivia@example.com")

    assert api.session["company"]["storageFeePerMonth"] == 1500
    assert api.list_values("/users", "pieceRatePct", role="technician") == [15, 15]
    assert api.list_values("/invites", "role") == ["technician"]


def test_demo_client_has_past_orders(sign_in):
    api = sign_in("marta@example.com")

    assert api.list_values("/orders", "stage", active=False) == ["issued", "issued"]


def test_demo_client_has_stored_set(sign_in):
    api = sign_in("marta@example.com")

    assert api.list_values("/storage-items", "description") == ["Summer tires"]


def test_demo_client_home_has_no_empty_section(sign_in):
    home = sign_in("marta@example.com").fetch_record("/client-home")

    assert [order["stage"] for order in home["activeOrders"]] == ["ready"]
    assert [visit["start"] for visit in home["upcomingAppointments"]] == ["2027-03-05T16:30:00Z"]
    assert home["loyaltyPoints"] > 0


def test_demo_manager_has_unread_chats(sign_in):
    chats = sign_in("anna@example.com").fetch_record("/chats")["items"]

    unread_counts = {chat["title"]: chat["unreadCount"] for chat in chats if chat["unreadCount"]}
    assert unread_counts == {"Marta Novak": 1, "Riverside": 2}


def test_seed_skips_database_that_has_a_company(run_async, database):
    run_async(seed_demo_company)

    assert database.scalar(select(func.count(Company.id))) == 1
