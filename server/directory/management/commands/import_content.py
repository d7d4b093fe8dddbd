import sys
from argparse import ArgumentParser
from io import TextIOWrapper
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand
from django.db import DatabaseError, connection, transaction

from config.database import describe_database_error, translate_database_errors
from directory.changes import format_changes
from directory.document import compute_version, get_latest_source_time, render_directory
from directory.importing.loader import Content, load_content
from directory.publishing import compare_with_publication, get_publication, publish_directory
from geocoding.areas import replace_areas


class Command(BaseCommand):
    help = "Validates a content directory or a directory.json, and publishes it."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("path", type=Path, help="A content directory or a directory.json.")
        parser.add_argument(
            "--dry-run",
            action="store_true",
            help="Print the JSON to stdout and the changes to stderr, and publish nothing.",
        )
        parser.add_argument(
            "--allow-removals",
            action="store_true",
            help="Allow the removal of over a fifth of the institutions.",
        )

    def handle(self, *, path: Path, dry_run: bool, allow_removals: bool, **options: Any) -> None:
        content = load_content(path)
        if dry_run:
            self.preview_content(content)
        else:
            self.publish_content(content, allow_removals)

    def preview_content(self, content: Content) -> None:
        body = render_directory(content.directory, get_latest_source_time(content.directory))
        # JSON is UTF-8 whatever the locale.
        if isinstance(sys.stdout, TextIOWrapper):
            sys.stdout.reconfigure(encoding="utf-8")
        self.stdout.write(body.decode())
        try:
            report = format_changes(compare_with_publication(get_publication(), body))
        except DatabaseError as error:
            report = f"Not compared with the published directory. {describe_database_error(error)}"
        self.stderr.write(report, style_func=str)

    def publish_content(self, content: Content, allow_removals: bool) -> None:
        with translate_database_errors(), transaction.atomic():
            changes = publish_directory(content.directory, allow_removals=allow_removals)
            if content.areas is not None:
                replace_areas(content.areas)

        self.stdout.write(format_changes(changes))
        if content.areas is not None:
            self.stdout.write(f"neighborhoods: {len(content.areas)} imported")
        database = connection.settings_dict
        self.stdout.write(
            f"Published version {compute_version(content.directory)} "
            f"to database {database['NAME']} on {database['HOST'] or 'localhost'}."
        )
