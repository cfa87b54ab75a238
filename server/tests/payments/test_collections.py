from tests.support.http import get_results, patch_json, read_error
from tests.support.sales import void_sale
from tests.support.treasury import (
    build_allocation,
    create_customer,
    create_payment,
    get_customer_balance,
    get_sale_paid,
    post_payment,
    reverse_payment,
)


async def test_partial_collection_leaves_the_rest_outstanding(owner_client, sell_on_account):
    customer = await create_customer(owner_client, creditLimit="2000.00")
    await sell_on_account(customer=customer, quantity="125")

    await create_payment(owner_client, party=customer, amount="500.00")

    [document] = await get_results(
        owner_client, "/payments/unpaid-documents", direction="collection", partyId=customer["id"]
    )
    assert (document["total"], document["outstanding"]) == ("1500.00", "1000.00")
    assert await get_customer_balance(owner_client, customer=customer) == "1000.00"


async def test_collection_is_allocated_oldest_first(owner_client, customer, sell_on_account):
    sales = [await sell_on_account() for _ in range(2)]

    payment = await create_payment(owner_client, party=customer, amount="10.00")

    assert payment["allocations"] == [
        {"docId": sales[0]["id"], "number": "#1", "amount": "9.00"},
        {"docId": sales[1]["id"], "number": "#2", "amount": "1.00"},
    ]


async def test_collection_pays_the_chosen_sale(owner_client, customer, sell_on_account):
    sales = [await sell_on_account() for _ in range(2)]

    await create_payment(
        owner_client, party=customer, amount="9", allocations=[build_allocation(sales[1], "9")]
    )

    assert [await get_sale_paid(owner_client, sale=sale) for sale in sales] == ["0.00", "9.00"]


async def test_excess_becomes_credit(owner_client, customer, sell_on_account):
    await sell_on_account()

    payment = await create_payment(owner_client, party=customer, amount="20.00")

    assert payment["unallocated"] == "11.00"
    assert await get_customer_balance(owner_client, customer=customer) == "-11.00"


async def test_voided_sale_takes_no_collection(owner_client, customer, sell_on_account):
    sale = await void_sale(owner_client, sale=await sell_on_account())

    response = await post_payment(
        owner_client, party=customer, amount="9", allocations=[build_allocation(sale, "9")]
    )

    assert response.json()["message"] == "#1 has €0.00 left to pay, so it can't take €9.00."


async def test_archived_customer_can_settle_their_debt(owner_client, customer, sell_on_account):
    await sell_on_account()
    await patch_json(owner_client, f"/customers/{customer['id']}", active=False)

    await create_payment(owner_client, party=customer, amount="9.00")

    assert await get_customer_balance(owner_client, customer=customer) == "0.00"


async def test_supplier_is_not_a_party_of_a_collection(owner_client, supplier):
    response = await post_payment(owner_client, party=supplier, amount="1", direction="collection")

    assert read_error(response) == (404, "not_found")


async def test_reversal_reopens_sales_paid_from_its_credit(owner_client, customer, sell_on_account):
    payment = await create_payment(owner_client, party=customer, amount="20.00")
    sale = await sell_on_account()

    await reverse_payment(owner_client, payment=payment)

    assert await get_sale_paid(owner_client, sale=sale) == "0.00"
    assert await get_customer_balance(owner_client, customer=customer) == "9.00"


async def test_other_credit_pays_a_sale_reopened_by_a_reversal(
    owner_client, customer, sell_on_account
):
    sale = await sell_on_account()
    payment = await create_payment(owner_client, party=customer, amount="9.00")
    await create_payment(owner_client, party=customer, amount="4.00")

    await reverse_payment(owner_client, payment=payment)

    assert await get_sale_paid(owner_client, sale=sale) == "4.00"
