from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from couplet.database import Base
from couplet.discovery import import_feature_modules


def test_migrated_schema_matches_the_models(runtime):
    import_feature_modules("models")

    with runtime.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []
