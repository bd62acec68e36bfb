import asyncio
from datetime import timedelta

import pytest

from rimsmith.jobs.reminders import send_reminders
from tests.support.api import read_body


def list_titles(api):
    return api.list_values("/notifications", "title")


@pytest.fixture
def booking_path(client_api, branch, service):
    """The client's own booking, 26 hours after the clock's start."""
    booking = client_api.create_record(
        "/appointments",
        branchId=branch["id"],
        serviceIds=[service["id"]],
        start="2027-03-02T12:00:00+01:00",
    )
    return f"/appointments/{booking['id']}"


@pytest.mark.parametrize(
    ("stage", "expected_titles"), [("qualityCheck", []), ("ready", ["Your wheels are ready"])]
)
def test_only_ready_notifies_the_client(client_api, create_order, stage, expected_titles):
    create_order(stage=stage)

    assert list_titles(client_api) == expected_titles


def test_technician_is_notified_once_per_assignment(owner_api, technician_api, order):
    read_body(owner_api.edit_order(order, note="Urgent", technicianId=technician_api.user_id))

    assert list_titles(technician_api) == ["New order for you"]


def test_pending_handover_notifies_managers(manager_api, technician_handover):
    bodies = manager_api.list_values("/notifications", "body")

    assert bodies == ["Tom Technician handed over €30."]


@pytest.mark.parametrize(
    ("action", "body", "expected_title"),
    [
        ("reject", {}, "Handover rejected"),
        ("confirm", {"countedAmount": 2900}, "Handover count differs"),
        ("confirm", {}, "New order for you"),
    ],
)
def test_employee_is_notified_unless_the_count_is_exact(
    owner_api, technician_api, technician_handover, action, body, expected_title
):
    owner_api.create_record(f"/handovers/{technician_handover['id']}/{action}", note="Note", **body)

    assert list_titles(technician_api)[0] == expected_title


def test_conflict_notifies_managers_except_the_actor(owner_api, manager_api, create_order):
    read_body(manager_api.pay_order(create_order(paid=2000), 2000, expectedPaid=0))

    assert (list_titles(owner_api), list_titles(manager_api)) == (["Payment needs a check"], [])


def test_client_booking_and_cancellation_notify_managers(manager_api, client_api, booking_path):
    read_body(client_api.patch(booking_path, status="cancelled"))

    assert list_titles(manager_api) == ["Booking cancelled", "New booking"]
    assert list_titles(client_api) == []


def test_staff_booking_notifies_the_client(client_api, create_appointment):
    create_appointment()

    assert list_titles(client_api) == ["Your visit is booked"]


@pytest.mark.parametrize(
    ("changes", "expected_title"),
    [
        ({"start": "2027-03-03T12:00:00+01:00"}, "Your visit has a new time"),
        ({"status": "cancelled"}, "Your visit was cancelled"),
    ],
)
def test_staff_change_notifies_the_client(
    owner_api, client_api, booking_path, changes, expected_title
):
    read_body(owner_api.patch(booking_path, **changes))

    assert list_titles(client_api) == [expected_title]


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(1.5, 0), (2, 1), (27, 0)])
def test_concurrent_jobs_remind_once_within_a_day_of_the_start(
    client_api, booking_path, clock, run_async, elapsed_hours, expected_count
):
    async def run_jobs(runtime):
        await asyncio.gather(*(send_reminders(runtime) for _ in range(4)))

    clock.advance_time(timedelta(hours=elapsed_hours))

    run_async(run_jobs)

    assert list_titles(client_api).count("Your visit is coming up") == expected_count


def test_move_to_within_a_day_replaces_the_reminder(
    owner_api, client_api, booking_path, clock, run_async
):
    clock.advance_time(timedelta(minutes=90))
    read_body(owner_api.patch(booking_path, start="2027-03-01T15:00:00+01:00"))

    run_async(send_reminders)

    assert list_titles(client_api) == ["Your visit has a new time"]


def test_cancelled_booking_gets_no_reminder(client_api, booking_path, clock, run_async):
    read_body(client_api.patch(booking_path, status="cancelled"))
    clock.advance_time(timedelta(hours=3))

    run_async(send_reminders)

    assert list_titles(client_api) == []
