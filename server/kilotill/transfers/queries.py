from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from kilotill.core.errors import NotFoundError
from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.stores.service import get_store
from kilotill.transfers.models import Transfer, TransferLine
from kilotill.transfers.schemas import TransferListQuery


async def get_transfer(db: AsyncSession, *, business_id: UUID, transfer_id: UUID) -> Transfer:
    transfer = await db.scalar(_select_transfers(business_id).where(Transfer.id == transfer_id))
    if transfer is None:
        raise NotFoundError(table=Transfer.__tablename__, record_id=transfer_id)
    return transfer


async def list_transfers(
    db: AsyncSession, *, business_id: UUID, query: TransferListQuery
) -> RecordPage[Transfer]:
    statement = _select_transfers(business_id)
    if query.store_id:
        store = await get_store(db, business_id=business_id, store_id=query.store_id)
        statement = statement.where(
            or_(Transfer.from_store_id == store.id, Transfer.to_store_id == store.id)
        )
    if query.status:
        statement = statement.where(Transfer.status == query.status)
    return await fetch_page(
        db, statement, query=query, sort_columns=[Transfer.at, Transfer.id], is_descending=True
    )


def _select_transfers(business_id: UUID) -> Select[Transfer]:
    return (
        select(Transfer)
        .where(Transfer.business_id == business_id)
        .options(
            joinedload(Transfer.creator), selectinload(Transfer.lines).joinedload(TransferLine.item)
        )
    )
