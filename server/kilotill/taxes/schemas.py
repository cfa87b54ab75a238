from kilotill.core.inputs import TaxRateInput
from kilotill.core.schemas import Schema, TaxRate


class TaxRateUsage(Schema):
    rate: TaxRate
    item_count: int


class TaxRateReplacement(Schema):
    old_rate: TaxRateInput
    new_rate: TaxRateInput
