"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "attempt_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_attempt_counters")),
    )
    op.create_table(
        "auth_users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("reset_code_hash", sa.Text(), nullable=True),
        sa.Column("reset_code_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("recovery_code_hash", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_users")),
        sa.UniqueConstraint("email", name=op.f("uq_auth_users_email")),
    )
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("default_tax_rate", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("tax_id", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("label_layouts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_businesses")),
    )
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_categories_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
    )
    op.create_index(
        "uq_categories_name",
        "categories",
        ["business_id", sa.literal_column("lower(name)")],
        unique=True,
    )
    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("tax_id", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("credit_limit", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("balance", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_customers_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_customers_business_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_customers_business_id_search_name_id"),
        "customers",
        ["business_id", "search_name", "id"],
        unique=False,
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("auth_user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "employee", name="memberrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "invited", "active", "disabled", name="memberstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("can_sell", sa.Boolean(), nullable=False),
        sa.Column("hourly_cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=True),
        sa.Column("invite_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "invite_code IS NULL OR status = 'invited'",
            name=op.f("ck_members_code_only_if_invited"),
        ),
        sa.ForeignKeyConstraint(
            ["auth_user_id"], ["auth_users.id"], name=op.f("fk_members_auth_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_members_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("auth_user_id", name=op.f("uq_members_auth_user_id")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_members_business_id_client_id")
        ),
    )
    op.create_index(
        "uq_members_invite_code",
        "members",
        ["invite_code"],
        unique=True,
        postgresql_where=sa.text("invite_code IS NOT NULL"),
    )
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("last_ticket_number", sa.Integer(), nullable=False),
        sa.Column("uses_scale_labels", sa.Boolean(), nullable=False),
        sa.Column("uses_scale_tickets", sa.Boolean(), nullable=False),
        sa.Column(
            "payment_point",
            sa.Enum("scale", "counter", name="paymentpoint", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_stores_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
    )
    op.create_index(op.f("ix_stores_business_id"), "stores", ["business_id"], unique=False)
    op.create_index(
        "uq_stores_active_name",
        "stores",
        ["business_id", sa.literal_column("lower(name)")],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "suppliers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("tax_id", sa.Text(), nullable=True),
        sa.Column("contact_name", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("terms_days", sa.Integer(), nullable=False),
        sa.Column("prices_exclude_tax", sa.Boolean(), nullable=False),
        sa.Column("balance", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.CheckConstraint("balance >= 0", name=op.f("ck_suppliers_balance_not_negative")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_suppliers_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_suppliers")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_suppliers_business_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_suppliers_business_id_search_name_id"),
        "suppliers",
        ["business_id", "search_name", "id"],
        unique=False,
    )
    op.create_table(
        "cash_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("opened_by", sa.Uuid(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("opening_float", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("counted", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("sales_total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("collection_total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("supplier_payment_total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("movement_total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("correction_total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("assumed_cash_total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("scale_card_total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.CheckConstraint(
            "(closed_at IS NULL) = (counted IS NULL)",
            name=op.f("ck_cash_sessions_counted_when_closed"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_cash_sessions_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["closed_by"], ["members.id"], name=op.f("fk_cash_sessions_closed_by")
        ),
        sa.ForeignKeyConstraint(
            ["opened_by"], ["members.id"], name=op.f("fk_cash_sessions_opened_by")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_cash_sessions_store_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cash_sessions")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_cash_sessions_business_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_cash_sessions_business_id_opened_at_id"),
        "cash_sessions",
        ["business_id", "opened_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_cash_sessions_store_id_closed_at"),
        "cash_sessions",
        ["store_id", "closed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_cash_sessions_store_id_opened_at_id"),
        "cash_sessions",
        ["store_id", "opened_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_cash_sessions_open",
        "cash_sessions",
        ["store_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "import_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("items", "scaleTickets", name="importkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "processing",
                "ready",
                "applied",
                "failed",
                name="importstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmed_by", sa.Uuid(), nullable=True),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("chosen_mapping", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("mapping", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("header_hash", sa.Text(), nullable=True),
        sa.Column("columns", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("question_messages", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("failure_messages", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("row_counts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("applicable_count", sa.Integer(), nullable=False),
        sa.Column("applied_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_import_jobs_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["confirmed_by"], ["members.id"], name=op.f("fk_import_jobs_confirmed_by")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_import_jobs_created_by")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_import_jobs_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_jobs")),
    )
    op.create_index(
        op.f("ix_import_jobs_business_id_created_at_id"),
        "import_jobs",
        ["business_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_import_jobs_status_updated_at"),
        "import_jobs",
        ["status", "updated_at"],
        unique=False,
    )
    op.create_table(
        "items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column(
            "unit",
            sa.Enum("kg", "unit", name="itemunit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("price", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("cost_source_id", sa.Uuid(), nullable=True),
        sa.Column("tax_rate", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column("plu", sa.Integer(), nullable=True),
        sa.Column("min_stock", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.CheckConstraint("price >= 0.01", name=op.f("ck_items_price_positive")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_items_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_items_category_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_items")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_items_business_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_items_business_id_search_name_id"),
        "items",
        ["business_id", "search_name", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_items_category_id"), "items", ["category_id"], unique=False)
    op.create_index(
        "uq_items_barcode",
        "items",
        ["business_id", "barcode"],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_index(
        "uq_items_plu",
        "items",
        ["business_id", "plu"],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "leave_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "vacation",
                "sick",
                "personal",
                "other",
                name="leavetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "cancelled",
                name="leavestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("reviewer_comment", sa.Text(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("member_id"), "="),
            (sa.text("daterange(from_date, to_date, '[]')"), "&&"),
            where=sa.text("status = 'approved'"),
            using="gist",
            name="ex_leave_requests_approved_overlap",
        ),
        sa.CheckConstraint("to_date >= from_date", name=op.f("ck_leave_requests_dates_in_order")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_leave_requests_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_leave_requests_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["members.id"], name=op.f("fk_leave_requests_reviewer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leave_requests")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_leave_requests_business_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_leave_requests_business_id_from_date_id"),
        "leave_requests",
        ["business_id", "from_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leave_requests_business_id_status_from_date_id"),
        "leave_requests",
        ["business_id", "status", "from_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leave_requests_member_id_from_date_id"),
        "leave_requests",
        ["member_id", "from_date", "id"],
        unique=False,
    )
    op.create_table(
        "price_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("undone_by", sa.Uuid(), nullable=True),
        sa.Column("undone_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(undone_at IS NULL) = (undone_by IS NULL)",
            name=op.f("ck_price_changes_undo_has_author"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_price_changes_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_price_changes_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["undone_by"], ["members.id"], name=op.f("fk_price_changes_undone_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_changes")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_price_changes_business_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_price_changes_business_id_at_id"),
        "price_changes",
        ["business_id", "at", "id"],
        unique=False,
    )
    op.create_table(
        "purchase_invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("paid", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("paid_date", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "partial",
                "paid",
                "cancelled",
                name="invoicestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("notes_total", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("search_number", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("prices_exclude_tax", sa.Boolean(), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("tax", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("cancelled_by", sa.Uuid(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "cancelled_at IS NULL OR paid = 0",
            name=op.f("ck_purchase_invoices_unpaid_when_cancelled"),
        ),
        sa.CheckConstraint("due_date >= date", name=op.f("ck_purchase_invoices_due_after_date")),
        sa.CheckConstraint(
            "paid BETWEEN 0 AND total", name=op.f("ck_purchase_invoices_paid_within_total")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_purchase_invoices_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["cancelled_by"], ["members.id"], name=op.f("fk_purchase_invoices_cancelled_by")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_purchase_invoices_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_purchase_invoices_supplier_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase_invoices")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_purchase_invoices_business_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_purchase_invoices_business_id_date_created_at_id"),
        "purchase_invoices",
        ["business_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_purchase_invoices_business_id_status_due_date"),
        "purchase_invoices",
        ["business_id", "status", "due_date"],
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
    op.create_index(
        op.f("ix_purchase_invoices_supplier_id_date_created_at_id"),
        "purchase_invoices",
        ["supplier_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_purchase_invoices_number",
        "purchase_invoices",
        ["supplier_id", "year", "search_number"],
        unique=True,
        postgresql_where=sa.text("cancelled_at IS NULL"),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_refresh_tokens_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refresh_tokens")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_refresh_tokens_token_hash")),
    )
    op.create_index(
        op.f("ix_refresh_tokens_member_id"), "refresh_tokens", ["member_id"], unique=False
    )
    op.create_table(
        "saved_import_mappings",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("items", "scaleTickets", name="importkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("header_hash", sa.Text(), nullable=False),
        sa.Column("mapping", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_saved_import_mappings_store_id")
        ),
        sa.PrimaryKeyConstraint(
            "store_id", "kind", "header_hash", name=op.f("pk_saved_import_mappings")
        ),
    )
    op.create_table(
        "scale_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("secret_suffix", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_scale_keys_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_scale_keys_created_by")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_scale_keys_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scale_keys")),
        sa.UniqueConstraint("secret_hash", name=op.f("uq_scale_keys_secret_hash")),
    )
    op.create_index(op.f("ix_scale_keys_store_id"), "scale_keys", ["store_id"], unique=False)
    op.create_table(
        "stock_counts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("category_name", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "confirmed",
                "cancelled",
                name="stockcountstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("started_by", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(closed_at IS NULL) = (status = 'open')",
            name=op.f("ck_stock_counts_closed_unless_open"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_stock_counts_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["started_by"], ["members.id"], name=op.f("fk_stock_counts_started_by")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_stock_counts_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_counts")),
    )
    op.create_index(
        op.f("ix_stock_counts_business_id_started_at_id"),
        "stock_counts",
        ["business_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_counts_store_id_started_at_id"),
        "stock_counts",
        ["store_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_stock_counts_open_category",
        "stock_counts",
        ["store_id", "category_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        "uq_stock_counts_open_store",
        "stock_counts",
        ["store_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL AND category_id IS NULL"),
    )
    op.create_table(
        "time_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("clock_in", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_out", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "minutes",
            sa.Integer(),
            sa.Computed("floor(extract(epoch FROM clock_out - clock_in) / 60)", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "source",
            sa.Enum("online", "queued", name="timeentrysource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("edited", sa.Boolean(), nullable=False),
        sa.Column("clock_out_client_id", sa.Uuid(), nullable=True),
        sa.Column("device_clock_in", sa.DateTime(timezone=True), nullable=True),
        sa.Column("device_clock_out", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("flag_notified_at", sa.DateTime(timezone=True), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("member_id"), "="),
            (sa.text("tstzrange(clock_in, clock_out)"), "&&"),
            using="gist",
            name="ex_time_entries_overlap",
        ),
        sa.CheckConstraint(
            "clock_out >= clock_in", name=op.f("ck_time_entries_clock_out_after_clock_in")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_time_entries_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_time_entries_member_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_time_entries_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_entries")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_time_entries_business_id_client_id")
        ),
        sa.UniqueConstraint(
            "member_id",
            "clock_out_client_id",
            name=op.f("uq_time_entries_member_id_clock_out_client_id"),
        ),
    )
    op.create_index(
        op.f("ix_time_entries_business_id_clock_in_id"),
        "time_entries",
        ["business_id", "clock_in", "id"],
        unique=False,
    )
    op.create_index(
        "ix_time_entries_long",
        "time_entries",
        ["business_id"],
        unique=False,
        postgresql_where=sa.text("minutes > 960"),
    )
    op.create_index(
        op.f("ix_time_entries_member_id_clock_in_id"),
        "time_entries",
        ["member_id", "clock_in", "id"],
        unique=False,
    )
    op.create_index(
        "ix_time_entries_open",
        "time_entries",
        ["business_id"],
        unique=False,
        postgresql_where=sa.text("clock_out IS NULL"),
    )
    op.create_index(
        op.f("ix_time_entries_store_id_clock_in_id"),
        "time_entries",
        ["store_id", "clock_in", "id"],
        unique=False,
    )
    op.create_table(
        "transfers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("from_store_id", sa.Uuid(), nullable=False),
        sa.Column("to_store_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "sent",
                "received",
                "cancelled",
                name="transferstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("shortfall_value", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.CheckConstraint("from_store_id <> to_store_id", name=op.f("ck_transfers_stores_differ")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_transfers_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_transfers_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["from_store_id"], ["stores.id"], name=op.f("fk_transfers_from_store_id")
        ),
        sa.ForeignKeyConstraint(
            ["to_store_id"], ["stores.id"], name=op.f("fk_transfers_to_store_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transfers")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_transfers_business_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_transfers_business_id_at_id"),
        "transfers",
        ["business_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transfers_business_id_status_at_id"),
        "transfers",
        ["business_id", "status", "at", "id"],
        unique=False,
    )
    op.create_table(
        "upload_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("items", "scaleTickets", name="importkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_upload_links_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_upload_links_created_by")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_upload_links_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_upload_links")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_upload_links_token_hash")),
    )
    op.create_table(
        "cash_corrections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("cash_session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "manual",
                "lateSale",
                "void",
                "paymentReversal",
                "scaleCard",
                name="cashentrykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_cash_corrections_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["cash_session_id"],
            ["cash_sessions.id"],
            name=op.f("fk_cash_corrections_cash_session_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cash_corrections")),
    )
    op.create_index(
        op.f("ix_cash_corrections_cash_session_id"),
        "cash_corrections",
        ["cash_session_id"],
        unique=False,
    )
    op.create_table(
        "cash_movements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("cash_session_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "manual",
                "lateSale",
                "void",
                "paymentReversal",
                "scaleCard",
                name="cashentrykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_cash_movements_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["cash_session_id"],
            ["cash_sessions.id"],
            name=op.f("fk_cash_movements_cash_session_id"),
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_cash_movements_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cash_movements")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_cash_movements_business_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_cash_movements_cash_session_id"),
        "cash_movements",
        ["cash_session_id"],
        unique=False,
    )
    op.create_table(
        "cuttings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column(
            "status",
            sa.Enum("confirmed", "cancelled", name="cuttingstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_cuttings_quantity_positive")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_cuttings_business_id")
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_cuttings_item_id")),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_cuttings_member_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_cuttings_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cuttings")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_cuttings_business_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_cuttings_business_id_at_id"), "cuttings", ["business_id", "at", "id"], unique=False
    )
    op.create_index(op.f("ix_cuttings_item_id_at"), "cuttings", ["item_id", "at"], unique=False)
    op.create_index(
        op.f("ix_cuttings_store_id_at_id"), "cuttings", ["store_id", "at", "id"], unique=False
    )
    op.create_table(
        "delivery_notes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "received",
                "invoiced",
                "cancelled",
                name="deliverynotestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("supplier_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("search_number", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("prices_exclude_tax", sa.Boolean(), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("tax", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("cancelled_by", sa.Uuid(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'invoiced') = (invoice_id IS NOT NULL)",
            name=op.f("ck_delivery_notes_invoice_link"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_delivery_notes_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["cancelled_by"], ["members.id"], name=op.f("fk_delivery_notes_cancelled_by")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_delivery_notes_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["purchase_invoices.id"], name=op.f("fk_delivery_notes_invoice_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_delivery_notes_store_id")
        ),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_delivery_notes_supplier_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_delivery_notes")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_delivery_notes_business_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_delivery_notes_business_id_date_created_at_id"),
        "delivery_notes",
        ["business_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_delivery_notes_business_id_status_date_created_at_id"),
        "delivery_notes",
        ["business_id", "status", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_delivery_notes_invoice_id"), "delivery_notes", ["invoice_id"], unique=False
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
    op.create_index(
        op.f("ix_delivery_notes_supplier_id_date_created_at_id"),
        "delivery_notes",
        ["supplier_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_delivery_notes_supplier_id_status"),
        "delivery_notes",
        ["supplier_id", "status"],
        unique=False,
    )
    op.create_index(
        "uq_delivery_notes_number",
        "delivery_notes",
        ["supplier_id", "year", "search_number"],
        unique=True,
        postgresql_where=sa.text("cancelled_at IS NULL"),
    )
    op.create_table(
        "import_rows",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("row_number", sa.Integer(), nullable=False),
        sa.Column("apply_index", sa.Integer(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "create",
                "update",
                "hold",
                "skip",
                "error",
                name="rowaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("has_warning", sa.Boolean(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("messages", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("record", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_id"], ["import_jobs.id"], name=op.f("fk_import_rows_job_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("job_id", "row_number", name=op.f("pk_import_rows")),
    )
    op.create_index(
        op.f("ix_import_rows_job_id_apply_index"),
        "import_rows",
        ["job_id", "apply_index"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum(
                "collection",
                "supplierPayment",
                name="paymentdirection",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("cash_session_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("unallocated", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column(
            "method",
            sa.Enum("cash", "card", "transfer", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("completed", "reversed", name="paymentstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reversal_reason", sa.Text(), nullable=True),
        sa.Column("reversed_by", sa.Uuid(), nullable=True),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(direction = 'collection') = (supplier_id IS NULL)", name=op.f("ck_payments_direction")
        ),
        sa.CheckConstraint(
            "cash_session_id IS NULL OR method = 'cash'",
            name=op.f("ck_payments_session_only_for_cash"),
        ),
        sa.CheckConstraint(
            "(customer_id IS NULL) <> (supplier_id IS NULL)", name=op.f("ck_payments_one_party")
        ),
        sa.CheckConstraint(
            "amount > 0 AND unallocated BETWEEN 0 AND amount", name=op.f("ck_payments_amounts")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_payments_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["cash_session_id"], ["cash_sessions.id"], name=op.f("fk_payments_cash_session_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_payments_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_payments_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["reversed_by"], ["members.id"], name=op.f("fk_payments_reversed_by")
        ),
        sa.ForeignKeyConstraint(
            ["supplier_id"], ["suppliers.id"], name=op.f("fk_payments_supplier_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_payments_business_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_payments_business_id_date_created_at_id"),
        "payments",
        ["business_id", "date", "created_at", "id"],
        unique=False,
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
        op.f("ix_payments_cash_session_id"), "payments", ["cash_session_id"], unique=False
    )
    op.create_index(
        "ix_payments_credit",
        "payments",
        ["customer_id"],
        unique=False,
        postgresql_where=sa.text("unallocated > 0"),
    )
    op.create_index(
        op.f("ix_payments_customer_id_date_created_at_id"),
        "payments",
        ["customer_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_supplier_id_date_created_at_id"),
        "payments",
        ["supplier_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "price_change_lines",
        sa.Column("price_change_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("old_price", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("new_price", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.CheckConstraint(
            "new_price <> old_price", name=op.f("ck_price_change_lines_price_differs")
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_price_change_lines_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["price_change_id"],
            ["price_changes.id"],
            name=op.f("fk_price_change_lines_price_change_id"),
        ),
        sa.PrimaryKeyConstraint("price_change_id", "item_id", name=op.f("pk_price_change_lines")),
    )
    op.create_table(
        "purchase_invoice_lines",
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column(
            "unit",
            sa.Enum("kg", "unit", name="itemunit", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("unit_cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("tax_rate", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("line_total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["invoice_id"],
            ["purchase_invoices.id"],
            name=op.f("fk_purchase_invoice_lines_invoice_id"),
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_purchase_invoice_lines_item_id")
        ),
        sa.PrimaryKeyConstraint("invoice_id", "line_index", name=op.f("pk_purchase_invoice_lines")),
    )
    op.create_table(
        "purchase_invoice_taxes",
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("rate", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("base", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("tax", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["invoice_id"],
            ["purchase_invoices.id"],
            name=op.f("fk_purchase_invoice_taxes_invoice_id"),
        ),
        sa.PrimaryKeyConstraint("invoice_id", "rate", name=op.f("pk_purchase_invoice_taxes")),
    )
    op.create_table(
        "sales",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("cash_session_id", sa.Uuid(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("approved_by", sa.Uuid(), nullable=True),
        sa.Column("ticket_number", sa.Integer(), nullable=False),
        sa.Column("total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("paid", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("unrounded_profit", sa.Numeric(precision=21, scale=5), nullable=False),
        sa.Column(
            "unrounded_profit_without_tax", sa.Numeric(precision=28, scale=12), nullable=False
        ),
        sa.Column(
            "method",
            sa.Enum("cash", "card", "account", name="salemethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_method_assumed", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("completed", "voided", name="salestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("app", "scale", name="salesource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("terminal_ref", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_time", sa.DateTime(timezone=True), nullable=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("void_reason", sa.Text(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["approved_by"], ["members.id"], name=op.f("fk_sales_approved_by")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_sales_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["cash_session_id"], ["cash_sessions.id"], name=op.f("fk_sales_cash_session_id")
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_sales_customer_id")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_sales_member_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_sales_store_id")),
        sa.ForeignKeyConstraint(["voided_by"], ["members.id"], name=op.f("fk_sales_voided_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_sales_business_id_client_id")
        ),
        sa.UniqueConstraint(
            "business_id",
            "ticket_number",
            "store_id",
            name=op.f("uq_sales_business_id_ticket_number_store_id"),
        ),
    )
    op.create_index(
        op.f("ix_sales_business_id_at_id"), "sales", ["business_id", "at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_sales_customer_id_at_id"),
        "sales",
        ["customer_id", "at", "id"],
        unique=False,
        postgresql_where=sa.text("customer_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_sales_member_id_at_id"), "sales", ["member_id", "at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_sales_store_id_at_id"),
        "sales",
        ["store_id", "at", "id"],
        unique=False,
        postgresql_include=[
            "member_id",
            "status",
            "total",
            "unrounded_profit",
            "unrounded_profit_without_tax",
            "method",
        ],
    )
    op.create_index(
        op.f("ix_sales_store_id_method_at_id"),
        "sales",
        ["store_id", "method", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sales_store_id_source_at_id"),
        "sales",
        ["store_id", "source", "at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_sales_voided",
        "sales",
        ["store_id", "at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'voided'"),
    )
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
    op.create_table(
        "stock_adjustments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_stock_adjustments_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_stock_adjustments_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_stock_adjustments_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_stock_adjustments_store_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_adjustments")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_stock_adjustments_business_id_client_id")
        ),
    )
    op.create_table(
        "stock_count_lines",
        sa.Column("stock_count_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("counted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delta", sa.Numeric(precision=16, scale=3), nullable=True),
        sa.Column("cost", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.CheckConstraint(
            "quantity >= 0", name=op.f("ck_stock_count_lines_quantity_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_stock_count_lines_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["stock_count_id"],
            ["stock_counts.id"],
            name=op.f("fk_stock_count_lines_stock_count_id"),
        ),
        sa.PrimaryKeyConstraint("stock_count_id", "item_id", name=op.f("pk_stock_count_lines")),
    )
    op.create_table(
        "stock_levels",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("counted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_sold_here", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_stock_levels_item_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_stock_levels_store_id")),
        sa.PrimaryKeyConstraint("store_id", "item_id", name=op.f("pk_stock_levels")),
    )
    op.create_table(
        "stock_movements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "sale",
                "void",
                "receipt",
                "receiptReversal",
                "adjustment",
                "transferOut",
                "transferIn",
                "transferReversal",
                "cutting",
                "cuttingReversal",
                "waste",
                "wasteReversal",
                "count",
                "countOffset",
                name="stockmovementkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_stock_movements_business_id")
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_stock_movements_item_id")),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_stock_movements_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_stock_movements_store_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_movements")),
    )
    op.create_index(
        op.f("ix_stock_movements_item_id_store_id_at_id"),
        "stock_movements",
        ["item_id", "store_id", "at", "id"],
        unique=False,
    )
    op.create_table(
        "time_entry_edits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("time_entry_id", sa.Uuid(), nullable=False),
        sa.Column("editor_id", sa.Uuid(), nullable=False),
        sa.Column("old_store_id", sa.Uuid(), nullable=True),
        sa.Column("old_clock_in", sa.DateTime(timezone=True), nullable=True),
        sa.Column("old_clock_out", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_time_entry_edits_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["editor_id"], ["members.id"], name=op.f("fk_time_entry_edits_editor_id")
        ),
        sa.ForeignKeyConstraint(
            ["old_store_id"], ["stores.id"], name=op.f("fk_time_entry_edits_old_store_id")
        ),
        sa.ForeignKeyConstraint(
            ["time_entry_id"], ["time_entries.id"], name=op.f("fk_time_entry_edits_time_entry_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_time_entry_edits")),
    )
    op.create_index(
        op.f("ix_time_entry_edits_time_entry_id"),
        "time_entry_edits",
        ["time_entry_id"],
        unique=False,
    )
    op.create_table(
        "transfer_lines",
        sa.Column("transfer_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("received_quantity", sa.Numeric(precision=16, scale=3), nullable=True),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_transfer_lines_quantity_positive")),
        sa.CheckConstraint(
            "received_quantity BETWEEN 0 AND quantity",
            name=op.f("ck_transfer_lines_received_within_sent"),
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_transfer_lines_item_id")),
        sa.ForeignKeyConstraint(
            ["transfer_id"], ["transfers.id"], name=op.f("fk_transfer_lines_transfer_id")
        ),
        sa.PrimaryKeyConstraint("transfer_id", "line_index", name=op.f("pk_transfer_lines")),
        sa.UniqueConstraint(
            "item_id", "transfer_id", name=op.f("uq_transfer_lines_item_id_transfer_id")
        ),
    )
    op.create_table(
        "waste_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("value", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spoiled",
                "trim",
                "expired",
                "other",
                "transferShortfall",
                name="wastereason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("transfer_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_waste_records_quantity_positive")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_waste_records_business_id")
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_waste_records_item_id")),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_waste_records_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_waste_records_store_id")
        ),
        sa.ForeignKeyConstraint(
            ["transfer_id"], ["transfers.id"], name=op.f("fk_waste_records_transfer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waste_records")),
        sa.UniqueConstraint(
            "business_id", "client_id", name=op.f("uq_waste_records_business_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_waste_records_business_id_at_id"),
        "waste_records",
        ["business_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_waste_records_store_id_at_id"),
        "waste_records",
        ["store_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_waste_records_transfer_id"), "waste_records", ["transfer_id"], unique=False
    )
    op.create_table(
        "cutting_lines",
        sa.Column("cutting_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("price", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("cost_share", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("previous_cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("previous_cost_source_id", sa.Uuid(), nullable=True),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_cutting_lines_quantity_positive")),
        sa.ForeignKeyConstraint(
            ["cutting_id"], ["cuttings.id"], name=op.f("fk_cutting_lines_cutting_id")
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_cutting_lines_item_id")),
        sa.PrimaryKeyConstraint("cutting_id", "line_index", name=op.f("pk_cutting_lines")),
        sa.UniqueConstraint(
            "item_id", "cutting_id", name=op.f("uq_cutting_lines_item_id_cutting_id")
        ),
    )
    op.create_table(
        "delivery_note_lines",
        sa.Column("note_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column(
            "unit",
            sa.Enum("kg", "unit", name="itemunit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("item_cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("previous_cost", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("fallback_cost", sa.Numeric(precision=18, scale=2), nullable=True),
        sa.Column("fallback_source_id", sa.Uuid(), nullable=True),
        sa.Column("fallback_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("unit_cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("tax_rate", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("line_total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_delivery_note_lines_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["note_id"], ["delivery_notes.id"], name=op.f("fk_delivery_note_lines_note_id")
        ),
        sa.PrimaryKeyConstraint("note_id", "line_index", name=op.f("pk_delivery_note_lines")),
    )
    op.create_index(
        op.f("ix_delivery_note_lines_item_id"), "delivery_note_lines", ["item_id"], unique=False
    )
    op.create_table(
        "payment_allocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("sale_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("released_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(invoice_id IS NULL) <> (sale_id IS NULL)",
            name=op.f("ck_payment_allocations_one_document"),
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payment_allocations_amount_positive")),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["purchase_invoices.id"], name=op.f("fk_payment_allocations_invoice_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_payment_allocations_payment_id")
        ),
        sa.ForeignKeyConstraint(
            ["sale_id"], ["sales.id"], name=op.f("fk_payment_allocations_sale_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_allocations")),
    )
    op.create_index(
        op.f("ix_payment_allocations_invoice_id"),
        "payment_allocations",
        ["invoice_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payment_allocations_payment_id"),
        "payment_allocations",
        ["payment_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payment_allocations_sale_id"), "payment_allocations", ["sale_id"], unique=False
    )
    op.create_table(
        "review_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "rejectedEntry",
                "priceDifference",
                "totalMismatch",
                "lateSale",
                "clockOffset",
                name="reviewkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "discarded",
                name="reviewstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("messages", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("sale_id", sa.Uuid(), nullable=True),
        sa.Column("cash_session_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("entry_json", sa.Text(), nullable=True),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("resolved_by", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_review_items_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["cash_session_id"], ["cash_sessions.id"], name=op.f("fk_review_items_cash_session_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_review_items_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by"], ["members.id"], name=op.f("fk_review_items_resolved_by")
        ),
        sa.ForeignKeyConstraint(["sale_id"], ["sales.id"], name=op.f("fk_review_items_sale_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_review_items")),
        sa.UniqueConstraint(
            "member_id", "client_id", name=op.f("uq_review_items_member_id_client_id")
        ),
    )
    op.create_index(
        op.f("ix_review_items_business_id_at_id"),
        "review_items",
        ["business_id", "at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "sale_lines",
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "unit",
            sa.Enum("kg", "unit", name="itemunit", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("quantity", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("price", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("cost", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("tax_rate", sa.Numeric(precision=6, scale=3), nullable=False),
        sa.Column("line_total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("tax_share", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("unrounded_profit", sa.Numeric(precision=21, scale=5), nullable=False),
        sa.Column("label_barcode", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_sale_lines_item_id")),
        sa.ForeignKeyConstraint(["sale_id"], ["sales.id"], name=op.f("fk_sale_lines_sale_id")),
        sa.PrimaryKeyConstraint("sale_id", "line_index", name=op.f("pk_sale_lines")),
    )
    op.create_table(
        "scale_tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("terminal_ref", sa.Text(), nullable=False),
        sa.Column("ticket_number", sa.Text(), nullable=True),
        sa.Column("plu", sa.Integer(), nullable=False),
        sa.Column("weight_kg", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("price", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=18, scale=2), nullable=False),
        sa.Column(
            "method",
            sa.Enum("cash", "card", "account", name="salemethod", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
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
        sa.Column("has_future_date", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "matched",
                "unmatched",
                "dismissed",
                "held",
                "kept",
                name="scaleticketstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column("sale_id", sa.Uuid(), nullable=True),
        sa.Column("resolved_by", sa.Uuid(), nullable=True),
        sa.Column("dismiss_reason", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(status = 'matched') = (sale_id IS NOT NULL)",
            name=op.f("ck_scale_tickets_matched_has_sale"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_scale_tickets_business_id")
        ),
        sa.ForeignKeyConstraint(["item_id"], ["items.id"], name=op.f("fk_scale_tickets_item_id")),
        sa.ForeignKeyConstraint(
            ["resolved_by"], ["members.id"], name=op.f("fk_scale_tickets_resolved_by")
        ),
        sa.ForeignKeyConstraint(["sale_id"], ["sales.id"], name=op.f("fk_scale_tickets_sale_id")),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_scale_tickets_store_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scale_tickets")),
    )
    op.create_index(
        op.f("ix_scale_tickets_business_id_at_id"),
        "scale_tickets",
        ["business_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_scale_tickets_business_id_status_plu"),
        "scale_tickets",
        ["business_id", "status", "plu"],
        unique=False,
        postgresql_where=sa.text("sale_id IS NULL"),
    )
    op.create_index(
        op.f("ix_scale_tickets_store_id_plu_weight_kg_at"),
        "scale_tickets",
        ["store_id", "plu", "weight_kg", "at"],
        unique=False,
    )
    op.create_table(
        "latest_scale_tickets",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("terminal_key", sa.Text(), nullable=False),
        sa.Column("plu", sa.Integer(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_latest_scale_tickets_store_id")
        ),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["scale_tickets.id"], name=op.f("fk_latest_scale_tickets_ticket_id")
        ),
        sa.PrimaryKeyConstraint(
            "store_id", "terminal_key", "plu", name=op.f("pk_latest_scale_tickets")
        ),
    )
