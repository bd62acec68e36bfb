from tests.access.expectation import CLIENTS, MANAGERS, NON_MANAGERS, STAFF, Expectation

# A workbook is compressed, so no marker can match. tests/exports checks the scope of its rows.
STAFF_OUTCOMES = {200: f"{STAFF} foreign_owner", 403: CLIENTS}
MANAGER_OUTCOMES = {200: f"owner {MANAGERS} foreign_owner", 403: NON_MANAGERS}


def build_period():
    return {"from": "2027-03-01", "to": "2027-03-31"}


EXPECTATIONS = [
    Expectation("exportPayments", STAFF_OUTCOMES, build_period, sections="money"),
    Expectation("exportClientBalances", MANAGER_OUTCOMES, build_period, sections="money"),
    Expectation("exportOrders", STAFF_OUTCOMES, build_period, sections="orders"),
    Expectation("exportSalaries", STAFF_OUTCOMES, build_period, sections="salaries"),
]
