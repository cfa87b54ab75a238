"""Writes `server/openapi.json`, or checks that it is current."""

import argparse
import json
import sys

from dev.environment import SERVER_DIRECTORY
from kilotill.main import app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true", help="fail if the file is outdated")
    document = json.dumps(app.openapi(), indent=2) + "\n"

    if not parser.parse_args().check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        sys.exit("server/openapi.json is outdated: run `npm run generate:api`")


if __name__ == "__main__":
    main()
