"""Invite, reset and recovery codes. Their canonical form is `ABCD-2345`."""

import re
import secrets
from datetime import timedelta

# Omits 0, O, 1, I and L, which are easily confused.
ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8
CODE_LIFETIME = timedelta(days=7)
# A recovery code never expires, so it is longer.
RECOVERY_CODE_LENGTH = 16


def generate_code(length: int = CODE_LENGTH) -> str:
    return normalize_code("".join(secrets.choice(ALPHABET) for _ in range(length)))


def normalize_code(text: str) -> str:
    """Return the canonical form of `text`, whatever its case and separators."""
    characters = re.sub(r"[^A-Z0-9]", "", text.upper())
    return "-".join(re.findall(r".{1,4}", characters))
