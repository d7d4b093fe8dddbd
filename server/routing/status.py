from dataclasses import dataclass
from datetime import date

from django.utils import timezone

from routing.tile_store import get_published_build


@dataclass(frozen=True)
class RoutingStatus:
    walk_ready: bool
    drive_ready: bool
    transit_ready: bool
    # The last date, in Bogotá, on which transit routes are served.
    transit_expires_on: date | None


def get_routing_status() -> RoutingStatus:
    """Reads the manifest only; it does not load the engine."""
    build = get_published_build()
    if build is None:
        return RoutingStatus(
            walk_ready=False, drive_ready=False, transit_ready=False, transit_expires_on=None
        )
    return RoutingStatus(
        walk_ready=True,
        drive_ready=True,
        transit_ready=build.has_timetable_for(timezone.localdate()),
        transit_expires_on=build.transit_expires_on,
    )
