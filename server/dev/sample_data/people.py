"""The fictional people of the sample ward."""

from dataclasses import dataclass

from councilbook.organizations.models import Role


@dataclass(frozen=True)
class SamplePerson:
    key: str
    name: str
    description: str
    role: Role
    series_keys: tuple[str, ...]


SAMPLE_PEOPLE = [
    SamplePerson(
        "admin",
        "Neil Ashford",
        "executive secretary (admin)",
        Role.ADMIN,
        ("council", "bishopric", "sacrament"),
    ),
    SamplePerson(
        "bishop", "Daniel Okafor", "bishop (leader)", Role.LEADER, ("council", "bishopric", "sacrament")
    ),
    SamplePerson(
        "president",
        "Maria Santos",
        "Relief Society president (leader)",
        Role.LEADER,
        ("council", "reliefSociety"),
    ),
    SamplePerson("councilMember", "Will Carter", "council member", Role.MEMBER, ("council",)),
    SamplePerson("assignee", "Grace Kim", "in no meeting", Role.MEMBER, ()),
]
NAMES_WITHOUT_ACCOUNT = [
    "Ana Tuiasosopo",
    "Don Whitaker",
    "Emily Larsen",
    "José Núñez",
    "Peter O'Brien",
    "Ruth Mbeki",
]


def get_sample_email(person_key: str, email_tag: str = "") -> str:
    return f"{person_key.lower()}{email_tag and '+' + email_tag}@example.org"
