import asyncio
from uuid import uuid4

import pytest

from tests.support.http import get_json, get_results, patch_json, post_json, read_error, read_json
from tests.support.items import create_item
from tests.support.stock import add_stock, build_lines, get_store_quantities, post_transfer


@pytest.fixture
def options(store, second_store, item):
    return {"origin": store, "destination": second_store, "item": item}


@pytest.fixture
def get_quantities(owner_client, store, second_store, item):
    return lambda: get_store_quantities(owner_client, stores=[store, second_store], item=item)


@pytest.fixture
async def draft_path(owner_client, store, item, options):
    """A draft of 2 kg from a store that has 10 kg."""
    await add_stock(owner_client, store=store, item=item, quantity="10")
    transfer = read_json(await post_transfer(owner_client, **options))
    return f"/transfers/{transfer['id']}"


@pytest.fixture
async def sent_path(owner_client, draft_path):
    read_json(await owner_client.post(f"{draft_path}/send"))
    return draft_path


@pytest.mark.parametrize(
    ("actions", "expected_status", "expected_quantities"),
    [
        ([], "draft", ["10.000", "0.000"]),
        (["send"], "sent", ["8.000", "0.000"]),
        (["send", "receive"], "received", ["8.000", "2.000"]),
        (["cancel"], "cancelled", ["10.000", "0.000"]),
        (["send", "cancel"], "cancelled", ["10.000", "0.000"]),
    ],
)
async def test_stock_follows_the_status(
    owner_client, draft_path, get_quantities, actions, expected_status, expected_quantities
):
    for action in actions:
        read_json(await owner_client.post(f"{draft_path}/{action}"))

    assert (await get_json(owner_client, draft_path))["status"] == expected_status
    assert await get_quantities() == expected_quantities


@pytest.mark.parametrize(
    ("actions", "expected"),
    [
        (["receive"], "transfer_not_sent"),
        (["send", "send"], "transfer_already_sent"),
        (["send", "receive", "cancel"], "transfer_already_received"),
        (["send", "cancel", "receive"], "transfer_cancelled"),
    ],
)
async def test_action_out_of_order_is_refused(owner_client, draft_path, actions, expected):
    responses = [await owner_client.post(f"{draft_path}/{action}") for action in actions]

    assert read_error(responses[-1]) == (422, expected)


async def test_receiving_twice_at_once_adds_once(owner_client, sent_path, get_quantities):
    await asyncio.gather(*(owner_client.post(f"{sent_path}/receive") for _ in range(2)))

    assert await get_quantities() == ["8.000", "2.000"]


@pytest.mark.usefixtures("sent_path")
async def test_transfer_in_transit_shows_at_its_destination(owner_client, item):
    stock = await get_json(owner_client, f"/stock/items/{item['id']}")

    assert [level["incomingQuantity"] for level in stock["levels"]] == ["0.000", "2.000"]


@pytest.mark.parametrize(
    ("received", "shortfall", "value"), [("1.500", "0.500", "3.50"), ("0.000", "2.000", "14.00")]
)
async def test_shortfall_is_waste_of_the_origin_at_cost(
    owner_client, store, item, sent_path, get_quantities, received, shortfall, value
):
    transfer = await post_json(
        owner_client, f"{sent_path}/receive", lines=build_lines((item, received))
    )

    [waste] = await get_results(owner_client, "/waste", storeId=store["id"])
    assert (waste["reason"], waste["quantity"], waste["value"]) == (
        "transferShortfall",
        shortfall,
        value,
    )
    assert transfer["shortfallValue"] == value
    assert await get_quantities() == ["8.000", received]


async def test_shortfall_cannot_be_cancelled(owner_client, item, sent_path):
    await post_json(owner_client, f"{sent_path}/receive", lines=build_lines((item, "1")))
    [waste] = await get_results(owner_client, "/waste")

    response = await owner_client.post(f"/waste/{waste['id']}/cancel", json={"reason": "Found"})

    assert read_error(response) == (422, "transfer_shortfall_locked")


async def test_receiving_more_than_was_sent_is_refused(
    owner_client, item, sent_path, get_quantities
):
    response = await owner_client.post(
        f"{sent_path}/receive", json={"lines": build_lines((item, "2.001"))}
    )

    assert response.json()["fields"] == {
        "lines.0.quantity": "You can't receive more Mince than the 2 sent."
    }
    assert await get_quantities() == ["8.000", "0.000"]


async def test_stores_must_differ(owner_client, store, item):
    response = await post_transfer(owner_client, origin=store, destination=store, item=item)

    assert read_error(response) == (422, "same_store")


async def test_store_of_another_business_is_not_found(
    owner_client, other_business_client, store, item
):
    [foreign_store] = await get_results(other_business_client, "/stores")

    response = await post_transfer(owner_client, origin=store, destination=foreign_store, item=item)

    assert response.status_code == 404


async def test_item_is_listed_once(owner_client, item, options):
    response = await post_transfer(
        owner_client, lines=build_lines((item, "1"), (item, "2")), **options
    )

    assert read_error(response) == (422, "duplicate_line")


async def test_unit_item_moves_in_whole_units(owner_client, options):
    options["item"] = await create_item(owner_client, unit="unit")

    response = await post_transfer(owner_client, quantity="1.5", **options)

    assert read_error(response) == (422, "fractional_unit_quantity")


async def test_draft_cannot_be_sent_to_an_archived_store(owner_client, second_store, draft_path):
    await patch_json(owner_client, f"/stores/{second_store['id']}", active=False)

    assert read_error(await owner_client.post(f"{draft_path}/send")) == (422, "store_archived")


async def test_editing_a_draft_replaces_its_lines(owner_client, item, draft_path):
    liver = await create_item(owner_client, name="Liver")

    await patch_json(owner_client, draft_path, lines=build_lines((liver, "1"), (item, "3")))

    lines = (await get_json(owner_client, draft_path))["lines"]
    assert [(line["name"], line["quantity"]) for line in lines] == [
        ("Liver", "1.000"),
        ("Mince", "3.000"),
    ]


async def test_sent_transfer_cannot_be_edited(owner_client, item, sent_path):
    response = await owner_client.patch(sent_path, json={"lines": build_lines((item, "3"))})

    assert read_error(response) == (422, "transfer_already_sent")


async def test_repeated_creation_returns_the_same_transfer(owner_client, options):
    options["clientId"] = str(uuid4())
    transfer = read_json(await post_transfer(owner_client, **options))

    assert read_json(await post_transfer(owner_client, **options)) == transfer


async def test_list_filters_by_status(owner_client, options, sent_path):
    await post_transfer(owner_client, **options)

    transfers = await get_results(owner_client, "/transfers", status="sent")

    assert [f"/transfers/{transfer['id']}" for transfer in transfers] == [sent_path]
