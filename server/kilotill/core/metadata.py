from importlib import import_module
from importlib.resources import files

from sqlalchemy import MetaData

from kilotill.core.models import Base


def load_metadata() -> MetaData:
    """Import every package's `models.py` and return the metadata of all tables."""
    for package in files("kilotill").iterdir():
        if package.joinpath("models.py").is_file():
            import_module(f"kilotill.{package.name}.models")
    return Base.metadata
