from uuid import UUID

from kilotill.core.pagination import PageQuery
from kilotill.core.schemas import Quantity, Schema
from kilotill.items.models import ItemUnit


class StockListQuery(PageQuery):
    store_id: UUID
    is_low: bool | None = None


class StockRow(Schema):
    item_id: UUID
    name: str
    unit: ItemUnit
    quantity: Quantity
    min_stock: Quantity
    is_low: bool
    is_negative: bool
