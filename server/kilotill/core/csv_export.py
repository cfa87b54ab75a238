"""The conventions of exported CSV files, which an import of such a file must undo."""

# A spreadsheet would run a cell that starts with one of these, unless `TEXT_MARKER` precedes it.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
TEXT_MARKER = "'"
