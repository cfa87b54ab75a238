from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.core.pagination import Page
from kilotill.transfers import queries, service
from kilotill.transfers.schemas import (
    TransferCancellation,
    TransferCreate,
    TransferListQuery,
    TransferReceipt,
    TransferResponse,
    TransferUpdate,
)

router = APIRouter(prefix="/transfers", tags=["transfers"])


@router.get("")
async def list_transfers(
    db: Database, owner: CurrentOwner, query: Annotated[TransferListQuery, Query()]
) -> Page[TransferResponse]:
    page = await queries.list_transfers(db, business_id=owner.business_id, query=query)
    return Page[TransferResponse].model_validate(page)


@router.post("", status_code=201)
async def create_transfer(
    db: Database, owner: CurrentOwner, body: TransferCreate
) -> TransferResponse:
    transfer = await service.create_transfer(db, member=owner, body=body)
    return TransferResponse.model_validate(transfer)


@router.get("/{transfer_id}")
async def get_transfer(db: Database, owner: CurrentOwner, transfer_id: UUID) -> TransferResponse:
    transfer = await queries.get_transfer(
        db, business_id=owner.business_id, transfer_id=transfer_id
    )
    return TransferResponse.model_validate(transfer)


@router.patch("/{transfer_id}")
async def update_transfer(
    db: Database, owner: CurrentOwner, transfer_id: UUID, body: TransferUpdate
) -> TransferResponse:
    transfer = await service.update_transfer(db, member=owner, transfer_id=transfer_id, body=body)
    return TransferResponse.model_validate(transfer)


@router.post("/{transfer_id}/send")
async def send_transfer(db: Database, owner: CurrentOwner, transfer_id: UUID) -> TransferResponse:
    transfer = await service.send_transfer(db, member=owner, transfer_id=transfer_id)
    return TransferResponse.model_validate(transfer)


@router.post("/{transfer_id}/receive")
async def receive_transfer(
    db: Database, owner: CurrentOwner, transfer_id: UUID, body: TransferReceipt | None = None
) -> TransferResponse:
    transfer = await service.receive_transfer(
        db, member=owner, transfer_id=transfer_id, lines=body.lines if body else []
    )
    return TransferResponse.model_validate(transfer)


@router.post("/{transfer_id}/cancel")
async def cancel_transfer(
    db: Database, owner: CurrentOwner, transfer_id: UUID, body: TransferCancellation | None = None
) -> TransferResponse:
    transfer = await service.cancel_transfer(
        db, member=owner, transfer_id=transfer_id, reason=body.reason if body else None
    )
    return TransferResponse.model_validate(transfer)
