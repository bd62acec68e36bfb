import tempfile
from asyncio import Semaphore

import pytest

from rimsmith.exports import tables
from tests.support.api import read_body, read_error, read_invalid_fields
from tests.support.exports import PERIOD, fetch_sheet, get_column, list_values


def test_header_is_frozen_and_bold(owner_api):
    sheet = fetch_sheet(owner_api, "payments")

    assert (sheet.freeze_panes, sheet["A1"].font.bold) == ("A2", True)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("=1+1", "=1+1"),
        ("+447700900123", "+447700900123"),
        ("#N/A", "#N/A"),
        ("007", "007"),
        ("<Zoë & 李>", "<Zoë & 李>"),
        ("A\x00B\x0bC\uffffD", "A B C D"),
    ],
)
def test_user_text_is_a_text_cell(owner_api, create_client, create_balance_payment, name, expected):
    create_balance_payment(100, clientId=create_client(name=name)["id"])

    cell = get_column(fetch_sheet(owner_api, "payments"), "Client")[1]

    assert (cell.value, cell.data_type) == (expected, "s")


@pytest.mark.parametrize(
    ("currency", "expected"),
    [
        ("EUR", (100.05, '#,##0.00 "EUR"')),
        ("JPY", (10_005, '#,##0 "JPY"')),
        ("KWD", (10.005, '#,##0.000 "KWD"')),
    ],
)
def test_amount_follows_currency_digits(owner_api, create_balance_payment, currency, expected):
    read_body(owner_api.patch("/company", currency=currency))
    create_balance_payment(10_005)

    cell = get_column(fetch_sheet(owner_api, "payments"), "Amount")[1]

    assert (cell.value, cell.number_format) == expected


def test_all_batches_are_written(owner_api, create_balance_payment, monkeypatch):
    monkeypatch.setattr(tables, "BATCH_SIZE", 2)
    for amount in (100, 200, 300):
        create_balance_payment(amount)

    assert sorted(list_values(fetch_sheet(owner_api, "payments"), "Amount")) == [1, 2, 3]


def test_period_over_one_year_is_rejected(owner_api):
    response = owner_api.get("/exports/orders", **PERIOD | {"to": "2028-03-01"})

    assert read_invalid_fields(response) == ["to"]


def test_export_over_row_limit_is_refused(owner_api, prepayment, monkeypatch):
    monkeypatch.setattr(tables, "MAX_ROW_COUNT", 0)

    assert read_error(owner_api.get("/exports/payments", **PERIOD)) == (409, "export_too_large")


def test_failed_export_leaves_no_temporary_file(owner_api, prepayment, monkeypatch, tmp_path):
    temporary_directory = tmp_path / "exports"
    temporary_directory.mkdir()
    monkeypatch.setattr(tempfile, "tempdir", str(temporary_directory))
    monkeypatch.setattr(tables, "MAX_ROW_COUNT", 0)

    owner_api.get("/exports/payments", **PERIOD)

    assert list(temporary_directory.iterdir()) == []


def test_export_over_concurrency_limit_is_refused(owner_api, http_client, monkeypatch):
    monkeypatch.setattr(http_client.app.state, "export_semaphore", Semaphore(0))

    assert read_error(owner_api.get("/exports/payments", **PERIOD)) == (503, "unavailable")
