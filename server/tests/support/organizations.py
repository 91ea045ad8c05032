"""Requests that the organization tests repeat."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

ORGANIZATION_BODY = {
    "name": "Maple Branch",
    "unitType": "branch",
    "timeZone": "America/Chicago",
    "displayName": "Sam Ortiz",
}


def create_invite(admin, role="member", **fields):
    return admin.post("/invites", json={"role": role} | fields).raise_for_status().json()


def redeem_code(user, code, **fields):
    return user.post("/invites/redeem", json={"code": code, "displayName": "Sam Ortiz"} | fields)


def patch_member(user, member, **fields):
    return user.patch(f"/members/{member.id}", json=fields)


def list_members(user):
    return user.get("/members").raise_for_status().json()


def list_audit_events(admin):
    """Returns the newest event first."""
    return admin.get("/audit-events").raise_for_status().json()["items"]


def run_concurrently(*functions):
    """Starts every function at the same moment, and returns their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
