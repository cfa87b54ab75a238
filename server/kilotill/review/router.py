from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database, RequestLanguage
from kilotill.core.pagination import Page, PageQuery
from kilotill.core.translation import Language
from kilotill.review import queries, service
from kilotill.review.models import ReviewItem
from kilotill.review.schemas import ReviewAcknowledgement, ReviewItemResponse, SaleAcceptance

router = APIRouter(prefix="/review-items", tags=["review"])


async def require_review_item(
    db: Database, owner: CurrentOwner, review_item_id: UUID
) -> ReviewItem:
    [review_item] = await queries.get_review_items(
        db, business_id=owner.business_id, review_item_ids=[review_item_id]
    )
    return review_item


RequestedItem = Annotated[ReviewItem, Depends(require_review_item)]


@router.get("")
async def list_review_items(
    db: Database,
    owner: CurrentOwner,
    language: RequestLanguage,
    query: Annotated[PageQuery, Query()],
) -> Page[ReviewItemResponse]:
    """List the pending items, oldest first."""
    page = await queries.list_pending_items(db, business_id=owner.business_id, query=query)
    results = await queries.describe_review_items(
        db, business_id=owner.business_id, review_items=page.results, language=language
    )
    return Page[ReviewItemResponse](results=results, next_cursor=page.next_cursor)


@router.post("/acknowledge", status_code=204)
async def acknowledge_review_items(
    db: Database, owner: CurrentOwner, body: ReviewAcknowledgement
) -> None:
    await service.acknowledge_review_items(db, owner=owner, review_item_ids=body.review_item_ids)


@router.post("/accept-sales", status_code=204)
async def accept_rejected_sales(db: Database, owner: CurrentOwner, body: SaleAcceptance) -> None:
    review_items = await queries.get_review_items(
        db, business_id=owner.business_id, review_item_ids=body.review_item_ids
    )
    await service.accept_rejected_sales(db, owner=owner, review_items=review_items)


@router.get("/{review_item_id}")
async def get_review_item(
    db: Database, review_item: RequestedItem, language: RequestLanguage
) -> ReviewItemResponse:
    return await _describe_item(db, review_item=review_item, language=language)


@router.post("/{review_item_id}/accept")
async def accept_review_item(
    db: Database, owner: CurrentOwner, review_item: RequestedItem, language: RequestLanguage
) -> ReviewItemResponse:
    await service.accept_review_item(db, owner=owner, review_item=review_item, language=language)
    return await _describe_item(db, review_item=review_item, language=language)


@router.post("/{review_item_id}/discard")
async def discard_review_item(
    db: Database, owner: CurrentOwner, review_item: RequestedItem, language: RequestLanguage
) -> ReviewItemResponse:
    await service.discard_review_item(db, owner=owner, review_item=review_item)
    return await _describe_item(db, review_item=review_item, language=language)


async def _describe_item(
    db: AsyncSession, *, review_item: ReviewItem, language: Language
) -> ReviewItemResponse:
    [response] = await queries.describe_review_items(
        db, business_id=review_item.business_id, review_items=[review_item], language=language
    )
    return response
