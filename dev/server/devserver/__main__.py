"""Prepares the dev database, then serves the API."""

import argparse
import os
import shutil

import django
import uvicorn
from django.contrib.auth import get_user_model
from django.core.management import call_command
from django.db import connection

from devserver.database import create_database, drop_database, has_database
from devserver.environment import API_HOST, API_PORT, DATABASE_NAME, STORAGE_DIRECTORY


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m devserver", description=__doc__)
    parser.add_argument(
        "--reset", action="store_true", help="first drop the *_e2e database and its photos"
    )
    return parser.parse_args()


def load_database() -> None:
    # sample_data imports models, which need django.setup() to have run.
    from devserver.sample_data import load_sample_data

    call_command("migrate", verbosity=0)
    call_command("load_reference_data", verbosity=0)
    if not get_user_model().objects.exists():
        load_sample_data()
    connection.close()


def main() -> None:
    if parse_arguments().reset:
        drop_database(DATABASE_NAME)
        shutil.rmtree(STORAGE_DIRECTORY, ignore_errors=True)
    if not has_database(DATABASE_NAME):
        create_database(DATABASE_NAME)
    os.environ["DJANGO_SETTINGS_MODULE"] = "devserver.settings"
    django.setup()
    load_database()
    uvicorn.run(
        "config.asgi:application",
        host=API_HOST,
        port=API_PORT,
        lifespan="off",
        log_level="warning",
        proxy_headers=False,
        # Node reuses an idle connection for up to 5 s, which races with the default timeout.
        timeout_keep_alive=60,
    )


if __name__ == "__main__":
    main()
