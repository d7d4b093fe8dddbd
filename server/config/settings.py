"""Settings from the environment or `server/.env`. The defaults are those of production."""

import re
from pathlib import Path

import environ
from django.core.exceptions import ImproperlyConfigured
from django.core.management.utils import get_random_secret_key

BASE_DIR = Path(__file__).resolve().parent.parent

env = environ.Env()
env.read_env(BASE_DIR / ".env")

DEBUG = env.bool("DJANGO_DEBUG", default=False)
# The server signs nothing (no sessions, cookies or tokens), so the key need not be stable.
SECRET_KEY = get_random_secret_key()
# In development, a phone reaches the server by its LAN address.
default_hosts = ["*"] if DEBUG else ["localhost", "127.0.0.1"]
ALLOWED_HOSTS = [host.strip() for host in env.list("DJANGO_ALLOWED_HOSTS", default=default_hosts)]

CONTENT_DIRECTORY = BASE_DIR / "content"
# How long a worker may serve the previous directory after an import.
DIRECTORY_POLL_INTERVAL_S = 1
# A relative path starts at server/, because the import and gunicorn run in different directories.
ROUTING_TILES_DIRECTORY: Path = BASE_DIR / (
    env.str("ROUTING_TILES_DIRECTORY", default="") or "var/tiles"
)
# Requests to /geocode and /route per client address and worker process. Empty disables the limit.
RATE_LIMIT: str = env.str("RATE_LIMIT", default="" if DEBUG else "600/minute")
if RATE_LIMIT and not re.fullmatch(r"\d+/(second|minute|hour|day)", RATE_LIMIT):
    raise ImproperlyConfigured(f"RATE_LIMIT is {RATE_LIMIT!r}; expected a form such as 600/minute.")
# Reverse proxies in front of gunicorn, each of which appends to X-Forwarded-For.
TRUSTED_PROXY_COUNT: int = env.int("TRUSTED_PROXY_COUNT", default=1)

INSTALLED_APPS = [
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "directory",
    "geocoding",
    "routing",
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
APPEND_SLASH = False

DATABASE_URL: str = env.str(
    "DATABASE_URL", default="postgres://postgres:postgres@localhost:5432/albor"
)
DATABASES = {"default": env.db_url_config(DATABASE_URL)}
if DATABASES["default"].get("ENGINE") != "django.db.backends.postgresql":
    raise ImproperlyConfigured("DATABASE_URL must be postgres://USER:PASSWORD@HOST:PORT/NAME.")
# The development server starts a thread per request, so it cannot reuse connections.
DATABASES["default"].setdefault("CONN_MAX_AGE", 0 if DEBUG else 600)
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {}).setdefault("connect_timeout", 5)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# In the worker's memory, so that the rate limit's counters never reach a disk.
CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "OPTIONS": {"MAX_ENTRIES": 10_000},
    }
}

TIME_ZONE = "America/Bogota"
USE_I18N = False

SECURE_SSL_REDIRECT = env.bool("DJANGO_SECURE_SSL_REDIRECT", default=not DEBUG)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
# security.W003 asks for CSRF middleware. The API is read-only and uses no cookies.
SILENCED_SYSTEM_CHECKS = ["security.W003"]

if DEBUG:
    # The browser preview is served from another port.
    INSTALLED_APPS.append("corsheaders")
    MIDDLEWARE.insert(0, "corsheaders.middleware.CorsMiddleware")
    CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"]
    CORS_ALLOW_HEADERS = ["accept", "cache-control", "if-none-match"]
    CORS_EXPOSE_HEADERS = ["ETag"]

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": [],
    "DEFAULT_PERMISSION_CLASSES": [],
    "DEFAULT_PARSER_CLASSES": [],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "config.errors.handle_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Albor API",
    "DESCRIPTION": "Directory, geocoding and routing for the Albor app.",
    "VERSION": "1.0.0",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "Day": "directory.hours.periods.ALL_DAYS",
        "Mode": ["walk", "drive", "transit"],
        "ProtectionScope": "directory.serializers.PROTECTION_SCOPES",
        "Purpose": "directory.fields.PURPOSES",
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": "config.log_redaction.RedactingFormatter"}},
    "handlers": {
        "stderr": {"class": "logging.StreamHandler", "formatter": "redacting"},
        "null": {"class": "logging.NullHandler"},
    },
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "INFO"},
        # A 4xx warning quotes the path, which is arbitrary client input.
        "django.request": {"level": "ERROR"},
        # These quote request headers and the request line, query string included.
        "django.security": {"handlers": ["null"], "propagate": False},
        "django.server": {"handlers": ["null"], "propagate": False},
    },
}
