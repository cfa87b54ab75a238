from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kilotill.core.models import BusinessRecord
from kilotill.members.models import Member


class ReviewKind(StrEnum):
    REJECTED_ENTRY = "rejectedEntry"
    PRICE_DIFFERENCE = "priceDifference"
    TOTAL_MISMATCH = "totalMismatch"
    LATE_SALE = "lateSale"
    CLOCK_OFFSET = "clockOffset"


class ReviewStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DISCARDED = "discarded"


class ReviewItem(BusinessRecord):
    """Something that happened and needs an owner's decision."""

    __tablename__ = "review_items"
    __table_args__ = (
        UniqueConstraint("member_id", "client_id"),
        Index(None, "business_id", "at", "id", postgresql_where=text("status = 'pending'")),
    )

    kind: Mapped[ReviewKind]
    status: Mapped[ReviewStatus] = mapped_column(default=ReviewStatus.PENDING)
    # The explanation by language, with the values of that moment.
    messages: Mapped[dict[str, str]] = mapped_column(JSONB)
    at: Mapped[datetime]
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    sale_id: Mapped[UUID | None] = mapped_column(ForeignKey("sales.id"))
    cash_session_id: Mapped[UUID | None] = mapped_column(ForeignKey("cash_sessions.id"))
    # A rejected queue entry as it was sent. It is text, because JSONB refuses some valid JSON.
    client_id: Mapped[UUID | None]
    entry_json: Mapped[str | None]
    error_code: Mapped[str | None]
    resolved_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    resolved_at: Mapped[datetime | None]

    member: Mapped[Member | None] = relationship(foreign_keys=member_id, lazy="raise")
