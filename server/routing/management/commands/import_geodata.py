import signal
import time
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from config.database import translate_database_errors
from routing.importing.pipeline import import_geodata


class Command(BaseCommand):
    help = (
        "Builds the geocoder's tables and the routing tiles. "
        "A failed or interrupted import leaves the previous data in service."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--osm", required=True, metavar="PATH_OR_URL", help=".osm.pbf file that covers Bogotá"
        )
        parser.add_argument(
            "--gtfs", required=True, metavar="PATH_OR_URL", help="TransMilenio's GTFS .zip file"
        )

    @translate_database_errors()
    def handle(self, *, osm: str, gtfs: str, **options: Any) -> None:
        self.start_time_s = time.monotonic()
        # As KeyboardInterrupt, SIGTERM also stops Valhalla and deletes the partial build.
        previous_handler = signal.signal(signal.SIGTERM, signal.default_int_handler)
        try:
            import_geodata(osm, gtfs, self.report_progress)
        except OSError as error:
            raise CommandError(error) from error
        except KeyboardInterrupt as error:
            raise CommandError("Import interrupted. The data in service is intact.") from error
        finally:
            signal.signal(signal.SIGTERM, previous_handler)

    def report_progress(self, message: str) -> None:
        minutes, seconds = divmod(int(time.monotonic() - self.start_time_s), 60)
        self.stdout.write(f"[{minutes:02}:{seconds:02}] {message}")
        self.stdout.flush()
