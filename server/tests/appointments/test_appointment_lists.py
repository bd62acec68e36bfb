import pytest


def test_pages_are_sorted_by_start(owner_api, create_appointment):
    for hour in ("15", "10", "12"):
        create_appointment(start=f"2027-03-02T{hour}:00", note=hour)

    assert owner_api.list_pages("/appointments", "note", limit=2) == [["10", "12"], ["15"]]


def test_date_range_is_inclusive_and_branch_local(owner_api, edit_branch, create_appointment):
    edit_branch(timeZone="Pacific/Auckland")
    for day in ("02", "03", "04", "05"):
        create_appointment(start=f"2027-03-{day}T09:00", note=day)

    period = {"from": "2027-03-03", "to": "2027-03-04"}

    assert owner_api.list_values("/appointments", "note", **period) == ["03", "04"]


def test_upcoming_omits_ended_and_cancelled(owner_api, create_appointment, edit_appointment):
    edit_appointment(owner_api, status="cancelled")
    create_appointment(start="2027-03-01T09:00", note="Ended")
    create_appointment(start="2027-03-01T09:30", note="In progress")

    assert owner_api.list_values("/appointments", "note", upcoming=True) == ["In progress"]


@pytest.mark.parametrize("filter_name", ["branchId", "clientId", "status"])
def test_list_applies_filter(
    owner_api, other_branch, create_client, create_appointment, edit_appointment, filter_name
):
    edit_appointment(owner_api, status="arrived")
    booking = create_appointment(branchId=other_branch["id"], clientId=create_client()["id"])

    ids = owner_api.list_values("/appointments", "id", **{filter_name: booking[filter_name]})

    assert ids == [booking["id"]]
