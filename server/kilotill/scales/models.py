from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from kilotill.core.dates import get_now
from kilotill.core.models import Base, BusinessRecord, MoneyColumn, QuantityColumn
from kilotill.sales.models import SaleMethod


class ScaleTicketStatus(StrEnum):
    MATCHED = "matched"
    UNMATCHED = "unmatched"
    DISMISSED = "dismissed"
    # The store scans scale labels and has no payment point yet.
    HELD = "held"
    # The payment point is the counter, so the scanned label is the sale.
    KEPT = "kept"


class TimePrecision(StrEnum):
    MINUTE = "minute"
    SECOND = "second"
    MICROSECOND = "microsecond"


class ScaleKey(BusinessRecord):
    """A credential that can only send one store's tickets."""

    __tablename__ = "scale_keys"

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), index=True)
    name: Mapped[str]
    secret_hash: Mapped[str] = mapped_column(unique=True)
    secret_suffix: Mapped[str]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    last_used_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]


class ScaleTicket(BusinessRecord):
    """A weighing as its scale reported it. Its `id` is also the client id of its sale."""

    __tablename__ = "scale_tickets"
    __table_args__ = (
        Index(None, "store_id", "plu", "weight_kg", "at"),
        Index(None, "business_id", "at", "id"),
        Index(None, "business_id", "status", "plu", postgresql_where=text("sale_id IS NULL")),
        CheckConstraint("(status = 'matched') = (sale_id IS NOT NULL)", name="matched_has_sale"),
    )

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    terminal_ref: Mapped[str]
    ticket_number: Mapped[str | None]
    plu: Mapped[int]
    weight_kg: Mapped[QuantityColumn]
    price: Mapped[MoneyColumn]
    total: Mapped[MoneyColumn]
    method: Mapped[SaleMethod | None]
    at: Mapped[datetime]
    time_precision: Mapped[TimePrecision] = mapped_column(server_default=TimePrecision.MINUTE)
    # The scale's clock was set to a later day, so the sale is at `received_at`.
    has_future_date: Mapped[bool] = mapped_column(server_default=false())
    received_at: Mapped[datetime]
    status: Mapped[ScaleTicketStatus]
    item_id: Mapped[UUID | None] = mapped_column(ForeignKey("items.id"))
    sale_id: Mapped[UUID | None] = mapped_column(ForeignKey("sales.id"))
    resolved_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    dismiss_reason: Mapped[str | None]


class LatestScaleTicket(Base):
    """The newest ticket per terminal and PLU, so that no screen has to scan every ticket."""

    __tablename__ = "latest_scale_tickets"

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    terminal_key: Mapped[str] = mapped_column(primary_key=True)
    plu: Mapped[int] = mapped_column(primary_key=True)
    ticket_id: Mapped[UUID] = mapped_column(ForeignKey("scale_tickets.id"))
    at: Mapped[datetime]
