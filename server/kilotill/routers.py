from kilotill.auth.router import router as auth_router
from kilotill.businesses.router import router as businesses_router
from kilotill.cash.router import router as cash_router
from kilotill.catalog.router import router as catalog_router
from kilotill.categories.router import router as categories_router
from kilotill.dashboard.router import router as dashboard_router
from kilotill.events.router import router as events_router
from kilotill.health.router import router as health_router
from kilotill.items.router import router as items_router
from kilotill.members.router import router as members_router
from kilotill.profiles.router import router as profiles_router
from kilotill.sales.router import router as sales_router
from kilotill.stock.router import router as stock_router
from kilotill.stores.router import router as stores_router
from kilotill.taxes.router import router as taxes_router

ROUTERS = [
    auth_router,
    businesses_router,
    cash_router,
    catalog_router,
    categories_router,
    dashboard_router,
    events_router,
    health_router,
    items_router,
    members_router,
    profiles_router,
    sales_router,
    stock_router,
    stores_router,
    taxes_router,
]
