import os
import secrets
import subprocess
import sys
from pathlib import Path

API_DIRECTORY = Path(__file__).resolve().parents[3] / "api"
PASSKEY_RP_ID = "api.example.org"


def build_production_variables(**overrides: str) -> dict[str, str]:
    return {
        "SECRET_KEY": secrets.token_urlsafe(48),
        "ALLOWED_HOSTS": "127.0.0.1",
        "DATABASE_URL": "postgresql://database.invalid/clearfathom",
        "REDIS_URL": "redis://redis.invalid",
        "STORAGE_OPTIONS": '{"location": "/nonexistent"}',
        "EMAIL_URL": "smtp://smtp.invalid:25",
        "EMAIL_FROM": "Clearfathom <sign-in@example.org>",
        "PASSKEY_RP_ID": PASSKEY_RP_ID,
        "IOS_APP_ID": "ABCDE12345.org.example.clearfathom",
        "ANDROID_PACKAGE_NAME": "org.example.clearfathom",
        "ANDROID_CERT_FINGERPRINTS": ":".join(["AB"] * 32),
        **overrides,
    }


def build_process_environment(variables: dict[str, str]) -> dict[str, str]:
    """Inherit only what Python and libpq need: this process may have the dev settings."""
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name in ("PATH", "HOME", "LD_LIBRARY_PATH", "TMPDIR") or name.startswith("PG")
    }
    return {**inherited, **variables}


def run_management_command(
    arguments: list[str], variables: dict[str, str]
) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=API_DIRECTORY,
        env=build_process_environment(variables),
        capture_output=True,
        text=True,
    )
