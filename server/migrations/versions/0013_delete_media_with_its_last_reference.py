"""Delete media with its last reference."""

from alembic import op

revision = "0013"
down_revision = "0012"

MEDIA_COLUMNS = [
    ("users", "avatar_media_id"),
    ("users", "background_media_id"),
    ("conversations", "photo_media_id"),
    ("messages", "media_id"),
    ("stories", "media_id"),
    ("post_photos", "media_id"),
    ("posts", "link_media_id"),
]
# Triggers apply these rules, so that they hold for the moderator console's writes too. They run
# as their owner, so that the console's role needs no further privileges.
DELETE_MEDIA_FUNCTION = """
CREATE FUNCTION delete_unreferenced_media() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
DECLARE
    detached_id uuid := to_jsonb(OLD) ->> TG_ARGV[0];
BEGIN
    -- The lock waits for transactions that are attaching the media; the DELETE sees their rows.
    PERFORM FROM media_objects WHERE id = detached_id FOR UPDATE;
    DELETE FROM media_objects WHERE id = detached_id
        AND NOT EXISTS (SELECT FROM media_references WHERE media_id = detached_id);
    RETURN NULL;
END $$
"""
DETACH_MEDIA_FUNCTION = """
CREATE FUNCTION detach_post_media() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path FROM CURRENT AS $$
BEGIN
    NEW.link_media_id := NULL;
    DELETE FROM post_photos WHERE post_id = NEW.id;
    RETURN NEW;
END $$
"""


def upgrade() -> None:
    selects = [f"SELECT {column} AS media_id FROM {table}" for table, column in MEDIA_COLUMNS]
    op.execute(f"CREATE VIEW media_references AS {' UNION ALL '.join(selects)}")

    op.execute(DELETE_MEDIA_FUNCTION)
    for table, column in MEDIA_COLUMNS:
        conditions_by_event = {
            "update": f"OLD.{column} IS NOT NULL AND OLD.{column} IS DISTINCT FROM NEW.{column}",
            "delete": f"OLD.{column} IS NOT NULL",
        }
        for event, condition in conditions_by_event.items():
            # Deferred to the commit, so that a transaction can move media to another column.
            op.execute(
                f"CREATE CONSTRAINT TRIGGER detach_{column}_on_{event} AFTER {event} ON {table} "
                f"INITIALLY DEFERRED FOR EACH ROW WHEN ({condition}) "
                f"EXECUTE FUNCTION delete_unreferenced_media('{column}')"
            )

    op.execute(DETACH_MEDIA_FUNCTION)
    op.execute(
        "CREATE TRIGGER detach_media BEFORE UPDATE ON posts FOR EACH ROW "
        "WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION detach_post_media()"
    )

    # Apply the triggers to posts that are already removed. No event may stay pending, because
    # later migrations share this transaction.
    op.execute("SET CONSTRAINTS ALL IMMEDIATE")
    op.execute("UPDATE posts SET link_media_id = NULL WHERE deleted_at IS NOT NULL")


def downgrade() -> None:
    op.execute("DROP FUNCTION delete_unreferenced_media, detach_post_media CASCADE")
    op.execute("DROP VIEW media_references")
