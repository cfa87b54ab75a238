from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.businesses.errors import CurrencyInUseError
from kilotill.businesses.models import Business
from kilotill.businesses.schemas import BusinessUpdate
from kilotill.events.schemas import Audience, Event
from kilotill.events.service import add_event
from kilotill.sales.models import Sale, SaleStatus


async def update_business(db: AsyncSession, *, business: Business, body: BusinessUpdate) -> None:
    changes = body.get_changes()
    is_new_currency = changes.get("currency", business.currency) != business.currency
    if is_new_currency and await _has_completed_sales(db, business=business):
        raise CurrencyInUseError(currency=business.currency)

    business.assign_values(changes)
    add_event(
        db, Event(type="business.updated", business_id=business.id, audience=Audience.EVERYONE)
    )


async def _has_completed_sales(db: AsyncSession, *, business: Business) -> bool:
    condition = exists().where(Sale.business_id == business.id, Sale.status == SaleStatus.COMPLETED)
    return bool(await db.scalar(select(condition)))
