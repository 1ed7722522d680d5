"""Checks PostgreSQL and Redis, then creates and migrates the database at DATABASE_URL."""

import argparse
import os
import shutil
import sys

import django
import psycopg
from django.conf import settings
from django.core.management import call_command
from psycopg import sql
from redis import RedisError

from config.environment import get_required_variable
from duly.core.redis import get_redis


def create_database(*, is_reset: bool) -> None:
    name = settings.DATABASES["default"]["NAME"]
    identifier = sql.Identifier(str(name))
    url = get_required_variable("DATABASE_URL")
    with psycopg.connect(url, dbname="postgres", autocommit=True, connect_timeout=5) as connection:
        if is_reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))


def prepare_services(*, is_reset: bool) -> None:
    try:
        get_redis().ping()
        create_database(is_reset=is_reset)
    except RedisError as error:
        sys.exit(f"Redis is not reachable. Start it, or set REDIS_URL in .env. ({error})")
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not usable. Start it, or set DATABASE_URL in .env. ({reason})")
    if is_reset:
        get_redis().flushdb()
        shutil.rmtree(settings.DEV_DATA_DIRECTORY, ignore_errors=True)
    call_command("migrate", verbosity=0)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="delete all existing data first")
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    django.setup()
    prepare_services(is_reset=parser.parse_args().reset)
