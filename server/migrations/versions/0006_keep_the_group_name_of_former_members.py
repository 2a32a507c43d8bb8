"""Keep the group name of former members."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("memberships", sa.Column("name_at_leaving", sa.Text()))


def downgrade() -> None:
    op.drop_column("memberships", "name_at_leaving")
