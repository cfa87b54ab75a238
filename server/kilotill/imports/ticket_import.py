import re
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.businesses.models import Business
from kilotill.core.dates import get_now
from kilotill.core.errors import AppError
from kilotill.core.money import calculate_line_total
from kilotill.core.translation import Translation
from kilotill.imports.cells import Cell, normalize_keyword
from kilotill.imports.mapping import MappingResolver
from kilotill.imports.models import ImportJob, RowAction
from kilotill.imports.outcomes import PlannedRow, RowOutcome
from kilotill.imports.row_errors import RowError
from kilotill.imports.row_reader import RowReader
from kilotill.imports.schemas import ImportField
from kilotill.imports.ticket_records import TicketFile
from kilotill.scales.clocks import get_latest_ticket_date
from kilotill.scales.identity import StoredTicket, build_minute_key
from kilotill.scales.ingestion import TicketOutcome, TicketPlan, ingest_tickets, plan_tickets
from kilotill.scales.models import ScaleTicketStatus
from kilotill.scales.posting import PluItem
from kilotill.scales.records import TicketRecord, build_ticket_records, normalize_reference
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
    en="Weight × price is {formula_total:money}, not {total:money}. The sale goes to Review.",
    es="Peso × precio da {formula_total:money}, no {total:money}. La venta irá a Revisión.",
)
WEIGHED_UNIT_ITEM = Translation(
    en="{name} goes by the unit, but this weighs {weight} kg, so it waits in unmatched tickets.",
    es="{name} va por unidades, pero esto pesa {weight} kg, así que queda en tickets sin asignar.",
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
        latest_date=get_latest_ticket_date(get_now(), business.time_zone),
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
    plan = await plan_tickets(db, business=business, stores={store.id: store}, records=records)
    other_refs = _find_other_terminal_refs(records, plan.similar_tickets, known_refs=known_refs)
    for index, (record, outcome) in enumerate(
        zip(records, _describe_plan(records, plan), strict=True)
    ):
        other_ref = other_refs.get(record.source_index)
        if other_ref is not None and outcome.action in (RowAction.CREATE, RowAction.HOLD):
            outcome.add_warning(OTHER_TERMINAL if other_ref else UNNAMED_TERMINAL, name=other_ref)
        outcome.apply_index = index
        outcome.record = record.model_dump(mode="json")
        outcomes.append(outcome)
    return outcomes


async def apply_rows(
    db: AsyncSession, *, job: ImportJob, rows: Sequence[PlannedRow]
) -> list[RowOutcome]:
    business = await db.get_one(Business, job.business_id)
    records = [TicketRecord.model_validate(row.record) for row in rows]
    return _describe_plan(records, await ingest_tickets(db, business=business, records=records))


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


def _find_other_terminal_refs(
    records: Sequence[TicketRecord], tickets: Sequence[StoredTicket], *, known_refs: Sequence[str]
) -> dict[int, str]:
    """Return the terminal of an equal ticket, by `source_index`, for records of a new terminal.

    A scale's export can name the terminal differently from its integration.
    """
    known_keys = set(map(normalize_reference, known_refs))
    refs_by_key = {build_minute_key(ticket): ticket.terminal_ref for ticket in tickets}
    return {
        record.source_index: refs_by_key[key]
        for record in records
        if (key := build_minute_key(record)) in refs_by_key
        and normalize_reference(record.terminal_ref) not in known_keys
    }


def _describe_plan(records: Sequence[TicketRecord], plan: TicketPlan) -> list[RowOutcome]:
    return [
        _describe_result(record, result, plan.items_by_plu.get(record.plu))
        for record, result in zip(records, plan.outcomes, strict=True)
    ]


def _describe_result(
    record: TicketRecord, result: TicketOutcome, item: PluItem | None
) -> RowOutcome:
    outcome = RowOutcome(row_number=record.source_index, title=f"PLU {record.plu}")
    if result is None:
        outcome.add_message(DUPLICATE)
    elif isinstance(result, AppError):
        outcome.set_error(result)
    elif item and result.status is ScaleTicketStatus.MATCHED:
        outcome.action = RowAction.CREATE
        outcome.title = item.name
        formula_total = calculate_line_total(record.weight_kg, record.price)
        if formula_total != record.total:
            outcome.add_warning(TOTAL_MISMATCH, formula_total=formula_total, total=record.total)
    elif item and result.status is ScaleTicketStatus.UNMATCHED:
        outcome.action = RowAction.HOLD
        outcome.add_message(WEIGHED_UNIT_ITEM, name=item.name, weight=record.weight_kg)
    else:
        outcome.action = RowAction.HOLD
        outcome.add_message(HOLD_REASONS[result.status])
    return outcome
