"""The production settings, adjusted for plain HTTP without nginx. serverEnvironment.ts sets the environment."""

from config.settings import *  # noqa: F403

ROOT_URLCONF = "galpi_dev.urls"
ASGI_APPLICATION = "galpi_dev.asgi.application"

SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
