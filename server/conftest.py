import hypothesis
import pytest

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def allow_unlimited_http_requests(settings):
    settings.SECURE_SSL_REDIRECT = False
    settings.RATE_LIMIT = ""
