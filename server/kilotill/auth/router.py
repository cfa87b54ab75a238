from fastapi import APIRouter

from kilotill.auth import registration, service
from kilotill.auth.dependencies import CurrentClaims, CurrentMember
from kilotill.auth.rate_limit import limit_failed_attempts
from kilotill.auth.schemas import (
    BusinessRegistration,
    Credentials,
    PasswordChange,
    RefreshTokenRequest,
    TokenResponse,
)
from kilotill.core.dependencies import Database

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register-business", status_code=201)
async def register_business(db: Database, body: BusinessRegistration) -> TokenResponse:
    owner = await registration.register_business(db, body=body)
    return await service.issue_tokens(db, member=owner)


@router.post("/login")
async def sign_in(db: Database, body: Credentials) -> TokenResponse:
    async with limit_failed_attempts(db, key=f"email:{body.email}"):
        member = await service.verify_credentials(db, credentials=body)
    return await service.issue_tokens(db, member=member)


@router.post("/refresh")
async def refresh_access_token(db: Database, body: RefreshTokenRequest) -> TokenResponse:
    return await service.refresh_access_token(db, refresh_token=body.refresh_token)


@router.post("/logout", status_code=204)
async def sign_out(db: Database, body: RefreshTokenRequest) -> None:
    await service.revoke_refresh_token(db, refresh_token=body.refresh_token)


@router.post("/change-password", status_code=204)
async def change_password(
    db: Database, member: CurrentMember, claims: CurrentClaims, body: PasswordChange
) -> None:
    async with limit_failed_attempts(db, key=f"member:{member.id}"):
        await service.change_password(
            db, member=member, current_token_id=claims.refresh_token_id, body=body
        )
