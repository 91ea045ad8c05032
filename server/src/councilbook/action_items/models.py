from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from councilbook.core.models import Base, CreatedAt, OrgId, PrimaryKey, build_org_foreign_key


class ActionItemStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "inProgress"
    DONE = "done"
    CANCELLED = "cancelled"


UNFINISHED_STATUSES = (ActionItemStatus.OPEN, ActionItemStatus.IN_PROGRESS)


class ActionItem(Base):
    __tablename__ = "action_items"
    __table_args__ = (
        UniqueConstraint("org_id", "id"),
        build_org_foreign_key("meeting_id", "meetings"),
        build_org_foreign_key("draft_entry_id", "draft_entries", on_delete="SET NULL"),
        build_org_foreign_key("assignee_id", "members"),
        build_org_foreign_key("assigned_by", "members"),
        build_org_foreign_key("reassigned_by", "members"),
        Index(
            "action_items_finish_time_idx",
            "org_id",
            "status",
            text("coalesce(finished_at, created_at)"),
            "id",
        ),
        Index(None, "due_date", postgresql_where=text("status IN ('open', 'inProgress')")),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    meeting_id: Mapped[UUID | None] = mapped_column(index=True)
    draft_entry_id: Mapped[UUID | None] = mapped_column(unique=True)
    title: Mapped[str]
    assignee_id: Mapped[UUID] = mapped_column(index=True)
    assigned_by: Mapped[UUID] = mapped_column(index=True)
    # Set by a trigger. A leader who passes on their own item keeps access to it as an assigner.
    reassigned_by: Mapped[UUID | None] = mapped_column(index=True)
    due_date: Mapped[date | None]
    status: Mapped[ActionItemStatus] = mapped_column(default=ActionItemStatus.OPEN)
    created_at: Mapped[CreatedAt]
    finished_at: Mapped[datetime | None]
    # The values of `assignee_id` and `due_date` for which a mail job has claimed the item.
    mailed_assignee_id: Mapped[UUID | None]
    mailed_due_date: Mapped[date | None]


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (
        build_org_foreign_key("action_item_id", "action_items"),
        build_org_foreign_key("author_id", "members"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[OrgId]
    action_item_id: Mapped[UUID] = mapped_column(index=True)
    author_id: Mapped[UUID]
    body: Mapped[str]
    # True for the reason that cancelling requires.
    is_cancellation: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
