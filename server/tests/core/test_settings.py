import re
from pathlib import Path

import pytest

from councilbook.core.settings import ProductionSettings, load_settings


@pytest.mark.parametrize("name", ["TOKEN_SECRET", "DATABASE_URL", "S3_SECRET_ACCESS_KEY"])
def test_missing_setting_stops_start_up_with_its_name(monkeypatch, name):
    monkeypatch.delenv(name, raising=False)

    with pytest.raises(SystemExit, match=name):
        load_settings(ProductionSettings)


def test_env_example_lists_every_setting():
    example = (Path(__file__).parents[2] / ".env.example").read_text()

    assert set(re.findall(r"^(?:# )?([A-Z0-9_]+)=", example, re.MULTILINE)) == {
        name.upper() for name in ProductionSettings.model_fields
    }
