from rimsmith.access.context import Context
from rimsmith.branches.models import Branch
from rimsmith.core.time_zones import convert_to_local
from rimsmith.exports import tables
from rimsmith.exports.schemas import ExportQuery
from rimsmith.exports.tables import Column, ColumnType, Record, Table, TableRow
from rimsmith.payments.queries import SORT_COLUMNS, select_details, select_filtered_payments
from rimsmith.payments.schemas import PaymentQuery

COLUMNS = (
    Column("Date", ColumnType.DATETIME),
    Column("Branch"),
    Column("Client", width=28),
    Column("Order", ColumnType.NUMBER, width=11),
    Column("Type", width=12),
    Column("Method", width=12),
    Column("Amount", ColumnType.AMOUNT),
    Column("Status", width=12),
    Column("Voided amount", ColumnType.AMOUNT, width=20),
    Column("Received by", width=24),
    Column("Reason", width=40),
)


def get_status(payment: Record) -> str | None:
    if payment.voided_at:
        return "Voided"
    return "To check" if payment.has_conflict else None


def build_row(payment: Record) -> TableRow:
    return (
        convert_to_local(payment.at, payment.time_zone),
        payment.branch_name,
        payment.client_name,
        payment.order_number,
        tables.format_label(payment.kind),
        tables.format_label(payment.method),
        None if payment.voided_at else payment.kind.sign * payment.amount,
        get_status(payment),
        payment.amount if payment.voided_at else None,
        payment.received_by_name,
        payment.reason,
    )


def build_table(context: Context, query: ExportQuery) -> Table:
    payments = select_filtered_payments(context, PaymentQuery(**query.model_dump()))
    statement = (
        select_details(payments)
        .add_columns(Branch.name.label("branch_name"))
        .order_by(*SORT_COLUMNS)
    )
    return Table("Payments", COLUMNS, tables.stream_batches(context, statement, build_row))
