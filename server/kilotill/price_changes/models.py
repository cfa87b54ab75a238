from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kilotill.core.models import Base, IdempotentRecord, MoneyColumn
from kilotill.members.models import Member


class PriceChange(IdempotentRecord):
    __tablename__ = "price_changes"
    __table_args__ = (
        UniqueConstraint("business_id", "client_id"),
        Index(None, "business_id", "at", "id"),
        CheckConstraint("(undone_at IS NULL) = (undone_by IS NULL)", name="undo_has_author"),
    )

    item_count: Mapped[int]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    at: Mapped[datetime]
    undone_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    undone_at: Mapped[datetime | None]

    author: Mapped[Member] = relationship(foreign_keys=created_by, lazy="raise")

    @property
    def created_by_name(self) -> str:
        return self.author.name


class PriceChangeLine(Base):
    __tablename__ = "price_change_lines"
    __table_args__ = (CheckConstraint("new_price <> old_price", name="price_differs"),)

    price_change_id: Mapped[UUID] = mapped_column(ForeignKey("price_changes.id"), primary_key=True)
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"), primary_key=True)
    old_price: Mapped[MoneyColumn]
    new_price: Mapped[MoneyColumn]
