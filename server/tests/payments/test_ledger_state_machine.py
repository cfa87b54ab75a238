"""Random sequences of trade through the API, compared after each step with `LedgerModel`."""

import asyncio
from decimal import Decimal

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.support import accounts, cash, purchasing, sales, treasury
from tests.support.http import get_results, read_error, read_json
from tests.support.items import create_item
from tests.support.ledger_model import (
    ALLOCATION_QUERY,
    BALANCE_QUERY,
    STOCK_QUERY,
    LedgerModel,
    read_totals,
)

SEED = 2027
SETTINGS = settings(
    max_examples=8,
    stateful_step_count=30,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.too_slow],
)
PRICE = 12
COST = 7
CREDIT_LIMIT = 100
OPENING_FLOAT = 50

store_indexes = st.integers(0, 1)
record_indexes = st.integers(0, 20)
quantities = st.integers(1, 24).map(lambda quarter_count: Decimal(quarter_count) / 4)
amounts = st.integers(1, 6000).map(lambda cent_count: Decimal(cent_count) / 100)


def pop_record(records, index):
    return records.pop(index % len(records))


class LedgerMachine(RuleBasedStateMachine):
    """Runs in a thread, because Hypothesis is synchronous and the server owns `loop`."""

    def __init__(self, app, loop):
        super().__init__()
        self.loop = loop
        self.client = asyncio.run_coroutine_threadsafe(accounts.register_owner(app), loop).result()
        self.call_api(accounts.create_store, name="High Street")
        self.stores = self.call_api(get_results, "/stores")
        self.item = self.call_api(create_item)
        self.supplier = self.call_api(purchasing.create_supplier)
        self.customer = self.call_api(treasury.create_customer)
        self.model = LedgerModel()
        self.open_sessions = {}
        # The records that can still be undone.
        self.sales, self.notes, self.invoices, self.payments = [], [], [], []

        # One record of each kind makes every rule applicable from the first step.
        for store_index, store in enumerate(self.stores):
            self.open_session(store)
            self.receive_note(store_index, Decimal(10))
        self.invoice_notes(1)
        self.create_sale(0, Decimal(2), "account")
        self.create_payment(True, Decimal(10), 0)

    def call_api(self, request, *args, **kwargs):
        coroutine = request(self.client, *args, **kwargs)
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def open_session(self, store):
        self.open_sessions[store["id"]] = self.call_api(cash.open_cash_session, store=store)
        self.add_cash(store["id"], OPENING_FLOAT)

    def add_cash(self, store_id, amount):
        self.model.expected_cash[self.open_sessions[store_id]["id"]] += amount

    def undo_cash(self, record, amount, is_refunded):
        """A closed session's expected cash never changes; a refund moves the open one."""
        if is_refunded or record["cashSessionId"] == self.open_sessions[record["storeId"]]["id"]:
            self.add_cash(record["storeId"], -amount)

    @rule(
        store_index=store_indexes,
        quantity=quantities,
        method=st.sampled_from(["account", "cash", "card"]),
    )
    def create_sale(self, store_index, quantity, method):
        store, customer_id, total = self.stores[store_index], self.customer["id"], quantity * PRICE
        response = self.call_api(
            sales.post_sale,
            store=store,
            item=self.item,
            quantity=str(quantity),
            method=method,
            customerId=customer_id,
        )
        if method == "account" and self.model.balances[customer_id] + total > CREDIT_LIMIT:
            assert read_error(response) == (422, "credit_limit_exceeded")
            return
        self.sales.append(read_json(response))
        self.model.stock[store["id"]] -= quantity
        if method == "account":
            self.model.balances[customer_id] += total
        if method == "cash":
            self.add_cash(store["id"], total)

    @precondition(lambda self: self.sales)
    @rule(index=record_indexes, is_refunded=st.booleans())
    def void_sale(self, index, is_refunded):
        sale = pop_record(self.sales, index)
        self.call_api(sales.void_sale, sale=sale, isCashRefunded=is_refunded)
        self.model.stock[sale["storeId"]] += Decimal(sale["lines"][0]["quantity"])
        if sale["method"] == "account":
            self.model.balances[sale["customerId"]] -= Decimal(sale["total"])
        if sale["method"] == "cash":
            self.undo_cash(sale, Decimal(sale["total"]), is_refunded)

    @rule(store_index=store_indexes, quantity=quantities)
    def receive_note(self, store_index, quantity):
        note = self.call_api(
            purchasing.create_note,
            supplier=self.supplier,
            store=self.stores[store_index],
            item=self.item,
            quantity=str(quantity),
        )
        self.notes.append(read_json(self.call_api(purchasing.post_receipt, note=note)))
        self.model.stock[note["storeId"]] += quantity

    @precondition(lambda self: self.notes)
    @rule(index=record_indexes)
    def cancel_note(self, index):
        note = self.call_api(purchasing.cancel_note, note=pop_record(self.notes, index))
        self.model.stock[note["storeId"]] -= Decimal(note["lines"][0]["quantity"])

    @precondition(lambda self: self.notes)
    @rule(note_count=st.integers(1, 3))
    def invoice_notes(self, note_count):
        notes, self.notes = self.notes[:note_count], self.notes[note_count:]
        invoice = self.call_api(purchasing.create_invoice, supplier=self.supplier, notes=notes)
        self.invoices.append((invoice, notes))
        quantity = sum(Decimal(note["lines"][0]["quantity"]) for note in notes)
        self.model.balances[self.supplier["id"]] += quantity * COST

    @precondition(lambda self: self.invoices)
    @rule(index=record_indexes)
    def cancel_invoice(self, index):
        invoice, notes = pop_record(self.invoices, index)
        response = self.call_api(purchasing.post_invoice_cancellation, invoice=invoice)
        paid_ids = {entry["docId"] for payment in self.payments for entry in payment["allocations"]}
        if invoice["id"] in paid_ids:
            assert read_error(response) == (422, "invoice_has_payments")
            self.invoices.append((invoice, notes))
            return
        self.model.balances[self.supplier["id"]] -= Decimal(read_json(response)["total"])
        self.notes += notes

    @rule(is_collection=st.booleans(), amount=amounts, store_index=st.none() | store_indexes)
    def create_payment(self, is_collection, amount, store_index):
        party = self.customer if is_collection else self.supplier
        store_id = None if store_index is None else self.stores[store_index]["id"]
        response = self.call_api(
            treasury.post_payment,
            party=party,
            amount=str(amount),
            session=self.open_sessions.get(store_id),
        )
        if not is_collection and amount > self.model.balances[party["id"]]:
            assert read_error(response) == (422, "payment_exceeds_balance")
            return
        self.payments.append(read_json(response))
        self.model.balances[party["id"]] -= amount
        if store_id:
            self.add_cash(store_id, amount if is_collection else -amount)

    @precondition(lambda self: self.payments)
    @rule(index=record_indexes, is_refunded=st.booleans())
    def reverse_payment(self, index, is_refunded):
        payment = pop_record(self.payments, index)
        self.call_api(treasury.reverse_payment, payment=payment, isCashRefunded=is_refunded)
        amount = Decimal(payment["amount"])
        self.model.balances[payment["partyId"]] += amount
        if payment["cashSessionId"]:
            is_collection = payment["direction"] == "collection"
            self.undo_cash(payment, amount if is_collection else -amount, is_refunded)

    @rule(store_index=store_indexes, amount=amounts)
    def remove_cash(self, store_index, amount):
        session = self.open_sessions[self.stores[store_index]["id"]]
        read_json(self.call_api(cash.post_cash_movement, session=session, amount=str(-amount)))
        self.add_cash(session["storeId"], -amount)

    @rule(store_index=store_indexes, counted=amounts)
    def close_and_reopen_session(self, store_index, counted):
        store = self.stores[store_index]
        session = self.call_api(
            cash.close_cash_session, session=self.open_sessions[store["id"]], counted=str(counted)
        )
        assert Decimal(session["difference"]) == counted - self.model.expected_cash[session["id"]]
        self.open_session(store)

    @invariant()
    def check_stock_equals_movements(self):
        levels, movement_sums = self.call_api(read_totals, STOCK_QUERY)
        assert levels == movement_sums == self.model.stock

    @invariant()
    def check_balances_equal_documents(self):
        balances, document_sums = self.call_api(read_totals, BALANCE_QUERY)
        assert balances == document_sums == self.model.balances

    @invariant()
    def check_paid_amounts_equal_allocations(self):
        paid_amounts, allocation_sums = self.call_api(read_totals, ALLOCATION_QUERY)
        assert paid_amounts == allocation_sums

    @invariant()
    def check_expected_cash_equals_formula(self):
        sessions = self.call_api(get_results, "/cash-sessions")
        expected_cash = {session["id"]: Decimal(session["expected"]) for session in sessions}
        assert expected_cash == self.model.expected_cash


async def test_stock_balances_and_cash_stay_equal_to_their_records(app):
    loop = asyncio.get_running_loop()

    @seed(SEED)
    def create_machine():
        return LedgerMachine(app, loop)

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=SETTINGS)
