"""The phases of a transcription: decode, detect speech, label speakers, recognize."""

import os
import tempfile
from collections.abc import Sequence
from concurrent.futures import Executor, ThreadPoolExecutor
from contextlib import ExitStack, closing
from dataclasses import dataclass, field
from functools import partial
from pathlib import Path

import numpy as np
from threadpoolctl import threadpool_limits

from councilbook.transcription.audio import decode_samples, open_audio
from councilbook.transcription.errors import ModelNotDownloadedError, UnsupportedAudioError
from councilbook.transcription.model_files import (
    RECOGNITION_MODELS,
    SPEAKER_MODEL,
    VOICE_ACTIVITY_MODEL,
    list_missing_models,
)
from councilbook.transcription.progress import ProgressReporter, map_with_progress
from councilbook.transcription.recognizer import Recognizer
from councilbook.transcription.sample_file import SampleFile
from councilbook.transcription.speaker_clustering import cluster_speakers
from councilbook.transcription.speaker_embedding import BATCH_SIZE, SpeakerEncoder, split_into_windows
from councilbook.transcription.turns import build_turns
from councilbook.transcription.types import (
    SAMPLE_RATE,
    Checkpoint,
    ModelName,
    ProgressCallback,
    Segment,
    Span,
    Transcription,
    Turn,
)
from councilbook.transcription.voice_activity import BLOCK_SIZE, VoiceActivityDetector, find_speech_spans

PADDING_SIZE = int(0.15 * SAMPLE_RATE)


@dataclass
class State:
    sample_count: int = 0
    turns: list[Turn] = field(default_factory=list)
    texts: list[str] = field(default_factory=list)

    def to_checkpoint(self) -> Checkpoint:
        return {
            "sample_count": self.sample_count,
            "turns": [[turn.start, turn.end, turn.speaker_index] for turn in self.turns],
            "texts": list(self.texts),
        }


def run_pipeline(
    audio_path: Path,
    *,
    model_directory: Path,
    model_name: ModelName,
    speaker_count: int | None,
    key_terms: Sequence[str],
    checkpoint: Checkpoint | None,
    on_progress: ProgressCallback | None,
) -> Transcription:
    if missing_models := list_missing_models(model_directory, model_name):
        raise ModelNotDownloadedError(
            f"{model_directory} lacks {', '.join(missing_models)}; "
            f"run `councilbook download-models --model {model_name}`"
        )
    state = State()
    if checkpoint:
        turns = [Turn(*row) for row in checkpoint["turns"]]
        state = State(checkpoint["sample_count"], turns, list(checkpoint["texts"]))
    reporter = ProgressReporter(on_progress, lambda: state.to_checkpoint())
    with ExitStack() as stack:
        stack.enter_context(threadpool_limits(limits=1))
        audio = SampleFile(stack.enter_context(tempfile.TemporaryFile()))
        model_path = model_directory / RECOGNITION_MODELS[model_name]
        recognizer = stack.enter_context(closing(Recognizer(model_path, model_name, key_terms)))
        executor = ThreadPoolExecutor(os.cpu_count())
        stack.callback(executor.shutdown, cancel_futures=True)

        with open_audio(audio_path) as container:
            for samples in decode_samples(container):
                audio.append_samples(samples)
                reporter.report_progress(0)
        if audio.sample_count == 0:
            raise UnsupportedAudioError(f"file {audio_path.name} has no decodable audio")
        if state.sample_count != audio.sample_count:
            turns = _find_turns(audio, model_directory, speaker_count, executor, reporter)
            state = State(audio.sample_count, turns)

        def recognize_turn(turn: Turn) -> str:
            span = Span(max(turn.start - PADDING_SIZE, 0), turn.end + PADDING_SIZE)
            return recognizer.recognize_speech(audio.read_samples(span))

        reporter.start_phase(0.25 + 0.75 * len(state.texts) / max(len(state.turns), 1), 1.0)
        for text in map_with_progress(executor, recognize_turn, state.turns[len(state.texts) :], reporter):
            state.texts.append(text)

    numbers: dict[int, int] = {}
    segments = []
    for turn, text in zip(state.turns, state.texts, strict=True):
        if text:
            number = numbers.setdefault(turn.speaker_index, len(numbers) + 1)
            segments.append(
                Segment(turn.start / SAMPLE_RATE, turn.end / SAMPLE_RATE, f"Speaker {number}", text)
            )
    return Transcription(audio.sample_count / SAMPLE_RATE, segments)


def _find_turns(
    audio: SampleFile,
    model_directory: Path,
    speaker_count: int | None,
    executor: Executor,
    reporter: ProgressReporter,
) -> list[Turn]:
    reporter.start_phase(0.0, 0.05)
    detector = VoiceActivityDetector(model_directory / VOICE_ACTIVITY_MODEL)
    block_starts = range(0, audio.sample_count, BLOCK_SIZE)
    blocks = map_with_progress(
        executor, partial(detector.compute_probabilities, audio), block_starts, reporter
    )
    spans = find_speech_spans(np.concatenate(list(blocks)), audio.sample_count)
    if not spans:
        return []
    reporter.start_phase(0.05, 0.25)
    encoder = SpeakerEncoder(model_directory / SPEAKER_MODEL)
    windows = [window for span in spans for window in split_into_windows(span)]
    batches = [windows[start : start + BATCH_SIZE] for start in range(0, len(windows), BATCH_SIZE)]
    embeddings = np.concatenate(
        list(map_with_progress(executor, partial(encoder.embed_windows, audio), batches, reporter))
    )
    return build_turns(windows, cluster_speakers(embeddings, speaker_count).tolist())
