import logging
import traceback
from typing import Any

from pythonjsonlogger.json import JsonFormatter

# Django attaches the request with its query string, and Celery a task's arguments and exception.
UNSAFE_FIELDS = ("request", "data", "exc_info")


class RedactingJsonFormatter(JsonFormatter):
    """Writes one JSON object a line. An exception is logged as its type and stack.

    Its text is left out, because database and SMTP errors quote the values that caused them.
    """

    def add_fields(
        self, log_data: dict[str, Any], record: logging.LogRecord, message_dict: dict[str, Any]
    ) -> None:
        super().add_fields(log_data, record, message_dict)
        for name in UNSAFE_FIELDS:
            log_data.pop(name, None)
        exception = record.exc_info[1] if record.exc_info else None
        if exception is not None:
            type_name = type(exception).__name__
            log_data["message"] = record.getMessage().replace(repr(exception), type_name)
            log_data["exception"] = type_name
            log_data["stack"] = [
                f"{frame.filename}:{frame.lineno} in {frame.name}"
                for frame in traceback.extract_tb(exception.__traceback__)
            ]
