from rimsmith.core.models import generate_id
from tests.support.api import read_body, read_error, read_invalid_fields


def test_edit_records_only_fields_that_changed(manager_api, create_order):
    order = create_order(wheelCount=4, diameter=18)

    order = read_body(manager_api.edit_order(order, wheelCount=2, diameter=18))

    assert order["wheelCount"] == 2
    assert order["history"][-1]["changedFields"] == ["wheelCount"]


def test_removing_line_recalculates_total(owner_api, service, create_service, create_order):
    kept_line = {"serviceId": create_service(name="Welding", price=5000)["id"], "qty": 2}
    order = create_order(lines=[{"serviceId": service["id"], "qty": 1}, kept_line])

    order = read_body(owner_api.edit_order(order, lines=[kept_line]))

    assert [line["name"] for line in order["lines"]] == ["Welding"]
    assert order["total"] == 10_000


def test_line_keeps_saved_name_and_price(owner_api, service, create_order):
    order = create_order(total=5000)
    read_body(owner_api.patch(f"/services/{service['id']}", name="Renamed", price=1))

    order = read_body(owner_api.edit_order(order, lines=[{"serviceId": service["id"], "qty": 2}]))

    assert [(line["name"], line["price"]) for line in order["lines"]] == [("Powder coating", 5000)]


def test_stale_version_is_a_conflict(owner_api, create_order):
    order = create_order()
    read_body(owner_api.edit_order(order, note="First"))

    assert read_error(owner_api.edit_order(order, note="Second")) == (409, "version_conflict")


def test_one_of_simultaneous_edits_succeeds(owner_api, create_order, run_concurrently):
    order = create_order()

    responses = run_concurrently(*[lambda: owner_api.edit_order(order, note="Urgent")] * 3)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_retries_with_same_edit_id_apply_once(owner_api, create_order, run_concurrently):
    order = create_order()
    edit_id = generate_id()

    responses = run_concurrently(
        *[lambda: owner_api.edit_order(order, editId=edit_id, note="Urgent")] * 3
    )

    assert [read_body(response)["version"] for response in responses] == [2, 2, 2]


def test_stage_changes_and_payments_keep_version(create_order):
    assert create_order(stage="painting", paid=100)["version"] == 1


def test_null_clears_optional_field(owner_api, create_order):
    order = create_order(finish="Gloss black")

    assert read_body(owner_api.edit_order(order, finish=None))["finish"] is None


def test_null_is_invalid_for_required_field(owner_api, create_order):
    assert read_invalid_fields(owner_api.edit_order(create_order(), discount=None)) == ["discount"]


def test_issued_order_cannot_be_edited(owner_api, create_order):
    response = owner_api.edit_order(create_order(stage="issued"), discount=100)

    assert read_error(response) == (409, "order_closed")


def test_technician_cannot_edit_order(technician_api, create_order):
    assert read_error(technician_api.edit_order(create_order(), discount=100)) == (403, "forbidden")


def test_branch_change_requires_technician_of_that_branch(
    owner_api, technician_api, other_branch, create_order
):
    order = create_order(technicianId=technician_api.user_id)

    response = owner_api.edit_order(order, branchId=other_branch["id"])

    assert read_error(response) == (409, "technician_unavailable")
