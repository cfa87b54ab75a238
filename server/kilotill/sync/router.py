from typing import Annotated

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentMember, CurrentOwner
from kilotill.core.dependencies import Database, RequestLanguage
from kilotill.core.pagination import Page, PageQuery
from kilotill.sync import rejections, service
from kilotill.sync.schemas import PendingRejection, QueueHandover, SyncRequest, SyncResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("", response_model_exclude_none=True)
async def sync_entries(
    db: Database, member: CurrentMember, language: RequestLanguage, body: SyncRequest
) -> SyncResponse:
    results = await service.sync_entries(db, member=member, body=body, language=language)
    return SyncResponse(results=results)


@router.get("/rejections")
async def list_pending_rejections(
    db: Database, member: CurrentMember, query: Annotated[PageQuery, Query()]
) -> Page[PendingRejection]:
    """List the caller's rejected entries that no owner has decided on yet."""
    page = await rejections.list_pending_rejections(db, member=member, query=query)
    return Page[PendingRejection].model_validate(page)


@router.post("/handovers", status_code=204)
async def hand_over_entries(db: Database, owner: CurrentOwner, body: QueueHandover) -> None:
    await service.hand_over_entries(db, owner=owner, body=body)
