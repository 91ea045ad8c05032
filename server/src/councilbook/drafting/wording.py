"""Turns spoken sentences into the wording of minutes, by deleting words and never by adding facts."""

import re

from councilbook.drafting.vocabulary import FILLERS, TASK_VERBS
from councilbook.drafting.words import compile_phrases, extract_content_stems, join_alternatives


def compile_pattern(pattern: str) -> re.Pattern[str]:
    return re.compile(pattern, re.IGNORECASE)


FILLER = compile_pattern(rf",?\s*(?<![\w'-]){join_alternatives(','.join(sorted(FILLERS)))}(?![\w'-]),?")
ASIDE_PHRASES = "you know, i mean, i guess, i don't know, like, kind of, sort of, honestly, actually, then"
ASIDE = compile_pattern(rf"(?:^|,\s){join_alternatives(ASIDE_PHRASES)}(?:,|(?=[.?!]*$))")
VERBAL_TIC = compile_pattern(r"\b(?:i mean\b,?|you know,|like,)")
REPETITION = compile_pattern(r"\b((?:[a-z']+ ){0,2}[a-z']+)(?:,? \1\b(?!'))+")
# The first letters of a word that the speaker restarted: "s start".
FALSE_START = compile_pattern(
    r"(?<![\w'])(?!(?:a|i|an|at|be|do|go|he|in|me|no|on|so|to|we)\b)([a-z]{1,2}) (?=\1)"
)
SPEECH_REPAIRS = ((FILLER, " "), (ASIDE, " "), (VERBAL_TIC, " "), (REPETITION, r"\1"), (FALSE_START, ""))
# These open a turn only before punctuation: "No, we'll wait" but not "No judges this year".
INTERJECTIONS = (
    "no, good, great, fine, sure, right, perfect, look, fair, done, agreed, sweet, cool, very well"
)
OPENERS = rf"""
    okay, ok, all right, alright, so, and, but, well, yeah, yes, yep, oh, then, now, anyway, also, hey, sorry,
    in that case, you know what, tell you what, i think, i guess, i'd say, i say, actually, please, just,
    basically, of course, absolutely, honestly, i'm (?:sold|persuaded), sounds like, go ahead and,
    {join_alternatives(INTERJECTIONS)}(?=[^\w\s])
"""
OPENER = compile_pattern(rf"^(?:{join_alternatives(OPENERS)}(?![\w'-])[\s,.:;—-]*)+")
CLOSERS = """
    please, okay, all right, then, right, too, as well, though, anyway, for (?:me|us),
    if (?:you|that)[\\w' ]*, would you, will you, could you, can you, no problem, thanks, or something,
    or whatever, i think
"""
CLOSER = compile_pattern(rf"(?:,?\s+(?:please|as well|or something)|,\s*{join_alternatives(CLOSERS)})+$")
REMARK_OPENERS = (
    "so, but, which, it's, it takes, i just, that's, i'm, i've, i have, we're, they're, he's, she's"
)
TRAILING_CLAUSE = compile_pattern(
    rf",? (?:because|since|'?cause) .*|, {join_alternatives(REMARK_OPENERS)} .*"
)
DANGLING_WORDS = compile_pattern(r"(?:[\s,]+(?:and|but|or|so|the|a|by|that's|if possible|anyway))+$")

TASK_LEAD_IN_PHRASES = r"""
    what i can do .*?is(?: to)?, (?:i|we|you|he|she|they)(?:'ll| will| shall| should| can| could),
    (?:i'm|i am|we're|we are|you're|you are) (?:going to|gonna|happy to|glad to|planning to), let me, let's,
    (?:can|could|would|will) (?:you|somebody|someone|anybody|anyone|one of you)(?: (?:two|both|all|guys))?,
    (?:need|want|like|ask|asking|love|get) (?:you|somebody|someone) to, why don't (?:you|i|we),
    how about (?:i|you), (?:do you|anybody|anyone|who) wants? to, who (?:can|could|will|would),
    are you (?:able|willing) to,
    (?:i|we|you|somebody|someone)(?: still)? (?:needs? to|have to|has to|should|ought to|plan to),
    (?:i'd|i would) be (?:happy|glad|willing) to, (?:i'd|i would) like to, i (?:want|expect) to, please,
    (?:i'd|i had) better, (?:do you|i don't) mind, (?:somebody|someone)(?:'s got| is going) to,
    see if you can, want to, i thought i'd
"""
TASK_PADDING_PHRASES = """
    please, just, also, maybe, probably, definitely, possibly, actually, still, then, go ahead and,
    try (?:to|and), be (?:willing|able|happy|glad) to, make sure (?:to|and), have to, need to,
    do me a favor and, personally, mind, see if (?:i|you) can, have you, may as well, better, like to
"""
TASK_PADDING = rf"(?:,?\s+{join_alternatives(TASK_PADDING_PHRASES)}\b)*,?\s+"
TASK_LEAD_IN = compile_pattern(rf"\b{join_alternatives(TASK_LEAD_IN_PHRASES)}{TASK_PADDING}(?=\w)")
NAMED_LEAD_IN = compile_pattern(
    rf"^(?:'ll| will| is going to|'s going to| is to| to| can|'s| is|,)?{TASK_PADDING}(?=\w)"
)
PROGRESSIVE_LEAD_IN = compile_pattern(r"\b(?:i'm|i am|we're) (?=\w+ing )")
REPEATED_LEAD_IN = compile_pattern(
    r"\band (?:then )?(?:i'll|i will|i can|can you|could you)(?: also| just)? "
)
WISH_PHRASES = """
    (?:i'd|i would) like, i want, (?:i|we)(?: do| still|'ll)? need,
    what i(?:'d love|'d like| need| want).*? is
"""
WISH = compile_pattern(rf"\b{join_alternatives(WISH_PHRASES)} (?!(?:to|you|it|that|them|some(?:one|body))\b)")
SPEAKER_OBJECT = compile_pattern(r"(?<=\w) (?:for (?:me|us)|to me|myself|yourself|real quick)\b")
DECISION_LEAD_IN_PHRASES = """
    let's(?: just| go ahead and)?, (?:we've|we have|we|it's) (?:decided|agreed)(?: that| to)?,
    i move (?:that|to), (?:the|our|my) (?:decision|proposal|motion|recommendation) is(?: that| to)?, what if,
    how about, what about, i (?:propose|suggest|recommend|vote|move)(?: that)?, why don't we,
    (?:could|can|should|shall) we(?: just)?, (?:that's|it's) (?:settled|decided|agreed)(?: then)?,
    hearing none, (?:motion|that) (?:carries|passes)
"""
DECISION_LEAD_IN = compile_pattern(rf"^{join_alternatives(DECISION_LEAD_IN_PHRASES)}[\s,:]+(?=\w)")
# What follows one of these is the point of the sentence, and what precedes it is the run-up.
RESOLUTION_BOUNDARY = compile_pattern(
    r"(?:,|\b(?:so|then|yeah|did)) (?=(?:let's|we'll|we will|we're going) )"
    r"|\b(?:all right|okay|question,? is it|take (?:it|that) back),? (?!with|to)"
)
UNRESOLVED_PRONOUN = compile_phrases("""
    it, them, him, they, he, she,
    (?:that|this|those|one|her)(?= (?:to|in|into|on|by|for|over|out|up|down|done|an?|and)\\b|$)
""")
WRITTEN_FORM_BY_SPOKEN = {"gonna": "going to", "wanna": "want to", "gotta": "got to", "i": "I"}


def clean_speech(text: str) -> str:
    """Remove fillers, asides, repetitions and the words that only open or close a turn."""
    for pattern, replacement in SPEECH_REPAIRS:
        text = pattern.sub(replacement, " ".join(text.split()))
    text = " ".join(WRITTEN_FORM_BY_SPOKEN.get(word, word) for word in text.split())
    text = CLOSER.sub("", OPENER.sub("", text.strip(" ,")).rstrip(" .?!,;:—-…"))
    return DANGLING_WORDS.sub("", text)


def drop_trailing_clause(text: str) -> str:
    """Remove a closing reason or remark, if the words before it still name a subject."""
    main_clause = TRAILING_CLAUSE.sub("", text)
    return main_clause if len(extract_content_stems(main_clause)) >= 2 else text


def convert_to_imperative(text: str) -> str | None:
    """Return `text` with a plain first verb ("sending" gives "send"), or None if that is no task verb."""
    first_word, space, rest = text.partition(" ")
    word = first_word.lower()
    root = word.removesuffix("ing")
    spellings = [word, word.removesuffix("s"), word.removesuffix("es")]
    spellings += [root, f"{root}e", root[:-1]] if root != word else []
    return next((f"{verb}{space}{rest}" for verb in spellings if verb in TASK_VERBS), None)


def extract_task(text: str) -> str:
    """Return the task in `text` as an imperative: "Could you call Ann?" gives "call Ann"."""
    text = REPEATED_LEAD_IN.sub("and ", clean_speech(text))
    clauses = [text[match.end() :] for match in TASK_LEAD_IN.finditer(text)]
    progressive_clauses = [text[match.end() :] for match in PROGRESSIVE_LEAD_IN.finditer(text)]
    if imperative := next(filter(None, map(convert_to_imperative, [*clauses, *progressive_clauses])), None):
        text = imperative
    elif wish := WISH.search(text):
        text = f"provide {text[wish.end() :]}"
    elif clauses:
        text = clauses[0]
    return drop_trailing_clause(SPEAKER_OBJECT.sub("", text))


def extract_resolution(text: str) -> str:
    """Return the decision in `text` without the words that lead up to it, propose it or announce it."""
    text = clean_speech(text)
    last_clause = RESOLUTION_BOUNDARY.split(text)[-1]
    if len(extract_content_stems(last_clause)) >= 2 and not has_unresolved_pronoun(last_clause):
        text = last_clause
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
