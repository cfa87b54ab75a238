import pytest
from sqlalchemy import text

from tests.support.http import post_json
from tests.support.reconciliation import list_discrepant_figures
from tests.support.sales import create_sale

CORRUPTIONS = {
    "stock_level": "UPDATE stock_levels SET quantity = 1 WHERE item_id = :id",
    "customer_balance": "UPDATE customers SET balance = 1 WHERE id = :id",
    "supplier_balance": "UPDATE suppliers SET balance = 1 WHERE id = :id",
    "open_till": "UPDATE cash_sessions SET sales_total = 1 WHERE id = :id",
}


@pytest.fixture
async def records_by_figure(owner_client, store, item, cash_session):
    customer = await post_json(owner_client, "/customers", name="La Plaza", creditLimit="100")
    await create_sale(owner_client, store=store, item=item, method="cash")
    await create_sale(
        owner_client, store=store, item=item, method="account", customerId=customer["id"]
    )
    return {
        "stock_level": item,
        "customer_balance": customer,
        "supplier_balance": await post_json(owner_client, "/suppliers", name="Sierra", termsDays=0),
        "open_till": cash_session,
    }


async def test_ordinary_trade_has_no_discrepancy(engine, records_by_figure):
    assert await list_discrepant_figures(engine, *records_by_figure.values()) == []


@pytest.mark.parametrize("figure", CORRUPTIONS)
async def test_total_changed_outside_the_services_is_found(engine, records_by_figure, figure):
    async with engine.begin() as connection:
        await connection.execute(text(CORRUPTIONS[figure]), {"id": records_by_figure[figure]["id"]})

    assert await list_discrepant_figures(engine, *records_by_figure.values()) == [figure]
