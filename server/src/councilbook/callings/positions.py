"""The usual positions of each unit type, merged with an organization's settings."""

import csv
from functools import cache
from importlib.resources import files

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.callings.models import PositionSetting
from councilbook.callings.schemas import PositionRead, PositionWrite
from councilbook.core.errors import ConflictError
from councilbook.organizations.models import Organization, UnitType

MAX_SETTING_COUNT = 1000


def list_positions(session: Session, actor: Actor) -> list[PositionRead]:
    """Returns the positions in their customary order."""
    unit_type = session.get_one(Organization, actor.org_id).unit_type
    settings = session.scalars(
        select(PositionSetting).order_by(PositionSetting.unit, PositionSetting.position)
    )
    positions = _load_usual_positions(unit_type) | {
        (setting.unit, setting.position): setting.is_needed for setting in settings
    }
    return [
        PositionRead(unit=unit, position=position, is_needed=is_needed)
        for (unit, position), is_needed in positions.items()
    ]


def save_position(session: Session, actor: Actor, body: PositionWrite) -> None:
    session.execute(
        insert(PositionSetting)
        .values(org_id=actor.org_id, **body.model_dump())
        .on_conflict_do_update(constraint="position_settings_pkey", set_={"is_needed": body.is_needed})
    )
    if session.execute(select(func.count()).select_from(PositionSetting)).scalar_one() > MAX_SETTING_COUNT:
        raise ConflictError(f"The limit is {MAX_SETTING_COUNT} position settings", code="too_many_positions")


@cache
def _load_usual_positions(unit_type: UnitType) -> dict[tuple[str, str], bool | None]:
    lines = files("councilbook.callings").joinpath("positions.csv").read_text("utf-8").splitlines()
    return {
        (row["organization_unit"], row["position"]): True if row["is_needed"] == "true" else None
        for row in csv.DictReader(lines)
        if row["unit_type"] == unit_type
    }
