import io
import os
import subprocess
import sys
import tomllib
from importlib.metadata import packages_distributions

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


def list_development_modules() -> list[str]:
    """Returns the top-level modules that `poetry install --only main` does not install."""
    packages = tomllib.loads((settings.BASE_DIR / "poetry.lock").read_text())["package"]
    development_names = {package["name"] for package in packages if "main" not in package["groups"]}
    return [
        module_name
        for module_name, package_names in packages_distributions().items()
        if {name.lower().replace("_", "-") for name in package_names} <= development_names
    ]


def test_server_loads_without_the_development_packages() -> None:
    # None in sys.modules makes the import of that module fail.
    script = "import sys; sys.modules.update(dict.fromkeys(sys.argv[1:])); import config.asgi, config.urls"

    subprocess.run([sys.executable, "-c", script, *list_development_modules()], cwd=settings.BASE_DIR, check=True)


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
