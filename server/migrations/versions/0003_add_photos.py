"""Add photos"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "photos",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("order_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("BEFORE", "AFTER", name="photokind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("file_key", sa.String(length=48), nullable=False),
        sa.Column("thumbnail_key", sa.String(length=48), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("taken_by", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("taken_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("deleted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_photos_order_id")),
        sa.ForeignKeyConstraint(["taken_by"], ["users.id"], name=op.f("fk_photos_taken_by")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(op.f("ix_photos_order_id"), "photos", ["order_id"], unique=False)
    op.create_index(op.f("ix_photos_taken_by"), "photos", ["taken_by"], unique=False)
