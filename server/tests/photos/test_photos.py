import pytest

from rimsmith.core.models import generate_id
from tests.support.api import read_body, read_error, read_invalid_fields


def test_card_lists_uploaded_photo(owner_api, order, photo):
    assert owner_api.fetch_order(order)["photos"] == [photo]


def test_photo_records_employee_and_branch_local_time(owner_api, create_photo):
    photo = create_photo(at="2027-03-01T07:30:00Z")

    assert (photo["takenBy"], photo["takenAt"]) == (owner_api.user_id, "2027-03-01T08:30:00+01:00")


@pytest.mark.parametrize("stage", ["issued", "cancelled"])
def test_final_order_accepts_photo(owner_api, create_order, stage):
    assert owner_api.upload_photo(create_order(stage=stage)).status_code == 201


@pytest.mark.parametrize(("field", "value"), [("id", "1"), ("kind", "during"), ("at", "today")])
def test_invalid_value_is_reported_at_its_field(owner_api, order, field, value):
    assert read_invalid_fields(owner_api.upload_photo(order, **{field: value})) == [field]


def test_retry_returns_stored_photo(create_photo, photo):
    assert create_photo(id=photo["id"], kind="after") == photo


def test_simultaneous_retries_store_one_photo(create_photo, run_concurrently, count_media_files):
    photo_id = generate_id()

    urls = run_concurrently(*[lambda: create_photo(id=photo_id)["url"]] * 6)

    assert (len(set(urls)), count_media_files()) == (1, 2)


def test_retry_does_not_restore_deleted_photo(
    owner_api, order, photo, create_photo, count_media_files
):
    read_body(owner_api.delete_photo(photo))

    create_photo(id=photo["id"])

    assert (owner_api.fetch_order(order)["photos"], count_media_files()) == ([], 0)


def test_failed_insert_leaves_no_new_files(owner_api, create_order, photo, count_media_files):
    response = owner_api.upload_photo(create_order(), id=photo["id"])

    assert (read_error(response), count_media_files()) == ((409, "duplicate_record"), 2)


def test_repeated_delete_succeeds(owner_api, photo):
    assert [owner_api.delete_photo(photo).status_code for _ in range(2)] == [200, 200]


@pytest.mark.parametrize(
    ("kinds", "expected_index"),
    [(["before", "before"], 0), (["before", "after", "after", "before"], 2)],
)
def test_cover_is_newest_after_or_first_before(owner_api, create_photo, kinds, expected_index):
    expected = [create_photo(kind=kind) for kind in kinds][expected_index]

    assert owner_api.list_values("/orders", "coverPhoto") == [
        {"id": expected["id"], "thumbnailUrl": expected["thumbnailUrl"]}
    ]


def test_deleted_photo_is_not_a_cover(owner_api, photo):
    owner_api.delete_photo(photo)

    assert owner_api.list_values("/orders", "coverPhoto") == [None]
