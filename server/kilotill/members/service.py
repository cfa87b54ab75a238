from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.database import get_record
from kilotill.core.pagination import PageQuery, RecordPage, fetch_page
from kilotill.members.models import Member


async def get_member(db: AsyncSession, *, business_id: UUID, member_id: UUID) -> Member:
    return await get_record(db, Member, business_id=business_id, record_id=member_id)


async def list_members(
    db: AsyncSession, *, business_id: UUID, query: PageQuery
) -> RecordPage[Member]:
    statement = select(Member).where(Member.business_id == business_id)
    return await fetch_page(db, statement, query=query, sort_columns=[Member.name, Member.id])
