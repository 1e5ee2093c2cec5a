"""Clients of vPIC, NHTSA and EPA: the only code that knows their wire formats."""
