from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.auth.models import AuthUser
from kilotill.members.models import Member
from kilotill.members.service import add_member_event
from kilotill.profiles.schemas import ProfileResponse
from kilotill.stores.models import Store


async def get_profile(db: AsyncSession, *, member: Member) -> ProfileResponse:
    user = await db.get_one(AuthUser, member.auth_user_id)
    stores = await db.scalars(
        select(Store)
        .where(Store.business_id == member.business_id)
        .order_by(Store.created_at, Store.id)
    )
    return ProfileResponse(
        email=user.email,
        has_recovery_code=user.recovery_code_hash is not None,
        member=member,
        business=member.business,
        stores=stores.all(),
    )


def rename_member(db: AsyncSession, *, member: Member, name: str) -> None:
    member.name = name
    add_member_event(db, "member.updated", member=member)
