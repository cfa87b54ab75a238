import pytest

from tests.support.accounts import PASSWORD
from tests.support.clock import set_clock
from tests.support.http import get_json, patch_json, post_json
from tests.support.items import create_item
from tests.support.sales import create_sale, void_sale
from tests.support.stock import add_stock


async def get_dashboard(client, *, store):
    return await get_json(client, "/dashboard", storeId=store["id"])


@pytest.fixture
def sell_at(owner_client, store, item):
    """Return a function that sells 9.00 at each ISO instant."""

    async def create_sales(*instants):
        for instant in instants:
            with set_clock(instant):
                await create_sale(owner_client, store=store, item=item)

    return create_sales


async def test_new_business_has_a_zero_dashboard(owner_client, store):
    dashboard = await get_dashboard(owner_client, store=store)

    expected = {
        "salesTotal": "0.00",
        "ticketCount": 0,
        "averageTicket": "0.00",
        "cashBalance": None,
        "lowStockCount": 0,
        "recentSales": [],
    }
    assert {name: dashboard[name] for name in expected} == expected


async def test_average_ticket_rounds_half_up(owner_client, store, item):
    await create_sale(owner_client, store=store, item=item, quantity="0.750")
    await create_sale(owner_client, store=store, item=item, quantity="0.001")

    dashboard = await get_dashboard(owner_client, store=store)

    assert (dashboard["salesTotal"], dashboard["averageTicket"]) == ("9.01", "4.51")


async def test_voided_sale_does_not_count(owner_client, store, item):
    await void_sale(owner_client, sale=await create_sale(owner_client, store=store, item=item))

    dashboard = await get_dashboard(owner_client, store=store)

    assert (dashboard["salesTotal"], dashboard["hourlySales"]) == ("0.00", [])


async def test_sale_of_another_store_does_not_count(owner_client, store, second_store, item):
    await create_sale(owner_client, store=second_store, item=item)

    assert (await get_dashboard(owner_client, store=store))["ticketCount"] == 0


async def test_cash_balance_is_the_expected_cash(owner_client, store, item, cash_session):
    await create_sale(owner_client, store=store, item=item, method="cash")

    assert (await get_dashboard(owner_client, store=store))["cashBalance"] == "59.00"


async def test_low_stock_count_omits_stocked_items(owner_client, store, item):
    await create_item(owner_client, name="Oxtail")
    await add_stock(owner_client, store=store, item=item, quantity="5")

    assert (await get_dashboard(owner_client, store=store))["lowStockCount"] == 1


async def test_today_starts_at_local_midnight(owner_client, store, sell_at):
    await sell_at("2026-03-01T23:59:00+01:00", "2026-03-02T00:01:00+01:00")

    with set_clock("2026-03-02T12:00:00+01:00"):
        dashboard = await get_dashboard(owner_client, store=store)

    assert (dashboard["date"], dashboard["ticketCount"]) == ("2026-03-02", 1)


async def test_last_week_counts_up_to_the_same_local_time(owner_client, store, sell_at):
    await sell_at("2026-03-23T11:30:00+01:00", "2026-03-23T12:30:00+01:00")

    with set_clock("2026-03-30T12:00:00+02:00"):  # Daylight saving began on 29 March.
        dashboard = await get_dashboard(owner_client, store=store)

    assert dashboard["lastWeekSalesTotal"] == "9.00"


async def test_sales_are_grouped_by_local_hour(owner_client, store, sell_at):
    await patch_json(owner_client, "/business", timeZone="Asia/Kolkata")
    await sell_at(*(f"2026-03-02T{time}+05:30" for time in ["09:05:00", "09:55:00", "11:10:00"]))

    with set_clock("2026-03-02T12:00:00+05:30"):
        dashboard = await get_dashboard(owner_client, store=store)

    assert dashboard["hourlySales"] == [
        {"hour": 9, "salesTotal": "18.00"},
        {"hour": 11, "salesTotal": "9.00"},
    ]


async def test_other_business_cannot_read_dashboard(other_business_client, store):
    response = await other_business_client.get("/dashboard", params={"storeId": store["id"]})

    assert response.status_code == 404


@pytest.mark.parametrize("flag", ["hasItems", "hasSales", "hasRecoveryCode"])
async def test_new_business_has_no_setup_step_completed(owner_client, store, flag):
    assert (await get_dashboard(owner_client, store=store))[flag] is False


async def test_first_item_sets_only_has_items(owner_client, store, item):
    dashboard = await get_dashboard(owner_client, store=store)

    assert (dashboard["hasItems"], dashboard["hasSales"]) == (True, False)


async def test_sale_in_another_store_sets_has_sales(owner_client, store, second_store, item):
    await create_sale(owner_client, store=second_store, item=item)

    assert (await get_dashboard(owner_client, store=store))["hasSales"] is True


async def test_recovery_code_sets_has_recovery_code(owner_client, store):
    await post_json(owner_client, "/auth/recovery-code", currentPassword=PASSWORD)

    assert (await get_dashboard(owner_client, store=store))["hasRecoveryCode"] is True
