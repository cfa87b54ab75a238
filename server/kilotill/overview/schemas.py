from kilotill.core.schemas import Money, Schema


class ReviewCounts(Schema):
    """What needs an owner's decision, by kind."""

    review_items: int
    flagged_entries: int
    pending_leave: int
    overdue_invoices: int
    unmatched_tickets: int
    held_tickets: int


class OverviewResponse(Schema):
    """Business-wide figures for the Dashboard's notice and the menu."""

    review_counts: ReviewCounts
    supplier_balance: Money
    customer_balance: Money
    clocked_in_count: int
