import django.contrib.postgres.indexes
from django.contrib.postgres.operations import TrigramExtension
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        TrigramExtension(),
        migrations.CreateModel(
            name="Area",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("name", models.TextField()),
                ("search_key", models.TextField()),
                (
                    "kind",
                    models.TextField(
                        choices=[
                            ("locality", "Locality"),
                            ("upz", "Upz"),
                            ("cadastral_sector", "Cadastral Sector"),
                            ("upl", "Upl"),
                            ("legalized_barrio", "Legalized Barrio"),
                        ]
                    ),
                ),
                ("locality", models.TextField()),
                ("lat", models.FloatField()),
                ("lon", models.FloatField()),
            ],
            options={
                "abstract": False,
                "indexes": [
                    django.contrib.postgres.indexes.GinIndex(
                        fields=["search_key"],
                        name="area_key_trigrams",
                        opclasses=["gin_trgm_ops"],
                        fastupdate=False,
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="AvenueSection",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("name", models.TextField()),
                ("search_key", models.TextField()),
                ("street_name", models.TextField()),
                ("length_m", models.FloatField()),
                (
                    "extent",
                    models.BinaryField(help_text="WKB lines of the section, in projected metres."),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    django.contrib.postgres.indexes.GinIndex(
                        fields=["search_key"],
                        name="avenuesection_key_trigrams",
                        opclasses=["gin_trgm_ops"],
                        fastupdate=False,
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Intersection",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("calle_ordinal", models.IntegerField()),
                ("calle_is_oblique", models.BooleanField()),
                ("calle_is_avenue", models.BooleanField()),
                ("calle_heading", models.FloatField()),
                ("carrera_ordinal", models.IntegerField()),
                ("carrera_is_oblique", models.BooleanField()),
                ("carrera_is_avenue", models.BooleanField()),
                ("carrera_heading", models.FloatField()),
                ("x_m", models.FloatField()),
                ("y_m", models.FloatField()),
            ],
            options={
                "indexes": [
                    models.Index(
                        fields=["calle_ordinal", "carrera_ordinal"], name="intersection_ordinals"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Station",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("name", models.TextField()),
                ("search_key", models.TextField()),
                ("lat", models.FloatField()),
                ("lon", models.FloatField()),
            ],
            options={
                "abstract": False,
                "indexes": [
                    django.contrib.postgres.indexes.GinIndex(
                        fields=["search_key"],
                        name="station_key_trigrams",
                        opclasses=["gin_trgm_ops"],
                        fastupdate=False,
                    )
                ],
            },
        ),
    ]
