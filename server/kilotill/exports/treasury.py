"""Exports of invoices and payments, which belong to no store, and of cash closings."""

from sqlalchemy import Numeric, ScalarSelect, case, func, select
from sqlalchemy.orm import aliased

from kilotill.cash.models import CashSession
from kilotill.core.translation import Translation
from kilotill.customers.models import Customer
from kilotill.exports import texts
from kilotill.exports.tables import ExportColumn, ExportTable, select_columns
from kilotill.invoices.models import InvoiceStatus, PurchaseInvoice, PurchaseInvoiceTax
from kilotill.members.models import Member
from kilotill.payments.models import Payment, PaymentAllocation, PaymentDirection, PaymentStatus
from kilotill.reports.scope import ReportScope
from kilotill.sales.models import Sale
from kilotill.stores.models import Store
from kilotill.suppliers.models import Supplier


def build_purchase_export(scope: ReportScope) -> ExportTable:
    """Build a row per invoice and tax rate."""
    columns: list[ExportColumn] = [
        (texts.DATE, PurchaseInvoice.date),
        (Translation(en="Invoice", es="Factura"), PurchaseInvoice.number),
        (Translation(en="Supplier", es="Proveedor"), Supplier.name),
        (texts.TAX_ID, Supplier.tax_id),
        (texts.TAX_RATE, func.trim_scale(PurchaseInvoiceTax.rate, type_=Numeric)),
        (texts.BASE, PurchaseInvoiceTax.base),
        (texts.TAX, PurchaseInvoiceTax.tax),
        (texts.TOTAL, PurchaseInvoiceTax.total),
        (Translation(en="Due date", es="Vencimiento"), PurchaseInvoice.due_date),
        (texts.STATUS, PurchaseInvoice.status),
    ]
    return ExportTable(
        columns,
        select_columns(columns)
        .join_from(PurchaseInvoice, PurchaseInvoiceTax)
        .join(Supplier, Supplier.id == PurchaseInvoice.supplier_id)
        .where(
            PurchaseInvoice.business_id == scope.business_id,
            PurchaseInvoice.date.between(scope.period.from_date, scope.period.to_date),
            PurchaseInvoice.status != InvoiceStatus.CANCELLED,
        )
        .order_by(
            PurchaseInvoice.date,
            PurchaseInvoice.created_at,
            PurchaseInvoice.id,
            PurchaseInvoiceTax.rate,
        ),
    )


def build_payment_export(scope: ReportScope) -> ExportTable:
    """Build a row per payment. A reversed amount has its own column, outside the two totals."""
    is_completed = Payment.status == PaymentStatus.COMPLETED
    is_collection = Payment.direction == PaymentDirection.COLLECTION
    columns: list[ExportColumn] = [
        (texts.DATE, Payment.date),
        (Translation(en="Type", es="Tipo"), Payment.direction),
        (texts.NAME, func.coalesce(Customer.name, Supplier.name)),
        (texts.TAX_ID, func.coalesce(Customer.tax_id, Supplier.tax_id)),
        (texts.METHOD, Payment.method),
        (Translation(en="Till", es="Caja"), Store.name),
        (Translation(en="Documents", es="Documentos"), _build_document_numbers()),
        (
            Translation(en="Collected", es="Cobrado"),
            case((is_completed & is_collection, Payment.amount)),
        ),
        (
            Translation(en="Paid", es="Pagado"),
            case((is_completed & ~is_collection, Payment.amount)),
        ),
        (Translation(en="Note", es="Nota"), Payment.note),
        (texts.STATUS, Payment.status),
        (
            Translation(en="Reversed amount", es="Importe anulado"),
            case((~is_completed, Payment.amount)),
        ),
        (Translation(en="Reversal reason", es="Motivo de la anulación"), Payment.reversal_reason),
    ]
    return ExportTable(
        columns,
        select_columns(columns)
        .select_from(Payment)
        .outerjoin(Customer, Customer.id == Payment.customer_id)
        .outerjoin(Supplier, Supplier.id == Payment.supplier_id)
        .outerjoin(CashSession, CashSession.id == Payment.cash_session_id)
        .outerjoin(Store, Store.id == CashSession.store_id)
        .where(
            Payment.business_id == scope.business_id,
            Payment.date.between(scope.period.from_date, scope.period.to_date),
        )
        .order_by(Payment.date, Payment.created_at, Payment.id),
    )


def build_cash_closing_export(scope: ReportScope) -> ExportTable:
    """Build a row per closed session. As in the list of sessions, its opening gives its date."""
    opener, closer = aliased(Member), aliased(Member)
    expected = (
        CashSession.opening_float
        + CashSession.sales_total
        + CashSession.collection_total
        - CashSession.supplier_payment_total
        + CashSession.movement_total
    )
    difference = CashSession.counted - expected
    columns: list[ExportColumn] = [
        (texts.STORE, Store.name),
        (Translation(en="Opened", es="Apertura"), CashSession.opened_at),
        (Translation(en="Opened by", es="Abierta por"), opener.name),
        (Translation(en="Closed", es="Cierre"), CashSession.closed_at),
        (Translation(en="Closed by", es="Cerrada por"), closer.name),
        (Translation(en="Opening float", es="Fondo inicial"), CashSession.opening_float),
        (Translation(en="Cash sales", es="Ventas en efectivo"), CashSession.sales_total),
        (Translation(en="Cash collections", es="Cobros en efectivo"), CashSession.collection_total),
        (
            Translation(en="Supplier payments", es="Pagos a proveedores"),
            -CashSession.supplier_payment_total,
        ),
        (Translation(en="Cash in and out", es="Entradas y salidas"), CashSession.movement_total),
        (Translation(en="Expected", es="Esperado"), expected),
        (Translation(en="Counted", es="Contado"), CashSession.counted),
        (Translation(en="Difference", es="Diferencia"), difference),
        (
            Translation(en="Later corrections", es="Correcciones posteriores"),
            CashSession.correction_total,
        ),
        (
            Translation(en="Adjusted difference", es="Diferencia ajustada"),
            difference - CashSession.correction_total,
        ),
        (
            Translation(en="Scale tickets paid by card", es="Tickets de balanza con tarjeta"),
            CashSession.scale_card_total,
        ),
    ]
    return ExportTable(
        columns,
        select_columns(columns)
        .join_from(CashSession, Store)
        .join(opener, opener.id == CashSession.opened_by)
        .join(closer, closer.id == CashSession.closed_by)
        .where(scope.build_condition(CashSession.store_id, CashSession.opened_at))
        .order_by(CashSession.opened_at, CashSession.id),
    )


def _build_document_numbers() -> ScalarSelect[str]:
    """Build the list of the invoices and tickets that a payment currently settles."""
    number = func.coalesce(PurchaseInvoice.number, func.concat("#", Sale.ticket_number))
    return (
        select(
            func.aggregate_strings(number, ", ").aggregate_order_by(
                Sale.ticket_number, PurchaseInvoice.number
            )
        )
        .select_from(PaymentAllocation)
        .outerjoin(PurchaseInvoice, PurchaseInvoice.id == PaymentAllocation.invoice_id)
        .outerjoin(Sale, Sale.id == PaymentAllocation.sale_id)
        .where(PaymentAllocation.payment_id == Payment.id, PaymentAllocation.released_at.is_(None))
        .scalar_subquery()
    )
