"""The dev server's inputs, and local values for the variables that production requires."""

import json
import os
import secrets
from pathlib import Path
from urllib.parse import urlsplit

# With no host or user, libpq connects through the local socket as the OS account.
DATABASE_URL = os.environ.get("DATABASE_URL") or "postgresql:///clearfathom"
REDIS_URL = os.environ.get("REDIS_URL")
API_HOST = os.environ.get("API_HOST", "127.0.0.1")
API_PORT = int(os.environ.get("API_PORT", "8000"))
PREVIEW_ORIGIN = os.environ.get("PREVIEW_ORIGIN", "http://localhost:8082")

DATABASE_NAME = urlsplit(DATABASE_URL).path.removeprefix("/")
LOCAL_DIRECTORY = Path(__file__).resolve().parents[3] / ".local"
STORAGE_DIRECTORY = LOCAL_DIRECTORY / "storage" / DATABASE_NAME


def load_secret_key() -> str:
    """Return this checkout's random key. A published key would let the LAN forge tokens."""
    key_path = LOCAL_DIRECTORY / "secret-key"
    LOCAL_DIRECTORY.mkdir(exist_ok=True)
    key_path.touch(mode=0o600)
    # Append mode never truncates, so a concurrent process cannot read an empty key.
    with key_path.open("a") as key_file:
        if key_file.tell() == 0:
            key_file.write(secrets.token_urlsafe(48))
    return key_path.read_text()


def export_production_variables() -> None:
    os.environ.update(
        SECRET_KEY=load_secret_key(),
        # A phone connects to whichever LAN address this computer has.
        ALLOWED_HOSTS="*",
        PROXY_COUNT="0",
        DATABASE_URL=DATABASE_URL,
        REDIS_URL=REDIS_URL or "redis://unused.invalid",
        STORAGE_OPTIONS=json.dumps({"location": str(STORAGE_DIRECTORY)}),
        EMAIL_URL="smtp://unused.invalid:25",
        EMAIL_FROM="Clearfathom <sign-in@example.org>",
        PASSKEY_RP_ID="localhost",
        IOS_APP_ID="0000000000.org.example.clearfathom",
        ANDROID_PACKAGE_NAME="org.example.clearfathom",
        ANDROID_CERT_FINGERPRINTS=":".join(["00"] * 32),
    )
