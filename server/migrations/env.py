"""Runs Alembic on the current application's database."""

from alembic import context

import shoalbook.listings.models
import shoalbook.photos.models  # noqa: F401
from shoalbook.extensions import Base, db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
