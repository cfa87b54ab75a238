"""Creation and removal of development and test databases on the server in `DATABASE_URL`."""

import asyncio
import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import make_url, text

from dev.environment import SERVER_DIRECTORY
from kilotill.core.database import create_unpooled_engine


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def create_database_if_missing(database_url: str) -> None:
    if not _run_admin_statement(database_url, "SELECT 1 FROM pg_database WHERE datname = :name"):
        _run_admin_statement(database_url, "CREATE DATABASE {name}")


def drop_database(database_url: str) -> None:
    _run_admin_statement(database_url, "DROP DATABASE IF EXISTS {name} WITH (FORCE)")


@contextmanager
def create_temporary_database(database_url: str, *, prefix: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on the same server, and drop it afterwards."""
    url = replace_database_name(database_url, f"{prefix}_{uuid4().hex}")
    create_database_if_missing(url)
    try:
        yield url
    finally:
        drop_database(url)


def run_alembic(database_url: str, *arguments: str) -> None:
    subprocess.run(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        check=True,
    )


def _run_admin_statement(database_url: str, statement: str) -> int:
    """Run `statement` in the `postgres` database and return its row count.

    `{name}` stands for the URL's database as an identifier, and `:name` as a value.
    """
    name = make_url(database_url).database or ""
    engine = create_unpooled_engine(replace_database_name(database_url, "postgres"))
    sql = text(statement.format(name=engine.dialect.identifier_preparer.quote(name)))

    async def execute_statement() -> int:
        async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
            return (await connection.execute(sql, {"name": name})).rowcount

    return asyncio.run(execute_statement())
