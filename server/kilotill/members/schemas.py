from datetime import datetime
from typing import Literal
from uuid import UUID

from kilotill.core.idempotency import OptionalIdempotentRequest
from kilotill.core.inputs import CostInput, NameInput
from kilotill.core.money import ZERO
from kilotill.core.schemas import OMITTED, Money, PatchSchema, Schema
from kilotill.members.models import MemberRole, MemberStatus
from kilotill.time_entries.schemas import OpenEntryResponse


class MemberCreate(OptionalIdempotentRequest):
    name: NameInput
    role: MemberRole
    can_sell: bool
    hourly_cost: CostInput = ZERO


class MemberUpdate(PatchSchema):
    """`status: active` invites a member again if they were disabled before joining."""

    name: NameInput = OMITTED
    role: MemberRole = OMITTED
    can_sell: bool = OMITTED
    hourly_cost: CostInput = OMITTED
    status: Literal[MemberStatus.ACTIVE, MemberStatus.DISABLED] = OMITTED


class MemberResponse(Schema):
    id: UUID
    business_id: UUID
    name: str
    role: MemberRole
    status: MemberStatus
    can_sell: bool


class OwnerMemberResponse(MemberResponse):
    client_id: UUID | None
    hourly_cost: Money
    email: str | None
    invite_code: str | None
    invite_expires_at: datetime | None
    open_entry: OpenEntryResponse | None


class ResetCodeResponse(Schema):
    reset_code: str
    expires_at: datetime
