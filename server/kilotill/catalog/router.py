from typing import Annotated

from fastapi import APIRouter, Header, Query, Response

from kilotill.auth.dependencies import CurrentSeller
from kilotill.catalog import service
from kilotill.catalog.schemas import CatalogResponse
from kilotill.core.dependencies import Database
from kilotill.core.text import hash_text
from kilotill.stores.schemas import StoreQuery
from kilotill.stores.service import get_store

router = APIRouter(prefix="/catalog", tags=["catalog"])


@router.get(
    "", response_model=CatalogResponse, responses={304: {"description": "The ETag still matches"}}
)
async def get_catalog(
    db: Database,
    seller: CurrentSeller,
    query: Annotated[StoreQuery, Query()],
    if_none_match: Annotated[str | None, Header(max_length=200)] = None,
) -> Response:
    store = await get_store(db, business_id=seller.business_id, store_id=query.store_id)
    body = await service.get_catalog_json(db, store=store, time_zone=seller.business.time_zone)
    # The tag is weak, so that it survives compression by a proxy.
    headers = {"ETag": f'W/"{hash_text(body)}"'}
    if if_none_match == headers["ETag"]:
        return Response(status_code=304, headers=headers)
    return Response(body, media_type="application/json", headers=headers)
