from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kilotill.core.models import MoneyColumn
from kilotill.items.models import Item, ItemUnit
from kilotill.suppliers.models import (
    PurchaseDocument,
    PurchaseLine,
    build_number_index,
    build_search_index,
)


class DeliveryNoteStatus(StrEnum):
    DRAFT = "draft"
    RECEIVED = "received"
    INVOICED = "invoiced"
    CANCELLED = "cancelled"


class DeliveryNoteLine(PurchaseLine):
    __tablename__ = "delivery_note_lines"

    note_id: Mapped[UUID] = mapped_column(
        ForeignKey("delivery_notes.id"), primary_key=True, sort_order=-1
    )
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"), index=True)
    unit: Mapped[ItemUnit]
    # `unit_cost` with tax, as an item stores it.
    item_cost: Mapped[MoneyColumn]
    # The item's cost that this line replaced, or null if the line did not set the cost.
    previous_cost: Mapped[MoneyColumn | None]
    # The item's last cost that did not come from a note, and when notes took over from it.
    # It applies again once every note received since `fallback_at` is cancelled.
    fallback_cost: Mapped[MoneyColumn | None]
    fallback_source_id: Mapped[UUID | None]
    fallback_at: Mapped[datetime | None]

    item: Mapped[Item] = relationship(lazy="raise")

    @property
    def price(self) -> Decimal:
        return self.item.price

    @property
    def is_item_active(self) -> bool:
        return self.item.active


class DeliveryNote(PurchaseDocument):
    __tablename__ = "delivery_notes"
    __table_args__ = (
        UniqueConstraint("business_id", "client_id"),
        build_number_index("uq_delivery_notes_number"),
        build_search_index(),
        Index(None, "business_id", "date", "created_at", "id"),
        Index(None, "business_id", "status", "date", "created_at", "id"),
        Index(None, "store_id", "date", "created_at", "id"),
        Index(None, "supplier_id", "date", "created_at", "id"),
        Index(None, "supplier_id", "status"),
        CheckConstraint("(status = 'invoiced') = (invoice_id IS NOT NULL)", name="invoice_link"),
    )

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("purchase_invoices.id"), index=True)
    status: Mapped[DeliveryNoteStatus]
    received_at: Mapped[datetime | None]

    lines: Mapped[list[DeliveryNoteLine]] = relationship(
        order_by=DeliveryNoteLine.line_index, cascade="all, delete-orphan", lazy="raise"
    )

    @property
    def cost_increases(self) -> list[DeliveryNoteLine]:
        """The lines that raised an item's cost. An item's first cost is not an increase."""
        return [
            line
            for line in self.lines
            if line.previous_cost and line.item_cost > line.previous_cost
        ]


# Notes whose goods are in stock.
IS_DELIVERED = DeliveryNote.status.in_([DeliveryNoteStatus.RECEIVED, DeliveryNoteStatus.INVOICED])
