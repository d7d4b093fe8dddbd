import json
from datetime import UTC, datetime

import pytest
from django.core.management import CommandError
from django.db import DatabaseError, connection

from directory.models import Publication
from directory.tests.sample_content import AREA_ROW, run_command, write_csv, write_institutions
from geocoding.models import Area

pytestmark = pytest.mark.django_db


def fetch_directory(client):
    return client.get("/directory.json").json()


def import_institutions(content_directory, overrides, *options):
    write_institutions(content_directory, *overrides)
    return run_command("import_content", content_directory, *options)


def test_a_corrected_phone_number_is_served(client, content_directory, published_directory):
    import_institutions(content_directory, [{"phone": "601 380 8331"}])

    assert fetch_directory(client)["institutions"][0]["phone"] == "6013808331"


def test_a_correction_is_newer_even_if_the_clock_lags(
    client, content_directory, published_directory
):
    Publication.objects.update(updated_at=datetime(2099, 1, 1, tzinfo=UTC))

    import_institutions(content_directory, [{"phone": "123"}])

    assert fetch_directory(client)["updatedAt"] == "2099-01-01T00:00:01Z"


def test_reordered_rows_keep_the_version_and_the_update_time(client, content_directory):
    import_institutions(content_directory, [{"id": "bosa"}, {"id": "suba"}])
    expected = fetch_directory(client)

    import_institutions(content_directory, [{"id": "suba"}, {"id": "bosa"}])

    assert fetch_directory(client) == expected


def test_prints_what_was_added_changed_and_removed(content_directory):
    import_institutions(content_directory, [{}] * 5)

    output = import_institutions(content_directory, [{"phone": "123"}, {}, {}, {}, {"id": "usme"}])

    assert output.splitlines()[:4] == [
        "institutions: 1 added, 1 changed, 1 removed",
        "  added usme",
        "  changed comisaria-1: phone",
        "  removed comisaria-5",
    ]


def test_prints_the_target_database(content_directory):
    output = run_command("import_content", content_directory)

    assert f"to database {connection.settings_dict['NAME']} on " in output


def test_an_unmigrated_database_gives_an_error_that_names_the_command(content_directory):
    with connection.schema_editor() as schema_editor:
        schema_editor.delete_model(Publication)

    with pytest.raises(CommandError, match="Run the migrate command"):
        run_command("import_content", content_directory)


def test_an_invalid_file_leaves_the_directory_unchanged(
    client, content_directory, published_directory
):
    with pytest.raises(CommandError, match="row 3, column phone"):
        import_institutions(content_directory, [{"name": "Nueva"}, {"phone": "1"}])

    assert fetch_directory(client) == published_directory


def test_refuses_to_remove_over_a_fifth_of_the_institutions(client, content_directory):
    import_institutions(content_directory, [{}] * 9)

    with pytest.raises(CommandError, match=r"removes 2 of 9 institutions.*--allow-removals"):
        import_institutions(content_directory, [{}] * 7)

    assert len(fetch_directory(client)["institutions"]) == 9


def test_allow_removals_permits_a_large_removal(client, content_directory):
    import_institutions(content_directory, [{}] * 9)

    import_institutions(content_directory, [{}], "--allow-removals")

    assert len(fetch_directory(client)["institutions"]) == 1


def test_refuses_a_directory_larger_than_the_app_accepts(content_directory):
    category = {"id": "comisaria_familia", "services": "a" * 100_000, "services_en": "a"}
    write_csv(content_directory / "categories.csv", [category])

    with pytest.raises(CommandError, match=r"resulting JSON.*limit is 5 MB"):
        import_institutions(content_directory, [{}] * 50)


def test_publishes_neighborhoods(content_directory):
    write_csv(content_directory / "neighborhoods.csv", [AREA_ROW])

    run_command("import_content", content_directory)

    assert list(Area.objects.values_list("name", "lat")) == [("Tunjuelito", 4.59)]


def test_an_invalid_neighborhood_publishes_nothing(content_directory):
    write_csv(content_directory / "neighborhoods.csv", [AREA_ROW | {"lat": "6.2"}])

    with pytest.raises(CommandError, match=r"neighborhoods\.csv, row 2, column lat"):
        run_command("import_content", content_directory)

    assert not Publication.objects.exists()


def test_a_failed_neighborhood_write_rolls_the_directory_back(content_directory, monkeypatch):
    def raise_database_error(areas):
        raise DatabaseError("No space left on device")

    monkeypatch.setattr(Area.objects, "bulk_create", raise_database_error)
    write_csv(content_directory / "neighborhoods.csv", [AREA_ROW])

    with pytest.raises(CommandError, match="No space left"):
        run_command("import_content", content_directory)

    assert not Publication.objects.exists()


def test_a_dry_run_prints_only_json_to_stdout(content_directory):
    output = run_command("import_content", content_directory, "--dry-run")

    assert json.loads(output)["institutions"][0]["id"] == "comisaria-1"


def test_a_dry_run_publishes_nothing(content_directory):
    run_command("import_content", content_directory, "--dry-run")

    assert not Publication.objects.exists()


def test_a_dry_run_uses_the_newest_source_date_as_its_update_time(content_directory):
    output = import_institutions(content_directory, [{"source_date": "2039-03"}], "--dry-run")

    assert json.loads(output)["updatedAt"] == "2039-03-01T00:00:00Z"


def test_a_dry_run_prints_the_changes_to_stderr(content_directory, published_directory, capsys):
    import_institutions(content_directory, [{"phone": "123"}], "--dry-run")

    assert "changed comisaria-1: phone" in capsys.readouterr().err
