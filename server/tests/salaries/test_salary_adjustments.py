from uuid import uuid4

import pytest

from tests.support.api import read_body, read_error, read_invalid_fields


@pytest.fixture
def remove_bonus(owner_api, salary_period, adjust_salary):
    """Add a bonus of 10_000, and return a function that deletes it."""
    bonus = read_body(adjust_salary(salary_period))["adjustments"][0]
    path = f"/salary-periods/{salary_period['id']}/adjustments/{bonus['id']}"
    return lambda: owner_api.delete(path)


def test_total_adds_bonuses_and_subtracts_deductions(salary_period, adjust_salary):
    read_body(adjust_salary(salary_period, "bonus", 10_000))

    period = read_body(adjust_salary(salary_period, "deduction", 4_000))

    assert (period["bonus"], period["deduction"], period["total"]) == (10_000, 4_000, 126_000)


def test_repeated_id_is_stored_once(salary_period, adjust_salary, run_concurrently):
    adjustment_id = str(uuid4())

    responses = run_concurrently(*[lambda: adjust_salary(salary_period, id=adjustment_id)] * 5)

    assert [read_body(response)["bonus"] for response in responses] == [10_000] * 5


def test_amount_and_reason_are_required(salary_period, adjust_salary):
    response = adjust_salary(salary_period, amount=0, reason=" ")

    assert read_invalid_fields(response) == ["amount", "reason"]


def test_deduction_cannot_exceed_total(salary_period, adjust_salary):
    response = adjust_salary(salary_period, "deduction", 120_001)

    assert response.json()["fields"] == {"amount": "deduction_limit"}


def test_period_takes_at_most_50_adjustments(salary_period, adjust_salary):
    for _ in range(50):
        read_body(adjust_salary(salary_period))

    assert read_error(adjust_salary(salary_period)) == (409, "adjustment_limit")


def test_removal_is_idempotent(remove_bonus):
    assert [read_body(remove_bonus())["total"] for _ in range(2)] == [120_000, 120_000]


def test_paid_period_is_read_only(salary_period, adjust_salary, remove_bonus, pay_salary):
    read_body(pay_salary(salary_period))

    assert read_error(adjust_salary(salary_period)) == (409, "salary_paid")
    assert read_error(remove_bonus()) == (409, "salary_paid")


def test_negative_total_cannot_be_paid(salary_period, adjust_salary, remove_bonus, pay_salary):
    read_body(adjust_salary(salary_period, "deduction", 130_000))
    read_body(remove_bonus())

    assert read_error(pay_salary(salary_period)) == (409, "negative_salary")


def test_currency_change_keeps_face_value(
    owner_api, salary_period, adjust_salary, fetch_salary_period
):
    read_body(adjust_salary(salary_period))

    read_body(owner_api.patch("/company", currency="JPY"))

    assert fetch_salary_period()["total"] == 1_300
