"""Reads `<id>.es.md` and `<id>.en.md`: YAML front matter, then the Markdown body."""

import re
from collections import Counter
from functools import partial
from pathlib import Path

import frontmatter
import yaml
from frontmatter.default_handlers import YAMLHandler

from directory.importing.errors import ContentError, ErrorCollector
from directory.importing.files import read_text_file
from directory.importing.records import ENGLISH_PATH, FieldPath, SourceRecord, format_snake_case
from directory.serializers import Record, RightsTopicSerializer

LANGUAGE_SUFFIXES = (".es.md", ".en.md")
QUOTING_HINT = "Put a value that contains ':' or '#' in double quotation marks."
FIELD_NAMES_BY_KEY = {
    format_snake_case((name,)): name for name in RightsTopicSerializer().get_fields()
}


def read_topics(content_directory: Path, errors: ErrorCollector) -> list[SourceRecord]:
    topics_directory = content_directory / "topics"
    records = []
    for topic_id in _list_topic_ids(topics_directory, errors):
        with errors.collect_errors():
            spanish = _read_topic_file(topics_directory / f"{topic_id}.es.md")
            english = _read_topic_file(topics_directory / f"{topic_id}.en.md")
            topic = {**spanish, "id": topic_id, "translations": {"en": english}}
            records.append(SourceRecord(topic, partial(_locate_field, topic_id)))
    return records


def _list_topic_ids(topics_directory: Path, errors: ErrorCollector) -> list[str]:
    topic_ids = set()
    for path in sorted(topics_directory.glob("[!.]*.md")):
        if path.name.endswith(LANGUAGE_SUFFIXES):
            topic_ids.add(path.name.rsplit(".", 2)[0])
        else:
            errors.add_error(path.name, "Expected the file name <id>.es.md or <id>.en.md.")
    if not topic_ids:
        errors.add_error(str(topics_directory), "No topic files.")
    return sorted(topic_ids)


def _read_topic_file(path: Path) -> Record:
    text = read_text_file(path)
    try:
        metadata, body = frontmatter.parse(text)
    except (yaml.YAMLError, ValueError) as error:
        reason = " ".join(str(error).split())
        raise ContentError(
            f"{path.name}: Invalid front matter: {reason}. {QUOTING_HINT}"
        ) from error
    if not metadata:
        raise ContentError(f"{path.name}: Expected front matter between two '---' lines.")
    front_matter, _ = YAMLHandler().split(text.strip())
    _check_repeated_keys(front_matter, path.name)
    _check_trailing_comments(front_matter, path.name)

    # A key without a value counts as missing.
    topic = {
        name: metadata[key]
        for key, name in FIELD_NAMES_BY_KEY.items()
        if metadata.get(key) is not None
    }
    return {**topic, "body": body}


def _check_repeated_keys(front_matter: str, file_name: str) -> None:
    """YAML keeps only the last value of a repeated key."""
    mapping = yaml.compose(front_matter, yaml.SafeLoader)
    keys = [key.value for key, _ in mapping.value] if mapping else []
    if repeated_keys := sorted(key for key, count in Counter(keys).items() if count > 1):
        raise ContentError(f"{file_name}: Repeated keys: {', '.join(repeated_keys)}.")


def _check_trailing_comments(front_matter: str, file_name: str) -> None:
    """YAML reads the unquoted address `Calle 26 # 57-83` as `Calle 26` and a comment."""
    for token in yaml.scan(front_matter):
        if not (isinstance(token, yaml.ScalarToken) and token.plain and token.end_mark):
            continue
        if comment := re.match(r" +(#.*)", front_matter[token.end_mark.index :]):
            raise ContentError(f"{file_name}: '{comment[1]}' is read as a comment. {QUOTING_HINT}")


def _locate_field(topic_id: str, path: FieldPath) -> str:
    if path[:2] == ENGLISH_PATH:
        return f"{topic_id}.en.md, {format_snake_case(path[2:])}"
    return f"{topic_id}.es.md, {format_snake_case(path)}"
