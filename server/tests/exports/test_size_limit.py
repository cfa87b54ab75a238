from tests.support.http import read_error
from tests.support.reports import MARCH, create_sale_at

# The byte order mark and the headings.
EMPTY_SALES_EXPORT_BYTES = 68


async def test_file_at_the_limit_is_sent(owner_client):
    params = {**MARCH, "maxBytes": EMPTY_SALES_EXPORT_BYTES}

    response = await owner_client.get("/exports/sales", params=params)

    assert (response.status_code, len(response.content)) == (200, EMPTY_SALES_EXPORT_BYTES)


async def test_row_beyond_the_limit_refuses_the_file(owner_client, store, item):
    await create_sale_at(owner_client, "2026-03-14T10:00Z", store=store, item=item, method="card")
    params = {**MARCH, "maxBytes": EMPTY_SALES_EXPORT_BYTES}

    response = await owner_client.get("/exports/sales", params=params)

    assert read_error(response) == (422, "export_too_large")
