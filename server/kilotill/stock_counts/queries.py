from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from kilotill.core.database import get_record
from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.items.models import Item
from kilotill.items.service import build_search_condition
from kilotill.members.models import Member
from kilotill.stock.expressions import (
    IS_SOLD_HERE,
    STOCK_QUANTITY,
    build_level_join,
    build_past_quantity,
)
from kilotill.stock.models import StockLevel
from kilotill.stock_counts.models import StockCount, StockCountLine
from kilotill.stock_counts.schemas import (
    StockCountDetail,
    StockCountLineListQuery,
    StockCountListQuery,
)
from kilotill.stores.service import get_store

IS_COUNTED = StockCountLine.item_id.is_not(None)
# Until confirmation stores them, the delta and the cost follow late movements and cost changes.
LINE_DELTA = func.coalesce(
    StockCountLine.delta, StockCountLine.quantity - build_past_quantity(StockCountLine.counted_at)
)
LINE_VALUE = func.round(LINE_DELTA * func.coalesce(StockCountLine.cost, Item.cost), 2)

COUNT_ROW = Bundle[Any](
    "count_row",
    StockCount.id,
    StockCount.store_id,
    StockCount.category_id,
    StockCount.category_name,
    StockCount.status,
    StockCount.started_at,
    StockCount.closed_at,
    select(Member.name).where(Member.id == StockCount.started_by).label("started_by_name"),
    select(func.count())
    .where(StockCountLine.stock_count_id == StockCount.id)
    .label("counted_item_count"),
    select(func.sum(func.round(StockCountLine.delta * StockCountLine.cost, 2)))
    .where(StockCountLine.stock_count_id == StockCount.id)
    .label("variance_value"),
)
COUNT_TOTALS = Bundle[Any](
    "count_totals",
    func.count().label("item_count"),
    func.coalesce(func.sum(func.least(LINE_VALUE, 0)), 0).label("shortage_value"),
    func.coalesce(func.sum(func.greatest(LINE_VALUE, 0)), 0).label("surplus_value"),
)
LINE_ROW = Bundle[Any](
    "line_row",
    Item.id.label("item_id"),
    Item.name,
    Item.unit,
    StockCountLine.quantity,
    StockCountLine.counted_at,
    (StockCountLine.quantity - LINE_DELTA).label("expected_quantity"),
    LINE_DELTA.label("delta"),
    LINE_VALUE.label("variance_value"),
)


async def get_stock_count(
    db: AsyncSession, *, business_id: UUID, stock_count_id: UUID
) -> StockCount:
    return await get_record(db, StockCount, business_id=business_id, record_id=stock_count_id)


async def list_stock_counts(
    db: AsyncSession, *, business_id: UUID, query: StockCountListQuery
) -> RecordPage[Any]:
    statement = select(COUNT_ROW).where(StockCount.business_id == business_id)
    if query.store_id:
        await get_store(db, business_id=business_id, store_id=query.store_id)
        statement = statement.where(StockCount.store_id == query.store_id)
    return await fetch_page(
        db,
        statement,
        query=query,
        sort_columns=[StockCount.started_at, StockCount.id],
        is_descending=True,
    )


async def get_count_detail(db: AsyncSession, *, count: StockCount) -> StockCountDetail:
    row = (await db.scalars(select(COUNT_ROW).where(StockCount.id == count.id))).one()
    totals = (await db.scalars(_select_count_items(COUNT_TOTALS, count))).one()
    variance_value = totals.shortage_value + totals.surplus_value
    return StockCountDetail.model_validate(
        {**row._asdict(), **totals._asdict(), "variance_value": variance_value}
    )


async def list_count_lines(
    db: AsyncSession, *, count: StockCount, query: StockCountLineListQuery
) -> RecordPage[Any]:
    statement = _select_count_items(LINE_ROW, count).where(build_search_condition(query.search))
    if query.is_counted is not None:
        statement = statement.where(IS_COUNTED if query.is_counted else ~IS_COUNTED)
    return await fetch_page(db, statement, query=query, sort_columns=[Item.search_name, Item.id])


def _select_count_items(columns: Bundle[Any], count: StockCount) -> Select[Any]:
    """Select the counted items, and those of the category that the store sells or has stock of."""
    is_in_scope = and_(Item.active, or_(IS_SOLD_HERE, STOCK_QUANTITY != 0))
    is_candidate = Item.business_id == count.business_id
    if count.category_id:
        is_in_scope &= Item.category_id == count.category_id
        # A condition on items alone lets PostgreSQL discard other categories before the joins.
        counted_ids = (
            select(StockCountLine.item_id).filter_by(stock_count_id=count.id).correlate(None)
        )
        is_candidate &= or_(Item.category_id == count.category_id, Item.id.in_(counted_ids))
    return (
        select(columns)
        .select_from(Item)
        .outerjoin(StockLevel, build_level_join(count.store_id))
        .outerjoin(
            StockCountLine,
            and_(StockCountLine.item_id == Item.id, StockCountLine.stock_count_id == count.id),
        )
        .where(is_candidate, or_(IS_COUNTED, is_in_scope))
    )
