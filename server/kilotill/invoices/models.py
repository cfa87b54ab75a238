import datetime as dt
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from kilotill.core.models import Base, MoneyColumn, TaxRateColumn
from kilotill.core.money import ZERO
from kilotill.delivery_notes.models import DeliveryNote
from kilotill.items.models import ItemUnit
from kilotill.suppliers.models import (
    PurchaseDocument,
    PurchaseLine,
    build_number_index,
    build_search_index,
)


class InvoiceStatus(StrEnum):
    PENDING = "pending"
    PARTIAL = "partial"
    PAID = "paid"
    CANCELLED = "cancelled"


class PurchaseInvoiceLine(PurchaseLine):
    """An invoiced item or, without `item_id`, a charge or discount."""

    __tablename__ = "purchase_invoice_lines"

    invoice_id: Mapped[UUID] = mapped_column(
        ForeignKey("purchase_invoices.id"), primary_key=True, sort_order=-1
    )
    item_id: Mapped[UUID | None] = mapped_column(ForeignKey("items.id"))
    unit: Mapped[ItemUnit | None]


class PurchaseInvoiceTax(Base):
    """An invoice's totals at one tax rate. The rows add up to its subtotal, tax and total."""

    __tablename__ = "purchase_invoice_taxes"

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("purchase_invoices.id"), primary_key=True)
    rate: Mapped[TaxRateColumn] = mapped_column(primary_key=True)
    base: Mapped[MoneyColumn]
    tax: Mapped[MoneyColumn]
    total: Mapped[MoneyColumn]


class PurchaseInvoice(PurchaseDocument):
    __tablename__ = "purchase_invoices"
    __table_args__ = (
        UniqueConstraint("business_id", "client_id"),
        build_number_index("uq_purchase_invoices_number"),
        build_search_index(),
        Index(None, "business_id", "date", "created_at", "id"),
        Index(None, "supplier_id", "date", "created_at", "id"),
        Index(None, "business_id", "status", "due_date"),
        CheckConstraint("paid BETWEEN 0 AND total", name="paid_within_total"),
        CheckConstraint("cancelled_at IS NULL OR paid = 0", name="unpaid_when_cancelled"),
        CheckConstraint("due_date >= date", name="due_after_date"),
    )

    due_date: Mapped[dt.date]
    paid: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    # The date of the payment that completed `paid`.
    paid_date: Mapped[dt.date | None]
    status: Mapped[InvoiceStatus]
    # The total that the linked notes' lines give, or null without notes.
    notes_total: Mapped[MoneyColumn | None]

    lines: Mapped[list[PurchaseInvoiceLine]] = relationship(
        order_by=PurchaseInvoiceLine.line_index, cascade="all, delete-orphan", lazy="raise"
    )
    taxes: Mapped[list[PurchaseInvoiceTax]] = relationship(
        order_by=PurchaseInvoiceTax.rate, cascade="all, delete-orphan", lazy="raise"
    )
    notes: Mapped[list[DeliveryNote]] = relationship(
        order_by=(DeliveryNote.date, DeliveryNote.created_at), viewonly=True, lazy="raise"
    )

    # Set only by `invoices.queries`.
    overdue_days: Mapped[int] = query_expression()

    @property
    def supplier_tax_id(self) -> str | None:
        return self.supplier.tax_id

    @property
    def note_ids(self) -> list[UUID]:
        return [note.id for note in self.notes]

    @property
    def notes_difference(self) -> Decimal | None:
        return None if self.notes_total is None else self.total - self.notes_total

    @property
    def outstanding(self) -> Decimal:
        return ZERO if self.status is InvoiceStatus.CANCELLED else self.total - self.paid

    def set_paid(self, paid: Decimal, *, date: dt.date) -> None:
        """Set the paid amount as of `date`, with the status that follows from it."""
        self.paid = paid
        self.paid_date = date if paid == self.total else None
        if paid == self.total:
            self.status = InvoiceStatus.PAID
        else:
            self.status = InvoiceStatus.PARTIAL if paid else InvoiceStatus.PENDING


IS_OUTSTANDING = PurchaseInvoice.status.in_([InvoiceStatus.PENDING, InvoiceStatus.PARTIAL])
UNPAID_AMOUNT = PurchaseInvoice.total - PurchaseInvoice.paid


def build_overdue_condition(today: dt.date) -> ColumnElement[bool]:
    return IS_OUTSTANDING & (PurchaseInvoice.due_date < today)
