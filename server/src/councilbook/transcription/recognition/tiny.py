"""Moonshine Tiny on ONNX Runtime."""

import io
import math
from pathlib import Path

import numpy as np

from councilbook.transcription.inference import InferenceSession, create_session
from councilbook.transcription.recognition.beam_search import END_TOKEN, Hypothesis, StepOutput, search_tokens
from councilbook.transcription.recognition.tiny_architecture import (
    ENCODER_FRAME_SIZE,
    HEAD_COUNT,
    HEAD_SIZE,
    ROTARY_BASE,
    ROTARY_SIZE,
    TEXT_TOKEN_COUNT,
)
from councilbook.transcription.sample_file import FloatArray
from councilbook.transcription.types import SAMPLE_RATE, Word

WORD_START = "\N{LOWER ONE EIGHTH BLOCK}".encode()
MAX_TOKENS_PER_SEC = 6.5
EXTRA_TOKEN_COUNT = 3
MIN_SAMPLE_COUNT = SAMPLE_RATE // 10  # The encoder's convolutions reject a shorter input.
MIN_SCORE = -1.3  # A lower mean log-probability marks a guess at a cough, laughter or music.


class TinyRecognizer:
    """Threads share the sessions and recognize different turns in parallel."""

    def __init__(self, model_path: Path) -> None:
        self._encoder = create_session(model_path / "encoder_model.onnx")
        self._cross_attention = create_session(model_path / "cross_attention.onnx")
        self._decoder = create_session(model_path / "decoder_step.onnx")
        self._vocabulary = _read_vocabulary(model_path / "tokenizer.bin")

    def recognize_speech(self, samples: FloatArray) -> list[Word]:
        if len(samples) < MIN_SAMPLE_COUNT:
            return []
        # The encoder reads the waveform, so an inverted copy sounds the same but gives different errors.
        encoded = (self._encode_samples(samples) + self._encode_samples(-samples)) / 2
        names = [output.name for output in self._cross_attention.get_outputs()]
        cross_cache = dict(zip(names, self._cross_attention.run(names, {"encoded": encoded}), strict=True))
        max_token_count = math.ceil(len(samples) / SAMPLE_RATE * MAX_TOKENS_PER_SEC) + EXTRA_TOKEN_COUNT
        hypothesis = search_tokens(DecoderState(self._decoder, cross_cache).run_step, max_token_count)
        if hypothesis.score < MIN_SCORE:
            return []
        return self._decode_words(hypothesis)

    def _encode_samples(self, samples: FloatArray) -> FloatArray:
        [batch] = self._encoder.run(None, {"input_values": samples[np.newaxis]})
        return np.asarray(batch[0])

    def _decode_words(self, hypothesis: Hypothesis) -> list[Word]:
        # A token can hold part of a UTF-8 sequence, so a word is decoded only when it is complete.
        encoded_words: list[bytes] = []
        times_sec: list[float] = []
        for token, frame in zip(hypothesis.tokens, hypothesis.frames, strict=True):
            if not END_TOKEN < token < TEXT_TOKEN_COUNT:
                continue
            piece = self._vocabulary[token]
            if piece.startswith(WORD_START) or not encoded_words:
                encoded_words.append(b"")
                times_sec.append(frame * ENCODER_FRAME_SIZE / SAMPLE_RATE)
            encoded_words[-1] += piece.replace(WORD_START, b"")
        texts = (word.decode(errors="ignore").strip() for word in encoded_words)
        return [Word(text, time_sec) for text, time_sec in zip(texts, times_sec, strict=True) if text]


class DecoderState:
    """The attention caches of one turn."""

    def __init__(self, session: InferenceSession, cross_cache: dict[str, FloatArray]) -> None:
        self._session = session
        self._cross_cache = cross_cache
        empty_cache = np.zeros((1, HEAD_COUNT, 0, HEAD_SIZE), dtype=np.float32)
        self._self_cache = {f"past_{output.name}": empty_cache for output in session.get_outputs()[2:]}
        self._position = 0

    def run_step(self, tokens: list[int], parents: list[int]) -> StepOutput:
        inputs = {
            "tokens": np.array(tokens, dtype=np.int64),
            "parents": np.array(parents, dtype=np.int64),
            "rotation": _create_rotation_matrix(self._position),
        }
        log_probabilities, frames, *caches = self._session.run(
            None, inputs | self._cross_cache | self._self_cache
        )
        self._self_cache = dict(zip(self._self_cache, caches, strict=True))
        self._position += 1
        return StepOutput(log_probabilities, frames.tolist())


def _create_rotation_matrix(position: int) -> FloatArray:
    """Return the rotary embedding, which rotates adjacent pairs of a head's first `ROTARY_SIZE` values."""
    even = np.arange(0, ROTARY_SIZE, 2)
    angles = position * ROTARY_BASE ** (-even / ROTARY_SIZE)
    matrix = np.eye(HEAD_SIZE, dtype=np.float32)
    matrix[even, even] = matrix[even + 1, even + 1] = np.cos(angles)
    matrix[even, even + 1] = np.sin(angles)
    matrix[even + 1, even] = -np.sin(angles)
    return matrix


def _read_vocabulary(path: Path) -> list[bytes]:
    """Parse `tokenizer.bin`: each token's bytes follow their length, which takes two bytes from 128."""
    stream = io.BytesIO(path.read_bytes())
    vocabulary = []
    while first_byte := stream.read(1):
        length = first_byte[0]
        if length >= 128:
            length += (stream.read(1)[0] - 1) * 128
        vocabulary.append(stream.read(length))
    return vocabulary
