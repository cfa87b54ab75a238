import re
from uuid import uuid4

import pytest

from tests.support.http import get_results
from tests.support.openapi import ROUTES
from tests.support.servers import open_event_socket, receive_events_until
from tests.support.treasury import create_payment

PATHS = ("/suppliers", "/delivery-notes", "/invoices", "/customers", "/payments")


async def test_employee_is_forbidden_from_every_route(employee_client):
    status_codes = set()
    for method, path in (route.split() for route in ROUTES):
        if path.startswith(PATHS):
            url = re.sub(r"{\w+}", str(uuid4()), path)
            status_codes.add((await employee_client.request(method, url, json={})).status_code)

    assert status_codes == {403}


@pytest.mark.parametrize("path", PATHS)
async def test_list_omits_records_of_another_business(
    owner_client, other_business_client, customer, invoice, receive_delivery, path
):
    await receive_delivery()
    await create_payment(owner_client, party=customer, amount="5.00")

    assert len(await get_results(owner_client, path)) == 1
    assert await get_results(other_business_client, path) == []


async def test_seller_hears_only_of_changed_customers(
    owner_client, employee_client, supplier, customer, invoice, cash_session, receive_delivery
):
    async with open_event_socket(employee_client) as websocket:
        await receive_delivery()
        await create_payment(owner_client, party=supplier, amount="5.00", session=cash_session)
        await create_payment(owner_client, party=customer, amount="5.00")
        messages = await receive_events_until(websocket, "customer.updated")

    assert [message["type"] for message in messages] == ["customer.updated"]
