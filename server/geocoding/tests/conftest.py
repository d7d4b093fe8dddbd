import pytest
from django.db import transaction

from geocoding.areas import replace_areas
from geocoding.importer import import_geocoder_data
from geocoding.tests.synthetic_streets import write_city
from routing.tests.synthetic_city import get_corner, write_gtfs_feed

AREAS = [
    ("Kennedy", "locality", "Kennedy", -18, 22),
    ("Usaquén", "locality", "Usaquén", 28, 8),
    ("Ciudad Bolívar", "locality", "Ciudad Bolívar", -60, 20),
    ("Patio Bonito", "cadastral_sector", "Kennedy", -19, 24),
    ("La Esperanza", "cadastral_sector", "Sumapaz", -500, 20),
    ("La Esperanza", "cadastral_sector", "Usaquén", 25, 8),
    ("La Esperanza", "legalized_barrio", "Kennedy", -16, 20),
    ("Veinte de Julio", "cadastral_sector", "San Cristóbal", -20, 3),
    ("Ciudadela el Recreo", "cadastral_sector", "Bosa", -70, 45),
    ("Hospital San Carlos", "cadastral_sector", "Rafael Uribe Uribe", -30, 12),
    ("La Cabrera", "cadastral_sector", "Chapinero", 29, 9),
]


@pytest.fixture
def areas(db):
    replace_areas(
        {"name": name, "kind": kind, "locality": locality, **get_corner(calle, carrera)._asdict()}
        for name, kind, locality, calle, carrera in AREAS
    )


@pytest.fixture(scope="module")
def module_city(django_db_setup, django_db_blocker, tmp_path_factory):
    """Imports the city once for a module, in a transaction that is rolled back afterwards."""
    directory = tmp_path_factory.mktemp("city")
    osm_path = write_city(directory / "city.osm.pbf")
    gtfs_path = write_gtfs_feed(directory / "gtfs.zip")
    with django_db_blocker.unblock(), transaction.atomic():
        import_geocoder_data(osm_path, gtfs_path, report_progress=lambda message: None)
        yield
        transaction.set_rollback(True)


@pytest.fixture
def city(module_city, areas):
    """Streets, stations and areas."""
