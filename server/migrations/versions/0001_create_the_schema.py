"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column(
            "phone",
            sa.String(length=16).with_variant(
                mysql.VARCHAR(collation="utf8mb4_0900_bin", length=16), "mysql"
            ),
            nullable=True,
        ),
        sa.Column(
            "email",
            sa.String(length=320).with_variant(
                mysql.VARCHAR(collation="utf8mb4_0900_bin", length=320), "mysql"
            ),
            nullable=True,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_accounts_phone")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_table(
        "companies",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column(
            "code",
            sa.String(length=16).with_variant(
                mysql.VARCHAR(collation="utf8mb4_0900_bin", length=16), "mysql"
            ),
            nullable=False,
        ),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("loyalty_earn_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("loyalty_max_redeem_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("storage_fee_per_month", sa.BigInteger(), nullable=False),
        sa.Column("section_access", sa.JSON(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("closed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("code", name=op.f("uq_companies_code")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_table(
        "locks",
        sa.Column("entity_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.PrimaryKeyConstraint("entity_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column(
            "key_hash",
            sa.String(length=64).with_variant(
                mysql.VARCHAR(collation="utf8mb4_0900_bin", length=64), "mysql"
            ),
            nullable=False,
        ),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("key_hash"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column(
            "identifier",
            sa.String(length=320).with_variant(
                mysql.VARCHAR(collation="utf8mb4_0900_bin", length=320), "mysql"
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.String(length=200), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("identifier"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("account_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_auth_sessions_account_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_auth_sessions_account_id"), "auth_sessions", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_table(
        "branches",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("company_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("address", sa.String(length=120), nullable=True),
        sa.Column("phone", sa.String(length=16), nullable=True),
        sa.Column("time_zone", sa.String(length=64), nullable=False),
        sa.Column("workstations", sa.Integer(), nullable=False),
        sa.Column("open_hours", sa.JSON(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_branches_company_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(op.f("ix_branches_company_id"), "branches", ["company_id"], unique=False)
    op.create_table(
        "order_counters",
        sa.Column("company_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_order_counters_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_table(
        "services",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("company_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.Column("price_bands", sa.JSON(), nullable=False),
        sa.Column(
            "pricing_unit",
            sa.Enum("WHEEL", "ORDER", name="pricingunit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_services_company_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(op.f("ix_services_company_id"), "services", ["company_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("company_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("account_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "OWNER",
                "MANAGER",
                "TECHNICIAN",
                "CLIENT",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("base_salary", sa.BigInteger(), nullable=False),
        sa.Column("piece_rate_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("last_used_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], name=op.f("fk_users_account_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "account_id", "company_id", name=op.f("uq_users_account_id_company_id")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(op.f("ix_users_company_id_role"), "users", ["company_id", "role"], unique=False)
    op.create_table(
        "clients",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("company_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("user_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column(
            "phone",
            sa.String(length=16).with_variant(
                mysql.VARCHAR(collation="utf8mb4_0900_bin", length=16), "mysql"
            ),
            nullable=True,
        ),
        sa.Column(
            "email",
            sa.String(length=320).with_variant(
                mysql.VARCHAR(collation="utf8mb4_0900_bin", length=320), "mysql"
            ),
            nullable=True,
        ),
        sa.Column(
            "search_key",
            sa.String(length=400).with_variant(
                mysql.VARCHAR(collation="utf8mb4_0900_bin", length=400), "mysql"
            ),
            nullable=False,
        ),
        sa.Column("balance", sa.BigInteger(), nullable=False),
        sa.Column("loyalty_points", sa.BigInteger(), nullable=False),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.Column("order_defaults", sa.JSON(), nullable=True),
        sa.Column("last_activity_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_clients_company_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_clients_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "email", name=op.f("uq_clients_company_id_email")),
        sa.UniqueConstraint("company_id", "phone", name=op.f("uq_clients_company_id_phone")),
        sa.UniqueConstraint("user_id", name=op.f("uq_clients_user_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_clients_company_id_balance"), "clients", ["company_id", "balance"], unique=False
    )
    op.create_index(
        op.f("ix_clients_company_id_last_activity_at"),
        "clients",
        ["company_id", "last_activity_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_clients_company_id_search_key"),
        "clients",
        ["company_id", "search_key"],
        unique=False,
    )
    op.create_table(
        "handovers",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("company_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("branch_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("employee_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "PENDING",
                "CONFIRMED",
                "REJECTED",
                name="handoverstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("counted_amount", sa.BigInteger(), nullable=True),
        sa.Column("note", sa.String(length=1000), nullable=True),
        sa.Column("decided_by", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_handovers_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_handovers_company_id")
        ),
        sa.ForeignKeyConstraint(["decided_by"], ["users.id"], name=op.f("fk_handovers_decided_by")),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["users.id"], name=op.f("fk_handovers_employee_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(op.f("ix_handovers_branch_id"), "handovers", ["branch_id"], unique=False)
    op.create_index(
        op.f("ix_handovers_company_id_at"), "handovers", ["company_id", "at"], unique=False
    )
    op.create_index(
        op.f("ix_handovers_company_id_status_at"),
        "handovers",
        ["company_id", "status", "at"],
        unique=False,
    )
    op.create_index(op.f("ix_handovers_decided_by"), "handovers", ["decided_by"], unique=False)
    op.create_index(
        op.f("ix_handovers_employee_id_at"), "handovers", ["employee_id", "at"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("user_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("branch_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "ORDER_READY",
                "ORDER_ASSIGNED",
                "BOOKING_CREATED",
                "BOOKING_MOVED",
                "BOOKING_CANCELLED",
                "BOOKING_REMINDER",
                "HANDOVER_PENDING",
                "HANDOVER_REJECTED",
                "HANDOVER_DIFFERENCE",
                "PAYMENT_CONFLICT",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "record_type",
            sa.Enum(
                "ORDER",
                "APPOINTMENT",
                "HANDOVER",
                "PAYMENT",
                name="recordtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("record_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_notifications_branch_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_notifications_branch_id"), "notifications", ["branch_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"),
        "notifications",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_is_read"),
        "notifications",
        ["user_id", "is_read"],
        unique=False,
    )
    op.create_table(
        "paid_salaries",
        sa.Column("employee_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("base", sa.BigInteger(), nullable=False),
        sa.Column("piece", sa.BigInteger(), nullable=False),
        sa.Column("piece_rate_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.Column("order_total", sa.BigInteger(), nullable=False),
        sa.Column("paid_by", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("paid_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["users.id"], name=op.f("fk_paid_salaries_employee_id")
        ),
        sa.ForeignKeyConstraint(["paid_by"], ["users.id"], name=op.f("fk_paid_salaries_paid_by")),
        sa.PrimaryKeyConstraint("employee_id", "month"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(op.f("ix_paid_salaries_paid_by"), "paid_salaries", ["paid_by"], unique=False)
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
    op.create_table(
        "push_tokens",
        sa.Column("auth_session_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column(
            "token",
            sa.String(length=512).with_variant(
                mysql.VARCHAR(collation="utf8mb4_0900_bin", length=512), "mysql"
            ),
            nullable=False,
        ),
        sa.Column(
            "platform",
            sa.Enum("IOS", "ANDROID", name="pushplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("auth_session_id"),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_table(
        "salary_adjustments",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("employee_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("BONUS", "DEDUCTION", name="adjustmentkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("reason", sa.String(length=1000), nullable=False),
        sa.Column("created_by", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_salary_adjustments_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["users.id"], name=op.f("fk_salary_adjustments_employee_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_salary_adjustments_created_by"), "salary_adjustments", ["created_by"], unique=False
    )
    op.create_index(
        op.f("ix_salary_adjustments_employee_id_month"),
        "salary_adjustments",
        ["employee_id", "month"],
        unique=False,
    )
    op.create_table(
        "user_branches",
        sa.Column("user_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("branch_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_user_branches_branch_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_branches_user_id")),
        sa.PrimaryKeyConstraint("user_id", "branch_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_user_branches_branch_id"), "user_branches", ["branch_id"], unique=False
    )
    op.create_table(
        "invites",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("company_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column(
            "code",
            sa.String(length=16).with_variant(
                mysql.VARCHAR(collation="utf8mb4_0900_bin", length=16), "mysql"
            ),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum(
                "OWNER",
                "MANAGER",
                "TECHNICIAN",
                "CLIENT",
                name="role",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("branch_ids", sa.JSON(), nullable=False),
        sa.Column("client_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("accepted_by", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.ForeignKeyConstraint(["accepted_by"], ["users.id"], name=op.f("fk_invites_accepted_by")),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_invites_client_id")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_invites_company_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("code", name=op.f("uq_invites_code")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(op.f("ix_invites_accepted_by"), "invites", ["accepted_by"], unique=False)
    op.create_index(op.f("ix_invites_client_id"), "invites", ["client_id"], unique=False)
    op.create_index(
        op.f("ix_invites_company_id_expires_at"),
        "invites",
        ["company_id", "expires_at"],
        unique=False,
    )
    op.create_table(
        "push_outbox",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("auth_session_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("user_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("data", sa.JSON(), nullable=False),
        sa.Column("topic_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("topic_sequence", sa.Integer(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["push_tokens.auth_session_id"],
            name=op.f("fk_push_outbox_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_push_outbox_auth_session_id"), "push_outbox", ["auth_session_id"], unique=False
    )
    op.create_index(op.f("ix_push_outbox_expires_at"), "push_outbox", ["expires_at"], unique=False)
    op.create_index(
        op.f("ix_push_outbox_next_attempt_at"), "push_outbox", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_push_outbox_topic_id"), "push_outbox", ["topic_id"], unique=False)
    op.create_table(
        "vehicles",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("company_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("client_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("make", sa.String(length=120), nullable=False),
        sa.Column("plate", sa.String(length=16), nullable=False),
        sa.Column(
            "search_key",
            sa.String(length=400).with_variant(
                mysql.VARCHAR(collation="utf8mb4_0900_bin", length=400), "mysql"
            ),
            nullable=False,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_vehicles_client_id")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_vehicles_company_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(op.f("ix_vehicles_client_id"), "vehicles", ["client_id"], unique=False)
    op.create_index(
        op.f("ix_vehicles_company_id_search_key_client_id"),
        "vehicles",
        ["company_id", "search_key", "client_id"],
        unique=False,
    )
    op.create_table(
        "orders",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("company_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("branch_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("client_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("vehicle_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("technician_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("wheel_count", sa.Integer(), nullable=False),
        sa.Column("diameter", sa.Integer(), nullable=False),
        sa.Column("finish", sa.String(length=120), nullable=True),
        sa.Column("note", sa.String(length=1000), nullable=True),
        sa.Column("damage_records", sa.JSON(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum(
                "RECEIVED",
                "IN_REPAIR",
                "PAINTING",
                "QUALITY_CHECK",
                "READY",
                "ISSUED",
                "CANCELLED",
                name="stage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("discount", sa.BigInteger(), nullable=False),
        sa.Column("points_used", sa.BigInteger(), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column("paid", sa.BigInteger(), nullable=False),
        sa.Column(
            "is_unpaid",
            sa.Boolean(),
            sa.Computed("paid < total AND stage <> 'CANCELLED'", persisted=True),
            nullable=False,
        ),
        sa.Column("loyalty_earn_pct", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("points_earned", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("event_count", sa.Integer(), nullable=False),
        sa.Column("due_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("stage_changed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("issued_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("salary_month", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_orders_branch_id")),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_orders_client_id")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_orders_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["technician_id"], ["users.id"], name=op.f("fk_orders_technician_id")
        ),
        sa.ForeignKeyConstraint(["vehicle_id"], ["vehicles.id"], name=op.f("fk_orders_vehicle_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("company_id", "number", name=op.f("uq_orders_company_id_number")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_orders_branch_id_number"), "orders", ["branch_id", "number"], unique=False
    )
    op.create_index(
        op.f("ix_orders_client_id_is_unpaid_number"),
        "orders",
        ["client_id", "is_unpaid", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_client_id_number"), "orders", ["client_id", "number"], unique=False
    )
    op.create_index(
        op.f("ix_orders_client_id_stage_number"),
        "orders",
        ["client_id", "stage", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_company_id_is_unpaid_number_branch_id_technician_id"),
        "orders",
        ["company_id", "is_unpaid", "number", "branch_id", "technician_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_company_id_stage_number"),
        "orders",
        ["company_id", "stage", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_salary_month_technician_id_number"),
        "orders",
        ["salary_month", "technician_id", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_technician_id_number"), "orders", ["technician_id", "number"], unique=False
    )
    op.create_index(op.f("ix_orders_vehicle_id"), "orders", ["vehicle_id"], unique=False)
    op.create_table(
        "appointments",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("company_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("branch_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("client_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("order_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("service_ids", sa.JSON(), nullable=False),
        sa.Column("service_names", sa.JSON(), nullable=False),
        sa.Column("start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("end", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("workstation", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "BOOKED",
                "ARRIVED",
                "CONVERTED",
                "CANCELLED",
                "NO_SHOW",
                name="appointmentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.String(length=1000), nullable=True),
        sa.Column("reminded_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_appointments_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_appointments_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_appointments_company_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_appointments_order_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_appointments_branch_id_start"),
        "appointments",
        ["branch_id", "start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_client_id_start"),
        "appointments",
        ["client_id", "start"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_company_id_start"),
        "appointments",
        ["company_id", "start"],
        unique=False,
    )
    op.create_index(op.f("ix_appointments_order_id"), "appointments", ["order_id"], unique=False)
    op.create_index(
        op.f("ix_appointments_status_reminded_at_start"),
        "appointments",
        ["status", "reminded_at", "start"],
        unique=False,
    )
    op.create_table(
        "chats",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("company_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("ORDER", "TEAM", "CLIENT", name="chatkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("client_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("branch_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("technician_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("name", sa.String(length=120), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_activity_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_chats_branch_id")),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_chats_client_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_chats_company_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_chats_order_id")),
        sa.ForeignKeyConstraint(
            ["technician_id"], ["users.id"], name=op.f("fk_chats_technician_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("client_id", name=op.f("uq_chats_client_id")),
        sa.UniqueConstraint("order_id", name=op.f("uq_chats_order_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_chats_branch_id_kind_last_activity_at"),
        "chats",
        ["branch_id", "kind", "last_activity_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_chats_company_id_kind_last_activity_at"),
        "chats",
        ["company_id", "kind", "last_activity_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_chats_technician_id_branch_id_last_activity_at"),
        "chats",
        ["technician_id", "branch_id", "last_activity_at"],
        unique=False,
    )
    op.create_table(
        "loyalty_entries",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("client_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("order_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "EARNED",
                "CORRECTED",
                "SPENT",
                "RETURNED",
                name="loyaltyentrykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("points", sa.BigInteger(), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_loyalty_entries_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_loyalty_entries_order_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_loyalty_entries_client_id_at"),
        "loyalty_entries",
        ["client_id", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_loyalty_entries_order_id"), "loyalty_entries", ["order_id"], unique=False
    )
    op.create_table(
        "order_events",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("order_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("event_index", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "CREATED",
                "EDITED",
                "STAGE_CHANGED",
                "DEBT_ALLOWED",
                "PAYMENT_RECEIVED",
                "PAYMENT_VOIDED",
                "REFUNDED",
                "PAID_FROM_BALANCE",
                "MOVED_TO_BALANCE",
                name="ordereventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "from_stage",
            sa.Enum(
                "RECEIVED",
                "IN_REPAIR",
                "PAINTING",
                "QUALITY_CHECK",
                "READY",
                "ISSUED",
                "CANCELLED",
                name="stage",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "to_stage",
            sa.Enum(
                "RECEIVED",
                "IN_REPAIR",
                "PAINTING",
                "QUALITY_CHECK",
                "READY",
                "ISSUED",
                "CANCELLED",
                name="stage",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=True),
        sa.Column(
            "method",
            sa.Enum("CASH", "CARD", "TRANSFER", name="paymentmethod", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("changed_fields", sa.JSON(), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_events_order_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_order_events_user_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "order_id", "event_index", name=op.f("uq_order_events_order_id_event_index")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(op.f("ix_order_events_user_id"), "order_events", ["user_id"], unique=False)
    op.create_table(
        "order_lines",
        sa.Column("order_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("service_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("qty", sa.Integer(), nullable=False),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_lines_order_id")),
        sa.ForeignKeyConstraint(
            ["service_id"], ["services.id"], name=op.f("fk_order_lines_service_id")
        ),
        sa.PrimaryKeyConstraint("order_id", "line_index"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(op.f("ix_order_lines_service_id"), "order_lines", ["service_id"], unique=False)
    op.create_table(
        "payments",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("company_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("branch_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("client_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("order_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("PAYMENT", "REFUND", name="paymentkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("unallocated", sa.BigInteger(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("CASH", "CARD", "TRANSFER", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reason", sa.String(length=1000), nullable=True),
        sa.Column("has_conflict", sa.Boolean(), nullable=False),
        sa.Column("received_by", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("voided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("voided_by", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_payments_branch_id")),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_payments_client_id")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_payments_company_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_payments_order_id")),
        sa.ForeignKeyConstraint(
            ["received_by"], ["users.id"], name=op.f("fk_payments_received_by")
        ),
        sa.ForeignKeyConstraint(["voided_by"], ["users.id"], name=op.f("fk_payments_voided_by")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_payments_branch_id_local_date_at"),
        "payments",
        ["branch_id", "local_date", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_client_id_local_date_at"),
        "payments",
        ["client_id", "local_date", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_client_id_unallocated"),
        "payments",
        ["client_id", "unallocated"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_company_id_has_conflict"),
        "payments",
        ["company_id", "has_conflict"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_company_id_local_date_at"),
        "payments",
        ["company_id", "local_date", "at"],
        unique=False,
    )
    op.create_index(op.f("ix_payments_order_id"), "payments", ["order_id"], unique=False)
    op.create_index(op.f("ix_payments_received_by"), "payments", ["received_by"], unique=False)
    op.create_index(
        "ix_payments_summary",
        "payments",
        ["company_id", "voided_at", "local_date", "method", "kind", "branch_id", "amount"],
        unique=False,
    )
    op.create_index(op.f("ix_payments_voided_by"), "payments", ["voided_by"], unique=False)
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
    op.create_table(
        "storage_items",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("company_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("branch_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("client_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("order_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("description", sa.String(length=120), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("location", sa.String(length=16), nullable=False),
        sa.Column(
            "location_key",
            sa.String(length=400).with_variant(
                mysql.VARCHAR(collation="utf8mb4_0900_bin", length=400), "mysql"
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("STORED", "RELEASED", name="storagestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("status_changed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("checked_in", sa.Date(), nullable=False),
        sa.Column("released_at", sa.Date(), nullable=True),
        sa.Column("monthly_fee", sa.BigInteger(), nullable=False),
        sa.Column("charged_fee", sa.BigInteger(), nullable=False),
        sa.Column("paid", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_storage_items_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_storage_items_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_storage_items_company_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_storage_items_order_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_storage_items_branch_id_status_status_changed_at"),
        "storage_items",
        ["branch_id", "status", "status_changed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_storage_items_client_id_paid_charged_fee"),
        "storage_items",
        ["client_id", "paid", "charged_fee"],
        unique=False,
    )
    op.create_index(
        op.f("ix_storage_items_client_id_status_changed_at"),
        "storage_items",
        ["client_id", "status_changed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_storage_items_company_id_location_key_status"),
        "storage_items",
        ["company_id", "location_key", "status"],
        unique=False,
    )
    op.create_index(
        op.f("ix_storage_items_company_id_status_changed_at"),
        "storage_items",
        ["company_id", "status_changed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_storage_items_company_id_status_status_changed_at"),
        "storage_items",
        ["company_id", "status", "status_changed_at"],
        unique=False,
    )
    op.create_index(op.f("ix_storage_items_order_id"), "storage_items", ["order_id"], unique=False)
    op.create_table(
        "allocations",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("payment_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column(
            "target",
            sa.Enum(
                "ORDER",
                "STORAGE_FEE",
                "REFUND",
                name="allocationtarget",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_allocations_payment_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(op.f("ix_allocations_payment_id"), "allocations", ["payment_id"], unique=False)
    op.create_index(op.f("ix_allocations_target_id"), "allocations", ["target_id"], unique=False)
    op.create_table(
        "balance_entries",
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("client_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "ORDER_ISSUED",
                "ORDER_CANCELLED",
                "STORAGE_FEE",
                "PAYMENT",
                "REFUND",
                "VOID",
                "PREPAYMENT_USED",
                name="balanceentrykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("balance", sa.BigInteger(), nullable=False),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("order_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("payment_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("storage_item_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.ForeignKeyConstraint(
            ["client_id"], ["clients.id"], name=op.f("fk_balance_entries_client_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_balance_entries_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_balance_entries_payment_id")
        ),
        sa.ForeignKeyConstraint(
            ["storage_item_id"],
            ["storage_items.id"],
            name=op.f("fk_balance_entries_storage_item_id"),
        ),
        sa.PrimaryKeyConstraint("sequence"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_balance_entries_client_id"), "balance_entries", ["client_id"], unique=False
    )
    op.create_index(
        op.f("ix_balance_entries_order_id"), "balance_entries", ["order_id"], unique=False
    )
    op.create_index(
        op.f("ix_balance_entries_payment_id"), "balance_entries", ["payment_id"], unique=False
    )
    op.create_index(
        op.f("ix_balance_entries_storage_item_id"),
        "balance_entries",
        ["storage_item_id"],
        unique=False,
    )
    op.create_table(
        "calls",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("company_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("chat_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("caller_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("is_video", sa.Boolean(), nullable=False),
        sa.Column("is_client_call", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("RINGING", "ACTIVE", "ENDED", name="callstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "outcome",
            sa.Enum(
                "COMPLETED",
                "MISSED",
                "DECLINED",
                "BUSY",
                "FAILED",
                name="calloutcome",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("answered_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["caller_id"], ["users.id"], name=op.f("fk_calls_caller_id")),
        sa.ForeignKeyConstraint(["chat_id"], ["chats.id"], name=op.f("fk_calls_chat_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_calls_company_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(op.f("ix_calls_caller_id"), "calls", ["caller_id"], unique=False)
    op.create_index(op.f("ix_calls_chat_id_status"), "calls", ["chat_id", "status"], unique=False)
    op.create_index(
        op.f("ix_calls_company_id_status"), "calls", ["company_id", "status"], unique=False
    )
    op.create_table(
        "cash_entries",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("employee_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("branch_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("payment_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("handover_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "PAYMENT",
                "REFUND",
                "VOID",
                "DIFFERENCE",
                name="cashentrykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.String(length=1000), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_cash_entries_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["employee_id"], ["users.id"], name=op.f("fk_cash_entries_employee_id")
        ),
        sa.ForeignKeyConstraint(
            ["handover_id"], ["handovers.id"], name=op.f("fk_cash_entries_handover_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_cash_entries_payment_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(op.f("ix_cash_entries_branch_id"), "cash_entries", ["branch_id"], unique=False)
    op.create_index(
        op.f("ix_cash_entries_employee_id"), "cash_entries", ["employee_id"], unique=False
    )
    op.create_index(
        op.f("ix_cash_entries_handover_id_employee_id_at"),
        "cash_entries",
        ["handover_id", "employee_id", "at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_cash_entries_payment_id"), "cash_entries", ["payment_id"], unique=False
    )
    op.create_table(
        "chat_attachments",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("chat_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("uploaded_by", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "TEXT",
                "PHOTO",
                "VIDEO",
                "VOICE",
                "CALL",
                name="messagekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("file_key", sa.String(length=48), nullable=False),
        sa.Column("thumbnail_key", sa.String(length=48), nullable=True),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_ms", sa.Integer(), nullable=True),
        sa.Column("waveform", sa.JSON(), nullable=False),
        sa.Column("uploaded_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["chat_id"], ["chats.id"], name=op.f("fk_chat_attachments_chat_id")
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["users.id"], name=op.f("fk_chat_attachments_uploaded_by")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_chat_attachments_chat_id"), "chat_attachments", ["chat_id"], unique=False
    )
    op.create_index(
        op.f("ix_chat_attachments_uploaded_by"), "chat_attachments", ["uploaded_by"], unique=False
    )
    op.create_table(
        "chat_read_states",
        sa.Column("chat_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("user_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("last_read_sequence", sa.Integer(), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["chat_id"], ["chats.id"], name=op.f("fk_chat_read_states_chat_id")
        ),
        sa.PrimaryKeyConstraint("chat_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_chat_read_states_user_id_unread_count"),
        "chat_read_states",
        ["user_id", "unread_count"],
        unique=False,
    )
    op.create_table(
        "custom_chat_members",
        sa.Column("chat_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("user_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.ForeignKeyConstraint(
            ["chat_id"], ["chats.id"], name=op.f("fk_custom_chat_members_chat_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_custom_chat_members_user_id")
        ),
        sa.PrimaryKeyConstraint("chat_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_custom_chat_members_user_id"), "custom_chat_members", ["user_id"], unique=False
    )
    op.create_table(
        "call_participants",
        sa.Column("call_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("user_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "RINGING",
                "JOINED",
                "DECLINED",
                "LEFT",
                "BUSY",
                name="participantstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("auth_session_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("connection_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_call_participants_call_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_call_participants_user_id")
        ),
        sa.PrimaryKeyConstraint("call_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_call_participants_expires_at"), "call_participants", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_call_participants_user_id_expires_at"),
        "call_participants",
        ["user_id", "expires_at"],
        unique=False,
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("chat_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", mysql.CHAR(36, collation="ascii_bin"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "TEXT",
                "PHOTO",
                "VIDEO",
                "VOICE",
                "CALL",
                name="messagekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("attachment_id", mysql.CHAR(36, collation="ascii_bin"), nullable=True),
        sa.Column("call", sa.JSON(), nullable=True),
        sa.Column("at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["attachment_id"], ["chat_attachments.id"], name=op.f("fk_chat_messages_attachment_id")
        ),
        sa.ForeignKeyConstraint(["chat_id"], ["chats.id"], name=op.f("fk_chat_messages_chat_id")),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_chat_messages_sender_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("chat_id", "sequence", name=op.f("uq_chat_messages_chat_id_sequence")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_0900_ai_ci",
    )
    op.create_index(
        op.f("ix_chat_messages_attachment_id"), "chat_messages", ["attachment_id"], unique=False
    )
    op.create_index(
        op.f("ix_chat_messages_sender_id"), "chat_messages", ["sender_id"], unique=False
    )
