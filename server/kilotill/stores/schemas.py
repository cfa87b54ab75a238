from uuid import UUID

from kilotill.core.inputs import NameInput
from kilotill.core.schemas import OMITTED, PatchSchema, Schema
from kilotill.stores.models import PaymentPoint


class StoreCreate(Schema):
    name: NameInput


class StoreUpdate(PatchSchema):
    name: NameInput = OMITTED
    active: bool = OMITTED


class StoreQuery(Schema):
    store_id: UUID


class StoreResponse(Schema):
    id: UUID
    business_id: UUID
    name: str
    active: bool
    payment_point: PaymentPoint | None
