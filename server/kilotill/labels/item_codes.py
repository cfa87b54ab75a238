"""The code that labels carry for an item without a barcode.

It is "9" followed by the first 48 bits of the item's id as 15 decimal digits. No GTIN has 16
digits, so it cannot equal a manufacturer's code. `src/utils/barcodes.js` generates it.
"""

import re
from uuid import UUID

ITEM_CODE_PATTERN = re.compile(r"9([0-9]{15})")
ENCODED_BIT_COUNT = 48
OMITTED_BIT_COUNT = 128 - ENCODED_BIT_COUNT


def parse_item_code(code: str) -> tuple[UUID, UUID] | None:
    """Return the inclusive range of the ids that generate `code`, or None for another code."""
    match = ITEM_CODE_PATTERN.fullmatch(code)
    if not match or int(match[1]).bit_length() > ENCODED_BIT_COUNT:
        return None
    first_id = int(match[1]) << OMITTED_BIT_COUNT
    return UUID(int=first_id), UUID(int=first_id + 2**OMITTED_BIT_COUNT - 1)
