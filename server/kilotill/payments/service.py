from collections.abc import Collection, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.cash.errors import CashSessionClosedError
from kilotill.cash.ledger import add_cash_event
from kilotill.cash.models import CashEntryKind, CashSession
from kilotill.cash.postings import CashReversal, reverse_closed_cash
from kilotill.cash.service import lock_cash_session
from kilotill.core.dates import get_now
from kilotill.core.errors import NotFoundError
from kilotill.core.idempotency import find_repeated_record
from kilotill.core.money import ZERO, round_money
from kilotill.customers.accounts import lock_customer, settle_accounts
from kilotill.customers.models import Customer
from kilotill.events.schemas import Audience
from kilotill.invoices.models import PurchaseInvoice
from kilotill.members.models import Member
from kilotill.payments import allocation, errors
from kilotill.payments.models import (
    Party,
    PayableDocument,
    Payment,
    PaymentDirection,
    PaymentMethod,
    PaymentStatus,
    get_document_number,
)
from kilotill.payments.queries import get_payment
from kilotill.payments.schemas import AllocationInput, PaymentCreate, PaymentReversal
from kilotill.sales.models import Sale
from kilotill.stores.service import get_store, lock_store
from kilotill.suppliers.models import Supplier
from kilotill.suppliers.service import add_owner_event, lock_supplier


async def create_payment(db: AsyncSession, *, member: Member, body: PaymentCreate) -> Payment:
    """Record a payment with its allocations, its party's balance and its cash."""
    business_id = member.business_id
    session = None
    if body.cash_session_id:
        session = await lock_cash_session(
            db, business_id=business_id, cash_session_id=body.cash_session_id
        )
    party = await _lock_party(
        db, business_id=business_id, direction=body.direction, party_id=body.party_id
    )
    request_hash = body.calculate_hash()
    if repeated_payment := await find_repeated_record(
        db, Payment, business_id=business_id, client_id=body.client_id, request_hash=request_hash
    ):
        return await get_payment(db, business_id=business_id, payment_id=repeated_payment.id)
    if session and body.method is not PaymentMethod.CASH:
        raise errors.CashSessionNotAllowedError(method=body.method)
    if session and not session.is_open:
        raise CashSessionClosedError(field="cashSessionId", cash_session_id=session.id)
    if isinstance(party, Supplier) and body.amount > party.balance:
        raise errors.PaymentExceedsBalanceError(
            name=party.name, balance=party.balance, amount=body.amount
        )

    payment = Payment(
        business_id=business_id,
        client_id=body.client_id,
        request_hash=request_hash,
        direction=body.direction,
        customer_id=party.id if isinstance(party, Customer) else None,
        supplier_id=party.id if isinstance(party, Supplier) else None,
        cash_session_id=body.cash_session_id,
        amount=body.amount,
        unallocated=body.amount,
        method=body.method,
        date=body.date,
        note=body.note,
        status=PaymentStatus.COMPLETED,
        created_by=member.id,
    )
    db.add(payment)
    await db.flush()
    await _allocate_payment(db, payment=payment, party=party, choices=body.allocations or [])
    party.balance -= payment.amount
    if session:
        _post_cash(db, session=session, direction=payment.direction, amount=payment.amount)
    return await _save_payment(db, payment=payment, party=party, event_type="payment.created")


async def reverse_payment(
    db: AsyncSession, *, member: Member, payment_id: UUID, body: PaymentReversal
) -> Payment:
    """Undo a payment's allocations, its party's balance and its cash. The record stays."""
    business_id = member.business_id
    payment = await get_payment(db, business_id=business_id, payment_id=payment_id)
    if payment.store_id:
        await lock_store(db, business_id=business_id, store_id=payment.store_id)
    party = await _lock_party(
        db, business_id=business_id, direction=payment.direction, party_id=payment.party_id
    )
    payment = await get_payment(db, business_id=business_id, payment_id=payment_id)
    if payment.status is PaymentStatus.REVERSED:
        raise errors.PaymentAlreadyReversedError(amount=payment.amount)

    if session := payment.cash_session:
        await _reverse_cash(db, member=member, payment=payment, session=session, body=body)
    now = get_now()
    allocation.release_payment_allocations(payment, released_at=now)
    payment.unallocated = ZERO
    payment.status = PaymentStatus.REVERSED
    payment.reversal_reason = body.reason
    payment.reversed_by = member.id
    payment.reversed_at = now
    party.balance += payment.amount
    return await _save_payment(db, payment=payment, party=party, event_type="payment.reversed")


async def _lock_party(
    db: AsyncSession, *, business_id: UUID, direction: PaymentDirection, party_id: UUID
) -> Party:
    if direction is PaymentDirection.COLLECTION:
        return await lock_customer(db, business_id=business_id, customer_id=party_id)
    return await lock_supplier(db, business_id=business_id, supplier_id=party_id)


async def _allocate_payment(
    db: AsyncSession, *, payment: Payment, party: Party, choices: Sequence[AllocationInput]
) -> None:
    """Apply `choices`, then allocate the rest to the party's oldest unpaid documents."""
    unpaid_documents = await allocation.list_unpaid_documents(db, party=party)
    chosen_documents = await _get_documents_by_id(
        db, party=party, doc_ids=[choice.doc_id for choice in choices]
    )
    allocated = sum((choice.amount for choice in choices), ZERO)
    if allocated > payment.amount:
        raise errors.AllocationsExceedAmountError(allocated=allocated, amount=payment.amount)

    for index, choice in enumerate(choices):
        document = chosen_documents.get(choice.doc_id)
        if document is None:
            raise NotFoundError(field=f"allocations.{index}.docId", doc_id=choice.doc_id)
        number = get_document_number(document)
        party_id = document.customer_id if isinstance(document, Sale) else document.supplier_id
        if party_id != party.id:
            raise errors.DocumentPartyMismatchError(
                field=f"allocations.{index}.docId", number=number, name=party.name
            )
        outstanding = document.total - document.paid if document in unpaid_documents else ZERO
        if choice.amount > outstanding:
            raise errors.AllocationExceedsOutstandingError(
                field=f"allocations.{index}.amount",
                number=number,
                outstanding=round_money(outstanding),
                amount=choice.amount,
            )
        allocation.allocate_amount(db, payment=payment, document=document, amount=choice.amount)

    # The chosen amounts stand for as long as other documents can take the rest.
    unpaid_documents.sort(key=lambda document: document.id in chosen_documents)
    allocation.allocate_in_order(db, payment=payment, documents=unpaid_documents)


async def _get_documents_by_id(
    db: AsyncSession, *, party: Party, doc_ids: Collection[UUID]
) -> dict[UUID, PayableDocument]:
    """Return those of `doc_ids` that are the business's documents of the party's kind."""
    if not doc_ids:
        return {}
    model: type[PayableDocument] = Sale if isinstance(party, Customer) else PurchaseInvoice
    statement: Select[PayableDocument] = select(model)
    documents = await db.scalars(
        statement.where(model.business_id == party.business_id, model.id.in_(doc_ids))
    )
    return {document.id: document for document in documents}


def _post_cash(
    db: AsyncSession, *, session: CashSession, direction: PaymentDirection, amount: Decimal
) -> None:
    if direction is PaymentDirection.COLLECTION:
        session.collection_total += amount
    else:
        session.supplier_payment_total += amount
    add_cash_event(db, "cashSession.updated", session=session, audience=Audience.OWNERS)


async def _reverse_cash(
    db: AsyncSession,
    *,
    member: Member,
    payment: Payment,
    session: CashSession,
    body: PaymentReversal,
) -> None:
    if session.is_open:
        _post_cash(db, session=session, direction=payment.direction, amount=-payment.amount)
        return
    is_collection = payment.direction is PaymentDirection.COLLECTION
    reversal = CashReversal(
        kind=CashEntryKind.PAYMENT_REVERSAL,
        ref_id=payment.id,
        amount=-payment.amount if is_collection else payment.amount,
        reason=body.reason,
        is_cash_refunded=body.is_cash_refunded,
    )
    store = await get_store(db, business_id=payment.business_id, store_id=session.store_id)
    await reverse_closed_cash(db, member=member, store=store, session=session, reversal=reversal)
    add_cash_event(db, "cashSession.updated", session=session, audience=Audience.OWNERS)


async def _save_payment(
    db: AsyncSession, *, payment: Payment, party: Party, event_type: str
) -> Payment:
    await db.flush()
    if isinstance(party, Customer):
        await settle_accounts(db, customers=[party])
    add_owner_event(db, event_type, record=payment)
    return await get_payment(db, business_id=payment.business_id, payment_id=payment.id)
