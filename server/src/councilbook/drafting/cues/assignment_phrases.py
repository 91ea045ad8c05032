"""How people ask for, accept and turn down a task."""

from councilbook.drafting.cues.fragments import MONTH, PRONOUN, SOMEONE, START, TASK, WEEKDAY
from councilbook.drafting.cues.names import Cue

ASSIGNMENT_PHRASES = {
    Cue.COMMITMENT: rf"""
        i (?:will|shall)(?! not), i am going to, i can {TASK}, i can (?:probably|try), let me {TASK},
        i (?:plan|intend|promise) to, i (?:am|would be) (?:happy|glad|willing) to, what i (?:can|will) do,
        why do not i, how about i, i (?:need|have|have got) to {TASK}, i had better, i would better,
        i am planning (?:to|on), i could {TASK}, i do not mind \w+ing, i volunteer,
        i am (?:\w+ing (?:over|by|to)|sending|meeting|taking|calling|bringing|doing|making),
        i (?:want|would like) to {TASK}, i may as well, i am \w+ing (?:it|them|those),
        (?:me and \w+(?: \w+)?|and i) (?:can|will) \w+""",
    Cue.TASK_PLEDGE: rf"""
        i (?:will|can|am going to) (?:go ahead and |try to |probably )?{TASK}(?! you (?:what|this)| a
        look)(?= )""",
    Cue.TASK_REQUEST: rf"""
        (?:can|could|would|will) (?:you|{SOMEONE}) (?:please |maybe )?{TASK}(?! us| me)(?= ),
        (?:you|{SOMEONE}) (?:could|needs to|ought to|should) {TASK}, you mind \w+ing,
        wonder if you (?:would|could) {TASK}, (?:can|could|would|will) you come up with""",
    Cue.VOLUNTEERING: rf"""
        (?:i will|i can|i could|let me) (?:take|do|handle|cover|get|own|grab) {PRONOUN}(?! off| to| up| home),
        (?:give|leave) (?:it|that|them|those|that one) (?:to|with) me, put me down, i am on it,
        (?:that is|that one is|that one's|it is) (?:on me|mine|me), i have got (?:it|that|this),
        consider it done, count me in, {START}i (?:will|can)$, i will take care of, on my list""",
    Cue.REQUEST: rf"""
        (?:can|could|would|will|might) you, you are (?:authorized|asked|assigned) to,
        you (?:could|can) {TASK}, (?:need|want|like|ask|asking|love) you to, why do not you, please {TASK},
        do you (?:mind|want to), are you (?:able|willing|okay|up for),
        NAME (?:i|we) (?:would like|need|want), (?:can|could) (?:i|we) (?:ask|get|have|put|give) you,
        (?:i|we) (?:would |will )?ask that you, think you (?:can|could), you mind \w+ing,
        (?:can|could|may) i (?:leave|hand|give) .* (?:to you|with you|in your hands),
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
        your (?:job|assignment|task), (?:ask|have|assign|put) NAME (?:to|down|{TASK}), action item,
        (?:need|want|would like) from you, (?:is|are) all yours, (?:put|putting) you (?:in charge|down|on),
        (?:going to|will) have you, leave (?:that|it|this) with you, (?:that is|that one is) you""",
    Cue.IMPERATIVE: f"{START}(?:please |go ahead and )?(?!do |have |see |look |let |go |thank){TASK}",
    Cue.NEED: r"""
        (?:we|i) (?:still |do |will |are going to )?need, needs to, we have (?:got )?to, has to be,
        going to need, we are out of, nobody has, we should, we ought to, needs \w+ing, needs an?""",
    Cue.TASK_VERB: f"(?:will|to|you|can|me|and|please) {TASK}",
    Cue.DEADLINE: rf"""
        (?:by|before) (?:the|next|this|then|end|{WEEKDAY}|{MONTH}), tomorrow, tonight, this week(?:end)?,
        next week, this (?:afternoon|evening), no later than, (?:weeks?|days) from, after (?:church|this),
        (?:in|within) (?:a|two|three|ten) (?:weeks?|days), end of the (?:week|month), deadline""",
    Cue.DAY: rf"{WEEKDAY}, {MONTH}, today, o'clock, the \w+(?:teenth|tieth), the twenty-\w+, the \d+\w\w",
    Cue.ACCEPTANCE: rf"""
        ^(?:oh |well )?(?:sure|yes|yep|yeah|yup|okay|of course|absolutely|all right|you bet|can do),
        will do, happy to, glad to, no problem, ^on it, ^got it, i can do that, {START}i (?:will|can)$,
        i would (?:love to|be honored), ^i (?:got it|am on it), consider it done, ^done$, ^fine$,
        ^you (?:may|got it)$, i guess so""",
    Cue.REFUSAL: rf"""
        i cannot(?! (?:believe|remember|wait|imagine|think|tell|hear|see|promise)),
        ^(?:sorry |honestly )?(?:we )?cannot, i will not be,
        i (?:am|will be) (?:out of town|away|gone|traveling|swamped|not able|not going to be),
        i would rather not, i do not (?:think i can|have (?:the )?time), wish i could,
        should not have (?:said yes|volunteered|taken|agreed), i have to back out,
        (?:ask|find|get|can|could) {SOMEONE} else, ^not (?:me|this week), i am afraid not,
        (?:have|going) to pass""",
    Cue.WITHDRAWAL: rf"""
        never mind, do not bother, no need,
        (?:scratch|strike|cancel|forget|skip|scrap) (?:that|it|this|the|about|what),
        do not (?:need|have) to, do not worry about, off the hook, off (?:your|my|the) list,
        cross (?:that|it) (?:off|out), please do not$, no do not, hold off, not necessary,
        {START}(?:you )?do not (?!have|let|get|take|see|look){TASK}(?! me), (?:then|so) i will not,
        save yourself, (?:can|should) skip, (?:^|i am |i was |only )(?:kidding|joking)""",
    Cue.ALREADY_DONE: r"""
        (?:i|we|he|she|they|NAME) (?:have |has )?already, already (?:done|been|taken|\w+ed),
        (?:that|it) is (?:done|taken care of), beat you to it""",
}
