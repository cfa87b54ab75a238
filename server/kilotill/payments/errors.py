from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class PaymentExceedsBalanceError(AppError):
    code = "payment_exceeds_balance"
    field = "amount"
    user_message = Translation(
        en="You owe {name} {balance}, so you can't pay {amount}.",
        es="Debes {balance} a {name}, así que no puedes pagar {amount}.",
    )


class AllocationExceedsOutstandingError(AppError):
    code = "allocation_exceeds_outstanding"
    user_message = Translation(
        en="{number} has {outstanding} left to pay, so it can't take {amount}.",
        es="A {number} le quedan {outstanding} por pagar, así que no admite {amount}.",
    )


class AllocationsExceedAmountError(AppError):
    code = "allocations_exceed_amount"
    field = "amount"
    user_message = Translation(
        en="You have allocated {allocated}, which is more than the amount, {amount}.",
        es="Has asignado {allocated}, que es más que el importe, {amount}.",
    )


class DocumentPartyMismatchError(AppError):
    code = "document_party_mismatch"
    user_message = Translation(
        en="{number} isn't on the account of {name}.", es="{number} no es de la cuenta de {name}."
    )


class CashSessionNotAllowedError(AppError):
    code = "cash_session_not_allowed"
    field = "cashSessionId"
    user_message = Translation(
        en="Only cash goes through the till.", es="Solo el efectivo pasa por la caja."
    )


class PaymentAlreadyReversedError(AppError):
    code = "payment_already_reversed"
    user_message = Translation(
        en="This payment of {amount} has already been reversed.",
        es="Este pago de {amount} ya se ha revertido.",
    )
