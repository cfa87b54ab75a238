from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kilotill.core.models import Base, BusinessRecord, MoneyColumn, QuantityColumn


class StockCountStatus(StrEnum):
    OPEN = "open"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"


class StockCount(BusinessRecord):
    """A count of one category in a store, or of every item if `category_id` is null."""

    __tablename__ = "stock_counts"
    __table_args__ = (
        Index(None, "business_id", "started_at", "id"),
        Index(None, "store_id", "started_at", "id"),
        Index(
            "uq_stock_counts_open_category",
            "store_id",
            "category_id",
            unique=True,
            postgresql_where=text("closed_at IS NULL"),
        ),
        Index(
            "uq_stock_counts_open_store",
            "store_id",
            unique=True,
            postgresql_where=text("closed_at IS NULL AND category_id IS NULL"),
        ),
        CheckConstraint("(closed_at IS NULL) = (status = 'open')", name="closed_unless_open"),
    )

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    # Not a foreign key: a category can be deleted, and its counts then keep `category_name`.
    category_id: Mapped[UUID | None]
    category_name: Mapped[str | None]
    status: Mapped[StockCountStatus]
    started_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    started_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]


class StockCountLine(Base):
    """A counted item. `delta` and `cost` are null until the count is confirmed."""

    __tablename__ = "stock_count_lines"
    __table_args__ = (CheckConstraint("quantity >= 0", name="quantity_not_negative"),)

    stock_count_id: Mapped[UUID] = mapped_column(ForeignKey("stock_counts.id"), primary_key=True)
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"), primary_key=True)
    quantity: Mapped[QuantityColumn]
    counted_at: Mapped[datetime]
    delta: Mapped[QuantityColumn | None]
    cost: Mapped[MoneyColumn | None]
