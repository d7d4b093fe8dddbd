import pytest

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def allow_one_request(settings, allow_unlimited_http_requests):
    settings.RATE_LIMIT = "1/hour"
    set_proxy_count(settings, 1)


def set_proxy_count(settings, proxy_count):
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": proxy_count}


def send_request(client, forwarded_for="192.0.2.1", path="/geocode"):
    return client.get(path, headers={"X-Forwarded-For": forwarded_for})


@pytest.mark.parametrize("path", ["/geocode", "/route"])
def test_a_request_over_the_limit_answers_429(client, path):
    send_request(client, path=path)

    response = send_request(client, path=path)

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
    assert int(response["Retry-After"]) > 0


def test_a_throttled_response_is_not_cacheable(client):
    send_request(client)

    response = send_request(client)

    assert (response.status_code, response["Cache-Control"]) == (429, "no-store")


def test_clients_behind_one_proxy_are_counted_separately(client):
    send_request(client, "192.0.2.1")

    assert send_request(client, "192.0.2.2").status_code != 429


def test_only_the_address_that_the_proxy_appended_counts(client):
    send_request(client, "198.51.100.1, 192.0.2.1")

    assert send_request(client, "198.51.100.2, 192.0.2.1").status_code == 429


def test_the_forwarded_address_is_ignored_without_a_proxy(client, settings):
    set_proxy_count(settings, 0)
    send_request(client, "192.0.2.1")

    assert send_request(client, "192.0.2.2").status_code == 429


@pytest.mark.parametrize("path", ["/directory.json", "/health"])
def test_other_endpoints_have_no_limit(client, path):
    send_request(client, path=path)

    assert send_request(client, path=path).status_code != 429


def test_an_empty_rate_limit_disables_it(client, settings):
    settings.RATE_LIMIT = ""
    send_request(client)

    assert send_request(client).status_code != 429
