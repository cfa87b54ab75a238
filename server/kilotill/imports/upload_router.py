"""The upload page and the two calls that it makes with a link's token.

The token is in the link's fragment and then in a header, so it reaches no access log.
"""

import secrets
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, UploadFile
from fastapi.responses import HTMLResponse
from fastapi.security import APIKeyHeader
from jinja2 import Environment, PackageLoader, StrictUndefined

from kilotill.core.dependencies import Database, RequestLanguage
from kilotill.core.errors import NotAuthenticatedError
from kilotill.core.translation import parse_language
from kilotill.imports import links, schemas, service
from kilotill.imports.models import UploadLink
from kilotill.imports.scheduling import schedule_processing
from kilotill.imports.upload_texts import get_page_texts
from kilotill.members.models import Member
from kilotill.stores.models import Store

router = APIRouter(prefix="/upload")

TEMPLATES = Environment(
    loader=PackageLoader("kilotill.imports"), autoescape=True, undefined=StrictUndefined
)
TOKEN_HEADER = APIKeyHeader(name="X-Upload-Token", scheme_name="UploadToken", auto_error=False)
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; script-src 'nonce-{nonce}'; style-src 'nonce-{nonce}'; img-src data:; "
    "connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
)
# The margin is for the multipart boundaries and the other fields.
MAX_UPLOAD_BODY_BYTES = schemas.MAX_FILE_BYTES + 2**16


async def require_upload_link(
    db: Database, token: Annotated[str | None, Depends(TOKEN_HEADER)]
) -> UploadLink:
    if not token:
        raise NotAuthenticatedError(reason="no upload token")
    return await links.lock_upload_link(db, token=token)


CurrentLink = Annotated[UploadLink, Depends(require_upload_link)]


@router.get("", include_in_schema=False)
async def get_upload_page(browser_language: RequestLanguage, language: str = "") -> HTMLResponse:
    page_language = parse_language(language or browser_language)
    nonce = secrets.token_urlsafe()
    html = TEMPLATES.get_template("upload.html").render(
        language=page_language,
        texts=get_page_texts(page_language),
        max_file_bytes=schemas.MAX_FILE_BYTES,
        nonce=nonce,
    )
    policy = CONTENT_SECURITY_POLICY.format(nonce=nonce)
    return HTMLResponse(html, headers={"Content-Security-Policy": policy})


@router.get("/link")
async def get_upload_link(db: Database, link: CurrentLink) -> schemas.UploadLinkDetails:
    store = await db.get_one(Store, link.store_id)
    return schemas.UploadLinkDetails(kind=link.kind, store_name=store.name)


@router.post("/file", status_code=204, max_body_size=MAX_UPLOAD_BODY_BYTES)
async def upload_linked_file(
    db: Database,
    link: CurrentLink,
    language: RequestLanguage,
    background_tasks: BackgroundTasks,
    file: UploadFile,
) -> None:
    """Accept the link's one file. A refused file leaves the link usable."""
    job = await service.create_import(
        db,
        member=await db.get_one(Member, link.created_by),
        target=schemas.ImportTarget.model_validate(link),
        file=file,
        language=language,
    )
    await db.delete(link)
    schedule_processing(background_tasks, job)
