from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import ColumnElement, update
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.dates import get_now
from kilotill.core.errors import AppError
from kilotill.core.translation import Language, Translation
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.members.models import Member
from kilotill.review import errors
from kilotill.review.clock_entries import force_clock_entry
from kilotill.review.models import ReviewItem, ReviewKind, ReviewStatus
from kilotill.sales.drafts import build_counter_draft
from kilotill.sales.recording import record_sales
from kilotill.sync.entries import QueuedSale, deserialize_entry
from kilotill.sync.errors import MalformedEntryError

EDIT_REASON = Translation(en="Accepted in Review", es="Aceptado en Revisión")


async def accept_review_item(
    db: AsyncSession, *, owner: Member, review_item: ReviewItem, language: Language
) -> None:
    """Record a rejected entry under its author's name, or mark another kind as checked."""
    if review_item.kind is ReviewKind.REJECTED_ENTRY and review_item.member:
        entry = deserialize_entry(review_item.entry_json)
        if entry is None:
            raise MalformedEntryError(review_item_id=review_item.id)
        if isinstance(entry, QueuedSale):
            await _force_sales(db, owner=owner, review_items=[review_item])
        else:
            await force_clock_entry(
                db,
                editor=owner,
                member=review_item.member,
                entry=entry,
                instant=review_item.at,
                reason=EDIT_REASON.format_text(language, {}),
            )
    await _resolve_items(db, owner=owner, review_items=[review_item], status=ReviewStatus.ACCEPTED)


async def accept_rejected_sales(
    db: AsyncSession, *, owner: Member, review_items: Sequence[ReviewItem]
) -> None:
    """Record all of the rejected sales among `review_items`, or none. Other items stay pending."""
    sale_items = await _force_sales(db, owner=owner, review_items=review_items)
    await _resolve_items(db, owner=owner, review_items=sale_items, status=ReviewStatus.ACCEPTED)


async def discard_review_item(db: AsyncSession, *, owner: Member, review_item: ReviewItem) -> None:
    if review_item.kind is not ReviewKind.REJECTED_ENTRY:
        raise errors.NotDiscardableError(kind=review_item.kind)
    await _resolve_items(db, owner=owner, review_items=[review_item], status=ReviewStatus.DISCARDED)


async def acknowledge_review_items(
    db: AsyncSession, *, owner: Member, review_item_ids: list[UUID]
) -> None:
    """Mark several items as checked. Rejected entries are skipped, since they need a decision."""
    condition = ReviewItem.id.in_(review_item_ids) & (ReviewItem.kind != ReviewKind.REJECTED_ENTRY)
    await _update_pending_items(db, owner=owner, condition=condition, status=ReviewStatus.ACCEPTED)
    add_event(db, Event(type="review.resolved", business_id=owner.business_id))


async def _force_sales(
    db: AsyncSession, *, owner: Member, review_items: Sequence[ReviewItem]
) -> list[ReviewItem]:
    """Record the sales in `review_items` with the owner's approval, and return their items."""
    drafts = {}
    for item in review_items:
        entry = deserialize_entry(item.entry_json)
        if isinstance(entry, QueuedSale) and item.member:
            draft = build_counter_draft(
                entry.payload,
                member=item.member,
                occurred_at=item.at,
                device_time=entry.device_time,
            )
            drafts[item] = replace(draft, approved_by=owner.id)

    outcomes = await record_sales(db, business_id=owner.business_id, drafts=list(drafts.values()))
    for item, outcome in zip(drafts, outcomes, strict=True):
        if isinstance(outcome, AppError):
            raise outcome
        item.sale_id = outcome.id
    return list(drafts)


async def _resolve_items(
    db: AsyncSession, *, owner: Member, review_items: Sequence[ReviewItem], status: ReviewStatus
) -> None:
    """The last step of a decision: if another owner was faster, the error rolls it back."""
    item_ids = {item.id for item in review_items}
    updated_ids = await _update_pending_items(
        db, owner=owner, condition=ReviewItem.id.in_(item_ids), status=status
    )
    if resolved_ids := item_ids.difference(updated_ids):
        raise errors.ReviewItemResolvedError(review_item_id=resolved_ids.pop())
    # Only the author of a rejected entry is told, so that their phone can remove it.
    for member_id in {
        item.member_id if item.kind is ReviewKind.REJECTED_ENTRY else None for item in review_items
    }:
        add_event(
            db, Event(type="review.resolved", business_id=owner.business_id, member_id=member_id)
        )


async def _update_pending_items(
    db: AsyncSession, *, owner: Member, condition: ColumnElement[bool], status: ReviewStatus
) -> list[UUID]:
    item_ids = await db.scalars(
        update(ReviewItem)
        .where(
            ReviewItem.business_id == owner.business_id,
            ReviewItem.status == ReviewStatus.PENDING,
            condition,
        )
        .values(status=status, resolved_by=owner.id, resolved_at=get_now())
        .returning(ReviewItem.id)
    )
    return list(item_ids)
