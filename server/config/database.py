"""Database helpers for management commands."""

import psycopg
from django.db import OperationalError, connection
from psycopg import sql


def create_database_if_missing() -> None:
    try:
        connection.ensure_connection()
    except OperationalError:
        # libpq gives no error code for a missing database, so the catalog is queried.
        name = connection.settings_dict["NAME"]
        parameters = connection.get_connection_params()
        parameters["dbname"] = "postgres"
        with psycopg.connect(**parameters, autocommit=True) as server:
            if server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
                raise
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def describe_database_error(error: Exception) -> str:
    """Returns one line that names `DATABASE_URL` and the cause, without the password."""
    reason = str(error).partition("\n")[0]
    return f"Cannot use the database in DATABASE_URL: {reason}"
