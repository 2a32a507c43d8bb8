"""Track store refunds"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

STORE_NAME = sa.Enum("appStore", "googlePlay", name="storename", native_enum=False, length=32)


def upgrade() -> None:
    op.add_column(
        "stickers", sa.Column("is_retired", sa.Boolean(), server_default="false", nullable=False)
    )
    op.drop_constraint("uq_stickers_pack_id_file_name", "stickers")
    op.create_index("ix_stickers_pack_id", "stickers", ["pack_id"])

    op.add_column("purchases", sa.Column("store", STORE_NAME, nullable=False))
    op.add_column(
        "purchases",
        sa.Column("needs_acknowledgement", sa.Boolean(), server_default="false", nullable=False),
    )
    op.drop_constraint("uq_purchases_store_receipt_id", "purchases")
    op.create_unique_constraint(
        "uq_purchases_store_store_receipt_id", "purchases", ["store", "store_receipt_id"]
    )

    op.create_table(
        "refund_events",
        sa.Column("store", STORE_NAME, nullable=False),
        sa.Column("event_id", sa.Text(), nullable=False),
        sa.Column("store_receipt_id", sa.Text(), nullable=False),
        sa.Column("is_reversal", sa.Boolean(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("store", "event_id", name="pk_refund_events"),
    )
    op.create_index(
        "ix_refund_events_store_store_receipt_id", "refund_events", ["store", "store_receipt_id"]
    )


def downgrade() -> None:
    op.drop_table("refund_events")

    op.drop_constraint("uq_purchases_store_store_receipt_id", "purchases")
    op.create_unique_constraint("uq_purchases_store_receipt_id", "purchases", ["store_receipt_id"])
    op.drop_column("purchases", "needs_acknowledgement")
    op.drop_column("purchases", "store")

    op.drop_index("ix_stickers_pack_id", "stickers")
    op.create_unique_constraint(
        "uq_stickers_pack_id_file_name", "stickers", ["pack_id", "file_name"]
    )
    op.drop_column("stickers", "is_retired")
