from dataclasses import replace

import pytest

from geocoding.address_parser import (
    NamedAvenue,
    NumberedStreet,
    ParsedAddress,
    parse_address,
    parse_street_name,
)
from geocoding.streets import Axis, StreetNumber


def parse_without_context(text):
    return [replace(parsed, leading_text="", trailing_text="") for parsed in parse_address(text)]


@pytest.mark.parametrize(
    "text",
    [
        "Carrera 24 # 18-90 Sur",
        "kr24#18-90sur",
        "KR 24 18 90 SUR",
        "Cra. 24 Nº 18 – 90 sur",
        "kra 24 n° 18 sur - 90",
        "carera 24 sur numero 18 90",
        "k 24 nro 18-90s",
        "cra 24 # 1890 sur",
        "carrera veinticuatro no. 18-90 zur",
        "cra 24 (antes tv 20) # 18-90 sur",
        "cra 24 # 18-90 apto 301 sur",
        "vivo en la cra 24 # 18-90 sur",
        "Apto 301, Cra. 24 #18-90 Sur, Bogotá, D.C.",
        "\u200eCra\u00a024\t# 18-90\nSur ",
    ],
)
def test_parses_each_spelling_of_one_address(text):
    main, cross = NumberedStreet(StreetNumber(24), Axis.CARRERA), NumberedStreet(StreetNumber(18))

    assert parse_without_context(text) == [ParsedAddress(main, cross, plate=90, is_south=True)]


@pytest.mark.parametrize(
    "text",
    [
        "la séptima con 72",
        "cra 7ma con calle 72",
        "carrera 7ª calle setenta y dos",
        "cra 7 y calle 72",
        "cra 7 x 72",
        "carrera 7 entre calles 72 y 73",
    ],
)
def test_parses_each_spelling_of_one_corner(text):
    [parsed] = parse_address(text)

    assert (str(parsed.main.number), str(parsed.cross.number), parsed.plate) == ("7", "72", None)


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("av boyacá con 80", "boyaca"),
        ("estoy en la caracas con 45", "caracas"),
        ("Av. 1° de Mayo # 29-41", "primero de mayo"),
        ("autonorte 122 78", "autopista norte"),
    ],
)
def test_parses_an_avenue_name(text, expected_name):
    assert parse_address(text)[0].main == NamedAvenue(expected_name)


def test_reads_n_as_a_suffix_or_a_number_sign():
    assert [str(parsed.main.number) for parsed in parse_address("kr 78 n 35 20")] == ["78N", "78"]


def test_reads_s_as_a_suffix_or_sur():
    assert [parsed.is_south for parsed in parse_address("cl 48 s # 5-20")] == [False, True]


def test_does_not_read_a_unit_letter_as_este():
    assert [parsed.is_east for parsed in parse_address("kr 7 180 75 apto 54e")] == [False]


def test_does_not_read_sur_in_a_barrio_name_as_the_quadrant():
    assert not parse_address("calle 127 # 60-20 niza sur")[0].is_south


def test_does_not_read_a_barrio_name_as_the_plate():
    assert parse_address("cra 6 con 27 sur 20 de julio")[0].plate is None


@pytest.mark.parametrize("text", ["", "hola", "123", "portal 80", "20 de julio", "calle 26"])
def test_rejects_text_without_two_streets(text):
    assert parse_address(text) == []


def test_orders_streets_by_number_and_suffix():
    numbers = [
        "1A Sur",
        "1 Sur",
        "0 Sur",
        "0",
        "12",
        "12 Bis",
        "12A",
        "12A Bis",
        "12A Bis A",
        "12B",
    ]

    ordinals = [parse_street_name(f"Calle {number}").ordinal for number in numbers]

    assert ordinals == sorted(set(ordinals))
