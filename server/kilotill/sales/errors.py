from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class PriceChangedError(AppError):
    code = "price_changed"
    user_message = Translation(
        en="The price of {name} is now {item_price:money}, not {line_price:money}.",
        es="El precio de {name} ahora es {item_price:money}, no {line_price:money}.",
    )


class WeightTooLargeError(AppError):
    code = "weight_too_large"
    user_message = Translation(
        en="The weight of {name} can't be over {max_weight} kg.",
        es="El peso de {name} no puede superar los {max_weight} kg.",
    )


class SaleAlreadyVoidedError(AppError):
    code = "sale_already_voided"
    user_message = Translation(
        en="Ticket {ticket_number} has already been voided.",
        es="El ticket {ticket_number} ya está anulado.",
    )


class SellingNotAllowedError(AppError):
    status_code = 403
    code = "selling_not_allowed"
    user_message = Translation(
        en="{name} is no longer allowed to sell.", es="{name} ya no tiene permiso para vender."
    )


class CustomerRequiredError(AppError):
    code = "customer_required"
    field = "customerId"
    user_message = Translation(
        en="Choose the customer for a sale on account.", es="Elige el cliente de la venta a cuenta."
    )


class LabelMismatchError(AppError):
    code = "label_mismatch"
    user_message = Translation(
        en="The label doesn't match {name} at this weight and price. Scan it again.",
        es="La etiqueta no corresponde a {name} con este peso y precio. Escanéala de nuevo.",
    )


class PaymentPointRequiredError(AppError):
    code = "payment_point_required"
    user_message = Translation(
        en="{store_name} also gets scale tickets. An owner must first say where customers pay.",
        es="{store_name} recibe tickets de balanza. Un propietario debe indicar dónde se paga.",
    )
