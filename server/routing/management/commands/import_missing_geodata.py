import os
from pathlib import Path
from typing import Any

from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError

from config.database import translate_database_errors
from geocoding.status import get_geocoder_status
from routing.importing.errors import ImportInProgressError
from routing.status import get_routing_status


class Command(BaseCommand):
    help = (
        "Runs import_geodata on the .osm.pbf and .zip files in GEODATA_DIRECTORY, "
        "unless addresses and all routing modes are already in service. Downloads nothing. "
        "A failed import is printed but exits with status 0, so that `npm run dev` keeps running."
    )

    def handle(self, **options: Any) -> None:
        try:
            self.stdout.write(self.import_missing_geodata())
        except ImportInProgressError:
            self.stdout.write("Geodata import skipped: another import is running.")
        except CommandError as error:
            self.stderr.write(f"Geodata import from GEODATA_DIRECTORY failed: {error}")
            self.stderr.write("Addresses or routes are unavailable. Retry: npm run dev:geodata")

    @translate_database_errors()
    def import_missing_geodata(self) -> str:
        """Returns a message that describes the outcome."""
        if get_geocoder_status().addresses_ready and get_routing_status().transit_ready:
            return "Geodata is already imported."
        if not os.environ.get("GEODATA_DIRECTORY"):
            return "Geodata import skipped: GEODATA_DIRECTORY is not set."

        directory = Path(os.environ["GEODATA_DIRECTORY"]).expanduser().absolute()
        osm_paths = list(directory.glob("*.osm.pbf"))
        gtfs_paths = list(directory.glob("*.zip"))
        if len(osm_paths) != 1 or len(gtfs_paths) != 1:
            return f"Geodata import skipped: {directory} must hold one .osm.pbf and one .zip file."

        call_command(
            "import_geodata", osm=str(osm_paths[0]), gtfs=str(gtfs_paths[0]), stdout=self.stdout
        )
        return f"Geodata imported from {directory}."
