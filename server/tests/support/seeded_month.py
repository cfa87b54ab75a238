"""March 2026 in Madrid, as plain data that is sent through the API. Clocks go forward on the 29th.

Nothing here imports the server's arithmetic or uses a time zone database.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta, timezone
from fractions import Fraction
from itertools import count
from random import Random

from tests.support.accounts import create_employee, register_owner
from tests.support.http import get_results, post_json, read_json
from tests.support.items import create_category, create_item
from tests.support.reports import record_scale_session
from tests.support.sales import build_line, void_sale
from tests.support.scales import send_tickets
from tests.support.staff import patch_member, record_shift
from tests.support.sync import build_sale_entry, sync_statuses


@dataclass(frozen=True)
class SeedItem:
    name: str
    category: str
    unit: str
    price: str
    cost: str
    tax_rate: str
    plu: int


@dataclass(frozen=True)
class SeedLine:
    item: SeedItem
    quantity: str
    printed_total: str | None = None


@dataclass(frozen=True)
class SeedSale:
    at: datetime
    store: str
    # None for a scale ticket.
    seller: str | None
    # None for a scale ticket that names no method.
    method: str | None
    lines: tuple[SeedLine, ...]
    is_voided: bool = False


STORES = ["Market Hall", "High Street"]
HOURLY_COSTS = {"Lucía": "11.35", "Marcos": "12.90"}
ITEMS = [
    SeedItem("Mince", "Beef", "kg", "12.95", "7.13", "10", 1),
    SeedItem("Bones", "Beef", "kg", "1.99", "2.35", "10", 2),
    SeedItem("Cheese", "Deli", "kg", "18.45", "11.07", "4", 3),
    SeedItem("Wine", "Deli", "unit", "6.35", "3.99", "21", 4),
]
# The card amount declared when Market Hall's till closed, by day of March.
CARD_AMOUNTS = {3: "10.00", 29: "17.45", 31: "5.05"}
# Employee, store, clock-in, clock-out and the minutes that count in March.
SHIFTS = [
    ("Lucía", "Market Hall", "2026-02-28T22:00+01:00", "2026-03-01T06:00:30+01:00", 0),
    ("Lucía", "Market Hall", "2026-03-02T08:00+01:00", "2026-03-02T15:37:30+01:00", 457),
    ("Lucía", "High Street", "2026-03-29T01:49+01:00", "2026-03-29T03:15:30+02:00", 26),
    ("Marcos", "High Street", "2026-03-10T06:00+01:00", "2026-03-10T23:30:30+01:00", 0),
    ("Marcos", "High Street", "2026-03-31T18:30+02:00", "2026-04-01T07:10:30+02:00", 760),
]


def format_decimal(value, scale=2):
    """Round the exact `value` half away from zero."""
    units = int(abs(Fraction(value)) * 10**scale + Fraction(1, 2))
    sign = "-" if value < 0 and units else ""
    return f"{sign}{units // 10**scale}.{units % 10**scale:0{scale}}"


def build_instant(day, time):
    """Return the local `time` of `day` of March. Days 0 and 32 are in the adjacent months."""
    offset = timezone(timedelta(hours=2 if (day, time) >= (29, "02") else 1))
    return datetime.fromisoformat(f"2026-03-01T{time}").replace(tzinfo=offset) + timedelta(day - 1)


def _generate_counter_sale(random, at, *, is_voided):
    lines = tuple(
        SeedLine(item, str(random.randint(1, 3)) if item.unit == "unit" else _draw_weight(random))
        for item in random.choices(ITEMS, k=random.randint(1, 4))
    )
    seller = random.choice(["Ana", *HOURLY_COSTS])
    method = random.choice(["cash", "card", "account"])
    return SeedSale(at, random.choice(STORES), seller, method, lines, is_voided)


def _generate_scale_ticket(random, at, *, method):
    item, weight = ITEMS[0], _draw_weight(random, minimum=1500)
    # Some scales round differently, or print a discounted total.
    total = Fraction(weight) * Fraction(item.price) - Fraction(random.choice([0, 0, 1, 50]), 100)
    return SeedSale(at, STORES[0], None, method, (SeedLine(item, weight, format_decimal(total)),))


def _draw_weight(random, minimum=50):
    return format_decimal(Fraction(random.randint(minimum, 2500), 1000), 3)


def _generate_sales():
    random, sale_numbers = Random(7), count(1)
    for day in sorted(set(range(33)) - {8, 15}):
        for time in ["00:00:00", "10:15:00", "13:40:00", "23:59:59"]:
            is_voided = next(sale_numbers) % 9 == 0
            yield _generate_counter_sale(random, build_instant(day, time), is_voided=is_voided)
        yield _generate_scale_ticket(random, build_instant(day, "11:00:00"), method=None)
        yield _generate_scale_ticket(random, build_instant(day, "12:00:00"), method="card")


SALES = list(_generate_sales())


async def seed_month(app):
    """Register a business with the month's records. Return its owner's client and its stores."""
    owner = await register_owner(app, storeNames=STORES)
    stores = {store["name"]: store for store in await get_results(owner, "/stores")}
    clients = {"Ana": owner}
    for name, hourly_cost in HOURLY_COSTS.items():
        clients[name] = await create_employee(owner, can_sell=True, name=name)
        read_json(await patch_member(owner, clients[name].member, hourlyCost=hourly_cost))
    items = await _create_items(owner)

    await _send_scale_tickets(owner, store=stores[STORES[0]])
    # The tills are closed by now, so the cash sales that they covered arrive late.
    await _sync_counter_sales(clients, stores=stores, items=items)
    await _void_sales(owner)
    for name, store_name, start, end, _ in SHIFTS:
        await record_shift(clients[name], store=stores[store_name], start=start, end=end)
    return owner, stores


async def _create_items(owner):
    categories = {name: await create_category(owner, name=name) for name in ["Beef", "Deli"]}
    return {
        item: await create_item(
            owner,
            category=categories[item.category],
            name=item.name,
            unit=item.unit,
            price=item.price,
            cost=item.cost,
            taxRate=item.tax_rate,
            plu=item.plu,
        )
        for item in ITEMS
    }


async def _send_scale_tickets(owner, *, store):
    def build_record(sale):
        [line] = sale.lines
        return {
            "storeId": store["id"],
            "plu": line.item.plu,
            "weightKg": line.quantity,
            "price": line.item.price,
            "total": line.printed_total,
            "at": sale.at.isoformat(),
            "terminalRef": "Scale 1",
            **({"method": sale.method} if sale.method else {}),
        }

    unsent_tickets = [sale for sale in SALES if sale.seller is None]
    for day, card_amount in CARD_AMOUNTS.items():
        start, end = build_instant(day, "08:00"), build_instant(day, "20:00")
        tickets = [sale for sale in unsent_tickets if start < sale.at < end]
        unsent_tickets = [sale for sale in unsent_tickets if sale not in tickets]
        await record_scale_session(
            owner,
            store=store,
            start=start.isoformat(),
            end=end.isoformat(),
            records=[build_record(sale) for sale in tickets],
            card_amount=card_amount,
        )
    await send_tickets(owner, *map(build_record, unsent_tickets))


async def _sync_counter_sales(clients, *, stores, items):
    customer = await post_json(clients["Ana"], "/customers", name="Bar Sol", creditLimit="99999")
    for name, client in clients.items():
        entries = [
            build_sale_entry(
                device_time=sale.at.isoformat(),
                store=stores[sale.store],
                method=sale.method,
                customerId=customer["id"] if sale.method == "account" else None,
                lines=[build_line(items[line.item], line.quantity) for line in sale.lines],
            )
            for sale in SALES
            if sale.seller == name
        ]
        assert set(await sync_statuses(client, *entries)) == {"accepted"}


async def _void_sales(owner):
    voided_instants = {sale.at for sale in SALES if sale.is_voided}
    for sale in await get_results(owner, "/sales", source="app", limit=200):
        if datetime.fromisoformat(sale["at"]) in voided_instants:
            await void_sale(owner, sale=sale, isCashRefunded=False)
