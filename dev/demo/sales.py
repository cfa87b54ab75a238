"""Random but plausible counter sales."""

from datetime import datetime
from decimal import Decimal
from uuid import uuid4

from dev.demo.shop import DemoShop
from kilotill.items.models import Item, ItemUnit
from kilotill.sales.drafts import SaleDraft, build_counter_draft
from kilotill.sales.models import SaleMethod
from kilotill.sales.schemas import SaleCreate, SaleLineInput
from kilotill.stores.models import Store

TICKETS_BY_WEEKDAY = [38, 44, 46, 52, 68, 80, 26]


def build_day_sales(
    shop: DemoShop, *, store: Store, opens_at: datetime, closes_at: datetime
) -> list[SaleDraft]:
    """Return a day's sales in time order, with a peak in the late morning."""
    store_share = 1 if store is shop.stores[0] else 0.6
    usual_count = TICKETS_BY_WEEKDAY[opens_at.weekday()] * store_share
    instants = sorted(
        opens_at + (closes_at - opens_at) * shop.random.triangular(0.01, 0.99, 0.28)
        for _ in range(round(usual_count * shop.random.uniform(0.85, 1.15)))
    )
    return [_build_sale(shop, store=store, instant=instant) for instant in instants]


def _build_sale(shop: DemoShop, *, store: Store, instant: datetime) -> SaleDraft:
    [line_count] = shop.random.choices([1, 2, 3, 4], weights=[35, 35, 20, 10])
    items = dict.fromkeys(shop.random.choices(shop.items, shop.item_weights, k=line_count))
    body = SaleCreate(
        client_id=uuid4(),
        store_id=store.id,
        method=shop.random.choice([SaleMethod.CASH, SaleMethod.CARD]),
        lines=[
            SaleLineInput(item_id=item.id, quantity=_choose_quantity(shop, item), price=item.price)
            for item in items
        ],
    )
    seller = shop.random.choice(shop.sellers_by_store.get(store.id) or [shop.owner])
    return build_counter_draft(body, member=seller, occurred_at=instant)


def _choose_quantity(shop: DemoShop, item: Item) -> Decimal:
    if item.unit is ItemUnit.UNIT:
        return Decimal(shop.random.choice([2, 2, 4, 6]) if item.price < 2.5 else 1)
    usual_grams = min(1100, max(120, 9000 / float(item.price)))
    return Decimal(round(usual_grams * shop.random.uniform(0.5, 1.5) / 5) * 5) / 1000
