"""An independent account of what a business's stock, balances and cash should be."""

from collections import defaultdict
from dataclasses import dataclass, field
from decimal import Decimal

from sqlalchemy import text


def create_totals():
    return defaultdict(Decimal)


@dataclass
class LedgerModel:
    """Totals by store id, by party id and by cash session id."""

    stock: dict = field(default_factory=create_totals)
    balances: dict = field(default_factory=create_totals)
    expected_cash: dict = field(default_factory=create_totals)


# Each query gives rows of an id, its stored total, and that total summed from its records.
STOCK_QUERY = """
    SELECT store.id, coalesce(sum(level.quantity), 0),
        (SELECT coalesce(sum(delta), 0) FROM stock_movements WHERE store_id = store.id)
    FROM stores store LEFT JOIN stock_levels level ON level.store_id = store.id
    WHERE business_id = :business_id GROUP BY store.id
"""
BALANCE_QUERY = """
    SELECT id, balance,
        (SELECT coalesce(sum(total), 0) FROM sales
            WHERE customer_id = customer.id AND method = 'account' AND status = 'completed')
        - (SELECT coalesce(sum(amount), 0) FROM payments
            WHERE customer_id = customer.id AND status = 'completed')
    FROM customers customer WHERE business_id = :business_id
    UNION ALL
    SELECT id, balance,
        (SELECT coalesce(sum(total), 0) FROM purchase_invoices
            WHERE supplier_id = supplier.id AND status <> 'cancelled')
        - (SELECT coalesce(sum(amount), 0) FROM payments
            WHERE supplier_id = supplier.id AND status = 'completed')
    FROM suppliers supplier WHERE business_id = :business_id
"""
ALLOCATION_QUERY = """
    WITH allocation AS (SELECT * FROM payment_allocations WHERE released_at IS NULL)
    SELECT id, paid, (SELECT coalesce(sum(amount), 0) FROM allocation WHERE sale_id = sale.id)
    FROM sales sale WHERE business_id = :business_id
    UNION ALL
    SELECT id, paid, (SELECT coalesce(sum(amount), 0) FROM allocation WHERE invoice_id = invoice.id)
    FROM purchase_invoices invoice WHERE business_id = :business_id
    UNION ALL
    SELECT id, CASE status WHEN 'completed' THEN amount ELSE 0 END,
        unallocated
        + (SELECT coalesce(sum(amount), 0) FROM allocation WHERE payment_id = payment.id)
    FROM payments payment WHERE business_id = :business_id
    UNION ALL
    SELECT id, greatest(-balance, 0),
        (SELECT coalesce(sum(unallocated), 0) FROM payments WHERE customer_id = customer.id)
    FROM customers customer WHERE business_id = :business_id
"""


async def read_totals(client, query):
    """Return the stored totals and the summed totals of the client's business, each by id."""
    async with client.app.state.engine.connect() as connection:
        result = await connection.execute(text(query), {"business_id": client.member["businessId"]})
    rows = result.all()
    return (
        {str(record_id): stored for record_id, stored, _ in rows},
        {str(record_id): summed for record_id, _, summed in rows},
    )
