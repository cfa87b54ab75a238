from kilotill.core.errors import AppError
from kilotill.core.translation import Translation
from kilotill.delivery_notes.models import DeliveryNote, DeliveryNoteStatus


class DuplicateNoteNumberError(AppError):
    code = "duplicate_note_number"
    field = "number"
    user_message = Translation(
        en="This supplier already has a delivery note {number} in {year}.",
        es="Este proveedor ya tiene un albarán {number} en {year}.",
    )


class NoteChangedError(AppError):
    code = "note_changed"
    user_message = Translation(
        en="Delivery note {number} has just been edited. Check it and try again.",
        es="El albarán {number} se acaba de modificar. Revísalo e inténtalo de nuevo.",
    )


class NoteNotReceivedError(AppError):
    code = "note_not_received"
    user_message = Translation(
        en="Delivery note {number} is still a draft. Mark it as received first.",
        es="El albarán {number} aún es un borrador. Márcalo primero como recibido.",
    )


class NoteAlreadyReceivedError(AppError):
    code = "note_already_received"
    user_message = Translation(
        en="Delivery note {number} has already been received.",
        es="El albarán {number} ya se ha recibido.",
    )


class NoteInvoicedError(AppError):
    code = "note_invoiced"
    user_message = Translation(
        en="Delivery note {number} is already on an invoice. Cancel that invoice first.",
        es="El albarán {number} ya está en una factura. Anula primero esa factura.",
    )


class NoteCancelledError(AppError):
    code = "note_cancelled"
    user_message = Translation(
        en="Delivery note {number} has been cancelled.", es="El albarán {number} está anulado."
    )


ERRORS_BY_STATUS: dict[DeliveryNoteStatus, type[AppError]] = {
    DeliveryNoteStatus.DRAFT: NoteNotReceivedError,
    DeliveryNoteStatus.RECEIVED: NoteAlreadyReceivedError,
    DeliveryNoteStatus.INVOICED: NoteInvoicedError,
    DeliveryNoteStatus.CANCELLED: NoteCancelledError,
}


def check_note_status(note: DeliveryNote, *allowed_statuses: DeliveryNoteStatus) -> None:
    if note.status not in allowed_statuses:
        raise ERRORS_BY_STATUS[note.status](number=note.number)
