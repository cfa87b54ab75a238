from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class CustomerArchivedError(AppError):
    code = "customer_archived"
    field = "customerId"
    user_message = Translation(
        en="{name} is archived. Choose another customer.",
        es="{name} está archivado. Elige otro cliente.",
    )


class CreditLimitExceededError(AppError):
    code = "credit_limit_exceeded"
    field = "customerId"
    user_message = Translation(
        en="{name} has {available_credit:money} of credit left, and this sale is {total:money}.",
        es="A {name} le quedan {available_credit:money} de crédito y esta venta "
        "es de {total:money}.",
    )
