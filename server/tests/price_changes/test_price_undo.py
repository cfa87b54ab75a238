import pytest

from tests.support.http import get_json, get_results, patch_json, read_error, read_json
from tests.support.items import create_item
from tests.support.price_changes import build_price_line, create_price_change, get_price, post_undo


@pytest.fixture
async def ribeye(owner_client):
    return await create_item(owner_client, name="Ribeye", price="29.90")


@pytest.fixture
async def change(owner_client, item, ribeye):
    return await create_price_change(
        owner_client, build_price_line(item, "13.20"), build_price_line(ribeye, "32.89")
    )


@pytest.fixture
async def later_change(owner_client, item, change):
    return await create_price_change(
        owner_client, build_price_line(item, "14.00", oldPrice="13.20")
    )


async def test_undo_restores_the_old_prices(owner_client, item, ribeye, change):
    undone = read_json(await post_undo(owner_client, change))

    assert (undone["undoneBy"], undone["canUndo"]) == (owner_client.member["id"], False)
    assert await get_price(owner_client, item) == "12.00"
    assert await get_price(owner_client, ribeye) == "29.90"


async def test_second_undo_is_refused(owner_client, change):
    await post_undo(owner_client, change)

    assert read_error(await post_undo(owner_client, change)) == (422, "price_change_already_undone")


async def test_repeating_an_undone_change_does_not_apply_it(owner_client, item, change):
    await post_undo(owner_client, change)

    await create_price_change(owner_client, *change["lines"], client_id=change["clientId"])

    assert await get_price(owner_client, item) == "12.00"


async def test_earlier_change_cannot_be_undone(owner_client, change, later_change):
    assert read_error(await post_undo(owner_client, change)) == (422, "price_change_not_latest")


async def test_undo_makes_the_previous_change_undoable(owner_client, change, later_change):
    await post_undo(owner_client, later_change)

    assert (await get_json(owner_client, f"/price-changes/{change['id']}"))["canUndo"] is True


async def test_price_edited_since_refuses_the_whole_undo(owner_client, item, ribeye, change):
    await patch_json(owner_client, f"/items/{ribeye['id']}", price="35.00")

    assert read_error(await post_undo(owner_client, change)) == (422, "item_repriced")
    assert await get_price(owner_client, item) == "13.20"


async def test_price_already_restored_does_not_block_undo(owner_client, item, ribeye, change):
    await patch_json(owner_client, f"/items/{ribeye['id']}", price="29.90")

    await post_undo(owner_client, change)

    assert await get_price(owner_client, item) == "12.00"


async def test_changes_are_paged_newest_first(owner_client, change, later_change):
    page = await get_json(owner_client, "/price-changes", limit=1)
    next_rows = await get_results(owner_client, "/price-changes", cursor=page["nextCursor"])

    assert [row["id"] for row in page["results"] + next_rows] == [later_change["id"], change["id"]]


async def test_another_business_cannot_see_or_undo(other_business_client, change):
    assert await get_results(other_business_client, "/price-changes") == []
    assert (await other_business_client.get(f"/price-changes/{change['id']}")).status_code == 404
    assert (await post_undo(other_business_client, change)).status_code == 404


async def test_employee_cannot_see_or_undo(employee_client, change):
    assert (await employee_client.get("/price-changes")).status_code == 403
    assert (await employee_client.get(f"/price-changes/{change['id']}")).status_code == 403
    assert (await post_undo(employee_client, change)).status_code == 403
