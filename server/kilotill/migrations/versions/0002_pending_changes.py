"""Pending changes"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_index(
        op.f("ix_cash_sessions_business_id_opened_at_id"),
        "cash_sessions",
        ["business_id", "opened_at", "id"],
        unique=False,
    )
    op.add_column("customers", sa.Column("client_id", sa.Uuid(), nullable=True))
    op.add_column("customers", sa.Column("request_hash", sa.Text(), nullable=True))
    op.create_unique_constraint(
        op.f("uq_customers_business_id_client_id"), "customers", ["business_id", "client_id"]
    )
    op.create_index(
        op.f("ix_cuttings_store_id_at_id"), "cuttings", ["store_id", "at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_delivery_notes_business_id_status_date_created_at_id"),
        "delivery_notes",
        ["business_id", "status", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_delivery_notes_search_number"),
        "delivery_notes",
        ["search_number"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_number": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_delivery_notes_store_id_date_created_at_id"),
        "delivery_notes",
        ["store_id", "date", "created_at", "id"],
        unique=False,
    )
    op.add_column("items", sa.Column("client_id", sa.Uuid(), nullable=True))
    op.add_column("items", sa.Column("request_hash", sa.Text(), nullable=True))
    op.create_unique_constraint(
        op.f("uq_items_business_id_client_id"), "items", ["business_id", "client_id"]
    )
    op.drop_index(
        op.f("ix_leave_requests_pending"),
        table_name="leave_requests",
        postgresql_where="((status)::text = 'pending'::text)",
    )
    op.create_index(
        op.f("ix_leave_requests_business_id_status_from_date_id"),
        "leave_requests",
        ["business_id", "status", "from_date", "id"],
        unique=False,
    )
    op.add_column("members", sa.Column("client_id", sa.Uuid(), nullable=True))
    op.add_column("members", sa.Column("request_hash", sa.Text(), nullable=True))
    op.drop_index(op.f("ix_members_business_id"), table_name="members")
    op.create_unique_constraint(
        op.f("uq_members_business_id_client_id"), "members", ["business_id", "client_id"]
    )
    op.create_index(
        op.f("ix_payments_business_id_direction_date_created_at_id"),
        "payments",
        ["business_id", "direction", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_business_id_method_date_created_at_id"),
        "payments",
        ["business_id", "method", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_business_id_status_date_created_at_id"),
        "payments",
        ["business_id", "status", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_purchase_invoices_search_number"),
        "purchase_invoices",
        ["search_number"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_number": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_sales_cash_session_id"), table_name="sales")
    op.create_index(
        "ix_sales_with_session",
        "sales",
        ["cash_session_id"],
        unique=False,
        postgresql_where=sa.text("cash_session_id IS NOT NULL"),
    )
    op.create_index(
        "ix_sales_without_session",
        "sales",
        ["store_id", "at", "id"],
        unique=False,
        postgresql_where=sa.text("cash_session_id IS NULL"),
    )
    op.add_column(
        "scale_tickets",
        sa.Column(
            "time_precision",
            sa.Enum(
                "minute",
                "second",
                "microsecond",
                name="timeprecision",
                native_enum=False,
                length=32,
            ),
            server_default="minute",
            nullable=False,
        ),
    )
    op.add_column(
        "scale_tickets",
        sa.Column("has_future_date", sa.Boolean(), server_default=sa.text("false"), nullable=False),
    )
    op.drop_constraint(
        op.f("uq_scale_tickets_fingerprint_occurrence_index"), "scale_tickets", type_="unique"
    )
    op.create_index(
        op.f("ix_scale_tickets_store_id_plu_weight_kg_at"),
        "scale_tickets",
        ["store_id", "plu", "weight_kg", "at"],
        unique=False,
    )
    op.drop_column("scale_tickets", "occurrence_index")
    op.drop_column("scale_tickets", "fingerprint")
    op.create_index(
        op.f("ix_stock_counts_store_id_started_at_id"),
        "stock_counts",
        ["store_id", "started_at", "id"],
        unique=False,
    )
    op.add_column("suppliers", sa.Column("client_id", sa.Uuid(), nullable=True))
    op.add_column("suppliers", sa.Column("request_hash", sa.Text(), nullable=True))
    op.create_unique_constraint(
        op.f("uq_suppliers_business_id_client_id"), "suppliers", ["business_id", "client_id"]
    )
    op.create_index(
        op.f("ix_time_entries_store_id_clock_in_id"),
        "time_entries",
        ["store_id", "clock_in", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transfers_business_id_status_at_id"),
        "transfers",
        ["business_id", "status", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_waste_records_store_id_at_id"),
        "waste_records",
        ["store_id", "at", "id"],
        unique=False,
    )
