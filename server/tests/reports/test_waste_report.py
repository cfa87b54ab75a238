from tests.support.clock import set_clock
from tests.support.http import patch_json, post_json
from tests.support.reports import get_report, pick_fields
from tests.support.sales import create_sale
from tests.support.stock import create_waste

INSTANT = "2026-03-02T10:00+01:00"
EMPTY_REPORT = {"rows": [], "reasons": [], "totals": {"value": "0.00", "salesPercent": None}}


async def test_waste_keeps_its_cost_by_item_and_reason(owner_client, store, item):
    with set_clock(INSTANT):
        await create_waste(owner_client, store=store, item=item, quantity="0.750")
        await create_waste(owner_client, store=store, item=item, quantity="1.000", reason="trim")
        await create_sale(owner_client, store=store, item=item, quantity="10")
    await patch_json(owner_client, f"/items/{item['id']}", cost="9.00")

    report = await get_report(owner_client, "waste")

    assert pick_fields(report["rows"], "name", "quantity", "value") == [("Mince", "1.750", "12.25")]
    assert pick_fields(report["reasons"], "reason", "value") == [
        ("trim", "7.00"),
        ("spoiled", "5.25"),
    ]
    assert report["totals"] == {"value": "12.25", "salesPercent": "10.2"}


async def test_cancelled_waste_is_not_counted(owner_client, store, item):
    with set_clock(INSTANT):
        waste = await create_waste(owner_client, store=store, item=item)
    await post_json(owner_client, f"/waste/{waste['id']}/cancel", reason="Mistake")

    assert await get_report(owner_client, "waste") == EMPTY_REPORT


async def test_waste_stays_in_its_store_and_business(
    owner_client, other_business_client, store, second_store, item
):
    with set_clock(INSTANT):
        await create_waste(owner_client, store=store, item=item)

    assert await get_report(owner_client, "waste", storeId=second_store["id"]) == EMPTY_REPORT
    assert await get_report(other_business_client, "waste") == EMPTY_REPORT
