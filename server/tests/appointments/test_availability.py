import pytest


@pytest.fixture
def fetch_days(client_api, branch, service):
    def fetch_items():
        path = f"/branches/{branch['id']}/available-days"
        return client_api.fetch_record(path, serviceIds=[service["id"]])["items"]

    return fetch_items


def test_slots_start_every_30_minutes_and_end_by_closing_time(edit_branch, list_slots):
    edit_branch(openHours={"tue": ["09:00", "11:15"]})

    assert list_slots() == [
        "2027-03-02T09:00:00+01:00",
        "2027-03-02T09:30:00+01:00",
        "2027-03-02T10:00:00+01:00",
    ]


def test_slots_fit_sum_of_service_durations(list_slots, service, create_service):
    service_ids = [service["id"], create_service(durationMin=90)["id"]]

    assert list_slots(serviceIds=service_ids)[-1] == "2027-03-02T15:30:00+01:00"


def test_slots_omit_past_times_of_today(list_slots):
    assert list_slots("2027-03-01")[0] == "2027-03-01T10:30:00+01:00"


@pytest.mark.parametrize(
    "date", ["2027-02-26", "2027-03-06", "2027-05-31"], ids=["past", "closed", "91_days_ahead"]
)
def test_unbookable_day_has_no_slots(list_slots, date):
    assert list_slots(date) == []


def test_first_slot_keeps_local_time_across_clock_change(edit_branch, list_slots):
    edit_branch(openHours={"sat": ["09:00", "18:00"], "sun": ["09:00", "18:00"]})

    assert list_slots("2027-03-27")[0] == "2027-03-27T09:00:00+01:00"
    assert list_slots("2027-03-28")[0] == "2027-03-28T09:00:00+02:00"


def test_slots_omit_hour_skipped_by_clock_change(edit_branch, list_slots):
    edit_branch(openHours={"sun": ["01:30", "04:00"]})

    assert list_slots("2027-03-28") == ["2027-03-28T01:30:00+01:00", "2027-03-28T03:00:00+02:00"]


def test_last_slot_may_end_at_midnight(edit_branch, list_slots):
    edit_branch(openHours={"tue": ["23:00", "24:00"]})

    assert list_slots() == ["2027-03-02T23:00:00+01:00"]


@pytest.mark.usefixtures("appointment")
def test_slot_is_free_while_any_workstation_is_free(list_slots):
    assert "2027-03-02T10:00:00+01:00" in list_slots()


@pytest.mark.usefixtures("appointment")
def test_slots_omit_times_that_overlap_bookings(edit_branch, list_slots):
    edit_branch(workstations=1)

    assert list_slots()[:2] == ["2027-03-02T09:00:00+01:00", "2027-03-02T11:00:00+01:00"]


@pytest.mark.parametrize("status", ["cancelled", "noShow"])
def test_status_frees_slot(owner_api, edit_branch, edit_appointment, list_slots, status):
    edit_branch(workstations=1)

    edit_appointment(owner_api, status=status)

    assert "2027-03-02T10:00:00+01:00" in list_slots()


def test_available_days_are_open_days_up_to_90_days_ahead(edit_branch, fetch_days):
    edit_branch(openHours={"sun": ["09:00", "18:00"]})

    dates = [day["date"] for day in fetch_days()]

    assert (len(dates), dates[0], dates[-1]) == (13, "2027-03-07", "2027-05-30")


def test_fully_booked_day_has_no_free_slot(edit_branch, create_appointment, fetch_days):
    edit_branch(workstations=1)
    create_appointment(start="2027-03-02T09:00", durationMin=510)

    assert [day["hasFreeSlot"] for day in fetch_days()[:3]] == [True, False, True]


def test_available_days_use_as_many_queries_as_one_day(count_queries, fetch_days, list_slots):
    assert count_queries(fetch_days) == count_queries(list_slots)
