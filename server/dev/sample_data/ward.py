"""The sample ward behind the test logins."""

from sqlalchemy.orm import Session

from dev.sample_data.action_items import add_action_items
from dev.sample_data.callings import add_callings
from dev.sample_data.meetings import add_meetings
from dev.sample_data.minutes import add_minutes
from dev.sample_data.organization import SampleWard, create_sample_organization
from dev.sample_data.sacrament import add_sacrament_meetings


def create_sample_ward(session: Session, *, with_records: bool, email_tag: str = "") -> SampleWard:
    """Without `with_records`, the ward has only its members and series."""
    ward = create_sample_organization(session, email_tag=email_tag)
    if with_records:
        for add_records in (
            add_meetings,
            add_minutes,
            add_action_items,
            add_callings,
            add_sacrament_meetings,
        ):
            add_records(session, ward)
            session.flush()
    return ward
