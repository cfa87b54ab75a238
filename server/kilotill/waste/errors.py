from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class WasteCancelledError(AppError):
    code = "waste_cancelled"
    user_message = Translation(
        en="This waste has already been cancelled.", es="Esta merma ya se ha anulado."
    )


class TransferShortfallLockedError(AppError):
    code = "transfer_shortfall_locked"
    user_message = Translation(
        en="This waste belongs to a received transfer. If the goods turned up, adjust the stock.",
        es="Esta merma es de un traspaso recibido. Si el género ha aparecido, ajusta el stock.",
    )
