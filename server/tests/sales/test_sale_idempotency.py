import asyncio

import pytest

from tests.support.cash import close_cash_session, get_expected_cash, open_cash_session
from tests.support.http import patch_json, post_json, read_error
from tests.support.items import get_stock_quantity
from tests.support.sales import build_line, build_sale, list_sale_ids


@pytest.fixture
def body(store, item):
    return build_sale(store=store, item=item, quantity="0.750", method="cash")


async def test_repeat_returns_the_existing_sale(owner_client, cash_session, body):
    sale = await post_json(owner_client, "/sales", **body)

    assert await post_json(owner_client, "/sales", **body) == sale


async def test_parallel_repeats_count_once(owner_client, store, item, cash_session, body):
    await asyncio.gather(*(post_json(owner_client, "/sales", **body) for _ in range(5)))

    assert len(await list_sale_ids(owner_client)) == 1
    assert await get_stock_quantity(owner_client, store=store, item=item) == "-0.750"
    assert await get_expected_cash(owner_client, session=cash_session) == "59.00"


async def test_repeat_may_spell_numbers_differently(owner_client, item, cash_session, body):
    sale = await post_json(owner_client, "/sales", **body)

    body["lines"] = [build_line(item, 0.75, price=12)]

    assert await post_json(owner_client, "/sales", **body) == sale


async def test_repeat_succeeds_after_a_price_change(owner_client, item, cash_session, body):
    sale = await post_json(owner_client, "/sales", **body)

    await patch_json(owner_client, f"/items/{item['id']}", price="13.00")

    assert await post_json(owner_client, "/sales", **body) == sale


async def test_repeat_succeeds_after_the_till_closed(owner_client, cash_session, body):
    sale = await post_json(owner_client, "/sales", **body)

    await close_cash_session(owner_client, session=cash_session, counted="59.00")

    assert await post_json(owner_client, "/sales", **body) == sale


async def test_client_id_with_different_content_is_refused(owner_client, cash_session, body):
    await post_json(owner_client, "/sales", **body)

    response = await owner_client.post("/sales", json={**body, "method": "card"})

    assert read_error(response) == (422, "client_id_reused")


async def test_client_id_of_another_member_is_refused(
    owner_client, employee_client, cash_session, body
):
    await post_json(owner_client, "/sales", **body)

    assert read_error(await employee_client.post("/sales", json=body)) == (422, "client_id_reused")


async def test_client_id_used_in_two_stores_at_once_saves_one_sale(
    owner_client, store, second_store, body
):
    responses = await asyncio.gather(
        *(
            owner_client.post("/sales", json={**body, "method": "card", "storeId": store_id})
            for store_id in [store["id"], second_store["id"]]
        )
    )

    assert sorted(response.status_code for response in responses) == [201, 422]


async def test_refusal_does_not_consume_the_client_id(owner_client, store, body):
    await owner_client.post("/sales", json=body)

    await open_cash_session(owner_client, store=store)

    assert (await owner_client.post("/sales", json=body)).status_code == 201
