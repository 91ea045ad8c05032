"""Turns spoken sentences into the wording of minutes, by deleting words and never by adding facts."""

import re

from councilbook.drafting.cues import TASK
from councilbook.drafting.vocabulary import FILLERS
from councilbook.drafting.words import compile_phrases, extract_content_stems, join_alternatives


def compile_pattern(pattern: str) -> re.Pattern[str]:
    return re.compile(pattern, re.IGNORECASE)


FILLER = compile_pattern(rf",?\s*(?<![\w'-]){join_alternatives(','.join(sorted(FILLERS)))}(?![\w'-]),?")
ASIDE_PHRASES = "you know, i mean, i guess, i don't know, like, kind of, sort of, honestly, actually, say"
ASIDE = compile_pattern(
    rf"(?:^|,\s){join_alternatives(ASIDE_PHRASES)}(?:,|(?=[.?!]*$))|\bi mean\b|\bbasically\b"
)
REPETITION = compile_pattern(r"\b((?:[a-z']+ ){0,2}[a-z']+)(?:,? \1\b(?!'))+")
# The first letters of a word that the speaker restarted: "s start".
FALSE_START = compile_pattern(
    r"(?<![\w'])(?!(?:a|i|an|at|be|do|go|he|in|me|no|on|so|to|we)\b)([a-z]{1,2}) (?=\1)"
)
OPENERS = """
    okay, ok, all right, alright, so, and, but, well, yeah, yes, yep, oh, then, now, anyway, also, hey, sorry,
    in that case, you know what, tell you what, i think, i guess, i'd say, i say, actually, please, just,
    (?:no|good|great|fine|sure|right|perfect|look|fair|done|agreed|of course|absolutely)(?=[^\\w\\s])
"""
OPENER = compile_pattern(rf"^(?:{join_alternatives(OPENERS)}(?![\w'-])[\s,.:;—-]*)+")
CLOSERS = """
    please, okay, all right, then, right, too, as well, though, anyway, for (?:me|us),
    if (?:you|that)[\\w' ]*, would you, will you, could you, can you, no problem, thanks, or something,
    or whatever, i think
"""
CLOSER = compile_pattern(rf"(?:,?\s+(?:please|as well|or something)|,\s*{join_alternatives(CLOSERS)})+$")
TRAILING_CLAUSE = compile_pattern(
    r",? (?:because|since|'?cause) .*|, (?:so|but|which|it's|that's|i'm|i've|i have|we're|they're|he's|she's) .*"
)
DANGLING_WORDS = compile_pattern(r"(?:[\s,]+(?:and|but|or|so|the|a|by|that's|um))+$")

TASK_LEAD_IN_PHRASES = r"""
    what i can do .*?is(?: to)?, (?:i|we|you|he|she|they)(?:'ll| will| shall| should| can| could),
    (?:i'm|i am|we're|we are|you're|you are) (?:going to|gonna|happy to|glad to|planning to), let me, let's,
    (?:can|could|would|will) (?:you|somebody|someone|anybody|anyone|one of you)(?: (?:two|both|all|guys))?,
    (?:need|want|like|ask|asking|love|get) (?:you|somebody|someone) to, why don't (?:you|i|we),
    how about (?:i|you), (?:do you|anybody|anyone|who) wants? to, who (?:can|could|will|would),
    are you (?:able|willing) to,
    (?:i|we|you|somebody|someone)(?: still)? (?:needs? to|have to|has to|should|ought to|plan to),
    (?:i'd|i would) be (?:happy|glad|willing) to, please
"""
TASK_PADDING_PHRASES = """
    please, just, also, maybe, probably, definitely, possibly, actually, still, then, go ahead and,
    try (?:to|and), be (?:willing|able|happy|glad) to, make sure (?:to|and), have to, need to,
    do me a favor and, personally
"""
TASK_PADDING = rf"(?:,?\s+{join_alternatives(TASK_PADDING_PHRASES)}\b)*,?\s+"
TASK_LEAD_IN = compile_pattern(rf"\b{join_alternatives(TASK_LEAD_IN_PHRASES)}{TASK_PADDING}(?=\w)")
NAMED_LEAD_IN = compile_pattern(
    rf"^(?:'ll| will| is going to|'s going to| is to| to| can|,)?{TASK_PADDING}(?={TASK}\b)"
)
REPEATED_LEAD_IN = compile_pattern(
    r"\band (?:then )?(?:i'll|i will|i can|can you|could you)(?: also| just)? "
)
WISH = compile_pattern(
    r"\b(?:i'd like|i would like|i want|(?:i|we)(?: do| still|'ll)? need) (?=(?:an?|the|some) )"
)
SPEAKER_OBJECT = compile_pattern(r"(?<=\w) (?:for (?:me|us)|to me|myself|yourself|real quick)\b")
DECISION_LEAD_IN_PHRASES = """
    let's(?: just| go ahead and)?, (?:we've|we have|we|it's) (?:decided|agreed)(?: that| to)?,
    i move (?:that|to), (?:the|our|my) (?:decision|proposal|motion|recommendation) is(?: that| to)?, what if,
    how about, what about, i (?:propose|suggest|recommend|vote|move)(?: that)?, why don't we,
    (?:could|can|should|shall) we(?: just)?, (?:that's|it's) (?:settled|decided|agreed)(?: then)?,
    hearing none, (?:motion|that) (?:carries|passes)
"""
DECISION_LEAD_IN = compile_pattern(rf"^{join_alternatives(DECISION_LEAD_IN_PHRASES)}[\s,:]+(?=\w)")
UNRESOLVED_PRONOUN = compile_phrases(r"it, them, him, her, they, he, she, those, (?:that|this)(?: one)?$")
WRITTEN_FORM_BY_SPOKEN = {"gonna": "going to", "wanna": "want to", "gotta": "got to", "i": "I"}


def clean_speech(text: str) -> str:
    """Remove fillers, asides, repetitions and the words that only open or close a turn."""
    for pattern, replacement in ((FILLER, " "), (ASIDE, " "), (REPETITION, r"\1"), (FALSE_START, "")):
        text = pattern.sub(replacement, " ".join(text.split()))
    text = " ".join(WRITTEN_FORM_BY_SPOKEN.get(word, word) for word in text.split())
    text = CLOSER.sub("", OPENER.sub("", text.strip(" ,")).rstrip(" .?!,;:—-…"))
    return DANGLING_WORDS.sub("", text)


def drop_trailing_clause(text: str) -> str:
    """Remove a closing reason or remark, if the words before it still name a subject."""
    main_clause = TRAILING_CLAUSE.sub("", text)
    return main_clause if len(extract_content_stems(main_clause)) >= 2 else text


def extract_task(text: str) -> str:
    """Return the task in `text` as an imperative: "Could you call Ann?" gives "call Ann"."""
    text = REPEATED_LEAD_IN.sub("and ", clean_speech(text))
    tasks = [text[match.end() :] for match in TASK_LEAD_IN.finditer(text)]
    if tasks:
        text = next((task for task in tasks if re.match(rf"{TASK}\b", task)), tasks[0])
    elif wish := WISH.search(text):
        text = f"provide {text[wish.end() :]}"
    return drop_trailing_clause(SPEAKER_OBJECT.sub("", text))


def extract_resolution(text: str) -> str:
    """Return the decision in `text` without the words that propose or announce it."""
    text = clean_speech(text)
    while (shorter_text := OPENER.sub("", DECISION_LEAD_IN.sub("", text))) not in (text, ""):
        text = shorter_text
    return drop_trailing_clause(text)


def has_unresolved_pronoun(text: str) -> bool:
    """Return whether a pronoun comes before any two words that it could refer to."""
    pronoun = UNRESOLVED_PRONOUN.search(text.lower())
    return pronoun is not None and len(extract_content_stems(text[: pronoun.start()])) < 2


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def truncate_text(text: str, max_length: int) -> str:
    if len(text) <= max_length:
        return text
    return text[: max_length - 1].rsplit(" ", 1)[0].rstrip(" ,;:.") + "…"


def join_list(items: list[str]) -> str:
    separator = "; " if any("," in item for item in items) else ", "
    if len(items) < 3:
        return " and ".join(items)
    return f"{separator.join(items[:-1])}{separator}and {items[-1]}"
