"""Transfers lock every store of the business, because an edit can change a draft's stores."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.dates import get_now
from kilotill.core.errors import AppError, NotFoundError
from kilotill.core.idempotency import find_repeated_record
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.items.service import check_quantity_unit, get_items_by_id
from kilotill.members.models import Member
from kilotill.stock.errors import DuplicateLineError
from kilotill.stock.lines import StockLineInput, check_lines
from kilotill.stock.models import StockMovementKind
from kilotill.stock.movements import StockChange, apply_stock_changes
from kilotill.stores.errors import StoreArchivedError
from kilotill.stores.service import get_store, lock_all_stores
from kilotill.transfers import errors
from kilotill.transfers.models import Transfer, TransferLine, TransferStatus
from kilotill.transfers.queries import get_transfer
from kilotill.transfers.schemas import TransferCreate, TransferReceiptLine, TransferUpdate
from kilotill.waste.service import add_transfer_shortfall

ERRORS_BY_STATUS: dict[TransferStatus, type[AppError]] = {
    TransferStatus.DRAFT: errors.TransferNotSentError,
    TransferStatus.SENT: errors.TransferAlreadySentError,
    TransferStatus.RECEIVED: errors.TransferAlreadyReceivedError,
    TransferStatus.CANCELLED: errors.TransferCancelledError,
}


async def create_transfer(db: AsyncSession, *, member: Member, body: TransferCreate) -> Transfer:
    business_id = member.business_id
    await lock_all_stores(db, business_id=business_id)
    request_hash = body.calculate_hash()
    if repeated_transfer := await find_repeated_record(
        db, Transfer, business_id=business_id, client_id=body.client_id, request_hash=request_hash
    ):
        return await get_transfer(db, business_id=business_id, transfer_id=repeated_transfer.id)

    transfer = Transfer(
        business_id=business_id,
        client_id=body.client_id,
        request_hash=request_hash,
        from_store_id=body.from_store_id,
        to_store_id=body.to_store_id,
        lines=await _build_lines(db, business_id=business_id, lines=body.lines),
        status=TransferStatus.DRAFT,
        creator=member,
        at=get_now(),
    )
    await _check_stores(db, transfer=transfer)
    db.add(transfer)
    await _save_transfer(db, transfer=transfer, event_type="transfer.created")
    return transfer


async def update_transfer(
    db: AsyncSession, *, member: Member, transfer_id: UUID, body: TransferUpdate
) -> Transfer:
    transfer = await _lock_transfer(db, member, transfer_id, statuses=[TransferStatus.DRAFT])
    transfer.from_store_id = body.from_store_id or transfer.from_store_id
    transfer.to_store_id = body.to_store_id or transfer.to_store_id
    await _check_stores(db, transfer=transfer)
    if body.lines:
        # The old lines are deleted first, because the new ones reuse their indexes.
        transfer.lines = []
        await db.flush()
        transfer.lines = await _build_lines(db, business_id=member.business_id, lines=body.lines)
    await _save_transfer(db, transfer=transfer, event_type="transfer.updated")
    return transfer


async def send_transfer(db: AsyncSession, *, member: Member, transfer_id: UUID) -> Transfer:
    """Deduct the lines from the origin. Stores and items may have changed since the draft."""
    transfer = await _lock_transfer(db, member, transfer_id, statuses=[TransferStatus.DRAFT])
    await _check_stores(db, transfer=transfer)
    check_lines(
        [StockLineInput.model_validate(line) for line in transfer.lines],
        items={line.item_id: line.item for line in transfer.lines},
    )

    transfer.status = TransferStatus.SENT
    transfer.sent_at = get_now()
    await _apply_deltas(
        db,
        member=member,
        transfer=transfer,
        kind=StockMovementKind.TRANSFER_OUT,
        deltas={line.item_id: -line.quantity for line in transfer.lines},
        at=transfer.sent_at,
    )
    await _save_transfer(db, transfer=transfer, event_type="transfer.sent")
    return transfer


async def receive_transfer(
    db: AsyncSession, *, member: Member, transfer_id: UUID, lines: Sequence[TransferReceiptLine]
) -> Transfer:
    """Add what arrived to the destination and record the rest as the origin's waste."""
    transfer = await _lock_transfer(db, member, transfer_id, statuses=[TransferStatus.SENT])
    await _check_store(db, transfer=transfer, store_id=transfer.to_store_id, field="toStoreId")
    quantities = _resolve_received_quantities(transfer, lines)

    transfer.status = TransferStatus.RECEIVED
    transfer.received_at = get_now()
    for line in transfer.lines:
        line.received_quantity = quantities[line.item_id]
        if line.shortfall:
            waste = add_transfer_shortfall(db, member=member, transfer=transfer, line=line)
            transfer.shortfall_value += waste.value
    await _apply_deltas(
        db,
        member=member,
        transfer=transfer,
        kind=StockMovementKind.TRANSFER_IN,
        deltas=quantities,
        at=transfer.received_at,
    )
    await _save_transfer(db, transfer=transfer, event_type="transfer.received")
    return transfer


async def cancel_transfer(
    db: AsyncSession, *, member: Member, transfer_id: UUID, reason: str | None
) -> Transfer:
    """Cancel a draft, or return a transfer in transit to its origin."""
    transfer = await _lock_transfer(
        db, member, transfer_id, statuses=[TransferStatus.DRAFT, TransferStatus.SENT]
    )
    transfer.status = TransferStatus.CANCELLED
    transfer.cancelled_at = get_now()
    transfer.cancel_reason = reason
    if transfer.sent_at:
        await _apply_deltas(
            db,
            member=member,
            transfer=transfer,
            kind=StockMovementKind.TRANSFER_REVERSAL,
            deltas={line.item_id: line.quantity for line in transfer.lines},
            at=transfer.cancelled_at,
        )
    await _save_transfer(db, transfer=transfer, event_type="transfer.cancelled")
    return transfer


async def _lock_transfer(
    db: AsyncSession, member: Member, transfer_id: UUID, *, statuses: Sequence[TransferStatus]
) -> Transfer:
    await lock_all_stores(db, business_id=member.business_id)
    transfer = await get_transfer(db, business_id=member.business_id, transfer_id=transfer_id)
    if transfer.status not in statuses:
        raise ERRORS_BY_STATUS[transfer.status](transfer_id=transfer_id)
    return transfer


async def _check_stores(db: AsyncSession, *, transfer: Transfer) -> None:
    await _check_store(db, transfer=transfer, store_id=transfer.from_store_id, field="fromStoreId")
    await _check_store(db, transfer=transfer, store_id=transfer.to_store_id, field="toStoreId")
    if transfer.from_store_id == transfer.to_store_id:
        raise errors.SameStoreError(store_id=transfer.to_store_id)


async def _check_store(db: AsyncSession, *, transfer: Transfer, store_id: UUID, field: str) -> None:
    store = await get_store(db, business_id=transfer.business_id, store_id=store_id)
    if not store.active:
        raise StoreArchivedError(field=field, name=store.name)


async def _build_lines(
    db: AsyncSession, *, business_id: UUID, lines: Sequence[StockLineInput]
) -> list[TransferLine]:
    items = await get_items_by_id(
        db, business_id=business_id, item_ids=[line.item_id for line in lines]
    )
    check_lines(lines, items=items)
    return [
        TransferLine(line_index=index, item=items[line.item_id], quantity=line.quantity)
        for index, line in enumerate(lines)
    ]


def _resolve_received_quantities(
    transfer: Transfer, receipt_lines: Sequence[TransferReceiptLine]
) -> dict[UUID, Decimal]:
    sent_lines = {line.item_id: line for line in transfer.lines}
    quantities: dict[UUID, Decimal] = {}
    for index, receipt_line in enumerate(receipt_lines):
        line = sent_lines.get(receipt_line.item_id)
        if line is None:
            raise NotFoundError(field=f"lines.{index}.itemId", item_id=receipt_line.item_id)
        field = f"lines.{index}.quantity"
        if line.item_id in quantities:
            raise DuplicateLineError(field=field, name=line.name)
        if receipt_line.quantity > line.quantity:
            raise errors.ExcessReceiptError(
                field=field, name=line.name, sent_quantity=line.quantity.normalize()
            )
        check_quantity_unit(line.item, quantity=receipt_line.quantity, field=field)
        quantities[line.item_id] = receipt_line.quantity
    return {line.item_id: line.quantity for line in transfer.lines} | quantities


async def _apply_deltas(
    db: AsyncSession,
    *,
    member: Member,
    transfer: Transfer,
    kind: StockMovementKind,
    deltas: Mapping[UUID, Decimal],
    at: datetime,
) -> None:
    is_receipt = kind is StockMovementKind.TRANSFER_IN
    changes = [
        StockChange(
            store_id=transfer.to_store_id if is_receipt else transfer.from_store_id,
            item_id=item_id,
            delta=delta,
            kind=kind,
            ref_id=transfer.id,
            member_id=member.id,
            reason=transfer.cancel_reason,
            at=at,
        )
        for item_id, delta in deltas.items()
        if delta
    ]
    await apply_stock_changes(db, business_id=transfer.business_id, changes=changes)


async def _save_transfer(db: AsyncSession, *, transfer: Transfer, event_type: str) -> None:
    await db.flush()
    add_event(db, Event(type=event_type, business_id=transfer.business_id, ids=[transfer.id]))
