"""Password hashing. bcrypt takes hundreds of milliseconds, so it runs in a thread."""

import asyncio
from functools import cache

from passlib.context import CryptContext

from kilotill.core.settings import get_settings


@cache
def _get_context() -> CryptContext:
    return CryptContext(schemes=["bcrypt"], bcrypt__rounds=get_settings().bcrypt_rounds)


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(_get_context().hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A missing hash takes as long, so timing reveals no registered e-mail."""
    return await asyncio.to_thread(_get_context().verify, password, password_hash)
