"""Create the upstream cache, the complaint rows and the recall name index."""

revision = "0001"
down_revision = None


def upgrade() -> None:
    pass


def downgrade() -> None:
    pass
