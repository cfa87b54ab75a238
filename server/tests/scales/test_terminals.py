from kilotill.core.dates import get_now
from tests.support.http import get_json, get_results
from tests.support.items import create_item
from tests.support.scales import build_ticket, send_tickets

OLD_PRICE = {"price": "11.00", "total": "8.25"}


async def list_differences(client, store):
    rows = await get_results(client, "/scale/price-differences", storeId=store["id"])
    return [(row["name"], row["terminalRef"], row["scalePrice"], row["price"]) for row in rows]


async def test_overview_has_each_terminals_last_ticket(owner_client, store):
    await send_tickets(owner_client, build_ticket(store, at="2026-03-14T12:00Z", plu=900))
    await send_tickets(owner_client, build_ticket(store), build_ticket(store, terminalRef="Deli"))

    overview = await get_json(owner_client, "/scale/overview", storeId=store["id"])

    assert [(ticket["terminalRef"], ticket["at"]) for ticket in overview["latestTickets"]] == [
        ("Scale 1", "2026-03-14T12:00:00Z"),
        ("Deli", "2026-03-14T09:30:00Z"),
    ]


async def test_scale_with_another_price_is_listed(owner_client, store):
    await send_tickets(
        owner_client, build_ticket(store), build_ticket(store, terminalRef="Deli", **OLD_PRICE)
    )

    overview = await get_json(owner_client, "/scale/overview", storeId=store["id"])
    assert overview["priceDifferenceCount"] == 1
    assert await list_differences(owner_client, store) == [("Mince", "Deli", "11.00", "12.00")]


async def test_older_ticket_does_not_replace_the_scales_price(owner_client, store):
    await send_tickets(owner_client, build_ticket(store))
    await send_tickets(owner_client, build_ticket(store, at="2026-03-13T10:00", **OLD_PRICE))

    assert await list_differences(owner_client, store) == []


async def test_price_of_a_retired_scale_is_not_listed(owner_client, store):
    retired_ticket = build_ticket(store, terminalRef="Old", at="2026-01-01T10:00", **OLD_PRICE)

    await send_tickets(owner_client, build_ticket(store), retired_ticket)

    assert await list_differences(owner_client, store) == []


async def test_future_ticket_does_not_hide_later_price_differences(owner_client, store):
    await send_tickets(owner_client, build_ticket(store, at="2099-01-01T10:00"))
    await send_tickets(owner_client, build_ticket(store, at=get_now().isoformat(), **OLD_PRICE))

    assert await list_differences(owner_client, store) == [("Mince", "Scale 1", "11.00", "12.00")]


async def test_price_list_has_the_items_with_a_plu(owner_client):
    await create_item(owner_client, name="=1+1", unit="unit", price="2.21", plu=7)
    await create_item(owner_client, name="Bag")

    response = await owner_client.get("/scale/price-list")

    assert response.content.decode("utf-8-sig").splitlines() == [
        "PLU,Name,Unit,Price",
        "7,'=1+1,unit,2.21",
        "101,Mince,kg,12.00",
    ]
