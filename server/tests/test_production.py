"""Several production processes behave as one."""

import itertools
import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from councilbook.jobs.models import Job
from dev.databases import delete_redis_keys
from dev.factories import insert_meeting
from dev.settings import DevSettings
from tests.support.processes import wait_until
from tests.support.production_stack import run_production_stack
from tests.support.s3_server import run_s3_server
from tests.support.sign_in import submit_email


@pytest.fixture(scope="module")
def stack(database_url, tmp_path_factory):
    directory = tmp_path_factory.mktemp("production")
    with run_s3_server(directory) as s3_server:
        settings = s3_server.build_settings(
            database_url=database_url,
            redis_url=DevSettings().redis_url,
            redis_key_prefix=f"councilbook_test_{uuid.uuid4().hex}",
            smtp_security="none",
            job_sweep_interval_sec=0.5,
        )
        with run_production_stack(settings, directory) as stack:
            yield stack
        delete_redis_keys(settings)


def test_each_api_process_is_ready(stack):
    assert [client.get("/health/ready").status_code for client in stack.clients] == [200, 200]


def test_development_routes_are_absent(stack):
    assert stack.clients[0].get("/dev/outbox").status_code == 404


def test_sign_out_on_one_process_applies_to_the_other(stack, ward):
    headers = stack.sign_in(ward.accounts["admin"].email)

    stack.clients[0].delete("/auth/session", headers=headers)

    assert stack.clients[1].get("/me", headers=headers).status_code == 401


def test_rate_limit_is_shared(stack, runtime):
    responses = [submit_email(client, "limited@example.org") for client in stack.clients * 3]

    assert [response.status_code for response in responses] == [200] * 5 + [429]


def test_edit_sent_to_both_processes_applies_once(stack, session, ward):
    headers = stack.sign_in(ward.accounts["bishop"].email)
    meeting = insert_meeting(session, ward.series["council"])

    def add_item(item_id, client):
        body = {"id": item_id, "meetingId": str(meeting.id), "title": "Budget"}
        return client.post(
            "/agenda-items", json=body, headers=headers | {"Idempotency-Key": item_id}
        ).status_code

    with ThreadPoolExecutor(8) as executor:
        requests = itertools.product([str(uuid.uuid4()) for _ in range(10)], stack.clients)
        status_codes = list(executor.map(lambda request: add_item(*request), requests))

    assert sorted(status_codes) == [201] * 10 + [204] * 10


def test_two_workers_announce_each_assignment_once(stack, session, ward):
    headers = stack.sign_in(ward.accounts["president"].email)
    item_ids = [str(uuid.uuid4()) for _ in range(6)]
    for item_id, client in zip(item_ids, itertools.cycle(stack.clients)):
        body = {"id": item_id, "title": "Call the family", "assigneeId": str(ward.members["assignee"].id)}
        client.post("/action-items", json=body, headers=headers).raise_for_status()

    wait_until(lambda: session.scalar(select(Job.id).where(Job.finished_at.is_(None)).limit(1)) is None)

    mail_text = "".join(stack.mail.list_bodies(ward.accounts["assignee"].email))
    assert [mail_text.count(item_id) for item_id in item_ids] == [1] * 6
