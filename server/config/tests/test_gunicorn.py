"""Tests against the production server, in its own process."""

import socket

import pytest

from benchmarks.database import simulate_database_outage
from benchmarks.server import HOST, fetch_response, run_gunicorn

CLIENT_ADDRESS = "192.0.2.77"
GEOCODE_PATH = "/geocode?q=Tunjuelito"
ROUTE_PATH = "/route?from=4.60213,-74.08213&to=4.60917,-74.08517&mode=walk"
PRIVATE_VALUES = [
    CLIENT_ADDRESS,
    HOST,
    "Tunjuelito",
    "4.60213",
    "74.08213",
    "4.60917",
    "q=",
    "mode=walk",
]


def fetch_status(server, path, **headers):
    with server.open_connection() as client:
        status, _ = fetch_response(client, path, {"X-Forwarded-For": CLIENT_ADDRESS, **headers})
    return status


def send_request_line(server, request_line):
    with socket.create_connection((HOST, server.port)) as client:
        client.sendall(f"{request_line}\r\n\r\n".encode())
        return client.recv(1024)


def list_logged_private_values(log_path):
    lines = [line for line in log_path.read_text().splitlines() if "Listening at" not in line]
    return [value for value in PRIVATE_VALUES if any(value in line for line in lines)]


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "gunicorn.log"


@pytest.fixture
def server(committed_content, log_path):
    with log_path.open("wb") as log_file, run_gunicorn(log_file=log_file) as server:
        yield server


def test_logs_no_private_values_after_successful_requests(committed_geodata, server, log_path):
    assert fetch_status(server, GEOCODE_PATH) == 200
    assert fetch_status(server, ROUTE_PATH) == 200

    assert list_logged_private_values(log_path) == []


def test_logs_no_private_values_after_rejected_requests(server, log_path):
    assert fetch_status(server, f"{ROUTE_PATH}&mode=drive") == 400
    assert fetch_status(server, "/geocode/Tunjuelito") == 404
    assert fetch_status(server, GEOCODE_PATH, Host=CLIENT_ADDRESS) == 400

    assert list_logged_private_values(log_path) == []


def test_logs_no_private_values_after_malformed_http(server, log_path):
    assert b" 400 " in send_request_line(server, f"GET {GEOCODE_PATH}")

    assert "Invalid request" in log_path.read_text()
    assert list_logged_private_values(log_path) == []


def test_logs_no_private_values_after_an_exception(server, log_path, settings):
    (settings.ROUTING_TILES_DIRECTORY / "manifest.json").mkdir(parents=True)

    assert fetch_status(server, ROUTE_PATH) == 500

    assert "IsADirectoryError" in log_path.read_text()
    assert list_logged_private_values(log_path) == []


def test_logs_no_private_values_during_a_database_outage(server, log_path):
    with simulate_database_outage():
        assert fetch_status(server, GEOCODE_PATH) == 503

    assert list_logged_private_values(log_path) == []


def test_recovers_from_a_database_outage(server):
    with simulate_database_outage():
        assert fetch_status(server, "/health") == 503

    assert fetch_status(server, "/health") == 200


def test_replaces_a_connection_that_was_terminated_while_idle(server):
    with simulate_database_outage():
        pass

    assert fetch_status(server, "/health") == 200
