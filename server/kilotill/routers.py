from kilotill.auth.router import router as auth_router
from kilotill.businesses.router import router as businesses_router
from kilotill.cash.router import router as cash_router
from kilotill.catalog.router import router as catalog_router
from kilotill.categories.router import router as categories_router
from kilotill.customers.router import router as customers_router
from kilotill.cuttings.router import router as cuttings_router
from kilotill.dashboard.router import router as dashboard_router
from kilotill.delivery_notes.router import router as delivery_notes_router
from kilotill.events.router import router as events_router
from kilotill.exports.router import router as exports_router
from kilotill.health.router import router as health_router
from kilotill.imports.router import router as imports_router
from kilotill.invoices.router import router as invoices_router
from kilotill.items.router import router as items_router
from kilotill.labels.router import router as labels_router
from kilotill.leave.router import router as leave_router
from kilotill.members.router import router as members_router
from kilotill.overview.router import router as overview_router
from kilotill.payments.router import router as payments_router
from kilotill.price_changes.router import router as price_changes_router
from kilotill.profiles.router import router as profiles_router
from kilotill.reports.router import router as reports_router
from kilotill.review.router import router as review_router
from kilotill.sales.router import router as sales_router
from kilotill.scales.router import router as scales_router
from kilotill.stock.router import router as stock_router
from kilotill.stock_counts.router import router as stock_counts_router
from kilotill.stores.router import router as stores_router
from kilotill.suppliers.router import router as suppliers_router
from kilotill.sync.router import router as sync_router
from kilotill.taxes.router import router as taxes_router
from kilotill.time_entries.router import router as time_entries_router
from kilotill.transfers.router import router as transfers_router
from kilotill.waste.router import router as waste_router

# A request tries the routers in order, so the busiest is first.
ROUTERS = [
    sales_router,
    auth_router,
    businesses_router,
    cash_router,
    catalog_router,
    categories_router,
    customers_router,
    cuttings_router,
    dashboard_router,
    delivery_notes_router,
    events_router,
    exports_router,
    health_router,
    imports_router,
    invoices_router,
    items_router,
    labels_router,
    leave_router,
    members_router,
    overview_router,
    payments_router,
    price_changes_router,
    profiles_router,
    reports_router,
    review_router,
    scales_router,
    stock_router,
    stock_counts_router,
    stores_router,
    suppliers_router,
    sync_router,
    taxes_router,
    time_entries_router,
    transfers_router,
    waste_router,
]
