from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import CompoundSelect, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.database import get_record
from kilotill.core.errors import AppError
from kilotill.core.schemas import ErrorResponse
from kilotill.core.translation import Language
from kilotill.members.models import Member
from kilotill.review.clock_entries import check_clock_in_recorded
from kilotill.review.models import ReviewItem, ReviewStatus
from kilotill.sales.drafts import build_counter_draft
from kilotill.sales.models import Sale
from kilotill.sales.recording import record_sales
from kilotill.sync import rejections
from kilotill.sync.batch import ReceivedEntry, receive_batch
from kilotill.sync.entries import QueuedClockIn, QueuedClockOut, QueuedSale, serialize_entry
from kilotill.sync.errors import HandedOverError, MalformedEntryError
from kilotill.sync.schemas import QueueHandover, SyncRequest, SyncResult
from kilotill.time_entries.clocking import QueuedTime, record_clock_in, record_clock_out
from kilotill.time_entries.models import TimeEntry

Outcome = Sale | TimeEntry | ReviewItem | AppError


async def sync_entries(
    db: AsyncSession, *, member: Member, body: SyncRequest, language: Language
) -> list[SyncResult]:
    """Record the member's queued entries in order. A rejected one goes to Review."""
    batch = receive_batch(body)
    earlier_rejections = await rejections.get_rejections(
        db, member=member, client_ids=[entry.client_id for entry in body.entries]
    )
    # An unchanged entry that is already in Review is the owner's to decide.
    outcomes: dict[ReceivedEntry, Outcome] = {
        entry: item
        for entry in batch.entries
        if (item := earlier_rejections.get(entry.raw.client_id))
        and item.entry_json == serialize_entry(entry.raw)
    }
    # Sales and clock entries do not depend on each other, and stores are locked before members.
    new_entries = [entry for entry in batch.entries if entry not in outcomes]
    outcomes.update(await _record_sale_entries(db, member=member, entries=new_entries))
    for entry in new_entries:
        if entry.parsed is None:
            outcomes[entry] = MalformedEntryError(client_id=entry.raw.client_id)
    errors = {entry: error for entry, error in outcomes.items() if isinstance(error, AppError)}
    await rejections.save_rejections(db, member=member, errors=errors)
    for entry in new_entries:
        if isinstance(entry.parsed, QueuedClockIn | QueuedClockOut):
            outcomes[entry] = await _record_clock_entry(
                db, member=member, entry=entry, parsed=entry.parsed
            )

    recorded_ids = {
        entry.raw.client_id for entry in new_entries if not isinstance(outcomes[entry], AppError)
    }
    await rejections.mark_rejections_accepted(
        db,
        item_ids=[
            item.id for item in earlier_rejections.values() if item.client_id in recorded_ids
        ],
    )
    await rejections.report_device_clock(db, member=member, batch=batch)
    return [
        _build_result(entry.raw.client_id, outcomes[entry], language) for entry in batch.entries
    ]


async def hand_over_entries(db: AsyncSession, *, owner: Member, body: QueueHandover) -> None:
    """Put another member's queue in Review under their name, except what is already recorded."""
    author = await get_record(db, Member, business_id=owner.business_id, record_id=body.member_id)
    recorded_ids = await _find_recorded_client_ids(
        db, member=author, client_ids=[entry.client_id for entry in body.entries]
    )
    errors = {
        entry: HandedOverError(owner_name=owner.name)
        for entry in receive_batch(body).entries
        if entry.raw.client_id not in recorded_ids
    }
    await rejections.save_rejections(db, member=author, errors=errors)


async def _record_sale_entries(
    db: AsyncSession, *, member: Member, entries: Sequence[ReceivedEntry]
) -> dict[ReceivedEntry, Outcome]:
    drafts = {
        entry: build_counter_draft(
            entry.parsed.payload,
            member=member,
            occurred_at=entry.occurred_at,
            device_time=entry.parsed.device_time,
        )
        for entry in entries
        if isinstance(entry.parsed, QueuedSale)
    }
    outcomes = await record_sales(db, business_id=member.business_id, drafts=list(drafts.values()))
    return dict(zip(drafts, outcomes, strict=True))


async def _record_clock_entry(
    db: AsyncSession,
    *,
    member: Member,
    entry: ReceivedEntry,
    parsed: QueuedClockIn | QueuedClockOut,
) -> Outcome:
    """A rejection is saved at once, because it can affect the clock-out that follows it."""
    queued = QueuedTime(device_time=parsed.device_time, occurred_at=entry.occurred_at)
    try:
        if isinstance(parsed, QueuedClockIn):
            return await record_clock_in(db, member=member, body=parsed.payload, queued=queued)
        await check_clock_in_recorded(db, member=member, clock_out=entry.occurred_at)
        return await record_clock_out(
            db, member=member, client_id=entry.raw.client_id, queued=queued
        )
    except AppError as error:
        await rejections.save_rejections(db, member=member, errors={entry: error})
        return error


def _build_result(client_id: UUID, outcome: Outcome, language: Language) -> SyncResult:
    if isinstance(outcome, AppError):
        error = outcome.build_response(language)
    elif isinstance(outcome, ReviewItem) and outcome.status is not ReviewStatus.ACCEPTED:
        error = ErrorResponse(code=outcome.error_code, message=outcome.messages[language])
    else:
        ticket_number = outcome.ticket_number if isinstance(outcome, Sale) else None
        return SyncResult(client_id=client_id, status="accepted", ticket_number=ticket_number)
    return SyncResult(client_id=client_id, status="rejected", error=error)


async def _find_recorded_client_ids(
    db: AsyncSession, *, member: Member, client_ids: list[UUID]
) -> set[UUID | None]:
    statement: CompoundSelect[UUID | None] = union(
        select(Sale.client_id).where(
            Sale.business_id == member.business_id, Sale.client_id.in_(client_ids)
        ),
        select(TimeEntry.client_id).where(
            TimeEntry.business_id == member.business_id, TimeEntry.client_id.in_(client_ids)
        ),
        select(TimeEntry.clock_out_client_id).where(
            TimeEntry.member_id == member.id, TimeEntry.clock_out_client_id.in_(client_ids)
        ),
    )
    return set(await db.scalars(statement))
