from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class SameStoreError(AppError):
    code = "same_store"
    field = "toStoreId"
    user_message = Translation(en="Choose two different stores.", es="Elige dos tiendas distintas.")


class TransferNotSentError(AppError):
    code = "transfer_not_sent"
    user_message = Translation(
        en="This transfer hasn't been sent yet.", es="Este traspaso aún no se ha enviado."
    )


class TransferAlreadySentError(AppError):
    code = "transfer_already_sent"
    user_message = Translation(
        en="This transfer is already in transit.", es="Este traspaso ya está en camino."
    )


class TransferAlreadyReceivedError(AppError):
    code = "transfer_already_received"
    user_message = Translation(
        en="This transfer has already been received.", es="Este traspaso ya se ha recibido."
    )


class TransferCancelledError(AppError):
    code = "transfer_cancelled"
    user_message = Translation(en="This transfer was cancelled.", es="Este traspaso se ha anulado.")


class ExcessReceiptError(AppError):
    code = "excess_receipt"
    user_message = Translation(
        en="You can't receive more {name} than the {sent_quantity} sent.",
        es="No puedes recibir más {name} de lo enviado: {sent_quantity}.",
    )
