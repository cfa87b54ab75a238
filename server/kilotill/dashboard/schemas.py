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
