from pathlib import Path

from dotenv import load_dotenv

ROOT_DIRECTORY = Path(__file__).parent.parent
SERVER_DIRECTORY = ROOT_DIRECTORY / "server"


def load_development_environment() -> None:
    """Fill unset environment variables from `.env`, then from the development values."""
    load_dotenv(ROOT_DIRECTORY / ".env")
    load_dotenv(ROOT_DIRECTORY / "dev" / "development.env")
