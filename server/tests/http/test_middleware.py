from structlog.testing import capture_logs

from councilbook.http.middleware import MAX_BODY_BYTES
from councilbook.organizations import members
from tests.support.api_user import get_error


def test_oversized_body_is_refused(bishop):
    assert bishop.post("/members", json={"displayName": "x" * MAX_BODY_BYTES}).status_code == 413


def test_access_log_has_the_request_id_and_no_query_string(bishop):
    with capture_logs() as logs:
        response = bishop.get("/members?q=confidential")

    assert (logs[0]["request_id"], logs[0]["route"]) == (response.headers["X-Request-Id"], "/members")
    assert "confidential" not in str(logs)


def test_unexpected_error_is_logged_without_its_message(bishop, monkeypatch):
    def raise_error(session):
        raise ValueError("confidential")

    monkeypatch.setattr(members, "list_members", raise_error)

    with capture_logs() as logs:
        assert get_error(bishop.get("/members")) == (500, "internal_error")

    assert logs[0]["exception_type"] == "ValueError"
    assert "confidential" not in str(logs)
