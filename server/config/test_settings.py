"""Settings for pytest and static analysis. PostgreSQL, at DATABASE_URL, is the only service that they use."""

import os
import secrets
from pathlib import Path

import environ

environ.Env.read_env(Path(__file__).resolve().parent.parent / ".env")
os.environ.setdefault("DATABASE_URL", "postgres:///galpi")
os.environ.update(
    SECRET_KEY=secrets.token_urlsafe(50),
    ALLOWED_HOSTS="testserver",
    REDIS_URL="redis://redis.invalid",
    EMAIL_URL="smtp://smtp.invalid",
    DEFAULT_FROM_EMAIL="no-reply@example.com",
)

from config.settings import *  # noqa: F403
from config.settings import CACHES, CHANNEL_LAYERS, DATABASES

# Catalogue search needs UTF-8, which is not the default of a cluster that was created under the C locale.
DATABASES["default"]["TEST"] = {"CHARSET": "UTF8", "TEMPLATE": "template0"}
# Concurrency tests queue up to 50 threads for the pool, however slow the machine is.
DATABASES["default"]["OPTIONS"]["pool"]["timeout"] = 120
CACHES["default"] = {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}
CHANNEL_LAYERS["default"] = {"BACKEND": "channels.layers.InMemoryChannelLayer"}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
SECURE_SSL_REDIRECT = False
