from rimsmith.access.context import Context
from rimsmith.exports import tables
from rimsmith.exports.schemas import ExportQuery
from rimsmith.exports.tables import Batches, Column, ColumnType, Table, TableRow
from rimsmith.salaries.queries import list_periods
from rimsmith.salaries.schemas import SalaryPeriodQuery, SalaryPeriodResponse

COLUMNS = (
    Column("Month", ColumnType.MONTH, width=12),
    Column("Employee", width=28),
    Column("Role", width=14),
    Column("Orders", ColumnType.NUMBER, width=12),
    Column("Piece rate, %", ColumnType.NUMBER),
    *tables.build_amount_columns(
        "Order total", "Base pay", "Piece pay", "Bonuses", "Deductions", "Total"
    ),
    Column("Status", width=12),
    Column("Paid on", ColumnType.DATETIME),
)


def build_row(period: SalaryPeriodResponse) -> TableRow:
    return (
        period.from_date,
        period.employee_name,
        tables.format_label(period.employee_role),
        period.order_count,
        period.piece_rate_pct,
        period.order_total,
        period.base,
        period.piece,
        period.bonus,
        -period.deduction,
        period.total,
        tables.format_label(period.status),
        period.paid_at,
    )


async def fetch_batches(context: Context, query: ExportQuery) -> Batches:
    for month in sorted({f"{day:%Y-%m}" for day in query.list_dates()}):
        month_query = SalaryPeriodQuery(month=month, branch_id=query.branch_id)
        while True:
            page = await list_periods(context, month_query)
            yield [build_row(period) for period in page.items]
            if page.next_cursor is None:
                break
            month_query.cursor = page.next_cursor


def build_table(context: Context, query: ExportQuery) -> Table:
    """Every calendar month that overlaps the period is included in full."""
    return Table("Salaries", COLUMNS, fetch_batches(context, query))
