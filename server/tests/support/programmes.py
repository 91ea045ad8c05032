from datetime import timedelta

from councilbook.core.clock import get_current_time
from dev.sample_data.sacrament import insert_sacrament_meeting


def insert_sunday(session, ward, day_offset=7, **values):
    starts_at = get_current_time() + timedelta(days=day_offset)
    return insert_sacrament_meeting(session, ward, starts_at=starts_at, **values)


def find_part(programme, kind):
    return next(part for part in programme["parts"] if part["kind"] == kind)


def patch_part(user, meeting, kind, **fields):
    """Changes the first part of `kind`, and returns the response."""
    part = find_part(user.get(f"/programmes/{meeting.id}").json(), kind)
    return user.patch(f"/programmes/{meeting.id}/parts/{part['id']}", json=fields)
