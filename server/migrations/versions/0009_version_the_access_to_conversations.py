"""Version the access to conversations."""

from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.alter_column("conversations", "system_sequence", new_column_name="access_version")


def downgrade() -> None:
    op.alter_column("conversations", "access_version", new_column_name="system_sequence")
