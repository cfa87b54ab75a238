from kilotill.core.database import open_transaction
from kilotill.reconciliation.service import find_discrepancies


async def list_discrepant_figures(engine, *records):
    """Return the names of the figures of `records` that differ from their own records."""
    record_ids = {record["id"] for record in records}
    async with open_transaction(engine) as db:
        discrepancies = await find_discrepancies(db)
    return [entry.figure for entry in discrepancies if str(entry.record_id) in record_ids]
