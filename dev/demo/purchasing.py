"""Suppliers who deliver on fixed weekdays, invoice weekly and are paid when an invoice is due."""

from dataclasses import dataclass, field
from datetime import date, timedelta
from decimal import Decimal
from random import Random
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.customers import set_up_customers
from dev.demo.orders import build_order_lines
from dev.demo.shop import TIME_ZONE, DaySimulation, DemoShop, TradingDay
from kilotill.core.dates import get_local_date
from kilotill.delivery_notes.schemas import DeliveryNoteCreate
from kilotill.delivery_notes.service import create_note
from kilotill.invoices.models import PurchaseInvoice
from kilotill.invoices.schemas import InvoiceCreate
from kilotill.invoices.service import create_invoice
from kilotill.payments.models import PaymentDirection, PaymentMethod
from kilotill.payments.schemas import AllocationInput, PaymentCreate
from kilotill.payments.service import create_payment
from kilotill.suppliers.schemas import SupplierCreate
from kilotill.suppliers.service import create_supplier

INVOICE_WEEKDAY = 6
ONE_WEEK = timedelta(days=7)

# The supplier, the categories that they deliver, and their weekdays from Monday as 0.
SUPPLIERS = [
    (
        SupplierCreate(
            name="Sierra Meats",
            tax_id="B00000011",
            contact_name="Julián Sanz",
            phone="+34 921 000 011",
            terms_days=30,
        ),
        {"Beef", "Lamb"},
        [0, 3],
    ),
    (
        SupplierCreate(
            name="Granja del Eresma",
            tax_id="B00000022",
            contact_name="Pilar Gil",
            phone="+34 921 000 022",
            terms_days=15,
        ),
        {"Pork", "Poultry", "Sausages"},
        [1, 4],
    ),
    (
        SupplierCreate(
            name="Castilla Fine Foods", tax_id="B00000033", terms_days=15, prices_exclude_tax=True
        ),
        {"Deli", "Pantry"},
        [2],
    ),
]


@dataclass(kw_only=True)
class SupplierSimulation:
    db: AsyncSession
    shop: DemoShop
    random: Random
    supplier_id: UUID
    prices_exclude_tax: bool
    categories: set[str]
    weekdays: list[int]
    # Whether the invoice that fell due in the last week is left partly unpaid.
    has_overdue_invoice: bool
    note_number: int
    invoice_number: int
    stocked_store_ids: set[UUID] = field(default_factory=set)
    uninvoiced_note_ids: list[UUID] = field(default_factory=list)
    invoices_by_due_date: dict[date, PurchaseInvoice] = field(default_factory=dict)

    async def simulate_day(self, day: TradingDay) -> None:
        trading_date = get_local_date(day.opens_at, TIME_ZONE)
        age = get_local_date(day.now, TIME_ZONE) - trading_date
        if trading_date.weekday() in self.weekdays or day.store.id not in self.stocked_store_ids:
            await self._deliver_goods(day, trading_date)
        if day.store is not self.shop.stores[-1]:
            return
        if trading_date.weekday() == INVOICE_WEEKDAY and self.uninvoiced_note_ids:
            await self._invoice_notes(trading_date)
        if invoice := self.invoices_by_due_date.get(trading_date):
            is_short = self.has_overdue_invoice and timedelta(0) < age <= ONE_WEEK
            amount = Decimal(int(invoice.total) // 150 * 100) if is_short else invoice.total
            await self._pay_invoice(invoice, amount)

    async def _deliver_goods(self, day: TradingDay, trading_date: date) -> None:
        self.stocked_store_ids.add(day.store.id)
        lines = await build_order_lines(
            self.db,
            self.shop,
            random=self.random,
            store=day.store,
            categories=self.categories,
            day_count=min((weekday - trading_date.weekday()) % 7 or 7 for weekday in self.weekdays),
            prices_exclude_tax=self.prices_exclude_tax,
        )
        if not lines:
            return
        self.note_number += self.random.randint(3, 20)
        body = DeliveryNoteCreate(
            client_id=uuid4(),
            supplier_id=self.supplier_id,
            store_id=day.store.id,
            number=f"A-{self.note_number}",
            date=trading_date,
            lines=lines,
            is_received=True,
        )
        note = await create_note(self.db, member=self.shop.owner, body=body)
        self.uninvoiced_note_ids.append(note.id)

    async def _invoice_notes(self, trading_date: date) -> None:
        self.invoice_number += self.random.randint(20, 45)
        body = InvoiceCreate(
            client_id=uuid4(),
            supplier_id=self.supplier_id,
            number=f"F-{self.invoice_number:04}",
            date=trading_date,
            note_ids=self.uninvoiced_note_ids,
        )
        invoice = await create_invoice(self.db, member=self.shop.owner, body=body)
        self.invoices_by_due_date[invoice.due_date] = invoice
        self.uninvoiced_note_ids = []

    async def _pay_invoice(self, invoice: PurchaseInvoice, amount: Decimal) -> None:
        body = PaymentCreate(
            client_id=uuid4(),
            direction=PaymentDirection.SUPPLIER_PAYMENT,
            party_id=self.supplier_id,
            amount=amount,
            method=PaymentMethod.TRANSFER,
            date=invoice.due_date,
            allocations=[AllocationInput(doc_id=invoice.id, amount=amount)],
        )
        await create_payment(self.db, member=self.shop.owner, body=body)


async def set_up_purchasing(db: AsyncSession, shop: DemoShop) -> DaySimulation:
    random = Random(4)
    simulations: list[DaySimulation] = []
    for index, (body, categories, weekdays) in enumerate(SUPPLIERS):
        supplier = await create_supplier(db, business=shop.owner.business, body=body)
        simulation = SupplierSimulation(
            db=db,
            shop=shop,
            random=random,
            supplier_id=supplier.id,
            prices_exclude_tax=supplier.prices_exclude_tax,
            categories=categories,
            weekdays=weekdays,
            has_overdue_invoice=index == 0,
            note_number=random.randint(1000, 8000),
            invoice_number=random.randint(10, 600),
        )
        simulations.append(simulation.simulate_day)
    simulations.append(await set_up_customers(db, shop, random=random))

    async def simulate_day(day: TradingDay) -> None:
        for simulate_party_day in simulations:
            await simulate_party_day(day)

    return simulate_day
