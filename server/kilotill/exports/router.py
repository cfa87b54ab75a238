"""CSV downloads.

A file is written to disk inside the request's transaction and streamed after it. A slow download
therefore holds no database connection, and a failed query is an error instead of a partial file.
"""

from collections.abc import Iterator
from functools import partial
from tempfile import TemporaryFile
from typing import IO, Annotated

from fastapi import APIRouter, Depends, Query
from fastapi.responses import StreamingResponse
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.csv_export import CSV_MEDIA_TYPE
from kilotill.core.dates import get_local_date, get_now
from kilotill.core.dependencies import Database, RequestLanguage
from kilotill.exports import hours, sales, stock, treasury
from kilotill.exports.schemas import StockValueQuery
from kilotill.exports.tables import ExportTable
from kilotill.exports.writer import ExportWriter
from kilotill.reports.dependencies import BusinessScope, StoreScope
from kilotill.reports.schemas import ReportQuery
from kilotill.reports.scope import load_scope

CHUNK_BYTES = 64 * 1024


router = APIRouter(
    prefix="/exports",
    tags=["exports"],
    default_response_class=StreamingResponse,
    responses={200: {"content": {CSV_MEDIA_TYPE: {"schema": {"type": "string"}}}}},
)


def provide_temporary_file() -> Iterator[IO[bytes]]:
    with TemporaryFile() as file:
        yield file


async def create_writer(
    owner: CurrentOwner,
    language: RequestLanguage,
    file: Annotated[IO[bytes], Depends(provide_temporary_file)],
) -> ExportWriter:
    return ExportWriter(file, language=language, time_zone=owner.business.time_zone)


Writer = Annotated[ExportWriter, Depends(create_writer)]


@router.get("/sales")
async def export_sales(db: Database, writer: Writer, scope: StoreScope) -> StreamingResponse:
    return await _stream_table(db, writer, sales.build_sales_export(scope), "sales")


@router.get("/tickets")
async def export_tickets(db: Database, writer: Writer, scope: StoreScope) -> StreamingResponse:
    return await _stream_table(db, writer, sales.build_ticket_export(scope), "tickets")


@router.get("/purchases")
async def export_purchases(db: Database, writer: Writer, scope: BusinessScope) -> StreamingResponse:
    return await _stream_table(db, writer, treasury.build_purchase_export(scope), "purchases")


@router.get("/payments")
async def export_payments(db: Database, writer: Writer, scope: BusinessScope) -> StreamingResponse:
    return await _stream_table(db, writer, treasury.build_payment_export(scope), "payments")


@router.get("/cash-closings")
async def export_cash_closings(
    db: Database, writer: Writer, scope: StoreScope
) -> StreamingResponse:
    return await _stream_table(
        db, writer, treasury.build_cash_closing_export(scope), "cash-closings"
    )


@router.get("/stock-value")
async def export_stock_value(
    db: Database, writer: Writer, owner: CurrentOwner, query: Annotated[StockValueQuery, Query()]
) -> StreamingResponse:
    day = query.date or get_local_date(get_now(), owner.business.time_zone)
    day_query = ReportQuery(from_date=day, to_date=day, store_id=query.store_id)
    scope = await load_scope(db, business=owner.business, query=day_query)
    return await _stream_table(db, writer, stock.build_stock_value_export(scope), "stock-value")


@router.get("/hours")
async def export_hours(db: Database, writer: Writer, scope: StoreScope) -> StreamingResponse:
    return await _stream_table(db, writer, hours.build_hours_export(scope), "hours")


async def _stream_table(
    db: AsyncSession, writer: ExportWriter, table: ExportTable, file_name: str
) -> StreamingResponse:
    await writer.write_table(db, table)
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}.csv"',
        "Content-Length": str(writer.file.tell()),
        "Cache-Control": "no-store",
    }
    writer.file.seek(0)
    chunks = iter(partial(writer.file.read, CHUNK_BYTES), b"")
    return StreamingResponse(chunks, media_type=CSV_MEDIA_TYPE, headers=headers)
