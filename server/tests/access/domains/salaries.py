from tests.access.expectation import CLIENTS, HIDDEN, NON_OWNERS, VISIBLE, Expectation
from tests.support.api import read_body

READERS = "owner manager technician"
OUT_OF_SCOPE = "foreign_owner other_manager other_technician"
WRITE_REFUSALS = {403: NON_OWNERS, 404: "foreign_owner"}


def build_path_values(salary_period):
    return {"period_id": salary_period["id"]}


def build_adjustment_values(salary_period):
    return {"period_id": salary_period["id"], "kind": "bonus", "amount": 100, "reason": "Rush job"}


def build_removal_values(salary_period, adjust_salary):
    adjustment = read_body(adjust_salary(salary_period))["adjustments"][0]
    return {"period_id": salary_period["id"], "adjustment_id": adjustment["id"]}


EXPECTATIONS = [
    Expectation(
        "listSalaryPeriods",
        {VISIBLE: READERS, HIDDEN: OUT_OF_SCOPE, 403: CLIENTS},
        lambda: {"month": "2027-03"},
        marker=lambda salary_period: salary_period["id"],
        sections="salaries",
    ),
    *(
        Expectation(
            operation_id,
            {200: READERS, 403: CLIENTS, 404: OUT_OF_SCOPE},
            build_path_values,
            sections="salaries",
        )
        for operation_id in ("getSalaryPeriod", "listSalaryOrders")
    ),
    Expectation(
        "createSalaryAdjustment", {201: "owner", **WRITE_REFUSALS}, build_adjustment_values
    ),
    Expectation("deleteSalaryAdjustment", {200: "owner", **WRITE_REFUSALS}, build_removal_values),
    Expectation("paySalaryPeriod", {200: "owner", **WRITE_REFUSALS}, build_path_values),
]
