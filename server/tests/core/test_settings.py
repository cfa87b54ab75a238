import pytest
from pydantic import ValidationError

from kilotill.core.database import build_driver_url
from kilotill.core.settings import Settings


def test_missing_secret_is_refused(database_url, monkeypatch):
    monkeypatch.delenv("JWT_SECRET")

    with pytest.raises(ValidationError, match="jwt_secret"):
        Settings()


def test_short_secret_is_refused(database_url, monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "x" * 31)

    with pytest.raises(ValidationError, match="jwt_secret"):
        Settings()


def test_sslmode_is_passed_to_the_driver():
    url = build_driver_url("postgresql://localhost/kilotill?sslmode=require")

    assert str(url) == "postgresql+asyncpg://localhost/kilotill?ssl=require"
