from io import BytesIO

from openpyxl import load_workbook

PERIOD = {"from": "2027-03-01", "to": "2027-03-01"}


def fetch_sheet(api, kind, **query):
    response = api.get(f"/exports/{kind}", **PERIOD | query)
    assert response.is_success, response.text
    return load_workbook(BytesIO(response.content)).active


def get_column(sheet, title):
    return next(cells for cells in sheet.columns if cells[0].value == title)


def list_values(sheet, title):
    """Return a column's values without the header, the empty row and the total."""
    return [cell.value for cell in get_column(sheet, title)[1:-2]]


def get_total_cents(sheet, title):
    return round(get_column(sheet, title)[-1].value * 100)
