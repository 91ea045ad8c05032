"""Trains the sentence classifiers of `councilbook.drafting`: `python -m training DATA_DIRECTORY`."""
