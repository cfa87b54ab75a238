from decimal import Decimal
from uuid import UUID, uuid4

from kilotill.core.database import open_transaction
from kilotill.core.dates import get_now
from kilotill.stock.models import StockMovementKind
from kilotill.stock.movements import StockChange, apply_stock_changes


async def add_stock(client, *, store, item, quantity):
    change = StockChange(
        store_id=UUID(store["id"]),
        item_id=UUID(item["id"]),
        delta=Decimal(quantity),
        kind=StockMovementKind.ADJUSTMENT,
        ref_id=uuid4(),
        member_id=None,
        at=get_now(),
    )
    async with open_transaction(client.app.state.engine) as db:
        await apply_stock_changes(db, business_id=UUID(store["businessId"]), changes=[change])
