"""Production server. Run `gunicorn` in this directory, behind a proxy that terminates TLS."""

import os

wsgi_app = "config.wsgi:application"
bind = "127.0.0.1:8000"

# Each worker loads its own routing engine, so memory limits the worker count.
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Threads keep /directory.json and /geocode responsive while a route is computed.
worker_class = "gthread"
threads = 8
# The maximum, so that an over-long parameter reaches the view, whose 400 names it.
limit_request_line = 8190
control_socket_disable = True

logconfig_dict = {
    "formatters": {"redacting": {"()": "config.log_redaction.RedactingFormatter"}},
    "filters": {"requests": {"()": "config.log_redaction.GunicornRequestFilter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "gunicorn.error": {"filters": ["requests"], "propagate": True},
        # An access log would hold client addresses and query strings.
        "gunicorn.access": {"level": "CRITICAL", "propagate": False},
    },
}
