"""Rewrites a spoken decision without the words that only propose or announce it."""

from councilbook.drafting.cues.fragments import TASK
from councilbook.drafting.wording import (
    OPENER,
    clean_speech,
    compile_pattern,
    drop_trailing_clause,
    has_unresolved_pronoun,
)
from councilbook.drafting.words import extract_content_stems, join_alternatives

DECISION_LEAD_IN_PHRASES = rf"""
    let's(?: just| go ahead and)?, (?:we've|we have|we|it's) (?:decided|agreed)(?: that| to)?,
    i(?: would|'d)? (?:like to )?(?:move|propose)(?: that| to)?, move (?:that(?= we)|to(?= approve)),
    it(?: is|'s) proposed that, i(?: would|'d) like to (?:see us|make a motion(?: that| to)), that's it,
    it(?: is|'s) our recommendation that, never mind(?:\W+then)?, (?:that's|here's) what we'll do,
    (?:we'll|we will|we shall|we're going to|we are going to)(?: just)?(?! not| be\b| all| each),
    we(?! have| do| need| are)(?= {TASK} | \w+(?<!ed) (?:the|an?|our) ), (?:go|going|we're going) with,
    do(?= the (?:\w+th|twenty-\w+)), make it(?! an?\b),
    (?:the|our|my) (?:decision|proposal|motion|recommendation) is(?: that| to)?, what if, how about,
    what about, i (?:propose|suggest|recommend|vote|move)(?: that)?, why don't we,
    (?:could|can|should|shall) we(?: just)?, (?:that's|it's) (?:settled|decided|agreed)(?: then)?,
    hearing none, (?:motion|that) (?:carries|passes)
"""
DECISION_LEAD_IN = compile_pattern(rf"^{join_alternatives(DECISION_LEAD_IN_PHRASES)}[\s,:]+(?=\w)")
# What follows one of these is the point of the sentence, and what precedes it is the run-up.
RESOLUTION_BOUNDARY = compile_pattern(
    r"(?:,|\b(?:so|then|yeah)) (?=(?:let's|we'll|we will|we're \w+ing) )"
    r"|^i [^,]+, but "
    r"|\b(?:all right|okay|question,? is it|take (?:it|that) back),? (?!with|to)"
)
ANNOUNCEMENT = compile_pattern(
    r"(?: it (?:is|will be)| is (?:the way to go|what we'll \w+)| wins| instead| then"
    r"|, period|, we'll lock \w+ in)(?=,|$)"
)
# The verb of a motion: "that the fee be raised".
SUBJUNCTIVE = compile_pattern(
    r"(?<! to)(?<!ll)(?<!ld)(?<!not)(?<!n't)(?<! can)(?<!must)(?<! may) be "
    r"(?=(?:\w+ed|held|made|sent|paid|kept|given)\b)"
)
CONDITION = compile_pattern(r"\b(?:if|unless|when|once|until|after|before)\b")


def drop_run_up(text: str) -> str:
    """Return the last clause of `text` if it stands alone, and no earlier clause sets a condition."""
    *earlier_clauses, last_clause = RESOLUTION_BOUNDARY.split(text)
    run_up = " ".join(earlier_clauses)
    needs_run_up = has_unresolved_pronoun(last_clause) and " but" not in run_up
    is_complete = len(extract_content_stems(last_clause)) >= 2 and not needs_run_up
    return last_clause if is_complete and not CONDITION.search(run_up) else text


def extract_resolution(text: str) -> str:
    """Return the decision in `text`: "Okay, let's move the nursery" gives "move the nursery"."""
    text = drop_run_up(clean_speech(text))
    while (shorter_text := OPENER.sub("", DECISION_LEAD_IN.sub("", text))) not in (text, ""):
        text = shorter_text
    return SUBJUNCTIVE.sub(" will be ", ANNOUNCEMENT.sub("", drop_trailing_clause(text)))
