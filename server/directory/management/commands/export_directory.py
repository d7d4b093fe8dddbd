import json
from argparse import ArgumentParser
from datetime import datetime
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError
from django.utils import timezone

from directory.document import DirectoryContent, render_directory
from directory.importing.loader import load_content


class Command(BaseCommand):
    help = (
        "Writes server/content/ as the directory.json that the app bundles. "
        "An up-to-date file is left untouched, so it keeps its updatedAt. Needs no database."
    )

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("output_path", type=Path)
        parser.add_argument(
            "--check", action="store_true", help="Write nothing, and fail if the file is outdated."
        )

    def handle(self, *, output_path: Path, check: bool, **options: Any) -> None:
        content = load_content(settings.CONTENT_DIRECTORY).directory
        if is_up_to_date(output_path, content):
            self.stdout.write(f"{output_path} is up to date.")
        elif check:
            raise CommandError(f"{output_path} is outdated. Run `npm run generate:artifacts`.")
        else:
            output_path.parent.mkdir(parents=True, exist_ok=True)
            output_path.write_bytes(
                render_directory(content, timezone.now().replace(microsecond=0))
            )
            self.stdout.write(f"Wrote {output_path}.")


def is_up_to_date(path: Path, content: DirectoryContent) -> bool:
    try:
        body = path.read_bytes()
        updated_at = datetime.fromisoformat(json.loads(body)["updatedAt"])
    except (FileNotFoundError, KeyError, TypeError, ValueError):
        return False
    return body == render_directory(content, updated_at)
