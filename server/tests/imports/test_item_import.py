import asyncio

import pytest

from tests.support.http import get_results
from tests.support.imports import get_row_counts
from tests.support.items import create_category, create_item, get_stock_quantity
from tests.support.sales import create_sale


@pytest.fixture
async def item(owner_client):
    category = await create_category(owner_client, name="Beef")
    return await create_item(owner_client, category=category, plu=101, barcode="0050000463916")


async def test_preview_writes_nothing(owner_client, item_importer):
    job = await item_importer.preview_file("Name,Category,Unit,Price\nHam,Pork,kg,9.50")

    assert await item_importer.list_messages(job) == ["New category: Pork"]
    assert await get_results(owner_client, "/categories") == []
    assert await item_importer.list_item_lines() == []


@pytest.mark.usefixtures("item")
@pytest.mark.parametrize(
    ("row", "expected_name"),
    [
        ("Ground,101,", "Ground"),
        ("Ground,,050000463916", "Ground"),
        ("Mince,,50000463916", "Mince"),
    ],
)
async def test_row_updates_only_the_cells_that_it_fills(item_importer, row, expected_name):
    job = await item_importer.import_file(
        f"Name,PLU,Barcode,Price,Cost,Category\n{row},13.20,,BEEF"
    )

    assert "Price: 12.00 → 13.20" in await item_importer.list_messages(job)
    assert await item_importer.list_item_lines() == [
        f"{expected_name},Beef,kg,13.20,7.00,10,0050000463916,101,0,0"
    ]


@pytest.mark.usefixtures("item")
async def test_same_name_in_another_category_is_another_item(item_importer):
    job = await item_importer.import_file(
        "Name,Category,Unit,Price\nMince,Pork,kg,8.00\nMince,Beef,kg,12.00"
    )

    assert [row["action"] for row in await item_importer.list_rows(job)] == ["create", "skip"]


@pytest.mark.parametrize("language", ["en", "es"])
async def test_exported_file_imports_without_a_change(
    owner_client, item_importer, store, item, language
):
    category = await create_category(owner_client, name="-Ofertas; más")
    for name in ("=1+1", "'=quoted", 'Pie  12", large', "Twin", "Twin"):
        await create_item(owner_client, category=category, name=name, unit="unit", taxRate="0.5")
    await create_sale(owner_client, store=store, item=item, quantity="1.255")

    job = await item_importer.import_file(await item_importer.export_items(language))

    assert (job["status"], get_row_counts(job)) == ("applied", {"skip": 6})


async def test_formula_name_is_exported_as_text(owner_client, item_importer):
    await create_item(owner_client, name="=1+1")

    assert (await item_importer.list_item_lines())[0].startswith("'=1+1,")


@pytest.mark.parametrize(("replaces_stock", "expected"), [(False, "-0.750"), (True, "10.000")])
async def test_stock_with_movements_is_replaced_only_on_request(
    owner_client, item_importer, store, item, replaces_stock, expected
):
    await create_sale(owner_client, store=store, item=item)

    await item_importer.import_file(
        "Name,Price,Stock\nMince,13.00,10", replacesStock=replaces_stock
    )

    assert await get_stock_quantity(owner_client, store=store, item=item) == expected


async def test_unit_is_fixed_after_a_movement(owner_client, item_importer, store, item):
    await create_sale(owner_client, store=store, item=item)

    job = await item_importer.preview_file("Name,Price,Unit\nMince,12.00,unit")

    assert "its unit can't change" in (await item_importer.list_messages(job))[0]


async def test_plu_taken_after_the_preview_fails_its_row(owner_client, item_importer):
    job = await item_importer.preview_file("Name,Unit,Price,PLU\nHam,kg,9.50,7\nPie,unit,2.00,8")
    await create_item(owner_client, plu=7)

    job = await item_importer.confirm_job(job)

    assert get_row_counts(job) == {"create": 1, "error": 1}
    assert await item_importer.list_messages(job) == ["The code 7 already belongs to Mince."]


async def test_file_confirmed_twice_at_once_creates_each_item_once(item_importer):
    content = "Name,Category,Unit,Price,PLU,Stock\nHam,Pork,kg,9.50,7,5\nPie,Pork,unit,2.00,,3"
    jobs = [await item_importer.preview_file(content) for _ in range(2)]

    await asyncio.gather(*map(item_importer.confirm_job, jobs))

    assert await item_importer.list_item_lines() == [
        "Ham,Pork,kg,9.50,0.00,10,,7,0,5",
        "Pie,Pork,unit,2.00,0.00,10,,,0,3",
    ]


async def test_category_over_the_limit_fails_its_row(item_importer):
    rows = [f"Item {index},Category {index},kg,1.00" for index in range(201)]

    job = await item_importer.import_file("\n".join(["Name,Category,Unit,Price", *rows]))

    assert get_row_counts(job) == {"create": 200, "error": 1}
