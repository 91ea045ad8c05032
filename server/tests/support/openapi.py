"""Builds a valid request for each operation of the OpenAPI document."""

from dataclasses import dataclass
from functools import cache
from uuid import uuid4

from pydantic.alias_generators import to_snake
from sqlalchemy import select

from councilbook.action_items.models import ActionItem, Comment
from councilbook.callings.models import Calling
from councilbook.main import build_api
from councilbook.meetings.models import Meeting, MeetingStatus
from councilbook.sacrament.models import Hymn, ProgrammePart
from dev.factories import insert_agenda_item, insert_draft_entry, insert_meeting, insert_recording, insert_row
from tests.support.organizations import create_invite

# These end the caller's session, so a test that loops over the operations sends them last or not at all.
SESSION_ENDING_OPERATIONS = {"DELETE /auth/session", "DELETE /me"}
VALUES_BY_FORMAT = {
    "date": "2030-01-06",
    "date-time": "2030-01-06T16:00:00Z",
    "time": "09:00:00",
    "email": "sam@example.org",
    "base64": "",
}
VALUES_BY_NAME = {
    "timeZone": "America/Denver",
    "sha256": "0" * 64,
    "q": "council",
    "code": "AAAAAA",
    "startSec": 0,
    "endSec": 5,
}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def name(self):
        return f"{self.method} {self.path}"


@cache
def get_document():
    return build_api().openapi()


def list_operations():
    """Returns the deletions last, so that earlier operations find their records."""
    operations = [
        Operation(method.upper(), path, definition)
        for path, definitions in get_document()["paths"].items()
        for method, definition in definitions.items()
    ]
    return sorted(operations, key=lambda operation: operation.method == "DELETE")


def collect_record_ids(session, admin, ward):
    """Returns the id of one of `ward`'s records for each name that the API gives to an id."""
    org_id, series = ward.organization.id, ward.series["council"]
    meeting = insert_meeting(session, series, status=MeetingStatus.LIVE, recording_enabled=True)

    def find_row(model):
        return session.scalars(select(model).where(model.org_id == org_id).limit(1)).one()

    part = session.scalars(
        select(ProgrammePart)
        .join(Meeting, Meeting.id == ProgrammePart.meeting_id)
        .where(Meeting.org_id == org_id, Meeting.status == MeetingStatus.SCHEDULED)
        .limit(1)
    ).one()
    hymn = Hymn(org_id=org_id, lookup_key="test", title="Test hymn")
    ids = {
        "org_id": org_id,
        "series_id": series.id,
        "member_id": ward.members["Ruth Mbeki"].id,
        "assignee_id": ward.members["bishop"].id,
        "presenter_id": ward.members["bishop"].id,
        "meeting_id": meeting.id,
        "programme_meeting_id": part.meeting_id,
        "part_id": part.agenda_item_id,
        "action_item_id": find_row(ActionItem).id,
        "item_id": insert_agenda_item(session, meeting).id,
        "entry_id": insert_draft_entry(session, meeting).id,
        "recording_id": insert_recording(session, meeting, admin.member).id,
        "comment_id": find_row(Comment).id,
        "calling_id": find_row(Calling).id,
        "hymn_id": insert_row(session, hymn).id,
        "invite_id": create_invite(admin)["id"],
    }
    return {name: str(value) for name, value in ids.items()}


def find_record_id(record_ids, operation, field_name):
    """Returns None for the id of a record that `operation` creates. `afterItemId` resolves as `item_id`."""
    name = to_snake(field_name).removesuffix("s")
    if (
        name == "id"
        or field_name == "agendaItemIds"
        or (operation.name, name) == ("POST /programmes", "meeting_id")
    ):
        return None
    if name == "meeting_id" and operation.path.startswith("/programmes"):
        return record_ids["programme_meeting_id"]
    suffixes = [known_name for known_name in record_ids if name.endswith(known_name)]
    assert suffixes, f"Add a record for {field_name} of {operation.name} to collect_record_ids"
    return record_ids[max(suffixes, key=len)]


def build_request(operation, get_id):
    """Returns the arguments of `client.request`. `get_id(location, field_name)` supplies each UUID."""

    def build_parameters(location):
        return {
            parameter["name"]: _build_value(parameter["schema"], parameter["name"], location, get_id)
            for parameter in operation.definition.get("parameters", [])
            if parameter["in"] == location
            and _is_included(parameter["name"], parameter["schema"], parameter["required"])
        }

    request = {
        "method": operation.method,
        "url": operation.path.format(**build_parameters("path")),
        "params": build_parameters("query"),
    }
    if content := operation.definition.get("requestBody", {}).get("content", {}).get("application/json"):
        request["json"] = _build_value(content["schema"], "", "body", get_id)
    return request


def _resolve_schema(schema):
    if "$ref" in schema:
        return _resolve_schema(get_document()["components"]["schemas"][schema["$ref"].rsplit("/", 1)[1]])
    if "anyOf" in schema:
        return _resolve_schema(next(option for option in schema["anyOf"] if option.get("type") != "null"))
    return schema


def _is_included(name, schema, is_required):
    """An optional field is sent only when it holds ids, or has an entry in `VALUES_BY_NAME`."""
    schema = _resolve_schema(schema)
    holds_ids = _resolve_schema(schema.get("items", schema)).get("format") == "uuid"
    return is_required or holds_ids or name in VALUES_BY_NAME


def _build_value(schema, name, location, get_id):
    schema = _resolve_schema(schema)
    if name in VALUES_BY_NAME:
        return VALUES_BY_NAME[name]
    if "enum" in schema or "const" in schema:
        return schema.get("enum", [schema.get("const")])[0]
    if schema.get("format") == "uuid":
        return get_id(location, name) or str(uuid4())
    match schema["type"]:
        case "object":
            return {
                key: _build_value(value, key, location, get_id)
                for key, value in schema.get("properties", {}).items()
                if _is_included(key, value, key in schema.get("required", []))
            }
        case "array":
            return [_build_value(schema["items"], name, location, get_id)]
        case "integer" | "number":
            return int(max(schema.get("minimum", 1), 1))
        case "boolean":
            return True
        case _:
            return VALUES_BY_FORMAT.get(schema.get("format"), "Text")
