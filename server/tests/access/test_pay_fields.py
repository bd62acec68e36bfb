import pytest


@pytest.mark.parametrize(
    ("sections", "expected_pay"),
    [(["salaries"], (250_000, 30)), (["orders", "money"], (None, None))],
)
def test_manager_reads_pay_only_with_salaries(
    manager_api, employee, set_sections, sections, expected_pay
):
    set_sections("manager", sections)

    record = manager_api.fetch_record(f"/users/{employee['id']}")
    [list_item] = manager_api.fetch_record("/users", role="technician")["items"]

    assert (record["baseSalary"], record["pieceRatePct"]) == expected_pay
    assert (list_item["baseSalary"], list_item["pieceRatePct"]) == expected_pay
