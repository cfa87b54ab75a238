"""Headings that several exports share, and the names of enum values."""

from enum import StrEnum

from kilotill.core.translation import Translation
from kilotill.invoices.models import InvoiceStatus
from kilotill.items.models import ItemUnit
from kilotill.payments.models import PaymentDirection, PaymentMethod, PaymentStatus
from kilotill.sales.models import SaleMethod, SaleSource, SaleStatus

DATE = Translation(en="Date", es="Fecha")
STORE = Translation(en="Store", es="Tienda")
EMPLOYEE = Translation(en="Employee", es="Empleado")
STATUS = Translation(en="Status", es="Estado")
METHOD = Translation(en="Payment method", es="Forma de pago")
TAX_ID = Translation(en="Tax ID", es="NIF")
TAX_RATE = Translation(en="Tax rate (%)", es="Tipo de impuesto (%)")
BASE = Translation(en="Base", es="Base imponible")
TAX = Translation(en="Tax", es="Cuota")
NAME = Translation(en="Name", es="Nombre")
CATEGORY = Translation(en="Category", es="Categoría")
UNIT = Translation(en="Unit", es="Unidad")
PRICE = Translation(en="Price", es="Precio")
PLU = Translation(en="PLU", es="PLU")
TOTAL = Translation(en="Total", es="Total")


class ShiftStatus(StrEnum):
    COUNTED = "counted"
    FLAGGED = "flagged"
    OPEN = "open"


# Members of different enums that have the same value are one key.
ENUM_NAMES: dict[StrEnum, Translation] = {
    SaleMethod.CASH: Translation(en="Cash", es="Efectivo"),
    SaleMethod.CARD: Translation(en="Card", es="Tarjeta"),
    SaleMethod.ACCOUNT: Translation(en="Account", es="A cuenta"),
    PaymentMethod.TRANSFER: Translation(en="Bank transfer", es="Transferencia"),
    SaleSource.APP: Translation(en="Counter", es="Mostrador"),
    SaleSource.SCALE: Translation(en="Scale", es="Balanza"),
    SaleStatus.COMPLETED: Translation(en="Completed", es="Completado"),
    SaleStatus.VOIDED: Translation(en="Voided", es="Anulado"),
    PaymentStatus.REVERSED: Translation(en="Reversed", es="Anulado"),
    PaymentDirection.COLLECTION: Translation(en="Collection", es="Cobro"),
    PaymentDirection.SUPPLIER_PAYMENT: Translation(en="Supplier payment", es="Pago a proveedor"),
    InvoiceStatus.PENDING: Translation(en="Pending", es="Pendiente"),
    InvoiceStatus.PARTIAL: Translation(en="Partially paid", es="Pago parcial"),
    InvoiceStatus.PAID: Translation(en="Paid", es="Pagada"),
    InvoiceStatus.CANCELLED: Translation(en="Cancelled", es="Anulada"),
    ItemUnit.KG: Translation(en="kg", es="kg"),
    ItemUnit.UNIT: Translation(en="unit", es="unidad"),
    ShiftStatus.COUNTED: Translation(en="Counted", es="Computado"),
    ShiftStatus.FLAGGED: Translation(en="Needs review", es="Pendiente de revisión"),
    ShiftStatus.OPEN: Translation(en="In progress", es="En curso"),
}
