"""Action items that came from no draft entry, in every status."""

from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from councilbook.action_items.models import UNFINISHED_STATUSES, ActionItem, ActionItemStatus, Comment
from councilbook.core.clock import get_current_time, get_local_date
from councilbook.meetings.models import Meeting, MeetingStatus
from dev.factories import insert_action_item
from dev.sample_data.organization import SampleWard

# Title, assignee key, series key, days until the due date, and status.
ITEMS = [
    ("Reserve the cultural hall for the ward dinner", "bishop", "council", -3, ActionItemStatus.IN_PROGRESS),
    ("Call the Hansens about speaking", "bishop", "bishopric", 2, ActionItemStatus.OPEN),
    ("Plan the training for new teachers", "bishop", None, 20, ActionItemStatus.OPEN),
    ("Submit the quarterly report", "admin", "bishopric", -1, ActionItemStatus.OPEN),
    ("Update the building cleaning schedule", "admin", "council", 5, ActionItemStatus.OPEN),
    ("Arrange meals for the Nguyen family", "president", "council", 0, ActionItemStatus.IN_PROGRESS),
    ("Find two drivers for the temple trip", "councilMember", "council", 4, ActionItemStatus.OPEN),
    ("Get a quote for tuning the chapel piano", "Peter O'Brien", "council", 12, ActionItemStatus.OPEN),
    ("Thank the youth for shovelling the walks", "bishop", None, -6, ActionItemStatus.DONE),
    ("Rent extra tables", "bishop", "council", -2, ActionItemStatus.CANCELLED),
]
# Item title: author key and body of each comment.
COMMENTS = {
    "Reserve the cultural hall for the ward dinner": [
        ("bishop", "The 14th is taken by the stake. I asked about the 21st."),
        ("president", "The 21st works for the Relief Society."),
    ],
    "Rent extra tables": [("bishop", "The stake center is lending us theirs.")],
}


def add_action_items(session: Session, ward: SampleWard) -> None:
    now, today = get_current_time(), get_local_date(ward.organization.time_zone)
    for title, assignee_key, series_key, day_offset, status in ITEMS:
        meeting = _find_last_approved_meeting(session, ward, series_key) if series_key else None
        item = insert_action_item(
            session,
            ward.members[assignee_key],
            ward.members["bishop"],
            title=title,
            meeting_id=meeting.id if meeting else None,
            due_date=today + timedelta(days=day_offset),
            status=status,
            created_at=now - timedelta(days=7),
            finished_at=None if status in UNFINISHED_STATUSES else now - timedelta(days=3),
        )
        session.add_all(
            Comment(
                org_id=item.org_id,
                action_item_id=item.id,
                author_id=ward.members[author_key].id,
                body=body,
                is_cancellation=status == ActionItemStatus.CANCELLED,
                created_at=now - timedelta(days=3 - index),
            )
            for index, (author_key, body) in enumerate(COMMENTS.get(title, []))
        )
    # The sample items count as announced, so that the outbox shows only what the developer causes.
    session.execute(
        update(ActionItem)
        .where(ActionItem.org_id == ward.organization.id)
        .values(mailed_assignee_id=ActionItem.assignee_id, mailed_due_date=ActionItem.due_date)
    )


def _find_last_approved_meeting(session: Session, ward: SampleWard, series_key: str) -> Meeting | None:
    return session.scalar(
        select(Meeting)
        .where(Meeting.series_id == ward.series[series_key].id, Meeting.status == MeetingStatus.APPROVED)
        .order_by(Meeting.starts_at.desc())
        .limit(1)
    )
