import pytest

from tests.support.api import read_body


@pytest.fixture
def other_manager_api(create_member, other_branch):
    return create_member("manager", branches=[other_branch])


@pytest.fixture
def list_recipients(
    open_socket,
    owner_api,
    manager_api,
    technician_api,
    client_api,
    other_manager_api,
    other_company_api,
    create_member,
    create_client,
    create_client_api,
):
    """Return the callers who are told that resource changed during send_request()."""
    apis = {
        "owner": owner_api,
        "manager": manager_api,
        "technician": technician_api,
        "client": client_api,
        "other_manager": other_manager_api,
        "other_technician": create_member("technician"),
        "other_client": create_client_api(create_client()),
        "foreign_owner": other_company_api,
    }

    def collect_recipients(resource, send_request):
        sockets = {name: open_socket(api) for name, api in apis.items()}
        send_request()
        return [name for name, socket in sockets.items() if resource in socket.read_resources()]

    return collect_recipients


def test_order_change_reaches_its_readers(list_recipients, owner_api, order):
    recipients = list_recipients("orders", lambda: owner_api.change_stage(order, to="inRepair"))

    assert recipients == ["owner", "manager", "technician", "client"]


def test_moved_order_reaches_former_and_new_readers(
    list_recipients, owner_api, order, other_branch
):
    recipients = list_recipients(
        "orders",
        lambda: owner_api.edit_order(order, branchId=other_branch["id"], technicianId=None),
    )

    assert recipients == ["owner", "manager", "technician", "client", "other_manager"]


def test_payment_reaches_branch_managers_and_payer(list_recipients, owner_api, order):
    recipients = list_recipients("payments", lambda: owner_api.pay_order(order, 1000))

    assert recipients == ["owner", "manager", "client"]


def test_settled_debt_reaches_readers_of_order(
    list_recipients, create_order, create_balance_payment
):
    create_order(stage="issued")

    recipients = list_recipients("orders", lambda: create_balance_payment(1000))

    assert recipients == ["owner", "manager", "technician", "client"]


def test_handover_decision_reaches_holder_and_their_managers(
    list_recipients, owner_api, technician_handover
):
    path = f"/handovers/{technician_handover['id']}/confirm"

    recipients = list_recipients("cash", lambda: owner_api.post(path))

    assert recipients == ["owner", "manager", "technician"]


def test_salary_change_reaches_payee_and_their_managers(
    list_recipients, salary_period, adjust_salary
):
    recipients = list_recipients("salaries", lambda: adjust_salary(salary_period))

    assert recipients == ["owner", "manager", "technician"]


def test_storage_change_reaches_branch_managers_and_client(list_recipients, create_storage_item):
    assert list_recipients("storage", create_storage_item) == ["owner", "manager", "client"]


def test_client_edit_reaches_technician_of_open_order(list_recipients, owner_api, order):
    path = f"/clients/{order['clientId']}"

    recipients = list_recipients("clients", lambda: owner_api.patch(path, name="Renamed"))

    assert recipients == ["owner", "manager", "technician", "client", "other_manager"]


def test_new_employee_reaches_colleagues(list_recipients, create_member):
    recipients = list_recipients("team", lambda: create_member("technician"))

    assert recipients == ["owner", "manager", "technician", "other_technician"]


@pytest.mark.parametrize(
    ("factory_name", "expected_resources"),
    [
        ("create_order", {"orders", "clients"}),
        ("create_photo", {"orders"}),
        ("create_client", {"clients"}),
        ("create_vehicle", {"clients"}),
        ("create_service", {"priceList"}),
    ],
)
def test_new_record_is_published(
    request, open_socket, manager_api, factory_name, expected_resources
):
    create_record = request.getfixturevalue(factory_name)
    socket = open_socket(manager_api)

    create_record()

    assert socket.read_resources() == expected_resources


def test_lost_section_applies_to_open_socket(
    open_socket, technician_api, set_sections, create_order
):
    socket = open_socket(technician_api)

    set_sections("technician", ["chats"])
    create_order()

    assert socket.read_resources() == {"profile"}


def test_lost_branch_applies_to_open_socket(
    open_socket, owner_api, manager_api, other_branch, order
):
    socket = open_socket(manager_api)

    read_body(owner_api.edit_employee(manager_api, branchIds=[other_branch["id"]]))
    read_body(owner_api.change_stage(order, to="inRepair"))

    assert socket.read_resources() == {"profile", "team"}


def test_payment_that_settles_several_debts_sends_one_frame_per_resource(
    open_socket, owner_api, create_order
):
    orders = [create_order(stage="issued", total=10_000, paid=0) for _ in range(2)]
    socket = open_socket(owner_api)

    owner_api.pay_order(orders[0], 20_000, method="card")

    resources = sorted(data["resource"] for data in socket.read_data("resource.changed"))
    assert resources == ["clients", "orders", "payments"]


def test_company_edit_reaches_every_member_and_no_other_company(list_recipients, owner_api):
    recipients = list_recipients("profile", lambda: owner_api.patch("/company", name="Renamed"))

    assert recipients == [
        "owner",
        "manager",
        "technician",
        "client",
        "other_manager",
        "other_technician",
        "other_client",
    ]
