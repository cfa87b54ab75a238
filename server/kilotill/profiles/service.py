from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.auth.models import AuthUser
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.members.models import Member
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
        email=user.email, member=member, business=member.business, stores=stores.all()
    )


def rename_member(db: AsyncSession, *, member: Member, name: str) -> None:
    member.name = name
    add_event(
        db,
        Event(
            type="member.updated",
            business_id=member.business_id,
            ids=[member.id],
            member_id=member.id,
        ),
    )
