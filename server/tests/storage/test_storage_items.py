from datetime import UTC, datetime, timedelta

import pytest

from tests.support.api import read_body, read_error


def test_check_in_defaults_to_branch_local_date(clock, create_storage_item):
    clock.time = datetime(2027, 3, 31, 22, 30, tzinfo=UTC)

    assert create_storage_item()["checkedIn"] == "2027-04-01"


def test_repeated_check_in_stores_one_set(owner_api, storage_item, create_storage_item):
    create_storage_item(id=storage_item["id"], location="B-01")

    assert owner_api.list_values("/storage-items", "location") == ["A-03"]


@pytest.mark.parametrize(
    ("field_name", "value", "expected"),
    [
        ("checkedIn", "2099-01-01", "future_date"),
        ("location", "--", "invalid_location"),
        ("location", "A" * 17, "string_too_long"),
        ("description", " ", "string_too_short"),
        ("count", 9, "less_than_equal"),
    ],
)
def test_invalid_value_is_reported_at_its_field(
    owner_api, storage_item, build_storage_body, field_name, value, expected
):
    fields = {field_name: value}

    create_response = owner_api.post("/storage-items", **build_storage_body(**fields))
    update_response = owner_api.patch(f"/storage-items/{storage_item['id']}", **fields)

    assert create_response.json()["fields"] == {field_name: expected}
    assert update_response.json()["fields"] == {field_name: expected}


@pytest.mark.parametrize(("sections", "expected"), [(["storage", "money"], 0), (["storage"], None)])
def test_client_balance_needs_money_section(
    manager_api, storage_item, set_sections, sections, expected
):
    set_sections("manager", sections)

    assert manager_api.list_values("/storage-items", "clientBalance") == [expected]


def test_stored_set_locks_currency(owner_api, storage_item):
    assert read_error(owner_api.patch("/company", currency="JPY")) == (409, "currency_locked")


def test_moved_set_is_found_at_its_new_location(owner_api, storage_item):
    read_body(owner_api.patch(f"/storage-items/{storage_item['id']}", location="B-07"))

    assert owner_api.list_values("/storage-items", "location", location="b 07") == ["B-07"]


def test_location_filter_matches_whole_code(owner_api, storage_item):
    assert owner_api.list_values("/storage-items", "location", location="A-0") == []


@pytest.mark.parametrize("term", ["clara", "klm 4821", "a03"])
def test_search_matches_client_plate_or_location(
    owner_api, storage_item, create_storage_item, create_client, create_vehicle, term
):
    create_vehicle()
    create_storage_item(clientId=create_client(name="Oscar Other")["id"], location="B-01")

    assert owner_api.list_values("/storage-items", "location", search=term) == ["A-03"]


def test_released_set_leaves_stored_list_and_count(
    owner_api, storage_item, create_storage_item, release_storage_item
):
    read_body(release_storage_item(create_storage_item(location="B-01")))

    assert owner_api.list_values("/storage-items", "location", status="stored") == ["A-03"]
    assert owner_api.fetch_record("/storage-summary")["storedCount"] == 1


def test_list_is_paged_newest_first(clock, owner_api, create_storage_item):
    for location in ("A-01", "A-02", "A-03"):
        clock.advance_time(timedelta(seconds=1))
        create_storage_item(location=location)

    pages = owner_api.list_pages("/storage-items", "location", limit=2)

    assert pages == [["A-03", "A-02"], ["A-01"]]


@pytest.mark.parametrize(
    ("released_locations", "stored_locations", "expected"),
    [
        ([], [], "A-01"),
        ([], ["b10", "B-09"], "B-11"),
        (["C-02"], ["A-01"], "C-02"),
        (["C-02"], ["C-02"], "C-03"),
        ([], ["Cellar"], None),
    ],
)
def test_suggested_location_is_free(
    clock,
    owner_api,
    branch,
    create_storage_item,
    release_storage_item,
    released_locations,
    stored_locations,
    expected,
):
    for location in released_locations:
        read_body(release_storage_item(create_storage_item(location=location)))
    for location in stored_locations:
        clock.advance_time(timedelta(seconds=1))
        create_storage_item(location=location)

    summary = owner_api.fetch_record("/storage-summary", branchId=branch["id"])

    assert summary["suggestedLocation"] == expected
