"""The review items that syncing creates. Each is unique by member and client id."""

from collections.abc import Collection, Mapping
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import Select, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.dates import get_now
from kilotill.core.errors import AppError
from kilotill.core.pagination import PageQuery, RecordPage, fetch_page
from kilotill.core.translation import Translation
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.members.models import Member
from kilotill.review.models import ReviewItem, ReviewKind, ReviewStatus
from kilotill.sync.batch import ReceivedBatch, ReceivedEntry
from kilotill.sync.entries import serialize_entry

MAX_CLOCK_OFFSET = timedelta(minutes=5)
CLOCK_OFFSET = Translation(
    en="This phone's clock was {minutes} min out. The times of what it sent were corrected.",
    es="El reloj de su teléfono tenía un desfase de {minutes} min. Se han corregido las horas.",
)


async def get_rejections(
    db: AsyncSession, *, member: Member, client_ids: Collection[UUID]
) -> dict[UUID | None, ReviewItem]:
    items = await db.scalars(_select_rejections(member).where(ReviewItem.client_id.in_(client_ids)))
    return {item.client_id: item for item in items}


async def list_pending_rejections(
    db: AsyncSession, *, member: Member, query: PageQuery
) -> RecordPage[ReviewItem]:
    statement = _select_rejections(member).where(ReviewItem.status == ReviewStatus.PENDING)
    return await fetch_page(db, statement, query=query, sort_columns=[ReviewItem.client_id])


async def save_rejections(
    db: AsyncSession, *, member: Member, errors: Mapping[ReceivedEntry, AppError]
) -> None:
    rows = [
        {
            "kind": ReviewKind.REJECTED_ENTRY,
            "client_id": entry.raw.client_id,
            "entry_json": serialize_entry(entry.raw),
            "error_code": error.code,
            "messages": error.user_message.format_texts(**error.parameters),
            "at": entry.occurred_at,
        }
        for entry, error in errors.items()
    ]
    await _insert_new_items(db, member=member, rows=rows)


async def mark_rejections_accepted(db: AsyncSession, *, item_ids: Collection[UUID]) -> None:
    """Close the rejections of entries that were since sent again in a valid form."""
    if item_ids:
        await db.execute(
            update(ReviewItem)
            .where(ReviewItem.id.in_(item_ids), ReviewItem.status == ReviewStatus.PENDING)
            .values(status=ReviewStatus.ACCEPTED, resolved_at=get_now())
        )


async def report_clock_offset(db: AsyncSession, *, member: Member, batch: ReceivedBatch) -> None:
    if batch.entries and abs(batch.clock_offset) > MAX_CLOCK_OFFSET:
        minutes = round(abs(batch.clock_offset) / timedelta(minutes=1))
        row = {
            "kind": ReviewKind.CLOCK_OFFSET,
            # Derived from the batch, so that sending it again reports nothing new.
            "client_id": uuid5(batch.entries[0].raw.client_id, ReviewKind.CLOCK_OFFSET),
            "messages": CLOCK_OFFSET.format_texts(minutes=minutes),
            "at": get_now(),
        }
        await _insert_new_items(db, member=member, rows=[row])


def _select_rejections(member: Member) -> Select[ReviewItem]:
    return select(ReviewItem).where(
        ReviewItem.member_id == member.id, ReviewItem.kind == ReviewKind.REJECTED_ENTRY
    )


async def _insert_new_items(
    db: AsyncSession, *, member: Member, rows: list[dict[str, Any]]
) -> None:
    if rows:
        await db.execute(
            insert(ReviewItem).on_conflict_do_nothing(),
            [{"business_id": member.business_id, "member_id": member.id, **row} for row in rows],
        )
        add_event(db, Event(type="review.created", business_id=member.business_id))
