import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import (
    Mapped,
    declared_attr,
    mapped_column,
    query_expression,
    relationship,
    validates,
)

from kilotill.core.dates import get_now
from kilotill.core.models import (
    Base,
    IdempotentRecord,
    MoneyColumn,
    NamedRecord,
    OptionalIdempotentRecord,
    QuantityColumn,
    TaxRateColumn,
)
from kilotill.core.money import ZERO
from kilotill.core.text import normalize_search_text


class Supplier(NamedRecord, OptionalIdempotentRecord):
    """A supplier's lock guards their balance, delivery notes, invoices and payments."""

    __tablename__ = "suppliers"
    __table_args__ = (
        Index(None, "business_id", "search_name", "id"),
        UniqueConstraint("business_id", "client_id"),
        CheckConstraint("balance >= 0", name="balance_not_negative"),
    )

    tax_id: Mapped[str | None]
    contact_name: Mapped[str | None]
    phone: Mapped[str | None]
    terms_days: Mapped[int]
    prices_exclude_tax: Mapped[bool] = mapped_column(default=False)
    # The unpaid part of the invoices that are not cancelled.
    balance: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    active: Mapped[bool] = mapped_column(default=True)

    # Set only by `suppliers.queries`.
    overdue_total: Mapped[Decimal] = query_expression()
    uninvoiced_note_count: Mapped[int] = query_expression()


class PurchaseDocument(IdempotentRecord):
    """The columns common to delivery notes and purchase invoices."""

    __abstract__ = True

    supplier_id: Mapped[UUID] = mapped_column(ForeignKey("suppliers.id"))
    number: Mapped[str]
    search_number: Mapped[str]
    date: Mapped[dt.date]
    year: Mapped[int]
    # Whether the lines exclude tax. `total` always includes it.
    prices_exclude_tax: Mapped[bool]
    subtotal: Mapped[MoneyColumn]
    tax: Mapped[MoneyColumn]
    total: Mapped[MoneyColumn]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[dt.datetime] = mapped_column(default=get_now)
    cancel_reason: Mapped[str | None]
    cancelled_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    cancelled_at: Mapped[dt.datetime | None]

    @declared_attr
    @classmethod
    def supplier(cls) -> Mapped[Supplier]:
        return relationship(Supplier, lazy="raise")

    @validates("number")
    def update_search_number(self, _key: str, number: str) -> str:
        self.search_number = normalize_search_text(number)
        return number

    @validates("date")
    def update_year(self, _key: str, date: dt.date) -> dt.date:
        self.year = date.year
        return date

    @property
    def supplier_name(self) -> str:
        return self.supplier.name

    def record_cancellation(self, *, member_id: UUID, reason: str) -> None:
        self.cancel_reason = reason
        self.cancelled_by = member_id
        self.cancelled_at = get_now()


class PurchaseLine(Base):
    """A document's line. `unit_cost` and `line_total` follow its `prices_exclude_tax`."""

    __abstract__ = True

    line_index: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    quantity: Mapped[QuantityColumn]
    unit_cost: Mapped[MoneyColumn]
    tax_rate: Mapped[TaxRateColumn]
    line_total: Mapped[MoneyColumn]


def build_number_index(name: str) -> Index:
    """Make numbers unique per supplier and year. Cancelling a document frees its number."""
    return Index(
        name,
        "supplier_id",
        "year",
        "search_number",
        unique=True,
        postgresql_where=text("cancelled_at IS NULL"),
    )


def build_search_index() -> Index:
    """Index the trigrams of numbers, because a search matches any part of one."""
    return Index(
        None,
        "search_number",
        postgresql_using="gin",
        postgresql_ops={"search_number": "gin_trgm_ops"},
    )
