from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, with_expression

from kilotill.core.dates import build_date_conditions
from kilotill.core.errors import NotFoundError
from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.members.models import Member, MemberStatus
from kilotill.members.service import get_visible_member
from kilotill.stores.service import get_store
from kilotill.time_entries.flags import build_flagged_condition
from kilotill.time_entries.models import TimeEntry, TimeEntryEdit
from kilotill.time_entries.schemas import TimeEntryDetail, TimeEntryListQuery, TimeEntryResponse


async def list_time_entries(
    db: AsyncSession, *, viewer: Member, query: TimeEntryListQuery
) -> RecordPage[TimeEntry]:
    statement = _select_visible_entries(viewer).where(
        *build_date_conditions(
            TimeEntry.clock_in,
            from_date=query.from_date,
            to_date=query.to_date,
            time_zone=viewer.business.time_zone,
        )
    )
    if query.member_id:
        await get_visible_member(db, viewer=viewer, member_id=query.member_id)
        statement = statement.where(TimeEntry.member_id == query.member_id)
    if query.store_id:
        await get_store(db, business_id=viewer.business_id, store_id=query.store_id)
        statement = statement.where(TimeEntry.store_id == query.store_id)
    if query.is_open is not None:
        is_open = TimeEntry.clock_out.is_(None)
        statement = statement.where(is_open if query.is_open else ~is_open)
    if query.is_flagged is not None:
        is_flagged = build_flagged_condition()
        statement = statement.where(is_flagged if query.is_flagged else ~is_flagged)
    return await fetch_page(
        db,
        statement,
        query=query,
        sort_columns=[TimeEntry.clock_in, TimeEntry.id],
        is_descending=True,
    )


async def get_entry_detail(
    db: AsyncSession, *, viewer: Member, time_entry_id: UUID
) -> TimeEntryDetail:
    entry = await db.scalar(_select_visible_entries(viewer).where(TimeEntry.id == time_entry_id))
    if entry is None:
        raise NotFoundError(table=TimeEntry.__tablename__, record_id=time_entry_id)
    edits = await db.scalars(
        select(TimeEntryEdit)
        .where(TimeEntryEdit.time_entry_id == entry.id)
        .order_by(TimeEntryEdit.at.desc())
        .options(joinedload(TimeEntryEdit.editor))
    )
    return TimeEntryDetail(**dict(TimeEntryResponse.model_validate(entry)), edits=edits.all())


async def count_flagged_entries(db: AsyncSession, *, business_id: UUID) -> int:
    counts = await db.scalars(
        select(func.count()).where(TimeEntry.business_id == business_id, build_flagged_condition())
    )
    return counts.one()


async def count_clocked_in_members(db: AsyncSession, *, business_id: UUID) -> int:
    counts = await db.scalars(
        select(func.count())
        .join_from(TimeEntry, Member)
        .where(
            TimeEntry.business_id == business_id,
            TimeEntry.clock_out.is_(None),
            Member.status == MemberStatus.ACTIVE,
        )
    )
    return counts.one()


def _select_visible_entries(viewer: Member) -> Select[TimeEntry]:
    member_name = select(Member.name).where(Member.id == TimeEntry.member_id)
    latest_editor_name = (
        select(Member.name)
        .join(TimeEntryEdit)
        .where(TimeEntryEdit.time_entry_id == TimeEntry.id)
        .order_by(TimeEntryEdit.at.desc())
        .limit(1)
    )
    statement = (
        select(TimeEntry)
        .where(TimeEntry.business_id == viewer.business_id)
        .options(
            with_expression(TimeEntry.is_flagged, build_flagged_condition()),
            with_expression(TimeEntry.member_name, member_name.scalar_subquery()),
            with_expression(TimeEntry.editor_name, latest_editor_name.scalar_subquery()),
        )
        .execution_options(populate_existing=True)
    )
    return statement if viewer.is_owner else statement.where(TimeEntry.member_id == viewer.id)
