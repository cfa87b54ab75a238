"""Stock, transfers, cuttings, waste and counts are for the owners of their business only."""

from uuid import uuid4

import pytest

from tests.support.http import get_results, read_json
from tests.support.items import create_item
from tests.support.stock import (
    build_lines,
    create_waste,
    post_adjustment,
    post_cutting,
    post_transfer,
    post_waste,
    put_count_line,
    start_count,
)

LIST_PATHS = ["/transfers", "/cuttings", "/waste", "/stock-counts"]


@pytest.fixture
async def collect_statuses(owner_client, store, second_store, item):
    """Create one record of each kind and return a function that calls every route for them."""
    side = await create_item(owner_client, name="Side of beef")
    transfer = read_json(
        await post_transfer(owner_client, origin=store, destination=second_store, item=item)
    )
    cutting = read_json(
        await post_cutting(owner_client, store=store, item=side, cuts=[(item, "5")])
    )
    waste = await create_waste(owner_client, store=store, item=item)
    count = await start_count(owner_client, store=store)
    params = {"storeId": store["id"], "itemId": side["id"]}
    # The union of all bodies: each route ignores the fields of the others.
    body = params | {
        "clientId": str(uuid4()),
        "fromStoreId": store["id"],
        "toStoreId": second_store["id"],
        "lines": build_lines((item, "1")),
        "quantity": "2",
        "delta": "2",
        "reason": "other",
        "isSoldHere": False,
    }
    item_path = f"/stock/items/{item['id']}"
    transfer_path = f"/transfers/{transfer['id']}"
    count_path = f"/stock-counts/{count['id']}"
    record_paths = [
        transfer_path,
        count_path,
        f"/cuttings/{cutting['id']}",
        f"/waste/{waste['id']}",
    ]
    paths_by_method = {
        "GET": [
            *LIST_PATHS,
            *record_paths,
            item_path,
            f"{count_path}/lines",
            "/stock",
            "/stock/summary",
            "/stock/movements",
            "/waste/summary",
            "/cuttings/template",
        ],
        "POST": [
            *LIST_PATHS,
            *(f"{path}/cancel" for path in record_paths),
            f"{transfer_path}/send",
            f"{transfer_path}/receive",
            f"{count_path}/confirm",
            "/stock/adjustments",
            "/cuttings/preview",
        ],
        "PATCH": [item_path, transfer_path],
        "PUT": [f"{count_path}/lines/{item['id']}"],
        "DELETE": [f"{count_path}/lines/{item['id']}"],
    }

    async def call_routes(client):
        return {
            (method, path): (
                await client.request(method, path, params=params, json=body)
            ).status_code
            for method, paths in paths_by_method.items()
            for path in paths
        }

    return call_routes


async def test_employee_is_forbidden(employee_client, collect_statuses):
    statuses = await collect_statuses(employee_client)

    assert statuses == dict.fromkeys(statuses, 403)


async def test_other_business_finds_no_record(other_business_client, collect_statuses):
    statuses = await collect_statuses(other_business_client)

    assert statuses == dict.fromkeys(statuses, 404)


@pytest.mark.usefixtures("collect_statuses")
async def test_other_business_lists_no_record(other_business_client):
    lists = [await get_results(other_business_client, path) for path in LIST_PATHS]

    assert lists == [[], [], [], []]


async def test_item_of_another_business_is_not_found(
    owner_client, other_business_client, store, second_store, item
):
    foreign_item = await create_item(other_business_client)
    count = await start_count(owner_client, store=store)

    responses = [
        await post_adjustment(owner_client, store=store, item=foreign_item),
        await post_waste(owner_client, store=store, item=foreign_item),
        await post_transfer(
            owner_client, origin=store, destination=second_store, item=foreign_item
        ),
        await post_cutting(owner_client, store=store, item=item, cuts=[(foreign_item, "1")]),
        await put_count_line(owner_client, count=count, item=foreign_item, quantity="1"),
    ]

    assert [response.status_code for response in responses] == [404] * 5
