from datetime import timedelta

import pytest

from rimsmith.core.models import generate_id
from tests.support.api import read_body, read_error, read_invalid_fields
from tests.support.bodies import build_branch_body


def test_simultaneous_retries_store_one_branch(owner_api, run_concurrently):
    body = build_branch_body(id=generate_id(), name="Airport")

    run_concurrently(*[lambda: owner_api.create_record("/branches", **body)] * 3)

    assert owner_api.list_pages("/branches", "name", limit=1) == [["Central"], ["Airport"]]


@pytest.mark.parametrize(("elapsed_days", "expected"), [(26, 60), (27, 120)])
def test_offset_follows_daylight_saving(owner_api, branch, clock, elapsed_days, expected):
    clock.advance_time(timedelta(days=elapsed_days))

    assert owner_api.fetch_record(f"/branches/{branch['id']}")["utcOffsetMinutes"] == expected


def test_other_branch_is_not_found_by_manager(manager_api, other_branch):
    assert read_error(manager_api.get(f"/branches/{other_branch['id']}")) == (404, "not_found")


def test_manager_cannot_create_branch(manager_api):
    assert read_error(manager_api.post("/branches", **build_branch_body())) == (403, "forbidden")


@pytest.mark.parametrize(
    ("fields", "expected_path"),
    [
        ({"timeZone": "Mars/Olympus"}, "timeZone"),
        ({"workstations": 0}, "workstations"),
        ({"openHours": {"mon": ["18:00", "09:00"]}}, "openHours.mon"),
        ({"openHours": {"mon": ["09:00", "25:00"]}}, "openHours.mon.1"),
    ],
)
def test_invalid_value_is_reported_at_its_field(owner_api, fields, expected_path):
    assert read_invalid_fields(owner_api.post("/branches", **build_branch_body(**fields))) == [
        expected_path
    ]


def test_surrogate_in_weekday_is_invalid(owner_api):
    response = owner_api.post("/branches", **build_branch_body(openHours={"\ud800": []}))

    assert read_error(response) == (422, "invalid_input")


def test_update_replaces_open_hours_and_keeps_other_fields(owner_api, branch):
    path = f"/branches/{branch['id']}"

    read_body(owner_api.patch(path, openHours={"sat": ["10:00", "14:00"]}))

    assert owner_api.fetch_record(path) == branch | {"openHours": {"sat": ["10:00", "14:00"]}}


def test_null_clears_address(owner_api):
    branch = owner_api.create_record("/branches", **build_branch_body(address="14 Mill Lane"))

    assert read_body(owner_api.patch(f"/branches/{branch['id']}", address=None))["address"] is None


def test_update_reports_every_invalid_field(owner_api, branch):
    response = owner_api.patch(f"/branches/{branch['id']}", name=None, timeZone="X", workstations=0)

    assert read_invalid_fields(response) == ["name", "timeZone", "workstations"]
