"""An owner's additions and corrections. Each one is kept in the entry's history."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.database import get_record
from kilotill.core.dates import get_now
from kilotill.core.idempotency import find_repeated_record
from kilotill.members.models import Member
from kilotill.members.service import get_member_for_update
from kilotill.stores.service import get_store
from kilotill.time_entries import errors
from kilotill.time_entries.clocking import add_time_entry_event
from kilotill.time_entries.models import TimeEntry, TimeEntryEdit, TimeEntrySource
from kilotill.time_entries.schemas import TimeEntryCreate, TimeEntryUpdate


async def create_time_entry(db: AsyncSession, *, owner: Member, body: TimeEntryCreate) -> TimeEntry:
    business_id = owner.business_id
    member = await get_member_for_update(db, business_id=business_id, member_id=body.member_id)
    request_hash = body.calculate_hash()
    if repeated_entry := await find_repeated_record(
        db, TimeEntry, business_id=business_id, client_id=body.client_id, request_hash=request_hash
    ):
        return repeated_entry
    await get_store(db, business_id=business_id, store_id=body.store_id)

    entry = TimeEntry(
        business_id=business_id,
        request_hash=request_hash,
        source=TimeEntrySource.ONLINE,
        **body.model_dump(exclude={"reason"}, by_alias=False),
    )
    edit = TimeEntryEdit(editor_id=owner.id, reason=body.reason)
    await _save_entry(db, member=member, entry=entry, edit=edit)
    add_time_entry_event(db, "timeEntry.created", entry=entry)
    return entry


async def update_time_entry(
    db: AsyncSession, *, owner: Member, time_entry_id: UUID, body: TimeEntryUpdate
) -> TimeEntry:
    business_id = owner.business_id
    entry = await get_record(db, TimeEntry, business_id=business_id, record_id=time_entry_id)
    member = await get_member_for_update(db, business_id=business_id, member_id=entry.member_id)
    await db.refresh(entry)
    if body.store_id:
        await get_store(db, business_id=business_id, store_id=body.store_id)

    changes = body.get_changes()
    edit = TimeEntryEdit(
        editor_id=owner.id,
        reason=changes.pop("reason"),
        old_store_id=entry.store_id,
        old_clock_in=entry.clock_in,
        old_clock_out=entry.clock_out,
    )
    entry.assign_values(changes)
    await _save_entry(db, member=member, entry=entry, edit=edit)
    add_time_entry_event(db, "timeEntry.updated", entry=entry)
    return entry


async def _save_entry(
    db: AsyncSession, *, member: Member, entry: TimeEntry, edit: TimeEntryEdit
) -> None:
    now = get_now()
    _check_times(entry, now=now)
    await _check_no_overlap(db, member=member, entry=entry)

    entry.edited = True
    entry.reviewed_at = now if entry.clock_out else None
    entry.flag_notified_at = None
    db.add(entry)
    await db.flush()

    edit.business_id = entry.business_id
    edit.time_entry_id = entry.id
    edit.at = now
    db.add(edit)
    await db.flush()


def _check_times(entry: TimeEntry, *, now: datetime) -> None:
    if entry.clock_in > now:
        raise errors.FutureTimeError(field="clockIn", clock_in=entry.clock_in)
    if entry.clock_out is None:
        return
    if entry.clock_out <= entry.clock_in:
        raise errors.ReversedTimesError(clock_in=entry.clock_in, clock_out=entry.clock_out)
    if entry.clock_out > now:
        raise errors.FutureTimeError(field="clockOut", clock_out=entry.clock_out)


async def _check_no_overlap(db: AsyncSession, *, member: Member, entry: TimeEntry) -> None:
    statement = select(TimeEntry.clock_in).where(
        TimeEntry.member_id == member.id,
        TimeEntry.client_id != entry.client_id,
        or_(TimeEntry.clock_out.is_(None), TimeEntry.clock_out > entry.clock_in),
    )
    if entry.clock_out:
        statement = statement.where(TimeEntry.clock_in < entry.clock_out)
    if other_clock_in := await db.scalar(statement.order_by(TimeEntry.clock_in).limit(1)):
        local_time = other_clock_in.astimezone(ZoneInfo(member.business.time_zone))
        raise errors.EditedEntryOverlapError(
            field="clockOut" if other_clock_in > entry.clock_in else "clockIn",
            day=local_time.date(),
            time=f"{local_time:%H:%M}",
        )
