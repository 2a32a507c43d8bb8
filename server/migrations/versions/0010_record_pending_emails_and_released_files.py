"""Record pending emails and released files."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"

# A trigger, so that cascades and the moderator console's deletions release their files too.
RELEASE_FILE_FUNCTION = """
CREATE FUNCTION release_media_file() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO released_files (media_id, storage_key) VALUES (OLD.id, OLD.storage_key);
    RETURN NULL;
END $$
"""


def upgrade() -> None:
    op.create_table(
        "pending_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_emails")),
    )
    op.create_table(
        "released_files",
        sa.Column("media_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("media_id", name=op.f("pk_released_files")),
    )
    op.execute(RELEASE_FILE_FUNCTION)
    op.execute(
        "CREATE TRIGGER release_file AFTER DELETE ON media_objects "
        "FOR EACH ROW EXECUTE FUNCTION release_media_file()"
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION release_media_file CASCADE")
    op.drop_table("released_files")
    op.drop_table("pending_emails")
