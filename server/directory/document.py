"""Builds `directory.json` from validated content."""

import hashlib
import json
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time

from holidays import country_holidays
from rest_framework.renderers import JSONRenderer

from directory.fields import parse_partial_date
from directory.serializers import DirectorySerializer, Record

# A fixed range, so that the version of equal content does not depend on the current date.
HOLIDAY_YEARS = range(2026, 2041)
VERSION_LENGTH = 16


def list_holidays() -> list[date]:
    return sorted(country_holidays("CO", years=HOLIDAY_YEARS))


@dataclass(frozen=True)
class DirectoryContent:
    institutions: list[Record]
    topics: list[Record]
    helplines: list[Record]
    holidays: list[date] = field(default_factory=list_holidays)


def compute_version(content: DirectoryContent) -> str:
    canonical_json = json.dumps(vars(content), sort_keys=True, default=str)
    return hashlib.sha256(canonical_json.encode()).hexdigest()[:VERSION_LENGTH]


def render_directory(content: DirectoryContent, updated_at: datetime) -> bytes:
    directory = {"version": compute_version(content), "updatedAt": updated_at, **vars(content)}
    body: bytes = JSONRenderer().render(DirectorySerializer(directory).data)
    return body


def get_latest_source_time(content: DirectoryContent) -> datetime:
    """A reproducible `updatedAt` for unpublished content: its newest source date, or the epoch."""
    records = content.institutions + content.helplines
    source_dates = [record["source"]["date"] for record in records if record["source"]]
    source_dates += [topic["sourcesDate"] for topic in content.topics]
    latest_date = parse_partial_date(max(filter(None, source_dates), default="1970"))
    return datetime.combine(latest_date, time.min, UTC)
