"""Imitates rough recognizer output on a clean transcript."""

import re
from dataclasses import dataclass, replace
from random import Random

from councilbook.drafting import Segment
from training.labels import LabelledMeeting

MAX_SEGMENT_SEC = 15.0


@dataclass(frozen=True)
class Degradation:
    """Rates for each segment, except `word_error_rate` and `disfluency_rate`, which are for each word."""

    missed_turn_rate: float = 0.0
    wrong_speaker_rate: float = 0.0
    unpunctuated_rate: float = 0.0
    word_error_rate: float = 0.0
    disfluency_rate: float = 0.0
    is_lowercase: bool = False


DEGRADATION_BY_NAME = {
    "noisy": Degradation(
        missed_turn_rate=0.15,
        wrong_speaker_rate=0.1,
        unpunctuated_rate=0.35,
        word_error_rate=0.08,
        disfluency_rate=0.02,
    ),
    "unformatted": Degradation(
        unpunctuated_rate=1.0, word_error_rate=0.02, disfluency_rate=0.01, is_lowercase=True
    ),
    "disfluent": Degradation(missed_turn_rate=0.05, wrong_speaker_rate=0.05, disfluency_rate=0.1),
}


def degrade_text(text: str, degradation: Degradation, vocabulary: list[str], random: Random) -> str:
    words = []
    for word in text.split():
        if random.random() < degradation.disfluency_rate:
            words.append(random.choice(["um,", "uh,", "you know,", "like,", "I mean,", word.strip(",.?!")]))
        is_error = random.random() < degradation.word_error_rate
        words.append(random.choice(["", random.choice(vocabulary)]) if is_error else word)
    text = " ".join(filter(None, words))
    if random.random() < degradation.unpunctuated_rate:
        text = re.sub(r"[,.?!—]", "", text)
    return text.lower().replace("'", "").replace("-", " ") if degradation.is_lowercase else text


def degrade_meeting(labelled: LabelledMeeting, degradation: Degradation) -> LabelledMeeting:
    random = Random(f"{labelled.meeting_id} {degradation}")
    speakers = sorted({segment.speaker for segment in labelled.meeting.segments})
    vocabulary = [
        word for segment in labelled.meeting.segments for word in re.findall(r"\b[a-z]{2,}\b", segment.text)
    ]
    segments: list[Segment] = []
    for segment in labelled.meeting.segments:
        text = degrade_text(segment.text, degradation, vocabulary, random)
        fits_previous = bool(segments) and segment.end_sec - segments[-1].start_sec <= MAX_SEGMENT_SEC
        if fits_previous and random.random() < degradation.missed_turn_rate:
            segments[-1] = replace(segments[-1], end_sec=segment.end_sec, text=f"{segments[-1].text} {text}")
        else:
            is_wrong_speaker = random.random() < degradation.wrong_speaker_rate
            segments.append(
                replace(
                    segment,
                    speaker=random.choice(speakers) if is_wrong_speaker else segment.speaker,
                    text=text,
                )
            )
    return replace(labelled, meeting=replace(labelled.meeting, segments=segments))
