"""Imports every table, so that `metadata` is complete for Alembic and the tests."""

import lotlantern.cache.models
import lotlantern.complaints.models
import lotlantern.database
import lotlantern.inventory.models
import lotlantern.jobs
import lotlantern.recalls.models

metadata = lotlantern.database.Base.metadata
