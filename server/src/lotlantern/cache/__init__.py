"""The upstream cache: PostgreSQL entries under a bounded in-process layer."""
