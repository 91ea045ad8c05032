from sqlalchemy import func, select
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.organizations.models import Series, SeriesMember
from councilbook.organizations.schemas import SeriesCreate, SeriesRead


def list_series(session: Session) -> list[SeriesRead]:
    member_ids = select(SeriesMember.member_id).where(SeriesMember.series_id == Series.id).scalar_subquery()
    statement = select(
        Series.id,
        Series.name,
        Series.type,
        Series.recording_allowed,
        func.array(member_ids).label("member_ids"),
    )
    return [SeriesRead.model_validate(row) for row in session.execute(statement.order_by(Series.name))]


def create_series(session: Session, actor: Actor, body: SeriesCreate) -> SeriesRead:
    session.add(Series(org_id=actor.org_id, **body.model_dump(exclude={"member_ids"})))
    session.flush()
    session.add_all(
        SeriesMember(org_id=actor.org_id, series_id=body.id, member_id=member_id)
        for member_id in set(body.member_ids)
    )
    return SeriesRead.model_validate(body)
