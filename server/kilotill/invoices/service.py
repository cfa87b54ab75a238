from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.businesses.models import Business
from kilotill.core.database import flush_or_raise, get_record
from kilotill.core.errors import NotFoundError
from kilotill.core.idempotency import find_repeated_record
from kilotill.core.money import ZERO
from kilotill.delivery_notes.errors import check_note_status
from kilotill.delivery_notes.models import DeliveryNote, DeliveryNoteStatus
from kilotill.delivery_notes.queries import select_notes
from kilotill.invoices import errors
from kilotill.invoices.lines import build_invoice_lines, copy_note_lines
from kilotill.invoices.models import (
    InvoiceStatus,
    PurchaseInvoice,
    PurchaseInvoiceLine,
    PurchaseInvoiceTax,
)
from kilotill.invoices.queries import get_invoice
from kilotill.invoices.schemas import InvoiceCreate, InvoiceUpdate
from kilotill.members.models import Member
from kilotill.suppliers.models import Supplier
from kilotill.suppliers.service import add_owner_event, check_supplier_active, lock_supplier
from kilotill.suppliers.totals import assign_totals, calculate_totals


async def create_invoice(
    db: AsyncSession, *, member: Member, body: InvoiceCreate
) -> PurchaseInvoice:
    """Add an invoice to its supplier's balance and lock its notes. Stock does not move."""
    business = member.business
    supplier = await lock_supplier(db, business_id=business.id, supplier_id=body.supplier_id)
    request_hash = body.calculate_hash()
    if repeated_invoice := await find_repeated_record(
        db,
        PurchaseInvoice,
        business_id=business.id,
        client_id=body.client_id,
        request_hash=request_hash,
    ):
        return await get_invoice(db, business=business, invoice_id=repeated_invoice.id)

    invoice = PurchaseInvoice(
        business_id=business.id,
        client_id=body.client_id,
        request_hash=request_hash,
        supplier_id=supplier.id,
        number=body.number,
        date=body.date,
        due_date=body.due_date or body.date + timedelta(days=supplier.terms_days),
        prices_exclude_tax=supplier.prices_exclude_tax,
        created_by=member.id,
    )
    notes = await _get_invoiceable_notes(db, supplier=supplier, note_ids=set(body.note_ids))
    if notes:
        invoice.prices_exclude_tax = notes[0].prices_exclude_tax
        invoice.notes_total = calculate_totals(
            (line for note in notes for line in note.lines),
            prices_exclude_tax=invoice.prices_exclude_tax,
        ).total
    else:
        # An archived supplier's last deliveries can still be invoiced, but nothing else.
        check_supplier_active(supplier)
    if body.lines:
        _assign_lines(invoice, await build_invoice_lines(db, business=business, inputs=body.lines))
    else:
        _assign_lines(invoice, copy_note_lines(notes))

    supplier.balance += invoice.total
    await _flush_invoice(db, invoice=invoice)
    for note in notes:
        note.status = DeliveryNoteStatus.INVOICED
        note.invoice_id = invoice.id
    await db.flush()
    add_owner_event(db, "invoice.created", record=invoice)
    return await get_invoice(db, business=business, invoice_id=invoice.id)


async def update_invoice(
    db: AsyncSession, *, business: Business, invoice_id: UUID, body: InvoiceUpdate
) -> PurchaseInvoice:
    invoice = await _lock_invoice(db, business=business, invoice_id=invoice_id)
    changes = body.get_changes()
    changes.pop("lines", None)
    invoice.assign_values(changes)
    if body.lines:
        _check_unpaid(invoice)
        previous_total = invoice.total
        _assign_lines(invoice, await build_invoice_lines(db, business=business, inputs=body.lines))
        invoice.supplier.balance += invoice.total - previous_total
    await _flush_invoice(db, invoice=invoice)
    add_owner_event(db, "invoice.updated", record=invoice)
    return await get_invoice(db, business=business, invoice_id=invoice.id)


async def cancel_invoice(
    db: AsyncSession, *, member: Member, invoice_id: UUID, reason: str
) -> PurchaseInvoice:
    """Take an unpaid invoice off its supplier's balance and unlock its notes."""
    invoice = await _lock_invoice(db, business=member.business, invoice_id=invoice_id)
    _check_unpaid(invoice)
    invoice.status = InvoiceStatus.CANCELLED
    invoice.record_cancellation(member_id=member.id, reason=reason)
    invoice.supplier.balance -= invoice.total
    for note in invoice.notes:
        note.status = DeliveryNoteStatus.RECEIVED
        note.invoice_id = None
    await db.flush()
    add_owner_event(db, "invoice.cancelled", record=invoice)
    return await get_invoice(db, business=member.business, invoice_id=invoice.id)


async def _lock_invoice(
    db: AsyncSession, *, business: Business, invoice_id: UUID
) -> PurchaseInvoice:
    """Lock the supplier of an invoice that is not cancelled, and return it as it is then."""
    invoice = await get_record(db, PurchaseInvoice, business_id=business.id, record_id=invoice_id)
    await lock_supplier(db, business_id=business.id, supplier_id=invoice.supplier_id)
    invoice = await get_invoice(db, business=business, invoice_id=invoice_id)
    if invoice.status is InvoiceStatus.CANCELLED:
        raise errors.InvoiceCancelledError(number=invoice.number)
    return invoice


async def _get_invoiceable_notes(
    db: AsyncSession, *, supplier: Supplier, note_ids: Collection[UUID]
) -> list[DeliveryNote]:
    notes = list(
        await db.scalars(
            select_notes(supplier.business_id)
            .where(DeliveryNote.id.in_(note_ids))
            .order_by(DeliveryNote.date, DeliveryNote.created_at)
        )
    )
    if len(notes) < len(note_ids):
        raise NotFoundError(field="noteIds", note_ids=note_ids)
    for note in notes:
        if note.supplier_id != supplier.id:
            raise errors.NoteSupplierMismatchError(
                number=note.number, supplier_name=note.supplier_name
            )
        check_note_status(note, DeliveryNoteStatus.RECEIVED)
    if len({note.prices_exclude_tax for note in notes}) > 1:
        raise errors.MixedNoteTaxError(note_ids=note_ids)
    return notes


def _assign_lines(invoice: PurchaseInvoice, lines: list[PurchaseInvoiceLine]) -> None:
    totals = calculate_totals(lines, prices_exclude_tax=invoice.prices_exclude_tax)
    assign_totals(invoice, totals)
    invoice.lines = lines
    invoice.taxes = [PurchaseInvoiceTax(**vars(entry)) for entry in totals.taxes]
    invoice.set_paid(ZERO, date=invoice.date)


def _check_unpaid(invoice: PurchaseInvoice) -> None:
    if invoice.paid:
        raise errors.InvoiceHasPaymentsError(number=invoice.number, paid=invoice.paid)


async def _flush_invoice(db: AsyncSession, *, invoice: PurchaseInvoice) -> None:
    if invoice.due_date < invoice.date:
        raise errors.DueDateTooEarlyError(date=invoice.date, due_date=invoice.due_date)
    db.add(invoice)
    error = errors.DuplicateInvoiceNumberError(number=invoice.number, year=invoice.year)
    await flush_or_raise(db, {"uq_purchase_invoices_number": error})
