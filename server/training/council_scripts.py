"""Reads the fictional council meetings, which are model-written and model-labelled.

A script has a header, then agenda titles and numbered speakers' turns:

    date: 2027-01-17
    attendees: Alan Pruitt (Bishop); Kyle Dunn
    A1 = Update the calendar | Kyle Dunn | 2027-01-18
    # Interviews
    2: I'll change the calendar tomorrow. [A1]

D, A and F number the decisions, action items and future topics; "-" is an unknown assignee or date.
A tag labels the sentence before it. The tags [d] and [a] mark what the meeting later takes back.
"""

import re
from collections import defaultdict
from collections.abc import Iterator
from datetime import date
from pathlib import Path

from councilbook.drafting import AgendaTopic, Attendee, EntryKind, MeetingInput, Segment
from councilbook.drafting.sentences import SENTENCE_END
from training.labels import LabelledItem, LabelledMeeting

TRAINING_DIRECTORY = Path(__file__).parent / "transcripts"
CHARACTERS_PER_SEC = 14.0
PAUSE_SEC = 0.6
KIND_BY_PREFIX: dict[str, EntryKind] = {"D": "decision", "A": "actionItem", "F": "futureTopic"}
TAGS = re.compile(r" \[([^\]]+)\]")


def parse_attendee(text: str) -> Attendee:
    name, _, title = text.strip().removesuffix(")").partition(" (")
    return Attendee(name, (title,) if title else ())


def parse_item(tag: str, definition: str, spans: list[Segment]) -> LabelledItem:
    if not spans:
        raise ValueError(f"tag={tag} is defined and labels no sentence")
    text, assignee, due_date = [*definition.split(" | "), "-", "-"][:3]
    return LabelledItem(
        kind=KIND_BY_PREFIX[tag[0].upper()],
        text=text,
        spans=spans,
        assignee=None if assignee == "-" else assignee,
        due_date=None if due_date == "-" else date.fromisoformat(due_date),
    )


def find_tagged_spans(tagged_text: str, start_sec: float) -> Iterator[tuple[str, Segment]]:
    for match in TAGS.finditer(tagged_text):
        text_before = TAGS.sub("", tagged_text[: match.start()])
        sentence_text = SENTENCE_END.split(text_before)[-1]
        end_sec = start_sec + len(text_before) / CHARACTERS_PER_SEC
        for tag in match[1].split():
            yield tag, Segment(end_sec - len(sentence_text) / CHARACTERS_PER_SEC, end_sec, "", sentence_text)


def read_script(path: Path) -> LabelledMeeting:
    header: dict[str, str] = {}
    definition_by_tag: dict[str, str] = {}
    spans_by_tag: dict[str, list[Segment]] = defaultdict(list)
    agenda, segments, start_sec = [], [], 0.0
    for line in path.read_text(encoding="utf-8").splitlines():
        if line.startswith("# "):
            agenda.append(AgendaTopic(line[2:], start_sec))
        elif definition := re.fullmatch(r"([DAF]\d+) = (.+)", line):
            definition_by_tag[definition[1]] = definition[2]
        elif turn := re.fullmatch(r"(\d+): (.+)", line):
            text = TAGS.sub("", turn[2])
            segments.append(
                Segment(start_sec, start_sec + len(text) / CHARACTERS_PER_SEC, f"Speaker {turn[1]}", text)
            )
            for tag, span in find_tagged_spans(turn[2], start_sec):
                spans_by_tag[tag].append(span)
            start_sec = segments[-1].end_sec + PAUSE_SEC
        else:
            name, _, value = line.partition(": ")
            header[name] = value
    attendees = [parse_attendee(text) for text in header["attendees"].split(";")]
    return LabelledMeeting(
        meeting_id=path.stem,
        source="church",
        meeting=MeetingInput(segments, date.fromisoformat(header["date"]), attendees, agenda),
        items=[
            parse_item(tag, definition, spans_by_tag[tag]) for tag, definition in definition_by_tag.items()
        ],
        retracted_items=[parse_item(tag, "", [span]) for tag in ("d", "a") for span in spans_by_tag[tag]],
    )


def read_scripts(directory: Path) -> list[LabelledMeeting]:
    return [read_script(path) for path in sorted(directory.glob("*.txt"))]
