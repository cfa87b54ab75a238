from datetime import UTC, datetime

from tests.support.http import get_results
from tests.support.scales import build_ticket
from tests.support.sync import build_entry


async def call_counter_routes(tour):
    session = await tour.create_record(
        "POST /cash-sessions", storeId=tour.store_id, openingFloat="50"
    )
    sale = await tour.call_route("POST /sales", **tour.build_sale())
    await tour.call_route("POST /sales/{sale_id}/void", sale, reason="Wrong item")
    ticket = build_ticket(
        {"id": tour.store_id}, plu=tour.items[0]["plu"], at=datetime.now(UTC).isoformat()
    )
    await tour.send_request("POST /scale/tickets", json=[ticket])

    prefix = "POST /cash-sessions/{cash_session_id}"
    await tour.create_record(f"{prefix}/movements", session, amount="-10", reason="Safe")
    await tour.call_route(f"{prefix}/close", session, counted="49", scaleCardAmount="0")
    await tour.call_route(f"{prefix}/scale-card", session, scaleCardAmount="1")
    tour.parameters.update(cash_session_id=session["id"], sale_id=sale["id"])


async def call_sync_routes(tour):
    def build_entries(**fields):
        return [build_entry("sale", tour.build_sale(method="card", **fields)) for _ in tour.items]

    await tour.call_route("POST /sync", entries=build_entries(lines=tour.build_lines(price="11")))
    await tour.call_route(
        "POST /sync/handovers",
        memberId=tour.parameters["member_id"],
        entries=build_entries() + build_entries()[:2],
    )

    review_items = await get_results(tour.client, "/review-items", limit=200)
    rejections = [entry for entry in review_items if entry["kind"] == "rejectedEntry"]
    other_ids = [entry["id"] for entry in review_items if entry not in rejections]
    await tour.call_route("POST /review-items/{review_item_id}/accept", rejections[0])
    await tour.call_route("POST /review-items/{review_item_id}/discard", rejections[1])
    await tour.call_route(
        "POST /review-items/accept-sales", reviewItemIds=[entry["id"] for entry in rejections[2:]]
    )
    await tour.call_route("POST /review-items/acknowledge", reviewItemIds=other_ids[1:])
    tour.parameters["review_item_id"] = other_ids[0]
