from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.review.models import ReviewItem


def add_review_items(db: AsyncSession, items: Sequence[ReviewItem]) -> None:
    """Put `items`, all of one business, before its owners."""
    if items:
        db.add_all(items)
        add_event(db, Event(type="review.created", business_id=items[0].business_id))
