import asyncio

from tests.support.sales import post_void
from tests.support.treasury import get_customer_balance, post_payment


async def test_voids_and_collections_in_parallel_are_all_saved(
    owner_client, customer, store, second_store, sell_on_account
):
    requests = []
    for sale_store in [store, second_store] * 2:
        sale = await sell_on_account(store=sale_store)
        requests.append(post_void(owner_client, sale=sale))
        requests.append(post_payment(owner_client, party=customer, amount="10.00"))

    responses = await asyncio.gather(*requests)

    assert {response.status_code for response in responses} == {200, 201}
    assert await get_customer_balance(owner_client, customer=customer) == "-40.00"
