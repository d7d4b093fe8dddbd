import hypothesis
import pytest
from django.core.cache import cache

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def allow_unlimited_http_requests(settings):
    settings.SECURE_SSL_REDIRECT = False
    settings.RATE_LIMIT = ""


@pytest.fixture(autouse=True)
def serve_imports_immediately(settings):
    settings.DIRECTORY_POLL_INTERVAL_S = 0


@pytest.fixture(autouse=True)
def clear_cache():
    cache.clear()
