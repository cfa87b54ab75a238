from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.auth.models import AuthUser
from kilotill.core.dates import get_now
from kilotill.core.pagination import Page, PageQuery, fetch_page
from kilotill.members.models import Member
from kilotill.members.schemas import MemberResponse, OwnerMemberResponse
from kilotill.time_entries.models import TimeEntry


async def list_members(
    db: AsyncSession, *, business_id: UUID, query: PageQuery
) -> Page[OwnerMemberResponse]:
    statement = select(Member).where(Member.business_id == business_id)
    page = await fetch_page(db, statement, query=query, sort_columns=[Member.name, Member.id])
    results = await _serialize_members(db, members=page.results)
    return Page[OwnerMemberResponse](results=results, next_cursor=page.next_cursor)


async def serialize_member(db: AsyncSession, *, member: Member) -> OwnerMemberResponse:
    [response] = await _serialize_members(db, members=[member])
    return response


async def _serialize_members(
    db: AsyncSession, *, members: Sequence[Member]
) -> list[OwnerMemberResponse]:
    is_open_entry = and_(
        TimeEntry.business_id == Member.business_id,
        TimeEntry.member_id == Member.id,
        TimeEntry.clock_out.is_(None),
    )
    rows = await db.execute(
        select(Member.id, AuthUser.email, TimeEntry)
        .select_from(Member)
        .outerjoin(AuthUser)
        .outerjoin(TimeEntry, is_open_entry)
        .where(Member.id.in_([member.id for member in members]))
    )
    details_by_id = {member_id: (email, open_entry) for member_id, email, open_entry in rows}
    return [_build_response(member, *details_by_id[member.id]) for member in members]


def _build_response(
    member: Member, email: str | None, open_entry: TimeEntry | None
) -> OwnerMemberResponse:
    # An expired code is hidden whether or not the purge job has removed it.
    has_valid_code = member.invite_expires_at is not None and member.invite_expires_at > get_now()
    return OwnerMemberResponse(
        **dict(MemberResponse.model_validate(member)),
        client_id=member.client_id,
        hourly_cost=member.hourly_cost,
        email=email,
        invite_code=member.invite_code if has_valid_code else None,
        invite_expires_at=member.invite_expires_at if has_valid_code else None,
        open_entry=open_entry,
    )
