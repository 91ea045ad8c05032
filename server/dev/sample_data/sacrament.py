from datetime import datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from councilbook.core.clock import get_current_time
from councilbook.meetings.models import Meeting
from councilbook.sacrament.models import Invitation, PartKind, SundayKind
from councilbook.sacrament.parts import update_part
from councilbook.sacrament.programmes import update_programme
from councilbook.sacrament.queries import list_part_rows
from councilbook.sacrament.schemas import PartPatch, ProgrammePatch
from councilbook.sacrament.template import apply_programme_template
from dev.factories import insert_meeting
from dev.sample_data.organization import SampleWard

START_TIME = time(10, 30)


def insert_sacrament_meeting(session: Session, ward: SampleWard, **values: Any) -> Meeting:
    meeting = insert_meeting(session, ward.series["sacrament"], **values)
    apply_programme_template(session, meeting)
    return meeting


def add_sacrament_meetings(session: Session, ward: SampleWard) -> None:
    now = get_current_time().astimezone(ZoneInfo(ward.organization.time_zone))
    next_sunday = now.date() + timedelta(days=7 - now.isoweekday() % 7)

    def assign_person(kind: PartKind, key: str, **values: Any) -> tuple[PartKind, PartPatch]:
        return kind, PartPatch(member_id=ward.members[key].id, **values)

    def assign_speaker(key: str, topic: str, invitation: Invitation) -> tuple[PartKind, PartPatch]:
        return assign_person(PartKind.SPEAKER, key, topic=topic, invitation=invitation)

    def assign_hymn(kind: PartKind, number: int, title: str) -> tuple[PartKind, PartPatch]:
        return kind, PartPatch(hymn_number=number, hymn_title=title)

    def add_sunday(week_offset: int, patch: ProgrammePatch, *changes: tuple[PartKind, PartPatch]) -> Meeting:
        starts_at = datetime.combine(next_sunday + timedelta(weeks=week_offset), START_TIME, now.tzinfo)
        meeting = insert_sacrament_meeting(session, ward, starts_at=starts_at, location="Chapel")
        parts = [part for _, part in list_part_rows(session, [meeting.id]) if part]
        for kind, change in [assign_person(PartKind.PRESIDING, "bishop"), *changes]:
            part = next(part for part in parts if part.kind == kind)
            parts.remove(part)
            update_part(session, meeting.id, part.agenda_item_id, change)
        update_programme(session, meeting.id, patch)
        return meeting

    add_sunday(
        -3,
        ProgrammePatch(theme="Gratitude"),
        assign_person(PartKind.CONDUCTING, "José Núñez"),
        assign_hymn(PartKind.OPENING_HYMN, 241, "Count Your Blessings"),
        assign_person(PartKind.INVOCATION, "Emily Larsen"),
        assign_hymn(PartKind.SACRAMENT_HYMN, 169, "As Now We Take the Sacrament"),
        assign_speaker("councilMember", "A thankful heart", Invitation.CONFIRMED),
        assign_speaker("president", "Gratitude in hard times", Invitation.CONFIRMED),
        assign_hymn(PartKind.CLOSING_HYMN, 92, "For the Beauty of the Earth"),
        assign_person(PartKind.BENEDICTION, "admin"),
    )
    ward.meetings["nextSacrament"] = add_sunday(
        0,
        ProgrammePatch(theme="Ministering as the Saviour did"),
        assign_person(PartKind.CONDUCTING, "Don Whitaker"),
        assign_hymn(PartKind.OPENING_HYMN, 2, "The Spirit of God"),
        assign_person(PartKind.INVOCATION, "Ruth Mbeki"),
        (PartKind.ANNOUNCEMENTS, PartPatch(notes="Youth temple trip: meet at the chapel on Saturday at 8.")),
        assign_hymn(PartKind.SACRAMENT_HYMN, 193, "I Stand All Amazed"),
        assign_speaker("Ana Tuiasosopo", "Noticing the one", Invitation.CONFIRMED),
        assign_speaker("Emily Larsen", "Serving in small ways", Invitation.INVITED),
        assign_speaker("Peter O'Brien", "Charity never faileth", Invitation.DECLINED),
        (PartKind.INTERMEDIATE_MUSIC, PartPatch(hymn_title="Love One Another", topic="Ward choir")),
        assign_hymn(PartKind.CLOSING_HYMN, 220, "Lord, I Would Follow Thee"),
    )
    add_sunday(
        1,
        ProgrammePatch(kind=SundayKind.FAST),
        assign_person(PartKind.CONDUCTING, "bishop"),
        assign_hymn(PartKind.OPENING_HYMN, 136, "I Know That My Redeemer Lives"),
        assign_person(PartKind.INVOCATION, "assignee"),
        assign_hymn(PartKind.SACRAMENT_HYMN, 172, "In Humility, Our Savior"),
        assign_hymn(PartKind.CLOSING_HYMN, 85, "How Firm a Foundation"),
        assign_person(PartKind.BENEDICTION, "José Núñez"),
    )
    add_sunday(2, ProgrammePatch(kind=SundayKind.NO_MEETING, theme="Stake conference"))
    add_sunday(3, ProgrammePatch())
