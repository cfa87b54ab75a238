from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.items.models import Item
from kilotill.items.service import add_item_event, build_search_condition, get_item
from kilotill.stock.expressions import (
    IS_LOW_STOCK,
    IS_NEGATIVE_STOCK,
    IS_SOLD_HERE,
    STOCK_QUANTITY,
    STOCK_VALUE,
    build_level_join,
)
from kilotill.stock.models import StockLevel
from kilotill.stock.schemas import (
    ItemStockResponse,
    StockAvailabilityUpdate,
    StockListQuery,
    StockSummary,
)
from kilotill.stores.models import Store
from kilotill.stores.service import get_store, lock_store
from kilotill.transfers.models import Transfer, TransferLine, TransferStatus

LEVEL_COLUMNS = [
    STOCK_QUANTITY.label("quantity"),
    STOCK_VALUE.label("value"),
    IS_LOW_STOCK.label("is_low"),
    IS_NEGATIVE_STOCK.label("is_negative"),
    IS_SOLD_HERE.label("is_sold_here"),
]
STOCK_ROW = Bundle[Any](
    "stock_row", Item.id.label("item_id"), Item.name, Item.unit, Item.min_stock, *LEVEL_COLUMNS
)
STOCK_SUMMARY = Bundle[Any](
    "stock_summary",
    func.coalesce(func.sum(STOCK_VALUE), 0).label("value"),
    func.count().label("item_count"),
    func.count().filter(IS_LOW_STOCK).label("low_count"),
    func.count().filter(IS_NEGATIVE_STOCK).label("negative_count"),
    func.count().filter(~IS_SOLD_HERE).label("not_sold_count"),
)


async def list_stock(
    db: AsyncSession, *, business_id: UUID, query: StockListQuery
) -> RecordPage[Any]:
    """List every active item with its quantity in the store."""
    store = await get_store(db, business_id=business_id, store_id=query.store_id)
    statement = _select_store_items(STOCK_ROW, store).where(build_search_condition(query.search))
    for expected, condition in [
        (query.is_low, IS_LOW_STOCK),
        (query.is_negative, IS_NEGATIVE_STOCK),
        (query.is_sold_here, IS_SOLD_HERE),
    ]:
        if expected is not None:
            statement = statement.where(condition if expected else ~condition)
    return await fetch_page(db, statement, query=query, sort_columns=[Item.search_name, Item.id])


async def summarize_stock(db: AsyncSession, *, store: Store) -> StockSummary:
    return StockSummary.model_validate(await db.scalar(_select_store_items(STOCK_SUMMARY, store)))


async def count_low_stock_items(db: AsyncSession, *, store: Store) -> int:
    return (await summarize_stock(db, store=store)).low_count


async def get_item_stock(
    db: AsyncSession, *, business_id: UUID, item_id: UUID
) -> ItemStockResponse:
    """Return the item's level in each store of the business."""
    item = await get_item(db, business_id=business_id, item_id=item_id)
    incoming_quantity = (
        select(func.coalesce(func.sum(TransferLine.quantity), 0))
        .join(Transfer)
        .where(
            Transfer.to_store_id == Store.id,
            Transfer.status == TransferStatus.SENT,
            TransferLine.item_id == item_id,
        )
    )
    levels = await db.execute(
        select(
            Store.id.label("store_id"), incoming_quantity.label("incoming_quantity"), *LEVEL_COLUMNS
        )
        .select_from(Store)
        .join(Item, Item.id == item_id)
        .outerjoin(StockLevel, and_(StockLevel.item_id == Item.id, StockLevel.store_id == Store.id))
        .where(Store.business_id == business_id)
        .order_by(Store.created_at, Store.id)
    )
    return ItemStockResponse(
        item_id=item.id,
        name=item.name,
        unit=item.unit,
        cost=item.cost,
        min_stock=item.min_stock,
        levels=levels.all(),
    )


async def set_availability(
    db: AsyncSession, *, business_id: UUID, item_id: UUID, body: StockAvailabilityUpdate
) -> None:
    """Add the item to, or remove it from, a store's counter and low-stock count."""
    store = await lock_store(db, business_id=business_id, store_id=body.store_id)
    item = await get_item(db, business_id=business_id, item_id=item_id)
    await db.execute(
        insert(StockLevel)
        .values(store_id=store.id, item_id=item.id, quantity=0, is_sold_here=body.is_sold_here)
        .on_conflict_do_update(
            index_elements=[StockLevel.store_id, StockLevel.item_id],
            set_={"is_sold_here": body.is_sold_here},
        )
    )
    add_item_event(db, "item.updated", business_id=business_id, ids=[item.id])


def _select_store_items(columns: Bundle[Any], store: Store) -> Select[Any]:
    return (
        select(columns)
        .select_from(Item)
        .outerjoin(StockLevel, build_level_join(store.id))
        .where(Item.business_id == store.business_id, Item.active)
    )
