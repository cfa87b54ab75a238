import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kilotill.auth import errors
from kilotill.auth.models import AttemptCounter, AuthUser, RefreshToken
from kilotill.auth.passwords import hash_password, verify_password
from kilotill.auth.schemas import Credentials, PasswordChange, TokenResponse
from kilotill.auth.tokens import AccessClaims, create_access_token
from kilotill.core.database import flush_or_raise
from kilotill.core.dates import get_now
from kilotill.core.errors import NotAuthenticatedError
from kilotill.core.text import hash_text
from kilotill.events.schemas import ACCESS_CHANGED, Event
from kilotill.events.service import add_event
from kilotill.members.models import Member, MemberStatus

REFRESH_TOKEN_IDLE_LIFETIME = timedelta(days=90)

SELECT_SIGNED_IN_MEMBER = (
    select(Member)
    .join(RefreshToken)
    .where(
        Member.id == bindparam("member_id"),
        Member.status == MemberStatus.ACTIVE,
        RefreshToken.id == bindparam("refresh_token_id"),
    )
    .options(joinedload(Member.business, innerjoin=True))
)


async def get_signed_in_member(db: AsyncSession, *, claims: AccessClaims) -> Member:
    """Return the active member of an unrevoked sign-in, with its business loaded."""
    member = await db.scalar(
        SELECT_SIGNED_IN_MEMBER,
        {"member_id": claims.member_id, "refresh_token_id": claims.refresh_token_id},
    )
    if member is None:
        raise NotAuthenticatedError(member_id=claims.member_id)
    return member


async def create_auth_user(db: AsyncSession, *, email: str, password: str) -> AuthUser:
    user = AuthUser(email=email, password_hash=await hash_password(password))
    db.add(user)
    await flush_or_raise(db, {"uq_auth_users_email": errors.EmailTakenError()})
    return user


async def issue_tokens(db: AsyncSession, *, member: Member) -> TokenResponse:
    refresh_token = secrets.token_urlsafe(32)
    record = RefreshToken(
        member_id=member.id,
        token_hash=hash_text(refresh_token),
        expires_at=get_now() + REFRESH_TOKEN_IDLE_LIFETIME,
    )
    db.add(record)
    await db.flush()
    access_token = create_access_token(member=member, refresh_token_id=record.id)
    return TokenResponse(access_token=access_token, refresh_token=refresh_token, member=member)


async def verify_credentials(db: AsyncSession, *, credentials: Credentials) -> Member:
    user = await db.scalar(select(AuthUser).where(AuthUser.email == credentials.email))
    is_match = await verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_match:
        raise errors.InvalidCredentialsError

    member = (await db.scalars(select(Member).where(Member.auth_user_id == user.id))).one()
    if member.status is not MemberStatus.ACTIVE:
        raise errors.MemberDisabledError(member_id=member.id)
    return member


async def refresh_access_token(db: AsyncSession, *, refresh_token: str) -> TokenResponse:
    """Issue an access token. The refresh token is not rotated, so a lost response is harmless."""
    result = await db.execute(
        select(RefreshToken, Member)
        .join(Member)
        .where(
            RefreshToken.token_hash == hash_text(refresh_token),
            RefreshToken.expires_at > get_now(),
            Member.status == MemberStatus.ACTIVE,
        )
        .with_for_update(of=RefreshToken)
    )
    row = result.one_or_none()
    if row is None:
        raise NotAuthenticatedError(reason="unknown, expired or revoked refresh token")

    record, member = row
    record.expires_at = get_now() + REFRESH_TOKEN_IDLE_LIFETIME
    access_token = create_access_token(member=member, refresh_token_id=record.id)
    return TokenResponse(access_token=access_token, refresh_token=refresh_token, member=member)


async def revoke_refresh_token(db: AsyncSession, *, refresh_token: str) -> None:
    member_id = await db.scalar(
        delete(RefreshToken)
        .where(RefreshToken.token_hash == hash_text(refresh_token))
        .returning(RefreshToken.member_id)
    )
    if member_id:
        add_access_changed_event(db, member=await db.get_one(Member, member_id))


async def change_password(
    db: AsyncSession, *, member: Member, current_token_id: UUID, body: PasswordChange
) -> None:
    """Set the new password and revoke every sign-in except `current_token_id`."""
    user = await verify_member_password(db, member=member, password=body.current_password)
    user.password_hash = await hash_password(body.new_password)
    user.clear_reset_code()
    await db.flush()
    await revoke_sign_ins(db, member=member, kept_token_id=current_token_id)


async def verify_member_password(db: AsyncSession, *, member: Member, password: str) -> AuthUser:
    user = await db.get_one(AuthUser, member.auth_user_id)
    if not await verify_password(password, user.password_hash):
        raise errors.WrongPasswordError(member_id=member.id)
    return user


async def revoke_sign_ins(
    db: AsyncSession, *, member: Member, kept_token_id: UUID | None = None
) -> None:
    await db.execute(
        delete(RefreshToken).where(
            RefreshToken.member_id == member.id, RefreshToken.id != kept_token_id
        )
    )
    add_access_changed_event(db, member=member)


def add_access_changed_event(db: AsyncSession, *, member: Member) -> None:
    add_event(db, Event(type=ACCESS_CHANGED, business_id=member.business_id, member_id=member.id))


async def purge_expired_tokens(db: AsyncSession) -> None:
    """Delete expired refresh tokens, rate-limit counters, invite codes and reset codes."""
    await db.execute(delete(RefreshToken).where(RefreshToken.expires_at <= get_now()))
    await db.execute(delete(AttemptCounter).where(AttemptCounter.expires_at <= get_now()))
    # The job skips locked members, because it takes its locks outside the lock order.
    expired_invites = (
        select(Member.id)
        .where(Member.invite_expires_at <= get_now())
        .with_for_update(key_share=True, skip_locked=True)
    )
    await db.execute(
        update(Member)
        .where(Member.id.in_(expired_invites))
        .values(invite_code=None, invite_expires_at=None)
    )
    await db.execute(
        update(AuthUser)
        .where(AuthUser.reset_code_expires_at <= get_now())
        .values(reset_code_hash=None, reset_code_expires_at=None)
    )
