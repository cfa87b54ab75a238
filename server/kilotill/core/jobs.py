import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.database import create_unpooled_engine, open_transaction
from kilotill.core.settings import get_settings
from kilotill.events.bus import create_redis_client, send_events
from kilotill.events.service import get_pending_events

ResultT = TypeVar("ResultT")


def run_service(service: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run an async service from a Celery task: one transaction, then its events."""

    async def run_transaction() -> ResultT:
        settings = get_settings()
        # Pooled connections cannot outlive the event loop that `asyncio.run` closes.
        async with open_transaction(create_unpooled_engine(settings.database_url)) as db:
            result = await service(db)
        async with create_redis_client(settings.redis_url) as redis:
            await send_events(redis, get_pending_events(db))
        return result

    return asyncio.run(run_transaction())
