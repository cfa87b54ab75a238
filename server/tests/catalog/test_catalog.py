from tests.support.accounts import create_employee
from tests.support.http import get_json, patch_json


async def get_catalog_response(client, *, store, etag=""):
    return await client.get(
        "/catalog", params={"storeId": store["id"]}, headers={"If-None-Match": etag}
    )


async def test_catalog_item_has_no_cost(owner_client, store, item):
    catalog = await get_json(owner_client, "/catalog", storeId=store["id"])

    assert catalog["items"] == [
        {
            "id": item["id"],
            "categoryId": item["categoryId"],
            "name": "Mince",
            "unit": "kg",
            "price": "12.00",
            "taxRate": "10",
            "barcode": None,
            "plu": None,
            "isLowStock": True,
        }
    ]


async def test_catalog_omits_archived_items(owner_client, store, item):
    await patch_json(owner_client, f"/items/{item['id']}", active=False)

    assert (await get_json(owner_client, "/catalog", storeId=store["id"]))["items"] == []


async def test_catalog_names_the_open_session(employee_client, store, cash_session):
    catalog = await get_json(employee_client, "/catalog", storeId=store["id"])

    assert catalog["openCashSessionId"] == cash_session["id"]


async def test_unchanged_catalog_answers_304(owner_client, store, item):
    etag = (await get_catalog_response(owner_client, store=store)).headers["ETag"]

    assert (await get_catalog_response(owner_client, store=store, etag=etag)).status_code == 304


async def test_price_change_invalidates_the_etag(owner_client, store, item):
    etag = (await get_catalog_response(owner_client, store=store)).headers["ETag"]

    await patch_json(owner_client, f"/items/{item['id']}", price="13.00")

    assert (await get_catalog_response(owner_client, store=store, etag=etag)).status_code == 200


async def test_employee_without_can_sell_gets_no_catalog(owner_client, store):
    client = await create_employee(owner_client, can_sell=False)

    assert (await get_catalog_response(client, store=store)).status_code == 403


async def test_other_business_cannot_read_catalog(other_business_client, store):
    assert (await get_catalog_response(other_business_client, store=store)).status_code == 404
