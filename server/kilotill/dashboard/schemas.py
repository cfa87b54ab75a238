from datetime import date

from pydantic import Field

from kilotill.core.schemas import Money, Schema
from kilotill.sales.schemas import OwnerSaleResponse


class HourlySales(Schema):
    hour: int
    sales_total: Money


class DashboardResponse(Schema):
    date: date
    current_hour: int
    sales_total: Money
    ticket_count: int
    average_ticket: Money
    cash_balance: Money | None = Field(description="Null while no cash session is open.")
    low_stock_count: int
    last_week_sales_total: Money = Field(
        description="Sales on the same weekday last week, up to the current local time."
    )
    hourly_sales: list[HourlySales] = Field(description="Only the local hours that have sales.")
    recent_sales: list[OwnerSaleResponse]
    has_items: bool = Field(description="Whether the business has ever had an item.")
    has_sales: bool = Field(description="Whether any store of the business has ever made a sale.")
    has_recovery_code: bool = Field(description="Whether the caller has an unused recovery code.")
