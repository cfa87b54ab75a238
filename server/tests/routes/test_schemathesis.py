import json
import os
from asyncio.subprocess import PIPE

from dev.environment import SERVER_DIRECTORY
from tests.support.servers import run_module
from tests.support.tour import run_tour
from tests.support.tour.recording import Tour

CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]


async def test_generated_requests_get_documented_responses(app, owner_client, engine, tmp_path):
    tour = Tour(owner_client, engine=engine)
    await run_tour(tour)
    # Real ids let generated requests get past "not found".
    id_lines = [
        f"{name} = {json.dumps(value)}"
        for name, value in tour.parameters.items()
        if name.lower().endswith("id")
    ]
    (tmp_path / "schemathesis.toml").write_text("\n".join(["[parameters]", *id_lines]))

    async with run_module(
        "schemathesis.cli",
        "run",
        str(SERVER_DIRECTORY / "openapi.json"),
        f"--url=http://{app.state.address}",
        f"--header=Authorization: {owner_client.headers['Authorization']}",
        f"--checks={','.join(CHECKS)}",
        "--phases=fuzzing",
        f"--max-examples={os.environ.get('FUZZ_EXAMPLE_COUNT', '4')}",
        f"--seed={os.environ.get('FUZZ_SEED', '1')}",
        "--suppress-health-check=all",
        "--request-timeout=60",
        cwd=tmp_path,
        stdout=PIPE,
    ) as process:
        output, _ = await process.communicate()

    assert process.returncode == 0, output.decode()
