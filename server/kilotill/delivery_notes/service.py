from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.database import flush_or_raise, get_record
from kilotill.core.dates import get_now
from kilotill.core.errors import NotFoundError
from kilotill.core.idempotency import find_repeated_record
from kilotill.core.money import add_tax, calculate_line_total
from kilotill.delivery_notes.costs import apply_note_costs, lock_note_items, revert_note_costs
from kilotill.delivery_notes.errors import (
    DuplicateNoteNumberError,
    NoteChangedError,
    check_note_status,
)
from kilotill.delivery_notes.models import DeliveryNote, DeliveryNoteLine, DeliveryNoteStatus
from kilotill.delivery_notes.queries import get_note
from kilotill.delivery_notes.schemas import (
    DeliveryNoteCreate,
    DeliveryNoteLineInput,
    DeliveryNoteUpdate,
)
from kilotill.items.errors import ItemArchivedError
from kilotill.items.service import check_quantity_unit, get_items_by_id
from kilotill.members.models import Member
from kilotill.stock.models import StockMovementKind
from kilotill.stock.movements import StockChange, apply_stock_changes
from kilotill.stores.service import check_store_active, get_store, lock_store
from kilotill.suppliers.models import Supplier
from kilotill.suppliers.service import add_owner_event, check_supplier_active, lock_supplier
from kilotill.suppliers.totals import assign_totals, calculate_totals


async def create_note(
    db: AsyncSession, *, member: Member, body: DeliveryNoteCreate
) -> DeliveryNote:
    business_id = member.business_id
    store = await lock_store(db, business_id=business_id, store_id=body.store_id)
    supplier = await lock_supplier(db, business_id=business_id, supplier_id=body.supplier_id)
    request_hash = body.calculate_hash()
    if repeated_note := await find_repeated_record(
        db,
        DeliveryNote,
        business_id=business_id,
        client_id=body.client_id,
        request_hash=request_hash,
    ):
        return await get_note(db, business_id=business_id, note_id=repeated_note.id)
    check_store_active(store)
    check_supplier_active(supplier)

    note = DeliveryNote(
        business_id=business_id,
        client_id=body.client_id,
        request_hash=request_hash,
        store_id=store.id,
        number=body.number,
        date=body.date,
        status=DeliveryNoteStatus.DRAFT,
        created_by=member.id,
    )
    await _assign_lines(db, note=note, supplier=supplier, inputs=body.lines)
    db.add(note)
    await _flush_note(db, note=note)
    if body.is_received:
        await _record_receipt(db, member=member, note=note)
    add_owner_event(db, "deliveryNote.created", record=note)
    return note


async def update_note(
    db: AsyncSession, *, business_id: UUID, note_id: UUID, body: DeliveryNoteUpdate
) -> DeliveryNote:
    note = await _lock_note(db, business_id=business_id, note_id=note_id)
    check_note_status(note, DeliveryNoteStatus.DRAFT)
    if body.store_id:
        check_store_active(await get_store(db, business_id=business_id, store_id=body.store_id))
    if body.supplier_id or body.lines:
        supplier = await get_record(
            db, Supplier, business_id=business_id, record_id=body.supplier_id or note.supplier_id
        )
        check_supplier_active(supplier)
        inputs = body.lines or [DeliveryNoteLineInput.model_validate(line) for line in note.lines]
        await _assign_lines(db, note=note, supplier=supplier, inputs=inputs)

    changes = body.get_changes()
    changes.pop("lines", None)
    note.assign_values(changes)
    await _flush_note(db, note=note)
    add_owner_event(db, "deliveryNote.updated", record=note)
    return note


async def receive_note(db: AsyncSession, *, member: Member, note_id: UUID) -> DeliveryNote:
    """Add a draft's goods to its store's stock and update the items' costs."""
    note = await _lock_note(db, business_id=member.business_id, note_id=note_id)
    check_note_status(note, DeliveryNoteStatus.DRAFT)
    check_store_active(await get_store(db, business_id=note.business_id, store_id=note.store_id))
    await _record_receipt(db, member=member, note=note)
    add_owner_event(db, "deliveryNote.received", record=note)
    return note


async def cancel_note(
    db: AsyncSession, *, member: Member, note_id: UUID, reason: str
) -> DeliveryNote:
    """Cancel an uninvoiced note and, if it was received, reverse its stock and costs."""
    note = await _lock_note(db, business_id=member.business_id, note_id=note_id)
    check_note_status(note, DeliveryNoteStatus.DRAFT, DeliveryNoteStatus.RECEIVED)
    note.status = DeliveryNoteStatus.CANCELLED
    note.record_cancellation(member_id=member.id, reason=reason)
    await db.flush()
    if note.received_at:
        await lock_note_items(db, note=note)
        await revert_note_costs(db, note=note)
        await db.flush()
        # Dated at the receipt, so that a later stock count stands.
        await _move_stock(
            db,
            member=member,
            note=note,
            kind=StockMovementKind.RECEIPT_REVERSAL,
            at=note.received_at,
        )
    add_owner_event(db, "deliveryNote.cancelled", record=note)
    return note


async def _lock_note(db: AsyncSession, *, business_id: UUID, note_id: UUID) -> DeliveryNote:
    """Lock the note's store and supplier, and return the note as it is under those locks."""
    note = await get_record(db, DeliveryNote, business_id=business_id, record_id=note_id)
    store = await lock_store(db, business_id=business_id, store_id=note.store_id)
    supplier = await lock_supplier(db, business_id=business_id, supplier_id=note.supplier_id)
    note = await get_note(db, business_id=business_id, note_id=note_id)
    if (note.store_id, note.supplier_id) != (store.id, supplier.id):
        raise NoteChangedError(number=note.number)
    return note


async def _assign_lines(
    db: AsyncSession,
    *,
    note: DeliveryNote,
    supplier: Supplier,
    inputs: Sequence[DeliveryNoteLineInput],
) -> None:
    """Set the note's supplier, lines and totals, with or without tax as the supplier prices."""
    items = await get_items_by_id(
        db, business_id=note.business_id, item_ids=[line.item_id for line in inputs]
    )
    lines = []
    for index, line in enumerate(inputs):
        item = items.get(line.item_id)
        if item is None:
            raise NotFoundError(field=f"lines.{index}.itemId", item_id=line.item_id)
        if not item.active:
            raise ItemArchivedError(field=f"lines.{index}.itemId", name=item.name)
        check_quantity_unit(item, quantity=line.quantity, field=f"lines.{index}.quantity")
        cost_with_tax = add_tax(line.unit_cost, item.tax_rate)
        lines.append(
            DeliveryNoteLine(
                line_index=index,
                item=item,
                name=item.name,
                unit=item.unit,
                quantity=line.quantity,
                unit_cost=line.unit_cost,
                item_cost=cost_with_tax if supplier.prices_exclude_tax else line.unit_cost,
                tax_rate=item.tax_rate,
                line_total=calculate_line_total(line.quantity, line.unit_cost),
            )
        )
    assign_totals(note, calculate_totals(lines, prices_exclude_tax=supplier.prices_exclude_tax))
    note.supplier = supplier
    note.prices_exclude_tax = supplier.prices_exclude_tax
    note.lines = lines


async def _flush_note(db: AsyncSession, *, note: DeliveryNote) -> None:
    error = DuplicateNoteNumberError(number=note.number, year=note.year)
    await flush_or_raise(db, {"uq_delivery_notes_number": error})


async def _record_receipt(db: AsyncSession, *, member: Member, note: DeliveryNote) -> None:
    await lock_note_items(db, note=note)
    for line in note.lines:
        # Until its first movement, an item's unit can still change under a draft.
        field = f"lines.{line.line_index}.quantity"
        check_quantity_unit(line.item, quantity=line.quantity, field=field)
        line.unit = line.item.unit
    note.status = DeliveryNoteStatus.RECEIVED
    note.received_at = received_at = get_now()
    await apply_note_costs(db, note=note, received_at=received_at)
    await db.flush()
    await _move_stock(db, member=member, note=note, kind=StockMovementKind.RECEIPT, at=received_at)


async def _move_stock(
    db: AsyncSession, *, member: Member, note: DeliveryNote, kind: StockMovementKind, at: datetime
) -> None:
    changes = [
        StockChange(
            store_id=note.store_id,
            item_id=line.item_id,
            delta=line.quantity if kind is StockMovementKind.RECEIPT else -line.quantity,
            kind=kind,
            ref_id=note.id,
            member_id=member.id,
            reason=note.cancel_reason,
            at=at,
        )
        for line in note.lines
    ]
    await apply_stock_changes(db, business_id=note.business_id, changes=changes)
