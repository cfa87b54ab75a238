import json

from dev.environment import ROOT_DIRECTORY
from tests.support.http import read_json

VECTORS = json.loads((ROOT_DIRECTORY / "test-vectors" / "barcodes.json").read_text())
WEIGHT_LAYOUT = VECTORS["layouts"]["grams"]
PRICE_LAYOUT = VECTORS["layouts"]["cents"]


async def put_layouts(client, *layouts):
    return await client.put("/business/label-layouts", json={"labelLayouts": layouts})


async def save_layouts(client, *layouts):
    return read_json(await put_layouts(client, *layouts))
