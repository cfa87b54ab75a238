import re
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.businesses.models import Business
from kilotill.core.dates import get_local_date, get_now
from kilotill.core.errors import AppError
from kilotill.core.money import calculate_line_total
from kilotill.core.translation import Translation
from kilotill.imports.cells import Cell, normalize_keyword
from kilotill.imports.mapping import MappingResolver
from kilotill.imports.models import ImportJob, ImportRow, RowAction
from kilotill.imports.outcomes import RowOutcome
from kilotill.imports.row_errors import RowError
from kilotill.imports.row_reader import RowReader
from kilotill.imports.schemas import ImportField
from kilotill.imports.ticket_records import TicketFile
from kilotill.scales.identity import TicketRecord, build_ticket_records
from kilotill.scales.ingestion import TicketOutcome, ingest_tickets, plan_tickets
from kilotill.scales.models import ScaleTicketStatus
from kilotill.scales.terminals import list_latest_tickets
from kilotill.stores.models import Store

TERMINAL_QUESTION = Translation(
    en="Which scale are the rows without one from? This store has: {names}.",
    es="¿De qué balanza son las filas que no la indican? Esta tienda tiene: {names}.",
)
DUPLICATE = Translation(en="Already received.", es="Ya se había recibido.")
TOTAL_MISMATCH = Translation(
    en="Weight × price is {formula_total}, not {total}. The sale goes to Review.",
    es="Peso × precio da {formula_total}, no {total}. La venta irá a Revisión.",
)
HOLD_REASONS = {
    ScaleTicketStatus.UNMATCHED: Translation(
        en="No item has this PLU, so it waits in unmatched tickets.",
        es="Ningún artículo tiene este PLU, así que queda en tickets sin asignar.",
    ),
    ScaleTicketStatus.HELD: Translation(
        en="It waits until you say where customers pay.",
        es="Queda en espera hasta que indiques dónde pagan los clientes.",
    ),
    ScaleTicketStatus.KEPT: Translation(
        en="Customers pay at the counter, so it is kept without a sale.",
        es="Los clientes pagan en el mostrador, así que se guarda sin venta.",
    ),
}
UUID_KEYWORD = re.compile(r"[0-9a-f]{32}")


async def preview_rows(
    db: AsyncSession, *, job: ImportJob, store: Store, resolver: MappingResolver
) -> list[RowOutcome]:
    business = await db.get_one(Business, job.business_id)
    readers = [RowReader(resolver.table, resolver.mapping, row) for row in resolver.table.rows]
    ticket_file = TicketFile(
        store=store,
        other_store_cells=await _find_other_store_cells(db, store=store, readers=readers),
        latest_date=get_local_date(get_now(), business.time_zone) + timedelta(days=1),
    )
    tickets, outcomes = {}, []
    for reader in readers:
        try:
            tickets[reader.row.number] = ticket_file.read_ticket(reader)
        except RowError as error:
            outcomes.append(RowOutcome(row_number=reader.row.number))
            outcomes[-1].set_error(error)

    if not all(ticket.terminal_ref for ticket in tickets.values()):
        # The terminal is part of a ticket's identity, so without it a known ticket would repeat.
        names = [ticket.terminal_ref for ticket in await list_latest_tickets(db, store=store)]
        if names and all(names):
            question = TERMINAL_QUESTION.format_texts(names=", ".join(names))
            resolver.questions["defaultTerminalRef"] = question
            return []

    records = build_ticket_records(tickets, time_zone=business.time_zone)
    plan = await plan_tickets(
        db, business_id=business.id, stores={store.id: store}, records=records
    )
    for index, (record, result) in enumerate(zip(records, plan.outcomes, strict=True)):
        outcome = _describe_result(record, result)
        outcome.apply_index = index
        outcome.record = record.model_dump(mode="json")
        outcomes.append(outcome)
    return outcomes


async def apply_rows(
    db: AsyncSession, *, job: ImportJob, rows: Sequence[ImportRow]
) -> list[RowOutcome]:
    records = [TicketRecord.model_validate(row.record) for row in rows]
    results = await ingest_tickets(db, business_id=job.business_id, records=records)
    return list(map(_describe_result, records, results))


async def _find_other_store_cells(
    db: AsyncSession, *, store: Store, readers: Sequence[RowReader]
) -> set[Cell]:
    """Accept the store's id or name, or the scale's own code for it if the file has only one."""
    cells = {reader.get_cell(ImportField.STORE) for reader in readers} - {""}
    keywords = {cell: normalize_keyword(cell) for cell in cells}
    if len(set(keywords.values())) == 1:
        [keyword] = set(keywords.values())
        names = await db.scalars(select(Store.name).where(Store.business_id == store.business_id))
        if keyword not in map(normalize_keyword, names) and not UUID_KEYWORD.fullmatch(keyword):
            return set()
    own_keywords = (store.id.hex, normalize_keyword(store.name))
    return {cell for cell, keyword in keywords.items() if keyword not in own_keywords}


def _describe_result(record: TicketRecord, result: TicketOutcome) -> RowOutcome:
    outcome = RowOutcome(row_number=record.source_index, title=f"PLU {record.plu}")
    if result is None:
        outcome.add_message(DUPLICATE)
    elif isinstance(result, AppError):
        outcome.set_error(result)
    elif result.item and result.status is ScaleTicketStatus.MATCHED:
        outcome.action = RowAction.CREATE
        outcome.title = result.item.name
        formula_total = calculate_line_total(record.weight_kg, record.price)
        if formula_total != record.total:
            outcome.add_warning(TOTAL_MISMATCH, formula_total=formula_total, total=record.total)
    else:
        outcome.action = RowAction.HOLD
        outcome.add_message(HOLD_REASONS[result.status])
    return outcome
