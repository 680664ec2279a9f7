"""Databases on the PostgreSQL server of DATABASE_URL."""

import psycopg
from psycopg import sql

from devserver.environment import DATABASE_NAME, DATABASE_URL

DISPOSABLE_SUFFIXES = ("_e2e", "_bench", "_integration")


def get_database_url(database_name: str) -> str:
    server_url, _, query_string = DATABASE_URL.rpartition(f"/{DATABASE_NAME}")
    return f"{server_url}/{database_name}{query_string}"


def has_database(database_name: str) -> bool:
    with connect_to_server() as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        return connection.execute(query, [database_name]).fetchone() is not None


def create_database(database_name: str) -> None:
    with connect_to_server() as connection:
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        try:
            connection.execute(statement.format(sql.Identifier(database_name)))
        except psycopg.errors.InsufficientPrivilege:
            raise SystemExit(
                f"Cannot create database {database_name}. "
                f'As a PostgreSQL superuser, run: ALTER ROLE "{connection.info.user}" CREATEDB'
            ) from None


def drop_database(database_name: str) -> None:
    if not database_name.endswith(DISPOSABLE_SUFFIXES):
        raise SystemExit(
            f"Cannot drop database {database_name}: "
            f"its name must end in one of {', '.join(DISPOSABLE_SUFFIXES)}."
        )
    with connect_to_server() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(database_name)))


def connect_to_server() -> psycopg.Connection:
    try:
        return psycopg.connect(DATABASE_URL, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        reason = " ".join(str(error).splitlines()[0].rpartition("failed:")[2].split())
        raise SystemExit(
            f"Cannot connect to PostgreSQL ({reason}). Start it, or set "
            "DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/clearfathom"
        ) from None
