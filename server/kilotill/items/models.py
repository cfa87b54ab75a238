from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import (
    Mapped,
    declared_attr,
    mapped_column,
    query_expression,
    relationship,
    validates,
)

from kilotill.core.models import (
    MoneyColumn,
    NamedRecord,
    OptionalIdempotentRecord,
    QuantityColumn,
    TaxRateColumn,
)


class ItemUnit(StrEnum):
    KG = "kg"
    UNIT = "unit"


class Item(NamedRecord, OptionalIdempotentRecord):
    __tablename__ = "items"
    __table_args__ = (
        Index(None, "business_id", "search_name", "id"),
        UniqueConstraint("business_id", "client_id"),
        Index("uq_items_plu", "business_id", "plu", unique=True, postgresql_where=text("active")),
        Index(
            "uq_items_barcode",
            "business_id",
            "barcode",
            unique=True,
            postgresql_where=text("active"),
        ),
        CheckConstraint("price >= 0.01", name="price_positive"),
    )

    category_id: Mapped[UUID] = mapped_column(ForeignKey("categories.id"), index=True)
    unit: Mapped[ItemUnit]
    price: Mapped[MoneyColumn]
    cost: Mapped[MoneyColumn]
    # The delivery note or cutting that set `cost`, or null if it was typed or imported.
    cost_source_id: Mapped[UUID | None]
    tax_rate: Mapped[TaxRateColumn]
    barcode: Mapped[str | None]
    plu: Mapped[int | None]
    min_stock: Mapped[QuantityColumn]
    active: Mapped[bool] = mapped_column(default=True)

    # Set only by queries that name a store.
    stock_quantity: Mapped[Decimal | None] = query_expression()
    is_sold_here: Mapped[bool | None] = query_expression()

    @validates("cost")
    def clear_cost_source(self, _key: str, cost: Decimal) -> Decimal:
        if cost != self.cost:
            self.cost_source_id = None
        return cost

    def set_cost(self, cost: Decimal, *, source_id: UUID | None) -> None:
        self.cost = cost
        self.cost_source_id = source_id


class ItemReference:
    """A mixin for rows that refer to an item and are shown with its name and unit."""

    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id"))

    @declared_attr
    @classmethod
    def item(cls) -> Mapped[Item]:
        return relationship(Item, lazy="raise")

    @property
    def name(self) -> str:
        return self.item.name

    @property
    def unit(self) -> ItemUnit:
        return self.item.unit
