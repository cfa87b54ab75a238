import asyncio

import pytest

from kilotill.core.database import open_transaction
from kilotill.scales import queries
from tests.support.http import get_json, get_results, patch_json, post_json, read_error
from tests.support.items import create_item
from tests.support.scales import (
    build_ticket,
    get_counts,
    list_sale_totals,
    list_tickets,
    send_tickets,
)


@pytest.fixture
async def ticket_path(owner_client, store, second_store):
    """The path of the later of two tickets with PLU 900. A third ticket has PLU 901."""
    await send_tickets(
        owner_client,
        build_ticket(store, plu=900, weightKg=2, price=3, total=6, at="2026-03-14T11:00"),
        build_ticket(second_store, plu=900),
        build_ticket(store, plu=901),
    )
    return f"/scale/tickets/{(await list_tickets(owner_client, plu=900))[0]['id']}"


async def list_unmatched_plus(client):
    return sorted(ticket["plu"] for ticket in await list_tickets(client, status="unmatched"))


async def test_unknown_plu_is_listed_without_a_sale(owner_client, store):
    body = await send_tickets(owner_client, build_ticket(store, plu=900))

    assert get_counts(body) == {"unmatchedCount": 1}
    assert await list_unmatched_plus(owner_client) == [900]
    assert await list_sale_totals(owner_client) == []


async def test_plu_of_an_archived_item_is_unknown(owner_client, store, item):
    await patch_json(owner_client, f"/items/{item['id']}", active=False)

    assert get_counts(await send_tickets(owner_client, build_ticket(store))) == {
        "unmatchedCount": 1
    }


async def test_weighed_ticket_of_a_unit_item_waits_with_its_cause(owner_client, store):
    await create_item(owner_client, name="Burger", unit="unit", plu=105)

    body = await send_tickets(owner_client, build_ticket(store, plu=105))

    [group] = await get_results(owner_client, "/scale/unmatched-plus")
    assert (get_counts(body), body["errors"]) == ({"unmatchedCount": 1}, [])
    assert (group["itemUnit"], group["weighedTicketCount"], group["total"]) == ("unit", 1, "9.00")


async def test_weighed_ticket_of_a_unit_item_can_be_sold_as_another_item(owner_client, store, item):
    await create_item(owner_client, name="Burger", unit="unit", plu=105)
    await send_tickets(owner_client, build_ticket(store, plu=105))
    [ticket] = await list_tickets(owner_client)

    await post_json(owner_client, f"/scale/tickets/{ticket['id']}/match", itemId=item["id"])

    assert await list_sale_totals(owner_client) == ["9.00"]


@pytest.mark.usefixtures("ticket_path")
async def test_unmatched_tickets_are_grouped_by_plu(owner_client):
    await create_item(owner_client, name="Liver", plu=901)

    groups = await get_results(owner_client, "/scale/unmatched-plus")

    names = ("plu", "ticketCount", "total", "latestPrice", "itemName")
    assert [tuple(group[name] for name in names) for group in groups] == [
        (900, 2, "15.00", "3.00", None),
        (901, 1, "9.00", "12.00", "Liver"),
    ]


@pytest.mark.usefixtures("ticket_path")
async def test_unmatched_tickets_of_every_store_are_counted(engine, store):
    async with open_transaction(engine) as db:
        assert await queries.count_unmatched_tickets(db, business_id=store["businessId"]) == 3


@pytest.mark.usefixtures("ticket_path")
async def test_unmatched_plus_are_listed_by_store(engine, second_store):
    async with open_transaction(engine) as db:
        assert await queries.list_unmatched_plus(db, store_id=second_store["id"]) == [900]


async def test_match_sent_twice_at_once_records_one_sale(owner_client, item, ticket_path):
    await asyncio.gather(
        *(post_json(owner_client, f"{ticket_path}/match", itemId=item["id"]) for _ in range(2))
    )

    assert await list_sale_totals(owner_client) == ["6.00"]
    assert await list_unmatched_plus(owner_client) == [900, 901]


@pytest.mark.parametrize(("option", "expected_plu"), [("savePlu", 900), ("includeSamePlu", 101)])
async def test_match_can_resolve_the_whole_plu(
    owner_client, item, ticket_path, option, expected_plu
):
    await post_json(owner_client, f"{ticket_path}/match", itemId=item["id"], **{option: True})

    assert await list_sale_totals(owner_client) == ["6.00", "9.00"]
    assert (await get_json(owner_client, f"/items/{item['id']}"))["plu"] == expected_plu


async def test_weighed_ticket_cannot_be_matched_to_a_unit_item(owner_client, ticket_path):
    burger = await create_item(owner_client, name="Burger", unit="unit")
    await post_json(owner_client, f"{ticket_path}/match", itemId=burger["id"], savePlu=True)
    [weighed_ticket] = await list_tickets(owner_client, status="unmatched", plu=900)

    response = await owner_client.post(
        f"/scale/tickets/{weighed_ticket['id']}/match", json={"itemId": burger["id"]}
    )

    assert read_error(response) == (422, "weighed_ticket")
    assert await list_sale_totals(owner_client) == ["6.00"]


@pytest.mark.parametrize(("include_same_plu", "expected"), [(False, [900, 901]), (True, [901])])
async def test_dismissal_keeps_its_reason(owner_client, ticket_path, include_same_plu, expected):
    ticket = await post_json(
        owner_client, f"{ticket_path}/dismiss", reason="Test", includeSamePlu=include_same_plu
    )

    assert (ticket["status"], ticket["dismissReason"]) == ("dismissed", "Test")
    assert await list_unmatched_plus(owner_client) == expected


async def test_dismissed_ticket_cannot_be_matched(owner_client, item, ticket_path):
    await post_json(owner_client, f"{ticket_path}/dismiss", reason="Test")

    response = await owner_client.post(f"{ticket_path}/match", json={"itemId": item["id"]})

    assert read_error(response) == (422, "ticket_already_resolved")


async def test_matched_ticket_cannot_be_dismissed(owner_client, item, ticket_path):
    await post_json(owner_client, f"{ticket_path}/match", itemId=item["id"])

    response = await owner_client.post(f"{ticket_path}/dismiss", json={"reason": "Test"})

    assert read_error(response) == (422, "ticket_already_resolved")


async def test_records_of_another_business_are_not_found(
    owner_client, other_business_client, store, ticket_path
):
    body = {"itemId": (await create_item(other_business_client))["id"], "reason": "Test"}

    responses = [
        await owner_client.post(f"{ticket_path}/match", json=body),
        await other_business_client.get(ticket_path),
        await other_business_client.get("/scale/tickets", params={"storeId": store["id"]}),
        await other_business_client.post(f"{ticket_path}/match", json=body),
        await other_business_client.post(f"{ticket_path}/dismiss", json=body),
    ]

    assert {read_error(response) for response in responses} == {(404, "not_found")}
