"""Writes and reads the published directory."""

import gzip
import json
from datetime import datetime, timedelta
from functools import lru_cache

from django.conf import settings
from django.core.cache import cache
from django.core.management import CommandError
from django.db import transaction
from django.utils import timezone

from directory.changes import Changes, compare_directories
from directory.document import DirectoryContent, compute_version, render_directory
from directory.models import Publication

MAX_REMOVED_FRACTION = 1 / 5

# A publication's `version` and `updated_at`.
type Revision = tuple[str, datetime]


@transaction.atomic
def publish_directory(content: DirectoryContent, *, allow_removals: bool = False) -> Changes:
    """Publishes `content`. Unchanged content keeps its `updatedAt`."""
    previous = Publication.objects.select_for_update().first()
    updated_at = _get_next_update_time(previous)
    body = render_directory(content, updated_at)
    changes = compare_with_publication(previous, body)
    if not allow_removals:
        _check_removals(changes)

    version = compute_version(content)
    if previous is None or previous.version != version:
        Publication(
            id=Publication.SINGLETON_ID,
            version=version,
            updated_at=updated_at,
            body=body,
            gzip_body=gzip.compress(body, mtime=0),
        ).save()
    return changes


def compare_with_publication(publication: Publication | None, body: bytes) -> Changes:
    previous_directory = json.loads(bytes(publication.body)) if publication else {}
    return compare_directories(previous_directory, json.loads(body))


def get_publication() -> Publication | None:
    """Returns the published row from this process's memory.

    The database is asked for a newer one once per `DIRECTORY_POLL_INTERVAL_S`.
    """
    revision = cache.get_or_set(
        "directory-revision", _query_revision, timeout=settings.DIRECTORY_POLL_INTERVAL_S
    )
    return _load_publication(revision) if revision else None


def _query_revision() -> Revision | None:
    return Publication.objects.values_list("version", "updated_at").first()


@lru_cache(maxsize=1)
def _load_publication(revision: Revision) -> Publication:
    """`revision` only serves as the cache key."""
    return Publication.objects.get()


def _get_next_update_time(previous: Publication | None) -> datetime:
    """Phones keep the copy with the later `updatedAt`, so it increases even if the clock lags."""
    now = timezone.now().replace(microsecond=0)
    return max(now, previous.updated_at + timedelta(seconds=1)) if previous else now


def _check_removals(changes: Changes) -> None:
    institutions = changes["institutions"]
    removed_count = len(institutions.removed_ids)
    if removed_count > institutions.previous_count * MAX_REMOVED_FRACTION:
        raise CommandError(
            f"The import removes {removed_count} of {institutions.previous_count} institutions, "
            "over a fifth. Pass --allow-removals if that is intended."
        )
