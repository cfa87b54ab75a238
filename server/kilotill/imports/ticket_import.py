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
from kilotill.imports import ticket_overlap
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
from kilotill.scales.schemas import ScaleTicketInput
from kilotill.scales.terminals import list_latest_tickets
from kilotill.stores.models import Store

TERMINAL_QUESTION = Translation(
    en="Which scale are the rows without one from? This store has: {names}.",
    es="¿De qué balanza son las filas que no la indican? Esta tienda tiene: {names}.",
)
DUPLICATE = Translation(en="Already received.", es="Ya se había recibido.")
VOIDED = Translation(en="The file marks it as voided.", es="El archivo lo marca como anulado.")
OTHER_TERMINAL = Translation(
    en="An equal ticket already came from “{name}”. If that is the same scale, use that name, or "
    "it counts twice.",
    es="Ya llegó un ticket igual de «{name}». Si es la misma balanza, usa ese nombre o contará "
    "dos veces.",
)
UNNAMED_TERMINAL = Translation(
    en="An equal ticket already came without a scale name. If it is the same one, ignore the "
    "scale column, or it counts twice.",
    es="Ya llegó un ticket igual sin nombre de balanza. Si es el mismo, ignora la columna de la "
    "balanza o contará dos veces.",
)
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
    tickets, outcomes = _read_rows(ticket_file, readers)

    known_refs = [ticket.terminal_ref for ticket in await list_latest_tickets(db, store=store)]
    # The terminal is part of a ticket's identity, so without it a known ticket would repeat.
    has_unnamed_rows = not all(ticket.terminal_ref for ticket in tickets.values())
    if has_unnamed_rows and known_refs and all(known_refs):
        question = TERMINAL_QUESTION.format_texts(names=", ".join(known_refs))
        resolver.questions["defaultTerminalRef"] = question
        return []

    records = build_ticket_records(tickets, time_zone=business.time_zone)
    stored_tickets = await ticket_overlap.list_overlapping_tickets(db, store=store, records=records)
    ticket_overlap.assign_stored_times(records, stored_tickets)
    other_refs = ticket_overlap.find_other_terminal_refs(
        records, stored_tickets, known_refs=known_refs
    )
    plan = await plan_tickets(
        db, business_id=business.id, stores={store.id: store}, records=records
    )
    for index, (record, result) in enumerate(zip(records, plan.outcomes, strict=True)):
        outcome = _describe_result(record, result)
        other_ref = other_refs.get(record.source_index)
        if other_ref is not None and outcome.action in (RowAction.CREATE, RowAction.HOLD):
            outcome.add_warning(OTHER_TERMINAL if other_ref else UNNAMED_TERMINAL, name=other_ref)
        outcome.apply_index = index
        outcome.record = record.model_dump(mode="json")
        outcomes.append(outcome)
    return outcomes


async def apply_rows(
    db: AsyncSession, *, job: ImportJob, rows: Sequence[ImportRow]
) -> list[RowOutcome]:
    if job.applied_count == 0:
        await _refresh_stored_times(db, job=job)
    records = [TicketRecord.model_validate(row.record) for row in rows]
    results = await ingest_tickets(db, business_id=job.business_id, records=records)
    return list(map(_describe_result, records, results))


async def _refresh_stored_times(db: AsyncSession, *, job: ImportJob) -> None:
    """Repeat `assign_stored_times` for the whole file, against tickets stored since its preview."""
    statement = select(ImportRow).where(ImportRow.job_id == job.id, ImportRow.apply_index >= 0)
    rows = list(await db.scalars(statement.order_by(ImportRow.apply_index)))
    records = [TicketRecord.model_validate(row.record) for row in rows]
    store = await db.get_one(Store, job.store_id)
    if tickets := await ticket_overlap.list_overlapping_tickets(db, store=store, records=records):
        ticket_overlap.assign_stored_times(records, tickets)
        for row, record in zip(rows, records, strict=True):
            row.record = record.model_dump(mode="json")
        await db.flush()


def _read_rows(
    ticket_file: TicketFile, readers: Sequence[RowReader]
) -> tuple[dict[int, ScaleTicketInput], list[RowOutcome]]:
    """Return the tickets by row number, and the outcomes of the voided and invalid rows."""
    tickets, outcomes = {}, []
    for reader in readers:
        outcome = RowOutcome(row_number=reader.row.number)
        try:
            reader.check_alignment()
            if not reader.read_boolean(ImportField.VOIDED):
                tickets[reader.row.number] = ticket_file.read_ticket(reader)
                continue
            outcome.add_message(VOIDED)
        except RowError as error:
            outcome.set_error(error)
        outcomes.append(outcome)
    return tickets, outcomes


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
