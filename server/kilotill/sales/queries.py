import re
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, false, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from kilotill.cash.models import CashSession
from kilotill.core.database import get_record, match_any_id
from kilotill.core.dates import build_date_conditions
from kilotill.core.errors import NotFoundError
from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.customers.models import Customer
from kilotill.members.models import Member
from kilotill.sales.models import REFERENCE_LENGTH, Sale, SaleStatus
from kilotill.sales.schemas import SaleFilters, SaleListQuery, SalesSummary
from kilotill.stores.models import Store

TICKET_NUMBER_PATTERN = re.compile(r"[0-9]{1,9}")
REFERENCE_PATTERN = re.compile(rf"[0-9a-fA-F]{{{REFERENCE_LENGTH}}}")
UUID_HEX_LENGTH = 32

SELECT_SALES = select(Sale).options(
    selectinload(Sale.lines), selectinload(Sale.member), selectinload(Sale.customer)
)
HAS_CLIENT_ID = and_(
    Sale.business_id == bindparam("business_id"), match_any_id(Sale.client_id, "client_ids")
)
SELECT_SALES_BY_CLIENT_ID = SELECT_SALES.where(HAS_CLIENT_ID)


async def get_sale(db: AsyncSession, *, viewer: Member, sale_id: UUID) -> Sale:
    sale = await db.scalar(
        SELECT_SALES.where(*_build_visibility_conditions(viewer), Sale.id == sale_id)
    )
    if sale is None:
        raise NotFoundError(table=Sale.__tablename__, record_id=sale_id)
    return sale


async def get_sales_by_client_id(
    db: AsyncSession, *, business_id: UUID, client_ids: Collection[UUID]
) -> dict[UUID, Sale]:
    sales = await db.scalars(
        SELECT_SALES_BY_CLIENT_ID, {"business_id": business_id, "client_ids": list(client_ids)}
    )
    return {sale.client_id: sale for sale in sales}


async def list_sales(db: AsyncSession, *, viewer: Member, query: SaleListQuery) -> RecordPage[Sale]:
    conditions = await _build_filter_conditions(db, viewer=viewer, filters=query)
    return await fetch_page(
        db,
        SELECT_SALES.where(*conditions),
        query=query,
        sort_columns=[Sale.at, Sale.id],
        is_descending=True,
    )


async def summarize_sales(
    db: AsyncSession, *, viewer: Member, filters: SaleFilters
) -> SalesSummary:
    conditions = await _build_filter_conditions(db, viewer=viewer, filters=filters)
    result = await db.execute(
        select(func.coalesce(func.sum(Sale.total), 0), func.count()).where(
            *conditions, Sale.status == SaleStatus.COMPLETED
        )
    )
    sales_total, ticket_count = result.one()
    return SalesSummary(sales_total=sales_total, ticket_count=ticket_count)


def _build_visibility_conditions(viewer: Member) -> list[ColumnElement[bool]]:
    """An owner sees the business's sales, and an employee only their own."""
    conditions = [Sale.business_id == viewer.business_id]
    if not viewer.is_owner:
        conditions.append(Sale.member_id == viewer.id)
    return conditions


async def _build_filter_conditions(
    db: AsyncSession, *, viewer: Member, filters: SaleFilters
) -> list[ColumnElement[bool]]:
    conditions = _build_visibility_conditions(viewer) + build_date_conditions(
        Sale.at,
        from_date=filters.from_date,
        to_date=filters.to_date,
        time_zone=viewer.business.time_zone,
    )
    business_id = viewer.business_id
    if filters.store_id:
        await get_record(db, Store, business_id=business_id, record_id=filters.store_id)
        conditions.append(Sale.store_id == filters.store_id)
    if filters.member_id:
        await get_record(db, Member, business_id=business_id, record_id=filters.member_id)
        conditions.append(Sale.member_id == filters.member_id)
    if filters.cash_session_id:
        await get_record(
            db, CashSession, business_id=business_id, record_id=filters.cash_session_id
        )
        conditions.append(Sale.cash_session_id == filters.cash_session_id)
    if filters.has_cash_session is not None:
        has_session = Sale.cash_session_id.is_not(None)
        conditions.append(has_session if filters.has_cash_session else ~has_session)
    if filters.customer_id:
        await get_record(db, Customer, business_id=business_id, record_id=filters.customer_id)
        conditions.append(Sale.customer_id == filters.customer_id)
    if filters.source:
        conditions.append(Sale.source == filters.source)
    if filters.method:
        conditions.append(Sale.method == filters.method)
    if filters.status:
        conditions.append(Sale.status == filters.status)
    if filters.search:
        conditions.append(_build_search_condition(filters.search.removeprefix("#")))
    return conditions


def _build_search_condition(search: str) -> ColumnElement[bool]:
    alternatives: list[ColumnElement[bool]] = []
    if TICKET_NUMBER_PATTERN.fullmatch(search):
        alternatives.append(Sale.ticket_number == int(search))
    if REFERENCE_PATTERN.fullmatch(search):
        # A reference is the client id's prefix, which is a range of the client id index.
        first_id, last_id = (UUID(search.ljust(UUID_HEX_LENGTH, digit)) for digit in "0f")
        alternatives.append(Sale.client_id.between(first_id, last_id))
    return or_(false(), *alternatives)
