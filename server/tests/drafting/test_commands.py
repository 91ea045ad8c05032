import gzip
import json
from pathlib import Path

import pytest
from click.testing import CliRunner, Result

from councilbook.drafting.commands import draft_minutes_command

SEGMENT = {
    "start_sec": 61,
    "end_sec": 66.5,
    "speaker": "A",
    "text": "Dana, can you reserve the hall by Friday?",
}
DOCUMENT = {"meeting_date": "2027-02-07", "attendees": ["Dana Reyes"], "segments": [SEGMENT]}


def run_command(input_directory: Path) -> Result:
    return CliRunner().invoke(draft_minutes_command, [str(input_directory), str(input_directory / "drafts")])


def test_writes_a_draft_for_a_gzipped_transcript(tmp_path: Path) -> None:
    (tmp_path / "council.json.gz").write_bytes(gzip.compress(json.dumps(DOCUMENT).encode()))

    run_command(tmp_path)

    assert json.loads((tmp_path / "drafts" / "council.json").read_text())["entries"][-1] == {
        "kind": "actionItem",
        "text": "Reserve the hall",
        "start_sec": 61.0,
        "end_sec": 66.5,
        "suggested_assignee": "Dana Reyes",
        "suggested_due_date": "2027-02-12",
    }


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("{", "cannot be read as JSON"),
        ("{}", "segments must be a list"),
        (
            json.dumps({"segments": [SEGMENT | {"start_sec": -1}]}),
            "segments[0].start_sec must be a finite number",
        ),
        (json.dumps({"segments": [SEGMENT | {"end_sec": 1}]}), "end_sec=1.0 is less than start_sec=61.0"),
        (json.dumps(DOCUMENT | {"meeting_date": "Sunday"}), "meeting_date must be an ISO date"),
    ],
)
def test_invalid_file_is_reported_with_its_field(tmp_path: Path, content: str, expected_message: str) -> None:
    (tmp_path / "council.json").write_text(content)

    result = run_command(tmp_path)

    assert result.exit_code == 1
    assert "council.json" in result.output
    assert expected_message in result.output


def test_directory_without_transcripts_is_an_error(tmp_path: Path) -> None:
    assert "contains no .json or .json.gz file" in run_command(tmp_path).output
