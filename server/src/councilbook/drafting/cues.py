"""Named phrases of council talk.

Patterns match normalized text: lowercase, no punctuation, contractions expanded, softeners such as "just"
removed, and each attendee replaced by NAME. Each list is comma-separated.
"""

from enum import StrEnum, auto

from councilbook.drafting.vocabulary import MONTHS, TASK_VERBS, WEEKDAYS
from councilbook.drafting.words import compile_phrases, join_alternatives


class Cue(StrEnum):
    COMMITMENT = auto()
    VOLUNTEERING = auto()
    REQUEST = auto()
    OPEN_REQUEST = auto()
    ASSIGNMENT = auto()
    IMPERATIVE = auto()
    NEED = auto()
    GROUP_PLAN = auto()
    TASK_VERB = auto()
    DEADLINE = auto()
    DAY = auto()
    ACCEPTANCE = auto()
    REFUSAL = auto()
    WITHDRAWAL = auto()
    PROPOSAL = auto()
    RESOLUTION = auto()
    RATIFICATION = auto()
    CONCLUSION = auto()
    NEW_RULE = auto()
    CONSENSUS_CHECK = auto()
    AGREEMENT = auto()
    OBJECTION = auto()
    REVERSAL = auto()
    DEFERRAL = auto()
    PROCEDURE = auto()
    FIGURE_OF_SPEECH = auto()
    HYPOTHETICAL = auto()
    HEDGE = auto()
    QUOTATION = auto()
    PAST = auto()
    QUESTION = auto()
    THANKS = auto()
    TRANSITION = auto()
    RECAP = auto()
    PRAYER_OPENING = auto()
    PETITION = auto()
    AMEN = auto()
    SCRIPTURE = auto()


TASK = join_alternatives(",".join(sorted(TASK_VERBS)))
WEEKDAY = join_alternatives(",".join(WEEKDAYS))
MONTH = join_alternatives(",".join(month for month in MONTHS if month != "may"))
START = "^(?:(?:okay|all right|so|and|but|well|yeah|yes|no|oh|then|now|good|great|fine|sure|right|NAME) )*"
SOMEONE = "(?:somebody|someone|anybody|anyone|one of you|one of us)"
LATER = join_alternatives(rf"""
    next (?:time|month|year|quarter|agenda), next (?:\w+ )?(?:\w+ )?(?:meeting|council), another (?:day|time),
    (?:later|future|another) (?:meeting|council|agenda|date), next \w+'s agenda, {MONTH} (?:agenda|meeting)
""")

PHRASES_BY_CUE = {
    Cue.COMMITMENT: rf"""
        i (?:will|shall)(?! not), i am going to, i can {TASK}, i can (?:probably|try), let me {TASK},
        i (?:plan|intend|promise) to, i (?:am|would be) (?:happy|glad|willing) to, what i (?:can|will) do,
        why do not i, how about i, i (?:need|have|have got) to {TASK}, i had better, i would better,
        i am planning (?:to|on), i could {TASK}, i do not mind \w+ing, i volunteer""",
    Cue.VOLUNTEERING: rf"""
        (?:i will|i can|i could|let me) (?:take|do|handle|cover|get|own|grab) (?:it|that|this|those|them),
        (?:give|leave) (?:it|that|them|those|that one) (?:to|with) me, put me down, i am on it,
        (?:that is|that one is|that one's|it is) (?:on me|mine|me), i have got (?:it|that|this),
        consider it done, count me in, {START}i (?:will|can)$, i will take care of, on my list""",
    Cue.REQUEST: rf"""
        (?:can|could|would|will) you, you (?:could|can) {TASK}, (?:need|want|like|ask|asking|love) you to,
        why do not you, please {TASK}, do you (?:mind|want to), are you (?:able|willing|okay|up for),
        NAME (?:i|we) (?:would like|need|want), (?:can|could) (?:i|we) (?:ask|get|have|put|give) you,
        (?:can|could|would) your, any (?:way|chance) you, if you (?:could|would), how about you,
        (?:can|could|would) NAME {TASK}, (?:can|could|would) the (?:\w+ )?\w+ {TASK}""",
    Cue.OPEN_REQUEST: rf"""
        (?:can|could|would|will) {SOMEONE}, {SOMEONE} (?:needs to|should|has to|ought to|want to|willing),
        {SOMEONE} (?:has|is) (?:got|going) to, need {SOMEONE} to, who (?:can|could|will|wants|would),
        who is (?:going to|taking|got|willing), (?:any|a) volunteers?, any takers""",
    Cue.ASSIGNMENT: rf"""
        NAME (?:will|is going to|are going to|is to|to {TASK}|has agreed|agreed to|can {TASK}),
        NAME(?:'s| is| are) (?:\w+ing|on|in charge), NAME(?:'s| has)(?: got)? the, NAME {TASK}s,
        you (?:will|are going to) {TASK}, NAME you (?:are|have|take|{TASK}), (?:that|it) is yours,
        your (?:job|assignment|task), (?:ask|have|assign|put) NAME (?:to|down|{TASK}), action item""",
    Cue.IMPERATIVE: f"{START}(?:please |go ahead and )?(?!do |have |see |look |let |go |thank){TASK}",
    Cue.NEED: r"""
        (?:we|i) (?:still |do |will |are going to )?need, needs to, we have (?:got )?to, has to be,
        we are out of, nobody has, we should, we ought to, needs \w+ing, needs an?""",
    Cue.GROUP_PLAN: r"we (?:will|shall), we are going to, let's, we are (?:not )?\w+ing",
    Cue.TASK_VERB: f"(?:will|to|you|can|me|and|please) {TASK}",
    Cue.DEADLINE: rf"""
        (?:by|before) (?:the|next|this|then|end|{WEEKDAY}|{MONTH}), tomorrow, tonight, this week(?:end)?,
        next week, this (?:afternoon|evening), no later than, (?:weeks?|days) from, after (?:church|this),
        (?:in|within) (?:a|two|three|ten) (?:weeks?|days), end of the (?:week|month), deadline""",
    Cue.DAY: rf"{WEEKDAY}, {MONTH}, today, o'clock, the \w+(?:teenth|tieth), the twenty-\w+, the \d+\w\w",
    Cue.ACCEPTANCE: rf"""
        ^(?:oh |well )?(?:sure|yes|yep|yeah|yup|okay|of course|absolutely|all right|you bet|can do),
        will do, happy to, glad to, no problem, ^on it, ^got it, i can do that, {START}i (?:will|can)$,
        i would love to, consider it done, ^done$, i guess so""",
    Cue.REFUSAL: rf"""
        i cannot, i will not be, i (?:am|will be) (?:out of town|away|gone|traveling|swamped|not able),
        i would rather not, i do not (?:think i can|have (?:the )?time), wish i could, i could not,
        should not have said yes, i have to back out, {SOMEONE} else, not (?:me|this week)""",
    Cue.WITHDRAWAL: r"""
        never mind, do not bother, no need, (?:scratch|strike|cancel|forget|skip|drop) (?:that|it|this),
        do not (?:need|have) to, do not worry about, off the hook, off (?:your|my|the) (?:list|plate),
        cross (?:that|it) (?:off|out), (?:i|we|he|she|they) already, already (?:done|been|taken|\w+ed),
        please do not, no do not, hold off, not necessary, do not (?:call|order|buy|send|book|print)""",
    Cue.PROPOSAL: r"""
        what if, how about, what about, i (?:propose|suggest|move|recommend|vote|say we), could we, can we,
        should we, shall we, why do not we, why not, i think we, i would (?:like|rather|say|prefer|go),
        we could, my (?:vote|suggestion|recommendation|proposal), (?:proposal|motion) is, i lean""",
    Cue.RESOLUTION: r"""
        (?:we|let's) (?:will |are |are going to )?(?:go|going|stick|sticking|stay) (?:with|for|to),
        we (?:have |are )?(?:decided|agreed|settled), (?:the|our|my) decision, we will (?:not )?\w+,
        let's (?!see|say|hope|talk|think|hear|look|start with|begin|pray|move on|get started)\w+,
        it is (?:going to be|approved), (?:is|are) (?:approved|cancelled|canceled|off|adopted),
        i (?:will )?approve, we are (?:not )?(?:doing|moving|keeping|calling|holding|having|dropping)""",
    Cue.RATIFICATION: rf"""
        (?:that is|it is|we are|then) (?:decided|settled|agreed|approved|unanimous|official|final),
        that is (?:the plan|the decision|a yes|a go|what we will do|what we are doing), that settles,
        (?:motion|that|it) (?:carries|passes|carried), {START}(?:carried|approved|decided|settled|done|sold),
        (?:let's|we will) (?:do|go with|try) (?:it|that)$, so ordered, it is$, go ahead$, lock (?:it|that)""",
    Cue.CONCLUSION: "^(?:okay |all right |good |fine |well |great )*(?:then|so), then$, in that case, after all",
    Cue.NEW_RULE: r"""
        from (?:now|here) on, going forward, no more, no longer, starting (?:in|on|next|this|with|the),
        (?:stays|moves|goes|switches|shifts|remains|starts|meets|gets), instead, effective, this year,
        (?:cap|limit|budget) (?:is|of|at|it), will be, (?:move|keep|cancel|switch|change|combine|hold)""",
    Cue.CONSENSUS_CHECK: r"""
        (?:any|no) (?:objections?|concerns?|opposed), all (?:those )?in favou?r, hearing none, show of hands,
        (?:everybody|everyone|we all|are we) (?:okay|good|agreed?|comfortable|on board|happy|united|feel),
        (?:anybody|anyone) (?:object|opposed|against|disagree|have a|not), does that (?:work|sound|feel),
        (?:can|do) (?:you|we) (?:all )?(?:sustain|support)""",
    Cue.AGREEMENT: r"""
        i agree, agreed, sounds (?:good|great|right|like a plan), works for (?:me|us), that works, aye,
        (?:i am|we are) (?:fine|good|okay|comfortable|for|in favor|on board), i (?:like|love) (?:it|that),
        feels? (?:right|good), good (?:idea|call|plan), makes sense, fine (?:by|with) me, second(?:ed)?$,
        ^(?:perfect|good|great|fine|exactly|fair|amen to), i can live with""",
    Cue.OBJECTION: r"""
        ^(?:oh |well |yeah )?(?:no|nope|but), but no, i do not think, i would rather not, let's not,
        (?:will|would|does) not work, too (?:expensive|much|late|far|early), we cannot, not allowed,
        the problem, not (?:sure|this year|a good)""",
    Cue.REVERSAL: r"""
        (?:scratch|strike|forget|undo|scrap) (?:that|the|it|what|about), change of plans?, never mind,
        (?:take|taking) (?:that|it) back, on second thought, after all, back to (?:the|what|our), reverse,
        changed? (?:my|our) minds?, (?:move|put|switch|change) it back, that changes, instead, overrule""",
    Cue.DEFERRAL: rf"""
        (?:let's|we will|we can|should|to|i will) (?:table|defer|postpone|park|shelve|revisit), tabled,
        (?:come|circle|get) back to (?!you|me|us|NAME), (?:can|have to|will) (?:wait|keep) (?:until|till|for),
        (?:talk|discuss|save|hold|leave|put|push|bring|pick|take|give|carry|decide|look|add) .*{LATER},
        (?:on|to|for) (?:the|our|next) (?:\S+ )?agenda for, {LATER} (?:we|let's|i want), parking lot,
        (?:is|that is|one) for {LATER}, (?:talk about|discuss|take up) .*(?:in|after) (?:{MONTH}|the \w+)""",
    Cue.PROCEDURE: r"""
        (?:offer|give|say|have) (?:us )?(?:the|a|our) (?:opening |closing )?(?:prayer|benediction|invocation),
        you (?:please )?(?:pray|close|open|start)(?: us| for us| with|$), lead us, (?:get|let's) started,
        let's (?:start|begin|pray|close|wrap|move on|keep moving|adjourn|sing|kneel|go around|stop there),
        (?:read|run) (?:it|them|that|those|us) (?:back|through), (?:walk|take|catch) us (?:through|up),
        (?:tell|give|update|remind|show) us, spiritual thought, (?:close|shut|get) the door, speak up,
        (?:hear|see) (?:me|us|my screen), share (?:my|your) screen, say that again, repeat that, unmute,
        (?:pass|hand) me, take (?:the )?(?:notes|minutes), fill us in, (?:i|we) will (?:close|pray|open)""",
    Cue.FIGURE_OF_SPEECH: r"""
        i will (?:be honest|admit|say|bet|tell you|be quick|be brief|confess|never|take your word|start),
        i can (?:see|tell|imagine|hear|say|live), let me (?:see|think|say|tell you|be|finish|know|guess),
        let me (?:check|look|pull|find)(?: it| that)?(?: up| here)?$, let's (?:see|say|hope|face), believe,
        we will see, i will keep (?:it|this) (?:short|brief), i will (?:go first|stop|shut), you imagine,
        i have to say, i will (?:give|grant) you that, can i (?:ask|say|bring|add|jump)""",
    Cue.HYPOTHETICAL: r"""
        if(?! you (?:could|would|can|want|like)), suppose, someday, some day, one of these (?:days|years),
        i wish, in a perfect world, imagine, hypothetically, unless, would have, in theory, ever""",
    Cue.HEDGE: "maybe, might, perhaps, i wonder, i do not know, not sure, probably, eventually, at some point",
    Cue.QUOTATION: r"""
        (?<!i )(?<!you )(?<!we )(?:said|says|saying), (?:told|tells|telling) (?:me|us|him|her|them), quote,
        (?:he|she) (?:goes|was like|wrote|writes|asked|promised|taught), (?:i|we) (?:said|told)""",
    Cue.PAST: r"""
        already, yesterday, last (?:week|night|month|year|time|meeting|\w+day), ago, used to, was going to,
        (?:i|we|he|she|they|NAME) (?:have |has |had )?(?:(?!need)\w+ed|sent|got(?! to| the)|did|took|went),
        (?:i|we|he|she|they|NAME) (?:made|met|spoke|bought|brought|had|was|were|found|gave)""",
    Cue.QUESTION: rf"""
        {START}(?:who|what|when|where|why|how|which) (?:is|are|was|do|does|did|about|time|many|much|else),
        {START}(?:is|are|do|does|did|have|has|was|were|should|shall) (?:i|you|we|he|she|it|they|that|there)""",
    Cue.THANKS: "thanks, thank you, bless you, appreciate",
    Cue.TRANSITION: r"""
        next (?:item|up|thing|on), moving on, move on, anything else, what else, (?:last|one more) thing,
        ^(?:okay |all right )?next, item (?:two|three|four|five), other business, you had, over to you""",
    Cue.RECAP: r"""
        recap, to (?:summarize|summarise|sum up), read (?:it|them|that|those|\w+ \w+) back, read back,
        (?:review|go over|run through|go through|read|run down) (?:the |our |us the )?(?:assignments|list),
        (?:the|our) action items, who (?:has|is doing|is got) what, what (?:do|have) (?:we|you) (?:have|got)$,
        here is what i (?:have|wrote), ^(?:so |okay |all right )*assignments, in summary, wrap up""",
    Cue.PRAYER_OPENING: r"""
        ^(?:our |dear |kind |most |gracious |loving |and |o )*(?:heavenly father|father in heaven),
        ^(?:our |dear |gracious |loving |almighty |o )+(?:father|lord|god),
        ^(?:father|lord|god) (?:we|thank)""",
    Cue.PETITION: "thee, thy, thou, (?:please|to) bless, ^(?:and )?bless (?!you|her heart|his heart), we pray",
    Cue.AMEN: "amen(?! to), in the name of jesus, in jesus name",
    Cue.SCRIPTURE: "verses?, nephi, mosiah, moroni, hath, ye, unto, saith, shalt, the savior, the lord",
}
PATTERN_BY_CUE = {cue: compile_phrases(phrases) for cue, phrases in PHRASES_BY_CUE.items()}


def find_cues(normalized_text: str) -> frozenset[Cue]:
    return frozenset(cue for cue, pattern in PATTERN_BY_CUE.items() if pattern.search(normalized_text))
