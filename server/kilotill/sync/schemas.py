from datetime import UTC, datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from kilotill.core.schemas import ErrorResponse, Schema

MAX_ENTRY_COUNT = 200

# A phone whose clock was reset can report any year since the Unix epoch.
DeviceTimeInput = Annotated[
    AwareDatetime, Field(ge=datetime(1969, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC))
]


class SyncEntry(Schema):
    """Only `clientId` is validated with the request, so that a malformed entry fails alone."""

    client_id: UUID
    type: Any = Field(None, description="`sale`, `clockIn` or `clockOut`.")
    device_time: Any = Field(None, description="When it happened by the phone's clock, ISO 8601.")
    payload: Any = Field(None, description="A sale's body, or `{storeId}` for a clock-in.")


class SyncRequest(Schema):
    sent_at: DeviceTimeInput | None = Field(
        None, description="The phone's clock at sending. Its offset corrects each `deviceTime`."
    )
    entries: list[SyncEntry] = Field(max_length=MAX_ENTRY_COUNT)


class QueueHandover(SyncRequest):
    member_id: UUID = Field(description="The author of the entries.")


class SyncResult(Schema):
    client_id: UUID
    status: Literal["accepted", "rejected"]
    ticket_number: int | None = None
    error: ErrorResponse | None = None


class SyncResponse(Schema):
    results: list[SyncResult]


class PendingRejection(Schema):
    client_id: UUID
