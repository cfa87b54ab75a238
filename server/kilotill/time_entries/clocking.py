"""Clocking in and out, online and from the queue. A refusal is raised before any write."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.dates import get_now
from kilotill.core.idempotency import find_repeated_record
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.members.models import Member
from kilotill.stores.service import check_store_active, get_store
from kilotill.time_entries import errors
from kilotill.time_entries.models import TimeEntry, TimeEntrySource
from kilotill.time_entries.schemas import ClockInRequest


@dataclass(frozen=True, kw_only=True)
class QueuedTime:
    """When a queued entry happened: by the phone's clock, and corrected to the server's."""

    device_time: datetime
    occurred_at: datetime

    def order_after(self, instant: datetime, device_time: datetime | None) -> datetime:
        """Return `occurred_at`, but not before `instant` if the phone recorded that one earlier.

        Each batch has its own correction, which network delay can shift by some seconds.
        """
        is_later_on_device = device_time is not None and self.device_time >= device_time
        return max(self.occurred_at, instant) if is_later_on_device else self.occurred_at


async def lock_member(db: AsyncSession, *, member_id: UUID) -> None:
    """Serialise changes to a member's time and leave. Members come last in the lock order."""
    await db.execute(
        select(Member.id).where(Member.id == member_id).with_for_update(key_share=True)
    )


async def find_latest_entry(db: AsyncSession, *, member_id: UUID) -> TimeEntry | None:
    entries = await db.scalars(
        select(TimeEntry)
        .where(TimeEntry.member_id == member_id)
        .order_by(TimeEntry.clock_in.desc(), TimeEntry.clock_out.desc())
        .limit(1)
    )
    return entries.first()


async def record_clock_in(
    db: AsyncSession, *, member: Member, body: ClockInRequest, queued: QueuedTime | None = None
) -> TimeEntry:
    await lock_member(db, member_id=member.id)
    request_hash = body.calculate_hash(member.id)
    if repeated_entry := await find_repeated_record(
        db,
        TimeEntry,
        business_id=member.business_id,
        client_id=body.client_id,
        request_hash=request_hash,
    ):
        return repeated_entry

    store = await get_store(db, business_id=member.business_id, store_id=body.store_id)
    if queued is None:
        check_store_active(store)
    instant = queued.occurred_at if queued else get_now()
    if latest_entry := await find_latest_entry(db, member_id=member.id):
        if latest_entry.clock_out is None:
            raise errors.AlreadyClockedInError(name=member.name)
        if queued and not latest_entry.edited:
            instant = queued.order_after(latest_entry.clock_out, latest_entry.device_clock_out)
        if instant < latest_entry.clock_out:
            raise errors.TimeEntryOverlapError(name=member.name)

    entry = TimeEntry(
        business_id=member.business_id,
        client_id=body.client_id,
        request_hash=request_hash,
        member_id=member.id,
        store_id=store.id,
        clock_in=instant,
        source=TimeEntrySource.QUEUED if queued else TimeEntrySource.ONLINE,
        device_clock_in=queued.device_time if queued else None,
    )
    db.add(entry)
    await db.flush()
    add_time_entry_event(db, "timeEntry.created", entry=entry)
    return entry


async def record_clock_out(
    db: AsyncSession, *, member: Member, client_id: UUID, queued: QueuedTime | None = None
) -> TimeEntry:
    await lock_member(db, member_id=member.id)
    if repeated_entry := await db.scalar(
        select(TimeEntry).where(
            TimeEntry.member_id == member.id, TimeEntry.clock_out_client_id == client_id
        )
    ):
        return repeated_entry

    entry = await find_latest_entry(db, member_id=member.id)
    if entry is None or entry.clock_out is not None:
        raise errors.NotClockedInError(name=member.name)
    instant = queued.order_after(entry.clock_in, entry.device_clock_in) if queued else get_now()
    if instant < entry.clock_in:
        raise errors.NotClockedInError(name=member.name)

    entry.clock_out = instant
    entry.clock_out_client_id = client_id
    entry.device_clock_out = queued.device_time if queued else None
    await db.flush()
    await db.refresh(entry, ["minutes"])
    add_time_entry_event(db, "timeEntry.updated", entry=entry)
    return entry


def add_time_entry_event(db: AsyncSession, event_type: str, *, entry: TimeEntry) -> None:
    add_event(
        db,
        Event(
            type=event_type,
            business_id=entry.business_id,
            store_id=entry.store_id,
            member_id=entry.member_id,
            ids=[entry.id],
        ),
    )
