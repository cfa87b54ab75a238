import base64
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from kilotill.core.errors import InvalidInputError
from kilotill.core.inputs import PRINTABLE, InstantInput
from kilotill.core.schemas import Schema

ResultT = TypeVar("ResultT")
SortColumns = Sequence[InstrumentedAttribute[Any]]

# A cursor comes from the client, so its values get the limits of PostgreSQL's types.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    str: Annotated[str, PRINTABLE],
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    datetime: InstantInput,
}


class PageQuery(Schema):
    limit: int = Field(default=50, ge=1, le=200)
    cursor: str | None = Field(default=None, max_length=2000)


class Page(Schema, Generic[ResultT]):
    results: list[ResultT]
    next_cursor: str | None


@dataclass(frozen=True)
class RecordPage(Generic[ResultT]):
    results: list[ResultT]
    next_cursor: str | None


async def fetch_page(
    db: AsyncSession,
    statement: Select[ResultT],
    *,
    query: PageQuery,
    sort_columns: SortColumns,
    is_descending: bool = False,
) -> RecordPage[ResultT]:
    """Run `statement` with keyset paging. `sort_columns` must be non-null and jointly unique."""
    if query.cursor:
        values = _decode_cursor(query.cursor, sort_columns)
        sort_key = tuple_(*sort_columns)
        cursor_key = tuple_(*map(literal, values, (column.type for column in sort_columns)))
        statement = statement.where(
            sort_key < cursor_key if is_descending else sort_key > cursor_key
        )

    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    result = await db.execute(
        statement.add_columns(*sort_columns).order_by(*ordering).limit(query.limit + 1)
    )
    rows = result.all()
    page_rows = rows[: query.limit]
    next_cursor = _encode_cursor(page_rows[-1][1:]) if len(rows) > query.limit else None
    return RecordPage(results=[row[0] for row in page_rows], next_cursor=next_cursor)


def _encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def _decode_cursor(cursor: str, sort_columns: SortColumns) -> list[object]:
    value_types = [column.type.python_type for column in sort_columns]
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return [
            TypeAdapter(CURSOR_VALUE_TYPES.get(value_type, value_type)).validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        ]
    except (TypeError, ValueError) as error:
        raise InvalidInputError(field="cursor", cursor=cursor) from error
