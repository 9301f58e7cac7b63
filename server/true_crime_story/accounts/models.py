from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from true_crime_story.database import Base
from true_crime_story.language import Language


class LineSpacing(StrEnum):
    COMPACT = "compact"
    REGULAR = "regular"
    RELAXED = "relaxed"


class PageTheme(StrEnum):
    CHARCOAL = "charcoal"
    BLACK = "black"
    SEPIA = "sepia"


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class User(Base):
    """An account. Every table with its data references it with ON DELETE CASCADE."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Only an address whose ownership was proved, because sign-in methods are linked by it.
    email: Mapped[str | None] = mapped_column(unique=True)
    language: Mapped[Language] = mapped_column(default=Language.EN)
    text_size: Mapped[int] = mapped_column(default=18)
    line_spacing: Mapped[LineSpacing] = mapped_column(default=LineSpacing.REGULAR)
    page_theme: Mapped[PageTheme] = mapped_column(default=PageTheme.CHARCOAL)
    alerts_on: Mapped[bool] = mapped_column(default=False)
    trial_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class SessionToken(Base):
    """One sign-in. Deleting the row revokes its JWT and every renewal of it."""

    __tablename__ = "session_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class EmailCode(Base):
    """The latest sign-in code sent to an address."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimit(Base):
    """The number of requests for one key in the window that ends at `expires_at`."""

    __tablename__ = "rate_limits"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


class SignInNonce(Base):
    """A nonce that was issued for an Apple or Google sign-in and is not used yet."""

    __tablename__ = "sign_in_nonces"

    nonce_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class Identity(Base):
    """An Apple or Google account that signs in to a user."""

    __tablename__ = "identities"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


class AppleRefreshToken(Base):
    """Kept only to be revoked. Deleting the user clears `user_id`, which queues the revocation."""

    __tablename__ = "apple_refresh_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    client_id: Mapped[str]
    token: Mapped[str]
