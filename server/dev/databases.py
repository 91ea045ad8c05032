"""Creates and drops development, test and benchmark databases."""

import psycopg
import redis
from psycopg import sql
from sqlalchemy import make_url

from councilbook.core.settings import Settings


def connect_to_server(database_url: str) -> psycopg.Connection[tuple[object, ...]]:
    """Connects to the maintenance database of the server at `database_url`."""
    url = make_url(replace_database_name(database_url, "postgres")).set(drivername="postgresql")
    return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5)


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def create_database(database_url: str, *, template_name: str = "template0") -> None:
    """Does nothing when the database exists."""
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE {} ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name), sql.Identifier(template_name)))


def drop_database(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name)))


def delete_redis_keys(settings: Settings) -> None:
    with redis.Redis.from_url(settings.redis_url) as client:
        for key in client.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            client.delete(key)
