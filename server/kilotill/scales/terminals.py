"""What each of a store's scales last sent, and where its prices differ from the items'."""

from datetime import timedelta
from typing import Any

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from kilotill.core.pagination import PageQuery, RecordPage, fetch_page
from kilotill.items.models import Item
from kilotill.scales.models import LatestScaleTicket, ScaleTicket
from kilotill.scales.queries import ITEM_HAS_TICKET_PLU
from kilotill.stores.models import Store

MAX_TERMINAL_COUNT = 50
# Measured back from the store's newest ticket, so that a retired scale drops out.
PRICE_COMPARISON_PERIOD = timedelta(days=30)


async def list_latest_tickets(db: AsyncSession, *, store: Store) -> list[ScaleTicket]:
    """Return each terminal's last ticket, the newest first."""
    ticket_ids = (
        select(LatestScaleTicket.ticket_id)
        .ext(distinct_on(LatestScaleTicket.terminal_key))
        .where(LatestScaleTicket.store_id == store.id)
        .order_by(LatestScaleTicket.terminal_key, LatestScaleTicket.at.desc())
    )
    tickets = await db.scalars(
        select(ScaleTicket)
        .where(ScaleTicket.id.in_(ticket_ids))
        .order_by(ScaleTicket.at.desc())
        .limit(MAX_TERMINAL_COUNT)
    )
    return list(tickets)


async def list_price_differences(
    db: AsyncSession, *, store: Store, query: PageQuery
) -> RecordPage[Any]:
    sort_columns = (Item.search_name, Item.id, LatestScaleTicket.terminal_key)
    return await fetch_page(db, _select_differences(store), query=query, sort_columns=sort_columns)


async def count_price_differences(db: AsyncSession, *, store: Store) -> int:
    return await db.scalar(_select_differences(store).with_only_columns(func.count())) or 0


def _select_differences(store: Store) -> Select[Any]:
    is_in_store = LatestScaleTicket.store_id == store.id
    newest_at = select(func.max(LatestScaleTicket.at)).where(is_in_store).correlate(None)
    difference = Bundle[Any](
        "difference",
        LatestScaleTicket.ticket_id,
        ScaleTicket.terminal_ref,
        ScaleTicket.at,
        ScaleTicket.plu,
        ScaleTicket.price.label("scale_price"),
        Item.id.label("item_id"),
        Item.name,
        Item.unit,
        Item.price,
    )
    return (
        select(difference)
        .select_from(LatestScaleTicket)
        .join(ScaleTicket, ScaleTicket.id == LatestScaleTicket.ticket_id)
        .join(Item, ITEM_HAS_TICKET_PLU)
        .where(
            is_in_store,
            ScaleTicket.price != Item.price,
            LatestScaleTicket.at >= newest_at.scalar_subquery() - PRICE_COMPARISON_PERIOD,
        )
    )
