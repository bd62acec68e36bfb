from base64 import urlsafe_b64encode

import pytest

from tests.support.api import read_error, read_invalid_fields

MALFORMED_BODIES = {
    "empty": b"",
    "truncated": b'{"identifier": ',
    "array": b"[]",
    "invalid-utf8": b'{"identifier": "\xff"}',
    "deep-nesting": b"[" * 100_000,
    "5000-digit-number": b'{"identifier": ' + b"9" * 5000 + b"}",
}


@pytest.mark.parametrize("case", MALFORMED_BODIES)
def test_malformed_json_is_reported_at_body(anonymous_api, case):
    response = anonymous_api.send_content("POST", "/auth/request", MALFORMED_BODIES[case])

    assert read_invalid_fields(response) == ["body"]


def test_oversize_body_is_refused(anonymous_api):
    assert read_error(anonymous_api.post("/auth/request", identifier="x" * 300_000)) == (
        413,
        "too_large",
    )


def test_oversize_body_without_content_length_is_refused(anonymous_api):
    response = anonymous_api.send_content("POST", "/auth/request", iter([b" " * 100_000] * 3))

    assert read_error(response) == (413, "too_large")


@pytest.mark.parametrize("cursor", ["a", "é", "!!!!"])
def test_undecodable_cursor_is_invalid(owner_api, cursor):
    assert read_invalid_fields(owner_api.get("/orders", cursor=cursor)) == ["cursor"]


@pytest.mark.parametrize(
    ("path", "sort_key"),
    [
        ("/orders", b"1"),
        ("/orders", b"[1, 2]"),
        ("/orders", b"[NaN]"),
        ("/orders", b"[99999999999999999999]"),
        ("/clients", b'["0001-01-01T00:00:00+23:00", "a"]'),
        ("/services", b'["\\ud800", "a"]'),
        ("/services", b'["a", "\\u674e"]'),
    ],
)
def test_cursor_with_wrong_sort_key_is_invalid(owner_api, path, sort_key):
    response = owner_api.get(path, cursor=urlsafe_b64encode(sort_key).decode())

    assert read_invalid_fields(response) == ["cursor"]


def test_malformed_path_id_is_invalid(owner_api):
    assert read_invalid_fields(owner_api.get("/orders/é")) == ["order_id"]


def test_unknown_route_uses_error_format(anonymous_api):
    assert read_error(anonymous_api.get("/unknown")) == (404, "not_found")
