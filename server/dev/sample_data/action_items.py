from sqlalchemy.orm import Session

from dev.sample_data.organization import SampleWard


def add_action_items(session: Session, ward: SampleWard) -> None:
    pass
