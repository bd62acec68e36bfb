from rimsmith.core.models import generate_id
from tests.support.api import read_body, read_error, read_invalid_fields


def test_pages_keep_services_with_equal_names(technician_api, create_service):
    for name in ("Welding", "balancing", "Welding"):
        create_service(name=name)

    assert technician_api.list_pages("/services", "name", limit=2) == [
        ["balancing", "Welding"],
        ["Welding"],
    ]


def test_active_filter_omits_archived_service(owner_api, create_service):
    create_service(name="Welding")
    create_service(name="Chroming", active=False)

    assert owner_api.list_values("/services", "name", active=True) == ["Welding"]


def test_update_changes_only_given_fields(owner_api, service):
    read_body(owner_api.patch(f"/services/{service['id']}", price=0))

    assert owner_api.fetch_record(f"/services/{service['id']}") == service | {"price": 0}


def test_simultaneous_retries_store_one_service(owner_api, create_service, run_concurrently):
    service_id = generate_id()

    run_concurrently(*[lambda: create_service(id=service_id)] * 3)

    assert owner_api.list_values("/services", "id") == [service_id]


def test_service_of_other_company_is_not_found(other_company_api, service):
    assert read_error(other_company_api.get(f"/services/{service['id']}")) == (404, "not_found")
    assert read_error(other_company_api.patch(f"/services/{service['id']}")) == (404, "not_found")


def test_manager_cannot_change_price_list(manager_api, service):
    assert read_error(manager_api.post("/services", name="Welding", price=1)) == (403, "forbidden")
    assert read_error(manager_api.patch(f"/services/{service['id']}")) == (403, "forbidden")


def test_every_invalid_field_is_reported(owner_api):
    response = owner_api.post("/services", name=" ", price=-1, durationMin=10**20)

    assert read_invalid_fields(response) == ["name", "price", "durationMin"]
