from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kilotill.core.models import (
    Base,
    IdempotentRecord,
    MoneyColumn,
    QuantityColumn,
    TaxRateColumn,
)
from kilotill.core.money import ZERO, TaxTotal, calculate_included_taxes, round_money
from kilotill.customers.models import Customer
from kilotill.items.models import ItemUnit
from kilotill.members.models import Member

REFERENCE_LENGTH = 6


class SaleMethod(StrEnum):
    CASH = "cash"
    CARD = "card"
    ACCOUNT = "account"


class SaleStatus(StrEnum):
    COMPLETED = "completed"
    VOIDED = "voided"


class SaleSource(StrEnum):
    APP = "app"
    SCALE = "scale"


class SaleLine(Base):
    """A sold quantity, with the item's values at the time of the sale."""

    __tablename__ = "sale_lines"

    sale_id: Mapped[UUID] = mapped_column(ForeignKey("sales.id"), primary_key=True)
    line_index: Mapped[int] = mapped_column(primary_key=True)
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
    name: Mapped[str]
    unit: Mapped[ItemUnit]
    quantity: Mapped[QuantityColumn]
    price: Mapped[MoneyColumn]
    cost: Mapped[MoneyColumn]
    tax_rate: Mapped[TaxRateColumn]
    line_total: Mapped[MoneyColumn]
    # The shares of a sale's lines with one rate add up to the sale's rounded tax for that rate.
    tax_share: Mapped[MoneyColumn]
    unrounded_profit: Mapped[Decimal] = mapped_column(Numeric(21, 5))
    label_barcode: Mapped[str | None]


class Sale(IdempotentRecord):
    __tablename__ = "sales"
    __table_args__ = (
        UniqueConstraint("business_id", "client_id"),
        UniqueConstraint("business_id", "ticket_number", "store_id"),
        Index(None, "business_id", "at", "id"),
        # The included columns let reports sum a year of sales from the index alone.
        Index(
            None,
            "store_id",
            "at",
            "id",
            postgresql_include=[
                "member_id",
                "status",
                "total",
                "unrounded_profit",
                "unrounded_profit_without_tax",
                "method",
            ],
        ),
        Index(None, "member_id", "at", "id"),
        Index(None, "customer_id", "at", "id", postgresql_where=text("customer_id IS NOT NULL")),
        # A list filtered by a rare value would otherwise read every sale of the store.
        Index(None, "store_id", "method", "at", "id"),
        Index(None, "store_id", "source", "at", "id"),
        Index(
            "ix_sales_voided", "store_id", "at", "id", postgresql_where=text("status = 'voided'")
        ),
        # Each sale is in exactly one of these two.
        Index(
            "ix_sales_with_session",
            "cash_session_id",
            postgresql_where=text("cash_session_id IS NOT NULL"),
        ),
        Index(
            "ix_sales_without_session",
            "store_id",
            "at",
            "id",
            postgresql_where=text("cash_session_id IS NULL"),
        ),
    )

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    cash_session_id: Mapped[UUID | None] = mapped_column(ForeignKey("cash_sessions.id"))
    customer_id: Mapped[UUID | None] = mapped_column(ForeignKey("customers.id"))
    # The owner who overrode the credit limit, or accepted the sale in Review.
    approved_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    ticket_number: Mapped[int]
    total: Mapped[MoneyColumn]
    # The collections allocated to an account sale.
    paid: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    # Exact, so that a sum of any number of sales is rounded only once.
    unrounded_profit: Mapped[Decimal] = mapped_column(Numeric(21, 5))
    unrounded_profit_without_tax: Mapped[Decimal] = mapped_column(Numeric(28, 12))
    method: Mapped[SaleMethod]
    is_method_assumed: Mapped[bool]
    status: Mapped[SaleStatus]
    source: Mapped[SaleSource]
    terminal_ref: Mapped[str | None]
    at: Mapped[datetime]
    device_time: Mapped[datetime | None]
    recorded_at: Mapped[datetime]
    void_reason: Mapped[str | None]
    voided_at: Mapped[datetime | None]
    voided_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))

    lines: Mapped[list[SaleLine]] = relationship(order_by=SaleLine.line_index, lazy="raise")
    member: Mapped[Member | None] = relationship(foreign_keys=member_id, lazy="raise")
    customer: Mapped[Customer | None] = relationship(lazy="raise")

    @property
    def reference(self) -> str:
        """The short code that identifies a ticket before the server numbers it."""
        return self.client_id.hex[:REFERENCE_LENGTH].upper()

    @property
    def member_name(self) -> str | None:
        return self.member.name if self.member else None

    @property
    def customer_name(self) -> str | None:
        return self.customer.name if self.customer else None

    @property
    def taxes(self) -> list[TaxTotal]:
        return calculate_included_taxes((line.tax_rate, line.line_total) for line in self.lines)

    @property
    def gross_profit(self) -> Decimal:
        return round_money(self.unrounded_profit)
