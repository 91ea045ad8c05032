from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
import time_machine

from councilbook.meetings.recurrence import list_occurrence_dates
from councilbook.meetings.schemas import RecurrenceRule
from councilbook.meetings.tasks import extend_recurring_series
from tests.support.api_user import get_error
from tests.support.meetings import (
    build_standing_item,
    create_item,
    create_meeting,
    get_agenda,
    list_meetings,
    list_titles,
    put_schedule,
)

WEEKLY = {
    "frequency": "weekly",
    "weekday": 0,
    "localTime": "09:00",
    "startsOn": "2027-03-01",
    "weeksOfMonth": [],
    "location": "",
    "recordingEnabled": False,
}


@pytest.fixture(autouse=True)
def clock():
    """Monday, 13 days before daylight saving begins in the sample ward's time zone."""
    with time_machine.travel(datetime(2027, 3, 1, 18, tzinfo=UTC)) as clock:
        yield clock


@pytest.fixture
def series(ward):
    return ward.series["council"]


@pytest.fixture
def occurrences(bishop, series):
    put_schedule(bishop, series, recurrence=WEEKLY).raise_for_status()
    return list_meetings(bishop)


def list_local_starts(user, time_format="%m-%d %H:%M"):
    return [
        datetime.fromisoformat(meeting["startsAt"])
        .astimezone(ZoneInfo("America/Denver"))
        .strftime(time_format)
        for meeting in list_meetings(user)
    ]


@pytest.mark.parametrize(
    ("fields", "expected_dates"),
    [
        ({"weekday": 3, "startsOn": "2027-04-15"}, ["04-21", "04-28"]),
        ({"frequency": "biweekly"}, ["03-07", "03-21", "04-04", "04-18"]),
        ({"frequency": "monthly", "weeksOfMonth": [1, 3]}, ["03-07", "03-21", "04-04", "04-18"]),
        ({"frequency": "monthly", "weekday": 2, "weeksOfMonth": [-1]}, ["03-30", "04-27"]),
        ({"frequency": "monthly", "weeksOfMonth": [4, -1]}, ["03-28", "04-25"]),
    ],
)
def test_rule_yields_its_dates(fields, expected_dates):
    rule = RecurrenceRule.model_validate(WEEKLY | fields)
    days = list_occurrence_dates(rule, date(2027, 3, 1), date(2027, 4, 30))
    assert [day.strftime("%m-%d") for day in days] == expected_dates


def test_local_time_is_constant_across_daylight_saving(occurrences):
    assert [meeting["startsAt"] for meeting in occurrences[:2]] == [
        "2027-03-07T16:00:00Z",
        "2027-03-14T15:00:00Z",
    ]


def test_periodic_task_extends_the_series_once(runtime, clock, bishop, occurrences):
    clock.shift(timedelta(weeks=1))
    extend_recurring_series(runtime)
    extend_recurring_series(runtime)
    assert list_local_starts(bishop)[-2:] == ["05-09 09:00", "05-16 09:00"]


def test_moved_occurrence_is_not_regenerated(bishop, series, occurrences):
    bishop.patch(f"/meetings/{occurrences[0]['id']}", json={"startsAt": "2027-03-09T02:00:00Z"})
    put_schedule(bishop, series, recurrence=WEEKLY | {"localTime": "10:00"})
    assert list_local_starts(bishop)[:2] == ["03-08 19:00", "03-14 10:00"]


def test_cancelled_occurrence_is_not_regenerated(bishop, series, occurrences):
    bishop.post(f"/meetings/{occurrences[0]['id']}/cancel")
    put_schedule(bishop, series, recurrence=WEEKLY)
    assert [meeting["status"] for meeting in list_meetings(bishop)] == ["cancelled"] + ["scheduled"] * 9


def test_date_with_a_meeting_gets_no_second_one(bishop, series):
    create_meeting(bishop, series, startsAt="2027-03-07T15:00:00Z")
    put_schedule(bishop, series, recurrence=WEEKLY)
    assert list_local_starts(bishop)[:2] == ["03-07 08:00", "03-14 09:00"]


def test_new_time_keeps_the_meetings(bishop, series, occurrences):
    put_schedule(bishop, series, recurrence=WEEKLY | {"localTime": "10:00"})
    assert [meeting["id"] for meeting in list_meetings(bishop)] == [meeting["id"] for meeting in occurrences]


def test_new_weekday_replaces_unedited_meetings(bishop, series, occurrences):
    put_schedule(bishop, series, recurrence=WEEKLY, standing_items=[build_standing_item("Prayer")])
    put_schedule(bishop, series, recurrence=WEEKLY | {"weekday": 2}).raise_for_status()
    assert set(list_local_starts(bishop, "%A")) == {"Tuesday"}


def test_removing_recurrence_keeps_edited_meetings(bishop, series, occurrences):
    create_item(bishop, occurrences[1]["id"], "Youth")
    put_schedule(bishop, series)
    assert list_meetings(bishop) == [occurrences[1]]


def test_new_meeting_uses_the_clients_item_ids(bishop, series):
    prayer, item_id = build_standing_item("Prayer"), "11111111-1111-4111-8111-111111111111"
    put_schedule(bishop, series, standing_items=[prayer])
    meeting_id = create_meeting(bishop, series, agendaItemIds={prayer["id"]: item_id})
    assert [item["id"] for item in get_agenda(bishop, meeting_id)["items"]] == [item_id]


def test_new_standing_items_frame_an_existing_agenda(bishop, series):
    meeting_id = create_meeting(bishop, series)
    create_item(bishop, meeting_id, "Youth")
    standing_items = [build_standing_item("Closing", isClosing=True), build_standing_item("Opening")]
    put_schedule(bishop, series, standing_items=standing_items)
    assert list_titles(bishop, meeting_id) == ["Opening", "Youth", "Closing"]


def test_changed_standing_item_keeps_fields_edited_in_a_meeting(bishop, series):
    prayer = build_standing_item("Prayer")
    put_schedule(bishop, series, standing_items=[prayer])
    meeting_id = create_meeting(bishop, series)
    bishop.patch(f"/agenda-items/{get_agenda(bishop, meeting_id)['items'][0]['id']}", json={"minutes": 9})
    put_schedule(bishop, series, standing_items=[prayer | {"title": "Invocation", "minutes": 2}])
    [item] = get_agenda(bishop, meeting_id)["items"]
    assert (item["title"], item["minutes"]) == ("Invocation", 9)


def test_removed_standing_item_stays_only_where_it_has_notes(bishop, series):
    put_schedule(bishop, series, standing_items=[build_standing_item("A"), build_standing_item("B")])
    meeting_id = create_meeting(bishop, series)
    bishop.patch(f"/agenda-items/{get_agenda(bishop, meeting_id)['items'][1]['id']}", json={"notes": "Keep"})
    put_schedule(bishop, series)
    assert list_titles(bishop, meeting_id) == ["B"]


def test_member_reads_only_own_series_schedules(council_member, series, occurrences):
    [schedule] = council_member.get("/series-schedules").json()
    assert (schedule["seriesId"], schedule["recurrence"]["localTime"]) == (str(series.id), "09:00:00")


@pytest.mark.parametrize("fields", [{"frequency": "monthly"}, {"weekday": 7}, {"localTime": "09:00Z"}])
def test_invalid_rule_is_rejected(bishop, series, fields):
    assert get_error(put_schedule(bishop, series, recurrence=WEEKLY | fields)) == (422, "invalid_input")


def test_leader_outside_series_cannot_set_schedule(president, ward):
    assert get_error(put_schedule(president, ward.series["bishopric"])) == (403, "not_visible")


def test_sacrament_occurrence_gets_the_template(bishop, ward):
    put_schedule(bishop, ward.series["sacrament"], recurrence=WEEKLY)
    assert "Opening hymn" in list_titles(bishop, list_meetings(bishop)[0]["id"])


def test_removing_recurrence_deletes_unplanned_sacrament_meetings(bishop, ward):
    put_schedule(bishop, ward.series["sacrament"], recurrence=WEEKLY)
    put_schedule(bishop, ward.series["sacrament"]).raise_for_status()
    assert list_meetings(bishop) == []
