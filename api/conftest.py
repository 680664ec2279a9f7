import pytest
from django.core.cache import cache
from rest_framework.test import APIClient

from users.tests.factories import UserFactory, create_client


@pytest.fixture(autouse=True)
def use_temporary_storage(settings, tmp_path):
    settings.STORAGES = {
        "default": {
            "BACKEND": "django.core.files.storage.FileSystemStorage",
            "OPTIONS": {"location": tmp_path / "storage"},
        },
    }


@pytest.fixture(autouse=True)
def clear_cache():
    cache.clear()


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def other_user(db):
    return UserFactory()


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def user_client(user):
    return create_client(user)


@pytest.fixture
def other_user_client(other_user):
    return create_client(other_user)
