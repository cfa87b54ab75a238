"""SQL expressions for a query of items that outer-joins their stock levels."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func

from kilotill.items.models import Item
from kilotill.stock.models import StockLevel

STOCK_QUANTITY = func.coalesce(StockLevel.quantity, 0)
IS_LOW_STOCK = Item.min_stock >= STOCK_QUANTITY
IS_SOLD_HERE = StockLevel.is_sold_here.is_not(False)
IS_NEGATIVE_STOCK = STOCK_QUANTITY < 0


def build_level_join(store_id: UUID) -> ColumnElement[bool]:
    return and_(StockLevel.item_id == Item.id, StockLevel.store_id == store_id)
