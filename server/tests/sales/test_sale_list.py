import pytest

from tests.support.clock import set_clock
from tests.support.http import get_json, get_results, patch_json, read_invalid_fields
from tests.support.sales import create_sale, list_sale_ids, void_sale


@pytest.fixture
async def sale(owner_client, store, item):
    """The owner's card sale of 9.00."""
    return await create_sale(owner_client, store=store, item=item)


async def test_newest_sale_comes_first(owner_client, store, item, sale):
    newer_sale = await create_sale(owner_client, store=store, item=item)

    assert await list_sale_ids(owner_client) == [newer_sale["id"], sale["id"]]


async def test_list_filters_by_store(owner_client, store, second_store, item, sale):
    await create_sale(owner_client, store=second_store, item=item)

    assert await list_sale_ids(owner_client, storeId=store["id"]) == [sale["id"]]


async def test_list_filters_by_employee(owner_client, employee_client, store, item, sale):
    await create_sale(employee_client, store=store, item=item)

    assert await list_sale_ids(owner_client, memberId=owner_client.member["id"]) == [sale["id"]]


async def test_list_filters_by_method(owner_client, store, item, cash_session, sale):
    await create_sale(owner_client, store=store, item=item, method="cash")

    assert await list_sale_ids(owner_client, method="card") == [sale["id"]]


@pytest.mark.parametrize(("day", "expected_count"), [("2026-03-02", 1), ("2026-03-03", 0)])
async def test_evening_sale_belongs_to_its_local_day(
    owner_client, store, item, day, expected_count
):
    await patch_json(owner_client, "/business", timeZone="America/Mexico_City")
    with set_clock("2026-03-02T19:30:00-06:00"):
        await create_sale(owner_client, store=store, item=item)

    sale_ids = await list_sale_ids(owner_client, **{"from": day, "to": day})

    assert len(sale_ids) == expected_count


async def test_reversed_date_range_is_refused(owner_client):
    response = await owner_client.get("/sales", params={"from": "2026-03-03", "to": "2026-03-02"})

    assert read_invalid_fields(response) == ["to"]


async def test_search_finds_a_ticket_number(owner_client, store, item, sale):
    await create_sale(owner_client, store=store, item=item)

    assert await list_sale_ids(owner_client, search="1") == [sale["id"]]


async def test_search_finds_a_reference_in_any_case(owner_client, store, item, sale):
    await create_sale(owner_client, store=store, item=item)

    assert await list_sale_ids(owner_client, search=sale["reference"].lower()) == [sale["id"]]


async def test_search_for_other_text_finds_nothing(owner_client, sale):
    assert await list_sale_ids(owner_client, search="mince") == []


async def test_summary_follows_the_filters(owner_client, store, second_store, item, sale):
    await create_sale(owner_client, store=store, item=item, quantity="1")
    await create_sale(owner_client, store=second_store, item=item)

    summary = await get_json(owner_client, "/sales/summary", storeId=store["id"])

    assert summary == {"salesTotal": "21.00", "ticketCount": 2}


async def test_summary_omits_voided_sales(owner_client, sale):
    await void_sale(owner_client, sale=sale)

    summary = await get_json(owner_client, "/sales/summary")

    assert summary == {"salesTotal": "0.00", "ticketCount": 0}


async def test_employee_lists_only_their_own_sales(employee_client, store, item, sale):
    own_sale = await create_sale(employee_client, store=store, item=item)

    assert await get_results(employee_client, "/sales") == [own_sale]


async def test_employee_cannot_read_a_colleagues_sale(employee_client, sale):
    assert (await employee_client.get(f"/sales/{sale['id']}")).status_code == 404


async def test_other_business_cannot_read_sale(other_business_client, sale):
    assert (await other_business_client.get(f"/sales/{sale['id']}")).status_code == 404


async def test_list_omits_sales_of_another_business(other_business_client, sale):
    assert await list_sale_ids(other_business_client) == []
