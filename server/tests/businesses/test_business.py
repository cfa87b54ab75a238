from tests.support.http import get_json, patch_json, read_error, read_invalid_fields
from tests.support.sales import create_sale


async def test_update_changes_only_the_sent_fields(owner_client):
    await patch_json(owner_client, "/business", taxId="B123")

    business = await get_json(owner_client, "/business")

    assert (business["taxId"], business["name"]) == ("B123", "Ortega Butchers")


async def test_null_clears_an_optional_field(owner_client):
    await patch_json(owner_client, "/business", address="Plaza Mayor 1")

    assert (await patch_json(owner_client, "/business", address=None))["address"] is None


async def test_null_is_refused_for_a_required_field(owner_client):
    response = await owner_client.patch("/business", json={"name": None})

    assert read_invalid_fields(response) == ["name"]


async def test_currency_can_change_before_the_first_sale(owner_client):
    assert (await patch_json(owner_client, "/business", currency="mxn"))["currency"] == "MXN"


async def test_currency_is_fixed_after_a_sale(owner_client, store, item):
    await create_sale(owner_client, store=store, item=item)

    response = await owner_client.patch("/business", json={"currency": "MXN"})

    assert read_error(response) == (422, "currency_in_use")


async def test_update_leaves_another_business_unchanged(owner_client, other_business_client):
    await patch_json(other_business_client, "/business", name="Renamed")

    assert (await get_json(owner_client, "/business"))["name"] == "Ortega Butchers"


async def test_time_zone_option_is_named_in_the_request_language(anonymous_client):
    anonymous_client.headers["Accept-Language"] = "es"

    options = await get_json(anonymous_client, "/region-options")

    expected = {"id": "Europe/London", "name": "Londres, Reino Unido", "currency": "GBP"}
    assert expected in options["timeZones"]
