"""The rules that accept and number priced sales. They run in memory, on rows read under lock."""

from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from kilotill.cash.errors import CashSessionRequiredError
from kilotill.cash.models import CashSession
from kilotill.core.bulk import assign_untracked
from kilotill.core.errors import AppError, ClientIdReusedError, NotFoundError
from kilotill.customers.accounts import charge_account
from kilotill.customers.errors import CustomerArchivedError
from kilotill.customers.models import Customer
from kilotill.sales import errors
from kilotill.sales.drafts import SaleDraft
from kilotill.sales.models import Sale, SaleMethod
from kilotill.stores.models import Store
from kilotill.stores.service import check_store_active


@dataclass(kw_only=True)
class SaleBatch:
    now: datetime
    stores: dict[UUID, Store]
    customers: dict[UUID, Customer]
    sessions: dict[UUID, CashSession]
    sales_by_client_id: dict[UUID, Sale]
    new_sales: list[Sale] = field(default_factory=list)

    def add_draft(self, draft: SaleDraft, priced_sale: Sale | AppError) -> Sale:
        """Return the draft's existing or new sale. A refusal raises before anything changes."""
        if repeated_sale := self.sales_by_client_id.get(draft.client_id):
            if repeated_sale.request_hash != draft.request_hash:
                raise ClientIdReusedError(client_id=draft.client_id)
            return repeated_sale

        sale = self._complete_sale(draft, priced_sale)
        self.sales_by_client_id[draft.client_id] = sale
        self.new_sales.append(sale)
        return sale

    def _complete_sale(self, draft: SaleDraft, sale: Sale | AppError) -> Sale:
        if draft.member and not draft.member.is_seller and not draft.approved_by:
            raise errors.SellingNotAllowedError(name=draft.member.name)
        store = self._get_store(draft)
        customer = self._get_customer(draft)
        if isinstance(sale, AppError):
            raise sale
        session = self._find_session(draft)
        if draft.is_live and draft.method is SaleMethod.CASH and session is None:
            raise CashSessionRequiredError(store_name=store.name)
        if customer and draft.method is SaleMethod.ACCOUNT:
            charge_account(
                customer, total=sale.total, may_exceed_limit=draft.approved_by is not None
            )

        # Every check has passed, so the ticket sequence gets no gap.
        assign_untracked(store, last_ticket_number=store.last_ticket_number + 1)
        if draft.has_labels:
            store.uses_scale_labels = True
        return assign_untracked(
            sale,
            business_id=store.business_id,
            customer=customer,
            cash_session_id=session.id if session else None,
            ticket_number=store.last_ticket_number,
            at=draft.occurred_at or self.now,
            recorded_at=self.now,
        )

    def _get_store(self, draft: SaleDraft) -> Store:
        store = self.stores.get(draft.store_id)
        if store is None:
            raise NotFoundError(field="storeId", store_id=draft.store_id)
        if draft.is_live:
            check_store_active(store)
            if draft.has_labels and store.uses_scale_tickets and store.payment_point is None:
                raise errors.PaymentPointRequiredError(store_name=store.name)
        return store

    def _get_customer(self, draft: SaleDraft) -> Customer | None:
        if draft.customer_id is None:
            if draft.method is SaleMethod.ACCOUNT:
                raise errors.CustomerRequiredError(client_id=draft.client_id)
            return None
        customer = self.customers.get(draft.customer_id)
        if customer is None:
            raise NotFoundError(field="customerId", customer_id=draft.customer_id)
        if draft.is_live and not customer.active:
            raise CustomerArchivedError(name=customer.name)
        return customer

    def _find_session(self, draft: SaleDraft) -> CashSession | None:
        """Return the open session for a live draft, and otherwise the one that covered its time."""
        for session in self.sessions.values():
            if session.store_id != draft.store_id:
                continue
            if session.covers_instant(draft.occurred_at) if draft.occurred_at else session.is_open:
                return session
        return None
