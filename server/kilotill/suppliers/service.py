from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.businesses.models import Business
from kilotill.core.errors import NotFoundError
from kilotill.core.idempotency import find_repeated_record, lock_client_id
from kilotill.core.models import BusinessRecord
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.suppliers.errors import SupplierArchivedError
from kilotill.suppliers.models import Supplier
from kilotill.suppliers.queries import get_supplier
from kilotill.suppliers.schemas import SupplierCreate, SupplierUpdate


async def lock_supplier(db: AsyncSession, *, business_id: UUID, supplier_id: UUID) -> Supplier:
    supplier = await db.scalar(
        select(Supplier)
        .where(Supplier.business_id == business_id, Supplier.id == supplier_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if supplier is None:
        raise NotFoundError(table=Supplier.__tablename__, record_id=supplier_id)
    return supplier


def check_supplier_active(supplier: Supplier) -> None:
    if not supplier.active:
        raise SupplierArchivedError(name=supplier.name)


async def create_supplier(
    db: AsyncSession, *, business: Business, body: SupplierCreate
) -> Supplier:
    await lock_client_id(db, business_id=business.id, client_id=body.client_id)
    request_hash = body.calculate_hash()
    if repeated_supplier := await find_repeated_record(
        db, Supplier, business_id=business.id, client_id=body.client_id, request_hash=request_hash
    ):
        return await get_supplier(db, business=business, supplier_id=repeated_supplier.id)

    supplier = Supplier(
        business_id=business.id, request_hash=request_hash, **body.model_dump(by_alias=False)
    )
    db.add(supplier)
    await db.flush()
    add_owner_event(db, "supplier.created", record=supplier)
    return await get_supplier(db, business=business, supplier_id=supplier.id)


async def update_supplier(
    db: AsyncSession, *, business: Business, supplier_id: UUID, body: SupplierUpdate
) -> Supplier:
    supplier = await lock_supplier(db, business_id=business.id, supplier_id=supplier_id)
    supplier.assign_values(body.get_changes())
    await db.flush()
    add_owner_event(db, "supplier.updated", record=supplier)
    return await get_supplier(db, business=business, supplier_id=supplier.id)


def add_owner_event(db: AsyncSession, event_type: str, *, record: BusinessRecord) -> None:
    add_event(db, Event(type=event_type, business_id=record.business_id, ids=[record.id]))
