from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, desc
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from councilbook.core.models import Base, OrgId, build_org_foreign_key


class SearchKind(StrEnum):
    MEETING = "meeting"
    DECISION = "decision"
    ACTION_ITEM = "actionItem"
    TRANSCRIPT = "transcript"


class SearchDocument(Base):
    """The index. Triggers on the source tables write it, and only `search_visible_documents` reads it."""

    __tablename__ = "search_documents"
    __table_args__ = (
        build_org_foreign_key("meeting_id", "meetings"),
        Index(
            "search_documents_latest_idx",
            "org_id",
            "kind",
            desc("occurred_at"),
            "source_id",
            "first_segment_index",
        ),
        Index(
            None, "org_id", "kind", "vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}
        ),
    )

    # The id of the meeting, draft entry, action item or recording.
    source_id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[SearchKind] = mapped_column(primary_key=True)
    # A transcript has one document per block of segments. For the other kinds this is 0.
    first_segment_index: Mapped[int] = mapped_column(primary_key=True)
    org_id: Mapped[OrgId]
    meeting_id: Mapped[UUID | None] = mapped_column(index=True)
    # Copied from the meeting, so that filtering and sorting need no join.
    series_id: Mapped[UUID | None]
    # The meeting's start, or an action item's creation.
    occurred_at: Mapped[datetime]
    # Null only inside a transaction that has changed the block's segments.
    vector: Mapped[str | None] = mapped_column(TSVECTOR)
