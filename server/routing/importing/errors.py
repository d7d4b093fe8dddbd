from django.core.management.base import CommandError


class GeodataImportError(CommandError):
    """An import failure that `manage.py` reports as its message, without a traceback."""


class ImportInProgressError(GeodataImportError):
    """Another process holds the import lock."""
