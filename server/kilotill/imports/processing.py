"""The worker's side of an import. Each step holds the job's lock and commits its own progress."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.businesses.models import Business
from kilotill.core.bulk import build_bulk_insert, encode_rows
from kilotill.core.currency import set_message_currency
from kilotill.core.dates import get_now
from kilotill.core.errors import AppError
from kilotill.imports import item_import, ticket_import
from kilotill.imports.errors import ImportInterruptedError
from kilotill.imports.item_records import is_implicit_column
from kilotill.imports.mapping import MappingResolver
from kilotill.imports.models import (
    ImportJob,
    ImportKind,
    ImportRow,
    ImportStatus,
    SavedMapping,
    UploadLink,
)
from kilotill.imports.outcomes import PlannedRow, RowOutcome, describe_error
from kilotill.imports.row_reader import MAX_QUOTED_LENGTH
from kilotill.imports.schemas import ImportMapping
from kilotill.imports.service import add_import_event
from kilotill.imports.tables import Table, read_table
from kilotill.scales.posting import CHUNK_SIZE, split_into_chunks
from kilotill.stores.models import Store

IMPORTERS = {ImportKind.ITEMS: item_import, ImportKind.SCALE_TICKETS: ticket_import}
MAX_ATTEMPT_COUNT = 5
MIN_CHUNK_SIZE = 50
# A counter sale can wait this long for the store's lock and still answer within a second.
TARGET_STEP_SECONDS = 0.3
RETENTION_PERIOD = timedelta(days=30)
SAMPLE_ROW_COUNT = 20
INSERT_ROWS = build_bulk_insert(ImportRow, "rows")


async def start_attempt(db: AsyncSession, *, job_id: UUID) -> bool:
    """Return whether to process the job. A file that keeps killing the worker fails instead."""
    job = await db.scalar(_select_for_processing(job_id, skip_locked=True))
    if job is None:
        return False
    job.attempt_count += 1
    if job.attempt_count > MAX_ATTEMPT_COUNT:
        _fail_job(job, ImportInterruptedError(job_id=job_id))
        add_import_event(db, job)
    return job.status is ImportStatus.PROCESSING


async def run_next_step(db: AsyncSession, *, job_id: UUID, chunk_size: int = CHUNK_SIZE) -> bool:
    """Build the preview or apply the next chunk, and return whether a step remains."""
    job = await db.scalar(_select_for_processing(job_id, skip_locked=False))
    if job is None:
        return False
    business = await db.get_one(Business, job.business_id)
    set_message_currency(business.currency)
    if job.confirmed_at:
        await _apply_chunk(db, job, chunk_size)
    else:
        await _build_preview(db, job)
    job.attempt_count = 0
    add_import_event(db, job)
    return job.status is ImportStatus.PROCESSING


def calculate_next_chunk_size(chunk_size: int, *, elapsed_seconds: float) -> int:
    """Scale `chunk_size` so that a step lasts `TARGET_STEP_SECONDS`, also on a slow host."""
    scaled_size = round(chunk_size * TARGET_STEP_SECONDS / elapsed_seconds)
    return max(MIN_CHUNK_SIZE, min(scaled_size, CHUNK_SIZE))


async def list_stalled_job_ids(db: AsyncSession, *, idle_period: timedelta) -> list[UUID]:
    job_ids = await db.scalars(
        select(ImportJob.id)
        .where(
            ImportJob.status == ImportStatus.PROCESSING,
            ImportJob.updated_at <= get_now() - idle_period,
        )
        .order_by(ImportJob.updated_at)
    )
    return list(job_ids)


async def purge_expired_imports(db: AsyncSession) -> None:
    """Delete old files and previews. What they imported stays."""
    await db.execute(delete(UploadLink).where(UploadLink.expires_at <= get_now()))
    await db.execute(
        delete(ImportJob).where(
            ImportJob.status != ImportStatus.PROCESSING,
            ImportJob.updated_at <= get_now() - RETENTION_PERIOD,
        )
    )


def _select_for_processing(job_id: UUID, *, skip_locked: bool) -> Select[ImportJob]:
    return (
        select(ImportJob)
        .where(ImportJob.id == job_id, ImportJob.status == ImportStatus.PROCESSING)
        .with_for_update(key_share=True, skip_locked=skip_locked)
    )


def _fail_job(job: ImportJob, error: AppError) -> None:
    job.status = ImportStatus.FAILED
    job.failure_messages = describe_error(error)


async def _build_preview(db: AsyncSession, job: ImportJob) -> None:
    await db.refresh(job, ["content"])
    try:
        table = read_table(job.content, job.kind)
    except AppError as error:
        _fail_job(job, error)
        return

    store = await db.get_one(Store, job.store_id)
    job.header_hash = table.calculate_header_hash()
    saved = await db.get(SavedMapping, (job.store_id, job.kind, job.header_hash))
    resolver = MappingResolver(
        table=table,
        mapping=ImportMapping.model_validate(job.chosen_mapping),
        saved_mapping=ImportMapping.model_validate(saved.mapping if saved else {}),
    )
    resolver.resolve_mapping(kind=job.kind, store_name=store.name)
    outcomes: Sequence[RowOutcome] = []
    if not resolver.questions:
        importer = IMPORTERS[job.kind]
        outcomes = await importer.preview_rows(db, job=job, store=store, resolver=resolver)

    await db.execute(delete(ImportRow).where(ImportRow.job_id == job.id))
    for chunk in split_into_chunks(outcomes):
        rows = ({"job_id": job.id, **vars(outcome)} for outcome in chunk)
        await db.execute(INSERT_ROWS, {"rows": encode_rows(rows)})
    job.columns = _describe_columns(table, resolver.mapping, job.kind)
    job.mapping = resolver.mapping.model_dump(mode="json")
    job.question_messages = resolver.questions
    job.applicable_count = sum(outcome.apply_index is not None for outcome in outcomes)
    job.row_counts = await _count_rows(db, job)
    job.status = ImportStatus.READY


async def _apply_chunk(db: AsyncSession, job: ImportJob, chunk_size: int) -> None:
    end_index = min(job.applied_count + chunk_size, job.applicable_count)
    result = await db.execute(
        select(ImportRow.row_number, ImportRow.action, ImportRow.record)
        .where(
            ImportRow.job_id == job.id,
            ImportRow.apply_index.between(job.applied_count, end_index - 1),
        )
        .order_by(ImportRow.apply_index)
    )
    rows = [PlannedRow(*row) for row in result]
    outcomes = await IMPORTERS[job.kind].apply_rows(db, job=job, rows=rows)
    if changed_rows := [
        {
            "job_id": job.id,
            "row_number": row.row_number,
            "action": outcome.action,
            "messages": outcome.messages,
            "has_warning": outcome.has_warning,
        }
        for row, outcome in zip(rows, outcomes, strict=True)
        if row.action is not outcome.action
    ]:
        await db.execute(update(ImportRow), changed_rows)
    job.applied_count = end_index
    if end_index == job.applicable_count:
        job.row_counts = await _count_rows(db, job)
        job.status = ImportStatus.APPLIED


async def _count_rows(db: AsyncSession, job: ImportJob) -> dict[str, int]:
    result = await db.execute(
        select(ImportRow.action, func.count(), func.count().filter(ImportRow.has_warning))
        .where(ImportRow.job_id == job.id)
        .group_by(ImportRow.action)
    )
    counts = {"warning": 0}
    for action, row_count, warning_count in result:
        counts[action] = row_count
        counts["warning"] += warning_count
    return counts


def _describe_columns(
    table: Table, mapping: ImportMapping, kind: ImportKind
) -> list[dict[str, object]]:
    columns = []
    for index, header in enumerate(table.headers):
        texts = (str(row.get_cell(index)) for row in table.rows[:SAMPLE_ROW_COUNT])
        sample = next(filter(None, texts), "")
        is_implicit = kind is ImportKind.ITEMS and is_implicit_column(header)
        is_read = is_implicit or index in mapping.columns.values()
        columns.append({"header": header, "sample": sample[:MAX_QUOTED_LENGTH], "isRead": is_read})
    return columns
