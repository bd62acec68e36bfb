"""The clock starts at 10:00 on 1 March 2027 in the branch's time zone, which is UTC+1."""

import pytest

from tests.support.api import read_invalid_fields


@pytest.mark.parametrize(("due_filter", "expected"), [("late", [1]), ("today", [3, 2])])
def test_due_filter_uses_branch_date(owner_api, create_order, due_filter, expected):
    create_order(dueAt="2027-03-01T09:59")
    create_order(dueAt="2027-03-01T10:01")
    create_order(dueAt="2027-03-01T23:59")
    create_order(dueAt="2027-03-02T00:00")
    create_order()

    assert owner_api.list_values("/orders", "number", due=due_filter) == expected


@pytest.mark.parametrize(
    ("due_filter", "due_at"), [("late", "2027-03-01T09:00"), ("today", "2027-03-01T17:00")]
)
def test_due_filter_excludes_ready_and_final_orders(owner_api, create_order, due_filter, due_at):
    for stage in ("qualityCheck", "ready", "issued", "cancelled"):
        create_order(stage=stage, dueAt=due_at)

    assert owner_api.list_values("/orders", "number", due=due_filter) == [1]


def test_unknown_due_filter_is_rejected(owner_api):
    assert read_invalid_fields(owner_api.get("/orders", due="soon")) == ["due"]
