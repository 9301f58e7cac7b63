"""Create devices"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "devices",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum("en", "ar", "de", "ja", "ru", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("session_token_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_token_id"],
            ["session_tokens.id"],
            name=op.f("fk_devices_session_token_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_session_token_id"), "devices", ["session_token_id"])
    op.create_index(op.f("ix_devices_expires_at"), "devices", ["expires_at"])


def downgrade() -> None:
    op.drop_table("devices")
