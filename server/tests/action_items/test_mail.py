import uuid
from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import update

from councilbook.action_items.tasks import enqueue_due_mail_jobs
from councilbook.core.clock import get_current_time
from councilbook.core.errors import UnavailableError
from councilbook.jobs.models import Job
from councilbook.meetings.models import MeetingStatus
from councilbook.minutes.models import EntryKind, EntryReview
from dev.factories import insert_action_item, insert_draft_entry, insert_meeting

DUE_DATE = date(2026, 1, 15)
# 07:00 in the sample ward's time zone.
DUE_MAIL_TIME = datetime(2026, 1, 15, 14, tzinfo=UTC)


def assign_item(assigner, member):
    body = {"id": str(uuid.uuid4()), "title": "Visit the Hansens", "assigneeId": str(member.id)}
    return assigner.post("/action-items", json=body).json()["id"]


@pytest.fixture
def deliver_mail(run_due_jobs, outbox):
    """Runs the due jobs and returns every `(recipient, subject)` so far, from the oldest."""

    def run_and_list():
        run_due_jobs()
        return [(mail.recipient, mail.subject) for mail in reversed(outbox.list_mail())]

    return run_and_list


@pytest.fixture
def deliver_due_mail(runtime, deliver_mail):
    def sweep_at(instant):
        with time_machine.travel(instant):
            enqueue_due_mail_jobs(runtime)
            return deliver_mail()

    return sweep_at


@pytest.fixture
def meeting_in_review(session, ward):
    """Has two accepted action items for the member "assignee"."""
    meeting = insert_meeting(session, ward.series["council"], status=MeetingStatus.REVIEW)
    assignee = ward.members["assignee"]
    for _ in range(2):
        entry = insert_draft_entry(
            session, meeting, kind=EntryKind.ACTION_ITEM, review=EntryReview.ACCEPTED, assignee_id=assignee.id
        )
        values = {"meeting_id": meeting.id, "draft_entry_id": entry.id, "due_date": DUE_DATE}
        insert_action_item(session, assignee, ward.members["bishop"], **values)
    return meeting


def test_assignment_mail_links_to_the_item_and_omits_its_title(bishop, assignee, run_due_jobs, outbox):
    item_id = assign_item(bishop, assignee.member)
    run_due_jobs()
    [mail] = outbox.list_mail("assignee@example.org")
    assert f"https://testserver/open/actions/{item_id}" in mail.body
    assert "Hansens" not in mail.subject + mail.body


def test_job_that_runs_again_sends_nothing(session, bishop, assignee, deliver_mail):
    assign_item(bishop, assignee.member)
    deliver_mail()
    session.execute(update(Job).values(finished_at=None, lease_expires_at=None))
    assert deliver_mail() == [("assignee@example.org", "You have a new action item")]


def test_refused_mail_is_sent_once_by_the_retry(monkeypatch, bishop, assignee, outbox, deliver_mail):
    def refuse_mail(mail):
        raise UnavailableError("The SMTP server is down")

    assign_item(bishop, assignee.member)
    with monkeypatch.context() as patch:
        patch.setattr(outbox, "send_mail", refuse_mail)
        assert deliver_mail() == []
    with time_machine.travel(get_current_time() + timedelta(minutes=2)):
        assert len(deliver_mail()) == 1


def test_reassignment_mails_the_new_assignee(bishop, assignee, president, deliver_mail):
    item_id = assign_item(bishop, assignee.member)
    deliver_mail()
    bishop.patch(f"/action-items/{item_id}", json={"assigneeId": str(president.member.id)})
    assert [recipient for recipient, _ in deliver_mail()] == ["assignee@example.org", "president@example.org"]


def test_taking_over_an_item_sends_no_mail(session, bishop, assignee, admin, deliver_mail):
    item = insert_action_item(session, assignee.member, bishop.member)
    admin.patch(f"/action-items/{item.id}", json={"assigneeId": str(admin.member.id)})
    assert deliver_mail() == []


def test_member_who_turned_mail_off_gets_none(session, bishop, assignee, deliver_mail):
    assignee.member.receives_email = False
    session.flush()
    assign_item(bishop, assignee.member)
    assert deliver_mail() == []


def test_member_without_an_account_gets_none(ward, bishop, deliver_mail):
    assign_item(bishop, ward.members["Don Whitaker"])
    assert deliver_mail() == []


def test_draft_items_are_not_announced_before_approval(bishop, assignee, meeting_in_review, deliver_mail):
    assign_item(bishop, assignee.member)
    assert deliver_mail() == [("assignee@example.org", "You have a new action item")]


def test_approval_sends_one_mail_for_a_members_items(bishop, meeting_in_review, deliver_mail):
    bishop.post(f"/meetings/{meeting_in_review.id}/approve").raise_for_status()
    assert deliver_mail() == [("assignee@example.org", "You have 2 new action items")]


def test_second_approval_sends_nothing(admin, meeting_in_review, deliver_mail):
    for step in ("approve", "reopen", "approve"):
        admin.post(f"/meetings/{meeting_in_review.id}/{step}").raise_for_status()
        messages = deliver_mail()
    assert len(messages) == 1


def test_due_mail_is_sent_once_on_the_due_date(session, bishop, deliver_due_mail):
    insert_action_item(session, bishop.member, bishop.member, due_date=DUE_DATE)
    deliver_due_mail(DUE_MAIL_TIME)
    messages = deliver_due_mail(DUE_MAIL_TIME + timedelta(hours=1))
    assert messages == [("bishop@example.org", "An action item is due today")]


def test_due_mail_waits_for_the_local_morning(session, bishop, deliver_due_mail):
    insert_action_item(session, bishop.member, bishop.member, due_date=DUE_DATE)
    assert deliver_due_mail(DUE_MAIL_TIME - timedelta(minutes=1)) == []


def test_moved_due_date_gets_its_own_mail(session, bishop, deliver_due_mail):
    item = insert_action_item(session, bishop.member, bishop.member, due_date=DUE_DATE)
    deliver_due_mail(DUE_MAIL_TIME)
    bishop.patch(f"/action-items/{item.id}", json={"dueDate": "2026-01-16"})
    assert len(deliver_due_mail(DUE_MAIL_TIME + timedelta(days=1))) == 2


def test_finished_item_gets_no_due_mail(session, bishop, deliver_due_mail):
    insert_action_item(session, bishop.member, bishop.member, due_date=DUE_DATE, status="done")
    assert deliver_due_mail(DUE_MAIL_TIME) == []


def test_draft_item_gets_no_due_mail_before_approval(meeting_in_review, deliver_due_mail):
    assert deliver_due_mail(DUE_MAIL_TIME) == []
