from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kilotill.core.models import Base, BusinessRecord, IdempotentRecord, QuantityColumn


class StockMovementKind(StrEnum):
    SALE = "sale"
    VOID = "void"
    RECEIPT = "receipt"
    RECEIPT_REVERSAL = "receiptReversal"
    ADJUSTMENT = "adjustment"
    TRANSFER_OUT = "transferOut"
    TRANSFER_IN = "transferIn"
    TRANSFER_REVERSAL = "transferReversal"
    CUTTING = "cutting"
    CUTTING_REVERSAL = "cuttingReversal"
    WASTE = "waste"
    WASTE_REVERSAL = "wasteReversal"
    COUNT = "count"
    # Cancels a movement that was recorded after a count but happened before it.
    COUNT_OFFSET = "countOffset"


class StockLevel(Base):
    """The sum of an item's movements in a store. A missing row means zero."""

    __tablename__ = "stock_levels"

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"), primary_key=True)
    quantity: Mapped[QuantityColumn]
    counted_at: Mapped[datetime | None]
    is_sold_here: Mapped[bool] = mapped_column(default=True)


class StockMovement(BusinessRecord):
    """An append-only change of stock. `ref_id` is the id of the document that caused it."""

    __tablename__ = "stock_movements"
    __table_args__ = (Index(None, "item_id", "store_id", "at", "id"),)

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
    delta: Mapped[QuantityColumn]
    kind: Mapped[StockMovementKind]
    ref_id: Mapped[UUID]
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    reason: Mapped[str | None]
    at: Mapped[datetime]


class StockAdjustment(IdempotentRecord):
    __tablename__ = "stock_adjustments"
    __table_args__ = (UniqueConstraint("business_id", "client_id"),)

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))
    delta: Mapped[QuantityColumn]
    reason: Mapped[str]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    at: Mapped[datetime]
