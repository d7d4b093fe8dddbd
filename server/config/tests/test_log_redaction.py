import logging
import sys

from config.log_redaction import GunicornRequestFilter, RedactingFormatter


def test_an_exception_is_logged_with_its_stack_but_not_its_message():
    coordinate = "4.60213,-74.08213"
    try:
        float(coordinate)
    except ValueError:
        output = RedactingFormatter().format(logging.makeLogRecord({"exc_info": sys.exc_info()}))

    assert "float(coordinate)" in output
    assert output.endswith("builtins.ValueError")
    assert coordinate not in output


def test_a_gunicorn_error_is_logged_without_the_request_line():
    record = logging.makeLogRecord(
        {"msg": "Error handling request %s", "args": ("/geocode?q=Suba",)}
    )

    GunicornRequestFilter().filter(record)

    assert record.getMessage() == "Error handling request"
