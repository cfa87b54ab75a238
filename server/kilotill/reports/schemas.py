import datetime as dt
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer

from kilotill.core.inputs import DateInput, DateRangeQuery
from kilotill.core.schemas import Money, Quantity, Schema
from kilotill.items.models import ItemUnit
from kilotill.reports.periods import Grouping
from kilotill.sales.models import SaleMethod
from kilotill.sales.schemas import TaxTotalResponse
from kilotill.waste.models import WasteReason

Percentage = Annotated[Decimal, PlainSerializer(lambda value: f"{value:z.1f}", str, "json")]


class PeriodQuery(DateRangeQuery):
    from_date: DateInput = Field(alias="from")
    to_date: DateInput = Field(alias="to", description="The range covers at most 731 days.")


class ReportQuery(PeriodQuery):
    store_id: UUID | None = Field(None, description="Omit it for all stores, archived ones too.")


class DailySalesQuery(ReportQuery):
    group_by: Grouping = Grouping.DAY
    include_previous: bool = False


class SalesFigures(Schema):
    sales_total: Money
    ticket_count: int
    gross_profit: Money
    gross_profit_without_tax: Money
    margin_percent: Percentage | None = Field(description="Gross profit ÷ sales.")


class DailySalesRow(SalesFigures):
    date: dt.date = Field(description="The day, or the group's first day within the range.")
    last_date: dt.date


class PreviousSales(SalesFigures):
    from_date: dt.date = Field(alias="from")
    to_date: dt.date = Field(alias="to")
    until: dt.datetime | None = Field(
        description="While the requested range is in progress, the figures stop at this instant."
    )


class DailySalesReport(Schema):
    rows: list[DailySalesRow]
    totals: SalesFigures
    previous: PreviousSales | None = Field(description="Null without `includePrevious`.")


class LabourFigures(Schema):
    sales_total: Money
    ticket_count: int
    minutes: int
    shift_count: int
    flagged_shift_count: int = Field(description="Shifts that await review and are not counted.")
    sales_per_hour: Money | None = Field(description="Null without hours.")
    labour_cost: Money


class EmployeeRow(LabourFigures):
    member_id: UUID | None = Field(description="Null for the row of scale sales.")
    name: str | None


class EmployeeTotals(LabourFigures):
    labour_cost_percent: Percentage | None = Field(description="Labour cost ÷ sales.")


class EmployeeReport(Schema):
    rows: list[EmployeeRow]
    totals: EmployeeTotals


class LineFigures(Schema):
    sales_total: Money
    weight: Quantity = Field(description="Kilograms of weighed items.")
    unit_count: int = Field(description="Pieces of unit items.")
    gross_profit: Money
    margin_percent: Percentage | None


class LineGroupRow(LineFigures):
    id: UUID = Field(description="The item's or the category's id.")
    name: str


class LineReport(Schema):
    rows: list[LineGroupRow]
    totals: LineFigures


class PaymentMethodRow(Schema):
    method: SaleMethod
    sales_total: Money
    share_percent: Percentage | None


class PaymentMethodTotals(Schema):
    sales_total: Money
    scale_card_total: Money = Field(description="Scale tickets moved from cash to card.")


class PaymentMethodReport(Schema):
    rows: list[PaymentMethodRow]
    totals: PaymentMethodTotals


class TaxTotals(Schema):
    base: Money
    tax: Money
    total: Money


class TaxReport(Schema):
    rows: list[TaxTotalResponse]
    totals: TaxTotals


class WasteItemRow(Schema):
    item_id: UUID
    name: str
    unit: ItemUnit
    quantity: Quantity
    value: Money


class WasteReasonRow(Schema):
    reason: WasteReason
    value: Money


class WasteReportTotals(Schema):
    value: Money
    sales_percent: Percentage | None = Field(description="Waste at cost ÷ sales.")


class WasteReport(Schema):
    rows: list[WasteItemRow]
    reasons: list[WasteReasonRow]
    totals: WasteReportTotals
