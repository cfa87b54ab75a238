import pytest

from kilotill.exports.texts import ENUM_NAMES, ShiftStatus
from kilotill.invoices.models import InvoiceStatus
from kilotill.items.models import ItemUnit
from kilotill.payments.models import PaymentDirection, PaymentMethod, PaymentStatus
from kilotill.sales.models import SaleMethod, SaleSource, SaleStatus


@pytest.mark.parametrize(
    "enum_class",
    [
        InvoiceStatus,
        ItemUnit,
        PaymentDirection,
        PaymentMethod,
        PaymentStatus,
        SaleMethod,
        SaleSource,
        SaleStatus,
        ShiftStatus,
    ],
)
def test_every_exported_enum_value_has_a_name(enum_class):
    assert [value for value in enum_class if value not in ENUM_NAMES] == []
