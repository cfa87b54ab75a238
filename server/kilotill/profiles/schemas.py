from kilotill.businesses.schemas import BusinessResponse
from kilotill.core.inputs import NameInput
from kilotill.core.schemas import Schema
from kilotill.members.schemas import MemberResponse
from kilotill.stores.schemas import StoreResponse


class ProfileUpdate(Schema):
    name: NameInput


class ProfileResponse(Schema):
    """Everything that the app needs about the signed-in member in order to start."""

    email: str
    has_recovery_code: bool
    member: MemberResponse
    business: BusinessResponse
    stores: list[StoreResponse]
