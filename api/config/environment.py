import os

import environ
from django.core.exceptions import ImproperlyConfigured

REQUIRED_VARIABLES = [
    "SECRET_KEY",
    "ALLOWED_HOSTS",
    "DATABASE_URL",
    "REDIS_URL",
    "STORAGE_OPTIONS",
    "EMAIL_URL",
    "EMAIL_FROM",
    "PASSKEY_RP_ID",
    "IOS_APP_ID",
    "ANDROID_PACKAGE_NAME",
    "ANDROID_CERT_FINGERPRINTS",
]


def load_environment() -> environ.Env:
    """Raise ImproperlyConfigured with the name of each required variable that is unset or blank."""
    missing_names = [name for name in REQUIRED_VARIABLES if not os.environ.get(name, "").strip()]
    if missing_names:
        raise ImproperlyConfigured(f"Missing environment variables: {', '.join(missing_names)}")
    return environ.Env()
