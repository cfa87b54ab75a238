"""Drops the named database on the server in `DATABASE_URL`."""

import os
import sys

from dev.databases import drop_database, replace_database_name

if __name__ == "__main__":
    drop_database(replace_database_name(os.environ["DATABASE_URL"], sys.argv[1]))
