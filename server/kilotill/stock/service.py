from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.items.models import Item
from kilotill.stock.expressions import (
    IS_LOW_STOCK,
    IS_NEGATIVE_STOCK,
    STOCK_QUANTITY,
    build_level_join,
)
from kilotill.stock.models import StockLevel
from kilotill.stock.schemas import StockListQuery
from kilotill.stores.models import Store
from kilotill.stores.service import get_store

STOCK_ROW = Bundle[Any](
    "stock_row",
    Item.id.label("item_id"),
    Item.name,
    Item.unit,
    Item.min_stock,
    STOCK_QUANTITY.label("quantity"),
    IS_LOW_STOCK.label("is_low"),
    IS_NEGATIVE_STOCK.label("is_negative"),
)


async def list_stock(
    db: AsyncSession, *, business_id: UUID, query: StockListQuery
) -> RecordPage[Any]:
    """List every active item with its quantity in the store."""
    await get_store(db, business_id=business_id, store_id=query.store_id)
    statement = (
        select(STOCK_ROW)
        .select_from(Item)
        .outerjoin(StockLevel, build_level_join(query.store_id))
        .where(Item.business_id == business_id, Item.active)
    )
    if query.is_low is not None:
        statement = statement.where(IS_LOW_STOCK if query.is_low else ~IS_LOW_STOCK)
    return await fetch_page(db, statement, query=query, sort_columns=[Item.search_name, Item.id])


async def count_low_stock_items(db: AsyncSession, *, store: Store) -> int:
    result = await db.execute(
        select(func.count())
        .select_from(Item)
        .outerjoin(StockLevel, build_level_join(store.id))
        .where(Item.business_id == store.business_id, Item.active, IS_LOW_STOCK)
    )
    return result.scalar_one()
