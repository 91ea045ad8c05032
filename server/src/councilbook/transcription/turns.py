"""Grouping of labelled windows into the turns that the recognizer receives."""

from collections.abc import Sequence

from councilbook.transcription.types import SAMPLE_RATE, Span, Turn

MAX_PAUSE_SIZE = int(0.8 * SAMPLE_RATE)
MAX_TURN_SIZE = 15 * SAMPLE_RATE


def build_turns(windows: Sequence[Span], speaker_indices: Sequence[int]) -> list[Turn]:
    turns: list[Turn] = []
    for window, speaker_index in zip(windows, speaker_indices, strict=True):
        start = window.start
        if turns:
            last = turns[-1]
            if (
                last.speaker_index == speaker_index
                and start - last.end <= MAX_PAUSE_SIZE
                and window.end - last.start <= MAX_TURN_SIZE
            ):
                turns[-1] = Turn(last.start, window.end, speaker_index)
                continue
            if start < last.end:
                start = (start + last.end) // 2
                turns[-1] = Turn(last.start, start, last.speaker_index)
        turns.append(Turn(start, window.end, speaker_index))
    return turns
