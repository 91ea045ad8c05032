import uuid
from concurrent.futures import ThreadPoolExecutor

from tests.support.api_user import get_error


def create_member(user, idempotency_key, display_name="Dana Reyes"):
    body = {"id": str(uuid.uuid4()), "displayName": display_name}
    return user.post("/members", json=body, headers={"Idempotency-Key": str(idempotency_key)})


def test_request_without_a_token_is_unauthenticated(client):
    assert get_error(client.get("/members")) == (401, "unauthenticated")


def test_sign_out_revokes_the_token_on_the_next_request(bishop):
    bishop.delete("/auth/session")

    assert get_error(bishop.get("/members")) == (401, "unauthenticated")


def test_deactivated_member_is_refused(bishop, session):
    bishop.member.active = False
    session.flush()

    assert get_error(bishop.get("/members")) == (403, "no_membership")


def test_concurrent_replays_apply_once(bishop):
    key = uuid.uuid4()

    with ThreadPoolExecutor(4) as executor:
        status_codes = executor.map(lambda _: create_member(bishop, key).status_code, range(4))

    assert sorted(status_codes) == [201, 204, 204, 204]


def test_refused_request_does_not_consume_its_idempotency_key(bishop):
    key = uuid.uuid4()
    create_member(bishop, key, display_name="")

    assert create_member(bishop, key).status_code == 201
