import json
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from config.database import translate_database_errors
from directory.models import Publication
from geocoding.geocoder import geocode_address
from geocoding.results import Precision
from geocoding.status import get_geocoder_status

MAX_DISTANCE_M = 500


class Command(BaseCommand):
    help = (
        "Lists, as a Markdown table, the published institutions whose address is not found or "
        f"geocodes more than {MAX_DISTANCE_M} m from their point."
    )

    @translate_database_errors()
    def handle(self, **options: Any) -> None:
        publication = Publication.objects.first()
        if not publication:
            raise CommandError("No directory is published. Run import_content first.")
        if not get_geocoder_status().addresses_ready:
            raise CommandError("No streets are imported. Run import_geodata first.")

        self.stdout.write("| Institution | Address | Distance to its point |")
        self.stdout.write("| --- | --- | --- |")
        for institution in json.loads(bytes(publication.body))["institutions"]:
            if institution["lat"] is not None and (mismatch := _describe_mismatch(institution)):
                cells = [institution["name"], institution["address"], mismatch]
                self.stdout.write(f"| {' | '.join(cell.replace('|', r'\|') for cell in cells)} |")


def _describe_mismatch(institution: dict[str, Any]) -> str | None:
    matches = geocode_address(institution["address"])
    if not matches:
        return "Address not found"
    distances_m = [
        match.measure_distance_m(institution["lat"], institution["lon"]) for match in matches
    ]
    if distances_m[0] <= MAX_DISTANCE_M:
        return None
    description = f"{distances_m[0] / 1000:.1f} km"
    if matches[0].precision is not Precision.INTERSECTION:
        description += f" ({matches[0].precision})"
    for match, distance_m in zip(matches, distances_m, strict=True):
        if distance_m <= MAX_DISTANCE_M:
            return f"{description}; the point is near the alternative {match.label}"
    return description
