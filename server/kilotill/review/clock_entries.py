"""Fitting a rejected clock-in or clock-out into a member's time entries without an overlap."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.dates import get_now
from kilotill.members.models import Member
from kilotill.review.errors import (
    ClockInPendingError,
    EarlierClockEntryPendingError,
    FlaggedEntryPendingError,
)
from kilotill.review.models import ReviewItem, ReviewStatus
from kilotill.sync.entries import QueuedClockIn, QueuedClockOut, deserialize_entry
from kilotill.time_entries import clocking, errors
from kilotill.time_entries.flags import build_flagged_condition
from kilotill.time_entries.models import (
    MAX_UNREVIEWED_MINUTES,
    TimeEntry,
    TimeEntryEdit,
    TimeEntrySource,
)

# A clock-out later than this after a clock-in cannot belong to that shift.
MAX_SHIFT_DURATION = timedelta(minutes=MAX_UNREVIEWED_MINUTES)


async def check_clock_in_recorded(db: AsyncSession, *, member: Member, clock_out: datetime) -> None:
    """Refuse a clock-out that would end a forgotten entry while its own clock-in is in Review."""
    await clocking.lock_member(db, member_id=member.id)
    latest_entry = await clocking.find_latest_entry(db, member_id=member.id)
    if (
        latest_entry
        and latest_entry.clock_out is None
        and clock_out - latest_entry.clock_in > MAX_SHIFT_DURATION
        and await _has_pending_clock_entry(
            db, member=member, condition=ReviewItem.at.between(latest_entry.clock_in, clock_out)
        )
    ):
        raise ClockInPendingError(member_id=member.id)


async def force_clock_entry(
    db: AsyncSession,
    *,
    editor: Member,
    member: Member,
    entry: QueuedClockIn | QueuedClockOut,
    instant: datetime,
    reason: str,
) -> None:
    """Record the entry normally if that is now possible, and otherwise as an owner's edit."""
    # A clock-out accepted before its clock-in would lengthen the previous shift.
    if await _has_pending_clock_entry(db, member=member, condition=ReviewItem.at < instant):
        raise EarlierClockEntryPendingError(name=member.name)
    queued = clocking.QueuedTime(device_time=entry.device_time, occurred_at=instant)
    edit = TimeEntryEdit(
        business_id=member.business_id, editor_id=editor.id, reason=reason, at=get_now()
    )
    if isinstance(entry, QueuedClockIn):
        try:
            await clocking.record_clock_in(db, member=member, body=entry.payload, queued=queued)
        except (errors.AlreadyClockedInError, errors.TimeEntryOverlapError):
            await _fill_gap(db, member=member, entry=entry, instant=instant, edit=edit)
    else:
        try:
            client_id = entry.payload.client_id
            await clocking.record_clock_out(db, member=member, client_id=client_id, queued=queued)
        except errors.NotClockedInError:
            await _move_clock_out(db, member=member, instant=instant, edit=edit)


async def _has_pending_clock_entry(
    db: AsyncSession, *, member: Member, condition: ColumnElement[bool]
) -> bool:
    entries = await db.scalars(
        select(ReviewItem.entry_json).where(
            ReviewItem.member_id == member.id, ReviewItem.status == ReviewStatus.PENDING, condition
        )
    )
    return any(
        isinstance(deserialize_entry(entry_json), QueuedClockIn | QueuedClockOut)
        for entry_json in entries
    )


async def _fill_gap(
    db: AsyncSession,
    *,
    member: Member,
    entry: QueuedClockIn,
    instant: datetime,
    edit: TimeEntryEdit,
) -> None:
    """Count the time from `instant` to the next entry, unless an entry already covers it."""
    previous = await _find_previous_entry(db, member=member, instant=instant)
    if previous and (previous.clock_out is None or previous.clock_out > instant):
        # A flagged entry will probably be shortened, which would leave `instant` uncovered.
        if await db.scalar(select(build_flagged_condition()).where(TimeEntry.id == previous.id)):
            raise FlaggedEntryPendingError(name=member.name)
        return
    next_clock_in = await db.scalar(
        select(TimeEntry.clock_in)
        .where(TimeEntry.member_id == member.id, TimeEntry.clock_in > instant)
        .order_by(TimeEntry.clock_in)
        .limit(1)
    )
    time_entry = TimeEntry(
        business_id=member.business_id,
        client_id=entry.payload.client_id,
        request_hash=entry.payload.calculate_hash(member.id),
        member_id=member.id,
        store_id=entry.payload.store_id,
        clock_in=instant,
        clock_out=next_clock_in,
        source=TimeEntrySource.QUEUED,
        device_clock_in=entry.device_time,
    )
    await _save_edit(db, time_entry=time_entry, edit=edit)


async def _move_clock_out(
    db: AsyncSession, *, member: Member, instant: datetime, edit: TimeEntryEdit
) -> None:
    time_entry = await _find_previous_entry(db, member=member, instant=instant)
    if time_entry is None or instant - time_entry.clock_in > MAX_SHIFT_DURATION:
        raise errors.NotClockedInError(name=member.name)
    edit.old_clock_in, edit.old_clock_out = time_entry.clock_in, time_entry.clock_out
    edit.old_store_id = time_entry.store_id
    time_entry.clock_out = instant
    await _save_edit(db, time_entry=time_entry, edit=edit)


async def _find_previous_entry(
    db: AsyncSession, *, member: Member, instant: datetime
) -> TimeEntry | None:
    entries = await db.scalars(
        select(TimeEntry)
        .where(TimeEntry.member_id == member.id, TimeEntry.clock_in <= instant)
        .order_by(TimeEntry.clock_in.desc())
        .limit(1)
    )
    return entries.first()


async def _save_edit(db: AsyncSession, *, time_entry: TimeEntry, edit: TimeEntryEdit) -> None:
    time_entry.edited = True
    db.add(time_entry)
    await db.flush()
    edit.time_entry_id = time_entry.id
    db.add(edit)
    clocking.add_time_entry_event(db, "timeEntry.updated", entry=time_entry)
