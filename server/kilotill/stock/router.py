from typing import Annotated

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page
from kilotill.stock import service
from kilotill.stock.schemas import StockListQuery, StockRow

router = APIRouter(prefix="/stock", tags=["stock"])


@router.get("")
async def list_stock(
    db: Database, owner: CurrentOwner, query: Annotated[StockListQuery, Query()]
) -> Page[StockRow]:
    page = await service.list_stock(db, business_id=owner.business_id, query=query)
    return Page[StockRow].model_validate(page)
