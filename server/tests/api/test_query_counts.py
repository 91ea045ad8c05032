from dev.factories import insert_agenda_item, insert_meeting
from tests.support.query_count import count_queries


def test_meeting_list_query_count_is_constant(runtime, bishop):
    expected_count = count_queries(runtime, lambda: bishop.get("/meetings?limit=1"))

    assert count_queries(runtime, lambda: bishop.get("/meetings?limit=200")) == expected_count


def test_agenda_query_count_is_constant(runtime, session, ward, bishop):
    meeting = insert_meeting(session, ward.series["council"])
    insert_agenda_item(session, meeting)
    expected_count = count_queries(runtime, lambda: bishop.get(f"/meetings/{meeting.id}/agenda"))

    for member in ward.members.values():
        insert_agenda_item(session, meeting, presenter_id=member.id)

    assert count_queries(runtime, lambda: bishop.get(f"/meetings/{meeting.id}/agenda")) == expected_count


def test_audit_log_query_count_is_constant(runtime, ward, admin):
    for name in ("Ruth Mbeki", "Don Whitaker", "Emily Larsen"):
        admin.patch(f"/members/{ward.members[name].id}", json={"active": False}).raise_for_status()
    expected_count = count_queries(runtime, lambda: admin.get("/audit-events?limit=1"))

    assert count_queries(runtime, lambda: admin.get("/audit-events?limit=200")) == expected_count
