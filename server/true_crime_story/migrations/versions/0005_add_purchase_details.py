"""Add purchase details to subscriptions"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("subscriptions", sa.Column("product_id", sa.Text()))
    op.add_column("subscriptions", sa.Column("is_in_grace_period", sa.Boolean()))
    op.add_column("subscriptions", sa.Column("replaced_purchase_id", sa.Text()))
    op.add_column("subscriptions", sa.Column("fetched_at", sa.DateTime(timezone=True)))
    op.execute(
        "UPDATE subscriptions "
        "SET product_id = 'premium_' || plan, is_in_grace_period = false, fetched_at = now()"
    )
    for column_name in ("product_id", "is_in_grace_period", "fetched_at"):
        op.alter_column("subscriptions", column_name, nullable=False)
    op.create_index(
        op.f("ix_subscriptions_replaced_purchase_id"), "subscriptions", ["replaced_purchase_id"]
    )


def downgrade() -> None:
    for column_name in ("product_id", "is_in_grace_period", "replaced_purchase_id", "fetched_at"):
        op.drop_column("subscriptions", column_name)
