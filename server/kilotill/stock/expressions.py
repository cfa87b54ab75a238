"""SQL expressions for a query of items that outer-joins their stock levels."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select

from kilotill.items.models import Item
from kilotill.stock.models import StockLevel, StockMovement

STOCK_QUANTITY = func.coalesce(StockLevel.quantity, 0)
IS_SOLD_HERE = StockLevel.is_sold_here.is_not(False)
IS_LOW_STOCK = and_(Item.min_stock >= STOCK_QUANTITY, IS_SOLD_HERE)
IS_NEGATIVE_STOCK = STOCK_QUANTITY < 0
# A negative quantity is a recording error, so it does not reduce the value of other items.
STOCK_VALUE = func.round(func.greatest(STOCK_QUANTITY, 0) * Item.cost, 2)


def build_level_join(store_id: UUID) -> ColumnElement[bool]:
    return and_(StockLevel.item_id == Item.id, StockLevel.store_id == store_id)


def build_past_quantity(instant: SQLColumnExpression[datetime]) -> ColumnElement[Decimal]:
    """Build the level's quantity at `instant`: the current one without the later movements."""
    later_delta = (
        select(func.coalesce(func.sum(StockMovement.delta), 0))
        .where(
            StockMovement.item_id == StockLevel.item_id,
            StockMovement.store_id == StockLevel.store_id,
            StockMovement.at > instant,
        )
        .correlate_except(StockMovement)
    )
    return STOCK_QUANTITY - later_delta.scalar_subquery()
