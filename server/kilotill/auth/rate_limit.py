import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

from fastapi import Request
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.auth.errors import TooManyAttemptsError
from kilotill.auth.models import AttemptCounter
from kilotill.core.dates import get_now
from kilotill.core.text import hash_text

MAX_FAILED_ATTEMPTS = 10
WINDOW = timedelta(minutes=15)


def build_address_key(request: Request) -> str:
    """Return the key for guesses at codes, which name no account that could be limited instead."""
    return f"address:{request.client.host if request.client else 'unknown'}"


@asynccontextmanager
async def limit_failed_attempts(db: AsyncSession, *, key: str) -> AsyncIterator[None]:
    """Count the block as a failed attempt at `key` unless it ends without an exception.

    The count is committed before the block runs, so that it survives the rollback of a refusal
    and also limits parallel guesses. A router therefore enters it before writing anything.
    """
    now = get_now()
    key_hash = hash_text(key)
    is_counter = AttemptCounter.key_hash == key_hash
    await db.execute(delete(AttemptCounter).where(is_counter, AttemptCounter.expires_at <= now))
    result = await db.execute(
        insert(AttemptCounter)
        .values(key_hash=key_hash, attempt_count=1, expires_at=now + WINDOW)
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key_hash],
            set_={"attempt_count": AttemptCounter.attempt_count + 1},
        )
        .returning(AttemptCounter.attempt_count, AttemptCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    if attempt_count > MAX_FAILED_ATTEMPTS:
        raise TooManyAttemptsError(minutes=math.ceil((expires_at - now) / timedelta(minutes=1)))
    await db.commit()

    yield

    await db.execute(
        update(AttemptCounter)
        .where(is_counter)
        .values(attempt_count=AttemptCounter.attempt_count - 1)
    )
