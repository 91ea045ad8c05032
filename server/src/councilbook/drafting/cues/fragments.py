"""Regular expression fragments that several cues share."""

from councilbook.drafting.vocabulary import MONTHS, TASK_VERBS, WEEKDAYS
from councilbook.drafting.words import join_alternatives

TASK = join_alternatives(",".join(sorted(TASK_VERBS)))
WEEKDAY = join_alternatives(",".join(WEEKDAYS))
MONTH = join_alternatives(",".join(month for month in MONTHS if month != "may"))
START = "^(?:(?:okay|all right|so|and|but|well|yeah|yes|no|oh|then|now|good|great|fine|sure|right|NAME) )*"
PRONOUN = "(?:it|that|this|those|them)"
SOMEONE = "(?:somebody|someone|anybody|anyone|one of you|one of us)"
LATER = join_alternatives(rf"""
    next (?:time|month|quarter|agenda), next (?:\S+ )?(?:\S+ )?(?:meeting|council|agenda),
    another (?:day|time), (?:later|future|another) (?:meeting|council|agenda|date),
    (?:{MONTH}|may)(?:'s)? (?:agenda|meeting|council)
""")

SCHEDULING_VERB = join_alternatives("""
    talk, discuss, save, hold, leave, put, push, bring, pick, take, give, carry, decide, look, add, devote,
    figure, start, get to, punt
""")
REPORTING_VERB = r"(?<!\bi )(?<!you )(?<!that )" + join_alternatives("""
    said, says, saying, say, wrote, goes, was like, quote, (?:told|tells?|telling) (?:me|us)
""")
