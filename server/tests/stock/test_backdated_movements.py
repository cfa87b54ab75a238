from datetime import UTC, datetime
from decimal import Decimal
from itertools import permutations
from uuid import UUID, uuid4

import pytest
from sqlalchemy import event

from kilotill.core.database import open_transaction
from kilotill.stock.counting import CountedQuantity, apply_counts
from kilotill.stock.models import StockMovementKind
from kilotill.stock.movements import StockChange, apply_stock_changes
from kilotill.stores.models import Store
from tests.support.items import get_stock_quantity
from tests.support.sales import build_sale, record_past_sales
from tests.support.stock import list_movements


def build_instant(hour):
    return datetime(2026, 3, 2, hour, tzinfo=UTC)


def build_sale_change(*, store, item, quantity, hour):
    return StockChange(
        store_id=UUID(store["id"]),
        item_id=UUID(item["id"]),
        delta=-Decimal(quantity),
        kind=StockMovementKind.SALE,
        ref_id=uuid4(),
        member_id=None,
        at=build_instant(hour),
    )


@pytest.fixture
def record_sale(engine, store, item):
    async def apply_sale(quantity, *, hour):
        change = build_sale_change(store=store, item=item, quantity=quantity, hour=hour)
        async with open_transaction(engine) as db:
            await apply_stock_changes(db, business_id=UUID(store["businessId"]), changes=[change])

    return apply_sale


@pytest.fixture
def record_count(engine, owner_client, store, item):
    async def apply_count(quantity, *, hour):
        count = CountedQuantity(
            item_id=UUID(item["id"]), quantity=Decimal(quantity), counted_at=build_instant(hour)
        )
        async with open_transaction(engine) as db:
            deltas = await apply_counts(
                db,
                store=await db.get_one(Store, UUID(store["id"])),
                member_id=UUID(owner_client.member["id"]),
                ref_id=uuid4(),
                counts=[count],
            )
        return deltas[count.item_id]

    return apply_count


@pytest.mark.parametrize(("hour", "expected"), [(9, "10.000"), (11, "8.000")])
async def test_only_a_movement_after_the_count_changes_the_level(
    owner_client, store, item, record_count, record_sale, hour, expected
):
    await record_count("10", hour=10)

    await record_sale("2", hour=hour)

    assert await get_stock_quantity(owner_client, store=store, item=item) == expected


@pytest.mark.parametrize("hours", list(permutations([9, 10, 12, 13])))
async def test_level_does_not_depend_on_the_recording_order(
    owner_client, store, item, record_count, record_sale, hours
):
    steps = {
        9: (record_sale, "1"),
        10: (record_count, "10"),
        12: (record_count, "7"),
        13: (record_sale, "2"),
    }

    for hour in hours:
        record_step, quantity = steps[hour]
        await record_step(quantity, hour=hour)

    assert await get_stock_quantity(owner_client, store=store, item=item) == "5.000"


async def test_backdated_movement_keeps_the_stock_between_two_counts(record_count, record_sale):
    await record_count("10", hour=10)
    await record_count("7", hour=14)
    await record_sale("2", hour=9)

    assert await record_count("9", hour=12) == Decimal("-1")


async def test_offset_links_to_the_late_sale(owner_client, store, item, record_count):
    await record_count("10", hour=10)

    await record_past_sales(
        owner_client,
        bodies=[build_sale(store=store, item=item)],
        occurred_at="2026-03-02T09:00:00Z",
    )

    movements = await list_movements(owner_client, store=store, item=item)
    assert [(row["kind"], row["delta"], row["documentType"]) for row in movements] == [
        ("countOffset", "0.750", "sale"),
        ("count", "10.000", None),
        ("sale", "-0.750", "sale"),
    ]


async def test_sale_after_a_count_takes_one_statement(engine, store, item, record_count):
    await record_count("10", hour=10)
    change = build_sale_change(store=store, item=item, quantity="1", hour=11)
    statements = []

    async with open_transaction(engine) as db:
        connection = (await db.connection()).sync_connection
        event.listen(connection, "before_cursor_execute", lambda *args: statements.append(args[2]))
        await apply_stock_changes(db, business_id=UUID(store["businessId"]), changes=[change])

    assert len(statements) == 1
