import numpy as np

from councilbook.transcription.recognition.beam_search import (
    END_TOKEN,
    START_TOKEN,
    StepOutput,
    search_tokens,
)


def search_bigram_model(transitions: dict[int, dict[int, float]], max_token_count: int = 20) -> list[int]:
    """`transitions` maps a token to the probabilities of the next one. The start token is omitted."""

    def run_step(tokens: list[int], parents: list[int]) -> StepOutput:
        rows = [[transitions[token].get(candidate, 1e-9) for candidate in range(8)] for token in tokens]
        return StepOutput(np.log(rows).astype(np.float32), [0] * len(tokens))

    return list(search_tokens(run_step, max_token_count).tokens[1:])


def test_prefers_the_best_sequence_to_the_best_first_token() -> None:
    transitions = {START_TOKEN: {3: 0.6, 4: 0.4}, 3: {END_TOKEN: 0.1}, 4: {END_TOKEN: 1.0}}

    assert search_bigram_model(transitions) == [4, END_TOKEN]


def test_breaks_a_repetition_loop() -> None:
    transitions = {START_TOKEN: {3: 1.0}, 3: {3: 0.99, END_TOKEN: 0.01}}

    assert search_bigram_model(transitions) == [3, 3, 3, END_TOKEN]


def test_does_not_end_before_the_first_token() -> None:
    transitions = {START_TOKEN: {END_TOKEN: 0.9, 3: 0.1}, 3: {END_TOKEN: 1.0}}

    assert search_bigram_model(transitions) == [3, END_TOKEN]


def test_stops_at_the_token_limit() -> None:
    transitions = {START_TOKEN: {3: 1.0}, 3: {4: 1.0}, 4: {5: 1.0}}

    assert search_bigram_model(transitions, max_token_count=2) == [3, 4]
