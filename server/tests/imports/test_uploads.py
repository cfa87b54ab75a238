import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.support.clock import advance_clock
from tests.support.http import create_client, get_json, get_results, post_json, read_error
from tests.support.imports import post_import

CONTENT = b"Name,Unit,Price\nHam,kg,9.50\n"


def build_archive(content):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/worksheets/sheet1.xml", content)
    return output.getvalue()


@pytest.fixture
async def link_client(owner_client, store):
    link = await post_json(owner_client, "/imports/upload-links", kind="items", storeId=store["id"])
    client = create_client(owner_client.app)
    client.headers["X-Upload-Token"] = link["path"].partition("#")[2]
    return client


async def post_linked_file(client, content=CONTENT):
    return await client.post("/imports/upload/file", files={"file": ("items.csv", content)})


@pytest.mark.parametrize("byte_count", [20 * 2**20 + 1, 21 * 2**20])
async def test_file_over_the_size_limit_is_refused(owner_client, store, byte_count):
    response = await post_import(owner_client, b"a" * byte_count, store=store)

    assert read_error(response) == (413, "request_too_large")
    assert "20 MB" in response.json()["message"]


async def test_file_over_the_general_body_limit_is_accepted(link_client):
    assert (await post_linked_file(link_client, b"a" * 6 * 2**20)).status_code == 204


@pytest.mark.parametrize(("row_count", "expected"), [(100_000, 201), (100_001, 422)])
async def test_row_limit_counts_only_data_rows(owner_client, store, row_count, expected):
    content = "Title\n\nName,Price\n" + "a,1\n" * row_count

    response = await post_import(owner_client, content, store=store)
    await owner_client.delete(f"/imports/{response.json().get('id')}")

    assert response.status_code == expected


@pytest.mark.parametrize(
    ("fragment", "repeat_count", "expected"),
    [
        (b"<row><c><v>1</v></c></row>", 150_000, "The limit is 100,000"),
        (b" ", 101 * 2**20, "more than 100 MB"),
        (b'<!DOCTYPE a [<!ENTITY b "c">]>', 1, "isn't a readable"),
    ],
)
async def test_oversized_workbook_is_refused(owner_client, store, fragment, repeat_count, expected):
    response = await post_import(owner_client, build_archive(fragment * repeat_count), store=store)

    assert expected in response.json()["message"]
    assert await get_results(owner_client, "/imports") == []


async def test_link_uploads_one_file(owner_client, link_client):
    await post_linked_file(link_client)

    second_response = await post_linked_file(link_client)

    assert read_error(second_response) == (401, "upload_link_expired")
    assert [job["fileName"] for job in await get_results(owner_client, "/imports")] == ["items.csv"]


async def test_refused_file_leaves_the_link_usable(link_client):
    await post_linked_file(link_client, b"PK\x03\x04 damaged")

    link = await get_json(link_client, "/imports/upload/link")

    assert link == {"kind": "items", "storeName": "Market Hall"}


async def test_link_expires(link_client):
    with advance_clock(minutes=16):
        assert read_error(await post_linked_file(link_client)) == (401, "upload_link_expired")


async def test_link_cannot_read_imports(link_client):
    assert read_error(await link_client.get("/imports")) == (401, "not_authenticated")


async def test_page_is_translated_and_names_no_other_host(anonymous_client):
    response = await anonymous_client.get("/imports/upload", params={"language": "es"})

    assert "hasta 20 MB y 100.000 filas" in response.text
    assert "://" not in response.text


async def test_employee_cannot_import(employee_client, store):
    assert read_error(await post_import(employee_client, CONTENT, store=store)) == (
        403,
        "forbidden",
    )


async def test_import_of_another_business_is_not_found(other_business_client, item_importer, store):
    path = f"/imports/{(await item_importer.preview_file(CONTENT))['id']}"
    client, target = other_business_client, {"kind": "items", "storeId": store["id"]}

    responses = [
        await post_import(client, CONTENT, store=store),
        await client.post("/imports/upload-links", json=target),
        await client.get("/imports/item-export", params=target),
        await client.get(path),
        await client.get(f"{path}/rows"),
        await client.patch(path, json={"mapping": {}}),
        await client.post(f"{path}/confirm"),
        await client.delete(path),
    ]

    assert {read_error(response) for response in responses} == {(404, "not_found")}


async def test_confirmation_needs_a_preview(owner_client, item_importer):
    job = await item_importer.upload_file(CONTENT)

    response = await owner_client.post(f"/imports/{job['id']}/confirm")

    assert read_error(response) == (422, "import_not_ready")


@pytest.mark.parametrize("columns", [{"cost": 3}, {"price": 2, "cost": 2}])
async def test_mapping_needs_distinct_existing_columns(owner_client, item_importer, columns):
    job = await item_importer.preview_file(CONTENT)

    response = await owner_client.patch(
        f"/imports/{job['id']}", json={"mapping": {"columns": columns}}
    )

    assert read_error(response) == (422, "invalid_column")


async def test_only_an_unconfirmed_import_can_be_discarded(owner_client, item_importer):
    jobs = [await item_importer.preview_file(CONTENT), await item_importer.import_file(CONTENT)]

    responses = [await owner_client.delete(f"/imports/{job['id']}") for job in jobs]

    assert [response.status_code for response in responses] == [204, 422]
