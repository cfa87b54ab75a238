from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class PaymentExceedsBalanceError(AppError):
    code = "payment_exceeds_balance"
    field = "amount"
    user_message = Translation(
        en="You owe {name} {balance:money}, so you can't pay {amount:money}.",
        es="Debes {balance:money} a {name}, así que no puedes pagar {amount:money}.",
    )


class AllocationExceedsOutstandingError(AppError):
    code = "allocation_exceeds_outstanding"
    user_message = Translation(
        en="{number} has {outstanding:money} left to pay, so it can't take {amount:money}.",
        es="A {number} le quedan {outstanding:money} por pagar, así que no admite {amount:money}.",
    )


class AllocationsExceedAmountError(AppError):
    code = "allocations_exceed_amount"
    field = "amount"
    user_message = Translation(
        en="You have allocated {allocated:money}, which is more than the amount, {amount:money}.",
        es="Has asignado {allocated:money}, que es más que el importe, {amount:money}.",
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
        en="This payment of {amount:money} has already been reversed.",
        es="Este pago de {amount:money} ya se ha revertido.",
    )
