"""Create unused media files"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "unused_media_files",
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("unused_since", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("path", name=op.f("pk_unused_media_files")),
    )


def downgrade() -> None:
    op.drop_table("unused_media_files")
