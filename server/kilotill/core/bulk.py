"""Inserts and updates whose rows travel as one JSON parameter.

The SQL does not depend on the number of rows, so it is prepared once, and the writes to several
tables can share one statement as CTEs. Column defaults do not apply: a missing key is NULL.
"""

from collections.abc import Collection, Iterable, Mapping, Sequence
from typing import TypeVar

from pydantic_core import to_json
from sqlalchemy import (
    Table,
    TableValuedAlias,
    Text,
    Update,
    any_,
    bindparam,
    cast,
    func,
    literal_column,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import JSON, Insert, insert

from kilotill.core.models import Base, Record

ModelT = TypeVar("ModelT", bound=Base)


def build_bulk_insert(model: type[Base], parameter_name: str) -> Insert:
    """Build an insert of the rows that are bound, encoded, as `parameter_name` at execution."""
    table = Base.metadata.tables[model.__tablename__]
    rows = _decode_rows(table, parameter_name)
    return insert(table).from_select(table.columns.keys(), select(rows))


def build_bulk_update(
    model: type[Record], parameter_name: str, *, column_names: Collection[str]
) -> Update:
    """Build an update that copies `column_names` from the rows bound as `parameter_name`, by id."""
    table = Base.metadata.tables[model.__tablename__]
    rows = _decode_rows(table, parameter_name)
    # The planner expects 100 rows from a function and would scan the table, but only 10 ids.
    ids = func.array(select(_decode_rows(table, parameter_name).c.id).scalar_subquery())
    return (
        update(table)
        .where(table.c.id == rows.c.id, table.c.id == any_(ids))
        .values({name: rows.c[name] for name in column_names})
    )


def assign_untracked(record: ModelT, /, **values: object) -> ModelT:
    """Set attributes that a bulk statement saves, so that no flush writes them.

    It skips the ORM's change tracking, which costs more than the rest of building a record.
    """
    vars(record).update(values)
    return record


def encode_rows(rows: Iterable[Mapping[str, object]]) -> str:
    return to_json(list(rows)).decode()


def encode_records(records: Sequence[Base]) -> str:
    """Encode one or more records of one model."""
    names = set(records[0].__table__.columns.keys())
    return encode_rows(
        {name: value for name, value in vars(record).items() if name in names} for record in records
    )


def encode_updates(records: Iterable[Record], *, column_names: Collection[str]) -> str:
    return encode_rows(
        {name: getattr(record, name) for name in ["id", *column_names]} for record in records
    )


def _decode_rows(table: Table, parameter_name: str) -> TableValuedAlias:
    return func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(bindparam(parameter_name, type_=Text), JSON)
    ).table_valued(*table.columns.keys())
