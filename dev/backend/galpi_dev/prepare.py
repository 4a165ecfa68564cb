"""Checks the prerequisites, then creates, migrates and seeds the database at DATABASE_URL."""

import csv
import io
import os
import sys
from argparse import ArgumentParser
from pathlib import Path

import django
import psycopg
import redis
from django.apps import apps
from django.conf import settings
from django.contrib.auth import get_user_model
from django.contrib.auth.hashers import make_password
from django.core.management import call_command
from psycopg import sql
from psycopg.conninfo import make_conninfo


def prepare_redis(*, reset: bool) -> None:
    client = redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=5)
    client.ping()
    if reset:
        for key in client.scan_iter(f"{settings.REDIS_KEY_PREFIX}:*"):
            client.delete(key)


def prepare_database(*, reset: bool) -> None:
    name = settings.DATABASES["default"]["NAME"]
    maintenance_conninfo = make_conninfo(os.environ["DATABASE_URL"], dbname="postgres", connect_timeout=5)
    with psycopg.connect(maintenance_conninfo, autocommit=True) as connection:
        if reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def create_admin_login(email: str, password: str) -> None:
    defaults = {"password": lambda: make_password(password), "is_staff": True, "is_superuser": True}
    get_user_model().objects.get_or_create(email=email, defaults=defaults)


def replace_papers(catalogue_path: Path) -> None:
    """Deletes the papers first, because an import may not change both the file and the key of a published one."""
    with catalogue_path.open(encoding="utf-8-sig", newline="") as file:
        paper_ids = [row["id"] for row in csv.DictReader(file)]
    apps.get_model("papers", "Paper").objects.filter(id__in=paper_ids).delete()
    call_command("import_papers", catalogue_path, stdout=io.StringIO())


def main() -> None:
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="Drop the database and delete the Redis keys first.")
    parser.add_argument("--admin", nargs=2, required=True, metavar=("EMAIL", "PASSWORD"))
    parser.add_argument("--catalogue", type=Path, required=True, help="The CSV file to import.")
    options = parser.parse_args()

    try:
        prepare_redis(reset=options.reset)
        prepare_database(reset=options.reset)
    except redis.RedisError as error:
        sys.exit(f"Redis is unreachable. Start it, or set REDIS_URL. ({error})")
    except psycopg.errors.InsufficientPrivilege:
        sys.exit("The PostgreSQL role may not create the database. Grant it CREATEDB, or set DATABASE_URL.")
    except psycopg.OperationalError as error:
        sys.exit(f"PostgreSQL is unreachable. Start it, or set DATABASE_URL. ({str(error).splitlines()[0]})")

    django.setup()
    call_command("migrate", verbosity=0)
    create_admin_login(*options.admin)
    replace_papers(options.catalogue)


if __name__ == "__main__":
    main()
