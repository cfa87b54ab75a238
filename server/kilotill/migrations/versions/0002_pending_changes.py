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
    op.add_column("members", sa.Column("client_id", sa.Uuid(), nullable=True))
    op.add_column("members", sa.Column("request_hash", sa.Text(), nullable=True))
    op.drop_index(op.f("ix_members_business_id"), table_name="members")
    op.create_unique_constraint(
        op.f("uq_members_business_id_client_id"), "members", ["business_id", "client_id"]
    )
    op.add_column("suppliers", sa.Column("client_id", sa.Uuid(), nullable=True))
    op.add_column("suppliers", sa.Column("request_hash", sa.Text(), nullable=True))
    op.create_unique_constraint(
        op.f("uq_suppliers_business_id_client_id"), "suppliers", ["business_id", "client_id"]
    )
