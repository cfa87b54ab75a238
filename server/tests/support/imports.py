import io
from uuid import UUID

import openpyxl

from kilotill.core.database import open_transaction
from kilotill.imports.processing import run_next_step
from tests.support.http import get_json, get_results, patch_json, post_json, read_json


async def post_import(client, content, *, store, kind="items"):
    return await client.post(
        "/imports",
        data={"kind": kind, "storeId": store["id"]},
        files={"file": ("file.csv", content)},
    )


async def run_import_steps(engine, *, job):
    """Do the worker's part of an import in this process."""
    has_next_step = True
    while has_next_step:
        async with open_transaction(engine) as db:
            has_next_step = await run_next_step(db, job_id=UUID(job["id"]))


class Importer:
    """Drives imports through the API, and runs the worker's steps in this process."""

    def __init__(self, client, *, store, kind):
        self.client = client
        self.target = {"store": store, "kind": kind}

    async def upload_file(self, content):
        return read_json(await post_import(self.client, content, **self.target))

    async def get_job(self, job):
        return await get_json(self.client, f"/imports/{job['id']}")

    async def process_job(self, job):
        await run_import_steps(self.client.app.state.engine, job=job)
        return await self.get_job(job)

    async def preview_file(self, content, **mapping):
        job = await self.process_job(await self.upload_file(content))
        if mapping:
            await patch_json(self.client, f"/imports/{job['id']}", mapping=mapping)
            job = await self.process_job(job)
        return job

    async def confirm_job(self, job):
        return await self.process_job(await post_json(self.client, f"/imports/{job['id']}/confirm"))

    async def import_file(self, content, **mapping):
        return await self.confirm_job(await self.preview_file(content, **mapping))

    async def list_rows(self, job, **params):
        return await get_results(self.client, f"/imports/{job['id']}/rows", **params)

    async def list_messages(self, job):
        return [message for row in await self.list_rows(job) for message in row["messages"]]

    async def export_items(self, language="en"):
        response = await self.client.get(
            "/imports/item-export",
            params={"storeId": self.target["store"]["id"]},
            headers={"Accept-Language": language},
        )
        return response.content

    async def list_item_lines(self):
        return (await self.export_items()).decode().splitlines()[1:]


def get_row_counts(job):
    return {action: count for action, count in job["rowCounts"].items() if count}


def build_workbook(*sheets, number_formats=None):
    """Build an XLSX file. Each sheet is a list of rows; `number_formats` is by cell address."""
    workbook = openpyxl.Workbook()
    for index, rows in enumerate(sheets):
        sheet = workbook.create_sheet(f"Page {index + 1}")
        for row in rows:
            sheet.append(row)
        for address, number_format in (number_formats or {}).items():
            sheet[address].number_format = number_format
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
