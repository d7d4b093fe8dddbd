"""Checks openapi.yaml against the code, and the running server against openapi.yaml."""

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.core.management import call_command
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
)

from benchmarks.server import run_gunicorn

OPENAPI_PATH = settings.BASE_DIR / "openapi.yaml"
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
TRIP = {"from": "4.602,-74.085", "to": "4.629,-74.085"}
# Generated values almost never name a location, so these cover the 200 responses.
SUCCESSFUL_QUERIES = [
    ("/geocode", {"q": "San José"}),
    ("/geocode", {"q": "Calle 5 # 2-30"}),
    *(("/route", TRIP | {"mode": mode}) for mode in ("walk", "drive", "transit")),
]


@pytest.fixture
def server(committed_content, committed_geodata):
    with run_gunicorn() as server:
        yield server


def test_the_committed_file_matches_the_code(tmp_path):
    generated_path = tmp_path / "openapi.yaml"

    call_command("spectacular", "--validate", "--fail-on-warn", "--file", generated_path)

    assert generated_path.read_text("utf-8") == OPENAPI_PATH.read_text("utf-8")


# The server is read-only, so the examples can share the fixture.
@hypothesis.settings(
    max_examples=200,
    phases=[hypothesis.Phase.generate],
    suppress_health_check=list(hypothesis.HealthCheck),
)
@hypothesis.given(
    case=SCHEMA.as_strategy()
    | SCHEMA["/geocode"].as_strategy(generation_mode=schemathesis.GenerationMode.NEGATIVE)
    | SCHEMA["/route"].as_strategy(generation_mode=schemathesis.GenerationMode.NEGATIVE)
)
def test_generated_requests_get_documented_responses(server, case):
    case.call_and_validate(base_url=server.base_url, checks=CHECKS)


def test_successful_responses_match_their_schemas(server):
    for path, query in SUCCESSFUL_QUERIES:
        case = SCHEMA[path]["GET"].Case(query=query)

        assert case.call_and_validate(base_url=server.base_url, checks=CHECKS).status_code == 200
