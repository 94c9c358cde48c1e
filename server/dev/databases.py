"""Creates and removes the PostgreSQL databases and Redis keys of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import Connection, make_url, text

from couplet.database import create_database_engine
from couplet.migrations import migrate_database
from couplet.runtime import Runtime
from couplet.settings import Settings


@contextmanager
def connect_to_server(database_url: str) -> Iterator[Connection]:
    engine = create_database_engine(replace_database_name(database_url, "postgres"))
    with engine.connect() as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")
    engine.dispose()


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def create_missing_database(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        if not connection.scalar(text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"))


@contextmanager
def create_temporary_database(revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server at DATABASE_URL, and drop it afterwards."""
    name = f"couplet_temporary_{uuid4().hex}"
    database_url = replace_database_name(Settings().database_url, name)
    create_missing_database(database_url)
    try:
        migrate_database(database_url, revision)
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def delete_redis_keys(runtime: Runtime) -> None:
    for key in runtime.redis.scan_iter(f"{runtime.settings.redis_key_prefix}:*", count=1000):
        runtime.redis.delete(key)
