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
from kilotill.sync.batch import MAX_CLOCK_OFFSET, ReceivedBatch, ReceivedEntry
from kilotill.sync.entries import serialize_entry

CLOCK_OFFSET = Translation(
    en="Their phone's clock was {minutes} min out. The times were corrected.",
    es="Su teléfono tenía un desfase de {minutes} min. Se han corregido las horas.",
)
CLOCK_CHANGE = Translation(
    en="Their phone's clock was changed. Entries with an impossible time count at this time.",
    es="El reloj de su teléfono cambió. Los registros con una hora imposible cuentan a esta hora.",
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


async def report_device_clock(db: AsyncSession, *, member: Member, batch: ReceivedBatch) -> None:
    """Report a changed or wrong clock, unless the same report on `member` is still pending."""
    if any(entry.has_invalid_time for entry in batch.entries):
        error_code, messages = "clock_change", CLOCK_CHANGE.format_texts()
    elif batch.entries and abs(batch.clock_offset) > MAX_CLOCK_OFFSET:
        minutes = round(abs(batch.clock_offset) / timedelta(minutes=1))
        error_code, messages = "clock_offset", CLOCK_OFFSET.format_texts(minutes=minutes)
    else:
        return

    pending_report = select(ReviewItem.id).where(
        ReviewItem.member_id == member.id,
        ReviewItem.status == ReviewStatus.PENDING,
        ReviewItem.error_code == error_code,
    )
    if await db.scalar(pending_report.limit(1)) is None:
        row = {
            "kind": ReviewKind.CLOCK_OFFSET,
            # Derived from the batch, so that sending it again reports nothing new.
            "client_id": uuid5(batch.entries[0].raw.client_id, ReviewKind.CLOCK_OFFSET),
            "error_code": error_code,
            "messages": messages,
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
