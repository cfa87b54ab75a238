"""The only code that creates sales."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.businesses.models import Business
from kilotill.cash.models import CashSession
from kilotill.cash.postings import SALE_TOTAL_COLUMNS, post_cash_sales
from kilotill.core.bulk import build_bulk_insert, build_bulk_update, encode_records, encode_updates
from kilotill.core.errors import AppError
from kilotill.customers.accounts import settle_accounts
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.items.models import Item
from kilotill.items.service import get_items_by_id
from kilotill.labels.scale_labels import LabelLayout
from kilotill.sales.batch import SaleBatch
from kilotill.sales.drafts import SaleDraft
from kilotill.sales.findings import add_sale_findings
from kilotill.sales.loading import load_batch
from kilotill.sales.models import Sale, SaleLine
from kilotill.sales.pricing import price_draft
from kilotill.stock.models import StockMovementKind
from kilotill.stock.movements import WRITE_CHANGES, StockChange, apply_stock_changes
from kilotill.stores.models import Store

TICKET_COLUMNS = ["last_ticket_number"]
# One round trip writes everything, since the store's other sales wait for its lock meanwhile.
WRITE_SALES = WRITE_CHANGES.add_cte(
    build_bulk_insert(Sale, "sales").cte(),
    build_bulk_insert(SaleLine, "lines").cte(),
    build_bulk_update(Store, "stores", column_names=TICKET_COLUMNS).cte(),
    build_bulk_update(CashSession, "sessions", column_names=SALE_TOTAL_COLUMNS).cte(),
)


async def record_sales(
    db: AsyncSession, *, business_id: UUID, drafts: Sequence[SaleDraft]
) -> list[Sale | AppError]:
    """Record `drafts` in order, with their ticket numbers, stock, cash and customer debt.

    Returns one outcome per draft: the new sale, the existing sale of a repeated client id, or
    the error that refused it. A refused draft writes nothing and affects no other. The number
    of statements does not depend on the number of drafts. New sales are not attached to `db`.
    """
    if not drafts:
        return []
    # A sale changes no item, so drafts are priced first, which keeps the stores' locks short.
    business = await db.get_one(Business, business_id)
    layouts = [LabelLayout.model_validate(layout) for layout in business.label_layouts]
    item_ids = {line.item_id for draft in drafts for line in draft.lines}
    items = await get_items_by_id(db, business_id=business_id, item_ids=item_ids)
    priced_sales = [price_draft(draft, items=items, layouts=layouts) for draft in drafts]

    batch = await load_batch(db, business_id=business_id, drafts=drafts)
    outcomes: list[Sale | AppError] = []
    for draft, priced_sale in zip(drafts, priced_sales, strict=True):
        try:
            outcomes.append(batch.add_draft(draft, priced_sale))
        except AppError as error:
            outcomes.append(error)
    if batch.new_sales:
        await _save_batch(db, business_id=business_id, batch=batch, items=items)
    return outcomes


async def _save_batch(
    db: AsyncSession, *, business_id: UUID, batch: SaleBatch, items: Mapping[UUID, Item]
) -> None:
    sales = batch.new_sales
    sessions = await post_cash_sales(db, sales=sales, sessions=batch.sessions)
    parameters = {
        "sales": encode_records(sales),
        "lines": encode_records([line for sale in sales for line in sale.lines]),
        "stores": encode_updates(batch.stores.values(), column_names=TICKET_COLUMNS),
        "sessions": encode_updates(sessions, column_names=SALE_TOTAL_COLUMNS),
    }
    await apply_stock_changes(
        db,
        business_id=business_id,
        changes=_list_stock_changes(sales),
        statement=WRITE_SALES,
        parameters=parameters,
    )
    add_sale_findings(db, sales=sales, items=items)
    await db.flush()
    if batch.customers:
        await settle_accounts(db, customers=batch.customers.values())
        await _reload_paid_amounts(db, sales=sales)
    add_sale_events(db, "sale.created", business_id=business_id, sales=sales)


def _list_stock_changes(sales: Sequence[Sale]) -> list[StockChange]:
    return [
        StockChange(
            store_id=sale.store_id,
            item_id=line.item_id,
            delta=-line.quantity,
            kind=StockMovementKind.SALE,
            ref_id=sale.id,
            member_id=sale.member_id,
            at=sale.at,
        )
        for sale in sales
        for line in sale.lines
    ]


async def _reload_paid_amounts(db: AsyncSession, *, sales: Sequence[Sale]) -> None:
    sales_by_id = {sale.id: sale for sale in sales}
    for sale_id, paid in await db.execute(
        select(Sale.id, Sale.paid).where(Sale.id.in_(sales_by_id))
    ):
        sales_by_id[sale_id].paid = paid


def add_sale_events(
    db: AsyncSession, event_type: str, *, business_id: UUID, sales: Sequence[Sale]
) -> None:
    """Add one event per store and seller, so that an employee hears only of their own sales."""
    ids_by_group: defaultdict[tuple[UUID, UUID | None], list[UUID]] = defaultdict(list)
    for sale in sales:
        ids_by_group[sale.store_id, sale.member_id].append(sale.id)
    for (store_id, member_id), ids in ids_by_group.items():
        add_event(
            db,
            Event(
                type=event_type,
                business_id=business_id,
                store_id=store_id,
                member_id=member_id,
                ids=ids,
            ),
        )
