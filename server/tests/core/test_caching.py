import pytest


@pytest.mark.parametrize("path", ["/items", "/members", "/exports/stock-value"])
async def test_response_forbids_caching(owner_client, path):
    response = await owner_client.get(path)

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")
