"""Creates and migrates the database in `DATABASE_URL`, and loads the demo data once."""

import argparse
import asyncio
import os
import sys

from asyncpg import PostgresError
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.databases import create_database_if_missing, drop_database, run_alembic
from dev.demo.load import load_demo_data
from dev.environment import load_development_environment


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--empty", action="store_true", help="load no demo data")
    arguments = parser.parse_args()

    load_development_environment()
    database_url = os.environ["DATABASE_URL"]
    try:
        if arguments.reset:
            drop_database(database_url)
        create_database_if_missing(database_url)
    except (OSError, PostgresError, DBAPIError) as error:
        reason = str(error).partition("\n")[0]
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL={make_url(database_url)}: {reason}")

    run_alembic(database_url, "upgrade", "head")
    if not arguments.empty:
        asyncio.run(load_demo_data(database_url))


if __name__ == "__main__":
    main()
