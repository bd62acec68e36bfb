import pytest

from tests.support.api import read_body, read_error
from tests.support.bodies import build_company_body
from tests.support.workshop_api import WorkshopApi


@pytest.fixture
def second_company_api(http_client, manager_api):
    """The account of manager_api, as the owner of another company."""
    session = manager_api.create_record("/companies", **build_company_body(name="Mia's Rims"))
    return WorkshopApi(http_client, session)


def test_memberships_are_sorted_by_company_name(second_company_api):
    items = second_company_api.fetch_record("/me/memberships")["items"]

    assert [(item["companyName"], item["role"], item["isLastOwner"]) for item in items] == [
        ("Alloy Works", "manager", False),
        ("Mia's Rims", "owner", True),
    ]


def test_one_of_two_owners_is_not_last_owner(second_owner_api):
    assert second_owner_api.list_values("/me/memberships", "isLastOwner") == [False]


def test_switch_also_applies_to_next_sign_in(second_company_api, branch, sign_in):
    session = second_company_api.create_record("/companies/switch", companyId=branch["companyId"])

    assert session["role"] == "manager"
    assert sign_in(session["account"]["email"]).session["role"] == "manager"


def test_ended_membership_is_unavailable(
    second_company_api, manager_api, deactivate_member, branch
):
    deactivate_member(manager_api)

    response = second_company_api.post("/companies/switch", companyId=branch["companyId"])

    assert read_error(response) == (404, "not_found")
    assert second_company_api.list_values("/me/memberships", "role") == ["owner"]


def test_name_changes_only_in_current_company(manager_api, second_company_api):
    read_body(second_company_api.patch("/me", name=" Mia Stone "))

    assert second_company_api.fetch_record("/me")["user"]["name"] == "Mia Stone"
    assert manager_api.fetch_record("/me")["user"]["name"] == "Mia Manager"
