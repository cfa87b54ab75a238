from uuid import UUID

from kilotill.core.schemas import Money, Schema, TaxRate
from kilotill.items.models import ItemUnit


class CatalogCategory(Schema):
    id: UUID
    name: str


class CatalogItem(Schema):
    id: UUID
    category_id: UUID
    name: str
    unit: ItemUnit
    price: Money
    tax_rate: TaxRate
    barcode: str | None
    plu: int | None
    is_low_stock: bool


class CatalogCustomer(Schema):
    id: UUID
    name: str
    available_credit: Money


class CatalogResponse(Schema):
    """What a store's counter needs. Phones store it, so it holds no costs."""

    store_id: UUID
    open_cash_session_id: UUID | None
    categories: list[CatalogCategory]
    items: list[CatalogItem]
    top_seller_ids: list[UUID]
    customers: list[CatalogCustomer]
