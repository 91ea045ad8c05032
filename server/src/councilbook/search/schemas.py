from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from councilbook.action_items.models import ActionItemStatus
from councilbook.core.schemas import WITHOUT_NUL, ApiModel
from councilbook.search.models import SearchKind


class SearchQuery(ApiModel):
    """`offset` and `limit` apply to each group. With `kind`, the other groups are empty."""

    q: Annotated[str, StringConstraints(max_length=200, pattern=WITHOUT_NUL)]
    kind: SearchKind | None = None
    offset: int = Field(default=0, ge=0, le=2000)
    limit: int = Field(default=5, ge=1, le=50)


class SnippetRange(ApiModel):
    """Offsets in UTF-16 code units. `end` is exclusive."""

    start: int
    end: int


class Snippet(ApiModel):
    text: str
    highlights: list[SnippetRange]


class SearchResult(ApiModel):
    """`sourceId` is the id of the meeting, draft entry, action item or recording."""

    kind: SearchKind
    source_id: UUID
    snippet: Snippet
    meeting_id: UUID | None
    meeting_title: str | None
    meeting_starts_at: datetime | None
    start_sec: float | None = None
    assignee_id: UUID | None = None
    status: ActionItemStatus | None = None


class SearchGroup(ApiModel):
    items: list[SearchResult]
    has_more: bool


class SearchResults(ApiModel):
    meetings: SearchGroup
    decisions: SearchGroup
    action_items: SearchGroup
    transcripts: SearchGroup
