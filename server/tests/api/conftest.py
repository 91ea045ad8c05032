import pytest

from dev.sample_data.ward import create_sample_ward
from tests.support.openapi import collect_record_ids


@pytest.fixture
def ward(session):
    return create_sample_ward(session, with_records=True)


@pytest.fixture
def other_ward(session):
    return create_sample_ward(session, with_records=True, email_tag="other")


@pytest.fixture
def record_ids(session, admin, ward):
    return collect_record_ids(session, admin, ward)
