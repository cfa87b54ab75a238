from kilotill.core.errors import AppError
from kilotill.core.inputs import FieldValueError
from kilotill.core.translation import Translation


class InvalidEmailError(FieldValueError):
    code = "invalid_email"
    user_message = Translation(
        en="Enter an e-mail address, such as name@example.com.",
        es="Introduce un correo electrónico, como nombre@ejemplo.com.",
    )


class PasswordTooShortError(FieldValueError):
    code = "password_too_short"
    user_message = Translation(
        en="Use at least {min_length} characters.", es="Usa al menos {min_length} caracteres."
    )


class PasswordTooLongError(FieldValueError):
    code = "password_too_long"
    user_message = Translation(
        en="That password is too long. Use up to {max_bytes} characters, or fewer with accents.",
        es="La contraseña es demasiado larga. Usa hasta {max_bytes} caracteres, menos con tildes.",
    )


class EmailTakenError(AppError):
    code = "email_taken"
    field = "email"
    user_message = Translation(
        en="That e-mail already has an account. Sign in instead.",
        es="Ese correo ya tiene una cuenta. Inicia sesión con él.",
    )


class InvalidCredentialsError(AppError):
    status_code = 401
    code = "invalid_credentials"
    field = "password"
    user_message = Translation(
        en="That e-mail and password don't match.", es="El correo y la contraseña no coinciden."
    )


class MemberDisabledError(AppError):
    status_code = 401
    code = "member_disabled"
    field = "email"
    user_message = Translation(
        en="This account is disabled. Ask an owner to enable it.",
        es="Esta cuenta está desactivada. Pide a un propietario que la active.",
    )


class WrongPasswordError(AppError):
    code = "wrong_password"
    field = "currentPassword"
    user_message = Translation(
        en="That isn't your current password.", es="Esa no es tu contraseña actual."
    )


class TooManyAttemptsError(AppError):
    status_code = 429
    code = "too_many_attempts"
    user_message = Translation(
        en="Too many attempts. Try again in {minutes} min.",
        es="Demasiados intentos. Vuelve a probar dentro de {minutes} min.",
    )


class InvalidInviteCodeError(AppError):
    code = "invalid_invite_code"
    field = "inviteCode"
    user_message = Translation(
        en="That code is wrong, used or expired. Ask an owner for a new one.",
        es="Ese código es incorrecto, ya se usó o ha caducado. Pide otro a un propietario.",
    )


class InvalidResetCodeError(AppError):
    code = "invalid_reset_code"
    field = "code"
    user_message = Translation(
        en="That code doesn't match this e-mail, or it's used or expired.",
        es="Ese código no corresponde a este correo, ya se usó o ha caducado.",
    )
