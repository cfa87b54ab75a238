from typing import TypeVar
from uuid import UUID, uuid4

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.errors import ClientIdReusedError
from kilotill.core.locks import acquire_advisory_lock
from kilotill.core.models import IdempotentRecord, OptionalIdempotentRecord
from kilotill.core.schemas import Schema
from kilotill.core.text import hash_text

RecordT = TypeVar("RecordT", bound=IdempotentRecord | OptionalIdempotentRecord)


class IdempotentRequest(Schema):
    client_id: UUID

    def calculate_hash(self, *context_ids: UUID) -> str:
        """Hash the normalised body with the ids that the path or the token contribute.

        Default values are left out, so that adding an optional field keeps stored hashes valid.
        """
        body = self.model_dump_json(exclude_defaults=True)
        return hash_text(" ".join([body, *map(str, context_ids)]))


class OptionalIdempotentRequest(IdempotentRequest):
    client_id: UUID = Field(
        default_factory=uuid4, description="Without it, every request creates a record."
    )


async def lock_client_id(db: AsyncSession, *, business_id: UUID, client_id: UUID) -> None:
    """Serialise the repeats of a request that has no row to lock, until the transaction ends."""
    await acquire_advisory_lock(db, business_id=business_id, name=str(client_id))


async def find_repeated_record(
    db: AsyncSession, model: type[RecordT], *, business_id: UUID, client_id: UUID, request_hash: str
) -> RecordT | None:
    """Return the record that an identical request created. Call it after taking the locks."""
    record = await db.scalar(
        select(model).where(model.business_id == business_id, model.client_id == client_id)
    )
    if record and record.request_hash != request_hash:
        raise ClientIdReusedError(client_id=client_id)
    return record
