"""Rewrites a spoken request or promise as an imperative."""

from councilbook.drafting.cues.fragments import TASK
from councilbook.drafting.vocabulary import TASK_VERBS
from councilbook.drafting.wording import clean_speech, compile_pattern, drop_trailing_clause
from councilbook.drafting.words import join_alternatives

# The words between the start of a request or promise and its verb.
TASK_LEAD_IN_PHRASES = rf"""
    what i can do .*?is(?: to)?, (?:i|we|you|he|she|they)(?:'ll| will| shall| should| can| could),
    (?:i'm|i am|we're|we are|you're|you are) (?:going to|gonna|happy to|glad to|planning to), let me, let's,
    (?:can|could|would|will) (?:you|somebody|someone|anybody|anyone|one of you)(?: (?:two|both|all|guys))?,
    (?:need|want|like|ask|asking|love|get) (?:you|somebody|someone) to, why don't (?:you|i|we),
    how about (?:i|you), (?:do you|anybody|anyone|who) wants? to, who (?:can|could|will|would),
    are you (?:able|willing) to,
    (?:i|we|you|somebody|someone)(?: still)? (?:needs? to|have to|has to|should|ought to|plan to),
    (?:i'd|i would) be (?:happy|glad|willing) to, (?:i'd|i would) like to, i (?:want|expect) to, please,
    (?:i'd|i had) better, (?:do you|i don't) mind, (?:somebody|someone)(?:'s got| is going) to,
    see if you can, you'd(?: need to)?, (?:you|we)(?: and \w+ \w+)? could,
    (?:can|could|would) the (?:\w+ )??\w+(?= {TASK}), ^(?:i|we|you)(?= {TASK} ), ^\w+(?=\W {TASK} ), want to,
    i thought i'd
"""
TASK_PADDING_PHRASES = """
    please, just, also, maybe, probably, definitely, possibly, actually, still, then, go ahead and,
    try (?:to|and), be (?:willing|able|happy|glad) to, make sure (?:to|and), have to, need to,
    do me a favor and, personally, mind, see if (?:i|you) can, have you, may as well, better, like to
"""
TASK_PADDING = rf"(?:,?\s+{join_alternatives(TASK_PADDING_PHRASES)}\b)*,?\s+"
TASK_LEAD_IN = compile_pattern(rf"\b{join_alternatives(TASK_LEAD_IN_PHRASES)}{TASK_PADDING}(?=\w)")

# What follows the name in "Dana will send" or "Dana is sending".
NAMED_LEAD_IN = compile_pattern(
    rf"^(?:'ll| will| is going to|'s going to| is to| to| can|'s| is|,)?{TASK_PADDING}(?=\w)"
)
PROGRESSIVE_LEAD_IN = compile_pattern(r"\b(?:i'm|i am|we're) (?=\w+ing )")

# The second lead-in of "I'll call her and I'll ask".
REPEATED_LEAD_IN = compile_pattern(
    r"(?<!you )\band (?:then )?(?:i'll|i will|i can|can you|could you)(?: also| just)? "
)
OFFER = compile_pattern(r"\b(?:put me down for|count on me for) ")

# A request that names the thing and no verb: "I'd like a list".
WISH_PHRASES = """
    (?:i'd|i would) like, i want, (?:i|we)(?: do| still|'ll)? need,
    what i(?:'d love|'d like| need| want).*? is
"""
WISH = compile_pattern(rf"\b{join_alternatives(WISH_PHRASES)} (?!(?:to|you|it|that|them|some(?:one|body))\b)")
SPEAKER_OBJECT = compile_pattern(r"(?<=\w) (?:for (?:me|us)|to me|myself|yourself|real quick)\b")
LEADING_CONDITION = compile_pattern(r"if (?!you |that |it )([^,]+),")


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
    text = OFFER.sub("I'll take care of ", REPEATED_LEAD_IN.sub("and ", clean_speech(text)))
    condition = LEADING_CONDITION.match(text)
    clauses = [text[match.end() :] for match in TASK_LEAD_IN.finditer(text)]
    progressive_clauses = [text[match.end() :] for match in PROGRESSIVE_LEAD_IN.finditer(text)]
    if imperative := next(filter(None, map(convert_to_imperative, [*clauses, *progressive_clauses])), None):
        text = imperative
    elif wish := WISH.search(text):
        text = f"provide {text[wish.end() :]}"
    elif clauses:
        text = clauses[0]
    task = drop_trailing_clause(SPEAKER_OBJECT.sub("", text))
    return f"{task} if {condition[1]}" if condition and condition[1] not in task else task
