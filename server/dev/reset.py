"""Discards what the server derived from the stand-in sources under earlier faults."""

from lotlantern.recalls.name_index_sync import sync_recall_names
from lotlantern.state import AppState


async def reset_source_data(state: AppState) -> None:
    await sync_recall_names(state, allow_shrink=True)
    await state.cache.clear()
