from functools import partial

import pytest
from sqlalchemy import select, update

from rimsmith.appointments.models import Appointment
from tests.support.api import read_body, read_error


@pytest.fixture
def send_conversion(owner_api, appointment, build_order_body):
    def send_order(**fields):
        body = build_order_body(appointmentId=appointment["id"], **fields)
        return owner_api.post("/orders", **body)

    return send_order


def test_move_may_overlap_previous_time(owner_api, edit_appointment):
    moved = read_body(edit_appointment(owner_api, start="2027-03-02T10:30"))

    assert (moved["end"], moved["workstation"]) == ("2027-03-02T11:30:00+01:00", 1)


@pytest.mark.parametrize(
    "changes", [{"start": "2027-03-02T10:30"}, {"durationMin": 90}, {"workstation": 2}], ids=str
)
def test_overlapping_change_is_rejected(owner_api, create_appointment, edit_appointment, changes):
    create_appointment(start="2027-03-02T11:00", workstation=1)
    create_appointment(workstation=2)

    assert read_error(edit_appointment(owner_api, **changes)) == (409, "slot_unavailable")


def test_new_services_set_duration(owner_api, create_service, edit_appointment):
    response = edit_appointment(owner_api, serviceIds=[create_service(durationMin=45)["id"]])

    assert read_body(response)["durationMin"] == 45


def test_unchanged_services_keep_custom_duration(owner_api, service, edit_appointment):
    edit_appointment(owner_api, durationMin=90)

    assert read_body(edit_appointment(owner_api, serviceIds=[service["id"]]))["durationMin"] == 90


def test_move_resets_reminder(owner_api, edit_appointment, database, clock):
    database.execute(update(Appointment).values(reminded_at=clock.get_time()))
    database.commit()

    edit_appointment(owner_api, start="2027-03-04T10:00")

    assert database.scalars(select(Appointment.reminded_at)).all() == [None]


def test_no_show_is_restored_when_slot_is_free(owner_api, edit_appointment):
    edit_appointment(owner_api, status="noShow")

    assert read_body(edit_appointment(owner_api, status="booked"))["status"] == "booked"


@pytest.mark.parametrize("status", ["booked", "arrived"])
def test_restore_rejects_occupied_slot(owner_api, create_appointment, edit_appointment, status):
    edit_appointment(owner_api, status="cancelled")
    create_appointment(workstation=1)

    assert read_error(edit_appointment(owner_api, status=status)) == (409, "slot_unavailable")


@pytest.mark.parametrize(
    ("start", "expected_result"),
    [("2027-03-01T12:01", (200, None)), ("2027-03-01T11:59", (409, "cancellation_too_late"))],
)
def test_client_cancels_until_2_hours_before(
    owner_api, client_api, edit_appointment, start, expected_result
):
    edit_appointment(owner_api, start=start)

    assert read_error(edit_appointment(client_api, status="cancelled")) == expected_result


def test_client_may_repeat_cancellation(client_api, edit_appointment):
    edit_appointment(client_api, status="cancelled")

    assert read_body(edit_appointment(client_api, status="cancelled"))["status"] == "cancelled"


def test_order_converts_appointment(owner_api, send_conversion):
    send_conversion()

    [converted] = owner_api.fetch_record("/appointments")["items"]
    assert (converted["status"], converted["orderNumber"]) == ("converted", 1)


def test_simultaneous_conversions_create_one_order(owner_api, send_conversion, run_concurrently):
    responses = run_concurrently(send_conversion, send_conversion)

    assert sorted(map(read_error, responses)) == [(201, None), (409, "appointment_converted")]
    assert owner_api.list_values("/orders", "number") == [1]


def test_repeated_conversion_returns_stored_order(send_conversion):
    order = read_body(send_conversion())

    assert read_body(send_conversion(id=order["id"]))["number"] == 1


def test_conversion_rejects_another_client(send_conversion, create_client):
    assert read_error(send_conversion(clientId=create_client()["id"])) == (404, "not_found")


@pytest.mark.parametrize("status", ["cancelled", "noShow"])
def test_order_for_closed_appointment_is_accepted_unlinked(
    owner_api, appointment, edit_appointment, send_conversion, status
):
    read_body(edit_appointment(owner_api, status=status))

    order = read_body(send_conversion())

    stored = read_body(owner_api.get(f"/appointments/{appointment['id']}"))
    assert (order["number"], stored["status"], stored["orderId"]) == (1, status, None)


def test_restoring_cancelled_appointment_notifies_client(client_api, owner_api, edit_appointment):
    edit_appointment(owner_api, status="cancelled")

    edit_appointment(owner_api, status="booked")

    titles = client_api.list_values("/notifications", "title")
    assert titles.count("Your visit is back on") == 1


def test_converted_appointment_is_read_only(owner_api, edit_appointment, send_conversion):
    send_conversion()

    response = edit_appointment(owner_api, status="booked")

    assert read_error(response) == (409, "appointment_converted")


@pytest.mark.parametrize(
    "changes",
    [
        {"workstations": 1},
        {"openHours": {"tue": ["09:00", "10:30"]}},
        {"openHours": {"mon": ["09:00", "18:00"]}},
        {"timeZone": "America/New_York"},
    ],
    ids=str,
)
def test_branch_edit_names_affected_bookings(
    owner_api, branch, create_appointment, edit_branch, changes
):
    booking = create_appointment(workstation=2)

    response = edit_branch(**changes)

    assert read_error(response) == (409, "bookings_affected")
    assert response.json()["details"] == {"appointments": [booking]}
    assert owner_api.fetch_record(f"/branches/{branch['id']}") == branch


def test_branch_edit_ignores_cancelled_booking(owner_api, edit_appointment, edit_branch):
    edit_appointment(owner_api, status="cancelled")

    assert edit_branch(openHours={}).status_code == 200


@pytest.mark.usefixtures("appointment")
def test_affected_booking_is_confirmed_only_once(edit_branch):
    read_body(edit_branch(openHours={}, allowAffectedBookings=True))

    assert edit_branch(name="Renamed", openHours={}).status_code == 200


def test_affected_booking_can_be_marked_arrived(owner_api, edit_appointment, edit_branch):
    read_body(edit_branch(openHours={}, allowAffectedBookings=True))

    assert read_body(edit_appointment(owner_api, status="arrived"))["status"] == "arrived"


def test_booking_and_simultaneous_reduction_exclude_each_other(
    owner_api, send_booking, edit_branch, run_concurrently
):
    responses = run_concurrently(
        partial(send_booking, owner_api, workstation=2), partial(edit_branch, workstations=1)
    )

    assert [response.status_code for response in responses] in ([201, 409], [422, 200])
