"""Index the reads of former members."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

# A trigger, so that the moderator console's writes count too.
RECORD_UPDATE_FUNCTION = """
CREATE FUNCTION record_update_for_former_members() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    UPDATE memberships SET last_update_sequence = NEW.change_sequence
    WHERE conversation_id = NEW.conversation_id
        AND NEW.sequence_number > joined_sequence AND NEW.sequence_number <= left_sequence;
    RETURN NULL;
END $$
"""
RECORD_PAST_UPDATES = """
UPDATE memberships SET last_update_sequence = (
    SELECT max(change_sequence) FROM messages
    WHERE conversation_id = memberships.conversation_id
        AND sequence_number > joined_sequence AND sequence_number <= left_sequence
)
WHERE left_sequence IS NOT NULL
"""


def upgrade() -> None:
    op.add_column("memberships", sa.Column("last_update_sequence", sa.BigInteger()))
    op.execute(RECORD_UPDATE_FUNCTION)
    op.execute(
        "CREATE TRIGGER record_update_for_former_members AFTER UPDATE ON messages "
        "FOR EACH ROW EXECUTE FUNCTION record_update_for_former_members()"
    )
    op.execute(RECORD_PAST_UPDATES)
    op.create_index(
        "ix_messages_edited_after_leaving",
        "messages",
        ["conversation_id"],
        postgresql_where=sa.text("bodies_at_leaving IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_messages_edited_after_leaving", "messages")
    op.execute("DROP FUNCTION record_update_for_former_members CASCADE")
    op.drop_column("memberships", "last_update_sequence")
