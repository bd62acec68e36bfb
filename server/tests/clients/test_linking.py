import pytest

from tests.support.api import read_body, read_error


@pytest.fixture
def personal_code(manager_api, client):
    return manager_api.create_record("/invites", role="client", clientId=client["id"])["code"]


@pytest.mark.parametrize(
    ("field", "contact"), [("phone", "+442079460123"), ("email", "clara@example.com")]
)
def test_verified_contact_links_client_with_earlier_orders(
    owner_api, create_client, create_order, sign_in, company_code, field, contact
):
    create_order(clientId=create_client(name="Una Kent", **{field: contact})["id"])

    read_body(sign_in(contact).join_company(company_code, name="Una"))

    assert sign_in(contact).list_values("/orders", "number") == [1]
    assert owner_api.list_values("/clients", "name", search="una") == ["Una Kent"]


def test_unknown_contact_creates_one_client(owner_api, sign_in, company_code, run_concurrently):
    api = sign_in("+442079460123")

    run_concurrently(*[lambda: read_body(api.join_company(company_code))] * 3)

    assert owner_api.list_values("/clients", "phone", search="020 7946 0123") == ["+442079460123"]


@pytest.mark.usefixtures("client_api")
def test_linked_client_rejects_second_account(sign_in, client, company_code):
    response = sign_in(client["phone"]).join_company(company_code)

    assert read_error(response) == (409, "client_linked_elsewhere")


def test_personal_invite_links_its_client(account_api, client, personal_code):
    assert read_body(account_api.join_company(personal_code))["user"]["clientId"] == client["id"]


def test_personal_invite_relinks_joined_client(account_api, client, company_code, personal_code):
    read_body(account_api.join_company(company_code))

    assert read_body(account_api.join_company(personal_code))["user"]["clientId"] == client["id"]


def test_personal_invite_is_invalid_after_linking(
    account_api, client, create_client_api, personal_code
):
    create_client_api(client)

    assert read_error(account_api.join_company(personal_code)) == (404, "invalid_join_code")


@pytest.mark.usefixtures("client_api")
def test_linked_client_cannot_be_invited(owner_api, client):
    response = owner_api.post("/invites", role="client", clientId=client["id"])

    assert read_error(response) == (409, "client_has_app")
