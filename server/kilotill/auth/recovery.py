"""Replacing a forgotten password with a reset code or a recovery code."""

from uuid import UUID

from sqlalchemy import and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.auth.codes import CODE_LIFETIME, RECOVERY_CODE_LENGTH, generate_code
from kilotill.auth.errors import InvalidResetCodeError
from kilotill.auth.models import AuthUser
from kilotill.auth.passwords import hash_password
from kilotill.auth.schemas import PasswordReset
from kilotill.auth.service import revoke_sign_ins, verify_member_password
from kilotill.core.dates import get_now
from kilotill.core.text import hash_text
from kilotill.members.errors import MemberNotActiveError, OwnResetCodeError
from kilotill.members.models import Member, MemberStatus
from kilotill.members.schemas import ResetCodeResponse
from kilotill.members.service import get_member_for_update


async def issue_reset_code(
    db: AsyncSession, *, owner: Member, member_id: UUID
) -> ResetCodeResponse:
    """Replace the member's reset code. Their password stays valid until they use the code."""
    if member_id == owner.id:
        # It would let whoever holds the phone change the password without knowing it.
        raise OwnResetCodeError(member_id=member_id)
    member = await get_member_for_update(db, business_id=owner.business_id, member_id=member_id)
    if member.status is not MemberStatus.ACTIVE:
        raise MemberNotActiveError(name=member.name)

    response = ResetCodeResponse(reset_code=generate_code(), expires_at=get_now() + CODE_LIFETIME)
    user = await db.get_one(AuthUser, member.auth_user_id)
    user.reset_code_hash = hash_text(response.reset_code)
    user.reset_code_expires_at = response.expires_at
    return response


async def create_recovery_code(db: AsyncSession, *, owner: Member, password: str) -> str:
    """Replace the owner's recovery code. Only its hash is stored."""
    user = await verify_member_password(db, member=owner, password=password)
    code = generate_code(RECOVERY_CODE_LENGTH)
    user.recovery_code_hash = hash_text(code)
    return code


async def reset_password(db: AsyncSession, *, body: PasswordReset) -> Member:
    """Consume the code, set the new password and revoke every sign-in."""
    code_hash = hash_text(body.code)
    statement = (
        select(Member, AuthUser)
        .join(AuthUser)
        .where(
            AuthUser.email == body.email,
            Member.status == MemberStatus.ACTIVE,
            or_(
                AuthUser.recovery_code_hash == code_hash,
                and_(
                    AuthUser.reset_code_hash == code_hash,
                    AuthUser.reset_code_expires_at > get_now(),
                ),
            ),
        )
    )
    if await db.scalar(statement) is None:
        raise InvalidResetCodeError
    password_hash = await hash_password(body.new_password)

    # The password was hashed without a lock, so the code is checked again under one.
    result = await db.execute(
        statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    )
    row = result.one_or_none()
    if row is None:
        raise InvalidResetCodeError

    member, user = row
    user.password_hash = password_hash
    user.clear_reset_code()
    if user.recovery_code_hash == code_hash:
        user.recovery_code_hash = None
    await revoke_sign_ins(db, member=member)
    return member
