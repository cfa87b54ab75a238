from dataclasses import dataclass
from datetime import datetime, timedelta

from kilotill.core.dates import get_now
from kilotill.sync.entries import QueuedEntry, parse_entry
from kilotill.sync.schemas import SyncEntry, SyncRequest


@dataclass(frozen=True, eq=False)
class ReceivedEntry:
    raw: SyncEntry
    parsed: QueuedEntry | None
    # The device time on the server's clock, never in the future.
    occurred_at: datetime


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
        occurred_at = min(parsed.device_time + clock_offset, now) if parsed else now
        entries.append(ReceivedEntry(raw=raw_entry, parsed=parsed, occurred_at=occurred_at))
    return ReceivedBatch(entries=entries, clock_offset=clock_offset)
