"""Query parameters of reports and exports. Each dependency also requires an owner."""

from typing import Annotated

from fastapi import Depends, Query

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database
from kilotill.reports.schemas import PeriodQuery, ReportQuery
from kilotill.reports.scope import ReportScope, load_scope


async def require_store_scope(
    db: Database, owner: CurrentOwner, query: Annotated[ReportQuery, Query()]
) -> ReportScope:
    return await load_scope(db, business=owner.business, query=query)


async def require_business_scope(
    db: Database, owner: CurrentOwner, query: Annotated[PeriodQuery, Query()]
) -> ReportScope:
    return await load_scope(db, business=owner.business, query=ReportQuery(**dict(query)))


StoreScope = Annotated[ReportScope, Depends(require_store_scope)]
BusinessScope = Annotated[ReportScope, Depends(require_business_scope)]
