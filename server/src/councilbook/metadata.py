"""The tables of every domain, for Alembic and for code that iterates over the schema."""

import importlib
from pathlib import Path

from sqlalchemy import MetaData

from councilbook.core.models import Base


def load_metadata() -> MetaData:
    for path in sorted(Path(__file__).parent.glob("*/models.py")):
        if (package := path.parent.name) not in {"transcription", "drafting"}:
            importlib.import_module(f"councilbook.{package}.models")
    return Base.metadata
