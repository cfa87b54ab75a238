from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kilotill.core.models import IdempotentRecord, MoneyColumn, QuantityColumn
from kilotill.items.models import ItemReference
from kilotill.members.models import Member


class WasteReason(StrEnum):
    SPOILED = "spoiled"
    TRIM = "trim"
    EXPIRED = "expired"
    OTHER = "other"
    TRANSFER_SHORTFALL = "transferShortfall"


class WasteRecord(ItemReference, IdempotentRecord):
    """Stock that was lost. `value` is its cost at that time. Cancelled rows count in no total."""

    __tablename__ = "waste_records"
    __table_args__ = (
        UniqueConstraint("business_id", "client_id"),
        Index(None, "business_id", "at", "id"),
        Index(None, "store_id", "at", "id"),
        CheckConstraint("quantity > 0", name="quantity_positive"),
    )

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    quantity: Mapped[QuantityColumn]
    value: Mapped[MoneyColumn]
    reason: Mapped[WasteReason]
    note: Mapped[str | None]
    transfer_id: Mapped[UUID | None] = mapped_column(ForeignKey("transfers.id"), index=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    at: Mapped[datetime]
    cancelled_at: Mapped[datetime | None]
    cancel_reason: Mapped[str | None]

    member: Mapped[Member] = relationship(lazy="raise")

    @property
    def member_name(self) -> str:
        return self.member.name
