from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from kilotill.core.database import get_record
from kilotill.core.pagination import PageQuery, RecordPage, fetch_page
from kilotill.items.models import Item
from kilotill.scales.models import ScaleTicket, ScaleTicketStatus
from kilotill.scales.schemas import ScaleTicketListQuery
from kilotill.stores.models import Store
from kilotill.stores.service import get_store


def build_status_condition(status: ScaleTicketStatus) -> ColumnElement[bool]:
    """Match `status` in a form that can use the partial index of tickets without a sale."""
    if status is ScaleTicketStatus.MATCHED:
        return ScaleTicket.status == status
    return and_(ScaleTicket.status == status, ScaleTicket.sale_id.is_(None))


IS_UNMATCHED = build_status_condition(ScaleTicketStatus.UNMATCHED)
IS_HELD = build_status_condition(ScaleTicketStatus.HELD)
ITEM_HAS_TICKET_PLU = and_(
    Item.business_id == ScaleTicket.business_id, Item.plu == ScaleTicket.plu, Item.active
)


async def get_ticket(db: AsyncSession, *, business_id: UUID, ticket_id: UUID) -> ScaleTicket:
    return await get_record(db, ScaleTicket, business_id=business_id, record_id=ticket_id)


async def list_tickets(
    db: AsyncSession, *, business_id: UUID, query: ScaleTicketListQuery
) -> RecordPage[ScaleTicket]:
    statement = select(ScaleTicket).where(ScaleTicket.business_id == business_id)
    if query.status:
        statement = statement.where(build_status_condition(query.status))
    if query.plu:
        statement = statement.where(ScaleTicket.plu == query.plu)
    if query.store_id:
        await get_store(db, business_id=business_id, store_id=query.store_id)
        statement = statement.where(ScaleTicket.store_id == query.store_id)
    sort_columns = (ScaleTicket.at, ScaleTicket.id)
    return await fetch_page(
        db, statement, query=query, sort_columns=sort_columns, is_descending=True
    )


async def count_unmatched_tickets(
    db: AsyncSession, *, business_id: UUID, store_id: UUID | None = None
) -> int:
    return await _count_tickets(db, IS_UNMATCHED, business_id=business_id, store_id=store_id)


async def count_held_tickets(
    db: AsyncSession, *, business_id: UUID, store_id: UUID | None = None
) -> int:
    """Count the tickets that await their store's payment point."""
    return await _count_tickets(db, IS_HELD, business_id=business_id, store_id=store_id)


async def list_unmatched_plus(db: AsyncSession, *, store_id: UUID) -> list[int]:
    business_id = select(Store.business_id).where(Store.id == store_id).scalar_subquery()
    plus = await db.scalars(
        select(ScaleTicket.plu)
        .where(
            ScaleTicket.business_id == business_id, ScaleTicket.store_id == store_id, IS_UNMATCHED
        )
        .distinct()
        .order_by(ScaleTicket.plu)
    )
    return list(plus)


async def list_unmatched_ids(db: AsyncSession, *, business_id: UUID, plu: int) -> list[UUID]:
    return await _list_ids(db, IS_UNMATCHED & (ScaleTicket.plu == plu), business_id=business_id)


async def list_held_ids(db: AsyncSession, *, store: Store) -> list[UUID]:
    condition = IS_HELD & (ScaleTicket.store_id == store.id)
    return await _list_ids(db, condition, business_id=store.business_id)


async def list_unmatched_groups(
    db: AsyncSession, *, business_id: UUID, query: PageQuery
) -> RecordPage[Any]:
    """List the unmatched tickets of every store by PLU, since a PLU names one item in all."""
    newest_first = (ScaleTicket.at.desc(), ScaleTicket.id)
    is_weighed = ScaleTicket.weight_kg % 1 != 0
    group = Bundle[Any](
        "group",
        ScaleTicket.plu,
        func.count().label("ticket_count"),
        func.sum(ScaleTicket.total).label("total"),
        func.array_agg(aggregate_order_by(ScaleTicket.id, *newest_first))[1].label(
            "latest_ticket_id"
        ),
        func.array_agg(aggregate_order_by(ScaleTicket.price, *newest_first))[1].label(
            "latest_price"
        ),
        func.max(ScaleTicket.at).label("latest_at"),
        Item.id.label("item_id"),
        Item.name.label("item_name"),
        Item.unit.label("item_unit"),
        func.count().filter(is_weighed).label("weighed_ticket_count"),
    )
    statement = (
        select(group)
        .select_from(ScaleTicket)
        .outerjoin(Item, ITEM_HAS_TICKET_PLU)
        .where(ScaleTicket.business_id == business_id, IS_UNMATCHED)
        .group_by(ScaleTicket.plu, Item.id)
    )
    return await fetch_page(db, statement, query=query, sort_columns=[ScaleTicket.plu])


async def list_held_stores(
    db: AsyncSession, *, business_id: UUID, query: PageQuery
) -> RecordPage[Any]:
    store = Bundle[Any](
        "store", Store.id, Store.name, Store.payment_point, func.count().label("ticket_count")
    )
    statement = (
        select(store)
        .join(ScaleTicket, ScaleTicket.store_id == Store.id)
        .where(ScaleTicket.business_id == business_id, IS_HELD)
        .group_by(Store.id)
    )
    return await fetch_page(db, statement, query=query, sort_columns=[Store.created_at, Store.id])


async def _count_tickets(
    db: AsyncSession, condition: ColumnElement[bool], *, business_id: UUID, store_id: UUID | None
) -> int:
    statement = select(func.count()).where(ScaleTicket.business_id == business_id, condition)
    if store_id:
        statement = statement.where(ScaleTicket.store_id == store_id)
    return await db.scalar(statement) or 0


async def _list_ids(
    db: AsyncSession, condition: ColumnElement[bool], *, business_id: UUID
) -> list[UUID]:
    statement = select(ScaleTicket.id).where(ScaleTicket.business_id == business_id, condition)
    return list(await db.scalars(statement.order_by(ScaleTicket.at)))
