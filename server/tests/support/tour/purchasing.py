from uuid import uuid4


def build_document(tour):
    supplier_id = tour.parameters["supplierId"]
    return {"supplierId": supplier_id, "number": uuid4().hex, "date": tour.parameters["to"]}


async def create_note(tour, **fields):
    return await tour.create_record(
        "POST /delivery-notes",
        storeId=tour.store_id,
        lines=tour.build_lines(quantity="50", unitCost="7.20"),
        **build_document(tour),
        **fields,
    )


async def pay_and_reverse(tour, **fields):
    payment = await tour.create_record(
        "POST /payments", method="transfer", date=tour.parameters["to"], **fields
    )
    await tour.call_route("POST /payments/{payment_id}/reverse", payment, reason="Entered twice")
    tour.parameters["payment_id"] = payment["id"]


async def call_delivery_note_routes(tour):
    supplier = await tour.call_route("POST /suppliers", name=uuid4().hex, termsDays=30)
    await tour.call_route("PATCH /suppliers/{supplier_id}", supplier, termsDays=15)
    tour.parameters.update(supplier_id=supplier["id"], supplierId=supplier["id"])

    note = await create_note(tour)
    await tour.call_route(
        "PATCH /delivery-notes/{note_id}", note, lines=tour.build_lines(unitCost="7.10")
    )
    await tour.call_route("POST /delivery-notes/{note_id}/receive", note)
    await tour.call_route("POST /delivery-notes/{note_id}/cancel", note, reason="Mistake")
    tour.parameters["note_id"] = note["id"]


async def call_invoice_routes(tour):
    notes = [await create_note(tour, isReceived=True) for _ in tour.items]
    invoice = await tour.create_record(
        "POST /invoices", noteIds=[note["id"] for note in notes], **build_document(tour)
    )
    await tour.call_route("PATCH /invoices/{invoice_id}", invoice, number=uuid4().hex)
    await tour.call_route("POST /invoices/{invoice_id}/cancel", invoice, reason="Mistake")
    tour.parameters["invoice_id"] = invoice["id"]


async def call_customer_routes(tour):
    customer = await tour.call_route("POST /customers", name=uuid4().hex, creditLimit="100")
    await tour.call_route("PATCH /customers/{customer_id}", customer, creditLimit="99999")
    for _ in tour.items:
        sale = tour.build_sale(method="account", customerId=customer["id"])
        await tour.call_route("POST /sales", **sale)

    party = {"direction": "collection", "partyId": customer["id"]}
    await pay_and_reverse(tour, amount=str(12 * len(tour.items) ** 2), **party)
    tour.parameters.update(customer_id=customer["id"], **party)
