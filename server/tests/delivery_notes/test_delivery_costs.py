import pytest

from tests.support.http import get_results, patch_json
from tests.support.items import create_item
from tests.support.purchasing import build_note_line, cancel_note, create_supplier, get_item_cost


async def test_receipt_sets_the_cost(owner_client, item, receive_delivery):
    await receive_delivery(unit_cost="7.40")

    assert await get_item_cost(owner_client, item=item) == "7.40"


async def test_cost_without_tax_is_stored_with_tax(owner_client, item, receive_delivery):
    supplier = await create_supplier(owner_client, pricesExcludeTax=True)

    note = await receive_delivery(supplier=supplier)

    assert (note["subtotal"], note["tax"], note["total"]) == ("70.00", "7.00", "77.00")
    assert await get_item_cost(owner_client, item=item) == "7.70"


@pytest.mark.parametrize(
    ("date", "expected_cost"),
    [("2026-03-09", "8.00"), ("2026-03-10", "9.00"), ("2026-03-11", "9.00")],
)
async def test_cost_is_set_unless_a_later_note_did(
    owner_client, item, receive_delivery, date, expected_cost
):
    await receive_delivery(unit_cost="8.00", date="2026-03-10")

    await receive_delivery(unit_cost="9.00", date=date)

    assert await get_item_cost(owner_client, item=item) == expected_cost


async def test_last_line_of_an_item_gives_its_cost(owner_client, item, receive_delivery):
    await receive_delivery(lines=[build_note_line(item, "1", cost) for cost in ("9.00", "8.00")])

    assert await get_item_cost(owner_client, item=item) == "8.00"


@pytest.mark.parametrize(
    ("cancelled_indexes", "expected_cost"),
    [([0], "9.00"), ([1], "8.00"), ([0, 1], "7.00"), ([1, 0], "7.00")],
)
async def test_cancellation_changes_only_the_cost_that_the_note_set(
    owner_client, item, receive_delivery, cancelled_indexes, expected_cost
):
    notes = [await receive_delivery(unit_cost=cost) for cost in ("8.00", "9.00")]

    for index in cancelled_indexes:
        await cancel_note(owner_client, note=notes[index])

    assert await get_item_cost(owner_client, item=item) == expected_cost


async def test_cancellation_applies_the_note_that_it_had_superseded(
    owner_client, item, receive_delivery
):
    later_note = await receive_delivery(unit_cost="9.00", date="2026-03-11")
    await receive_delivery(unit_cost="8.00", date="2026-03-09")

    await cancel_note(owner_client, note=later_note)

    assert await get_item_cost(owner_client, item=item) == "8.00"


async def test_cancellation_keeps_a_cost_typed_since(owner_client, item, receive_delivery):
    note = await receive_delivery(unit_cost="8.00")
    await patch_json(owner_client, f"/items/{item['id']}", cost="8.50")

    await cancel_note(owner_client, note=note)

    assert await get_item_cost(owner_client, item=item) == "8.50"


async def test_cancellation_restores_a_cost_typed_between_notes(
    owner_client, item, receive_delivery
):
    await receive_delivery(unit_cost="8.00")
    await patch_json(owner_client, f"/items/{item['id']}", cost="8.50")

    await cancel_note(owner_client, note=await receive_delivery(unit_cost="9.00"))

    assert await get_item_cost(owner_client, item=item) == "8.50"


async def test_note_lists_only_the_costs_that_rose(owner_client, item, receive_delivery):
    cheaper_item = await create_item(owner_client, cost="9.00")
    item_without_cost = await create_item(owner_client, cost="0")
    items = [item, cheaper_item, item_without_cost]

    note = await receive_delivery(lines=[build_note_line(entry, "1", "8.00") for entry in items])

    assert note["costIncreases"] == [
        {
            "itemId": item["id"],
            "name": "Mince",
            "unit": "kg",
            "previousCost": "7.00",
            "itemCost": "8.00",
            "price": "12.00",
        }
    ]


async def test_last_costs_are_the_suppliers_own(owner_client, supplier, item, receive_delivery):
    await receive_delivery(unit_cost="8.00", date="2026-03-11")
    await receive_delivery(unit_cost="7.50", date="2026-03-09")
    other_supplier = await create_supplier(owner_client)
    await receive_delivery(supplier=other_supplier, unit_cost="9.00", date="2026-03-12")

    costs = await get_results(owner_client, "/delivery-notes/last-costs", supplierId=supplier["id"])

    assert costs == [{"itemId": item["id"], "unitCost": "8.00"}]


async def test_last_costs_come_from_the_latest_notes(
    owner_client, supplier, item, receive_delivery, monkeypatch
):
    monkeypatch.setattr("kilotill.delivery_notes.queries.LAST_COST_NOTE_COUNT", 1)
    await receive_delivery(date="2026-03-11")
    other_item = await create_item(owner_client, name="Oxtail")
    await receive_delivery(item=other_item, date="2026-03-09")

    costs = await get_results(owner_client, "/delivery-notes/last-costs", supplierId=supplier["id"])

    assert costs == [{"itemId": item["id"], "unitCost": "7.00"}]
