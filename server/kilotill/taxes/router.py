from typing import Annotated

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page, PageQuery
from kilotill.taxes import service
from kilotill.taxes.schemas import TaxRateReplacement, TaxRateUsage

router = APIRouter(prefix="/tax-rates", tags=["tax rates"])


@router.get("")
async def list_tax_rates(
    db: Database, owner: CurrentOwner, query: Annotated[PageQuery, Query()]
) -> Page[TaxRateUsage]:
    page = await service.list_tax_rates(db, business_id=owner.business_id, query=query)
    return Page[TaxRateUsage].model_validate(page)


@router.post("/replace", status_code=204)
async def replace_tax_rate(db: Database, owner: CurrentOwner, body: TaxRateReplacement) -> None:
    await service.replace_tax_rate(db, business_id=owner.business_id, body=body)
