from collections import Counter
from datetime import datetime
from functools import partial

import pytest
from sqlalchemy import func, select

from dev.demo.seed import seed_demo_company
from dev.demo.timeline import Timeline
from rimsmith.companies.models import Company


def test_demo_manager_sees_open_orders_in_every_stage(run_async, sign_in):
    run_async(seed_demo_company)

    home = sign_in("anna@example.com").fetch_record("/home")

    stage_counts = Counter(order["stage"] for order in home["orders"]["openOrders"])
    assert stage_counts == {
        "received": 4,
        "inRepair": 5,
        "painting": 5,
        "qualityCheck": 1,
        "ready": 3,
    }


def test_demo_ready_order_has_comparable_photos(run_async, sign_in, fetch_image):
    run_async(seed_demo_company)

    orders = sign_in("anna@example.com").fetch_record("/open-orders")["items"]

    photos = next(order["photos"] for order in orders if order["stage"] == "ready")
    assert [photo["kind"] for photo in photos] == ["before", "before", "after"]
    assert {fetch_image(photo["url"]).size for photo in photos} == {(1080, 1080)}


def test_demo_owner_sees_configured_settings(run_async, sign_in):
    run_async(seed_demo_company)

    api = sign_in("olivia@example.com")

    assert api.session["company"]["storageFeePerMonth"] == 1500
    assert api.list_values("/users", "pieceRatePct", role="technician") == [15, 15]
    assert api.list_values("/invites", "role") == ["technician"]


def test_demo_client_has_records_in_every_section(run_async, sign_in):
    run_async(seed_demo_company)

    api = sign_in("marta@example.com")

    home = api.fetch_record("/client-home")
    assert api.list_values("/orders", "stage", active=False) == ["issued", "issued"]
    assert api.list_values("/storage-items", "description") == ["Summer tires"]
    assert [order["stage"] for order in home["activeOrders"]] == ["ready"]
    assert [visit["start"] for visit in home["upcomingAppointments"]] == ["2027-03-05T16:30:00Z"]
    assert home["loyaltyPoints"] > 0


def test_seed_skips_database_that_has_a_company(run_async, create_company, database):
    create_company()

    run_async(seed_demo_company)

    assert database.scalar(select(func.count(Company.id))) == 1


@pytest.mark.parametrize(
    ("end_time", "expected_time"),
    [
        pytest.param("2027-03-02T14:00Z", "2027-03-02T12:00Z", id="during_opening_hours"),
        pytest.param("2027-03-02T00:05Z", "2027-03-01T16:00Z", id="before_opening"),
        pytest.param("2027-03-02T23:55Z", "2027-03-02T16:00Z", id="after_closing"),
        pytest.param("2027-03-01T09:30Z", "2027-02-27T16:30Z", id="across_sunday"),
        pytest.param("2027-03-29T09:00Z", "2027-03-27T17:00Z", id="across_dst_change"),
    ],
)
def test_past_time_counts_only_opening_hours(end_time, expected_time):
    timeline = Timeline(datetime.fromisoformat(end_time))

    assert timeline.get_past_time(hours_ago=2) == datetime.fromisoformat(expected_time)


def test_timeline_rejects_future_time(clock):
    with pytest.raises(ValueError, match="hours_ago=-1"):
        Timeline(clock.get_time()).get_past_time(hours_ago=-1)


async def test_timeline_runs_steps_in_chronological_order(clock):
    timeline = Timeline(clock.get_time())
    executed_steps = []

    async def record_step(hours_ago):
        executed_steps.append(hours_ago)

    for hours_ago in (1, 30, 5):
        timeline.schedule_step(hours_ago, partial(record_step, hours_ago))
    await timeline.run_steps()

    assert executed_steps == [30, 5, 1]
