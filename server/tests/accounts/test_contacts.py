import pytest

from tests.support.api import read_body, read_error

PHONE = "+442079460123"
EMAIL = "una@example.com"


@pytest.fixture
def request_code(anonymous_api, code_sender):
    def get_code(identifier):
        read_body(anonymous_api.post("/auth/request", identifier=identifier))
        return code_sender.codes[identifier]

    return get_code


@pytest.fixture
def add_phone(request_code):
    def verify_phone(api, phone=PHONE):
        return api.post("/me/contacts", identifier=phone, code=request_code(phone))

    return verify_phone


def test_second_contact_opens_same_account(owner_api, add_phone, sign_in):
    read_body(add_phone(owner_api))

    assert sign_in(PHONE).user_id == owner_api.user_id


def test_wrong_code_adds_no_contact(account_api, request_code):
    wrong_code = "111111" if request_code(PHONE) == "000000" else "000000"

    response = account_api.post("/me/contacts", identifier=PHONE, code=wrong_code)

    assert read_error(response) == (422, "wrong_code")
    assert account_api.fetch_record("/me")["account"]["phone"] is None


def test_contact_of_other_account_is_rejected(account_api, add_phone, sign_in):
    sign_in(PHONE)

    assert read_error(add_phone(account_api)) == (409, "contact_in_use")


def test_one_of_simultaneous_phones_is_added(account_api, add_phone, run_concurrently):
    responses = run_concurrently(
        lambda: add_phone(account_api), lambda: add_phone(account_api, "+442079460124")
    )

    assert sorted(map(read_error, responses)) == [(200, None), (409, "contact_already_set")]


@pytest.mark.parametrize(
    ("own_phone", "other_phone", "expected"),
    [
        pytest.param(None, "+442079460999", PHONE, id="fills_empty_field"),
        pytest.param("+442079460888", "+442079460999", "+442079460888", id="never_overwrites"),
        pytest.param(None, PHONE, None, id="never_merges"),
    ],
)
def test_client_record_takes_only_unused_contact(
    create_client, sign_in, company_code, add_phone, own_phone, other_phone, expected
):
    client = create_client(email=EMAIL, phone=own_phone)
    create_client(phone=other_phone)
    read_body(sign_in(EMAIL).join_company(company_code))
    api = sign_in(EMAIL)

    read_body(add_phone(api))

    assert api.fetch_client(client)["phone"] == expected
