"""Inserts whose rows travel as one JSON parameter.

The SQL does not depend on the number of rows, so it is prepared once, and the inserts of several
tables can share one statement as CTEs. Column defaults do not apply: a missing key is NULL.
"""

from collections.abc import Iterable, Mapping, Sequence

from pydantic_core import to_json
from sqlalchemy import Text, bindparam, cast, func, literal_column, select
from sqlalchemy.dialects.postgresql import JSON, Insert, insert

from kilotill.core.models import Base


def build_bulk_insert(model: type[Base], parameter_name: str) -> Insert:
    """Build an insert of the rows that are bound, encoded, as `parameter_name` at execution."""
    table = Base.metadata.tables[model.__tablename__]
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(bindparam(parameter_name, type_=Text), JSON)
    ).table_valued(*table.columns.keys())
    return insert(table).from_select(table.columns.keys(), select(rows))


def encode_rows(rows: Iterable[Mapping[str, object]]) -> str:
    return to_json(list(rows)).decode()


def encode_records(records: Sequence[Base]) -> str:
    """Encode one or more records of one model."""
    names = set(records[0].__table__.columns.keys())
    return encode_rows(
        {name: value for name, value in vars(record).items() if name in names} for record in records
    )
