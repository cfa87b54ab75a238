from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kilotill.core.models import Base, IdempotentRecord, MoneyColumn, QuantityColumn
from kilotill.core.money import ZERO
from kilotill.items.models import ItemReference
from kilotill.members.models import Member


class TransferStatus(StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    RECEIVED = "received"
    CANCELLED = "cancelled"


class TransferLine(ItemReference, Base):
    __tablename__ = "transfer_lines"
    __table_args__ = (
        UniqueConstraint("item_id", "transfer_id"),
        CheckConstraint("quantity > 0", name="quantity_positive"),
        CheckConstraint("received_quantity BETWEEN 0 AND quantity", name="received_within_sent"),
    )

    transfer_id: Mapped[UUID] = mapped_column(ForeignKey("transfers.id"), primary_key=True)
    line_index: Mapped[int] = mapped_column(primary_key=True)
    quantity: Mapped[QuantityColumn]
    received_quantity: Mapped[QuantityColumn | None]

    @property
    def shortfall(self) -> Decimal:
        return ZERO if self.received_quantity is None else self.quantity - self.received_quantity


class Transfer(IdempotentRecord):
    """Stock that moves between two stores. While `SENT`, it is in neither."""

    __tablename__ = "transfers"
    __table_args__ = (
        UniqueConstraint("business_id", "client_id"),
        Index(None, "business_id", "at", "id"),
        Index(None, "business_id", "status", "at", "id"),
        CheckConstraint("from_store_id <> to_store_id", name="stores_differ"),
    )

    from_store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    to_store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    status: Mapped[TransferStatus]
    shortfall_value: Mapped[MoneyColumn] = mapped_column(default=ZERO)
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    received_at: Mapped[datetime | None]
    cancelled_at: Mapped[datetime | None]
    cancel_reason: Mapped[str | None]

    creator: Mapped[Member] = relationship(lazy="raise")
    lines: Mapped[list[TransferLine]] = relationship(
        lazy="raise", order_by=TransferLine.line_index, cascade="all, delete-orphan"
    )

    @property
    def created_by_name(self) -> str:
        return self.creator.name

    @property
    def has_shortfall(self) -> bool:
        return any(line.shortfall for line in self.lines)
