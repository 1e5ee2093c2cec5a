"""Create the upstream cache, the complaint rows, the recall name index and the job runs."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "cache_entries",
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("payload", sa.LargeBinary, nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "complaints",
        sa.Column(
            "list_key",
            sa.Text,
            sa.ForeignKey("cache_entries.key", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("position", sa.Integer, primary_key=True),
        sa.Column("odi_number", sa.BigInteger, nullable=False),
        sa.Column("product_name", sa.Text, nullable=False),
        sa.Column("components", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("incident_date", sa.Date),
        sa.Column("filed_date", sa.Date),
        sa.Column("crash", sa.Boolean, nullable=False),
        sa.Column("fire", sa.Boolean, nullable=False),
        sa.Column("injury_count", sa.SmallInteger, nullable=False),
        sa.Column("death_count", sa.SmallInteger, nullable=False),
        sa.Column("summary", sa.Text, nullable=False),
        sa.Column(
            "search_text",
            sa.Text,
            sa.Computed('lower(summary COLLATE "C")', persisted=True),
            nullable=False,
        ),
    )
    # Keeps long narratives uncompressed and in the row, since a search reads every one.
    op.execute("ALTER TABLE complaints SET (toast_tuple_target = 8160)")
    op.create_table(
        "recall_names",
        sa.Column("make", sa.Text, primary_key=True),
        sa.Column("year", sa.SmallInteger, primary_key=True),
        sa.Column("model", sa.Text, primary_key=True),
    )
    op.create_table(
        "recall_name_index_builds",
        sa.Column("built_at", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("name_count", sa.Integer, nullable=False),
    )
    op.create_table(
        "job_runs",
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("job_runs")
    op.drop_table("recall_name_index_builds")
    op.drop_table("recall_names")
    op.drop_table("complaints")
    op.drop_table("cache_entries")
