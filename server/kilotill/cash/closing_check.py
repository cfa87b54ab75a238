from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.cash.models import CashSession
from kilotill.cash.schemas import ClosingCheck
from kilotill.core.database import get_record
from kilotill.scales.queries import count_unmatched_tickets, list_unmatched_plus


async def get_closing_check(
    db: AsyncSession, *, business_id: UUID, cash_session_id: UUID
) -> ClosingCheck:
    session = await get_record(db, CashSession, business_id=business_id, record_id=cash_session_id)
    return ClosingCheck(
        has_tickets_without_method=session.assumed_cash_total > 0,
        unmatched_ticket_count=await count_unmatched_tickets(
            db, business_id=business_id, store_id=session.store_id
        ),
        unmatched_plus=await list_unmatched_plus(db, store_id=session.store_id),
    )
