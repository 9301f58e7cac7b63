"""Create votes"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "vote_counts",
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("option_id", sa.Uuid(), nullable=False),
        sa.Column("vote_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["case_id", "option_id"],
            ["verdict_options.case_id", "verdict_options.id"],
            name=op.f("fk_vote_counts_case_id_option_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("case_id", "option_id", name=op.f("pk_vote_counts")),
    )
    op.create_table(
        "votes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("option_id", sa.Uuid(), nullable=False),
        sa.Column("previous_option_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["case_id", "option_id"],
            ["verdict_options.case_id", "verdict_options.id"],
            name="fk_votes_case_id_option_id",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_votes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "case_id", name=op.f("pk_votes")),
    )
    op.create_index(op.f("ix_votes_option_id"), "votes", ["option_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_votes_option_id"), table_name="votes")
    op.drop_table("votes")
    op.drop_table("vote_counts")
