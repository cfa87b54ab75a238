import hashlib
import unicodedata


def normalize_search_text(text: str) -> str:
    """Remove case and accents, so that "jamon" matches "Jamón"."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    if decomposed.isascii():
        return decomposed
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def hash_text(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()
