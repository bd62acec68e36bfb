from collections import Counter
from functools import partial

import pytest

from tests.support.api import UNKNOWN_ID, read_body, read_error, read_invalid_fields


def test_client_booking_has_branch_local_times(client_api, send_booking):
    booking = read_body(send_booking(client_api, clientId=None, start="2027-03-02T04:00-05:00"))

    assert booking["start"] == "2027-03-02T10:00:00+01:00"
    assert booking["end"] == "2027-03-02T11:00:00+01:00"
    assert booking["cancellableUntil"] == "2027-03-02T08:00:00+01:00"


def test_duration_is_sum_of_distinct_services(create_appointment, service, create_service):
    weld = create_service(name="Weld", durationMin=45)

    booking = create_appointment(serviceIds=[weld["id"], service["id"], weld["id"]])

    assert (booking["serviceNames"], booking["durationMin"]) == (["Weld", "Powder coating"], 105)


@pytest.mark.usefixtures("appointment")
def test_overlap_on_same_workstation_is_rejected(owner_api, send_booking):
    response = send_booking(owner_api, start="2027-03-02T10:30", workstation=1)

    assert read_error(response) == (409, "slot_unavailable")


@pytest.mark.usefixtures("appointment")
@pytest.mark.parametrize("start", ["2027-03-02T09:00", "2027-03-02T11:00"])
def test_back_to_back_booking_is_allowed(create_appointment, start):
    assert create_appointment(start=start)["workstation"] == 1


@pytest.mark.usefixtures("appointment")
def test_client_booking_ignores_staff_fields(client_api, send_booking):
    booking = read_body(send_booking(client_api, workstation=1, durationMin=480))

    assert (booking["workstation"], booking["durationMin"]) == (2, 60)


@pytest.mark.parametrize(
    ("start", "expected_code"),
    [
        ("2027-03-02T08:30", "outside_open_hours"),
        ("2027-03-02T17:30", "outside_open_hours"),
        ("2027-03-06T10:00", "outside_open_hours"),
        ("2027-02-26T10:00", "start_in_past"),
    ],
)
def test_staff_start_is_rejected_with_reason(owner_api, send_booking, start, expected_code):
    assert send_booking(owner_api, start=start).json()["fields"] == {"start": expected_code}


@pytest.mark.parametrize(
    ("start", "expected_code"),
    [
        ("2027-03-01T09:30", "start_in_past"),
        ("2027-05-31T10:00", "start_too_far"),
        ("2027-03-02T10:10", "slot_unavailable"),
    ],
)
def test_only_staff_book_outside_slots(owner_api, client_api, send_booking, start, expected_code):
    assert send_booking(client_api, start=start).json()["fields"] == {"start": expected_code}
    assert send_booking(owner_api, start=start).status_code == 201


@pytest.mark.parametrize(
    "fields",
    [
        {"clientId": None},
        {"serviceIds": []},
        {"workstation": 3},
        {"durationMin": 0},
        {"start": "9999-12-31T23:00"},
    ],
    ids=str,
)
def test_invalid_field_is_named(owner_api, send_booking, fields):
    assert read_invalid_fields(send_booking(owner_api, **fields)) == list(fields)


def test_archived_service_is_rejected(owner_api, client_api, service, send_booking):
    owner_api.patch(f"/services/{service['id']}", active=False)

    assert read_error(send_booking(client_api)) == (409, "service_archived")


def test_simultaneous_retries_store_one_appointment(client_api, send_booking, run_concurrently):
    responses = run_concurrently(*[partial(send_booking, client_api, id=UNKNOWN_ID)] * 3)

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert client_api.list_values("/appointments", "id") == [UNKNOWN_ID]


def test_client_has_at_most_5_upcoming_bookings(client_api, send_booking, run_concurrently):
    starts = [f"2027-03-02T{hour}:00" for hour in range(10, 17)]

    responses = run_concurrently(
        *(partial(send_booking, client_api, start=start) for start in starts)
    )

    assert Counter(map(read_error, responses)) == {(201, None): 5, (409, "booking_limit"): 2}


@pytest.mark.parametrize(
    "starts",
    [["2027-03-02T10:00"] * 30, ["2027-03-02T10:00", "2027-03-02T10:30"]],
    ids=["30_of_one_slot", "overlapping_slots"],
)
def test_simultaneous_bookings_store_one_appointment(
    owner_api, edit_branch, create_client, send_booking, run_concurrently, starts
):
    edit_branch(workstations=1)
    requests = [
        partial(send_booking, owner_api, clientId=create_client()["id"], start=start)
        for start in starts
    ]

    first_result, *other_results = sorted(map(read_error, run_concurrently(*requests)))

    assert (first_result, set(other_results)) == ((201, None), {(409, "slot_unavailable")})
    assert owner_api.list_values("/appointments", "status") == ["booked"]
