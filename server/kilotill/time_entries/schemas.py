from uuid import UUID

from kilotill.core.idempotency import IdempotentRequest


class ClockInRequest(IdempotentRequest):
    store_id: UUID
