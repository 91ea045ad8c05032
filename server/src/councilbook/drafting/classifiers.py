"""Loads the weights that `python -m training` writes."""

from functools import cache
from pathlib import Path
from typing import Literal

from councilbook.drafting.linear_model import LinearModel

ClassifierName = Literal["punctuation", "wording", "context", "style", "council", "links"]

WEIGHTS_DIRECTORY = Path(__file__).parent / "weights"


def get_weights_path(name: ClassifierName) -> Path:
    return WEIGHTS_DIRECTORY / f"{name}.npz"


@cache
def load_classifier(name: ClassifierName) -> LinearModel:
    return LinearModel.load(get_weights_path(name))
