from pathlib import Path

import pytest
from django.core.cache import caches
from pytest_django import Settings
from rest_framework.test import APIClient

from accounts.models import User
from accounts.tests.helpers import create_api_client
from accounts.tokens import issue_device_token


@pytest.fixture(autouse=True)
def media_root(settings: Settings, tmp_path: Path) -> Path:
    media_directory = tmp_path / "media"
    settings.MEDIA_ROOT = settings.SENDFILE_ROOT = str(media_directory)
    return media_directory


@pytest.fixture(autouse=True)
def clear_caches() -> None:
    for cache in caches.all():
        cache.clear()


@pytest.fixture
def user(db: None) -> User:
    return User.objects.create_user("student@example.com")


@pytest.fixture
def api_client(user: User) -> APIClient:
    """A client that is signed in as `user`."""
    return create_api_client(issue_device_token(user))
