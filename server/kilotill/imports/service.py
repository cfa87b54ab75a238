import asyncio
from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kilotill.core.database import get_record
from kilotill.core.dates import get_now
from kilotill.core.errors import NotFoundError, RequestTooLargeError
from kilotill.core.pagination import RecordPage, fetch_page
from kilotill.core.translation import Language
from kilotill.events.schemas import Event
from kilotill.events.service import add_event
from kilotill.imports import errors, schemas
from kilotill.imports.cells import clean_text
from kilotill.imports.models import ImportJob, ImportRow, ImportStatus, SavedMapping
from kilotill.imports.tables import check_file_limits
from kilotill.members.models import Member
from kilotill.stores.service import check_store_active, get_store

MAX_FILE_NAME_LENGTH = 120


async def get_import(db: AsyncSession, *, business_id: UUID, job_id: UUID) -> ImportJob:
    return await get_record(db, ImportJob, business_id=business_id, record_id=job_id)


async def list_imports(
    db: AsyncSession, *, business_id: UUID, query: schemas.ImportListQuery
) -> RecordPage[ImportJob]:
    statement = select(ImportJob).where(ImportJob.business_id == business_id)
    if query.kind:
        statement = statement.where(ImportJob.kind == query.kind)
    if query.store_id:
        await get_store(db, business_id=business_id, store_id=query.store_id)
        statement = statement.where(ImportJob.store_id == query.store_id)
    sort_columns = (ImportJob.created_at, ImportJob.id)
    return await fetch_page(
        db, statement, query=query, sort_columns=sort_columns, is_descending=True
    )


async def list_rows(
    db: AsyncSession, *, job: ImportJob, query: schemas.ImportRowQuery
) -> RecordPage[ImportRow]:
    statement = select(ImportRow).where(ImportRow.job_id == job.id)
    if query.action:
        statement = statement.where(ImportRow.action == query.action)
    if query.has_warning:
        statement = statement.where(ImportRow.has_warning)
    return await fetch_page(db, statement, query=query, sort_columns=[ImportRow.row_number])


async def create_import(
    db: AsyncSession,
    *,
    member: Member,
    target: schemas.ImportTarget,
    file: UploadFile,
    language: Language,
) -> ImportJob:
    """Store the file itself, so that it waits for a worker however long that takes."""
    check_store_active(
        await get_store(db, business_id=member.business_id, store_id=target.store_id)
    )
    content = await file.read()
    if len(content) > schemas.MAX_FILE_BYTES:
        raise RequestTooLargeError(limit_megabytes=schemas.MAX_FILE_MEGABYTES)
    await asyncio.to_thread(check_file_limits, content, target.kind)

    job = ImportJob(
        business_id=member.business_id,
        store_id=target.store_id,
        kind=target.kind,
        file_name=clean_text(file.filename or "")[-MAX_FILE_NAME_LENGTH:],
        content=content,
        language=language,
        created_by=member.id,
    )
    db.add(job)
    await db.flush()
    add_import_event(db, job)
    return job


async def update_mapping(
    db: AsyncSession, *, business_id: UUID, job_id: UUID, mapping: schemas.ImportMapping
) -> ImportJob:
    """Add `mapping` to the owner's earlier corrections and ask for a new preview."""
    job = await _lock_import(db, business_id=business_id, job_id=job_id)
    _check_ready(job)
    indexes = list(mapping.columns.values())
    for field, index in mapping.columns.items():
        if index is not None and (index >= len(job.columns) or indexes.count(index) > 1):
            raise errors.InvalidColumnError(field=f"columns.{field}", index=index)

    changes = mapping.model_dump(mode="json", exclude_unset=True)
    columns = {**job.chosen_mapping.get("columns", {}), **changes.get("columns", {})}
    job.chosen_mapping = {**job.chosen_mapping, **changes, "columns": columns}
    job.status = ImportStatus.PROCESSING
    add_import_event(db, job)
    return job


async def confirm_import(db: AsyncSession, *, member: Member, job_id: UUID) -> ImportJob:
    """Hand the previewed rows to the worker. Confirming again is a harmless retry."""
    job = await _lock_import(db, business_id=member.business_id, job_id=job_id)
    if job.confirmed_at:
        return job
    _check_ready(job)
    if job.question_messages:
        raise errors.MappingIncompleteError(paths=list(job.question_messages))

    job.status = ImportStatus.PROCESSING
    job.confirmed_by = member.id
    job.confirmed_at = get_now()
    job.content = b""
    if job.chosen_mapping:
        await _save_mapping(db, job)
    add_import_event(db, job)
    return job


async def discard_import(db: AsyncSession, *, business_id: UUID, job_id: UUID) -> None:
    job = await _lock_import(db, business_id=business_id, job_id=job_id)
    if job.confirmed_at:
        raise errors.ImportAlreadyConfirmedError(job_id=job.id)
    await db.delete(job)
    add_import_event(db, job)


def add_import_event(db: AsyncSession, job: ImportJob) -> None:
    add_event(db, Event(type="import.updated", business_id=job.business_id, ids=[job.id]))


async def _lock_import(db: AsyncSession, *, business_id: UUID, job_id: UUID) -> ImportJob:
    job = await db.scalar(
        select(ImportJob)
        .where(ImportJob.business_id == business_id, ImportJob.id == job_id)
        .with_for_update(key_share=True)
    )
    if job is None:
        raise NotFoundError(table=ImportJob.__tablename__, record_id=job_id)
    return job


def _check_ready(job: ImportJob) -> None:
    if job.confirmed_at:
        raise errors.ImportAlreadyConfirmedError(job_id=job.id)
    if job.status is not ImportStatus.READY:
        raise errors.ImportNotReadyError(job_id=job.id, status=job.status)


async def _save_mapping(db: AsyncSession, job: ImportJob) -> None:
    statement = insert(SavedMapping).values(
        store_id=job.store_id,
        kind=job.kind,
        header_hash=job.header_hash,
        mapping=job.chosen_mapping,
    )
    await db.execute(
        statement.on_conflict_do_update(
            constraint="pk_saved_import_mappings",
            set_={"mapping": SavedMapping.mapping.concat(statement.excluded.mapping)},
        )
    )
