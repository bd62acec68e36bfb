from datetime import timedelta

import pytest

from rimsmith.core.models import generate_id
from tests.support.api import read_body, read_error, read_invalid_fields


@pytest.fixture
def invite_body(branch):
    return {"id": generate_id(), "role": "technician", "branchIds": [branch["id"]]}


@pytest.fixture
def invite_code(owner_api, invite_body):
    return owner_api.create_record("/invites", **invite_body)["code"]


def test_join_grants_role_and_branches_of_invite(account_api, branch, invite_code):
    user = read_body(account_api.join_company(invite_code))["user"]

    assert (user["role"], user["branchIds"]) == ("technician", [branch["id"]])


def test_code_ignores_case_and_separators(account_api, invite_code):
    typed_code = f" {invite_code[:4]}-{invite_code[4:]} ".lower()

    assert account_api.join_company(typed_code).status_code == 200


def test_invite_admits_one_of_simultaneous_accounts(sign_in, invite_code, run_concurrently):
    responses = run_concurrently(*[lambda: sign_in().join_company(invite_code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 404, 404]


def test_join_retries_return_same_membership(account_api, invite_code, run_concurrently):
    responses = run_concurrently(*[lambda: account_api.join_company(invite_code)] * 3)

    assert len({read_body(response)["user"]["id"] for response in responses}) == 1


def test_invite_expires_after_seven_days(account_api, invite_code, clock):
    clock.advance_time(timedelta(days=7))

    assert read_error(account_api.join_company(invite_code)) == (404, "invalid_join_code")


def test_member_cannot_join_again(owner_api, invite_code):
    assert read_error(owner_api.join_company(invite_code)) == (409, "already_member")


def test_account_gets_ten_join_attempts(account_api):
    responses = [account_api.join_company("00000000") for _ in range(11)]

    assert [response.status_code for response in responses] == [404] * 10 + [429]


def test_simultaneous_retries_store_one_invite(owner_api, invite_body, run_concurrently):
    invites = run_concurrently(*[lambda: owner_api.create_record("/invites", **invite_body)] * 3)

    assert len({invite["code"] for invite in invites}) == 1


def test_manager_cannot_invite(manager_api, invite_body):
    assert read_error(manager_api.post("/invites", **invite_body)) == (403, "forbidden")


def test_branch_of_other_company_is_not_found(other_company_api, invite_body):
    assert read_error(other_company_api.post("/invites", **invite_body)) == (404, "not_found")


def test_invite_cannot_grant_owner_role(owner_api, invite_body):
    assert read_invalid_fields(owner_api.post("/invites", **invite_body | {"role": "owner"})) == [
        "role"
    ]


def test_rate_limit_blocks_valid_code_until_window_ends(account_api, invite_code, clock):
    for _ in range(10):
        account_api.join_company("00000000")
    assert account_api.join_company(invite_code).status_code == 429

    clock.advance_time(timedelta(minutes=15))

    assert account_api.join_company(invite_code).status_code == 200


@pytest.mark.usefixtures("manager_api")
def test_list_holds_only_unused_staff_invites(owner_api, invite_code, client):
    owner_api.create_record("/invites", role="client", clientId=client["id"])

    assert owner_api.list_values("/invites", "code") == [invite_code]


def test_revoked_invite_is_unlisted(owner_api, invite_body, invite_code):
    read_body(owner_api.delete(f"/invites/{invite_body['id']}"))

    assert owner_api.list_values("/invites", "code") == []


def test_revoked_invite_is_invalid(owner_api, account_api, invite_body, invite_code):
    read_body(owner_api.delete(f"/invites/{invite_body['id']}"))

    assert read_error(account_api.join_company(invite_code)) == (404, "invalid_join_code")


def test_accepted_invite_cannot_be_revoked(owner_api, account_api, invite_body, invite_code):
    read_body(account_api.join_company(invite_code))

    assert read_error(owner_api.delete(f"/invites/{invite_body['id']}")) == (409, "invite_accepted")


@pytest.mark.parametrize(("role", "field"), [("manager", "branchIds"), ("client", "clientId")])
def test_invite_requires_field_of_its_role(owner_api, role, field):
    assert read_invalid_fields(owner_api.post("/invites", role=role)) == [field]


def test_repeated_branch_is_stored_once(owner_api, branch):
    invite = owner_api.create_record("/invites", role="manager", branchIds=[branch["id"]] * 2)

    assert invite["branchIds"] == [branch["id"]]


def test_staff_invite_converts_client(client_api, invite_code):
    user = read_body(client_api.join_company(invite_code))["user"]

    assert (user["role"], user["clientId"]) == ("technician", None)


def test_deactivated_employee_returns_only_by_staff_invite(
    manager_api, deactivate_member, sign_in, company_code, invite_code
):
    deactivate_member(manager_api)
    api = sign_in(manager_api.session["account"]["email"])

    assert read_error(api.join_company(company_code)) == (409, "member_deactivated")
    assert read_body(api.join_company(invite_code))["user"]["id"] == manager_api.user_id
