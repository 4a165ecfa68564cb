import io
import os
import subprocess
import sys

import pytest
from django.conf import settings
from django.core.management import call_command

from config import celery_app


def run_deployment_check(**variables: str) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING", "--settings", "config.settings"],
        cwd=settings.BASE_DIR,
        env=os.environ | variables,
        capture_output=True,
        text=True,
    )


def test_production_settings_pass_the_deployment_check() -> None:
    result = run_deployment_check()

    assert result.returncode == 0, result.stderr


def test_production_settings_refuse_an_empty_secret_key() -> None:
    assert "SECRET_KEY environment variable is empty" in run_deployment_check(SECRET_KEY="").stderr


@pytest.mark.django_db
def test_migrations_match_the_models() -> None:
    call_command("makemigrations", check=True)


def test_openapi_file_matches_the_views() -> None:
    schema = io.StringIO()
    call_command("spectacular", validate=True, fail_on_warn=True, stdout=schema)

    assert schema.getvalue() == (settings.BASE_DIR / "openapi.yaml").read_text(), "Run `npm run generate:api`"


def test_every_scheduled_task_exists() -> None:
    celery_app.loader.import_default_modules()

    assert {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()} <= set(celery_app.tasks)
