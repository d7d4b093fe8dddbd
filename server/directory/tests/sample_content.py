"""A small, valid content directory that each test alters in one way."""

import csv
import io
import json
import shutil

import frontmatter
import pytest
from django.conf import settings
from django.core.management import call_command

from directory.importing.errors import ContentError
from directory.importing.loader import load_content

INSTITUTION_ROW = {
    "id": "comisaria-1",
    "name": "Comisaría de Familia Antonio Nariño",
    "category": "comisaria_familia",
    "purposes": "protection | justice",
    "address": "Transversal 21A # 19-54 Sur, piso 2",
    "locality": "Antonio Nariño",
    "lat": "4.584352",
    "lon": "-74.103308",
    "phone": "6013808330",
    "phone_menu_option": "4",
    "phone_extension": "67760",
    "hours": "Lunes a viernes de 7:00 a. m. a 4:00 p. m.",
    "services": "",
    "services_en": "",
    "source_name": "Secretaría de Integración Social",
    "source_date": "2023-11-14",
}
AREA_ROW = {
    "name": "Tunjuelito",
    "kind": "locality",
    "locality": "Tunjuelito",
    "lat": "4.59",
    "lon": "-74.14",
}
TOPIC_METADATA = {
    "title": "Medidas de protección",
    "subtitle": "Órdenes que te protegen",
    "summary": "Son órdenes de una autoridad. Puedes pedirlas.",
    "order": 1,
    "icon": "shield-outline",
    "purposes": ["protection"],
    "protection_scopes": ["family"],
    "related_topic_ids": [],
    "keywords": ["caución"],
    "sources": ["Ley 1257 de 2008"],
    "sources_date": "2026-10",
}


def write_sample_content(directory):
    (directory / "topics").mkdir(parents=True)
    shutil.copy(settings.CONTENT_DIRECTORY / "helplines.csv", directory)
    category = {"id": "comisaria_familia", "services": "Protección", "services_en": "Protection"}
    write_csv(directory / "categories.csv", [category])
    write_institutions(directory, {})
    write_topic(directory, "es")
    write_topic(directory, "en")


def format_csv(rows, delimiter=","):
    output = io.StringIO()
    writer = csv.DictWriter(output, list(rows[0]), delimiter=delimiter, lineterminator="\n")
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue()


def write_csv(path, rows):
    path.write_text(format_csv(rows), encoding="utf-8")


def write_institutions(directory, *overrides):
    """Writes one row per item of `overrides`, with the ids comisaria-1, comisaria-2 and so on."""
    rows = [
        {**INSTITUTION_ROW, "id": f"comisaria-{number}", **override}
        for number, override in enumerate(overrides, start=1)
    ]
    write_csv(directory / "institutions.csv", rows)


def write_topic(directory, language, body="Llama al [123](tel:123).", **metadata):
    text = frontmatter.dumps(frontmatter.Post(body, **(TOPIC_METADATA | metadata)))
    (directory / "topics" / f"protection.{language}.md").write_text(text, encoding="utf-8")


def write_json(path, document):
    path.write_text(json.dumps(document), encoding="utf-8")
    return path


def load_institution(path):
    return load_content(path).directory.institutions[0]


def list_errors(path):
    with pytest.raises(ContentError) as raised:
        load_content(path)
    return list(raised.value.messages)


def run_command(*arguments):
    """Returns the command's stdout."""
    stdout = io.StringIO()
    call_command(*arguments, stdout=stdout)
    return stdout.getvalue()
