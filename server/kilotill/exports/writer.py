"""CSV downloads.

A file is written to disk inside the request's transaction and streamed after it. A slow download
therefore holds no database connection, and a failed query is an error instead of a partial file.
"""

import asyncio
from collections.abc import Iterator
from dataclasses import dataclass
from functools import partial
from tempfile import TemporaryFile
from typing import IO, Annotated, Any

from fastapi import Depends, Query
from fastapi.responses import StreamingResponse
from sqlalchemy import Select, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database, RequestLanguage
from kilotill.core.translation import Language
from kilotill.exports.csv_lines import build_csv_line
from kilotill.exports.errors import ExportTooLargeError
from kilotill.exports.tables import ExportTable

CSV_MEDIA_TYPE = "text/csv; charset=utf-8"
CSV_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {CSV_MEDIA_TYPE: {"schema": {"type": "string"}}}}
}
# Excel reads a file without it in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
CHUNK_ROW_COUNT = 2000
CHUNK_BYTES = 64 * 1024

MaxBytes = Annotated[
    int | None,
    Query(alias="maxBytes", ge=1, le=10**9, description="Refuse a larger file with a 422."),
]


@dataclass(frozen=True, kw_only=True)
class ExportWriter:
    """Answers a request with a CSV file. Only one chunk of rows is in memory at a time."""

    db: AsyncSession
    file: IO[bytes]
    language: Language
    time_zone: str
    max_bytes: int | None

    async def build_response(self, table: ExportTable, *, file_name: str) -> StreamingResponse:
        headings = [literal(heading.format_text(self.language, {})) for heading, _ in table.columns]
        self.file.write(BYTE_ORDER_MARK.encode())
        await self._write_rows(select(*headings))
        await self._write_rows(table.statement)

        headers = {
            "Content-Disposition": f'attachment; filename="{file_name}.csv"',
            "Content-Length": str(self.file.tell()),
        }
        self.file.seek(0)
        chunks = iter(partial(self.file.read, CHUNK_BYTES), b"")
        return StreamingResponse(chunks, media_type=CSV_MEDIA_TYPE, headers=headers)

    async def _write_rows(self, statement: Select[*tuple[Any, ...]]) -> None:
        line = build_csv_line(
            statement.selected_columns, language=self.language, time_zone=self.time_zone
        )
        connection = await self.db.connection()
        async with connection.stream_scalars(
            statement.with_only_columns(line).execution_options(yield_per=CHUNK_ROW_COUNT)
        ) as result:
            async for lines in result.partitions():
                await asyncio.to_thread(self.file.write, "".join(lines).encode())
                if self.max_bytes and self.file.tell() > self.max_bytes:
                    raise ExportTooLargeError(max_bytes=self.max_bytes)


def provide_temporary_file() -> Iterator[IO[bytes]]:
    with TemporaryFile() as file:
        yield file


async def create_writer(
    db: Database,
    owner: CurrentOwner,
    language: RequestLanguage,
    file: Annotated[IO[bytes], Depends(provide_temporary_file)],
    max_bytes: MaxBytes = None,
) -> ExportWriter:
    time_zone = owner.business.time_zone
    return ExportWriter(
        db=db, file=file, language=language, time_zone=time_zone, max_bytes=max_bytes
    )


CsvWriter = Annotated[ExportWriter, Depends(create_writer)]
