from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, URL, ColumnElement, NullPool, Uuid, any_, bindparam, make_url, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import InstrumentedAttribute

from kilotill.core.errors import AppError, NotFoundError
from kilotill.core.models import BusinessRecord

POOL_SIZE = 15
TIMEOUT_SECONDS = 10
# PostgreSQL's JIT spends up to a second on compiling queries here that run in milliseconds.
CONNECT_ARGUMENTS = {"timeout": TIMEOUT_SECONDS, "server_settings": {"jit": "off"}}

RecordT = TypeVar("RecordT", bound=BusinessRecord)


def build_driver_url(database_url: str) -> URL:
    """Convert a libpq URL for asyncpg, which names the `sslmode` parameter `ssl`."""
    url = make_url(database_url)
    query = {"ssl" if name == "sslmode" else name: value for name, value in url.query.items()}
    return url.set(drivername="postgresql+asyncpg", query=query)


def create_pooled_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=TIMEOUT_SECONDS,
        connect_args=CONNECT_ARGUMENTS,
        hide_parameters=True,
    )


def create_unpooled_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        poolclass=NullPool,
        connect_args=CONNECT_ARGUMENTS,
        hide_parameters=True,
    )


@asynccontextmanager
async def open_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits when the block ends and rolls back when it raises."""
    async with AsyncSession(engine, expire_on_commit=False, autoflush=False) as db:
        yield db
        await db.commit()


async def get_record(
    db: AsyncSession, model: type[RecordT], *, business_id: UUID, record_id: UUID
) -> RecordT:
    """Return the record. Another business's record counts as missing."""
    record = await db.scalar(
        select(model).where(model.business_id == business_id, model.id == record_id)
    )
    if record is None:
        raise NotFoundError(table=model.__tablename__, record_id=record_id)
    return record


def match_any_id(column: InstrumentedAttribute[UUID], parameter_name: str) -> ColumnElement[bool]:
    """Compare `column` with a list of ids that is bound as `parameter_name` at execution.

    Unlike `IN`, the SQL does not depend on the list's length, so the statement is prepared once.
    """
    return column == any_(bindparam(parameter_name, type_=ARRAY(Uuid)))


def get_constraint_name(error: IntegrityError) -> str:
    return getattr(error.driver_exception, "constraint_name", None) or ""


async def flush_or_raise(db: AsyncSession, errors_by_constraint: Mapping[str, AppError]) -> None:
    """Flush pending changes and translate a violated constraint into its application error."""
    try:
        await db.flush()
    except IntegrityError as error:
        if app_error := errors_by_constraint.get(get_constraint_name(error)):
            raise app_error from error
        raise
