"""Add pay terms and client invites"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "pay_terms",
        sa.Column("user_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("base_salary", sa.BigInteger(), nullable=False),
        sa.Column("piece_rate_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("has_active_day", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pay_terms_user_id")),
        sa.PrimaryKeyConstraint("user_id", "month"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.add_column("companies", sa.Column("closed_at", mysql.DATETIME(fsp=6), nullable=True))
    op.add_column(
        "invites", sa.Column("client_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True)
    )
    op.create_index(op.f("ix_invites_client_id"), "invites", ["client_id"], unique=False)
    op.create_foreign_key(op.f("fk_invites_client_id"), "invites", "clients", ["client_id"], ["id"])
    op.add_column("users", sa.Column("base_salary", sa.BigInteger(), nullable=False))
    op.add_column(
        "users", sa.Column("piece_rate_pct", sa.Numeric(precision=5, scale=2), nullable=False)
    )
