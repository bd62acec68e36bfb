from datetime import timedelta

import pytest


def test_file_is_served_as_private_jpeg(http_client, photo):
    headers = http_client.get(photo["url"]).headers

    assert headers["content-type"] == "image/jpeg"
    assert headers["x-content-type-options"] == "nosniff"
    assert headers["cache-control"] == "private, max-age=86400, immutable"


def test_range_request_returns_partial_content(http_client, photo):
    response = http_client.get(photo["url"], headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, b"\xff\xd8")


def test_download_runs_no_query(http_client, photo, count_queries):
    assert count_queries(lambda: http_client.get(photo["url"]).raise_for_status()) == 0


def test_url_is_stable_within_a_day(owner_api, order, photo, clock):
    clock.advance_time(timedelta(hours=8))

    assert owner_api.fetch_order(order)["photos"][0]["url"] == photo["url"]


@pytest.mark.parametrize(("hours", "expected_status"), [(24, 200), (48, 403)])
def test_url_expires_after_one_to_two_days(http_client, photo, clock, hours, expected_status):
    clock.advance_time(timedelta(hours=hours))

    assert http_client.get(photo["url"]).status_code == expected_status


def test_deleted_file_is_not_found(http_client, owner_api, photo):
    owner_api.delete_photo(photo)

    assert http_client.get(photo["url"]).status_code == 404
