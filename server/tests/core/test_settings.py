import pytest

from councilbook.core.settings import ProductionSettings, load_settings


@pytest.mark.parametrize("name", ["TOKEN_SECRET", "DATABASE_URL", "S3_SECRET_ACCESS_KEY"])
def test_missing_setting_stops_start_up_with_its_name(monkeypatch, name):
    monkeypatch.delenv(name, raising=False)

    with pytest.raises(SystemExit, match=name):
        load_settings(ProductionSettings)
