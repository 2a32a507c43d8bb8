"""Synchronize and search messages."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"

# Triggers apply these rules, so that they hold for the moderator console's writes too.
RECORD_UPDATE_FUNCTION = """
CREATE FUNCTION record_message_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE conversations SET change_sequence = change_sequence + 1
    WHERE id = NEW.conversation_id
    RETURNING change_sequence INTO NEW.change_sequence;

    IF NEW.deleted_for_all THEN
        NEW.body := NULL;
        NEW.search_vector := NULL;
        NEW.media_id := NULL;
        NEW.lat := NULL;
        NEW.lng := NULL;
        NEW.sticker_id := NULL;
        NEW.reply_to_id := NULL;
        NEW.story_id := NULL;
        NEW.mentioned_user_ids := '{}';
        NEW.system_event := NULL;
        NEW.is_forwarded := false;
        NEW.edited_at := NULL;
        NEW.pinned_at := NULL;
        DELETE FROM message_reactions WHERE message_id = NEW.id;
    END IF;
    RETURN NEW;
END $$
"""
# A deleted row leaves no tombstone to synchronize, so devices must replace their caches.
RECORD_DELETE_FUNCTION = """
CREATE FUNCTION record_message_delete() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE memberships SET cache_version = cache_version + 1
    WHERE conversation_id IN (SELECT conversation_id FROM deleted_messages);
    RETURN NULL;
END $$
"""
PARTIAL_INDEXES = [
    ("ix_messages_attachments", "sequence_number", "media_id IS NOT NULL"),
    ("ix_messages_pinned", "pinned_at", "pinned_at IS NOT NULL"),
    ("ix_messages_updated", "change_sequence", "change_sequence > sequence_number"),
]


def upgrade() -> None:
    op.add_column(
        "conversations",
        sa.Column("system_sequence", sa.BigInteger(), server_default="0", nullable=False),
    )
    op.add_column(
        "memberships",
        sa.Column("has_opened", sa.Boolean(), server_default=sa.true(), nullable=False),
    )
    op.add_column("messages", sa.Column("search_vector", postgresql.TSVECTOR()))
    op.create_index(
        "ix_messages_search_vector", "messages", ["search_vector"], postgresql_using="gin"
    )
    op.drop_index("ix_messages_conversation_id_change_sequence", "messages")
    for name, column, condition in PARTIAL_INDEXES:
        op.create_index(
            name, "messages", ["conversation_id", column], postgresql_where=sa.text(condition)
        )
    op.execute(RECORD_UPDATE_FUNCTION)
    op.execute(
        "CREATE TRIGGER record_update BEFORE UPDATE ON messages "
        "FOR EACH ROW EXECUTE FUNCTION record_message_update()"
    )
    op.execute(RECORD_DELETE_FUNCTION)
    op.execute(
        "CREATE TRIGGER record_delete AFTER DELETE ON messages "
        "REFERENCING OLD TABLE AS deleted_messages "
        "FOR EACH STATEMENT EXECUTE FUNCTION record_message_delete()"
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION record_message_update, record_message_delete CASCADE")
    for name, _, _ in PARTIAL_INDEXES:
        op.drop_index(name, "messages")
    op.create_index(
        "ix_messages_conversation_id_change_sequence",
        "messages",
        ["conversation_id", "change_sequence"],
    )
    op.drop_column("messages", "search_vector")
    op.drop_column("memberships", "has_opened")
    op.drop_column("conversations", "system_sequence")
