import secrets
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.dates import get_now
from kilotill.core.text import hash_text
from kilotill.imports.errors import UploadLinkExpiredError
from kilotill.imports.models import UploadLink
from kilotill.imports.schemas import ImportTarget
from kilotill.members.models import Member, MemberRole, MemberStatus
from kilotill.stores.service import check_store_active, get_store

LINK_LIFETIME = timedelta(minutes=15)
TOKEN_BYTE_COUNT = 16


async def create_upload_link(
    db: AsyncSession, *, member: Member, target: ImportTarget
) -> tuple[UploadLink, str]:
    """Return the new link and its token, of which only the hash is stored."""
    check_store_active(
        await get_store(db, business_id=member.business_id, store_id=target.store_id)
    )
    token = secrets.token_hex(TOKEN_BYTE_COUNT)
    link = UploadLink(
        business_id=member.business_id,
        token_hash=hash_text(token),
        store_id=target.store_id,
        kind=target.kind,
        created_by=member.id,
        expires_at=get_now() + LINK_LIFETIME,
    )
    db.add(link)
    return link, token


async def lock_upload_link(db: AsyncSession, *, token: str) -> UploadLink:
    """Return the link if it is unused, unexpired and its author is still an active owner."""
    link = await db.scalar(
        select(UploadLink)
        .join(Member, Member.id == UploadLink.created_by)
        .where(
            UploadLink.token_hash == hash_text(token),
            UploadLink.expires_at > get_now(),
            Member.role == MemberRole.OWNER,
            Member.status == MemberStatus.ACTIVE,
        )
        .with_for_update(of=UploadLink)
    )
    if link is None:
        raise UploadLinkExpiredError
    return link
