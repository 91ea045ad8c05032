"""The sample ward's organization, members and series."""

from dataclasses import dataclass, field

from sqlalchemy.orm import Session

from councilbook.auth.models import Account
from councilbook.auth.service import get_or_create_account
from councilbook.meetings.models import Meeting
from councilbook.organizations.models import (
    Member,
    MemberEmail,
    Organization,
    Series,
    SeriesMember,
    SeriesType,
    UnitType,
)
from dev.factories import insert_row
from dev.sample_data.people import NAMES_WITHOUT_ACCOUNT, SAMPLE_PEOPLE, get_sample_email

SAMPLE_SERIES = {
    "council": ("Ward Council", SeriesType.COUNCIL),
    "bishopric": ("Bishopric", SeriesType.PRESIDENCY),
    "reliefSociety": ("Relief Society Presidency", SeriesType.PRESIDENCY),
    "sacrament": ("Sacrament Meeting", SeriesType.SACRAMENT),
}


@dataclass
class SampleWard:
    organization: Organization
    accounts: dict[str, Account] = field(default_factory=dict)
    # By `SamplePerson.key`, or by name for a member without an account.
    members: dict[str, Member] = field(default_factory=dict)
    series: dict[str, Series] = field(default_factory=dict)
    meetings: dict[str, Meeting] = field(default_factory=dict)


def create_sample_organization(session: Session, *, email_tag: str = "") -> SampleWard:
    organization = insert_row(
        session, Organization(name="Cedar Ridge Ward", unit_type=UnitType.WARD, time_zone="America/Denver")
    )
    ward, org_id = SampleWard(organization), organization.id
    for key, (name, series_type) in SAMPLE_SERIES.items():
        series = Series(org_id=org_id, name=name, type=series_type, recording_allowed=key == "council")
        ward.series[key] = insert_row(session, series)
    for person in SAMPLE_PEOPLE:
        account = get_or_create_account(session, email=get_sample_email(person.key, email_tag))
        member = insert_row(
            session,
            Member(org_id=org_id, auth_user_id=account.id, display_name=person.name, role=person.role),
        )
        session.add(MemberEmail(org_id=org_id, member_id=member.id, email=account.email))
        session.add_all(
            SeriesMember(org_id=org_id, series_id=ward.series[key].id, member_id=member.id)
            for key in person.series_keys
        )
        ward.accounts[person.key], ward.members[person.key] = account, member
    for name in NAMES_WITHOUT_ACCOUNT:
        ward.members[name] = insert_row(session, Member(org_id=org_id, display_name=name))
    return ward
