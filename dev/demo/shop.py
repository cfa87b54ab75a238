"""The demo business with its stores and catalogue."""

import csv
import json
from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field
from datetime import datetime
from pathlib import Path
from random import Random
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.auth.recovery import create_recovery_code
from kilotill.auth.registration import register_business
from kilotill.auth.schemas import BusinessRegistration
from kilotill.businesses.schemas import BusinessUpdate
from kilotill.businesses.service import update_business
from kilotill.cash.models import CashSession
from kilotill.categories.service import create_category
from kilotill.core.pagination import PageQuery
from kilotill.items.models import Item
from kilotill.items.schemas import ItemCreate
from kilotill.items.service import create_item
from kilotill.members.models import Member
from kilotill.stores.models import Store
from kilotill.stores.service import list_stores

DEMO_DIRECTORY = Path(__file__).parent
LOGINS = json.loads((DEMO_DIRECTORY.parent / "logins.json").read_text("utf-8"))
ITEM_ROWS = list(csv.DictReader((DEMO_DIRECTORY / "items.csv").read_text("utf-8").splitlines()))
TIME_ZONE = "Europe/Madrid"


@dataclass(kw_only=True)
class DemoShop:
    random: Random
    owner: Member
    stores: list[Store]
    items: list[Item]
    item_weights: list[int]
    # The employees who sell in each store, by store id. Without any, the owner sells.
    sellers_by_store: dict[UUID, list[Member]] = field(default_factory=dict)


@dataclass(frozen=True, kw_only=True)
class TradingDay:
    """One store's day while its till is open. Nothing may be dated after `now`, the real time."""

    store: Store
    session: CashSession
    opens_at: datetime
    closes_at: datetime
    now: datetime


# What an area's `set_up_…` function returns: it adds that area's records to each trading day.
DaySimulation = Callable[[TradingDay], Awaitable[None]]


async def create_demo_shop(db: AsyncSession) -> DemoShop:
    login = LOGINS["owner"]
    owner = await register_business(
        db,
        body=BusinessRegistration(
            owner_name=login["name"],
            email=login["email"],
            password=login["password"],
            business_name="Ortega Butchers",
            currency="EUR",
            default_tax_rate="10",
            time_zone=TIME_ZONE,
            store_names=["Market Hall", "High Street"],
        ),
    )
    await create_recovery_code(db, owner=owner, password=login["password"])
    await update_business(
        db,
        business=owner.business,
        body=BusinessUpdate(tax_id="B00000000", address="Plaza del Mercado 4, Segovia"),
    )
    stores = await list_stores(db, business_id=owner.business_id, query=PageQuery())
    return DemoShop(
        random=Random(1),
        owner=owner,
        stores=stores.results,
        items=await _create_items(db, owner=owner),
        item_weights=[int(row["popularity"]) for row in ITEM_ROWS],
    )


async def _create_items(db: AsyncSession, *, owner: Member) -> list[Item]:
    categories = {
        name: await create_category(db, business_id=owner.business_id, name=name)
        for name in dict.fromkeys(row["category"] for row in ITEM_ROWS)
    }
    items = []
    for row in ITEM_ROWS:
        values = {name: value for name, value in row.items() if value}
        body = ItemCreate(category_id=categories[row["category"]].id, **values)
        items.append(await create_item(db, business=owner.business, body=body))
    return items
