from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kilotill.auth.codes import CODE_LIFETIME, generate_code
from kilotill.auth.models import AuthUser
from kilotill.auth.service import add_access_changed_event, revoke_sign_ins
from kilotill.core.database import get_record
from kilotill.core.dates import get_now
from kilotill.core.errors import ForbiddenError, NotFoundError
from kilotill.core.idempotency import find_repeated_record, lock_client_id
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.members import errors
from kilotill.members.models import Member, MemberRole, MemberStatus
from kilotill.members.schemas import MemberCreate, MemberUpdate


async def get_member(db: AsyncSession, *, business_id: UUID, member_id: UUID) -> Member:
    return await get_record(db, Member, business_id=business_id, record_id=member_id)


async def get_visible_member(db: AsyncSession, *, viewer: Member, member_id: UUID | None) -> Member:
    """Return the member that a request names, by default `viewer`. Only owners name others."""
    if member_id is None or member_id == viewer.id:
        return viewer
    if not viewer.is_owner:
        raise ForbiddenError(member_id=viewer.id, required="owner")
    return await get_member(db, business_id=viewer.business_id, member_id=member_id)


async def get_member_for_update(db: AsyncSession, *, business_id: UUID, member_id: UUID) -> Member:
    member = await db.scalar(_select_for_update(business_id).where(Member.id == member_id))
    if member is None:
        raise NotFoundError(table=Member.__tablename__, record_id=member_id)
    return member


async def invite_member(db: AsyncSession, *, owner: Member, body: MemberCreate) -> Member:
    """Create an invited member. A repeat returns that member as is, and issues no new code."""
    await lock_client_id(db, business_id=owner.business_id, client_id=body.client_id)
    request_hash = body.calculate_hash()
    if repeated_member := await find_repeated_record(
        db,
        Member,
        business_id=owner.business_id,
        client_id=body.client_id,
        request_hash=request_hash,
    ):
        return repeated_member

    member = Member(
        business=owner.business,
        status=MemberStatus.INVITED,
        request_hash=request_hash,
        **body.model_dump(by_alias=False),
    )
    _assign_invite_code(member)
    db.add(member)
    await db.flush()
    add_member_event(db, "member.created", member=member)
    return member


async def reissue_invite_code(db: AsyncSession, *, business_id: UUID, member_id: UUID) -> Member:
    member = await get_member_for_update(db, business_id=business_id, member_id=member_id)
    if member.status is not MemberStatus.INVITED:
        raise errors.MemberNotInvitedError(name=member.name)
    _assign_invite_code(member)
    await db.flush()
    add_member_event(db, "member.updated", member=member)
    return member


async def update_member(
    db: AsyncSession, *, owner: Member, member_id: UUID, body: MemberUpdate
) -> Member:
    # Locking every member serialises two owners who demote or disable each other.
    members = list(await db.scalars(_select_for_update(owner.business_id)))
    member = await get_member(db, business_id=owner.business_id, member_id=member_id)
    active_owner_ids = {
        candidate.id
        for candidate in members
        if candidate.is_owner and candidate.status is MemberStatus.ACTIVE
    }
    if owner.id not in active_owner_ids:
        raise ForbiddenError(member_id=owner.id, required="owner")
    loses_ownership = body.role is MemberRole.EMPLOYEE or body.status is MemberStatus.DISABLED
    if loses_ownership and active_owner_ids == {member.id}:
        raise errors.LastActiveOwnerError(name=member.name)

    old_permissions = (member.role, member.can_sell)
    member.assign_values(body.get_changes() | {"status": member.status})
    if body.status is MemberStatus.DISABLED:
        member.status = MemberStatus.DISABLED
        member.clear_invite_code()
    elif body.status is MemberStatus.ACTIVE and member.status is MemberStatus.DISABLED:
        _enable_member(member)
    await _revoke_unusable_codes(db, member=member)
    await db.flush()

    if body.status is MemberStatus.DISABLED:
        await revoke_sign_ins(db, member=member)
    elif (member.role, member.can_sell) != old_permissions:
        add_access_changed_event(db, member=member)
    add_member_event(db, "member.updated", member=member)
    return member


def add_member_event(db: AsyncSession, event_type: str, *, member: Member) -> None:
    add_event(
        db,
        Event(
            type=event_type, business_id=member.business_id, ids=[member.id], member_id=member.id
        ),
    )


def _assign_invite_code(member: Member) -> None:
    member.invite_code = generate_code()
    member.invite_expires_at = get_now() + CODE_LIFETIME


def _enable_member(member: Member) -> None:
    if member.auth_user_id:
        member.status = MemberStatus.ACTIVE
    else:
        member.status = MemberStatus.INVITED
        _assign_invite_code(member)


async def _revoke_unusable_codes(db: AsyncSession, *, member: Member) -> None:
    """Only an active member has a reset code, and only an active owner a recovery code."""
    if member.auth_user_id is None:
        return
    user = await db.get_one(AuthUser, member.auth_user_id)
    is_disabled = member.status is MemberStatus.DISABLED
    if is_disabled:
        user.clear_reset_code()
    if is_disabled or not member.is_owner:
        user.recovery_code_hash = None


def _select_for_update(business_id: UUID) -> Select[Member]:
    return (
        select(Member)
        .where(Member.business_id == business_id)
        .order_by(Member.id)
        .options(joinedload(Member.business, innerjoin=True))
        .with_for_update(of=Member, key_share=True)  # FOR NO KEY UPDATE
        .execution_options(populate_existing=True)
    )
