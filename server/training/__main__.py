"""Rewrites every file in `councilbook/drafting/weights`."""

from pathlib import Path

import click

from councilbook.drafting.classifiers import get_weights_path
from training.corpus_classifiers import (
    train_context_classifier,
    train_style_classifier,
    train_wording_classifier,
)
from training.council_classifiers import (
    build_council_examples,
    train_council_classifier,
    train_link_classifier,
)
from training.council_scripts import TRAINING_DIRECTORY, read_scripts
from training.fitting import build_examples
from training.labels import read_corpus
from training.punctuation_classifier import train_punctuation_classifier

# "ES2002a" to "ES2002d" are four meetings of one team, and must share a fold.
SERIES_ID_LENGTH = 6


@click.command()
@click.argument("data_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
def train_classifiers(data_directory: Path) -> None:
    """Train on DATA_DIRECTORY/meetings/train and on the council meetings in training/transcripts."""
    corpus = read_corpus(data_directory / "meetings" / "train")
    if not corpus:
        raise click.ClickException(f"data_directory={data_directory} has no meeting in meetings/train")
    scripts = read_scripts(TRAINING_DIRECTORY)
    train_punctuation_classifier(scripts, corpus).save(get_weights_path("punctuation"))

    corpus_examples = build_examples(corpus, [meeting.meeting_id[:SERIES_ID_LENGTH] for meeting in corpus])
    wording_classifier, wording_scores = train_wording_classifier(corpus_examples)
    wording_classifier.save(get_weights_path("wording"))
    train_context_classifier(corpus_examples, wording_scores).save(get_weights_path("context"))
    train_style_classifier(corpus_examples).save(get_weights_path("style"))

    examples, example_weights = build_council_examples(scripts)
    train_link_classifier(examples, example_weights).save(get_weights_path("links"))
    council_classifier = train_council_classifier(examples, example_weights, corpus_examples, wording_scores)
    council_classifier.save(get_weights_path("council"))


if __name__ == "__main__":
    train_classifiers()
