"""Loads and validates everything that `import_content` publishes."""

from dataclasses import dataclass
from operator import itemgetter
from pathlib import Path

from django.conf import settings

from directory.document import DirectoryContent, get_latest_source_time, render_directory
from directory.importing.areas import load_areas
from directory.importing.csv_records import read_helplines, read_institutions
from directory.importing.errors import ContentError, ErrorCollector
from directory.importing.files import MAX_FILE_BYTES
from directory.importing.json_file import read_json_file
from directory.importing.records import SourceRecord, check_unique_ids, validate_records
from directory.importing.topic_checks import check_topic, list_allowed_references
from directory.importing.topic_files import read_topics
from directory.serializers import (
    HelplineSerializer,
    InstitutionSerializer,
    Record,
    RightsTopicSerializer,
)

type Sections = dict[str, list[SourceRecord]]


@dataclass(frozen=True)
class Content:
    directory: DirectoryContent
    areas: list[Record] | None  # None without neighborhoods.csv.


def load_content(path: Path) -> Content:
    """Reads a content directory or a `directory.json`. Raises `ContentError` with every error."""
    errors = ErrorCollector()
    directory = _validate_sections(_read_sections(path, errors), errors)
    areas_path = path / "neighborhoods.csv"
    areas = load_areas(areas_path, errors) if areas_path.exists() else None
    errors.raise_errors()
    _check_rendered_size(directory, path)
    return Content(directory, areas)


def _read_sections(path: Path, errors: ErrorCollector) -> Sections:
    if path.is_dir():
        return {
            "institutions": read_institutions(path, errors),
            "topics": read_topics(path, errors),
            "helplines": read_helplines(path, errors),
        }
    if not path.exists():
        raise ContentError(f"{path.absolute()}: No such file or directory.")
    if path.suffix.lower() != ".json":
        raise ContentError(f"{path}: Expected a .json file or the directory with the CSV files.")

    sections = read_json_file(path, errors)
    # A file in the minimal format must not remove the helplines from the phones.
    if "helplines" not in sections:
        sections["helplines"] = read_helplines(settings.CONTENT_DIRECTORY, errors)
    return sections


def _validate_sections(sections: Sections, errors: ErrorCollector) -> DirectoryContent:
    for records in sections.values():
        check_unique_ids(records, errors)
    institutions = validate_records(sections["institutions"], InstitutionSerializer(), errors)
    topics = validate_records(sections["topics"], RightsTopicSerializer(), errors)
    helplines = validate_records(sections["helplines"], HelplineSerializer(), errors)

    # An invalid helpline is one error, not one per topic that mentions it.
    if helplines and len(helplines) == len(sections["helplines"]):
        topic_ids = {str(topic.data.get("id")) for topic in sections["topics"]}
        allowed = list_allowed_references(topic_ids, _get_data(helplines))
        for topic in topics:
            check_topic(topic, allowed, errors)

    # Sorted, so that the order of a file's rows does not change the version.
    return DirectoryContent(
        institutions=sorted(_get_data(institutions), key=itemgetter("id")),
        topics=sorted(_get_data(topics), key=itemgetter("order", "id")),
        helplines=sorted(_get_data(helplines), key=itemgetter("order", "id")),
    )


def _check_rendered_size(directory: DirectoryContent, path: Path) -> None:
    size_bytes = len(render_directory(directory, get_latest_source_time(directory)))
    if size_bytes > MAX_FILE_BYTES:
        raise ContentError(f"{path}: The resulting JSON has {size_bytes} bytes; the limit is 5 MB.")


def _get_data(records: list[SourceRecord]) -> list[Record]:
    return [record.data for record in records]
