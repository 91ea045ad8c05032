"""The features of the council classifier: cues, wording and place in the conversation."""

from collections.abc import Iterator, Mapping
from itertools import combinations, pairwise

from councilbook.drafting.chair import find_chair
from councilbook.drafting.cues import Cue
from councilbook.drafting.linear_model import FeatureRow, Scores
from councilbook.drafting.sentences import Sentence
from councilbook.drafting.transcript import Transcript
from councilbook.drafting.vocabulary import SOFTENERS
from councilbook.drafting.words import classify_word, extract_content_stems

CONTEXT_COUNT = 3
ECHO_DISTANCE = 8
MAX_COUNT_BUCKET = 4
CUE_VALUE = 1.0
CONTEXT_VALUE = 0.5
WORD_VALUE = 0.4
PAIR_VALUE = 0.3
CORPUS_SCORE_VALUE = 0.5


def list_wording_terms(sentence: Sentence) -> Iterator[str]:
    words = [word for word in sentence.words if word not in SOFTENERS]
    classes = ["^", *map(classify_word, words), "$"]
    yield from words
    yield from (" ".join(pair) for pair in pairwise(classes))
    yield from (" ".join(classes[index : index + 3]) for index in range(len(classes) - 2))


def list_context_terms(transcript: Transcript, sentence: Sentence) -> Iterator[str]:
    before = transcript.list_before(sentence, CONTEXT_COUNT)
    after = transcript.list_after(sentence, CONTEXT_COUNT)
    for direction, neighbors in (("before", before), ("after", after)):
        for distance, neighbor in enumerate(neighbors):
            speaker = "same" if neighbor.speaker == sentence.speaker else "other"
            terms = [*neighbor.cues, *(["asks"] if neighbor.is_question else [])]
            yield from (f"{direction}:{term}" for term in terms)
            if distance == 0:
                yield from (f"{direction}:{speaker}:{term}" for term in ["speaker", *terms])


class CouncilFeatureExtractor:
    def __init__(self, transcript: Transcript) -> None:
        self._transcript = transcript
        self._chair = find_chair(transcript.sentences)
        self._recap_sentences = [transcript.sentences[index] for index in sorted(transcript.recap_indexes)]

    def _list_traits(self, sentence: Sentence) -> list[str]:
        is_recap = sentence.index in self._transcript.recap_indexes
        earlier = self._transcript.list_before(sentence, ECHO_DISTANCE)
        proposals = [item for item in earlier if item.has_cue(Cue.PROPOSAL) or item.is_question]
        section = self._transcript.find_section(sentence)
        section_so_far = section.sentences[: min(sentence.index - section.sentences[0].index, ECHO_DISTANCE)]
        is_present_by_trait = {
            "asks": sentence.is_question,
            "chair": sentence.speaker == self._chair,
            "has_name": bool(sentence.mentions),
            "in_recap": is_recap,
            "no_subject": not sentence.stems,
            "procedural_item": section.topic is not None and section.subject is None and not is_recap,
            "opens_item": all(item.speaker == sentence.speaker for item in section_so_far),
            "repeats_title": bool(sentence.stems & extract_content_stems(section.subject or "")),
            "answers_question": bool(earlier)
            and earlier[0].is_question
            and earlier[0].speaker != sentence.speaker,
            "echoes_discussion": any(sentence.stems & item.stems for item in earlier),
            "echoes_proposal": any(sentence.stems & item.stems for item in proposals),
            "echoed_in_recap": not is_recap
            and any(len(sentence.stems & item.stems) >= 2 for item in self._recap_sentences),
        }
        return [*sentence.cues, *(trait for trait, is_present in is_present_by_trait.items() if is_present)]

    def extract(self, sentence: Sentence) -> dict[str, float]:
        traits = sorted(self._list_traits(sentence))
        return {
            **{f"trait:{trait}": CUE_VALUE for trait in traits},
            **{f"pair:{first}+{second}": PAIR_VALUE for first, second in combinations(traits, 2)},
            **{f"words:{term}": WORD_VALUE for term in list_wording_terms(sentence)},
            **dict.fromkeys(list_context_terms(self._transcript, sentence), CONTEXT_VALUE),
            f"stem_count:{min(len(sentence.stems), MAX_COUNT_BUCKET)}": CONTEXT_VALUE,
        }


def extract_council_rows(transcript: Transcript, wording_scores: Mapping[str, Scores]) -> list[FeatureRow]:
    """Return each sentence's features, among them its `wording_scores` from the corpus classifiers."""
    extractor = CouncilFeatureExtractor(transcript)
    return [
        extractor.extract(sentence)
        | {name: CORPUS_SCORE_VALUE * scores[sentence.index] for name, scores in wording_scores.items()}
        for sentence in transcript.sentences
    ]
