import asyncio
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import text

from kilotill.core.database import open_transaction
from kilotill.items.models import Item, ItemUnit
from tests.support.http import get_results, patch_json, read_error, read_invalid_fields
from tests.support.items import create_category, create_item
from tests.support.price_changes import (
    build_price_line,
    create_price_change,
    get_preview_lines,
    get_price,
    post_price_change,
)
from tests.support.servers import open_event_socket, receive_events_until


async def insert_items(client, *, category, item_count):
    async with open_transaction(client.app.state.engine) as db:
        db.add_all(
            Item(
                business_id=UUID(client.member["businessId"]),
                category_id=UUID(category["id"]),
                name=f"Item {index}",
                unit=ItemUnit.KG,
                price=12,
                cost=7,
                tax_rate=10,
                min_stock=0,
            )
            for index in range(item_count)
        )


async def test_confirming_the_preview_updates_the_price(owner_client, item):
    lines = await get_preview_lines(owner_client, categoryId=item["categoryId"])

    change = await create_price_change(owner_client, *lines)

    assert (change["itemCount"], change["createdByName"], change["lines"]) == (1, "Ana", lines)
    assert await get_price(owner_client, item) == "13.20"


async def test_2000_items_are_repriced_in_one_transaction(owner_client, engine):
    category = await create_category(owner_client)
    await insert_items(owner_client, category=category, item_count=2000)
    lines = await get_preview_lines(owner_client, categoryId=category["id"])

    await create_price_change(owner_client, *lines)

    # `xmin` is the id of the transaction that wrote the row.
    statement = text(
        "SELECT price, count(*) FROM items WHERE category_id = :id GROUP BY price, xmin::text"
    )
    async with open_transaction(engine) as db:
        groups = (await db.execute(statement, {"id": category["id"]})).all()
    assert groups == [(Decimal("13.20"), 2000)]


async def test_confirming_twice_at_once_applies_once(owner_client, item):
    line, client_id = build_price_line(item, "13.20"), uuid4()

    first, second = await asyncio.gather(
        create_price_change(owner_client, line, client_id=client_id),
        create_price_change(owner_client, line, client_id=client_id),
    )

    assert first == second
    assert len(await get_results(owner_client, "/price-changes")) == 1
    assert await get_price(owner_client, item) == "13.20"


async def test_only_one_of_two_concurrent_changes_applies(owner_client, item):
    responses = await asyncio.gather(
        post_price_change(owner_client, build_price_line(item, "13.20")),
        post_price_change(owner_client, build_price_line(item, "14.00")),
    )

    assert sorted(response.status_code for response in responses) == [201, 422]


async def test_client_id_with_other_prices_is_refused(owner_client, item):
    change = await create_price_change(owner_client, build_price_line(item, "13.20"))

    response = await post_price_change(
        owner_client,
        build_price_line(item, "14.52", oldPrice="13.20"),
        client_id=change["clientId"],
    )

    assert read_error(response) == (422, "client_id_reused")


async def test_one_outdated_price_refuses_the_whole_change(owner_client, item):
    ribeye = await create_item(owner_client, name="Ribeye", price="29.90")
    lines = await get_preview_lines(owner_client, items=[item, ribeye])
    await patch_json(owner_client, f"/items/{ribeye['id']}", price="31.00")

    response = await post_price_change(owner_client, *lines)

    assert read_error(response) == (422, "preview_outdated")
    assert response.json()["message"].startswith("Ribeye is now €31.00, not €29.90.")
    assert await get_price(owner_client, item) == "12.00"
    assert await get_results(owner_client, "/price-changes") == []


async def test_archived_item_is_refused(owner_client, item):
    await patch_json(owner_client, f"/items/{item['id']}", active=False)

    response = await post_price_change(owner_client, build_price_line(item, "13.20"))

    assert read_error(response) == (422, "item_archived")


async def test_unchanged_prices_are_not_recorded(owner_client, item):
    bag = await create_item(owner_client, name="Bag", price="0.02")
    lines = await get_preview_lines(owner_client, items=[item, bag])

    change = await create_price_change(owner_client, *lines)

    assert [line["name"] for line in change["lines"]] == ["Mince"]


async def test_change_without_effect_is_refused(owner_client, item):
    response = await post_price_change(owner_client, build_price_line(item, "12.00"))

    assert read_error(response) == (422, "no_price_changed")


async def test_zero_price_is_refused(owner_client, item):
    response = await post_price_change(owner_client, build_price_line(item, "0.00"))

    assert read_invalid_fields(response) == ["lines.0.newPrice"]


async def test_repeated_item_is_refused(owner_client, item):
    response = await post_price_change(
        owner_client, build_price_line(item, "13.00"), build_price_line(item, "14.00")
    )

    assert read_invalid_fields(response) == ["lines"]


async def test_sellers_receive_only_the_item_event(owner_client, employee_client, item):
    async with open_event_socket(employee_client) as websocket:
        await create_price_change(owner_client, build_price_line(item, "13.20"))

        messages = await receive_events_until(websocket, "item.updated")

    assert "priceChange.created" not in [message["type"] for message in messages]


async def test_another_business_cannot_reprice(owner_client, other_business_client, item):
    response = await post_price_change(other_business_client, build_price_line(item, "13.20"))

    assert read_error(response) == (404, "not_found")
    assert await get_price(owner_client, item) == "12.00"


async def test_employee_cannot_reprice(employee_client, item):
    response = await post_price_change(employee_client, build_price_line(item, "13.20"))

    assert read_error(response) == (403, "forbidden")
