import pytest

from tests.support.http import patch_json, read_error, read_json
from tests.support.purchasing import (
    build_note_line,
    create_invoice,
    get_supplier_balance,
    post_invoice,
    post_invoice_cancellation,
)
from tests.support.treasury import create_payment


async def test_edited_lines_change_the_debt(owner_client, supplier, item, invoice):
    lines = [build_note_line(item, "5"), {"name": "Crates", "unitCost": "3.00", "taxRate": "0"}]

    updated = await patch_json(owner_client, f"/invoices/{invoice['id']}", lines=lines)

    assert [line["name"] for line in updated["lines"]] == ["Mince", "Crates"]
    assert [entry["total"] for entry in updated["taxes"]] == ["3.00", "35.00"]
    assert await get_supplier_balance(owner_client, supplier=supplier) == "38.00"


async def test_lines_of_a_partly_paid_invoice_are_locked(owner_client, supplier, item, invoice):
    await create_payment(owner_client, party=supplier, amount="30.00")

    response = await owner_client.patch(
        f"/invoices/{invoice['id']}", json={"lines": [build_note_line(item)]}
    )

    assert read_error(response) == (422, "invoice_has_payments")


async def test_due_date_of_a_partly_paid_invoice_can_change(owner_client, supplier, invoice):
    await create_payment(owner_client, party=supplier, amount="30.00")

    updated = await patch_json(owner_client, f"/invoices/{invoice['id']}", dueDate="2026-05-01")

    assert (updated["dueDate"], updated["status"]) == ("2026-05-01", "partial")


async def test_cancellation_removes_the_debt(owner_client, supplier, invoice):
    cancelled = read_json(await post_invoice_cancellation(owner_client, invoice=invoice))

    assert (cancelled["status"], cancelled["outstanding"]) == ("cancelled", "0.00")
    assert await get_supplier_balance(owner_client, supplier=supplier) == "0.00"


async def test_second_cancellation_is_refused(owner_client, supplier, invoice):
    await post_invoice_cancellation(owner_client, invoice=invoice)

    response = await post_invoice_cancellation(owner_client, invoice=invoice)

    assert read_error(response) == (422, "invoice_cancelled")
    assert await get_supplier_balance(owner_client, supplier=supplier) == "0.00"


async def test_cancellation_frees_the_notes_and_the_number(
    owner_client, supplier, receive_delivery
):
    options = {"supplier": supplier, "number": "F-1", "notes": [await receive_delivery()]}
    invoice = await create_invoice(owner_client, **options)

    await post_invoice_cancellation(owner_client, invoice=invoice)

    assert (await post_invoice(owner_client, **options)).status_code == 201


async def test_partly_paid_invoice_cannot_be_cancelled(owner_client, supplier, invoice):
    await create_payment(owner_client, party=supplier, amount="30.00")

    response = await post_invoice_cancellation(owner_client, invoice=invoice)

    assert response.json()["message"] == (
        "€30.00 of invoice F-1 has been paid. Reverse its payments first."
    )


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("PATCH", ""), ("POST", "/cancel")])
async def test_other_business_cannot_reach_invoice(other_business_client, invoice, method, suffix):
    response = await other_business_client.request(
        method, f"/invoices/{invoice['id']}{suffix}", json={"reason": "Mistake"}
    )

    assert read_error(response) == (404, "not_found")
