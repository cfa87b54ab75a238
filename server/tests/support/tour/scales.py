from uuid import uuid4

from tests.support.http import get_results
from tests.support.imports import run_import_steps
from tests.support.scales import build_ticket


async def send_unmatched_tickets(tour):
    """Send one ticket per tour item, all with one unknown PLU, and return the first."""
    plu = next(tour.plus)
    tickets = [
        build_ticket({"id": tour.store_id}, plu=plu, ticketNumber=uuid4().hex) for _ in tour.items
    ]
    await tour.send_request("POST /scale/tickets", json=tickets)
    return (await get_results(tour.client, "/scale/tickets", plu=plu))[0]


async def call_scale_routes(tour):
    key = await tour.call_route("POST /scale/keys", storeId=tour.store_id, name="Counter")
    await tour.call_route("POST /scale/keys/{key_id}/revoke", key)
    await tour.call_route("POST /scale/payment-point", storeId=tour.store_id, paymentPoint="scale")
    await tour.call_route(
        "POST /scale/tickets/{ticket_id}/dismiss",
        await send_unmatched_tickets(tour),
        includeSamePlu=True,
        reason="Test ticket",
    )
    ticket = await tour.call_route(
        "POST /scale/tickets/{ticket_id}/match",
        await send_unmatched_tickets(tour),
        includeSamePlu=True,
        itemId=tour.items[0]["id"],
    )
    tour.parameters["ticket_id"] = ticket["id"]


async def call_import_routes(tour):
    target = {"kind": "items", "storeId": tour.store_id}
    rows = ["name,category,unit,price", *(f"{uuid4().hex},Imported,kg,5.00" for _ in tour.items)]
    files = {"file": ("items.csv", "\n".join(rows))}

    link = await tour.call_route("POST /imports/upload-links", **target)
    headers = {"X-Upload-Token": link["path"].partition("#")[2]}
    await tour.send_request("GET /imports/upload/link", headers=headers)
    await tour.send_request("POST /imports/upload/file", headers=headers, files=files)
    linked_job = (await get_results(tour.client, "/imports"))[0]
    await tour.call_route("DELETE /imports/{import_id}", linked_job)

    job = await tour.send_request("POST /imports", data=target, files=files)
    await run_import_steps(tour.engine, job=job)
    await tour.call_route("PATCH /imports/{import_id}", job, mapping={"decimalSeparator": "."})
    await run_import_steps(tour.engine, job=job)
    await tour.call_route("POST /imports/{import_id}/confirm", job)
    await run_import_steps(tour.engine, job=job)
    tour.parameters["import_id"] = job["id"]
