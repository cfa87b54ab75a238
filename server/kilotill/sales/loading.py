"""Reads the rows of a sale batch, with as few round trips as possible under the stores' locks."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.cash.models import CashSession
from kilotill.core.database import match_any_id
from kilotill.core.dates import get_now
from kilotill.customers.accounts import lock_customers
from kilotill.sales.batch import SaleBatch
from kilotill.sales.drafts import SaleDraft
from kilotill.sales.queries import HAS_CLIENT_ID, get_sales_by_client_id
from kilotill.stores.models import Store
from kilotill.stores.service import lock_stores

IS_OPEN_OR_OVERLAPPING = or_(
    CashSession.closed_at.is_(None),
    and_(CashSession.closed_at > bindparam("start"), CashSession.opened_at <= bindparam("end")),
)
# The outer join gives a store without a session a row too, which carries the flag.
SELECT_SESSIONS_AND_REPEAT_FLAG = (
    select(CashSession, exists().where(HAS_CLIENT_ID))
    .select_from(Store)
    .outerjoin(CashSession, and_(CashSession.store_id == Store.id, IS_OPEN_OR_OVERLAPPING))
    .where(match_any_id(Store.id, "store_ids"))
)


async def load_batch(
    db: AsyncSession, *, business_id: UUID, drafts: Sequence[SaleDraft]
) -> SaleBatch:
    """Take the locks for `drafts` and read the rows that those locks guard."""
    stores = await lock_stores(
        db, business_id=business_id, store_ids={draft.store_id for draft in drafts}
    )
    customers = await lock_customers(
        db,
        business_id=business_id,
        customer_ids={draft.customer_id for draft in drafts if draft.customer_id},
    )
    now = get_now()
    instants = [draft.occurred_at or now for draft in drafts]
    client_ids = [draft.client_id for draft in drafts]
    result = await db.execute(
        SELECT_SESSIONS_AND_REPEAT_FLAG,
        {
            "business_id": business_id,
            "store_ids": list(stores),
            "client_ids": client_ids,
            "start": min(instants),
            "end": max(instants),
        },
    )
    rows = result.all()
    repeated_sales = (
        await get_sales_by_client_id(db, business_id=business_id, client_ids=client_ids)
        if any(has_repeat for _, has_repeat in rows)
        else {}
    )
    return SaleBatch(
        now=now,
        stores=stores,
        customers=customers,
        sessions={session.id: session for session, _ in rows if session},
        sales_by_client_id=repeated_sales,
    )
