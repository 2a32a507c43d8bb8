"""Hide later edits from former members."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0011"
down_revision = "0010"

CLEAR_FUNCTION = """
CREATE FUNCTION clear_bodies_at_leaving() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.bodies_at_leaving := NULL;
    RETURN NEW;
END $$
"""


def upgrade() -> None:
    op.add_column("messages", sa.Column("bodies_at_leaving", postgresql.JSONB()))
    op.execute(CLEAR_FUNCTION)
    op.execute(
        "CREATE TRIGGER clear_bodies BEFORE UPDATE ON messages FOR EACH ROW "
        "WHEN (NEW.deleted_for_all) EXECUTE FUNCTION clear_bodies_at_leaving()"
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION clear_bodies_at_leaving CASCADE")
    op.drop_column("messages", "bodies_at_leaving")
