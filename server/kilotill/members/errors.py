from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class LastActiveOwnerError(AppError):
    code = "last_active_owner"
    user_message = Translation(
        en="{name} is the only active owner. Make someone else an owner first.",
        es="{name} es el único propietario activo. Nombra antes a otro propietario.",
    )


class MemberNotInvitedError(AppError):
    code = "member_not_invited"
    user_message = Translation(
        en="{name} has already joined or is disabled, so they can't get an invite code.",
        es="{name} ya se ha unido o tiene la cuenta desactivada: no admite otra invitación.",
    )


class MemberNotActiveError(AppError):
    code = "member_not_active"
    user_message = Translation(
        en="{name} hasn't joined yet or is disabled.",
        es="{name} aún no se ha unido o tiene la cuenta desactivada.",
    )


class OwnResetCodeError(AppError):
    code = "own_reset_code"
    user_message = Translation(
        en="For your own account, create a recovery code in Settings.",
        es="Para tu propia cuenta, crea un código de recuperación en Ajustes.",
    )
