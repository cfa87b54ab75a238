"""Pending changes"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("customers", sa.Column("client_id", sa.Uuid(), nullable=True))
    op.add_column("customers", sa.Column("request_hash", sa.Text(), nullable=True))
    op.create_unique_constraint(
        op.f("uq_customers_business_id_client_id"), "customers", ["business_id", "client_id"]
    )
    op.add_column("items", sa.Column("client_id", sa.Uuid(), nullable=True))
    op.add_column("items", sa.Column("request_hash", sa.Text(), nullable=True))
    op.create_unique_constraint(
        op.f("uq_items_business_id_client_id"), "items", ["business_id", "client_id"]
    )
    op.add_column("members", sa.Column("client_id", sa.Uuid(), nullable=True))
    op.add_column("members", sa.Column("request_hash", sa.Text(), nullable=True))
    op.drop_index(op.f("ix_members_business_id"), table_name="members")
    op.create_unique_constraint(
        op.f("uq_members_business_id_client_id"), "members", ["business_id", "client_id"]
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
    op.add_column("suppliers", sa.Column("client_id", sa.Uuid(), nullable=True))
    op.add_column("suppliers", sa.Column("request_hash", sa.Text(), nullable=True))
    op.create_unique_constraint(
        op.f("uq_suppliers_business_id_client_id"), "suppliers", ["business_id", "client_id"]
    )
