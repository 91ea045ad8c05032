"""The time zones that the app offers. Hermes cannot enumerate them."""

from functools import cache
from importlib.resources import files

ZONE_NAME_COLUMN_INDEX = 2


@cache
def list_time_zones() -> list[str]:
    """Returns each country's zones, without aliases."""
    lines = files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8").splitlines()
    return sorted(line.split("\t")[ZONE_NAME_COLUMN_INDEX] for line in lines if not line.startswith("#"))
