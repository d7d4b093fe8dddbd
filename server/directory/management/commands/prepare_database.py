from typing import Any

import psycopg
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError
from django.db import DatabaseError

from config.database import create_database_if_missing, describe_database_error


class Command(BaseCommand):
    help = "Creates the database if it is missing, migrates it and imports server/content/."

    def handle(self, **options: Any) -> None:
        try:
            create_database_if_missing()
        except (psycopg.Error, DatabaseError) as error:
            raise CommandError(describe_database_error(error)) from error
        call_command("migrate", verbosity=0)
        call_command("import_content", settings.CONTENT_DIRECTORY, stdout=self.stdout)
