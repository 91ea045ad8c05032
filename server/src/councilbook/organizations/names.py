"""Formats and compares people's names."""

import re
import unicodedata

SUFFIXES = {"jr": "Jr.", "sr": "Sr.", "ii": "II", "iii": "III", "iv": "IV"}


def format_name(text: str) -> str:
    """Turns `LAST, FIRST MIDDLE` into `First Middle Last`. A name in mixed case keeps its case."""
    last_name, *other_parts = (_restore_case(part) for part in unicodedata.normalize("NFC", text).split(","))
    words = " ".join([*other_parts, last_name]).split()
    names = [word for word in words if not _get_suffix_key(word)]
    # Ii and Iv are also names.
    if len(names) < 2:
        return " ".join(words)
    return " ".join(names + [SUFFIXES[key] for word in words if (key := _get_suffix_key(word))])


def build_name_key(name: str) -> tuple[str, ...]:
    """Returns the words of `name` without case, accents and punctuation."""
    decomposed = unicodedata.normalize("NFKD", name.casefold().replace("-", " "))
    return tuple(re.sub(r"[^\w\s]", "", decomposed).split())


def _restore_case(text: str) -> str:
    if not (text.isupper() or text.islower()):
        return text
    return re.sub(r"\bMc(\w)", lambda match: f"Mc{match[1].upper()}", text.title())


def _get_suffix_key(word: str) -> str | None:
    key = word.lower().removesuffix(".")
    return key if key in SUFFIXES else None
