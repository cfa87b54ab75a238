from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class PriceChangedError(AppError):
    code = "price_changed"
    user_message = Translation(
        en="The price of {name} is now {item_price}, not {line_price}.",
        es="El precio de {name} ahora es {item_price}, no {line_price}.",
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
