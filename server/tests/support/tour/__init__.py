"""A scenario that calls every route successfully, as an owner. It can be repeated in one shop.

The access tests, the query count test, the fuzz test and the benchmark all build on it.
"""

from tests.support.tour import accounts, catalog, purchasing, scales, selling, staff, stock


async def run_tour(tour, *, row_count=2):
    """Give each document `row_count` lines."""
    await accounts.call_account_routes(tour)
    await catalog.call_store_routes(tour)
    await catalog.call_item_routes(tour, row_count=row_count)
    await catalog.call_price_routes(tour)
    await staff.call_member_routes(tour)
    await staff.call_time_routes(tour)
    await staff.call_leave_routes(tour)
    await purchasing.call_delivery_note_routes(tour)
    await purchasing.call_invoice_routes(tour)
    await purchasing.call_customer_routes(tour)
    await selling.call_counter_routes(tour)
    await selling.call_sync_routes(tour)
    await stock.call_stock_routes(tour)
    await stock.call_transfer_routes(tour)
    await stock.call_count_routes(tour)
    await scales.call_scale_routes(tour)
    await scales.call_import_routes(tour)
    await tour.call_read_routes()
