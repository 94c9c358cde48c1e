"""Schema migrations. They live in the package so that an installed wheel can apply them."""

from alembic import command
from alembic.config import Config


def migrate_database(database_url: str, revision: str = "head") -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "couplet:migrations")
    command.upgrade(config, revision)
