from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, query_expression, validates

from kilotill.core.models import BusinessRecord, MoneyColumn, QuantityColumn, TaxRateColumn
from kilotill.core.text import normalize_search_text


class ItemUnit(StrEnum):
    KG = "kg"
    UNIT = "unit"


class Item(BusinessRecord):
    __tablename__ = "items"
    __table_args__ = (
        Index(None, "business_id", "search_name", "id"),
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
    name: Mapped[str]
    search_name: Mapped[str]
    unit: Mapped[ItemUnit]
    price: Mapped[MoneyColumn]
    cost: Mapped[MoneyColumn]
    tax_rate: Mapped[TaxRateColumn]
    barcode: Mapped[str | None]
    plu: Mapped[int | None]
    min_stock: Mapped[QuantityColumn]
    active: Mapped[bool] = mapped_column(default=True)

    # Set only by queries that name a store.
    stock_quantity: Mapped[Decimal | None] = query_expression()

    @validates("name")
    def update_search_name(self, _key: str, name: str) -> str:
        self.search_name = normalize_search_text(name)
        return name
