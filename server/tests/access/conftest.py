"""Callers and records that expectations name.

A plain name belongs to `branch`, `client` and `technician_api`; `other_*` is elsewhere in the same
company; `foreign_*` belongs to another company. Fixtures in tests/fixtures can be named too.
"""

import pytest

from tests.access.catalog import ALL_SECTIONS, CONFIGURABLE_ROLES
from tests.support.api import read_body


@pytest.fixture
def grant_all_sections(set_sections):
    for role in CONFIGURABLE_ROLES:
        set_sections(role, ALL_SECTIONS)


@pytest.fixture
def other_client_api(create_client_api, other_client):
    return create_client_api(other_client)


@pytest.fixture
def other_manager_api(create_member, other_branch):
    return create_member("manager", branches=[other_branch])


@pytest.fixture
def other_technician_api(create_member):
    """Works at the same branch as technician_api."""
    return create_member("technician")


@pytest.fixture
def deactivated_api(create_member, deactivate_member):
    member_api = create_member("manager")
    deactivate_member(member_api)
    return member_api


@pytest.fixture
def code_verification(anonymous_api, code_sender):
    identifier = "+4915199999999"
    anonymous_api.create_record("/auth/request", identifier=identifier)
    return {"identifier": identifier, "code": code_sender.codes[identifier]}


@pytest.fixture
def company(owner_api):
    return owner_api.session["company"]


@pytest.fixture
def employee(owner_api, technician_api):
    path = f"/users/{technician_api.user_id}"
    return read_body(owner_api.patch(path, baseSalary=250_000, pieceRatePct=30))


@pytest.fixture
def invite(owner_api, branch):
    return owner_api.create_record("/invites", role="manager", branchIds=[branch["id"]])


@pytest.fixture
def unlinked_client(create_client):
    return create_client()


@pytest.fixture
def vehicle(create_vehicle):
    return create_vehicle()


@pytest.fixture
def order(create_order, technician_api):
    return create_order(technicianId=technician_api.user_id, paid=10_000, note="Staff note")


@pytest.fixture
def payment(order):
    return order["payments"][0]


@pytest.fixture
def refund(owner_api, order):
    return read_body(owner_api.refund_order(order, 100, reason="Staff reason"))


@pytest.fixture
def loyalty_entry(owner_api, create_order, technician_api):
    read_body(owner_api.patch("/company", loyaltyEarnPct=5))
    create_order(stage="issued", paid=100_000, technicianId=technician_api.user_id)
    return owner_api.fetch_record("/loyalty-entries")["items"][0]


@pytest.fixture
def other_client(create_client):
    return create_client(name="Oscar Other")


@pytest.fixture
def other_vehicle(create_vehicle, other_client):
    return create_vehicle(clientId=other_client["id"], plate="OTH-1")


@pytest.fixture
def foreign_branch(other_company_api):
    return other_company_api.session["branches"][0]


@pytest.fixture
def foreign_client(other_company_api):
    return other_company_api.create_record("/clients", name="Fred Foreign", phone="+4915188888888")


@pytest.fixture
def foreign_vehicle(other_company_api, foreign_client):
    return other_company_api.create_record("/vehicles", clientId=foreign_client["id"], make="Kia")


@pytest.fixture
def foreign_service(other_company_api):
    return other_company_api.create_record("/services", name="Welding", price=5_000)


@pytest.fixture
def foreign_order(
    other_company_api, build_order_body, foreign_branch, foreign_client, foreign_service
):
    body = build_order_body(
        branchId=foreign_branch["id"],
        clientId=foreign_client["id"],
        lines=[{"serviceId": foreign_service["id"], "qty": 1}],
    )
    return other_company_api.create_record("/orders", **body)


@pytest.fixture
def foreign_payment(other_company_api, foreign_order):
    return read_body(other_company_api.pay_order(foreign_order, 1_000))
