"""Variants that put an id from outside the caller's scope into a body or query."""

from tests.access.expectation import Variant

FOREIGN_BRANCH = Variant(
    "foreign branchId", {404: "owner"}, lambda foreign_branch: {"branchId": foreign_branch["id"]}
)
FOREIGN_BRANCHES = Variant(
    "foreign id in branchIds",
    {404: "owner"},
    lambda branch, foreign_branch: {"branchIds": [branch["id"], foreign_branch["id"]]},
)
OTHER_BRANCH = Variant(
    "other branchId", {404: "manager"}, lambda other_branch: {"branchId": other_branch["id"]}
)
FOREIGN_CLIENT = Variant(
    "foreign clientId", {404: "owner"}, lambda foreign_client: {"clientId": foreign_client["id"]}
)
