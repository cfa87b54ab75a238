from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.auth.errors import InvalidInviteCodeError
from kilotill.auth.schemas import BusinessRegistration, InviteRedemption
from kilotill.auth.service import create_auth_user
from kilotill.businesses.models import Business
from kilotill.core.dates import get_now
from kilotill.members.models import Member, MemberRole, MemberStatus
from kilotill.members.service import add_member_event
from kilotill.stores.errors import DuplicateStoreNameError
from kilotill.stores.service import create_store


async def register_business(db: AsyncSession, *, body: BusinessRegistration) -> Member:
    """Create the business with its stores and return its first owner."""
    user = await create_auth_user(db, email=body.email, password=body.password)
    owner = Member(
        auth_user_id=user.id,
        name=body.owner_name,
        role=MemberRole.OWNER,
        status=MemberStatus.ACTIVE,
        can_sell=True,
        business=Business(
            name=body.business_name,
            currency=body.currency,
            default_tax_rate=body.default_tax_rate,
            time_zone=body.time_zone,
        ),
    )
    db.add(owner)
    await db.flush()

    for index, name in enumerate(body.store_names):
        try:
            await create_store(db, business_id=owner.business_id, name=name)
        except DuplicateStoreNameError as error:
            raise DuplicateStoreNameError(field=f"storeNames.{index}", name=name) from error
    return owner


async def redeem_invite(db: AsyncSession, *, body: InviteRedemption) -> Member:
    """Give the invited member an e-mail and password, and consume their code."""
    statement = select(Member).where(
        Member.invite_code == body.invite_code, Member.invite_expires_at > get_now()
    )
    if await db.scalar(statement) is None:
        raise InvalidInviteCodeError
    user = await create_auth_user(db, email=body.email, password=body.password)

    # The password was hashed without a lock, so the code is checked again under one.
    member = await db.scalar(
        statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    )
    if member is None:
        raise InvalidInviteCodeError
    member.auth_user_id = user.id
    member.status = MemberStatus.ACTIVE
    member.clear_invite_code()
    await db.flush()
    add_member_event(db, "member.updated", member=member)
    return member
