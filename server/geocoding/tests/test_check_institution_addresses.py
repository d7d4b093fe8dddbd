import io
import json

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from directory.models import Publication
from routing.tests.synthetic_city import get_corner

pytestmark = pytest.mark.usefixtures("city")

HEADER_LINE_COUNT = 2


def get_report_rows(address, lat, lon):
    institution = {"name": "CAI Prueba", "address": address, "lat": lat, "lon": lon}
    body = json.dumps({"institutions": [institution]}).encode()
    Publication.objects.create(id=Publication.SINGLETON_ID, updated_at=timezone.now(), body=body)
    output = io.StringIO()
    call_command("check_institution_addresses", stdout=output)
    return output.getvalue().splitlines()[HEADER_LINE_COUNT:]


def test_omits_an_institution_within_500_m_of_its_address():
    assert get_report_rows("Calle 26 con Carrera 5", *get_corner(26, 9)) == []


def test_lists_an_institution_over_500_m_from_its_address():
    assert get_report_rows("Calle 26 con Carrera 5", *get_corner(26, 10)) == [
        "| CAI Prueba | Calle 26 con Carrera 5 | 0.6 km |"
    ]


def test_names_the_alternative_that_matches_the_point():
    [row] = get_report_rows("Calle 18 # 5-10", *get_corner(-18, 5))

    assert "the point is near the alternative Calle 18 Sur # 5-10" in row


def test_lists_an_address_that_is_not_found():
    assert get_report_rows("Km 5 vía al mar", *get_corner(26, 5)) == [
        "| CAI Prueba | Km 5 vía al mar | Address not found |"
    ]


def test_omits_an_institution_without_a_point():
    assert get_report_rows("Calle 26 con Carrera 5", None, None) == []


def test_requires_a_published_directory():
    with pytest.raises(CommandError, match="import_content"):
        call_command("check_institution_addresses")
