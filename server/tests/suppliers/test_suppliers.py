import pytest

from tests.support.clock import set_clock
from tests.support.http import get_json, get_results, patch_json, read_error, read_invalid_fields
from tests.support.purchasing import create_invoice, create_note, create_supplier
from tests.support.treasury import create_payment


async def list_names(client, **params):
    return [supplier["name"] for supplier in await get_results(client, "/suppliers", **params)]


async def test_new_supplier_is_owed_nothing(supplier):
    assert (supplier["balance"], supplier["overdueTotal"]) == ("0.00", "0.00")


@pytest.mark.parametrize(
    ("field", "value"), [("name", " "), ("termsDays", -1), ("termsDays", 366), ("phone", "call me")]
)
async def test_invalid_field_is_refused(owner_client, field, value):
    response = await owner_client.post(
        "/suppliers", json={"name": "Sierra Meats", "termsDays": 30, field: value}
    )

    assert read_invalid_fields(response) == [field]


async def test_update_changes_only_the_given_fields(owner_client, supplier):
    updated = await patch_json(owner_client, f"/suppliers/{supplier['id']}", phone="+34 921 000")

    assert updated == {**supplier, "phone": "+34 921 000"}


@pytest.mark.parametrize("search", ["avicola", "SUR AVÍ", "b123"])
async def test_search_matches_name_or_tax_id(owner_client, supplier, search):
    await create_supplier(owner_client, name="Avícola del Sur", taxId="B1234")

    assert await list_names(owner_client, search=search) == ["Avícola del Sur"]


async def test_archived_supplier_is_listed_separately(owner_client, supplier):
    await patch_json(owner_client, f"/suppliers/{supplier['id']}", active=False)

    assert await list_names(owner_client) == []
    assert await list_names(owner_client, active=False) == ["Sierra Meats"]


async def test_overdue_total_is_the_unpaid_part_of_late_invoices(owner_client, supplier, invoice):
    await create_invoice(owner_client, supplier=supplier, total="20.00", date="2026-04-01")
    await create_payment(owner_client, party=supplier, amount="30.00")

    with set_clock("2026-04-15T10:00:00Z"):
        [row] = await get_results(owner_client, "/suppliers")

    assert (row["balance"], row["overdueTotal"]) == ("60.00", "40.00")


async def test_only_received_notes_count_as_uninvoiced(
    owner_client, supplier, store, item, receive_delivery
):
    await create_note(owner_client, supplier=supplier, store=store, item=item)
    await create_invoice(owner_client, supplier=supplier, notes=[await receive_delivery()])
    await receive_delivery()

    detail = await get_json(owner_client, f"/suppliers/{supplier['id']}")

    assert detail["uninvoicedNoteCount"] == 1


@pytest.mark.parametrize("method", ["GET", "PATCH"])
async def test_other_business_cannot_reach_supplier(other_business_client, supplier, method):
    response = await other_business_client.request(method, f"/suppliers/{supplier['id']}", json={})

    assert read_error(response) == (404, "not_found")
