from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class ItemNotWeighedError(AppError):
    code = "item_not_weighed"
    user_message = Translation(
        en="{name} goes by the unit. A cutting takes only items sold by weight.",
        es="{name} va por unidades. Un despiece solo admite artículos al peso.",
    )


class CutEqualsInputError(AppError):
    code = "cut_equals_input"
    user_message = Translation(
        en="{name} is what you are cutting, so it can't also be a cut.",
        es="{name} es la pieza que despiezas y no puede ser también un corte.",
    )


class CutsExceedInputError(AppError):
    code = "cuts_exceed_input"
    field = "quantity"
    user_message = Translation(
        en="The cuts weigh {output_quantity} kg, more than the {quantity} kg you started with.",
        es="Los cortes pesan {output_quantity} kg, más que los {quantity} kg de la pieza.",
    )


class CutCostTooHighError(AppError):
    code = "cut_cost_too_high"
    user_message = Translation(
        en="{name} would cost {cost:money} per kg. Check the weights.",
        es="{name} costaría {cost:money} por kg. Revisa los pesos.",
    )


class CuttingCancelledError(AppError):
    code = "cutting_cancelled"
    user_message = Translation(
        en="This cutting has already been cancelled.", es="Este despiece ya se ha anulado."
    )
