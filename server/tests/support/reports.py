import csv
import io

from tests.support.cash import close_cash_session, open_cash_session
from tests.support.clock import set_clock
from tests.support.http import get_json
from tests.support.sales import create_sale
from tests.support.scales import send_tickets

MARCH = {"from": "2026-03-01", "to": "2026-03-31"}


def build_range(from_date, to_date=None):
    return {"from": from_date, "to": to_date or from_date}


async def get_report(client, name, dates=MARCH, **params):
    return await get_json(client, f"/reports/{name}", **dates, **params)


def pick_fields(rows, *names):
    return [tuple(row[name] for name in names) for row in rows]


async def get_export_text(client, name, dates=MARCH, *, language="en", **params):
    response = await client.get(
        f"/exports/{name}", params={**dates, **params}, headers={"Accept-Language": language}
    )
    assert response.is_success, f"status={response.status_code} body={response.text}"
    return response.content.decode()


async def get_export_rows(client, name, dates=MARCH, **params):
    """Return the English export's rows as dictionaries keyed by heading."""
    text = await get_export_text(client, name, dates, **params)
    return list(csv.DictReader(io.StringIO(text.removeprefix("\ufeff"))))


async def create_sale_at(client, instant, **options):
    with set_clock(instant):
        return await create_sale(client, **options)


async def record_scale_session(client, *, store, start, end, records, card_amount):
    """Open a till, receive scale `records` and close it, declaring `card_amount` paid by card."""
    with set_clock(start):
        session = await open_cash_session(client, store=store)
    with set_clock(end):
        await send_tickets(client, *records)
        return await close_cash_session(
            client, session=session, counted="60.00", scaleCardAmount=card_amount
        )
