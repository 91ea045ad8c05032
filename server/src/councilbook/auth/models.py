from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from councilbook.core.models import Base, CreatedAt, PrimaryKey

AccountId = Annotated[UUID, mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"), index=True)]


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]


class AuthSession(Base):
    """One signed-in phone. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    account_id: Mapped[AccountId]
    expires_at: Mapped[datetime]


class EmailChallenge(Base):
    """A one-time code that was emailed to `email`."""

    __tablename__ = "email_challenges"

    id: Mapped[PrimaryKey]
    email: Mapped[str]
    code_digest: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class AuthorizationCode(Base):
    __tablename__ = "authorization_codes"

    code_digest: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[AccountId]
    redirect_uri: Mapped[str]
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]


class IdempotencyKey(Base):
    """A queued edit that has been applied."""

    __tablename__ = "idempotency_keys"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), primary_key=True)
    key: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]
