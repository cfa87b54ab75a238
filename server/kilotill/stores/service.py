from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.cash.models import CashSession
from kilotill.core.database import flush_or_raise, get_record, match_any_id
from kilotill.core.errors import NotFoundError
from kilotill.core.pagination import PageQuery, RecordPage, fetch_page
from kilotill.events.schemas import Audience, Event
from kilotill.events.service import add_event
from kilotill.stores import errors
from kilotill.stores.models import Store
from kilotill.stores.schemas import StoreUpdate

LOCK_ALL_STORES = (
    select(Store)
    .where(Store.business_id == bindparam("business_id"))
    .order_by(Store.id)
    .with_for_update(key_share=True)  # FOR NO KEY UPDATE
    .execution_options(populate_existing=True)
)
LOCK_STORES = LOCK_ALL_STORES.where(match_any_id(Store.id, "store_ids"))


async def get_store(db: AsyncSession, *, business_id: UUID, store_id: UUID) -> Store:
    return await get_record(db, Store, business_id=business_id, record_id=store_id)


async def list_stores(
    db: AsyncSession, *, business_id: UUID, query: PageQuery
) -> RecordPage[Store]:
    statement = select(Store).where(Store.business_id == business_id)
    return await fetch_page(db, statement, query=query, sort_columns=[Store.created_at, Store.id])


async def lock_stores(
    db: AsyncSession, *, business_id: UUID, store_ids: Collection[UUID]
) -> dict[UUID, Store]:
    """Lock the stores in id order and return those that belong to the business.

    Every write to a store's stock or cash takes this lock before any other.
    """
    stores = await db.scalars(
        LOCK_STORES, {"business_id": business_id, "store_ids": list(store_ids)}
    )
    return {store.id: store for store in stores}


async def lock_all_stores(db: AsyncSession, *, business_id: UUID) -> list[Store]:
    return list(await db.scalars(LOCK_ALL_STORES, {"business_id": business_id}))


async def lock_store(db: AsyncSession, *, business_id: UUID, store_id: UUID) -> Store:
    stores = await lock_stores(db, business_id=business_id, store_ids=[store_id])
    if store_id not in stores:
        raise NotFoundError(table=Store.__tablename__, record_id=store_id)
    return stores[store_id]


def check_store_active(store: Store) -> None:
    if not store.active:
        raise errors.StoreArchivedError(name=store.name)


async def create_store(db: AsyncSession, *, business_id: UUID, name: str) -> Store:
    store = Store(business_id=business_id, name=name)
    db.add(store)
    await _save_store(db, store=store, event_type="store.created")
    return store


async def update_store(
    db: AsyncSession, *, business_id: UUID, store_id: UUID, body: StoreUpdate
) -> Store:
    stores = await lock_all_stores(db, business_id=business_id)
    store = await get_store(db, business_id=business_id, store_id=store_id)
    if store.active and body.active is False:
        if sum(candidate.active for candidate in stores) == 1:
            raise errors.LastActiveStoreError(store_id=store_id)
        if await _has_open_session(db, store=store):
            raise errors.StoreHasOpenSessionError(name=store.name)

    store.assign_values(body.get_changes())
    await _save_store(db, store=store, event_type="store.updated")
    return store


async def _has_open_session(db: AsyncSession, *, store: Store) -> bool:
    condition = exists().where(CashSession.store_id == store.id, CashSession.closed_at.is_(None))
    return bool(await db.scalar(select(condition)))


async def _save_store(db: AsyncSession, *, store: Store, event_type: str) -> None:
    await flush_or_raise(
        db, {"uq_stores_active_name": errors.DuplicateStoreNameError(name=store.name)}
    )
    add_event(
        db,
        Event(
            type=event_type,
            business_id=store.business_id,
            ids=[store.id],
            audience=Audience.EVERYONE,
        ),
    )
