"""Fixtures that the purchasing and treasury packages import in their `conftest.py`."""

from functools import partial

import pytest

from tests.support.purchasing import create_invoice, create_received_note, create_supplier
from tests.support.treasury import create_account_sale, create_customer

__all__ = ["customer", "invoice", "receive_delivery", "sell_on_account", "supplier"]


@pytest.fixture
async def supplier(owner_client):
    """Sierra Meats, with 30 days' terms and prices that include tax."""
    return await create_supplier(owner_client)


@pytest.fixture
async def customer(owner_client):
    """Casa Paco, with a credit limit of 100.00."""
    return await create_customer(owner_client)


@pytest.fixture
async def invoice(owner_client, supplier):
    """F-1 of 10 March 2026, for 70.00."""
    return await create_invoice(owner_client, supplier=supplier, number="F-1", total="70.00")


@pytest.fixture
def receive_delivery(owner_client, supplier, store, item):
    """Receives 10 kg of `item` at 7.00, unless told otherwise."""
    return partial(create_received_note, owner_client, supplier=supplier, store=store, item=item)


@pytest.fixture
def sell_on_account(owner_client, customer, store, item):
    """Sells 9.00 of `item` to `customer`, unless told otherwise."""
    return partial(create_account_sale, owner_client, customer=customer, store=store, item=item)
