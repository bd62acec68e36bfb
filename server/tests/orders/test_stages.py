import pytest

from rimsmith.core.models import generate_id
from tests.support.api import read_body, read_error


def test_manager_steps_back_one_stage(manager_api, create_order):
    response = manager_api.change_stage(create_order(stage="painting"), to="inRepair")

    assert read_body(response)["stage"] == "inRepair"


@pytest.mark.parametrize("to_stage", ["received", "cancelled"])
def test_technician_only_moves_forward(technician_api, create_order, to_stage):
    response = technician_api.change_stage(create_order(stage="inRepair"), to=to_stage)

    assert read_error(response) == (403, "forbidden")


@pytest.mark.parametrize(
    ("from_stage", "to_stage"),
    [
        ("received", "painting"),
        ("painting", "received"),
        ("issued", "ready"),
        ("issued", "cancelled"),
        ("cancelled", "received"),
    ],
)
def test_skipping_or_leaving_final_stage_is_invalid(owner_api, create_order, from_stage, to_stage):
    response = owner_api.change_stage(create_order(stage=from_stage), to=to_stage)

    assert read_error(response) == (409, "invalid_transition")


@pytest.mark.parametrize(
    ("current_stage", "expected_code"),
    [("painting", "stage_conflict"), ("cancelled", "order_closed")],
)
def test_change_from_stale_stage_is_rejected(owner_api, create_order, current_stage, expected_code):
    stale_order = create_order(stage=current_stage) | {"stage": "received"}

    response = owner_api.change_stage(stale_order, to="inRepair")

    assert read_error(response) == (409, expected_code)
    assert response.json()["details"] == {"stage": current_stage}


def test_same_simultaneous_change_is_recorded_once(owner_api, create_order, run_concurrently):
    order = create_order()

    responses = run_concurrently(*[lambda: owner_api.change_stage(order, to="inRepair")] * 3)

    assert [len(read_body(response)["history"]) for response in responses] == [2, 2, 2]


def test_retry_does_not_undo_later_step_back(owner_api, create_order):
    order = create_order()
    event_id = generate_id()
    moved_order = read_body(owner_api.change_stage(order, to="inRepair", id=event_id))
    read_body(owner_api.change_stage(moved_order, to="received"))

    response = owner_api.change_stage(order, to="inRepair", id=event_id)

    assert read_body(response)["stage"] == "received"
