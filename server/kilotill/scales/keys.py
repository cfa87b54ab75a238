import secrets
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.database import get_record
from kilotill.core.dates import get_now
from kilotill.core.text import hash_text
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.members.models import Member
from kilotill.scales.errors import InvalidScaleKeyError, TooManyScaleKeysError
from kilotill.scales.models import ScaleKey
from kilotill.scales.schemas import ScaleKeyCreate
from kilotill.stores.models import Store
from kilotill.stores.service import check_store_active, lock_store

MAX_KEY_COUNT = 20
SECRET_PREFIX = "kts_"
SECRET_BYTE_COUNT = 16
SUFFIX_LENGTH = 4


async def list_active_keys(db: AsyncSession, *, store: Store) -> list[ScaleKey]:
    keys = await db.scalars(
        select(ScaleKey)
        .where(ScaleKey.store_id == store.id, ScaleKey.revoked_at.is_(None))
        .order_by(ScaleKey.created_at)
    )
    return list(keys)


async def create_key(
    db: AsyncSession, *, member: Member, body: ScaleKeyCreate
) -> tuple[ScaleKey, str]:
    """Return the new key and its secret, of which only the hash is stored."""
    store = await lock_store(db, business_id=member.business_id, store_id=body.store_id)
    check_store_active(store)
    if len(await list_active_keys(db, store=store)) >= MAX_KEY_COUNT:
        raise TooManyScaleKeysError(limit=MAX_KEY_COUNT)

    secret = SECRET_PREFIX + secrets.token_hex(SECRET_BYTE_COUNT)
    key = ScaleKey(
        business_id=member.business_id,
        store_id=store.id,
        name=body.name,
        secret_hash=hash_text(secret),
        secret_suffix=secret[-SUFFIX_LENGTH:],
        created_by=member.id,
    )
    db.add(key)
    await db.flush()
    add_event(db, Event(type="scaleKey.created", business_id=key.business_id, ids=[key.id]))
    return key, secret


async def revoke_key(db: AsyncSession, *, business_id: UUID, key_id: UUID) -> ScaleKey:
    key = await get_record(db, ScaleKey, business_id=business_id, record_id=key_id)
    key.revoked_at = key.revoked_at or get_now()
    add_event(db, Event(type="scaleKey.revoked", business_id=business_id, ids=[key.id]))
    return key


async def authenticate_key(db: AsyncSession, *, secret: str) -> ScaleKey:
    key = await db.scalar(
        update(ScaleKey)
        .where(ScaleKey.secret_hash == hash_text(secret), ScaleKey.revoked_at.is_(None))
        .values(last_used_at=get_now())
        .returning(ScaleKey)
    )
    if key is None:
        raise InvalidScaleKeyError
    return key
