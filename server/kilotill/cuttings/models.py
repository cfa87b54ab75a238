from datetime import datetime
from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kilotill.core.models import Base, IdempotentRecord, MoneyColumn, QuantityColumn
from kilotill.core.money import ZERO, calculate_line_total
from kilotill.items.models import ItemReference
from kilotill.members.models import Member


class CuttingStatus(StrEnum):
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"


class CuttingLine(ItemReference, Base):
    """A cut. `cost_share` is its part of the input's cost, and `cost` that part per kg."""

    __tablename__ = "cutting_lines"
    __table_args__ = (
        UniqueConstraint("item_id", "cutting_id"),
        CheckConstraint("quantity > 0", name="quantity_positive"),
    )

    cutting_id: Mapped[UUID] = mapped_column(ForeignKey("cuttings.id"), primary_key=True)
    line_index: Mapped[int] = mapped_column(primary_key=True)
    quantity: Mapped[QuantityColumn]
    price: Mapped[MoneyColumn]
    cost_share: Mapped[MoneyColumn]
    cost: Mapped[MoneyColumn]
    previous_cost: Mapped[MoneyColumn]
    previous_cost_source_id: Mapped[UUID | None]

    @property
    def sales_value(self) -> Decimal:
        return calculate_line_total(self.quantity, self.price)


class Cutting(ItemReference, IdempotentRecord):
    """The division of `quantity` kg of an item, at `cost` per kg, into cuts."""

    __tablename__ = "cuttings"
    __table_args__ = (
        UniqueConstraint("business_id", "client_id"),
        Index(None, "business_id", "at", "id"),
        Index(None, "store_id", "at", "id"),
        Index(None, "item_id", "at"),
        CheckConstraint("quantity > 0", name="quantity_positive"),
    )

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    quantity: Mapped[QuantityColumn]
    cost: Mapped[MoneyColumn]
    status: Mapped[CuttingStatus]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    at: Mapped[datetime]
    cancelled_at: Mapped[datetime | None]
    cancel_reason: Mapped[str | None]

    member: Mapped[Member] = relationship(lazy="raise")
    lines: Mapped[list[CuttingLine]] = relationship(lazy="raise", order_by=CuttingLine.line_index)

    @property
    def member_name(self) -> str:
        return self.member.name

    @property
    def total_cost(self) -> Decimal:
        return calculate_line_total(self.quantity, self.cost)

    @property
    def output_quantity(self) -> Decimal:
        return sum((line.quantity for line in self.lines), ZERO)

    @property
    def loss_quantity(self) -> Decimal:
        return self.quantity - self.output_quantity

    @property
    def yield_percent(self) -> Decimal:
        return (100 * self.output_quantity / self.quantity).quantize(Decimal("0.1"), ROUND_HALF_UP)

    @property
    def sales_value(self) -> Decimal:
        return sum((line.sales_value for line in self.lines), ZERO)

    @property
    def gross_profit(self) -> Decimal:
        return self.sales_value - self.total_cost
