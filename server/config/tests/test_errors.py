import pytest

pytestmark = pytest.mark.django_db


def get_error(response):
    body = response.json()
    assert set(body) == {"code", "message"}
    return response.status_code, body["code"]


@pytest.mark.parametrize("debug", [False, True])
@pytest.mark.parametrize("path", ["/", "/admin", "/directory.json/"])
def test_an_unknown_path_answers_404(client, settings, debug, path):
    settings.DEBUG = debug

    assert get_error(client.get(path)) == (404, "unknown_path")


@pytest.mark.parametrize("path", ["/directory.json", "/geocode", "/route", "/health"])
def test_a_post_answers_405(client, path):
    assert get_error(client.post(path)) == (405, "method_not_allowed")


def test_an_unknown_host_answers_400(client, settings):
    settings.ALLOWED_HOSTS = ["api.example.org"]

    assert get_error(client.get("/health")) == (400, "bad_request")


def test_an_unexpected_exception_answers_an_uncached_500(client, settings):
    settings.ROUTING_TILES_DIRECTORY.mkdir()
    (settings.ROUTING_TILES_DIRECTORY / "manifest.json").mkdir()

    response = client.get("/route?from=4.6,-74.08&to=4.61,-74.08&mode=walk")

    assert get_error(response) == (500, "internal_error")
    assert response["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("query", "expected_message"),
    [
        ("", "Parameter 'q': This field is required."),
        ("q=suba&q=bosa", "Parameter 'q': Must not be repeated."),
        ("q=" + "a" * 201, "Parameter 'q': Must not exceed 200 characters."),
        ("q=suba%00", "Parameter 'q': Null characters are not allowed."),
        ("a=1&" * 1001, "The query has too many parameters."),
    ],
    ids=["missing", "repeated", "over-long", "NUL", "too many"],
)
def test_an_invalid_query_answers_400_with_the_cause(client, query, expected_message):
    response = client.get(f"/geocode?{query}")

    assert response.status_code == 400
    assert response.json() == {"code": "invalid_parameter", "message": expected_message}
