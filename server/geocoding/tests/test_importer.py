import pytest
from django.db import DataError

from geocoding.geocoder import geocode_address
from geocoding.importer import import_geocoder_data
from geocoding.status import GeocoderStatus, get_geocoder_status
from geocoding.tests.matches import measure_error_m
from geocoding.tests.synthetic_streets import create_street, write_city
from routing.tests.synthetic_city import (
    create_grid_ways,
    create_gtfs_tables,
    write_gtfs_feed,
    write_osm_file,
)

pytestmark = pytest.mark.django_db


def create_crossing(number):
    return [
        create_street(f"Calle {number}", [(number, number - 1), (number, number + 1)]),
        create_street(f"Carrera {number}", [(number - 1, number), (number + 1, number)]),
    ]


def create_tables_with_station(name):
    tables = create_gtfs_tables()
    tables["stops.txt"].append(["added_station", name, 4.6, -74.1, 1, ""])
    return tables


@pytest.fixture
def run_import(tmp_path):
    def import_ways(ways, gtfs_tables=None):
        osm_path = write_city(tmp_path / "city.osm.pbf", ways)
        import_geocoder_data(osm_path, write_gtfs_feed(tmp_path / "gtfs.zip", gtfs_tables), print)

    return import_ways


def test_nothing_is_ready_before_an_import():
    assert get_geocoder_status() == GeocoderStatus(areas_ready=False, addresses_ready=False)


def test_everything_is_ready_after_both_imports(run_import, areas):
    run_import(create_crossing(5))

    assert get_geocoder_status() == GeocoderStatus(areas_ready=True, addresses_ready=True)


def test_import_replaces_the_previous_streets(run_import):
    run_import(create_crossing(5))
    run_import(create_crossing(20))

    assert not geocode_address("calle 5 # 5-10")
    assert geocode_address("calle 20 # 20-10")


def test_failure_while_storing_keeps_the_previous_streets(run_import):
    run_import(create_crossing(5))

    with pytest.raises(DataError):
        run_import(create_crossing(20), create_tables_with_station("NUL \0 in the name"))

    assert geocode_address("calle 5 # 5-10")


def test_rejects_a_file_without_intersections(run_import):
    with pytest.raises(ValueError, match="no intersection"):
        run_import(create_crossing(5)[:1])


def test_rejects_a_file_without_the_perimeter(tmp_path):
    osm_path = write_osm_file(tmp_path / "city.osm.pbf", create_crossing(5))

    with pytest.raises(ValueError, match="admin_level=7"):
        import_geocoder_data(osm_path, write_gtfs_feed(tmp_path / "gtfs.zip"), print)


def test_prefers_the_duplicate_corner_that_is_consistent_with_its_neighbors(run_import):
    misplaced_street = create_street("Calle 10", [(5.5, 4), (5.5, 6)])
    run_import([misplaced_street, *create_grid_ways()])

    assert measure_error_m(geocode_address("calle 10 con 5")[0], 10, 5) < 1


def test_finds_a_station_without_its_sponsor_name(run_import):
    run_import(create_crossing(5), create_tables_with_station("Virrey - Patrocinador"))

    assert geocode_address("virrey")[0].label == "Estación Virrey - Patrocinador, TransMilenio"


def test_names_the_area_of_each_distant_crossing_of_the_same_streets(run_import, areas):
    distant_crossing = [
        create_street("Calle 25", [(-19, 23), (-19, 25)]),
        create_street("Carrera 25", [(-20, 24), (-18, 24)]),
    ]
    run_import([*create_crossing(25), *distant_crossing])

    assert {match.label for match in geocode_address("calle 25 con 25")} == {
        "Calle 25 con Carrera 25, cerca de La Cabrera",
        "Calle 25 con Carrera 25, cerca de Patio Bonito",
    }


def test_labels_a_shared_short_name_with_the_avenue_that_was_found(run_import):
    run_import(
        [
            create_street("Carrera 45", [(10, 45), (30, 45)], alt_name="Autopista Norte"),
            create_street("Calle 57 Sur", [(-57, 29), (-57, 31)], alt_name="Autopista Sur"),
            create_street("Carrera 30", [(-58, 30), (-56, 30)]),
        ]
    )

    assert geocode_address("autopista con 30")[0].label == "Autopista Sur con Carrera 30"


def test_crosses_two_avenues_that_are_both_numbered_as_carreras(run_import):
    boyaca = create_street("Carrera 20", [(10, 20), (30, 20)], alt_name="Avenida Boyacá")
    suba = create_street("Transversal 18", [(15, 15), (25, 25)], alt_name="Avenida Suba")
    run_import([boyaca, suba, *create_crossing(5)])

    assert measure_error_m(geocode_address("boyaca con suba")[0], 20, 20) < 1
