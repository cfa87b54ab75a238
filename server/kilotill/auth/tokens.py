from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import Field, ValidationError

from kilotill.core.dates import get_now
from kilotill.core.errors import NotAuthenticatedError
from kilotill.core.schemas import Schema
from kilotill.core.settings import get_settings
from kilotill.members.models import Member

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


class AccessClaims(Schema):
    member_id: UUID = Field(alias="sub")
    refresh_token_id: UUID = Field(alias="sid")
    expires_at: datetime = Field(alias="exp")
    business_id: UUID


@cache
def _get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().jwt_secret.get_secret_value(), ALGORITHM)


def create_access_token(*, member: Member, refresh_token_id: UUID) -> str:
    claims = {
        "sub": str(member.id),
        "sid": str(refresh_token_id),
        "exp": get_now() + ACCESS_TOKEN_LIFETIME,
        "businessId": str(member.business_id),
        # For the app's navigation only: the server reads the role from the database.
        "role": member.role,
    }
    return jwt.encode(claims, _get_signing_key(), ALGORITHM)


def decode_access_token(token: str) -> AccessClaims:
    try:
        claims = jwt.decode(token, _get_signing_key(), [ALGORITHM])
        return AccessClaims.model_validate(claims)
    except (jwt.InvalidTokenError, ValidationError) as error:
        raise NotAuthenticatedError(reason=type(error).__name__) from error
