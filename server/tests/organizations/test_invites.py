import re
from datetime import datetime, timedelta
from functools import partial

import pytest
import time_machine
from sqlalchemy import select

from councilbook.core.clock import get_current_time
from councilbook.organizations import invites
from councilbook.organizations.members import set_member_email
from councilbook.organizations.models import Invite
from dev.factories import insert_action_item
from tests.support.api_user import get_error
from tests.support.organizations import (
    create_invite,
    list_audit_events,
    list_members,
    patch_member,
    redeem_code,
    run_concurrently,
)


def list_codes(admin):
    return [invite["code"] for invite in admin.get("/invites").json()["items"]]


def get_joined_member(response):
    return response.raise_for_status().json()["membership"]["member"]


def test_code_has_six_unambiguous_characters(admin):
    assert re.fullmatch("[2-9A-HJKMNP-Z]{6}", create_invite(admin)["code"])


def test_invite_expires_in_seven_days(admin):
    lifetime = datetime.fromisoformat(create_invite(admin)["expiresAt"]) - get_current_time()
    assert lifetime.total_seconds() == pytest.approx(timedelta(days=7).total_seconds(), abs=60)


def test_code_that_collides_with_another_organization_is_drawn_again(admin, sign_in, other_ward, monkeypatch):
    codes = iter(["AAAAAA", "AAAAAA", "BBBBBB"])
    monkeypatch.setattr(invites, "generate_code", lambda: next(codes))
    create_invite(sign_in(other_ward.members["admin"]))
    assert create_invite(admin)["code"] == "BBBBBB"


@pytest.mark.parametrize("role", ["member", "leader", "admin"])
def test_redemption_joins_with_the_invited_role(admin, newcomer, role):
    member = get_joined_member(redeem_code(newcomer, create_invite(admin, role)["code"]))
    assert (member["displayName"], member["role"]) == ("Sam Ortiz", role)


def test_redemption_needs_only_the_code(admin, newcomer):
    response = newcomer.post("/invites/redeem", json={"code": create_invite(admin)["code"]})
    assert get_joined_member(response)["displayName"] == "newcomer"


@pytest.mark.parametrize("separator", [" ", "-", "\N{NO-BREAK SPACE}"])
def test_code_ignores_case_and_separators(admin, newcomer, separator):
    code = create_invite(admin)["code"].lower()
    assert redeem_code(newcomer, f" {code[:3]}{separator}{code[3:]}\n").status_code == 200


def test_used_code_is_a_conflict(admin, newcomer, sign_up):
    code = create_invite(admin)["code"]
    redeem_code(newcomer, code)
    assert get_error(redeem_code(sign_up(), code)) == (409, "invite_used")


def test_expired_code_is_gone(admin, newcomer):
    code = create_invite(admin)["code"]
    with time_machine.travel(get_current_time() + timedelta(days=7, seconds=1)):
        assert get_error(redeem_code(newcomer, code)) == (410, "invite_expired")


def test_revoked_code_is_gone(admin, newcomer):
    invite = create_invite(admin)
    admin.delete(f"/invites/{invite['id']}").raise_for_status()
    assert get_error(redeem_code(newcomer, invite["code"])) == (410, "invite_revoked")


def test_unknown_code_is_invalid(newcomer):
    assert get_error(redeem_code(newcomer, "ZZZZZZ")) == (422, "invite_not_found")


def test_concurrent_redemptions_admit_one_account(admin, sign_up):
    code = create_invite(admin)["code"]
    responses = run_concurrently(*(partial(redeem_code, sign_up(), code) for _ in range(8)))
    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_one_account_cannot_redeem_two_codes_concurrently(admin, newcomer):
    requests = [partial(redeem_code, newcomer, create_invite(admin)["code"]) for _ in range(2)]
    assert sorted(response.status_code for response in run_concurrently(*requests)) == [200, 409]


def test_active_member_cannot_redeem_and_leaves_the_code_unused(admin, council_member):
    code = create_invite(admin, "admin")["code"]
    assert get_error(redeem_code(council_member, code)) == (409, "already_member")
    assert list_codes(admin) == [code]


def test_guessing_is_rate_limited_per_account(admin, newcomer):
    for _ in range(10):
        redeem_code(newcomer, "ZZZZZZ")
    assert get_error(redeem_code(newcomer, create_invite(admin)["code"])) == (429, "rate_limited")


def test_guessing_is_rate_limited_per_address(sign_up):
    for guesser in [sign_up() for _ in range(10)]:
        for _ in range(10):
            redeem_code(guesser, "ZZZZZZ")
    assert get_error(redeem_code(sign_up(), "ZZZZZZ")) == (429, "rate_limited")


def test_linked_invite_keeps_the_member_history(admin, newcomer, ward, session):
    member = ward.members["Ruth Mbeki"]
    item = insert_action_item(session, member, admin.member)
    redeem_code(newcomer, create_invite(admin, memberId=str(member.id))["code"])
    assert [row["id"] for row in newcomer.get("/action-items").json()["items"]] == [str(item.id)]


def test_new_linked_invite_replaces_the_earlier_one(admin, ward):
    member_id = str(ward.members["Ruth Mbeki"].id)
    create_invite(admin, memberId=member_id)
    code = create_invite(admin, memberId=member_id)["code"]
    assert list_codes(admin) == [code]


def test_member_with_an_account_cannot_be_invited(admin, bishop):
    response = admin.post("/invites", json={"role": "member", "memberId": str(bishop.member.id)})
    assert get_error(response) == (409, "member_has_account")


@pytest.mark.parametrize(("name", "is_linked"), [("jose nunez", True), ("Lucía Núñez", False)])
def test_unlinked_invite_links_a_member_only_by_both_email_and_name(
    admin, newcomer, ward, session, name, is_linked
):
    member = ward.members["José Núñez"]
    set_member_email(session, member, "newcomer@example.org")
    joined_member = get_joined_member(redeem_code(newcomer, create_invite(admin)["code"], displayName=name))
    assert (joined_member["id"] == str(member.id)) is is_linked


def test_deactivated_member_can_join_another_organization(admin, assignee, sign_in, other_ward):
    patch_member(admin, assignee.member, active=False)
    response = redeem_code(assignee, create_invite(sign_in(other_ward.members["admin"]))["code"])
    assert response.json()["membership"]["organization"]["id"] == str(other_ward.organization.id)


def test_deactivated_member_cannot_rejoin_with_a_code(admin, assignee):
    patch_member(admin, assignee.member, active=False)
    response = redeem_code(assignee, create_invite(admin)["code"])
    assert get_error(response) == (409, "deactivated_in_organization")


@pytest.mark.parametrize("change", [{"active": False}, {"role": "leader"}])
def test_departing_admin_invites_are_revoked(admin, bishop, change):
    patch_member(admin, bishop.member, role="admin")
    create_invite(bishop, "admin")
    patch_member(admin, bishop.member, **change).raise_for_status()
    assert list_codes(admin) == []


def test_list_omits_used_invites(admin, newcomer):
    used_code, open_code = create_invite(admin)["code"], create_invite(admin)["code"]
    redeem_code(newcomer, used_code)
    assert list_codes(admin) == [open_code]


def test_used_invite_cannot_be_revoked(admin, newcomer):
    invite = create_invite(admin)
    redeem_code(newcomer, invite["code"])
    assert get_error(admin.delete(f"/invites/{invite['id']}")) == (409, "invite_used")


def test_invite_mail_has_the_link(admin, outbox, run_due_jobs):
    invite = create_invite(admin, email="Sam@Example.org")
    run_due_jobs()
    [mail] = outbox.list_mail("sam@example.org")
    assert f"https://testserver/open/invite/{invite['code']}" in mail.body


def test_revoked_invite_is_not_mailed(admin, outbox, run_due_jobs):
    admin.delete(f"/invites/{create_invite(admin, email='sam@example.org')['id']}")
    run_due_jobs()
    assert outbox.list_mail() == []


def test_mail_to_one_address_is_rate_limited(admin):
    url = f"/invites/{create_invite(admin)['id']}/email"
    status_codes = [admin.post(url, json={"email": "sam@example.org"}).status_code for _ in range(6)]
    assert status_codes == [200] * 5 + [429]


def test_redemption_clears_the_recipient_address(admin, newcomer, session):
    redeem_code(newcomer, create_invite(admin, email="sam@example.org")["code"])
    assert session.scalars(select(Invite.email)).all() == [None]


def test_joining_is_logged(admin, newcomer):
    member = get_joined_member(redeem_code(newcomer, create_invite(admin)["code"]))
    event = list_audit_events(admin)[0]
    assert (event["action"], event["actorId"]) == ("memberJoined", member["id"])


def test_new_member_is_listed_with_the_account_email(admin, newcomer):
    redeem_code(newcomer, create_invite(admin)["code"])
    assert "newcomer@example.org" in [member["email"] for member in list_members(admin)]


def test_leader_cannot_invite(bishop):
    assert get_error(bishop.post("/invites", json={"role": "member"})) == (403, "forbidden")
