from uuid import UUID

from councilbook.jobs.runner import JobContext, JobType
from councilbook.meetings.locking import lock_meeting
from councilbook.meetings.models import Meeting
from councilbook.minutes.generation import DRAFT_FROM_NOTES_JOB, REVIEWABLE_STATUSES, draft_entries_from_notes


def draft_late_notes(context: JobContext) -> None:
    meeting_id = UUID(context.job.payload["meeting_id"])
    with context.begin_transaction(is_final=True) as session:
        if session.get(Meeting, meeting_id) is None:
            return
        meeting = lock_meeting(session, meeting_id)
        if meeting.status in REVIEWABLE_STATUSES:
            draft_entries_from_notes(session, meeting)


JOB_TYPES = [JobType(DRAFT_FROM_NOTES_JOB, draft_late_notes)]
