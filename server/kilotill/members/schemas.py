from uuid import UUID

from kilotill.core.schemas import Money, Schema
from kilotill.members.models import MemberRole, MemberStatus


class MemberResponse(Schema):
    id: UUID
    business_id: UUID
    name: str
    role: MemberRole
    status: MemberStatus
    can_sell: bool


class OwnerMemberResponse(MemberResponse):
    hourly_cost: Money
