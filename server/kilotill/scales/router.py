from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query
from fastapi.responses import StreamingResponse
from pydantic import SkipValidation
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database, RequestLanguage
from kilotill.core.pagination import Page, PageQuery
from kilotill.exports.writer import CSV_RESPONSES, CsvWriter
from kilotill.scales import keys, queries, resolution, schemas, terminals
from kilotill.scales.batches import BatchReport
from kilotill.scales.dependencies import CurrentTicketSender
from kilotill.scales.ingestion import ingest_tickets
from kilotill.scales.posting import split_into_chunks
from kilotill.scales.price_list import build_price_list
from kilotill.scales.schemas import ScaleKeyResponse, ScaleTicketResponse
from kilotill.stores.schemas import StoreQuery, StoreResponse
from kilotill.stores.service import get_store

router = APIRouter(prefix="/scale", tags=["scales"])

# Each record is validated separately, so that an invalid one fails alone.
TicketBatch = Annotated[
    list[SkipValidation[schemas.ScaleTicketInput]], Body(max_length=schemas.MAX_TICKET_COUNT)
]


async def _commit_chunk(db: AsyncSession) -> None:
    """Release the store locks for waiting counter sales, and forget the rows read under them."""
    await db.commit()
    db.expunge_all()


@router.post("/tickets")
async def send_scale_tickets(
    db: Database, sender: CurrentTicketSender, language: RequestLanguage, body: TicketBatch
) -> schemas.ScaleTicketBatchResponse:
    """Record tickets in chunks of 500. After any failure, send the whole batch again."""
    report = BatchReport(language)
    records = report.read_records(
        body, key_store_id=sender.key_store_id, time_zone=sender.business.time_zone
    )
    for chunk in split_into_chunks(records):
        plan = await ingest_tickets(db, business=sender.business, records=chunk)
        report.add_outcomes(chunk, plan.outcomes)
        await _commit_chunk(db)
    return report.build_response()


@router.get("/tickets")
async def list_scale_tickets(
    db: Database, owner: CurrentOwner, query: Annotated[schemas.ScaleTicketListQuery, Query()]
) -> Page[ScaleTicketResponse]:
    page = await queries.list_tickets(db, business_id=owner.business_id, query=query)
    return Page[ScaleTicketResponse].model_validate(page)


@router.get("/tickets/{ticket_id}")
async def get_scale_ticket(
    db: Database, owner: CurrentOwner, ticket_id: UUID
) -> ScaleTicketResponse:
    ticket = await queries.get_ticket(db, business_id=owner.business_id, ticket_id=ticket_id)
    return ScaleTicketResponse.model_validate(ticket)


@router.post("/tickets/{ticket_id}/match")
async def match_scale_ticket(
    db: Database, owner: CurrentOwner, ticket_id: UUID, body: schemas.ScaleTicketMatch
) -> ScaleTicketResponse:
    ticket = await resolution.match_ticket(db, member=owner, ticket_id=ticket_id, body=body)
    if body.include_same_plu or body.save_plu:
        ids = await queries.list_unmatched_ids(db, business_id=owner.business_id, plu=ticket.plu)
        for chunk in split_into_chunks(ids):
            await _commit_chunk(db)
            await resolution.match_tickets(db, member=owner, ticket_ids=chunk, item_id=body.item_id)
    return ScaleTicketResponse.model_validate(ticket)


@router.post("/tickets/{ticket_id}/dismiss")
async def dismiss_scale_ticket(
    db: Database, owner: CurrentOwner, ticket_id: UUID, body: schemas.ScaleTicketDismissal
) -> ScaleTicketResponse:
    ticket = await resolution.dismiss_tickets(db, member=owner, ticket_id=ticket_id, body=body)
    return ScaleTicketResponse.model_validate(ticket)


@router.get("/unmatched-plus")
async def list_unmatched_plus(
    db: Database, owner: CurrentOwner, query: Annotated[PageQuery, Query()]
) -> Page[schemas.UnmatchedPluResponse]:
    page = await queries.list_unmatched_groups(db, business_id=owner.business_id, query=query)
    return Page[schemas.UnmatchedPluResponse].model_validate(page)


@router.get("/held-stores")
async def list_held_stores(
    db: Database, owner: CurrentOwner, query: Annotated[PageQuery, Query()]
) -> Page[schemas.HeldStoreResponse]:
    """List the stores whose tickets wait for a payment point."""
    page = await queries.list_held_stores(db, business_id=owner.business_id, query=query)
    return Page[schemas.HeldStoreResponse].model_validate(page)


@router.post("/payment-point")
async def choose_payment_point(
    db: Database, owner: CurrentOwner, body: schemas.PaymentPointChoice
) -> StoreResponse:
    store = await resolution.choose_payment_point(db, business_id=owner.business_id, body=body)
    for chunk in split_into_chunks(await queries.list_held_ids(db, store=store)):
        await resolution.release_held_tickets(db, business_id=owner.business_id, ticket_ids=chunk)
        await _commit_chunk(db)
    return StoreResponse.model_validate(store)


@router.get("/overview")
async def get_scale_overview(
    db: Database, owner: CurrentOwner, query: Annotated[StoreQuery, Query()]
) -> schemas.ScaleOverview:
    scope = {"business_id": owner.business_id, "store_id": query.store_id}
    store = await get_store(db, **scope)
    return schemas.ScaleOverview.model_validate(
        {
            "payment_point": store.payment_point,
            "keys": await keys.list_active_keys(db, store=store),
            "latest_tickets": await terminals.list_latest_tickets(db, store=store),
            "unmatched_count": await queries.count_unmatched_tickets(
                db, business_id=store.business_id
            ),
            "held_count": await queries.count_held_tickets(db, **scope),
            "price_difference_count": await terminals.count_price_differences(db, store=store),
        }
    )


@router.get("/price-differences")
async def list_scale_price_differences(
    db: Database, owner: CurrentOwner, query: Annotated[schemas.StorePageQuery, Query()]
) -> Page[schemas.ScalePriceDifference]:
    store = await get_store(db, business_id=owner.business_id, store_id=query.store_id)
    page = await terminals.list_price_differences(db, store=store, query=query)
    return Page[schemas.ScalePriceDifference].model_validate(page)


@router.get("/price-list", response_class=StreamingResponse, responses=CSV_RESPONSES)
async def export_scale_price_list(writer: CsvWriter, owner: CurrentOwner) -> StreamingResponse:
    return await writer.build_response(build_price_list(owner.business_id), file_name="price-list")


@router.post("/keys", status_code=201)
async def create_scale_key(
    db: Database, owner: CurrentOwner, body: schemas.ScaleKeyCreate
) -> schemas.CreatedScaleKey:
    key, secret = await keys.create_key(db, member=owner, body=body)
    return schemas.CreatedScaleKey(key=secret, **dict(ScaleKeyResponse.model_validate(key)))


@router.post("/keys/{key_id}/revoke")
async def revoke_scale_key(db: Database, owner: CurrentOwner, key_id: UUID) -> ScaleKeyResponse:
    key = await keys.revoke_key(db, business_id=owner.business_id, key_id=key_id)
    return ScaleKeyResponse.model_validate(key)
