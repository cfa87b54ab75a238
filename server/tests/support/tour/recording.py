import re
import time
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from itertools import count
from uuid import uuid4

from tests.support.openapi import ROUTES, get_operation

FIRST_PLU = 90_000
# Optional parameters without which a route would not do its usual work.
USUAL_PARAMETERS = {"storeId"}


def generate_dates(first_date):
    return (str(first_date + timedelta(days=offset)) for offset in count())


@dataclass(frozen=True)
class Call:
    method: str
    path: str
    options: dict
    response_text: str
    milliseconds: float
    query_count: int

    async def repeat_as(self, client):
        """Send the same request with the credentials of `client` alone."""
        return await client.request(self.method, self.path, **{**self.options, "headers": None})


class Tour:
    """Sends an owner's requests and keeps the latest call of each route in `calls`.

    `parameters` holds a valid value for every path and query parameter, by its name.
    """

    def __init__(self, client, *, engine, get_query_count=lambda: 0):
        self.client = client
        self.engine = engine
        self.calls = {}
        self.items = []
        self.plus = count(FIRST_PLU)
        self.past_dates = generate_dates(date(2020, 1, 1))
        self.future_dates = generate_dates(date(2040, 1, 1))
        today = datetime.now(UTC).date()
        self.parameters = {"from": str(today - timedelta(days=30)), "to": str(today)}
        self._get_query_count = get_query_count

    @property
    def store_id(self):
        return self.parameters["storeId"]

    def build_lines(self, **fields):
        return [{"itemId": item["id"], "quantity": "1", **fields} for item in self.items]

    def build_sale(self, **fields):
        lines = self.build_lines(price=self.items[0]["price"])
        sale = {"clientId": str(uuid4()), "storeId": self.store_id, "method": "cash"}
        return {**sale, "lines": lines, **fields}

    async def send_request(self, route, *path_values, **options):
        method, template = route.split()
        path = re.sub(r"\{\w+\}", "{}", template).format(*path_values)
        initial_query_count = self._get_query_count()
        started_at = time.perf_counter()
        response = await self.client.request(method, path, **options)
        self.calls[route] = Call(
            method=method,
            path=path,
            options=options,
            response_text=response.text,
            milliseconds=(time.perf_counter() - started_at) * 1000,
            query_count=self._get_query_count() - initial_query_count,
        )
        assert response.is_success, f"{route}: status={response.status_code} body={response.text}"
        is_json = response.content and "json" in response.headers["content-type"]
        return response.json() if is_json else None

    async def call_route(self, route, *records, **body):
        """Send `body` as JSON. The ids of `records` fill the path's parameters."""
        record_ids = [record["id"] for record in records]
        return await self.send_request(route, *record_ids, json=body or None)

    async def create_record(self, route, *records, **body):
        return await self.call_route(route, *records, clientId=str(uuid4()), **body)

    async def call_read_routes(self, routes=ROUTES):
        for route in routes:
            # The link's token is single-use, so the import scenario calls that route itself.
            if route.startswith("GET ") and route != "GET /imports/upload/link":
                path_values = [self.parameters[name] for name in re.findall(r"\{(\w+)\}", route)]
                await self.send_request(route, *path_values, params=self._build_query(route))

    def _build_query(self, route):
        return {
            parameter["name"]: self.parameters[parameter["name"]]
            for parameter in get_operation(route).get("parameters", [])
            if parameter["in"] == "query"
            and (parameter["required"] or parameter["name"] in USUAL_PARAMETERS)
        }
