from dataclasses import dataclass
from datetime import datetime, timedelta

from kilotill.core.dates import get_now
from kilotill.sync.entries import QueuedEntry, parse_entry
from kilotill.sync.schemas import SyncEntry, SyncRequest

MAX_CLOCK_OFFSET = timedelta(minutes=5)
MAX_ENTRY_AGE = timedelta(days=365)


@dataclass(frozen=True, eq=False)
class ReceivedEntry:
    raw: SyncEntry
    parsed: QueuedEntry | None
    # The device time on the server's clock, never in the future.
    occurred_at: datetime
    # True if the phone's clock was changed before sending. `occurred_at` is then the arrival time.
    has_invalid_time: bool


@dataclass(frozen=True)
class ReceivedBatch:
    entries: list[ReceivedEntry]
    # The server's clock minus the phone's.
    clock_offset: timedelta


def receive_batch(body: SyncRequest) -> ReceivedBatch:
    now = get_now()
    clock_offset = now - body.sent_at if body.sent_at else timedelta()
    entries = []
    for raw_entry in body.entries:
        parsed = parse_entry(raw_entry)
        age = now - (parsed.device_time + clock_offset) if parsed else timedelta()
        has_invalid_time = bool(body.sent_at) and not -MAX_CLOCK_OFFSET <= age <= MAX_ENTRY_AGE
        entries.append(
            ReceivedEntry(
                raw=raw_entry,
                parsed=parsed,
                occurred_at=now if has_invalid_time else min(now - age, now),
                has_invalid_time=has_invalid_time,
            )
        )
    return ReceivedBatch(entries=entries, clock_offset=clock_offset)
