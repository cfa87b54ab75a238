from datetime import datetime
from uuid import UUID, uuid4

from kilotill.core.database import open_transaction
from kilotill.members.models import Member
from kilotill.sales.drafts import build_counter_draft
from kilotill.sales.recording import record_sales
from kilotill.sales.schemas import SaleCreate
from tests.support.http import get_results, read_json


def build_line(item, quantity="0.750", **overrides):
    return {"itemId": item["id"], "quantity": quantity, "price": item["price"], **overrides}


def build_sale(*, store, item=None, quantity="0.750", **overrides):
    """Build the body of a card sale. Pass either `item` or `lines`."""
    return {
        "clientId": str(uuid4()),
        "storeId": store["id"],
        "method": "card",
        "lines": [build_line(item, quantity)] if item else [],
        **overrides,
    }


async def post_sale(client, **options):
    return await client.post("/sales", json=build_sale(**options))


async def create_sale(client, **options):
    return read_json(await post_sale(client, **options))


async def post_void(client, *, sale, **overrides):
    return await client.post(
        f"/sales/{sale['id']}/void", json={"reason": "Wrong item", **overrides}
    )


async def void_sale(client, **options):
    return read_json(await post_void(client, **options))


async def list_sale_ids(client, **params):
    return [sale["id"] for sale in await get_results(client, "/sales", **params)]


async def record_past_sales(client, *, bodies, occurred_at):
    """Call `record_sales` directly with sales that happened at the ISO instant `occurred_at`."""
    async with open_transaction(client.app.state.engine) as db:
        member = await db.get_one(Member, UUID(client.member["id"]))
        drafts = [
            build_counter_draft(
                SaleCreate(**body), member=member, occurred_at=datetime.fromisoformat(occurred_at)
            )
            for body in bodies
        ]
        return await record_sales(db, business_id=member.business_id, drafts=drafts)
