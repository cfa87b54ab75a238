from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kilotill.auth.service import get_signed_in_member
from kilotill.auth.tokens import AccessClaims, decode_access_token
from kilotill.core.currency import set_message_currency
from kilotill.core.dependencies import Database
from kilotill.core.errors import ForbiddenError, NotAuthenticatedError
from kilotill.members.models import Member

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def require_claims(bearer: BearerCredentials) -> AccessClaims:
    if bearer is None:
        raise NotAuthenticatedError(reason="no bearer token")
    return decode_access_token(bearer.credentials)


CurrentClaims = Annotated[AccessClaims, Depends(require_claims)]


async def require_member(claims: CurrentClaims, db: Database) -> Member:
    member = await get_signed_in_member(db, claims=claims)
    set_message_currency(member.business.currency)
    return member


CurrentMember = Annotated[Member, Depends(require_member)]


async def require_seller(member: CurrentMember) -> Member:
    if not member.is_seller:
        raise ForbiddenError(member_id=member.id, required="can_sell")
    return member


async def require_owner(member: CurrentMember) -> Member:
    if not member.is_owner:
        raise ForbiddenError(member_id=member.id, required="owner")
    return member


CurrentSeller = Annotated[Member, Depends(require_seller)]
CurrentOwner = Annotated[Member, Depends(require_owner)]
