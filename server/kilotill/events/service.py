from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.events.schemas import Event


def get_pending_events(db: AsyncSession) -> list[Event]:
    events: list[Event] = db.info.setdefault("pending_events", [])
    return events


def add_event(db: AsyncSession, event: Event) -> None:
    """Schedule `event` for publication after the transaction commits."""
    get_pending_events(db).append(event)
