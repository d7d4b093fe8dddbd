import shutil

import pytest
from django.core.management import call_command

from geocoding.status import get_geocoder_status
from routing.importing.work_directory import lock_work_directory
from routing.status import get_routing_status

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def source_directory(monkeypatch, geodata_directory, tmp_path):
    directory = shutil.copytree(geodata_directory, tmp_path / "geodata")
    monkeypatch.setenv("GEODATA_DIRECTORY", str(directory))
    return directory


def test_imports_the_files_in_the_directory():
    call_command("import_missing_geodata")

    assert get_geocoder_status().addresses_ready
    assert get_routing_status().transit_ready


def test_skips_imported_geodata(run_import, capsys):
    run_import()

    call_command("import_missing_geodata")

    assert capsys.readouterr().out == "Geodata is already imported.\n"


def test_skips_the_import_without_the_variable(monkeypatch, capsys):
    monkeypatch.delenv("GEODATA_DIRECTORY")

    call_command("import_missing_geodata")

    assert capsys.readouterr().out == "Geodata import skipped: GEODATA_DIRECTORY is not set.\n"


def test_skips_the_import_without_both_files(source_directory, capsys):
    (source_directory / "city.osm.pbf").unlink()

    call_command("import_missing_geodata")

    assert "must hold one .osm.pbf and one .zip file" in capsys.readouterr().out


def test_skips_the_import_during_another_import(capsys):
    with lock_work_directory():
        call_command("import_missing_geodata")

    assert capsys.readouterr().out == "Geodata import skipped: another import is running.\n"


@pytest.mark.parametrize(("option", "file_name"), [("osm", "city.osm.pbf"), ("gtfs", "city.zip")])
def test_prints_a_failure_without_raising(source_directory, capsys, option, file_name):
    (source_directory / file_name).write_bytes(b"corrupt")

    call_command("import_missing_geodata")

    assert f"failed: The --{option} file is not" in capsys.readouterr().err
