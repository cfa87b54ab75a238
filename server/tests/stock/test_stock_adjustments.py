import asyncio
from uuid import uuid4

import pytest

from tests.support.http import read_error, read_invalid_fields, read_json
from tests.support.items import create_item, get_stock_quantity
from tests.support.stock import list_movements, post_adjustment


async def test_adjustment_records_its_author_and_reason(owner_client, store, item):
    await post_adjustment(owner_client, store=store, item=item, delta="-1.5", reason="Staff meal")

    [movement] = await list_movements(owner_client, store=store, item=item)

    assert (movement["delta"], movement["reason"], movement["memberName"]) == (
        "-1.500",
        "Staff meal",
        "Ana",
    )


@pytest.mark.parametrize(
    ("field", "value"),
    [("reason", " "), ("reason", None), ("delta", "0"), ("delta", "0.0001"), ("delta", "100000")],
)
async def test_invalid_adjustment_is_refused(owner_client, store, item, field, value):
    response = await post_adjustment(owner_client, store=store, item=item, **{field: value})

    assert read_invalid_fields(response) == [field]


async def test_unit_item_is_adjusted_in_whole_units(owner_client, store):
    burger = await create_item(owner_client, unit="unit")

    response = await post_adjustment(owner_client, store=store, item=burger, delta="-1.5")

    assert read_error(response) == (422, "fractional_unit_quantity")


async def test_adjustment_sent_twice_at_once_applies_once(owner_client, store, item):
    options = {"store": store, "item": item, "clientId": str(uuid4())}

    first, second = await asyncio.gather(
        *(post_adjustment(owner_client, **options) for _ in range(2))
    )

    assert read_json(first) == read_json(second)
    assert await get_stock_quantity(owner_client, store=store, item=item) == "5.000"
