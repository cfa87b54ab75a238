from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def acquire_advisory_lock(db: AsyncSession, *, business_id: UUID, name: str) -> None:
    """Hold the business's lock called `name` until the transaction ends.

    It serialises writes that share no row to lock, and blocks no other request. It comes before
    every row lock in the lock order.
    """
    key = func.hashtextextended(f"{business_id} {name}", 0)
    await db.execute(select(func.pg_advisory_xact_lock(key)))
