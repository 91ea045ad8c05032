import pytest

from dev.sample_data.callings import add_callings
from dev.sample_data.sacrament import add_sacrament_meetings
from tests.support.programmes import insert_sunday
from tests.support.query_count import count_queries


@pytest.mark.parametrize("path", ["/callings", "/programmes", "/hymns", "/participation"])
def test_the_query_count_does_not_grow_with_the_rows(runtime, session, ward, bishop, path):
    insert_sunday(session, ward)
    expected_count = count_queries(runtime, lambda: bishop.get(path))
    add_callings(session, ward)
    add_sacrament_meetings(session, ward)
    session.flush()
    assert count_queries(runtime, lambda: bishop.get(path)) == expected_count
