"""Requests that the meeting and agenda tests repeat."""

from datetime import timedelta
from uuid import uuid4

from councilbook.core.clock import get_current_time


def format_time_from_now(**offset):
    return (get_current_time() + timedelta(**offset)).isoformat()


def post_meeting(user, series, *, days=1, **fields):
    body = {"id": str(uuid4()), "seriesId": str(series.id), "title": "Council"}
    return user.post("/meetings", json=body | {"startsAt": format_time_from_now(days=days)} | fields)


def create_meeting(user, series, **options):
    """Returns the meeting's id."""
    return post_meeting(user, series, **options).raise_for_status().json()["id"]


def post_item(user, meeting_id, title, **fields):
    body = {"id": str(uuid4()), "meetingId": str(meeting_id), "title": title}
    return user.post("/agenda-items", json=body | fields)


def create_item(user, meeting_id, title, **fields):
    """Returns the item's id."""
    return post_item(user, meeting_id, title, **fields).raise_for_status().json()["id"]


def post_transition(user, meeting_id, transition, **fields):
    return user.post(
        f"/meetings/{meeting_id}/{transition}", json={"occurredAt": format_time_from_now()} | fields
    )


def hold_meeting(user, meeting_id):
    for transition in ("start", "end"):
        post_transition(user, meeting_id, transition).raise_for_status()


def get_agenda(user, meeting_id):
    return user.get(f"/meetings/{meeting_id}/agenda").raise_for_status().json()


def list_titles(user, meeting_id):
    return [item["title"] for item in get_agenda(user, meeting_id)["items"]]


def list_meetings(user, **parameters):
    return user.get("/meetings", params=parameters).raise_for_status().json()["items"]


def build_standing_item(title, **fields):
    return {
        "id": str(uuid4()),
        "title": title,
        "presenterId": None,
        "minutes": 5,
        "isClosing": False,
    } | fields


def put_schedule(user, series, *, recurrence=None, standing_items=()):
    body = {"recurrence": recurrence, "standingItems": list(standing_items)}
    return user.put(f"/series-schedules/{series.id}", json=body)
