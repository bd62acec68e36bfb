from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import select

from rimsmith.auth import codes
from rimsmith.auth.models import SignInCode
from tests.support.api import read_body, read_error, read_invalid_fields

PHONE = "+442079460123"


@pytest.fixture
def request_code(anonymous_api):
    return lambda identifier=PHONE: anonymous_api.post("/auth/request", identifier=identifier)


@pytest.fixture
def verify_code(anonymous_api):
    def send_request(code, identifier=PHONE):
        return anonymous_api.post("/auth/verify", identifier=identifier, code=code)

    return send_request


@pytest.fixture
def code(request_code, code_sender):
    read_body(request_code())
    return code_sender.codes[PHONE]


@pytest.fixture
def wrong_code(code):
    return "111111" if code == "000000" else "000000"


def test_first_sign_in_has_no_company(verify_code, code):
    session = read_body(verify_code(code))

    assert session["account"]["phone"] == PHONE
    assert (session["user"], session["company"], session["role"]) == (None, None, None)


def test_email_in_any_case_opens_existing_membership(
    owner_api, request_code, verify_code, code_sender
):
    email = owner_api.session["account"]["email"]
    read_body(request_code(f" {email.upper()} "))

    session = read_body(verify_code(code_sender.codes[email], email.title()))

    assert (session["company"]["name"], session["role"]) == ("Alloy Works", "owner")


def test_only_hash_of_code_is_stored(database, code):
    code_hash = database.scalar(select(SignInCode.code_hash))

    assert code_hash.startswith("$pbkdf2-sha256$")
    assert code not in code_hash


@pytest.mark.parametrize(
    ("age_seconds", "expected"), [(599, (200, None)), (600, (422, "code_expired"))]
)
def test_code_expires_after_ten_minutes(clock, verify_code, code, age_seconds, expected):
    clock.advance_time(timedelta(seconds=age_seconds))

    assert read_error(verify_code(code)) == expected


@pytest.mark.parametrize(
    ("failure_count", "expected"), [(4, (200, None)), (5, (429, "too_many_attempts"))]
)
def test_code_allows_five_attempts(verify_code, code, wrong_code, failure_count, expected):
    for _ in range(failure_count):
        verify_code(wrong_code)

    assert read_error(verify_code(code)) == expected


def test_simultaneous_attempts_share_limit(verify_code, wrong_code, run_concurrently):
    errors = run_concurrently(*[lambda: read_error(verify_code(wrong_code))] * 9)

    assert sorted(errors) == [(422, "wrong_code")] * 5 + [(429, "too_many_attempts")] * 4


def test_code_works_once(verify_code, code, run_concurrently):
    responses = run_concurrently(*[lambda: verify_code(code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


def test_code_is_bound_to_identifier(verify_code, code):
    assert read_error(verify_code(code, "+442079460999")) == (422, "code_expired")


def test_new_code_replaces_previous_code(monkeypatch, request_code, verify_code):
    random_values = iter([42, 43])
    monkeypatch.setattr("secrets.randbelow", lambda upper_bound: next(random_values))

    request_code()
    request_code()

    assert [verify_code(code).status_code for code in ("000042", "000043")] == [422, 200]


def test_responses_do_not_disclose_account(sign_in, request_code, verify_code):
    sign_in(PHONE)
    unknown_phone = "+442079460999"

    assert verify_code("000000").json() == verify_code("000000", unknown_phone).json()
    assert read_body(request_code()) == read_body(request_code(unknown_phone))


def test_identifier_gets_five_of_simultaneous_requests(request_code, run_concurrently):
    responses = run_concurrently(*[request_code] * 9)

    assert sorted(response.status_code for response in responses) == [200] * 5 + [429] * 4


def test_identifier_gets_twenty_requests_a_day(clock, request_code):
    for _ in range(20):
        read_body(request_code())
        clock.advance_time(timedelta(hours=1))

    response = request_code()

    assert read_error(response) == (429, "rate_limited")
    assert response.json()["details"] == {"retryAfterSeconds": 14_400}


def test_address_limit_spans_identifiers(monkeypatch, request_code):
    monkeypatch.setattr(codes, "ADDRESS_LIMIT", replace(codes.ADDRESS_LIMIT, max_requests=2))

    responses = [request_code(f"user{index}@example.com") for index in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_method_without_sender_is_unavailable(anonymous_api, override_runtime, request_code):
    override_runtime(code_sender=None)

    assert anonymous_api.fetch_record("/auth/methods") == {"methods": ["email"]}
    assert read_error(request_code()) == (409, "sign_in_method_unavailable")


@pytest.mark.parametrize(
    "identifier",
    [
        "",
        "02079460123",
        "ann@",
        "a\x00@example.com",
        "a\ud800@example.com",
        "a@example.com\nb@example.com",
        44,
    ],
)
def test_invalid_identifier_is_reported_at_its_field(request_code, identifier):
    assert read_invalid_fields(request_code(identifier)) == ["identifier"]
