import pytest

from tests.support.api import read_error


@pytest.mark.usefixtures("other_branch")
def test_profile_holds_sections_and_branches_of_member(technician_api):
    profile = technician_api.fetch_record("/me")

    assert profile["sections"] == ["orders", "chats", "salaries"]
    assert [branch["name"] for branch in profile["branches"]] == ["Central"]


@pytest.mark.parametrize("path", ["/company", "/branches", "/home", "/services", "/orders"])
def test_account_without_company_is_forbidden(account_api, path):
    assert read_error(account_api.get(path)) == (403, "forbidden")
