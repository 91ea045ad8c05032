"""The phases of a transcription: decode, enhance, detect speech, label speakers, recognize."""

import os
import tempfile
from collections.abc import Sequence
from concurrent.futures import Executor, ThreadPoolExecutor
from contextlib import ExitStack
from functools import partial
from itertools import chain
from pathlib import Path

import numpy as np
from threadpoolctl import threadpool_limits

from councilbook.transcription.audio import decode_samples, open_audio
from councilbook.transcription.checkpoint import TranscriptionState
from councilbook.transcription.enhancement import enhance_block, split_into_blocks
from councilbook.transcription.errors import ModelNotDownloadedError, UnsupportedAudioError
from councilbook.transcription.model_files import SPEAKER_MODEL, VOICE_ACTIVITY_MODEL, list_missing_models
from councilbook.transcription.progress import ProgressReporter, map_with_progress
from councilbook.transcription.recognition.recognizer import open_recognizer
from councilbook.transcription.recognition.utterance import recognize_utterance
from councilbook.transcription.sample_file import SampleFile, quantize_samples
from councilbook.transcription.segmentation import build_utterances
from councilbook.transcription.speaker_clustering import cluster_speakers
from councilbook.transcription.speaker_embedding import BATCH_SIZE, SpeakerEncoder, split_into_windows
from councilbook.transcription.types import (
    SAMPLE_RATE,
    Checkpoint,
    ModelName,
    ProgressCallback,
    Segment,
    Transcription,
    Utterance,
)
from councilbook.transcription.voice_activity import BLOCK_SIZE, VoiceActivityDetector, find_speech_spans

# A small file can decode to days of silence; this bounds the temporary files at 2.8 GB.
MAX_DURATION_SEC = 12 * 3600

# The overall fraction at which each phase starts.
ENHANCEMENT_START = 0.02
DETECTION_START = 0.12
EMBEDDING_START = 0.16
RECOGNITION_START = 0.3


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
    state = TranscriptionState.from_checkpoint(checkpoint)
    reporter = ProgressReporter(on_progress, state.to_checkpoint, _compute_fraction(state))
    with ExitStack() as stack:
        stack.enter_context(threadpool_limits(limits=1))  # The executor provides the parallelism.
        original = SampleFile(stack.enter_context(tempfile.TemporaryFile()))
        enhanced = SampleFile(stack.enter_context(tempfile.TemporaryFile()))
        _decode_audio(audio_path, original, reporter)

        recognizer = stack.enter_context(open_recognizer(model_directory, model_name, key_terms))
        executor = ThreadPoolExecutor(_count_cores())
        stack.callback(executor.shutdown, cancel_futures=True)
        _enhance_audio(original, enhanced, executor, reporter)
        if state.sample_count != enhanced.sample_count:
            state.utterances = _find_utterances(enhanced, model_directory, speaker_count, executor, reporter)
            state.texts = []
            state.sample_count = enhanced.sample_count

        reporter.start_phase(_compute_fraction(state), 1.0)
        recognize = partial(recognize_utterance, recognizer, enhanced)
        for texts in map_with_progress(executor, recognize, state.utterances[len(state.texts) :], reporter):
            state.texts.append(texts)
    return Transcription(state.sample_count / SAMPLE_RATE, _build_segments(state))


def _count_cores() -> int:
    """Return the cores that this process may use; only Linux reports a restriction."""
    return len(os.sched_getaffinity(0)) if hasattr(os, "sched_getaffinity") else os.cpu_count() or 1


def _compute_fraction(state: TranscriptionState) -> float:
    if not state.utterances:
        return 0.0
    return RECOGNITION_START + (1 - RECOGNITION_START) * len(state.texts) / len(state.utterances)


def _decode_audio(audio_path: Path, output: SampleFile, reporter: ProgressReporter) -> None:
    with open_audio(audio_path) as container:
        for samples in decode_samples(container):
            output.append_samples(samples)
            if output.sample_count > MAX_DURATION_SEC * SAMPLE_RATE:
                raise UnsupportedAudioError(f"file {audio_path.name} is longer than {MAX_DURATION_SEC} s")
            reporter.report_progress(0)  # An ADTS header has no duration to compute a fraction from.
    if output.sample_count == 0:
        raise UnsupportedAudioError(f"file {audio_path.name} has no decodable audio")


def _enhance_audio(
    original: SampleFile, output: SampleFile, executor: Executor, reporter: ProgressReporter
) -> None:
    reporter.start_phase(ENHANCEMENT_START, DETECTION_START)
    blocks = split_into_blocks(original.sample_count)
    for samples in map_with_progress(executor, partial(enhance_block, original), blocks, reporter):
        output.append_samples(quantize_samples(samples))


def _find_utterances(
    audio: SampleFile,
    model_directory: Path,
    speaker_count: int | None,
    executor: Executor,
    reporter: ProgressReporter,
) -> list[Utterance]:
    reporter.start_phase(DETECTION_START, EMBEDDING_START)
    detect = partial(
        VoiceActivityDetector(model_directory / VOICE_ACTIVITY_MODEL).compute_probabilities, audio
    )
    block_starts = range(0, audio.sample_count, BLOCK_SIZE)
    probabilities = np.concatenate(list(map_with_progress(executor, detect, block_starts, reporter)))
    spans = find_speech_spans(probabilities, audio.sample_count)
    if not spans:
        return []

    reporter.start_phase(EMBEDDING_START, RECOGNITION_START)
    embed = partial(SpeakerEncoder(model_directory / SPEAKER_MODEL).embed_windows, audio)
    windows = [window for span in spans for window in split_into_windows(span)]
    batches = [windows[start : start + BATCH_SIZE] for start in range(0, len(windows), BATCH_SIZE)]
    embeddings = np.concatenate(list(map_with_progress(executor, embed, batches, reporter)))
    speaker_indices = cluster_speakers(windows, embeddings, speaker_count).tolist()
    return build_utterances(audio, probabilities, windows, speaker_indices)


def _build_segments(state: TranscriptionState) -> list[Segment]:
    """Drop the turns without words, and number the speakers in order of first speech."""
    speaker_numbers: dict[int, int] = {}
    segments = []
    for turn, text in zip(chain(*state.utterances), chain(*state.texts), strict=True):
        if text:
            number = speaker_numbers.setdefault(turn.speaker_index, len(speaker_numbers) + 1)
            segments.append(
                Segment(_convert_to_sec(turn.start), _convert_to_sec(turn.end), f"Speaker {number}", text)
            )
    return segments


def _convert_to_sec(sample_index: int) -> float:
    """Round down to hundredths, so that a segment never ends after the recording."""
    return sample_index * 100 // SAMPLE_RATE / 100
