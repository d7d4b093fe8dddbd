"""A street grid with Bogotá's irregularities. Negative numbers are Sur and Este."""

from routing.tests.synthetic_city import Way, create_urban_perimeter, get_corner, write_osm_file

CALLES = [*range(-20, 0), *range(1, 31)]
CARRERAS = [*range(-3, 0), *range(1, 26)]
AVENUE_CARRERA = 7
# Unmapped between Calles 10 and 20, like the real Avenida Caracas.
CARACAS_CARRERA = 14
MAYO_CALLE = -15


def create_street(name, grid_points, **tags):
    points = [get_corner(calle, carrera) for calle, carrera in grid_points]
    return Way({"highway": "residential", "name": name} | tags, points)


def create_calle(calle):
    name = f"Calle {calle}" if calle > 0 else f"Calle {-calle} Sur"
    tags = {"alt_name": "Avenida Primero de Mayo"} if calle == MAYO_CALLE else {}
    return create_street(name, [(calle, carrera) for carrera in CARRERAS], **tags)


def create_carrera(carrera):
    name = f"Carrera {carrera}" if carrera > 0 else f"Carrera {-carrera} Este"
    tags = {AVENUE_CARRERA: {"highway": "primary"}, 22: {"alt_name": "Avenida Ciudad de Cali"}}
    return create_street(name, [(calle, carrera) for calle in CALLES], **tags.get(carrera, {}))


def create_city_ways():
    return [
        *(create_calle(calle) for calle in CALLES),
        *(create_carrera(carrera) for carrera in CARRERAS if carrera != CARACAS_CARRERA),
        create_street("Avenida Caracas", [(-20, 14), (10, 14)], alt_name="Avenida Carrera 14"),
        create_street("Avenida Caracas", [(20, 14), (30, 14)]),
        # Street numbers that exist only with Sur.
        create_street("Calle 55 Sur", [(-55, 40), (-55, 45)]),
        create_street("Carrera 42N", [(-58, 42.9), (-52, 42.9)]),
        # In Usme, where Carrera 14 was Carrera 1.
        create_street("Calle 76 Sur", [(-76, 12), (-76, 16)]),
        create_street("Carrera 14", [(-78, 14), (-74, 14)]),
        create_street("Diagonal 25", [(25.5, 18), (25.5, 21)]),
        # Calle 5A Sur, mislabelled.
        create_street("Calle 95", [(-5.5, 3), (-5.5, 6)]),
        # Another town, outside the perimeter.
        create_street("Calle 70", [(70, 78), (70, 82)]),
        create_street("Carrera 80", [(68, 80), (72, 80)]),
    ]


def write_city(path, ways=None):
    corners = [get_corner(*pair) for pair in [(-80, -5), (-80, 50), (32, 50), (32, -5)]]
    return write_osm_file(path, ways or create_city_ways(), [create_urban_perimeter(corners)])
