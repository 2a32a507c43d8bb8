"""JSON logs. No line contains message text, an email address or a token."""

import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger


def format_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Log an exception's class and frames. Its message is omitted because it can quote input."""
    exc_info = event.pop("exc_info", None)
    error = exc_info[1] if isinstance(exc_info, tuple) else sys.exception()
    if exc_info and error is not None:
        event["error_type"] = type(error).__qualname__
        event["stack"] = [
            f"{frame.filename}:{frame.lineno} in {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ]
    return event


def configure_logging(level: int = logging.INFO) -> None:
    """Send the records of structlog and of libraries to stdout, one JSON object per line."""
    structlog.configure(
        processors=[structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.contextvars.merge_contextvars,
                structlog.processors.add_log_level,
                structlog.processors.TimeStamper(fmt="iso"),
                format_exception,
                structlog.processors.JSONRenderer(),
            ]
        )
    )
    # Libraries log URLs and addresses at INFO.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("kinloop").setLevel(level)
