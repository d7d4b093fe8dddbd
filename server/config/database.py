"""Database helpers for management commands."""

from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from django.core.management import CommandError
from django.db import DatabaseError, OperationalError, connection
from psycopg import sql


def connect_to_maintenance_database() -> psycopg.Connection:
    """Connects to the `postgres` database of the server in `DATABASE_URL`."""
    parameters = connection.get_connection_params()
    parameters["dbname"] = "postgres"
    return psycopg.connect(**parameters, autocommit=True)


def create_database_if_missing() -> None:
    try:
        connection.ensure_connection()
    except OperationalError:
        # libpq gives no error code for a missing database, so the catalog is queried.
        name = connection.settings_dict["NAME"]
        with connect_to_maintenance_database() as server:
            if server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
                raise
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def describe_database_error(error: Exception) -> str:
    """Returns one line that names `DATABASE_URL` and the cause, without the password."""
    if isinstance(error.__cause__, psycopg.errors.UndefinedTable):
        return "The database in DATABASE_URL is not migrated. Run the migrate command."
    reason = str(error).partition("\n")[0]
    return f"Cannot use the database in DATABASE_URL: {reason}"


@contextmanager
def translate_database_errors() -> Iterator[None]:
    """Raises a database error as a `CommandError`, which is printed without a traceback."""
    try:
        yield
    except (psycopg.Error, DatabaseError) as error:
        raise CommandError(describe_database_error(error)) from error
