from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kilotill.core.errors import NotFoundError
from kilotill.core.money import calculate_line_total
from kilotill.core.pagination import PageQuery, RecordPage, fetch_page
from kilotill.core.translation import Language
from kilotill.items.models import Item, ItemUnit
from kilotill.items.service import get_items_by_id
from kilotill.review.models import ReviewItem, ReviewStatus
from kilotill.review.schemas import RejectedEntry, RejectedLine, ReviewItemResponse
from kilotill.sales.schemas import SaleLineInput
from kilotill.sync.entries import QueuedEntry, QueuedSale, deserialize_entry


async def get_review_items(
    db: AsyncSession, *, business_id: UUID, review_item_ids: Sequence[UUID]
) -> Sequence[ReviewItem]:
    """Return the items, oldest first."""
    result = await db.scalars(
        _select_items(business_id)
        .where(ReviewItem.id.in_(review_item_ids))
        .order_by(ReviewItem.at, ReviewItem.id)
    )
    review_items = result.all()
    if missing_ids := set(review_item_ids) - {item.id for item in review_items}:
        raise NotFoundError(table=ReviewItem.__tablename__, record_id=missing_ids.pop())
    return review_items


async def list_pending_items(
    db: AsyncSession, *, business_id: UUID, query: PageQuery
) -> RecordPage[ReviewItem]:
    statement = _select_items(business_id).where(ReviewItem.status == ReviewStatus.PENDING)
    return await fetch_page(db, statement, query=query, sort_columns=[ReviewItem.at, ReviewItem.id])


async def count_pending_items(db: AsyncSession, *, business_id: UUID) -> int:
    result = await db.execute(
        select(func.count()).where(
            ReviewItem.business_id == business_id, ReviewItem.status == ReviewStatus.PENDING
        )
    )
    return result.scalar_one()


async def describe_review_items(
    db: AsyncSession, *, business_id: UUID, review_items: Sequence[ReviewItem], language: Language
) -> list[ReviewItemResponse]:
    entries = [deserialize_entry(review_item.entry_json) for review_item in review_items]
    item_ids = {
        line.item_id
        for entry in entries
        if isinstance(entry, QueuedSale)
        for line in entry.payload.lines
    }
    items = await get_items_by_id(db, business_id=business_id, item_ids=item_ids)
    return [
        ReviewItemResponse(
            id=review_item.id,
            kind=review_item.kind,
            status=review_item.status,
            message=review_item.messages[language],
            at=review_item.at,
            member_id=review_item.member_id,
            member_name=review_item.member.name if review_item.member else None,
            sale_id=review_item.sale_id,
            cash_session_id=review_item.cash_session_id,
            entry=_describe_entry(entry, items=items) if entry else None,
        )
        for review_item, entry in zip(review_items, entries, strict=True)
    ]


def _select_items(business_id: UUID) -> Select[ReviewItem]:
    return (
        select(ReviewItem)
        .where(ReviewItem.business_id == business_id)
        .options(joinedload(ReviewItem.member))
    )


def _describe_entry(entry: QueuedEntry, *, items: Mapping[UUID, Item]) -> RejectedEntry:
    if not isinstance(entry, QueuedSale):
        return RejectedEntry(type=entry.type)
    lines = [_describe_line(line, item=items.get(line.item_id)) for line in entry.payload.lines]
    return RejectedEntry(type=entry.type, method=entry.payload.method, lines=lines)


def _describe_line(line: SaleLineInput, *, item: Item | None) -> RejectedLine:
    return RejectedLine(
        name=item.name if item else None,
        unit=item.unit if item else ItemUnit.UNIT,
        quantity=line.quantity,
        price=line.price,
        line_total=calculate_line_total(line.quantity, line.price),
    )
