from datetime import timedelta
from typing import Any

from sqlalchemy.orm import Session

from councilbook.callings.models import Calling, PlannedRelease
from councilbook.callings.steps import update_status
from councilbook.core.clock import get_local_date
from dev.factories import insert_row
from dev.sample_data.organization import SampleWard

# Unit, position, holder (a member's key, or a name) and days served.
SERVING = [
    ("Bishopric", "Bishop", "bishop", 940),
    ("Bishopric", "Bishopric First Counselor", "Don Whitaker", 940),
    ("Bishopric", "Bishopric Second Counselor", "José Núñez", 410),
    ("Bishopric", "Ward Executive Secretary", "admin", 620),
    ("Elders Quorum", "Elders Quorum President", "councilMember", 505),
    ("Elders Quorum", "Elders Quorum First Counselor", "Peter O'Brien", 505),
    ("Elders Quorum", "Elders Quorum Second Counselor", "Samuel Adeyemi", 130),
    ("Relief Society", "Relief Society President", "president", 770),
    ("Relief Society", "Relief Society First Counselor", "Ruth Mbeki", 770),
    ("Relief Society", "Relief Society Second Counselor", "Hannah Lindqvist", 215),
    ("Young Women", "Young Women President", "Ana Tuiasosopo", 330),
    ("Young Women", "Young Women First Counselor", "Claire Dubois", 330),
    ("Primary", "Primary President", "Emily Larsen", 1180),
    ("Primary", "Primary First Counselor", "Mei Tanaka", 95),
    ("Primary", "Primary Second Counselor", "Joy Bennett", 95),
    ("Sunday School", "Sunday School President", "Marcus Webb", 280),
    ("Sunday School", "Sunday School First Counselor", "Tomás Rivera", 280),
    ("Sunday School", "Sunday School Second Counselor", "Eli Sorensen", 45),
]


def insert_calling(session: Session, ward: SampleWard, holder: str, **values: Any) -> Calling:
    """`holder` is a key of `ward.members`, or a name. An integer value is a date, in days before today."""
    today = get_local_date(ward.organization.time_zone)
    member = ward.members.get(holder)
    defaults = {
        "unit": "Primary",
        "position": "Primary Teacher",
        "member_id": member.id if member else None,
        "member_name": None if member else holder,
        "proposed_by": ward.members["bishop"].id,
    }
    dates = {name: today - timedelta(days=value) for name, value in values.items() if isinstance(value, int)}
    calling = Calling(org_id=ward.organization.id, **defaults | values | dates)
    update_status(calling)
    return insert_row(session, calling)


def insert_planned_release(session: Session, ward: SampleWard, calling: Calling) -> PlannedRelease:
    release_date = get_local_date(ward.organization.time_zone)
    return insert_row(
        session, PlannedRelease(org_id=calling.org_id, calling_id=calling.id, release_date=release_date)
    )


def add_callings(session: Session, ward: SampleWard) -> None:
    def add_calling(holder: str, unit: str, position: str, **step_days: int) -> Calling:
        return insert_calling(session, ward, holder, unit=unit, position=position, **step_days)

    for unit, position, holder, day_count in SERVING:
        add_calling(holder, unit, position, sustained_at=day_count, set_apart_at=day_count)
    add_calling("Owen Price", "Music", "Choir Director", extended_at=12, sustained_at=7)
    teacher = add_calling("Laura Chen", "Primary", "Primary Teacher", sustained_at=700, set_apart_at=700)
    insert_planned_release(session, ward, teacher)
    add_calling("assignee", "Primary", "Primary Teacher", proposed_at=16, approved_at=9, extended_at=3)
    add_calling("Nora Haddad", "Young Women", "Young Women Second Counselor", proposed_at=11, approved_at=4)
    add_calling("Peter O'Brien", "Bishopric", "Ward Clerk", proposed_at=2)
    add_calling("Victor Hale", "Bishopric", "Ward Clerk", sustained_at=1100, released_at=21)
    add_calling("Ian Foster", "Bishopric", "Ward Clerk", proposed_at=30, approved_at=23, declined_at=17)
    add_calling("president", "Primary", "Primary Teacher", sustained_at=1500, released_at=770)
