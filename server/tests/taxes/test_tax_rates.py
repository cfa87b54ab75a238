from tests.support.http import get_results
from tests.support.items import create_item


async def replace_tax_rate(client):
    await client.post("/tax-rates/replace", json={"oldRate": "10", "newRate": "7.5"})


async def test_rates_are_listed_with_their_item_counts(owner_client):
    for tax_rate in ["21", "4", "4"]:
        await create_item(owner_client, taxRate=tax_rate)

    assert await get_results(owner_client, "/tax-rates") == [
        {"rate": "4", "itemCount": 2},
        {"rate": "21", "itemCount": 1},
    ]


async def test_replacement_changes_only_items_with_the_old_rate(owner_client, item):
    await create_item(owner_client, taxRate="21")

    await replace_tax_rate(owner_client)

    assert [row["rate"] for row in await get_results(owner_client, "/tax-rates")] == ["7.5", "21"]


async def test_replacement_leaves_another_business_unchanged(
    owner_client, other_business_client, item
):
    await replace_tax_rate(other_business_client)

    assert await get_results(owner_client, "/tax-rates") == [{"rate": "10", "itemCount": 1}]
