"""Parsing of raw queue entries."""

import json
from typing import Annotated, Literal

from pydantic import Field, TypeAdapter, ValidationError

from kilotill.core.idempotency import IdempotentRequest
from kilotill.core.schemas import Schema
from kilotill.sales.schemas import SaleCreate
from kilotill.sync.schemas import DeviceTimeInput, SyncEntry
from kilotill.time_entries.schemas import ClockInRequest


class QueuedSale(Schema):
    type: Literal["sale"]
    device_time: DeviceTimeInput
    payload: SaleCreate


class QueuedClockIn(Schema):
    type: Literal["clockIn"]
    device_time: DeviceTimeInput
    payload: ClockInRequest


class QueuedClockOut(Schema):
    type: Literal["clockOut"]
    device_time: DeviceTimeInput
    payload: IdempotentRequest


QueuedEntry = QueuedSale | QueuedClockIn | QueuedClockOut
ENTRY_ADAPTER: TypeAdapter[QueuedEntry] = TypeAdapter(
    Annotated[QueuedEntry, Field(discriminator="type")]
)


def parse_entry(entry: SyncEntry) -> QueuedEntry | None:
    """Return the typed entry, or None if it is malformed."""
    payload = entry.payload if isinstance(entry.payload, dict) else {}
    values = {**dict(entry), "payload": {**payload, "clientId": entry.client_id}}
    try:
        return ENTRY_ADAPTER.validate_python(values)
    except ValidationError:
        return None


def serialize_entry(entry: SyncEntry) -> str:
    """Return ASCII JSON, which PostgreSQL stores whatever characters the entry holds."""
    return json.dumps(dict(entry), default=str, sort_keys=True)


def deserialize_entry(entry_json: str | None) -> QueuedEntry | None:
    return parse_entry(SyncEntry(**json.loads(entry_json))) if entry_json else None
