from datetime import date

from django.utils import timezone


def test_reports_that_nothing_is_imported(db, client):
    assert client.get("/health").json() == {
        "database": True,
        "directory": False,
        "geocoder": {"areas": False, "addresses": False},
        "routing": {"walk": False, "drive": False, "transit": False, "transitExpiresOn": None},
    }


def test_a_content_import_enables_the_directory_and_the_areas(client, committed_content):
    health = client.get("/health").json()

    assert health["directory"] is True
    assert health["geocoder"] == {"areas": True, "addresses": False}


def test_a_geodata_import_enables_every_routing_mode(client, committed_geodata):
    routing = client.get("/health").json()["routing"]

    assert date.fromisoformat(routing.pop("transitExpiresOn")) > timezone.localdate()
    assert routing == {"walk": True, "drive": True, "transit": True}


def test_only_the_health_check_is_served_without_tls(db, client, settings):
    settings.SECURE_SSL_REDIRECT = True

    assert client.get("/health").status_code == 200
    assert client.get("/directory.json").status_code == 301
