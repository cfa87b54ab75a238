import asyncio
from typing import IO

from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.csv_export import BYTE_ORDER_MARK, format_csv_rows
from kilotill.core.translation import Language
from kilotill.exports.csv_lines import build_csv_line
from kilotill.exports.tables import ExportTable

CHUNK_ROW_COUNT = 2000


class ExportWriter:
    """Writes an export to `file` as CSV. Only one chunk of rows is in memory at a time."""

    def __init__(self, file: IO[bytes], *, language: Language, time_zone: str) -> None:
        self.file = file
        self._language: Language = language
        self._time_zone = time_zone

    async def write_table(self, db: AsyncSession, table: ExportTable) -> None:
        headings = [heading.format_text(self._language, {}) for heading, _ in table.columns]
        self.file.write((BYTE_ORDER_MARK + format_csv_rows([headings], self._language)).encode())

        line = build_csv_line(
            table.statement.selected_columns, language=self._language, time_zone=self._time_zone
        )
        statement = table.statement.with_only_columns(line)
        connection = await db.connection()
        async with connection.stream_scalars(
            statement.execution_options(yield_per=CHUNK_ROW_COUNT)
        ) as result:
            async for lines in result.partitions():
                await asyncio.to_thread(self.file.write, "".join(lines).encode())
