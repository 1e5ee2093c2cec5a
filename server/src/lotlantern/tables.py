"""Imports every table, so that `metadata` is complete for Alembic and the tests."""

from lotlantern.database import Base

metadata = Base.metadata
