from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from councilbook.action_items.models import ActionItemStatus
from councilbook.core.pagination import PageQuery
from councilbook.core.schemas import WITHOUT_NUL, ApiModel, Day, Instant, PatchModel, Title, build_patch_field

CommentBody = Annotated[str, StringConstraints(min_length=1, max_length=2000, pattern=WITHOUT_NUL)]


class ActionItemScope(StrEnum):
    MINE = "mine"
    ASSIGNED_BY_ME = "assignedByMe"
    ALL = "all"


class ActionItemStatusFilter(StrEnum):
    UNFINISHED = "unfinished"
    OPEN = "open"
    IN_PROGRESS = "inProgress"
    DONE = "done"
    CANCELLED = "cancelled"


class ActionItemQuery(PageQuery):
    """`scope` defaults to `all` within a meeting or series, and otherwise to `mine`."""

    scope: ActionItemScope | None = None
    status: ActionItemStatusFilter | None = None
    meeting_id: UUID | None = None
    series_id: UUID | None = None


class ActionItemCreate(ApiModel):
    id: UUID
    title: Title
    assignee_id: UUID
    meeting_id: UUID | None = None
    due_date: Day | None = None
    created_at: Instant | None = None


class CommentDraft(ApiModel):
    id: UUID
    body: CommentBody


class ActionItemPatch(PatchModel):
    """`changedAt` is when the user changed `status`. The status `cancelled` requires `comment`."""

    title: Title = build_patch_field()
    assignee_id: UUID = build_patch_field()
    due_date: Day | None = build_patch_field()
    status: ActionItemStatus = build_patch_field()
    comment: CommentDraft | None = None
    changed_at: Instant | None = None

    @model_validator(mode="after")
    def require_cancellation_comment(self) -> Self:
        if self.status == ActionItemStatus.CANCELLED and self.comment is None:
            raise ValueError("comment is required when status is cancelled")
        return self


class ActionItemRead(ApiModel):
    """The `meeting...` fields after `meetingId`, and `seriesId`, are null when the meeting is hidden."""

    id: UUID
    title: str
    assignee_id: UUID
    assigned_by: UUID
    reassigned_by: UUID | None
    due_date: date | None
    status: ActionItemStatus
    is_overdue: bool
    created_at: datetime
    finished_at: datetime | None
    comment_count: int
    meeting_id: UUID | None
    meeting_title: str | None
    meeting_starts_at: datetime | None
    series_id: UUID | None


class ActionItemStatusCounts(ApiModel):
    open: int = 0
    in_progress: int = 0
    done: int = 0
    cancelled: int = 0
    overdue: int = 0


class ActionItemCounts(ApiModel):
    """`all` is null for the role `member`."""

    mine: ActionItemStatusCounts
    assigned_by_me: ActionItemStatusCounts
    all: ActionItemStatusCounts | None = None


class CommentQuery(PageQuery):
    action_item_id: UUID


class CommentCreate(CommentDraft):
    action_item_id: UUID
    created_at: Instant | None = None


class CommentPatch(PatchModel):
    body: CommentBody = build_patch_field()


class CommentRead(ApiModel):
    id: UUID
    action_item_id: UUID
    author_id: UUID
    body: str
    is_cancellation: bool
    created_at: datetime
