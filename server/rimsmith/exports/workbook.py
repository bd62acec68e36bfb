"""Writes a table as .xlsx. Its calls block, so they belong in a worker thread."""

import re
from collections.abc import Iterable
from datetime import datetime
from decimal import Decimal
from typing import IO

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Alignment, Font
from openpyxl.utils import get_column_letter

from rimsmith.core.money import get_currency_digits
from rimsmith.exports.tables import ColumnType, Table, TableRow

BOLD_FONT = Font(name="Calibri", size=11, bold=True)
XML_ILLEGAL_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def build_amount_format(currency: str) -> str:
    return f'#,##{0:.{get_currency_digits(currency)}f} "{currency}"'


class WorkbookWriter:
    """Spools rows to a temporary file of openpyxl, which only save_workbook removes."""

    def __init__(self, table: Table, currency: str) -> None:
        self.columns = table.columns
        self.currency_digits = get_currency_digits(currency)
        self.number_formats = {
            ColumnType.TEXT: "@",
            ColumnType.NUMBER: "General",
            ColumnType.AMOUNT: build_amount_format(currency),
            ColumnType.DATETIME: "yyyy-mm-dd hh:mm",
            ColumnType.MONTH: "yyyy-mm",
        }
        self.workbook = Workbook(write_only=True)
        self.sheet = self.workbook.create_sheet(table.title)
        # append serializes a row at once, so all data rows share these formatted cells.
        self.data_cells = self.build_cells()
        self.row_count = 0
        self.totals = {
            index: 0
            for index, column in enumerate(self.columns)
            if column.type == ColumnType.AMOUNT
        }

    def write_header(self) -> None:
        self.sheet.freeze_panes = "A2"
        cells = []
        for column_number, column in enumerate(self.columns, start=1):
            self.sheet.column_dimensions[get_column_letter(column_number)].width = column.width
            cell = self.build_cell(ColumnType.TEXT, column.title)
            if column.type != ColumnType.TEXT:
                # The indent keeps the title clear of the filter button.
                cell.alignment = Alignment(horizontal="right", indent=2)
            cells.append(cell)
        self.append_bold_row(cells)

    def write_rows(self, rows: Iterable[TableRow]) -> None:
        for row in rows:
            self.sheet.append(self.fill_cells(self.data_cells, row))
            self.row_count += 1
            for index in self.totals:
                self.totals[index] += row[index] or 0

    def write_totals(self) -> None:
        """Write the sums as values, because file previews on phones do not evaluate formulas."""
        last_column = get_column_letter(len(self.columns))
        self.sheet.auto_filter.ref = f"A1:{last_column}{self.row_count + 1}"
        # The empty row keeps the totals out of sorting and filtering.
        self.sheet.append([])
        totals = [self.totals.get(index) for index in range(len(self.columns))]
        cells = self.fill_cells(self.build_cells(), totals)
        self.append_bold_row([self.build_cell(ColumnType.TEXT, "Total"), *cells[1:]])

    def save_workbook(self, output_file: IO[bytes]) -> None:
        self.workbook.save(output_file)

    def append_bold_row(self, cells: list[Cell | None]) -> None:
        for cell in filter(None, cells):
            cell.font = BOLD_FONT
        self.sheet.append(cells)

    def build_cells(self) -> list[Cell]:
        return [self.build_cell(column.type) for column in self.columns]

    def build_cell(self, column_type: ColumnType, label: str | None = None) -> Cell:
        cell = WriteOnlyCell(self.sheet, label)
        cell.number_format = self.number_formats[column_type]
        return cell

    def fill_cells(self, cells: list[Cell], row: TableRow) -> list[Cell | None]:
        return [
            None if value is None else self.fill_cell(cell, column.type, value)
            for cell, column, value in zip(cells, self.columns, row, strict=True)
        ]

    def fill_cell(self, cell: Cell, column_type: ColumnType, value: object) -> Cell:
        cell.value = self.convert_value(column_type, value)
        if column_type == ColumnType.TEXT:
            # openpyxl infers a formula from "=1+1" and an error from "#N/A".
            cell.data_type = "s"
        return cell

    def convert_value(self, column_type: ColumnType, value: object) -> object:
        if isinstance(value, str):
            return XML_ILLEGAL_CHARACTERS.sub(" ", value)
        if isinstance(value, datetime):
            # The format has no time zones, so a cell holds the wall-clock time.
            return value.replace(tzinfo=None, microsecond=0)
        if column_type == ColumnType.AMOUNT:
            return Decimal(str(value)).scaleb(-self.currency_digits)
        return value
