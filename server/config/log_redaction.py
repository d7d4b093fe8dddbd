"""Keeps typed addresses, coordinates and client addresses out of the logs."""

import logging
import traceback
from types import TracebackType

type ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack but not its message, which may quote request values."""

    def __init__(self) -> None:
        super().__init__("%(asctime)s %(levelname)s %(name)s: %(message)s")

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        exception_type, _, stack = exception_info
        if exception_type is None:
            return ""
        frames = "".join(traceback.format_tb(stack))
        return f"{frames}{exception_type.__module__}.{exception_type.__qualname__}"


class GunicornRequestFilter(logging.Filter):
    """Cuts the client address and the request line from gunicorn's error messages."""

    MESSAGE_PREFIXES = ("Invalid request", "Error handling request")

    def filter(self, record: logging.LogRecord) -> bool:
        for prefix in self.MESSAGE_PREFIXES:
            if record.getMessage().startswith(prefix):
                record.msg, record.args = prefix, ()
        return True
