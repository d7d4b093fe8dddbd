from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="Publication",
            fields=[
                ("id", models.PositiveSmallIntegerField(primary_key=True, serialize=False)),
                ("version", models.CharField(max_length=64)),
                ("updated_at", models.DateTimeField()),
                ("body", models.BinaryField()),
                ("gzip_body", models.BinaryField()),
            ],
            options={
                "constraints": [
                    models.CheckConstraint(condition=models.Q(("id", 1)), name="single_publication")
                ],
            },
        ),
    ]
