from dataclasses import dataclass

from geocoding.models import Area, Intersection


@dataclass(frozen=True)
class GeocoderStatus:
    areas_ready: bool
    addresses_ready: bool


def get_geocoder_status() -> GeocoderStatus:
    return GeocoderStatus(
        areas_ready=Area.objects.exists(), addresses_ready=Intersection.objects.exists()
    )
