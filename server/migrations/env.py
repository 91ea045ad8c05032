from alembic import context

from councilbook.core.database import create_database_engine
from councilbook.core.settings import DatabaseSettings, load_settings
from councilbook.metadata import load_metadata

database_url = context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    context.run_migrations()
engine.dispose()
