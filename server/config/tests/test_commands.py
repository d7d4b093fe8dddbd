"""Runs manage.py in a new process, which reads its settings from the environment."""

import json
import os
import socket
import subprocess
import sys

import pytest
from django.conf import settings
from django.db import connection
from psycopg import sql

from benchmarks.database import get_database_url
from config.database import connect_to_maintenance_database


def run_manage(*arguments, **environment):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env=os.environ | environment,
        capture_output=True,
        encoding="utf-8",
    )


@pytest.fixture
def unreachable_database_url():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        yield f"postgres://albor:secret@127.0.0.1:{closed_socket.getsockname()[1]}/albor"


@pytest.fixture
def missing_database_url(db):
    name = f"{connection.settings_dict['NAME']}_missing"
    yield get_database_url(name)
    with connect_to_maintenance_database() as server:
        server.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name)))


def test_production_settings_pass_the_deployment_check():
    result = run_manage("check", "--deploy", "--fail-level=WARNING", DJANGO_DEBUG="false")

    assert result.returncode == 0, result.stderr


def test_an_invalid_rate_limit_fails_at_startup():
    result = run_manage("check", RATE_LIMIT="600")

    assert result.returncode == 1
    assert "RATE_LIMIT is '600'" in result.stderr


def test_allowed_hosts_may_have_spaces_after_commas():
    result = run_manage("diffsettings", DJANGO_ALLOWED_HOSTS="api.example.org, localhost")

    assert "ALLOWED_HOSTS = ['api.example.org', 'localhost']" in result.stdout


def test_a_relative_tiles_directory_starts_at_the_server_directory():
    result = run_manage("diffsettings", ROUTING_TILES_DIRECTORY="tiles")

    assert f"ROUTING_TILES_DIRECTORY = {settings.BASE_DIR / 'tiles'!r}" in result.stdout


def test_prepare_database_creates_migrates_and_imports(missing_database_url):
    result = run_manage("prepare_database", DATABASE_URL=missing_database_url)

    assert result.returncode == 0, result.stderr
    assert "Published version" in result.stdout


@pytest.mark.parametrize(
    "command",
    [
        "prepare_database",
        "import_content content",
        "import_geodata --osm city.osm.pbf --gtfs city.zip",
        "check_institution_addresses",
    ],
)
def test_an_unreachable_database_gives_a_one_line_error(unreachable_database_url, command):
    result = run_manage(*command.split(), DATABASE_URL=unreachable_database_url)

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "DATABASE_URL" in line


def test_a_database_error_omits_the_password(unreachable_database_url):
    result = run_manage("prepare_database", DATABASE_URL=unreachable_database_url)

    assert result.returncode == 1
    assert "secret" not in result.stderr


def test_a_dry_run_needs_no_database(unreachable_database_url):
    result = run_manage(
        "import_content", "content", "--dry-run", DATABASE_URL=unreachable_database_url
    )

    assert result.returncode == 0, result.stderr
    assert json.loads(result.stdout)["helplines"][0]["phone"] == "123"


def test_a_dry_run_prints_utf8_in_any_locale(unreachable_database_url):
    result = run_manage(
        "import_content",
        "content",
        "--dry-run",
        DATABASE_URL=unreachable_database_url,
        PYTHONIOENCODING="ascii",
    )

    assert "Línea Púrpura" in result.stdout
