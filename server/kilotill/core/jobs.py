"""What the API and the Celery worker share: the queue, the heartbeat and running services."""

import asyncio
import logging
import time
from collections.abc import Awaitable, Callable
from functools import cache
from typing import TypeVar

from celery import Celery
from kombu.exceptions import OperationalError
from redis import Redis
from redis.exceptions import RedisError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from kilotill.core.database import create_unpooled_engine, open_transaction
from kilotill.core.settings import get_settings
from kilotill.events.bus import REDIS_TIMEOUT_SECONDS, create_redis_client, send_events
from kilotill.events.service import get_pending_events

logger = logging.getLogger(__name__)

HEARTBEAT_INTERVAL_SECONDS = 3
HEARTBEAT_TIMEOUT_SECONDS = 15

ResultT = TypeVar("ResultT")
Service = Callable[[AsyncSession], Awaitable[ResultT]]


@cache
def get_celery_app() -> Celery:
    app = Celery("kilotill", broker=get_settings().redis_url)
    app.conf.update(
        task_default_queue=get_settings().task_queue,
        task_ignore_result=True,
        # Every task is idempotent, so one that a dying worker interrupts is delivered again.
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        # An import can take minutes, during which other workers should take the waiting tasks.
        worker_prefetch_multiplier=1,
        broker_connection_max_retries=None,
        broker_transport_options={"socket_connect_timeout": REDIS_TIMEOUT_SECONDS},
    )
    return app


def enqueue_task(name: str, *arguments: str) -> None:
    """Send a task to the worker. The caller's work must survive the loss of this message."""
    try:
        get_celery_app().send_task(name, arguments, retry=False)
    except (OperationalError, RedisError) as error:
        logger.warning("Enqueueing failed: name=%s error=%r", name, error)


def send_heartbeats() -> None:
    """Keep renewing the heartbeat. Celery's ping goes unanswered while a solo worker is busy."""
    redis = Redis.from_url(get_settings().redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS)
    while True:
        try:
            redis.set(get_heartbeat_key(), 1, ex=HEARTBEAT_TIMEOUT_SECONDS)
        except RedisError as error:
            logger.warning("Heartbeat failed: error=%r", error)
        time.sleep(HEARTBEAT_INTERVAL_SECONDS)


async def is_worker_available() -> bool:
    try:
        async with create_redis_client(get_settings().redis_url) as redis:
            return bool(await redis.exists(get_heartbeat_key()))
    except RedisError:
        return False


def get_heartbeat_key() -> str:
    return f"kilotill:heartbeat:{get_settings().task_queue}"


def run_service(service: Service[ResultT]) -> ResultT:
    """Run an async service from a Celery task: one transaction, then its events."""
    return asyncio.run(_run_transaction(service))


@cache
def _get_worker_engine() -> AsyncEngine:
    # Pooled connections cannot outlive the event loop that `asyncio.run` closes. The engine
    # itself is reused for its compiled statements.
    return create_unpooled_engine(get_settings().database_url)


async def _run_transaction(service: Service[ResultT]) -> ResultT:
    async with open_transaction(_get_worker_engine()) as db:
        result = await service(db)
    try:
        async with create_redis_client(get_settings().redis_url) as redis:
            await send_events(redis, get_pending_events(db))
    except RedisError as error:
        logger.warning("Publishing failed: error=%r", error)
    return result
