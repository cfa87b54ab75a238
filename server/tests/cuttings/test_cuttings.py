import asyncio
from uuid import uuid4

import pytest

from tests.support.http import get_json, get_results, patch_json, post_json, read_error, read_json
from tests.support.items import create_item
from tests.support.purchasing import cancel_note, create_received_note, create_supplier
from tests.support.stock import add_stock, build_lines, count_item, post_cutting

INITIAL_STATE = {
    "Mince": ("0.000", "7.00"),
    "Ribeye": ("0.000", "19.00"),
    "Side": ("100.000", "6.00"),
}
CUT_STATE = {"Mince": ("50.000", "6.00"), "Ribeye": ("20.000", "15.00"), "Side": ("0.000", "6.00")}


@pytest.fixture
async def side(owner_client, store):
    side = await create_item(owner_client, name="Side", cost="6.00")
    await add_stock(owner_client, store=store, item=side, quantity="100")
    return side


@pytest.fixture
async def ribeye(owner_client):
    return await create_item(owner_client, name="Ribeye", price="30.00", cost="19.00")


@pytest.fixture
def cut_side(owner_client, store, side, ribeye, item):
    options = {"store": store, "item": side, "cuts": [(ribeye, "20"), (item, "50")]}
    return lambda **overrides: post_cutting(owner_client, **options | overrides)


@pytest.fixture
def get_state(owner_client, store):
    async def get_quantities_and_costs():
        items = await get_results(owner_client, "/items", storeId=store["id"])
        return {item["name"]: (item["stockQuantity"], item["cost"]) for item in items}

    return get_quantities_and_costs


async def post_cancellation(client, cutting):
    return await client.post(f"/cuttings/{cutting['id']}/cancel", json={"reason": "Wrong weight"})


async def test_preview_gives_yield_and_costs_without_saving(
    owner_client, side, ribeye, item, get_state
):
    lines = build_lines((ribeye, "20"), (item, "50"))

    preview = await post_json(
        owner_client, "/cuttings/preview", itemId=side["id"], quantity="100", lines=lines
    )

    assert (preview["yieldPercent"], preview["lossQuantity"]) == ("70.0", "30.000")
    assert [line["cost"] for line in preview["lines"]] == ["15.00", "6.00"]
    assert await get_state() == INITIAL_STATE


async def test_cutting_moves_stock_and_sets_costs(cut_side, get_state):
    await cut_side()

    assert await get_state() == CUT_STATE


async def test_cutting_sent_twice_at_once_applies_once(cut_side, get_state):
    client_id = str(uuid4())

    first, second = await asyncio.gather(cut_side(clientId=client_id), cut_side(clientId=client_id))

    assert read_json(first) == read_json(second)
    assert await get_state() == CUT_STATE


async def test_cuts_cannot_outweigh_the_input(cut_side, get_state):
    response = await cut_side(quantity="69.999")

    assert read_error(response) == (422, "cuts_exceed_input")
    assert await get_state() == INITIAL_STATE


async def test_input_cannot_be_a_cut(cut_side, side):
    assert read_error(await cut_side(cuts=[(side, "1")])) == (422, "cut_equals_input")


async def test_unit_item_cannot_be_a_cut(owner_client, cut_side):
    burger = await create_item(owner_client, unit="unit")

    assert read_error(await cut_side(cuts=[(burger, "1")])) == (422, "item_not_weighed")


async def test_cost_above_the_price_limit_is_refused(cut_side, ribeye):
    response = await cut_side(quantity="99999", cuts=[(ribeye, "0.001")])

    assert read_error(response) == (422, "cut_cost_too_high")


async def test_cancelling_twice_restores_stock_and_costs_once(owner_client, cut_side, get_state):
    cutting = read_json(await cut_side())

    responses = await asyncio.gather(*(post_cancellation(owner_client, cutting) for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 422]
    assert await get_state() == INITIAL_STATE


async def test_cancelling_keeps_a_cost_set_since(owner_client, cut_side, ribeye, get_state):
    cutting = read_json(await cut_side())
    await patch_json(owner_client, f"/items/{ribeye['id']}", cost="17.00")

    await post_cancellation(owner_client, cutting)

    assert await get_state() == INITIAL_STATE | {"Ribeye": ("0.000", "17.00")}


async def test_cancelling_keeps_a_level_counted_since(
    owner_client, store, cut_side, ribeye, get_state
):
    cutting = read_json(await cut_side())
    await count_item(owner_client, store=store, item=ribeye, quantity="2")

    await post_cancellation(owner_client, cutting)

    assert await get_state() == INITIAL_STATE | {"Ribeye": ("2.000", "19.00")}


@pytest.mark.parametrize("indexes", [(0, 1), (1, 0)])
async def test_cancelling_two_cuttings_restores_the_first_costs(
    owner_client, cut_side, get_state, indexes
):
    cuttings = [read_json(await cut_side()), read_json(await cut_side(quantity="80"))]

    for index in indexes:
        await post_cancellation(owner_client, cuttings[index])

    assert await get_state() == INITIAL_STATE


async def test_template_is_the_last_confirmed_cutting(owner_client, cut_side, side, item):
    await cut_side(quantity="90", cuts=[(item, "60")])
    await cut_side()
    await post_cancellation(owner_client, read_json(await cut_side(cuts=[(item, "5")])))

    template = await get_json(owner_client, "/cuttings/template", itemId=side["id"])

    assert [(line["name"], line["quantity"]) for line in template["lines"]] == [
        ("Ribeye", "20.000"),
        ("Mince", "50.000"),
    ]


async def test_template_omits_archived_cuts(owner_client, cut_side, side, ribeye):
    await cut_side()
    await patch_json(owner_client, f"/items/{ribeye['id']}", active=False)

    template = await get_json(owner_client, "/cuttings/template", itemId=side["id"])

    assert [line["name"] for line in template["lines"]] == ["Mince"]


async def test_cancelling_skips_the_cost_of_a_note_cancelled_since(
    owner_client, store, cut_side, ribeye, get_state
):
    supplier = await create_supplier(owner_client)
    note = await create_received_note(owner_client, supplier=supplier, store=store, item=ribeye)
    cutting = read_json(await cut_side())
    await cancel_note(owner_client, note=note)

    await post_cancellation(owner_client, cutting)

    assert await get_state() == INITIAL_STATE


async def test_cancelling_a_later_note_skips_a_cancelled_cutting(
    owner_client, store, cut_side, ribeye, get_state
):
    supplier = await create_supplier(owner_client)
    cutting = read_json(await cut_side())
    note = await create_received_note(owner_client, supplier=supplier, store=store, item=ribeye)
    await post_cancellation(owner_client, cutting)

    await cancel_note(owner_client, note=note)

    assert await get_state() == INITIAL_STATE
