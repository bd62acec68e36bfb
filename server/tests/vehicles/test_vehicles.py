import pytest

from rimsmith.core.models import generate_id
from tests.support.api import read_body, read_error, read_invalid_fields


def test_simultaneous_retries_store_one_vehicle(
    owner_api, client, create_vehicle, run_concurrently
):
    vehicle_id = generate_id()

    run_concurrently(*[lambda: create_vehicle(id=vehicle_id)] * 3)

    assert [vehicle["id"] for vehicle in owner_api.fetch_client(client)["vehicles"]] == [vehicle_id]


def test_client_of_other_company_is_not_found(other_company_api, client):
    response = other_company_api.post("/vehicles", clientId=client["id"], make="Audi")

    assert read_error(response) == (404, "not_found")


def test_technician_cannot_create_vehicle(technician_api, client):
    response = technician_api.post("/vehicles", clientId=client["id"], make="Audi")

    assert read_error(response) == (403, "forbidden")


def test_every_invalid_field_is_reported(owner_api, client):
    response = owner_api.post("/vehicles", clientId=client["id"], make="", plate="X" * 17)

    assert read_invalid_fields(response) == ["make", "plate"]


def test_plate_filter_follows_edited_plate(owner_api, create_vehicle):
    read_body(owner_api.patch(f"/vehicles/{create_vehicle()['id']}", plate="AB-123"))

    assert owner_api.list_values("/vehicles", "plate", plate="ab 123") == ["AB-123"]
    assert owner_api.list_values("/vehicles", "plate", plate="KLM-4821") == []


@pytest.mark.parametrize("plate", ["", "-"])
def test_blank_plate_filter_matches_nothing(owner_api, create_vehicle, plate):
    create_vehicle(plate="")

    assert owner_api.list_values("/vehicles", "id", plate=plate) == []
