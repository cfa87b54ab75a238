import asyncio

from alembic import context
from sqlalchemy import Connection

from kilotill.core.database import create_unpooled_engine
from kilotill.core.metadata import load_metadata
from kilotill.core.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    async with create_unpooled_engine(DatabaseSettings().database_url).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(migrate_database())
