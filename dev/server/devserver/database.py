import shutil

import psycopg
from psycopg import sql

from devserver.environment import DATABASE_NAME, DATABASE_URL, STORAGE_DIRECTORY

DISPOSABLE_SUFFIXES = ("_e2e", "_bench")


def create_database_if_absent() -> None:
    with _connect_to_server() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [DATABASE_NAME]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.execute(statement.format(sql.Identifier(DATABASE_NAME)))
        except psycopg.errors.InsufficientPrivilege:
            raise SystemExit(
                f"Cannot create database {DATABASE_NAME}. "
                f'As a PostgreSQL superuser, run: ALTER ROLE "{connection.info.user}" CREATEDB'
            ) from None


def drop_database_and_photos() -> None:
    if not DATABASE_NAME.endswith(DISPOSABLE_SUFFIXES):
        raise SystemExit(
            f"--reset needs a database name that ends in _e2e or _bench; got {DATABASE_NAME}."
        )
    with _connect_to_server() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(DATABASE_NAME)))
    shutil.rmtree(STORAGE_DIRECTORY, ignore_errors=True)


def _connect_to_server() -> psycopg.Connection:
    try:
        return psycopg.connect(DATABASE_URL, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        reason = " ".join(str(error).splitlines()[0].rpartition("failed:")[2].split())
        raise SystemExit(
            f"Cannot connect to PostgreSQL ({reason}). Start it, or set "
            "DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/clearfathom"
        ) from None
