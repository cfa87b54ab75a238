from kilotill.core.errors import AppError
from kilotill.core.inputs import FieldValueError
from kilotill.core.translation import Translation


class DuplicateInvoiceNumberError(AppError):
    code = "duplicate_invoice_number"
    field = "number"
    user_message = Translation(
        en="This supplier already has an invoice {number} in {year}.",
        es="Este proveedor ya tiene una factura {number} en {year}.",
    )


class DueDateTooEarlyError(AppError):
    code = "due_date_too_early"
    field = "dueDate"
    user_message = Translation(
        en="It can't be due before the invoice date, {date}.",
        es="No puede vencer antes de la fecha de la factura, {date}.",
    )


class InvoiceLinesRequiredError(FieldValueError):
    code = "invoice_lines_required"
    field = "lines"
    user_message = Translation(
        en="The invoice has no lines. Add one or link a delivery note.",
        es="La factura no tiene líneas. Añade una o vincula un albarán.",
    )


class TooManyInvoiceLinesError(AppError):
    code = "too_many_invoice_lines"
    field = "noteIds"
    user_message = Translation(
        en="These notes have {line_count} lines, and an invoice takes {max_line_count}.",
        es="Estos albaranes tienen {line_count} líneas y una factura admite {max_line_count}.",
    )


class ChargeNameRequiredError(AppError):
    code = "charge_name_required"
    user_message = Translation(
        en="Describe the charge or choose an item.", es="Describe el cargo o elige un artículo."
    )


class NegativeItemCostError(AppError):
    code = "negative_item_cost"
    user_message = Translation(
        en="The cost of {name} can't be negative. Add a discount as a separate charge.",
        es="El coste de {name} no puede ser negativo. Añade el descuento como un cargo aparte.",
    )


class NoteSupplierMismatchError(AppError):
    code = "note_supplier_mismatch"
    field = "noteIds"
    user_message = Translation(
        en="Delivery note {number} is from {supplier_name}, not from this supplier.",
        es="El albarán {number} es de {supplier_name}, no de este proveedor.",
    )


class MixedNoteTaxError(AppError):
    code = "mixed_note_tax"
    field = "noteIds"
    user_message = Translation(
        en="Some of these notes have costs with tax and others without. Invoice them separately.",
        es="Unos albaranes tienen costes con impuestos y otros sin ellos. Factúralos por separado.",
    )


class InvoiceCancelledError(AppError):
    code = "invoice_cancelled"
    user_message = Translation(
        en="Invoice {number} has been cancelled.", es="La factura {number} está anulada."
    )


class InvoiceHasPaymentsError(AppError):
    code = "invoice_has_payments"
    user_message = Translation(
        en="{paid:money} of invoice {number} has been paid. Reverse its payments first.",
        es="Ya se han pagado {paid:money} de la factura {number}. Revierte primero sus pagos.",
    )
