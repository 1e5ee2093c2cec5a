"""The routes of the real sources, in their wire formats."""
