from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class CashSessionAlreadyOpenError(AppError):
    code = "cash_session_already_open"
    user_message = Translation(
        en="The till at {store_name} is already open.",
        es="La caja de {store_name} ya está abierta.",
    )


class CashSessionClosedError(AppError):
    code = "cash_session_closed"
    user_message = Translation(
        en="This till has already been closed.", es="Esta caja ya se ha cerrado."
    )


class CashSessionRequiredError(AppError):
    code = "cash_session_required"
    user_message = Translation(
        en="Open the till at {store_name} first.", es="Abre primero la caja de {store_name}."
    )


class RefundAnswerRequiredError(AppError):
    code = "refund_answer_required"
    field = "isCashRefunded"
    user_message = Translation(
        en="That till is already closed. Say whether cash is changing hands now.",
        es="Esa caja ya está cerrada. Indica si ahora hay entrega de efectivo.",
    )


class ScaleCardAmountTooLargeError(AppError):
    code = "scale_card_amount_too_large"
    field = "scaleCardAmount"
    user_message = Translation(
        en="That is more than the scale tickets without a payment method add up to.",
        es="Es más de lo que suman los tickets de balanza sin forma de pago.",
    )


class CashSessionStillOpenError(AppError):
    code = "cash_session_still_open"
    user_message = Translation(
        en="This till is still open. Enter the card amount when you close it.",
        es="Esta caja sigue abierta. Indica el importe con tarjeta al cerrarla.",
    )
