from uuid import uuid4

import pytest

from councilbook.auth.service import get_or_create_account
from councilbook.auth.tokens import issue_token
from tests.support.api_user import ApiUser


@pytest.fixture
def sign_up(client, session, runtime):
    """Returns a function that signs in an account without a membership."""

    def sign_up_account(email=None):
        account = get_or_create_account(session, email=email or f"{uuid4().hex}@example.org")
        return ApiUser(client, None, issue_token(session, runtime.settings, account_id=account.id))

    return sign_up_account


@pytest.fixture
def newcomer(sign_up):
    return sign_up("newcomer@example.org")
