from sqlalchemy.orm import Session

from dev.sample_data.organization import SampleWard


def add_meetings(session: Session, ward: SampleWard) -> None:
    pass
