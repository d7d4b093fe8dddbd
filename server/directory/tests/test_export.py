import json
import re

import pytest
from django.core.management import CommandError

from directory.tests.sample_content import run_command, write_institutions

EARLIER_TIME = "2020-01-01T00:00:00Z"


@pytest.fixture
def exported_path(settings, content_directory, tmp_path):
    """A file exported at `EARLIER_TIME`."""
    settings.CONTENT_DIRECTORY = content_directory
    path = tmp_path / "directory.json"
    run_command("export_directory", path)
    path.write_bytes(re.sub(rb'(?<="updatedAt":")[^"]+', EARLIER_TIME.encode(), path.read_bytes()))
    return path


def read_update_time(path):
    return json.loads(path.read_bytes())["updatedAt"]


def test_unchanged_content_keeps_the_update_time(exported_path):
    run_command("export_directory", exported_path)

    assert read_update_time(exported_path) == EARLIER_TIME


def test_changed_content_gets_a_newer_update_time(exported_path, content_directory):
    write_institutions(content_directory, {"phone": "123"})

    run_command("export_directory", exported_path)

    assert read_update_time(exported_path) > EARLIER_TIME


def test_check_ignores_the_update_time(exported_path):
    assert "is up to date" in run_command("export_directory", exported_path, "--check")


def test_check_fails_for_an_outdated_file_and_writes_nothing(exported_path, content_directory):
    write_institutions(content_directory, {"phone": "123"})

    with pytest.raises(CommandError, match="is outdated"):
        run_command("export_directory", exported_path, "--check")

    assert read_update_time(exported_path) == EARLIER_TIME
