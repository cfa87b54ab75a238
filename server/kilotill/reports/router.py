from typing import Annotated

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.reports import daily_sales, employees, payment_methods, sale_lines, waste
from kilotill.reports.dependencies import StoreScope
from kilotill.reports.schemas import (
    DailySalesQuery,
    DailySalesReport,
    EmployeeReport,
    LineReport,
    PaymentMethodReport,
    TaxReport,
    WasteReport,
)
from kilotill.reports.scope import load_scope

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/daily-sales")
async def get_daily_sales_report(
    db: Database, owner: CurrentOwner, query: Annotated[DailySalesQuery, Query()]
) -> DailySalesReport:
    scope = await load_scope(db, business=owner.business, query=query)
    return await daily_sales.get_daily_sales(db, scope=scope, query=query)


@router.get("/employees")
async def get_employee_report(db: Database, scope: StoreScope) -> EmployeeReport:
    return await employees.get_employee_report(db, scope=scope)


@router.get("/items")
async def get_item_report(db: Database, scope: StoreScope) -> LineReport:
    return await sale_lines.get_item_report(db, scope=scope)


@router.get("/categories")
async def get_category_report(db: Database, scope: StoreScope) -> LineReport:
    return await sale_lines.get_category_report(db, scope=scope)


@router.get("/payment-methods")
async def get_payment_method_report(db: Database, scope: StoreScope) -> PaymentMethodReport:
    return await payment_methods.get_payment_method_report(db, scope=scope)


@router.get("/taxes")
async def get_tax_report(db: Database, scope: StoreScope) -> TaxReport:
    return await sale_lines.get_tax_report(db, scope=scope)


@router.get("/waste")
async def get_waste_report(db: Database, scope: StoreScope) -> WasteReport:
    return await waste.get_waste_report(db, scope=scope)
