"""Log lines that carry the id of their request. Bodies and headers are never logged."""

import logging

from asgi_correlation_id import CorrelationIdFilter

LOG_FORMAT = "%(asctime)s %(levelname)s [%(correlation_id)s] %(name)s: %(message)s"


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(CorrelationIdFilter(default_value="-"))
    handler.setFormatter(logging.Formatter(LOG_FORMAT))
    logging.getLogger("kilotill").handlers = [handler]
    for name in ["uvicorn", "uvicorn.access"]:
        # A logger without handlers was switched off on uvicorn's command line.
        if logging.getLogger(name).handlers:
            logging.getLogger(name).handlers = [handler]
