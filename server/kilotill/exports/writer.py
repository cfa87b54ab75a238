import asyncio
from collections.abc import Iterable, Sequence
from datetime import datetime
from enum import StrEnum
from typing import IO
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.csv_export import BYTE_ORDER_MARK, format_csv_rows
from kilotill.core.translation import Language
from kilotill.exports.tables import ExportTable
from kilotill.exports.texts import ENUM_NAMES

CHUNK_ROW_COUNT = 1000


class ExportWriter:
    """Writes an export to `file` as CSV. Only one chunk of rows is in memory at a time."""

    def __init__(self, file: IO[bytes], *, language: Language, time_zone: str) -> None:
        self.file = file
        self._language: Language = language
        self._zone = ZoneInfo(time_zone)
        self._enum_names = {
            value: name.format_text(language, {}) for value, name in ENUM_NAMES.items()
        }

    async def write_table(self, db: AsyncSession, table: ExportTable) -> None:
        self.file.write(BYTE_ORDER_MARK.encode())
        self._write_rows(
            [[heading.format_text(self._language, {}) for heading, _ in table.columns]]
        )
        connection = await db.connection()
        statement = table.statement.execution_options(yield_per=CHUNK_ROW_COUNT)
        async with connection.stream(statement) as result:
            async for rows in result.partitions():
                await asyncio.to_thread(self._write_rows, rows)

    def _write_rows(self, rows: Iterable[Sequence[object]]) -> None:
        cells = ([self._localize_value(value) for value in row] for row in rows)
        self.file.write(format_csv_rows(cells, self._language).encode())

    def _localize_value(self, value: object) -> object:
        if isinstance(value, StrEnum):
            return self._enum_names[value]
        if isinstance(value, datetime):
            # Spreadsheets of every language read this form, but none reads an offset.
            return value.astimezone(self._zone).replace(tzinfo=None).isoformat(" ", "minutes")
        return value
