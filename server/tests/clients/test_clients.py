import pytest

from rimsmith.core.models import generate_id
from tests.support.api import read_body, read_error, read_invalid_fields


def test_simultaneous_retries_store_one_client(owner_api, create_client, run_concurrently):
    client_id = generate_id()

    run_concurrently(*[lambda: create_client(id=client_id, phone="+442079460123")] * 3)

    assert owner_api.list_values("/clients", "id") == [client_id]


@pytest.mark.parametrize("contact", [{"phone": "+442079460123"}, {"email": "ANN@example.com"}])
def test_duplicate_contact_names_existing_client(owner_api, create_client, contact):
    client = create_client(name="Ann", phone="+442079460123", email="ann@example.com")

    response = owner_api.post("/clients", name="Other", **contact)

    assert read_error(response) == (409, "client_exists")
    assert response.json()["details"] == {"clientId": client["id"], "clientName": "Ann"}


def test_other_company_may_use_same_phone(other_company_api, client):
    assert other_company_api.post("/clients", name="Ann", phone=client["phone"]).status_code == 201


def test_pages_start_with_most_recently_active(owner_api, create_client, create_order):
    create_client(name="Newer")
    create_order()

    assert owner_api.list_pages("/clients", "name", limit=1) == [["Clara Client"], ["Newer"]]


@pytest.mark.parametrize("term", ["soren oneil", "020 7946 0123", "son@example", "b xy77"])
def test_search_matches_contact_or_plate(owner_api, create_client, create_vehicle, term):
    client = create_client(name="Søren O'Neil", phone="+442079460123", email="son@example.com")
    create_vehicle(clientId=client["id"], plate="B-XY 77")

    assert owner_api.list_values("/clients", "name", search=term) == ["Søren O'Neil"]


@pytest.mark.parametrize(
    "name",
    [
        "李明 🛞",
        "<b>O'Neil</b> \\ 100%",
        "A\x00B",
        pytest.param("\ufdfa" * 120, id="long-decomposition"),
    ],
)
def test_name_is_stored_as_typed(owner_api, create_client, name):
    assert owner_api.fetch_client(create_client(name=name))["name"] == name


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("name", "\ud800"),
        pytest.param("name", "x" * 121, id="name-too-long"),
        ("phone", "12345"),
        ("phone", None),
        ("email", "ann@"),
    ],
)
def test_invalid_value_is_reported_at_its_field(owner_api, field, value):
    body = {"name": "Ann", "phone": "+442079460123", field: value}

    assert read_invalid_fields(owner_api.post("/clients", **body)) == [field]


def test_client_of_other_company_is_not_found(other_company_api, client):
    assert read_error(other_company_api.get(f"/clients/{client['id']}")) == (404, "not_found")


def test_technician_has_no_access_by_default(technician_api, client):
    responses = [
        technician_api.get("/clients"),
        technician_api.get(f"/clients/{client['id']}"),
        technician_api.post("/clients", name="Ann", phone="+442079460123"),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


def test_search_follows_edited_name(owner_api, client):
    read_body(owner_api.patch(f"/clients/{client['id']}", name="Zoë Berg"))

    assert owner_api.list_values("/clients", "name", search="zoe") == ["Zoë Berg"]


def test_edit_to_known_phone_names_its_client(owner_api, client, create_client):
    response = owner_api.patch(f"/clients/{create_client()['id']}", phone=client["phone"])

    assert read_error(response) == (409, "client_exists")
    assert response.json()["details"]["clientId"] == client["id"]


def test_edit_cannot_remove_last_contact(owner_api, client):
    assert read_invalid_fields(owner_api.patch(f"/clients/{client['id']}", phone=None)) == ["phone"]


def test_edit_replaces_phone_with_email(owner_api, client):
    body = read_body(owner_api.patch(f"/clients/{client['id']}", phone=None, email="C@example.com"))

    assert (body["phone"], body["email"]) == (None, "c@example.com")
