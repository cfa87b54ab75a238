from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dates import get_local_date, get_now
from kilotill.core.dependencies import Database
from kilotill.exports import hours, sales, stock, treasury
from kilotill.exports.schemas import StockValueQuery
from kilotill.exports.writer import CSV_RESPONSES, CsvWriter
from kilotill.reports.dependencies import BusinessScope, StoreScope
from kilotill.reports.schemas import ReportQuery
from kilotill.reports.scope import load_scope

router = APIRouter(
    prefix="/exports",
    tags=["exports"],
    default_response_class=StreamingResponse,
    responses=CSV_RESPONSES,
)


@router.get("/sales")
async def export_sales(writer: CsvWriter, scope: StoreScope) -> StreamingResponse:
    return await writer.build_response(sales.build_sales_export(scope), file_name="sales")


@router.get("/tickets")
async def export_tickets(writer: CsvWriter, scope: StoreScope) -> StreamingResponse:
    return await writer.build_response(sales.build_ticket_export(scope), file_name="tickets")


@router.get("/purchases")
async def export_purchases(writer: CsvWriter, scope: BusinessScope) -> StreamingResponse:
    return await writer.build_response(treasury.build_purchase_export(scope), file_name="purchases")


@router.get("/payments")
async def export_payments(writer: CsvWriter, scope: BusinessScope) -> StreamingResponse:
    return await writer.build_response(treasury.build_payment_export(scope), file_name="payments")


@router.get("/cash-closings")
async def export_cash_closings(writer: CsvWriter, scope: StoreScope) -> StreamingResponse:
    return await writer.build_response(
        treasury.build_cash_closing_export(scope), file_name="cash-closings"
    )


@router.get("/stock-value")
async def export_stock_value(
    db: Database, writer: CsvWriter, owner: CurrentOwner, query: Annotated[StockValueQuery, Query()]
) -> StreamingResponse:
    day = query.date or get_local_date(get_now(), owner.business.time_zone)
    day_query = ReportQuery(from_date=day, to_date=day, store_id=query.store_id)
    scope = await load_scope(db, business=owner.business, query=day_query)
    return await writer.build_response(
        stock.build_stock_value_export(scope), file_name="stock-value"
    )


@router.get("/hours")
async def export_hours(writer: CsvWriter, scope: StoreScope) -> StreamingResponse:
    return await writer.build_response(hours.build_hours_export(scope), file_name="hours")
