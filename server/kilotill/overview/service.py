from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.businesses.models import Business
from kilotill.customers.service import summarize_customers
from kilotill.invoices.queries import summarize_invoices
from kilotill.invoices.schemas import InvoiceFilters
from kilotill.leave.queries import count_pending_leave
from kilotill.overview.schemas import OverviewResponse, ReviewCounts
from kilotill.review.queries import count_pending_items
from kilotill.scales.queries import count_held_tickets, count_unmatched_tickets
from kilotill.time_entries.queries import count_clocked_in_members, count_flagged_entries


async def get_overview(db: AsyncSession, *, business: Business) -> OverviewResponse:
    invoices = await summarize_invoices(db, business=business, filters=InvoiceFilters())
    customers = await summarize_customers(db, business_id=business.id)
    return OverviewResponse(
        review_counts=ReviewCounts(
            review_items=await count_pending_items(db, business_id=business.id),
            flagged_entries=await count_flagged_entries(db, business_id=business.id),
            pending_leave=await count_pending_leave(db, business_id=business.id),
            overdue_invoices=invoices.overdue_count,
            unmatched_tickets=await count_unmatched_tickets(db, business_id=business.id),
            held_tickets=await count_held_tickets(db, business_id=business.id),
        ),
        supplier_balance=invoices.outstanding_total,
        customer_balance=customers.outstanding_total,
        clocked_in_count=await count_clocked_in_members(db, business_id=business.id),
    )
