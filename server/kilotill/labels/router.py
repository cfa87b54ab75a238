from typing import Annotated

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.businesses.schemas import BusinessResponse
from kilotill.core.dependencies import Database
from kilotill.items.schemas import ItemListRow
from kilotill.labels import service
from kilotill.labels.schemas import ItemLookupQuery, LabelLayoutsUpdate

router = APIRouter(tags=["labels"])


@router.put("/business/label-layouts")
async def replace_label_layouts(
    db: Database, owner: CurrentOwner, body: LabelLayoutsUpdate
) -> BusinessResponse:
    service.replace_label_layouts(db, business=owner.business, layouts=body.label_layouts)
    return BusinessResponse.model_validate(owner.business)


@router.get("/item-lookup")
async def get_item_by_code(
    db: Database, owner: CurrentOwner, query: Annotated[ItemLookupQuery, Query()]
) -> ItemListRow:
    """Return the active item that a scanned code identifies."""
    item = await service.get_item_by_code(db, business=owner.business, query=query)
    return ItemListRow.model_validate(item)
