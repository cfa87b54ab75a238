from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from kilotill.auth.codes import normalize_code
from kilotill.auth.errors import InvalidEmailError, PasswordTooLongError, PasswordTooShortError
from kilotill.businesses.schemas import CurrencyInput, TimeZoneInput
from kilotill.core.inputs import (
    PRINTABLE,
    CodeInput,
    NameInput,
    NoteInput,
    TaxRateInput,
    limit_text,
)
from kilotill.core.schemas import Schema
from kilotill.members.schemas import MemberResponse

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_BYTES = 72  # bcrypt reads no further.


def normalize_email(email: str) -> str:
    try:
        address = validate_email(email, check_deliverability=False, test_environment=True)
    except EmailNotValidError as error:
        raise InvalidEmailError(reason=error) from error
    return address.normalized.lower()


def check_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise PasswordTooLongError(max_bytes=MAX_PASSWORD_BYTES)
    return password


def check_password_strength(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        raise PasswordTooShortError(min_length=MIN_PASSWORD_LENGTH)
    return password


EmailInput = Annotated[str, limit_text(254), AfterValidator(normalize_email)]
PasswordInput = Annotated[
    str, Field(min_length=1, max_length=200), PRINTABLE, AfterValidator(check_password_size)
]
NewPasswordInput = Annotated[PasswordInput, AfterValidator(check_password_strength)]
SecretCodeInput = Annotated[CodeInput, AfterValidator(normalize_code)]


class BusinessRegistration(Schema):
    owner_name: NameInput
    email: EmailInput
    password: NewPasswordInput
    business_name: NameInput
    currency: CurrencyInput
    default_tax_rate: TaxRateInput
    time_zone: TimeZoneInput
    store_names: list[NameInput] = Field(min_length=1, max_length=20)


class Credentials(Schema):
    email: EmailInput
    password: PasswordInput


class RefreshTokenRequest(Schema):
    refresh_token: NoteInput


class PasswordChange(Schema):
    current_password: PasswordInput
    new_password: NewPasswordInput


class InviteRedemption(Schema):
    invite_code: SecretCodeInput
    email: EmailInput
    password: NewPasswordInput


class PasswordReset(Schema):
    """`code` is a reset code from an owner, or an owner's own recovery code."""

    email: EmailInput
    code: SecretCodeInput
    new_password: NewPasswordInput


class RecoveryCodeRequest(Schema):
    current_password: PasswordInput


class RecoveryCodeResponse(Schema):
    recovery_code: str


class TokenResponse(Schema):
    access_token: str
    refresh_token: str
    member: MemberResponse
