"""Empty removed posts and comments."""

from alembic import op

revision = "0008"
down_revision = "0007"

# Triggers apply these rules, so that they hold for the moderator console's writes too.
EMPTY_POST_FUNCTION = """
CREATE FUNCTION empty_deleted_post() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.text := '';
    NEW.link_url := NULL;
    NEW.link_title := NULL;
    NEW.link_description := NULL;
    DELETE FROM likes WHERE post_id = NEW.id;
    DELETE FROM comments WHERE post_id = NEW.id;
    RETURN NEW;
END $$
"""
EMPTY_COMMENT_FUNCTION = """
CREATE FUNCTION empty_deleted_comment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.text := '';
    RETURN NEW;
END $$
"""
FUNCTION_NAMES_BY_TABLE = {"posts": "empty_deleted_post", "comments": "empty_deleted_comment"}


def upgrade() -> None:
    op.execute(EMPTY_POST_FUNCTION)
    op.execute(EMPTY_COMMENT_FUNCTION)
    for table_name, function_name in FUNCTION_NAMES_BY_TABLE.items():
        op.execute(
            f"CREATE TRIGGER empty_deleted BEFORE UPDATE ON {table_name} FOR EACH ROW "
            f"WHEN (NEW.deleted_at IS NOT NULL) EXECUTE FUNCTION {function_name}()"
        )


def downgrade() -> None:
    op.execute("DROP FUNCTION empty_deleted_post, empty_deleted_comment CASCADE")
