"""Scale label layouts and past bulk price changes."""

from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.shop import TIME_ZONE, DaySimulation, DemoShop, TradingDay
from kilotill.core.dates import get_local_date
from kilotill.labels.scale_labels import LabelLayout
from kilotill.labels.service import replace_label_layouts
from kilotill.price_changes.preview import preview_price_change
from kilotill.price_changes.schemas import PriceChangeCreate, PricePreviewRequest
from kilotill.price_changes.service import create_price_change

LABEL_LAYOUTS = [
    LabelLayout(prefix="21", plu_digits=5, has_verifier=False, value_type="weight", decimals=3),
    LabelLayout(prefix="22", plu_digits=5, has_verifier=False, value_type="price", decimals=2),
]
# By age in days: an item of the repriced category, the change type and the change value.
PRICE_CHANGES = {
    24: ("Lamb chops", "fixed", "1.00"),
    9: ("Fresh chorizo", "fixed", "0.30"),
}


async def set_up_prices(db: AsyncSession, shop: DemoShop) -> DaySimulation:
    replace_label_layouts(db, business=shop.owner.business, layouts=LABEL_LAYOUTS)

    async def simulate_day(day: TradingDay) -> None:
        age = get_local_date(day.now, TIME_ZONE) - get_local_date(day.opens_at, TIME_ZONE)
        if day.store is not shop.stores[0] or age.days not in PRICE_CHANGES:
            return
        item_name, change_type, change_value = PRICE_CHANGES[age.days]
        request = PricePreviewRequest(
            category_id=next(item.category_id for item in shop.items if item.name == item_name),
            change_type=change_type,
            change_value=change_value,
        )
        preview = await preview_price_change(db, business_id=shop.owner.business_id, body=request)
        body = PriceChangeCreate(client_id=uuid4(), **preview.model_dump())
        await create_price_change(db, member=shop.owner, body=body)

    return simulate_day
