import pytest

from tests.support.items import create_item


@pytest.fixture(autouse=True)
async def item(owner_client):
    """Mince at 12.00 per kg, with PLU 101."""
    return await create_item(owner_client, plu=101)
