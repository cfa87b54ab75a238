from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Form, Query
from fastapi.responses import StreamingResponse

from kilotill.auth.dependencies import CurrentOwner
from kilotill.core.dependencies import Database, RequestLanguage
from kilotill.core.jobs import is_worker_available
from kilotill.core.pagination import Page
from kilotill.exports.writer import CSV_RESPONSES, CsvWriter
from kilotill.imports import item_export, links, schemas, service, upload_router
from kilotill.imports.scheduling import schedule_processing
from kilotill.imports.schemas import ImportResponse, build_import_response
from kilotill.stores.schemas import StoreQuery
from kilotill.stores.service import get_store

router = APIRouter(prefix="/imports", tags=["imports"])
router.include_router(upload_router.router)


@router.get("")
async def list_imports(
    db: Database,
    owner: CurrentOwner,
    language: RequestLanguage,
    query: Annotated[schemas.ImportListQuery, Query()],
) -> Page[ImportResponse]:
    page = await service.list_imports(db, business_id=owner.business_id, query=query)
    results = [build_import_response(job, language) for job in page.results]
    return Page(results=results, next_cursor=page.next_cursor)


@router.post("", status_code=201, max_body_size=upload_router.MAX_UPLOAD_BODY_BYTES)
async def create_import(
    db: Database,
    owner: CurrentOwner,
    language: RequestLanguage,
    background_tasks: BackgroundTasks,
    body: Annotated[schemas.ImportUpload, Form(media_type="multipart/form-data")],
) -> ImportResponse:
    job = await service.create_import(
        db, member=owner, target=body, file=body.file, language=language
    )
    schedule_processing(background_tasks, job)
    return build_import_response(job, language)


@router.get("/availability")
async def get_import_availability(_owner: CurrentOwner) -> schemas.ImportAvailability:
    """Say whether a worker is running. Uploads are stored either way, and wait for one."""
    return schemas.ImportAvailability(is_available=await is_worker_available())


@router.post("/upload-links", status_code=201)
async def create_upload_link(
    db: Database, owner: CurrentOwner, language: RequestLanguage, body: schemas.ImportTarget
) -> schemas.UploadLinkResponse:
    link, token = await links.create_upload_link(db, member=owner, target=body)
    path = f"/imports/upload?language={language}#{token}"
    return schemas.UploadLinkResponse(path=path, expires_at=link.expires_at)


@router.get("/item-export", response_class=StreamingResponse, responses=CSV_RESPONSES)
async def export_items(
    db: Database, writer: CsvWriter, owner: CurrentOwner, query: Annotated[StoreQuery, Query()]
) -> StreamingResponse:
    store = await get_store(db, business_id=owner.business_id, store_id=query.store_id)
    return await writer.build_response(item_export.build_item_export(store), file_name="items")


@router.get("/{import_id}")
async def get_import(
    db: Database, owner: CurrentOwner, language: RequestLanguage, import_id: UUID
) -> ImportResponse:
    job = await service.get_import(db, business_id=owner.business_id, job_id=import_id)
    return build_import_response(job, language)


@router.get("/{import_id}/rows")
async def list_import_rows(
    db: Database,
    owner: CurrentOwner,
    language: RequestLanguage,
    import_id: UUID,
    query: Annotated[schemas.ImportRowQuery, Query()],
) -> Page[schemas.ImportRowResponse]:
    job = await service.get_import(db, business_id=owner.business_id, job_id=import_id)
    page = await service.list_rows(db, job=job, query=query)
    results = [schemas.build_row_response(row, language) for row in page.results]
    return Page(results=results, next_cursor=page.next_cursor)


@router.patch("/{import_id}")
async def update_import(
    db: Database,
    owner: CurrentOwner,
    language: RequestLanguage,
    background_tasks: BackgroundTasks,
    import_id: UUID,
    body: schemas.ImportUpdate,
) -> ImportResponse:
    job = await service.update_mapping(
        db, business_id=owner.business_id, job_id=import_id, mapping=body.mapping
    )
    schedule_processing(background_tasks, job)
    return build_import_response(job, language)


@router.post("/{import_id}/confirm")
async def confirm_import(
    db: Database,
    owner: CurrentOwner,
    language: RequestLanguage,
    background_tasks: BackgroundTasks,
    import_id: UUID,
) -> ImportResponse:
    job = await service.confirm_import(db, member=owner, job_id=import_id)
    schedule_processing(background_tasks, job)
    return build_import_response(job, language)


@router.delete("/{import_id}", status_code=204)
async def discard_import(db: Database, owner: CurrentOwner, import_id: UUID) -> None:
    await service.discard_import(db, business_id=owner.business_id, job_id=import_id)
