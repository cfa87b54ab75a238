import asyncio
import logging
from collections.abc import AsyncIterator, Iterator, Sequence
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

from pydantic import TypeAdapter
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from redis.exceptions import RedisError

from kilotill.events.schemas import Event

logger = logging.getLogger(__name__)

CHANNEL = "kilotill:event-lists"
EVENT_LIST = TypeAdapter(list[Event])
REDIS_TIMEOUT_SECONDS = 2
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_SECONDS = 15
# The second attempt replaces a connection that Redis closed while it was idle.
PUBLISH_ATTEMPT_COUNT = 2

# `None` tells the consumer that events may have been missed.
EventQueue = asyncio.Queue[Event | None]


def create_redis_client(redis_url: str) -> Redis:
    # A transparent retry would resubscribe without telling consumers about the gap.
    client: Redis = Redis.from_url(
        redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        health_check_interval=HEALTH_CHECK_SECONDS,
        retry=Retry(NoBackoff(), retries=0),
    )
    return client


async def send_events(redis: Redis, events: list[Event]) -> None:
    if events:
        await redis.publish(CHANNEL, EVENT_LIST.dump_json(events))


class EventBus:
    """Carries events between API processes through Redis, without blocking any request."""

    def __init__(self, redis: Redis) -> None:
        self.is_connected = False
        self._redis = redis
        self._outbox: asyncio.Queue[Event] = asyncio.Queue()
        self._queues_by_business: dict[UUID, set[EventQueue]] = {}

    def publish_events(self, events: Sequence[Event]) -> None:
        for event in events:
            self._outbox.put_nowait(event)

    @contextmanager
    def open_subscription(self, business_id: UUID) -> Iterator[EventQueue]:
        queue: EventQueue = asyncio.Queue()
        queues = self._queues_by_business.setdefault(business_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_business[business_id]

    async def run_publisher(self) -> None:
        while True:
            events = [await self._outbox.get()]
            while not self._outbox.empty():
                events.append(self._outbox.get_nowait())
            await self._send_batch(events)

    async def run_subscriber(self) -> None:
        while True:
            try:
                await self._receive_events()
            except RedisError as error:
                if self.is_connected:
                    logger.warning("Redis subscription lost: error=%r", error)
                self.is_connected = False
                for queue in set().union(*self._queues_by_business.values()):
                    queue.put_nowait(None)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _send_batch(self, events: list[Event]) -> None:
        for _ in range(PUBLISH_ATTEMPT_COUNT):
            try:
                await send_events(self._redis, events)
                return
            except RedisError as error:
                logger.warning("Publishing failed: event_count=%d error=%r", len(events), error)

    async def _receive_events(self) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.subscribe(CHANNEL)
            while True:
                message = await pubsub.get_message(timeout=HEALTH_CHECK_SECONDS)
                if message and message["type"] == "subscribe":
                    self.is_connected = True
                elif message and message["type"] == "message":
                    self._distribute_events(EVENT_LIST.validate_json(message["data"]))

    def _distribute_events(self, events: list[Event]) -> None:
        for event in events:
            for queue in self._queues_by_business.get(event.business_id, ()):
                queue.put_nowait(event)


@asynccontextmanager
async def run_event_bus(redis_url: str) -> AsyncIterator[EventBus]:
    async with create_redis_client(redis_url) as redis:
        bus = EventBus(redis)
        tasks = [
            asyncio.create_task(bus.run_publisher()),
            asyncio.create_task(bus.run_subscriber()),
        ]
        try:
            yield bus
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)
