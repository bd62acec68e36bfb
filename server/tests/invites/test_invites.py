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


def join_company(api, code):
    return api.post("/companies/join", code=code, name="Tom")


def test_join_grants_role_and_branches_of_invite(account_api, branch, invite_code):
    user = read_body(join_company(account_api, invite_code))["user"]

    assert (user["role"], user["branchIds"]) == ("technician", [branch["id"]])


def test_code_ignores_case_and_separators(account_api, invite_code):
    typed_code = f" {invite_code[:4]}-{invite_code[4:]} ".lower()

    assert join_company(account_api, typed_code).status_code == 200


def test_invite_admits_one_of_simultaneous_accounts(sign_in, invite_code, run_concurrently):
    responses = run_concurrently(*[lambda: join_company(sign_in(), invite_code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 404, 404]


def test_join_retries_return_same_membership(account_api, invite_code, run_concurrently):
    responses = run_concurrently(*[lambda: join_company(account_api, invite_code)] * 3)

    assert len({read_body(response)["user"]["id"] for response in responses}) == 1


def test_invite_expires_after_seven_days(account_api, invite_code, clock):
    clock.advance_time(timedelta(days=7))

    assert read_error(join_company(account_api, invite_code)) == (404, "invalid_join_code")


def test_member_cannot_join_again(owner_api, invite_code):
    assert read_error(join_company(owner_api, invite_code)) == (409, "already_member")


def test_account_gets_ten_join_attempts(account_api):
    responses = [join_company(account_api, "00000000") for _ in range(11)]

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
