from uuid import uuid4

import pytest

from councilbook.agenda import ordering
from dev.factories import insert_agenda_item, insert_meeting, mark_meeting_approved
from tests.support.api_user import get_error
from tests.support.meetings import (
    build_standing_item,
    create_item,
    create_meeting,
    get_agenda,
    list_titles,
    post_item,
    put_schedule,
)


@pytest.fixture
def meeting(session, ward):
    return insert_meeting(session, ward.series["council"])


@pytest.fixture
def item_ids(bishop, meeting):
    return {title: create_item(bishop, meeting.id, title) for title in "ABC"}


def move_item(user, item_id, after_item_id):
    return user.post(f"/agenda-items/{item_id}/move", json={"afterItemId": after_item_id})


def test_new_item_goes_last(council_member, meeting, item_ids):
    create_item(council_member, meeting.id, "D")
    assert list_titles(council_member, meeting.id) == ["A", "B", "C", "D"]


def test_members_item_goes_before_closing_items(bishop, council_member, ward):
    standing_items = [build_standing_item("Opening"), build_standing_item("Closing", isClosing=True)]
    put_schedule(bishop, ward.series["council"], standing_items=standing_items)
    meeting_id = create_meeting(bishop, ward.series["council"])
    create_item(council_member, meeting_id, "Youth")
    assert list_titles(bishop, meeting_id) == ["Opening", "Youth", "Closing"]


@pytest.mark.parametrize(
    ("moved", "anchor", "expected_order"),
    [("C", None, "CAB"), ("A", "C", "BCA"), ("A", "B", "BAC"), ("C", "A", "ACB"), ("B", "A", "ABC")],
)
def test_move_puts_item_after_anchor(bishop, meeting, item_ids, moved, anchor, expected_order):
    move_item(bishop, item_ids[moved], item_ids.get(anchor))
    assert list_titles(bishop, meeting.id) == list(expected_order)


def test_member_moves_own_item_past_others(council_member, meeting, item_ids):
    move_item(council_member, create_item(council_member, meeting.id, "D"), None)
    assert list_titles(council_member, meeting.id) == ["D", "A", "B", "C"]


def test_deleted_item_still_anchors_a_move(bishop, meeting, item_ids):
    bishop.delete(f"/agenda-items/{item_ids['C']}")
    move_item(bishop, item_ids["A"], item_ids["C"])
    assert list_titles(bishop, meeting.id) == ["B", "A"]


def test_anchor_from_another_meeting_is_rejected(session, ward, bishop, item_ids):
    anchor = insert_agenda_item(session, insert_meeting(session, ward.series["council"]))
    assert get_error(move_item(bishop, item_ids["A"], str(anchor.id))) == (422, "invalid_input")


def test_stale_move_keeps_notes(bishop, president, meeting, item_ids):
    president.patch(f"/agenda-items/{item_ids['C']}", json={"notes": "Ask the clerk"})
    move_item(bishop, item_ids["C"], None)
    assert get_agenda(bishop, meeting.id)["items"][0]["notes"] == "Ask the clerk"


def test_patch_overwrites_only_its_fields(bishop, president, item_ids):
    president.patch(f"/agenda-items/{item_ids['A']}", json={"notes": "First", "minutes": 20})
    item = bishop.patch(f"/agenda-items/{item_ids['A']}", json={"notes": "Second"}).json()
    assert (item["notes"], item["minutes"]) == ("Second", 20)


def test_restore_returns_item_to_its_position(bishop, meeting, item_ids):
    bishop.delete(f"/agenda-items/{item_ids['B']}")
    assert list_titles(bishop, meeting.id) == ["A", "C"]
    bishop.post(f"/agenda-items/{item_ids['B']}/restore")
    assert list_titles(bishop, meeting.id) == ["A", "B", "C"]


def test_text_for_deleted_item_is_refused(bishop, item_ids):
    bishop.delete(f"/agenda-items/{item_ids['A']}")
    response = bishop.patch(f"/agenda-items/{item_ids['A']}", json={"notes": "Too late"})
    assert get_error(response) == (409, "agenda_item_deleted")


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [("PATCH", "", {"title": "X"}), ("DELETE", "", None), ("POST", "/move", {"afterItemId": None})],
)
def test_member_cannot_change_others_item(council_member, item_ids, method, suffix, body):
    response = council_member.request(method, f"/agenda-items/{item_ids['B']}{suffix}", json=body)
    assert get_error(response) == (403, "forbidden")


def test_outsider_cannot_add_item(assignee, meeting):
    assert get_error(post_item(assignee, meeting.id, "A")) == (403, "not_visible")


def test_approved_meeting_refuses_edit(session, bishop, meeting, item_ids):
    mark_meeting_approved(session, meeting, bishop.member)
    response = bishop.patch(f"/agenda-items/{item_ids['A']}", json={"notes": "Late"})
    assert get_error(response) == (409, "meeting_approved")


@pytest.mark.parametrize(
    "fields", [{"minutes": 0}, {"minutes": 121}, {"notes": "x" * 10_001}, {"presenterId": str(uuid4())}]
)
def test_invalid_field_is_rejected(bishop, meeting, fields):
    assert get_error(post_item(bishop, meeting.id, "A", **fields)) == (422, "invalid_input")


def test_reused_id_is_a_conflict(bishop, meeting, item_ids):
    assert get_error(post_item(bishop, meeting.id, "A", id=item_ids["A"])) == (409, "duplicate")


def test_full_agenda_refuses_item(monkeypatch, bishop, meeting, item_ids):
    monkeypatch.setattr(ordering, "MAX_ITEM_COUNT", len(item_ids))
    assert get_error(post_item(bishop, meeting.id, "D")) == (409, "agenda_full")
