"""Builds the recall name index from NHTSA's flat files."""

from collections.abc import Collection

import structlog
from sqlalchemy import delete, insert, select, text

from lotlantern.database import copy_rows
from lotlantern.errors import UpstreamError
from lotlantern.recalls.models import IndexedRecallName, RecallNameIndexBuild
from lotlantern.sources.nhtsa_flat_files import RecallName, fetch_recall_names
from lotlantern.state import AppState

# Recalls are never withdrawn, so a much shorter list means a file cut at a row boundary.
MIN_RETAINED_SHARE = 0.98

logger = structlog.get_logger()


async def sync_recall_names(state: AppState, allow_shrink: bool = False) -> int:
    """Replace the index and return its size. On UpstreamError the previous index stays."""
    names = await fetch_recall_names(state.sources)
    await replace_recall_names(state, names, allow_shrink)
    logger.info("recall_names_synced", name_count=len(names))
    return len(names)


async def replace_recall_names(
    state: AppState, names: Collection[RecallName], allow_shrink: bool = False
) -> None:
    async with state.engine.begin() as connection:
        # Serializes the job and the CLI. Readers are not blocked.
        await connection.execute(
            text(f"LOCK TABLE {RecallNameIndexBuild.__tablename__} IN EXCLUSIVE MODE")
        )
        previous_count = await connection.scalar(select(RecallNameIndexBuild.name_count)) or 0
        if not allow_shrink and len(names) < previous_count * MIN_RETAINED_SHARE:
            raise UpstreamError(
                f"The flat files have {len(names)} names, but the index has {previous_count}"
            )
        await connection.execute(delete(IndexedRecallName))
        await connection.execute(delete(RecallNameIndexBuild))
        rows = ((name.make, name.year, name.model) for name in names)
        await copy_rows(connection, IndexedRecallName.__table__, rows)
        await connection.execute(
            insert(RecallNameIndexBuild).values(built_at=state.clock(), name_count=len(names))
        )
    state.cache.memory.clear()
