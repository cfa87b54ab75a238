from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class LeaveOverlapError(AppError):
    code = "leave_overlap"
    field = "from"
    user_message = Translation(
        en="Those days overlap approved leave from {from_date} to {to_date}.",
        es="Esos días se solapan con una ausencia aprobada del {from_date} al {to_date}.",
    )


class LeaveTooLongError(AppError):
    code = "leave_too_long"
    field = "to"
    user_message = Translation(
        en="One request covers at most {max_days} days.",
        es="Una solicitud abarca como máximo {max_days} días.",
    )


class LeaveNotPendingError(AppError):
    code = "leave_not_pending"
    user_message = Translation(
        en="This request was already decided or cancelled.",
        es="Esta solicitud ya se ha resuelto o cancelado.",
    )


class RevocationCommentRequiredError(AppError):
    code = "revocation_comment_required"
    field = "reviewerComment"
    user_message = Translation(
        en="Say why you're revoking approved leave.",
        es="Indica por qué revocas una ausencia aprobada.",
    )
