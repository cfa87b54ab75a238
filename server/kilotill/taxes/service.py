from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from kilotill.core.pagination import PageQuery, RecordPage, fetch_page
from kilotill.items.models import Item
from kilotill.items.service import add_item_event, lock_items
from kilotill.taxes.schemas import TaxRateReplacement


async def list_tax_rates(
    db: AsyncSession, *, business_id: UUID, query: PageQuery
) -> RecordPage[Any]:
    """List the tax rates of active items, each with its number of items."""
    statement = (
        select(Bundle[Any]("usage", Item.tax_rate.label("rate"), func.count().label("item_count")))
        .where(Item.business_id == business_id, Item.active)
        .group_by(Item.tax_rate)
    )
    return await fetch_page(db, statement, query=query, sort_columns=[Item.tax_rate])


async def replace_tax_rate(
    db: AsyncSession, *, business_id: UUID, body: TaxRateReplacement
) -> None:
    """Move every item from `old_rate` to `new_rate`. Recorded sales keep their rate."""
    items = await lock_items(db, business_id=business_id, condition=Item.tax_rate == body.old_rate)
    for item in items:
        item.tax_rate = body.new_rate
    add_item_event(db, "item.updated", business_id=business_id, ids=[item.id for item in items])
