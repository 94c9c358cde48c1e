"""Alembic environment: migrates the database that the caller or DATABASE_URL names."""

from alembic import context

from couplet.database import Base, create_database_engine
from couplet.discovery import import_feature_modules
from couplet.settings import Settings

import_feature_modules("models")
engine = create_database_engine(context.config.attributes.get("database_url") or Settings().database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
