import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from urllib.parse import parse_qs, urlsplit

import pytest
import time_machine

from councilbook.core.clock import get_current_time
from councilbook.core.errors import RateLimitedError
from councilbook.core.rate_limiter import RateLimiter
from tests.support.api_user import get_error
from tests.support.sign_in import AUTHORIZATION, EMAIL, exchange_code, submit_code, submit_email


def get_emailed_code(outbox):
    return re.search(r"\d{6}", outbox.list_mail()[0].body)[0]


def get_authorization_code(client, outbox, email=EMAIL):
    redirect = submit_code(client, submit_email(client, email), get_emailed_code(outbox))
    return parse_qs(urlsplit(redirect.headers["Location"]).query)["code"][0]


def test_emailed_code_yields_a_token_for_the_lower_case_address(client, outbox):
    token = exchange_code(client, get_authorization_code(client, outbox, " Dana@Example.org ")).json()[
        "access_token"
    ]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()["email"] == EMAIL


def test_redirect_returns_the_state_to_the_app(client, outbox):
    redirect = submit_code(client, submit_email(client), get_emailed_code(outbox))

    assert re.fullmatch(r"councilbook://auth\?code=\w+&state=state-1", redirect.headers["Location"])


@pytest.mark.parametrize(
    "override",
    [
        {"code_challenge_method": "plain"},
        {"code_challenge_method": ""},
        {"code_challenge": "", "code_challenge_method": ""},
        {"redirect_uri": "otherapp://auth"},
        {"client_id": "other"},
    ],
)
def test_invalid_authorization_request_is_refused(client, override):
    assert client.get("/auth/authorize", params=AUTHORIZATION | override).status_code == 400


def test_invalid_email_is_shown_escaped_with_its_error(client):
    page = submit_email(client, '"><b>dana').text

    assert "look like an email address" in page
    assert "<b>" not in page


def test_code_page_does_not_reveal_whether_the_address_has_an_account(client, ward):
    def get_normalized_page(email):
        return re.sub(r'value=".+?"', "", submit_email(client, email).text.replace(email, ""))

    assert get_normalized_page(ward.accounts["bishop"].email) == get_normalized_page(EMAIL)


def test_correct_code_is_refused_after_five_wrong_ones(client, outbox):
    code_page = submit_email(client)
    for _ in range(5):
        submit_code(client, code_page, "wrong")

    assert submit_code(client, code_page, get_emailed_code(outbox)).status_code == 410


def test_emailed_code_is_single_use(client, outbox):
    code_page = submit_email(client)
    submit_code(client, code_page, get_emailed_code(outbox))

    assert submit_code(client, code_page, get_emailed_code(outbox)).status_code == 410


def test_emailed_code_expires_after_ten_minutes(client, outbox):
    code_page = submit_email(client)

    with time_machine.travel(get_current_time() + timedelta(minutes=11)):
        assert submit_code(client, code_page, get_emailed_code(outbox)).status_code == 410


def test_sixth_code_for_one_address_is_rate_limited(client):
    assert [submit_email(client).status_code for _ in range(6)] == [200] * 5 + [429]


def test_rate_limit_is_shared_between_limiter_instances(runtime):
    runtime.rate_limiter.count_attempt("action", subject="subject", limit="1/hour")

    with pytest.raises(RateLimitedError):
        RateLimiter(runtime.settings).count_attempt("action", subject="subject", limit="1/hour")


def test_wrong_code_verifier_is_refused(client, outbox):
    response = exchange_code(client, get_authorization_code(client, outbox), code_verifier="w" * 43)

    assert get_error(response) == (400, "invalid_grant")


def test_authorization_code_expires(client, outbox):
    code = get_authorization_code(client, outbox)

    with time_machine.travel(get_current_time() + timedelta(minutes=3)):
        assert get_error(exchange_code(client, code)) == (400, "invalid_grant")


def test_concurrent_exchanges_of_one_code_issue_one_token(client, outbox):
    code = get_authorization_code(client, outbox)

    with ThreadPoolExecutor(8) as executor:
        status_codes = executor.map(lambda _: exchange_code(client, code).status_code, range(8))

    assert sorted(status_codes) == [200] + [400] * 7
