"""Rewrites a spoken request or promise as an imperative."""

from functools import lru_cache

from councilbook.drafting.cues.fragments import SOMEONE, TASK
from councilbook.drafting.vocabulary import STOP_WORDS, TASK_VERBS, parse_words
from councilbook.drafting.wording import clean_speech, compile_pattern, drop_trailing_clause
from councilbook.drafting.words import join_alternatives

# The words between the start of a request or promise and its verb.
TASK_LEAD_IN_PHRASES = rf"""
    what i(?: can|'ll| will) do .*?is(?: to)?,
    (?:i|we|you|he|she|they)(?:'ll| will| shall| should| can| could),
    (?:i'm|i am|we're|we are|you're|you are) (?:going to|gonna|happy to|glad to|planning to), let me,
    let's,
    (?:can|could|would|will|might) (?:you(?: two| both| all| guys)?|{SOMEONE}),
    (?:need|want|like|ask|asking|love|get) (?:you|somebody|someone) to, why don't (?:you|i|we),
    how about (?:i|you), (?:do you|anybody|anyone|who) wants? to, who (?:can|could|will|would),
    who(?:'s| is) going to, are you (?:able|willing) to, you(?:'re| are) (?:authorized|asked|assigned) to,
    (?:i|we|you|somebody|someone)(?: still| just| also)? (?:needs? to|have to|has to|should|ought to|plan to),
    (?:i'd|i would) be (?:happy|glad|willing) to, (?:i'd|i would) like to, i (?:want|expect) to, please,
    (?:i'd|i had|^)\s?better, (?:(?:do |^)you|i don't) mind, if you (?:would|could),
    (?:me and|and i)(?: \w+ \w+)? (?:can|will), (?:somebody|someone)(?:'s got| is going) to,
    see if you can, you'd(?: need to)?, (?:you|we)(?: and \w+ \w+)? could,
    (?:can|could|would) the (?:\w+ )??\w+(?= {TASK}), ^(?:i|we|you)(?! have| see| do| work)(?= {TASK} ),
    ^\w+(?=\W {TASK} ), want to, i thought i'd, ask that you,
    (?:somebody|someone) (?:had better|could|can), you'll, (?:going to|gonna|i'll) have you,
    (?:do you )?think you (?:can|could), (?:good|okay) to
"""
TASK_PADDING_PHRASES = rf"""
    please, just, also, maybe, probably, definitely, possibly, actually, still, then, go ahead and,
    try (?:to|and), be (?:willing|able|happy|glad) to, make sure (?:to|and), have to, need to,
    do me a favor and, personally, mind, be the one to, see if (?:i|you) can, have you, may as well,
    better, like to, like, all, each, (?:get|go) to(?= {TASK} ), \w+(?<!app)(?<!supp)(?<!rep)ly
"""
TASK_PADDING = rf"(?:,?\s+{join_alternatives(TASK_PADDING_PHRASES)}\b)*,?\s+"
TASK_LEAD_IN = compile_pattern(rf"\b{join_alternatives(TASK_LEAD_IN_PHRASES)}{TASK_PADDING}(?=\w)")

# What follows the name in "Dana will send" or "Dana is sending".
NAMED_LEAD_IN = compile_pattern(
    rf"^(?:(?P<modal>'ll| will| is going to|'s going to| is to| can)| to|'s| is|,)?{TASK_PADDING}(?=\w)"
)
NAMED_OWNERSHIP = compile_pattern(r"(?: has(?: got)?|'s got|(?:'s| is)? (?:on|in charge of)| with) (?=\w)")
PROGRESSIVE_LEAD_IN = compile_pattern(r"\b(?:i'm|i am|we're|you're|who's|who is|have me) (?=\w+ing )")

# The second lead-in of "I'll call her and I'll ask".
REPEATED_LEAD_IN = compile_pattern(
    r"(?<!you )\band (?:then )?(?:i'll|i will|i can|can you|could you)(?: also| just)? "
)
OFFER = compile_pattern(
    r"\b(?:put me down for|count on me for|(?:put(?:ting)? you|you're|i'll be|you be) in charge of) "
)

DELEGATION = compile_pattern(
    r"\b(?:can|could|may) i (?:leave|hand|give) (.+?) (?:to you|with you|in your hands)"
)

# A request that names the thing and no verb: "I'd like a list", "We need a flyer".
THING = r"(?!(?:to|you|it|that|them|some(?:one|body))\b)"
WISH_PHRASES = "(?:i'd|i would) like, i want, i(?: do| still|'ll)? need, what i(?:'d love| need| want).*? is"
WISH = compile_pattern(rf"\b{join_alternatives(WISH_PHRASES)} {THING}")
NEED = compile_pattern(rf"(?:^|\b(?:we|he|she|they)(?: do| still|'ll| also|\S+ going to)? )needs? {THING}")
SPEAKER_OBJECT = compile_pattern(
    r"(?<=\w) (?:for (?:me|us)|to me|myself|yourself|real quick|like(?= an? ))\b"
)
STOP_WORD = join_alternatives(",".join(sorted(STOP_WORDS)))
# A verb that TASK_VERBS lacks, known by the object after it: "Cut the check".
COMMAND = compile_pattern(
    rf"(?!{STOP_WORD} )[a-z]+(?<!ing)(?<!ed)(?<!s)(?<!day) (?:the|an?|it|them|him|her)\b"
    r"|have (?:him|her|them|it) "
)
LEADING_CONDITION = compile_pattern(r"if (?!you |that |it )([^,]+),")


# These follow "I'll" or "can you" without naming any work.
NON_TASK_VERBS = parse_words(
    "admit agree believe bet feel guess hear hope imagine love miss remember support"
)
PARTICLES = parse_words("up out down off in")
COMMON_VERBS = parse_words("come keep try")
NON_TASK_PHRASES = """
    (?:do|have) (?:you|we|they|i), leave (?:it|that) (?:with|to), let (?:me|us) know$,
    see (?:someone|somebody|you|how|why), (?:going|have|has) to, have the .* (?:gone|been|come)
"""
NON_TASK_OPENING = compile_pattern(rf"{join_alternatives(NON_TASK_PHRASES)}\b")
INFORMATION_QUESTION = compile_pattern(r"(?:what|when|where|how) (?:do|does|did|should|would|will|can) ")
SIDE_CLAUSE = compile_pattern(
    r",? and (?:then )?(?:we'll|we'd|we can|you can) .*|, and the .*"
    r"|,(?: but)? (?:i|it|we|you|say|would you)\b.*|(?<!and)(?<!so)(?<!then) i'll .*"
)


def convert_to_imperative(text: str) -> str | None:
    """Return `text` with a plain first verb ("sending" gives "send"), or None if that is no task verb."""
    first_word, space, rest = text.partition(" ")
    word = first_word.lower()
    root = word.removesuffix("ing")
    spellings = [word, word.removesuffix("s"), word.removesuffix("es")]
    spellings += [root, f"{root}e", root[:-1]] if root != word else []
    verb = next((verb for verb in spellings if verb in TASK_VERBS), None)
    return f"{verb}{space}{rest}" if verb and not NON_TASK_OPENING.match(text) else None


def starts_with_unlisted_verb(clause: str) -> bool:
    """Return whether `clause`, which follows a modal verb, starts with an action that TASK_VERBS lacks."""
    word, _, rest = clause.partition(" ")
    is_bare = word.isalpha() and word.islower() and not word.endswith(("ing", "ed"))
    return (
        bool(rest)
        and rest not in PARTICLES
        and is_bare
        and word not in STOP_WORDS - COMMON_VERBS
        and word not in NON_TASK_VERBS
    )


def trim_task(task: str) -> str:
    return drop_trailing_clause(
        SIDE_CLAUSE.sub("", SPEAKER_OBJECT.sub("", REPEATED_LEAD_IN.sub("and ", task)))
    )


def find_named_task(predicate: str) -> str | None:
    """Return the task in the words after a name: " will send it" or " has the flyer"."""
    if ownership := NAMED_OWNERSHIP.match(predicate):
        thing = clean_speech(predicate[ownership.end() :])
        return None if thing.startswith("to ") else trim_task(f"take care of {thing}")
    lead_in = NAMED_LEAD_IN.match(predicate)
    if lead_in is None:
        return None
    clause = clean_speech(predicate[lead_in.end() :])
    task = clause if lead_in["modal"] and starts_with_unlisted_verb(clause) else convert_to_imperative(clause)
    return trim_task(task) if task and " " in task else None


@lru_cache(maxsize=1024)
def find_task(text: str) -> str | None:
    """Return the task in `text` as an imperative, or None: "Could you call Ann?" gives "call Ann"."""
    text = OFFER.sub("I'll take care of ", clean_speech(text))
    if INFORMATION_QUESTION.match(text):
        return None
    text = DELEGATION.sub(r"please take care of \1", text)
    clauses = [text[match.end() :] for match in TASK_LEAD_IN.finditer(text)]
    progressive_clauses = [text[match.end() :] for match in PROGRESSIVE_LEAD_IN.finditer(text)]
    is_command = text.partition(" ")[0].lower() in TASK_VERBS - {"have"} or COMMAND.match(text)
    candidates = [
        *(item if starts_with_unlisted_verb(item) else convert_to_imperative(item) for item in clauses),
        *map(convert_to_imperative, progressive_clauses),
        text[:1].lower() + text[1:] if is_command else None,
        *(f"provide {text[match.end() :]}" for match in WISH.finditer(text)),
        *(f"arrange for {text[match.end() :]}" for match in NEED.finditer(text)),
    ]
    tasks = (trim_task(item) for item in candidates if item and not NON_TASK_OPENING.match(item))
    task = next(tasks, None)
    condition = LEADING_CONDITION.match(text)
    return f"{task} if {condition[1]}" if task and condition and condition[1] not in task else task


def extract_task(text: str) -> str:
    """Return the task in `text`, or else `text` without its fillers."""
    return find_task(text) or drop_trailing_clause(clean_speech(text))
