from typing import Any

from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand

from config.database import create_database_if_missing, translate_database_errors


class Command(BaseCommand):
    help = "Creates the database if it is missing, migrates it and imports server/content/."

    def handle(self, **options: Any) -> None:
        with translate_database_errors():
            create_database_if_missing()
            call_command("migrate", verbosity=0)
        call_command("import_content", settings.CONTENT_DIRECTORY, stdout=self.stdout)
