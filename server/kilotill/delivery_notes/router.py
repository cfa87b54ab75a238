from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page
from kilotill.delivery_notes import queries, service
from kilotill.delivery_notes.schemas import (
    DeliveryNoteCreate,
    DeliveryNoteListQuery,
    DeliveryNoteResponse,
    DeliveryNoteUpdate,
    LastCost,
    LastCostListQuery,
)
from kilotill.suppliers.schemas import PurchaseDocumentCancellation

router = APIRouter(prefix="/delivery-notes", tags=["delivery notes"])


@router.get("")
async def list_delivery_notes(
    db: Database, owner: CurrentOwner, query: Annotated[DeliveryNoteListQuery, Query()]
) -> Page[DeliveryNoteResponse]:
    page = await queries.list_notes(db, business_id=owner.business_id, query=query)
    return Page[DeliveryNoteResponse].model_validate(page)


@router.get("/last-costs")
async def list_last_costs(
    db: Database, owner: CurrentOwner, query: Annotated[LastCostListQuery, Query()]
) -> Page[LastCost]:
    page = await queries.list_last_costs(db, business_id=owner.business_id, query=query)
    return Page[LastCost].model_validate(page)


@router.post("", status_code=201)
async def create_delivery_note(
    db: Database, owner: CurrentOwner, body: DeliveryNoteCreate
) -> DeliveryNoteResponse:
    note = await service.create_note(db, member=owner, body=body)
    return DeliveryNoteResponse.model_validate(note)


@router.get("/{note_id}")
async def get_delivery_note(
    db: Database, owner: CurrentOwner, note_id: UUID
) -> DeliveryNoteResponse:
    note = await queries.get_note(db, business_id=owner.business_id, note_id=note_id)
    return DeliveryNoteResponse.model_validate(note)


@router.patch("/{note_id}")
async def update_delivery_note(
    db: Database, owner: CurrentOwner, note_id: UUID, body: DeliveryNoteUpdate
) -> DeliveryNoteResponse:
    note = await service.update_note(db, business_id=owner.business_id, note_id=note_id, body=body)
    return DeliveryNoteResponse.model_validate(note)


@router.post("/{note_id}/receive")
async def receive_delivery_note(
    db: Database, owner: CurrentOwner, note_id: UUID
) -> DeliveryNoteResponse:
    note = await service.receive_note(db, member=owner, note_id=note_id)
    return DeliveryNoteResponse.model_validate(note)


@router.post("/{note_id}/cancel")
async def cancel_delivery_note(
    db: Database, owner: CurrentOwner, note_id: UUID, body: PurchaseDocumentCancellation
) -> DeliveryNoteResponse:
    note = await service.cancel_note(db, member=owner, note_id=note_id, reason=body.reason)
    return DeliveryNoteResponse.model_validate(note)
