import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kilotill.cash.models import CashSession
from kilotill.core.dates import get_now
from kilotill.core.models import IdempotentRecord, MoneyColumn, Record
from kilotill.customers.models import Customer
from kilotill.invoices.models import PurchaseInvoice
from kilotill.sales.models import Sale
from kilotill.suppliers.models import Supplier

Party = Customer | Supplier
PayableDocument = PurchaseInvoice | Sale


class PaymentDirection(StrEnum):
    COLLECTION = "collection"
    SUPPLIER_PAYMENT = "supplierPayment"


class PaymentMethod(StrEnum):
    CASH = "cash"
    CARD = "card"
    TRANSFER = "transfer"


class PaymentStatus(StrEnum):
    COMPLETED = "completed"
    REVERSED = "reversed"


def get_document_number(document: PayableDocument) -> str:
    return f"#{document.ticket_number}" if isinstance(document, Sale) else document.number


class PaymentAllocation(Record):
    """The part of a payment that settles one invoice or account sale."""

    __tablename__ = "payment_allocations"
    __table_args__ = (
        CheckConstraint("(invoice_id IS NULL) <> (sale_id IS NULL)", name="one_document"),
        CheckConstraint("amount > 0", name="amount_positive"),
    )

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("purchase_invoices.id"), index=True)
    sale_id: Mapped[UUID | None] = mapped_column(ForeignKey("sales.id"), index=True)
    amount: Mapped[MoneyColumn]
    at: Mapped[dt.datetime]
    # Set when the payment is reversed or the sale is voided. The allocation then counts nowhere.
    released_at: Mapped[dt.datetime | None]

    invoice: Mapped[PurchaseInvoice | None] = relationship(lazy="raise")
    sale: Mapped[Sale | None] = relationship(lazy="raise")

    @property
    def document(self) -> PayableDocument:
        document = self.invoice or self.sale
        assert document is not None  # Guaranteed by ck_payment_allocations_one_document.
        return document

    @property
    def doc_id(self) -> UUID:
        return self.document.id

    @property
    def number(self) -> str:
        return get_document_number(self.document)


class Payment(IdempotentRecord):
    """Money collected from a customer or paid to a supplier."""

    __tablename__ = "payments"
    __table_args__ = (
        UniqueConstraint("business_id", "client_id"),
        Index(None, "business_id", "date", "created_at", "id"),
        Index(None, "business_id", "direction", "date", "created_at", "id"),
        Index(None, "business_id", "method", "date", "created_at", "id"),
        Index(None, "business_id", "status", "date", "created_at", "id"),
        Index(None, "customer_id", "date", "created_at", "id"),
        Index(None, "supplier_id", "date", "created_at", "id"),
        Index("ix_payments_credit", "customer_id", postgresql_where=text("unallocated > 0")),
        CheckConstraint("(customer_id IS NULL) <> (supplier_id IS NULL)", name="one_party"),
        CheckConstraint("(direction = 'collection') = (supplier_id IS NULL)", name="direction"),
        CheckConstraint("amount > 0 AND unallocated BETWEEN 0 AND amount", name="amounts"),
        CheckConstraint("cash_session_id IS NULL OR method = 'cash'", name="session_only_for_cash"),
    )

    direction: Mapped[PaymentDirection]
    customer_id: Mapped[UUID | None] = mapped_column(ForeignKey("customers.id"))
    supplier_id: Mapped[UUID | None] = mapped_column(ForeignKey("suppliers.id"))
    cash_session_id: Mapped[UUID | None] = mapped_column(ForeignKey("cash_sessions.id"), index=True)
    amount: Mapped[MoneyColumn]
    # The part of a completed collection that is still the customer's credit.
    unallocated: Mapped[MoneyColumn]
    method: Mapped[PaymentMethod]
    date: Mapped[dt.date]
    note: Mapped[str | None]
    status: Mapped[PaymentStatus]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[dt.datetime] = mapped_column(default=get_now)
    reversal_reason: Mapped[str | None]
    reversed_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    reversed_at: Mapped[dt.datetime | None]

    customer: Mapped[Customer | None] = relationship(lazy="raise")
    supplier: Mapped[Supplier | None] = relationship(lazy="raise")
    cash_session: Mapped[CashSession | None] = relationship(lazy="raise")
    allocation_history: Mapped[list[PaymentAllocation]] = relationship(
        order_by=PaymentAllocation.at, viewonly=True, lazy="raise"
    )

    @property
    def party(self) -> Party:
        party = self.customer or self.supplier
        assert party is not None  # Guaranteed by ck_payments_one_party.
        return party

    @property
    def party_id(self) -> UUID:
        return self.party.id

    @property
    def party_name(self) -> str:
        return self.party.name

    @property
    def store_id(self) -> UUID | None:
        return self.cash_session.store_id if self.cash_session else None

    @property
    def allocations(self) -> list[PaymentAllocation]:
        """The current allocations or, for a reversed payment, those that it had at the time."""
        return [
            allocation
            for allocation in self.allocation_history
            if allocation.released_at == self.reversed_at
        ]
