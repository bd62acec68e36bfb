from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from dev.mysql_database import create_temporary_schema, migrate_schema
from rimsmith.core.models import Base


def test_migrations_build_schema_of_models():
    with create_temporary_schema() as database_url:
        migrate_schema(database_url)

        engine = create_engine(database_url.set(drivername="mysql+pymysql"), poolclass=NullPool)
        with engine.connect() as connection:
            differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []
