from kilotill.core.errors import AppError
from kilotill.core.translation import Translation


class SupplierArchivedError(AppError):
    code = "supplier_archived"
    field = "supplierId"
    user_message = Translation(
        en="{name} is archived. Restore it or choose another supplier.",
        es="{name} está archivado. Restáuralo o elige otro proveedor.",
    )


class DocumentTotalOutOfRangeError(AppError):
    code = "document_total_out_of_range"
    field = "lines"
    user_message = Translation(
        en="The lines add up to {total:money}. The total must be between 0 and {max_total:money}.",
        es="Las líneas suman {total:money}. El total debe estar entre 0 y {max_total:money}.",
    )
