from fastapi import APIRouter, Request

from kilotill.auth import recovery, registration, service
from kilotill.auth.dependencies import CurrentClaims, CurrentMember, CurrentOwner
from kilotill.auth.rate_limit import build_address_key, limit_failed_attempts
from kilotill.auth.schemas import (
    BusinessRegistration,
    Credentials,
    InviteRedemption,
    PasswordChange,
    PasswordReset,
    RecoveryCodeRequest,
    RecoveryCodeResponse,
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


@router.post("/invite")
async def redeem_invite(db: Database, request: Request, body: InviteRedemption) -> TokenResponse:
    async with limit_failed_attempts(db, key=build_address_key(request)):
        member = await registration.redeem_invite(db, body=body)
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


@router.post("/reset-password")
async def reset_password(db: Database, request: Request, body: PasswordReset) -> TokenResponse:
    async with limit_failed_attempts(db, key=build_address_key(request)):
        member = await recovery.reset_password(db, body=body)
    return await service.issue_tokens(db, member=member)


@router.post("/recovery-code", status_code=201)
async def create_recovery_code(
    db: Database, owner: CurrentOwner, body: RecoveryCodeRequest
) -> RecoveryCodeResponse:
    async with limit_failed_attempts(db, key=f"member:{owner.id}"):
        code = await recovery.create_recovery_code(db, owner=owner, password=body.current_password)
    return RecoveryCodeResponse(recovery_code=code)
