"""Matches a roster against the members, and adds those who are new. It never removes or renames anyone."""

import uuid
from collections import Counter, defaultdict
from collections.abc import Callable, Hashable
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from councilbook.auth.actor import Actor
from councilbook.core.tables import TableUpload
from councilbook.organizations.audit import AuditAction, record_audit_event
from councilbook.organizations.locking import lock_organization
from councilbook.organizations.members import require_member_capacity
from councilbook.organizations.models import Member, MemberEmail
from councilbook.organizations.names import build_name_key
from councilbook.organizations.roster_parsing import Roster, RosterPerson, parse_roster
from councilbook.organizations.schemas import RosterPersonRead, RosterResult


@dataclass(frozen=True)
class Candidate:
    member: Member
    email: str | None


Matches = dict[RosterPerson, Candidate]
KeyBuilder = Callable[[str, str | None], Hashable | None]


def preview_roster(session: Session, upload: TableUpload) -> RosterResult:
    roster = parse_roster(upload)
    return _build_result(roster, _match_members(session, roster.people))


def import_roster(session: Session, actor: Actor, upload: TableUpload) -> RosterResult:
    roster = parse_roster(upload)
    lock_organization(session, actor.org_id)
    matches = _match_members(session, roster.people)
    added_count = len(roster.people) - len(matches)
    require_member_capacity(session, added_count=added_count)
    emails = []
    for person in roster.people:
        candidate = matches.get(person) or Candidate(
            Member(id=uuid.uuid4(), org_id=actor.org_id, display_name=person.display_name), email=None
        )
        candidate.member.roster_name = person.display_name
        session.add(candidate.member)
        if person.email and not candidate.email:
            emails.append(MemberEmail(org_id=actor.org_id, member_id=candidate.member.id, email=person.email))
    session.flush()
    session.add_all(emails)
    if added_count:
        record_audit_event(
            session,
            actor,
            action=AuditAction.ROSTER_IMPORTED,
            subject_id=None,
            details={"count": added_count},
        )
    return _build_result(roster, matches)


def _match_members(session: Session, people: list[RosterPerson]) -> Matches:
    """Pairs each person with at most one member, from the strongest evidence to the weakest."""
    rows = session.execute(
        select(Member, MemberEmail.email)
        .outerjoin(MemberEmail)
        .where(~Member.is_anonymized)
        .order_by(Member.id)
    )
    candidates = [Candidate(member, email) for member, email in rows]
    email_counts = Counter(person.email for person in people)
    key_builders: list[KeyBuilder] = [
        lambda name, email: (build_name_key(name), email),
        lambda name, _: build_name_key(name),
        lambda name, email: email and (_build_short_name_key(name), email),
    ]
    matches: Matches = {}
    for build_key in key_builders:
        _add_matches(matches, people, candidates, build_key)
    # The weaker keys could confuse relatives, so they only apply to members whom no roster has named.
    unlisted = [candidate for candidate in candidates if candidate.member.roster_name is None]
    _add_matches(matches, people, unlisted, lambda name, _: _build_short_name_key(name))
    _add_matches(matches, people, unlisted, lambda _, email: email if email_counts[email] == 1 else None)
    return matches


def _add_matches(
    matches: Matches, people: list[RosterPerson], candidates: list[Candidate], build_key: KeyBuilder
) -> None:
    matched_ids = {candidate.member.id for candidate in matches.values()}
    candidates_by_key = defaultdict(list)
    for candidate in candidates:
        for name in filter(None, (candidate.member.roster_name, candidate.member.display_name)):
            candidates_by_key[build_key(name, candidate.email)].append(candidate)
    for person in people:
        if person in matches or (key := build_key(person.display_name, person.email)) is None:
            continue
        if match := next((c for c in candidates_by_key[key] if c.member.id not in matched_ids), None):
            matches[person] = match
            matched_ids.add(match.member.id)


def _build_short_name_key(name: str) -> tuple[str, ...]:
    """Leaves out middle names, which rosters have and people omit."""
    words = build_name_key(name)
    return words[:1] + words[-1:]


def _build_result(roster: Roster, matches: Matches) -> RosterResult:
    people = [
        RosterPersonRead(
            line_number=person.line_number,
            display_name=person.display_name,
            email=person.email,
            matched_name=matches[person].member.display_name if person in matches else None,
        )
        for person in roster.people
    ]
    return RosterResult(people=people, problems=roster.problems)
