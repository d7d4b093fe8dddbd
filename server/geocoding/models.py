from functools import cached_property

import shapely
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from shapely.geometry.base import BaseGeometry


class NamedFeature(models.Model):
    """A row that is searched by name. `search_key` comes from `text.build_search_key`."""

    name = models.TextField()
    search_key = models.TextField()

    class Meta:
        abstract = True
        indexes = [
            # With fastupdate, an import leaves a pending list that forces sequential scans.
            GinIndex(
                name="%(class)s_key_trigrams",
                fields=["search_key"],
                opclasses=["gin_trgm_ops"],
                fastupdate=False,
            )
        ]

    def __str__(self) -> str:
        return self.name


class AreaKind(models.TextChoices):
    """In order of preference among areas of the same name."""

    LOCALITY = "locality"
    UPZ = "upz"
    CADASTRAL_SECTOR = "cadastral_sector"
    UPL = "upl"
    LEGALIZED_BARRIO = "legalized_barrio"


class Area(NamedFeature):
    """A row of `content/neighborhoods.csv`."""

    kind = models.TextField(choices=AreaKind)
    locality = models.TextField()
    lat = models.FloatField()
    lon = models.FloatField()


class Station(NamedFeature):
    """A TransMilenio station. It has one row for each name that finds it."""

    lat = models.FloatField()
    lon = models.FloatField()


class AvenueSection(NamedFeature):
    """The part of a named avenue that has one street number: Avenida Boyacá as Carrera 72."""

    street_name = models.TextField()
    length_m = models.FloatField()
    extent = models.BinaryField(help_text="WKB lines of the section, in projected metres.")

    @cached_property
    def geometry(self) -> BaseGeometry:
        return shapely.from_wkb(bytes(self.extent))


class Intersection(models.Model):
    """The crossing of a calle or diagonal with a carrera or transversal.

    Ordinals are those of `streets.Street`, and `x_m` and `y_m` those of `projection`. A heading
    is a street's direction towards higher cross-street ordinals, in radians anticlockwise from
    east.
    """

    calle_ordinal = models.IntegerField()
    calle_is_oblique = models.BooleanField()
    calle_is_avenue = models.BooleanField()
    calle_heading = models.FloatField()
    carrera_ordinal = models.IntegerField()
    carrera_is_oblique = models.BooleanField()
    carrera_is_avenue = models.BooleanField()
    carrera_heading = models.FloatField()
    x_m = models.FloatField()
    y_m = models.FloatField()

    class Meta:
        indexes = [
            models.Index(name="intersection_ordinals", fields=["calle_ordinal", "carrera_ordinal"])
        ]

    def __str__(self) -> str:
        return f"Intersection({self.calle_ordinal}, {self.carrera_ordinal})"
