"""Resolves spoken deadlines, such as "by next Sunday", against the meeting's date."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import SA, relativedelta

from councilbook.drafting.vocabulary import MONTHS, WEEKDAYS
from councilbook.drafting.words import compile_phrases, join_alternatives

ORDINALS = """
    first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth
    fifteenth sixteenth seventeenth eighteenth nineteenth twentieth
"""
DAY_BY_ORDINAL = {word: day for day, word in enumerate(re.findall(r"\w+", ORDINALS), start=1)}
DAY_BY_ORDINAL |= {f"twenty {word}": 20 + day for word, day in DAY_BY_ORDINAL.items() if day < 10}
DAY_BY_ORDINAL |= {"thirtieth": 30, "thirty first": 31}
COUNT_BY_WORD = {"a": 1, "one": 1, "a couple": 2, "a couple of": 2, "two": 2, "three": 3, "four": 4}
COUNT_BY_WORD |= {"five": 5, "six": 6, "seven": 7, "eight": 8, "nine": 9, "ten": 10, "thirty": 30}

WEEKDAY = f"(?P<weekday>{'|'.join(WEEKDAYS)})"
MONTH = f"(?P<month>{'|'.join(MONTHS)})"
ORDINAL = "|".join(word.replace(" ", "[ -]") for word in sorted(DAY_BY_ORDINAL, key=len, reverse=True))
DAY = rf"(?P<day>{ORDINAL}|\d\d?(?:st|nd|rd|th))"
COUNT = rf"(?P<count>{'|'.join(sorted(COUNT_BY_WORD, key=len, reverse=True))}|\d\d?)"
UNIT = "(?P<unit>day|week|month)s?"
TIME_OF_DAY = "(?: (?:morning|afternoon|evening|night))?"
# "The first" is a date in "by the first", and not in "the first draft".
PHRASE_END = r"(?=\s*(?:$|[^\w\s-])| (?:and|so|at|if|or|then|to|for|please|i|we|that|is|works|okay|yes)\b)"
NOT_A_DAY_NAME = r"(?!'s| school| best| lesson| class| meeting| dress)"
DEADLINE_PREPOSITION = join_alternatives("by, before, no later than, due, until, till")
PREPOSITION = rf"(?:(?P<deadline>{DEADLINE_PREPOSITION}) |(?P<event>for|about|of|from|to) |on )?"
# "Print the programs for Sunday" is due on Sunday; "book the hall for Sunday" is not.
PREPARATION_VERB = compile_phrases(
    "make, print, prepare, bring, bake, write, together, ready, done, has, have, got"
)
EXCLUDED_PREFIX = re.compile(r"\b(?:last|every|each|since|past|fast|fifth|first|third|easter|was|were) $")


@dataclass(frozen=True)
class DatePhrase:
    due_date: date
    start_offset: int
    end_offset: int
    is_deadline: bool
    """True after "by" or "before", which outranks a date that may be the event's."""
    is_event: bool
    """True after "for" or "about", as in "book the hall for the tenth"."""


def find_next_weekday(start_date: date, weekday_name: str) -> date:
    """Return the first such weekday after `start_date`."""
    return start_date + timedelta(days=(WEEKDAYS.index(weekday_name) - start_date.weekday() - 1) % 7 + 1)


def find_week_end(meeting_date: date) -> date:
    """Return the Saturday that ends the week; a church week starts on Sunday."""
    return meeting_date + relativedelta(weekday=SA)


def resolve_calendar_day(match: re.Match[str], meeting_date: date) -> date | None:
    day_text = match["day"].replace("-", " ")
    day = DAY_BY_ORDINAL.get(day_text) or int(day_text.rstrip("stndrh"))
    month_name = match.groupdict().get("month")
    for month_offset in range(13):
        candidate = meeting_date + relativedelta(months=month_offset, day=max(day, 1))
        is_named_month = month_name in (None, MONTHS[candidate.month - 1])
        if is_named_month and candidate.day == day and candidate >= meeting_date:
            return candidate
    return None


def resolve_interval(match: re.Match[str], meeting_date: date) -> date:
    count = COUNT_BY_WORD.get(match["count"]) or int(match["count"])
    origin = match.groupdict().get("origin")
    if origin in WEEKDAYS:
        meeting_date = find_next_weekday(meeting_date, origin)
    elif origin == "tomorrow":
        meeting_date += timedelta(days=1)
    if match["unit"] == "month":
        return meeting_date + relativedelta(months=count)
    return meeting_date + timedelta(days=count * 7 if match["unit"] == "week" else count)


def resolve_weekday(match: re.Match[str], meeting_date: date) -> date:
    return find_next_weekday(meeting_date, match["weekday"])


def resolve_weekday_of_next_week(match: re.Match[str], meeting_date: date) -> date:
    return find_next_weekday(find_week_end(meeting_date), match["weekday"])


def resolve_month_end(match: re.Match[str], meeting_date: date) -> date:
    month_offset = (MONTHS.index(match["month"]) + 1 - meeting_date.month) % 12
    return meeting_date + relativedelta(months=month_offset, day=31)


Resolver = Callable[[re.Match[str], date], date | None]

# Where two rules match the same words, the earlier one wins.
RESOLVER_BY_PHRASE: dict[str, Resolver] = {
    rf"(?:{WEEKDAY},? )?{MONTH} (?:the )?{DAY}": resolve_calendar_day,
    rf"(?:{WEEKDAY},? )?{MONTH} (?P<day>\d\d?)": resolve_calendar_day,
    rf"(?:{WEEKDAY},? )?the {DAY} of {MONTH}": resolve_calendar_day,
    rf"(?:{WEEKDAY},? )?the {DAY}(?: of (?:the|this|next) month|{PHRASE_END})": resolve_calendar_day,
    rf"{COUNT} {UNIT} from (?:this )?(?P<origin>today|tonight|now|tomorrow|\w+day)": resolve_interval,
    rf"(?:in|within|give me) (?:the next )?{COUNT} {UNIT}": resolve_interval,
    rf"(?:the )?{WEEKDAY} after next": lambda match, day: resolve_weekday(match, day) + timedelta(days=7),
    rf"{WEEKDAY} (?:of )?next week": resolve_weekday_of_next_week,
    rf"(?:the )?end of {MONTH}": resolve_month_end,
    r"(?:the )?end of (?:the |this )?month": lambda _, day: day + relativedelta(day=31),
    r"(?:the )?end of next month": lambda _, day: day + relativedelta(months=1, day=31),
    r"(?:the )?end of (?:the |this )?year": lambda _, day: day + relativedelta(month=12, day=31),
    r"(?:the )?end of next week": lambda _, day: find_week_end(day) + timedelta(days=7),
    r"(?:the )?day after tomorrow": lambda _, day: day + timedelta(days=2),
    rf"tomorrow{TIME_OF_DAY}|(?:first thing )?in the morning": lambda _, day: day + timedelta(days=1),
    rf"(?:this coming |this |next )?{WEEKDAY}{NOT_A_DAY_NAME}{TIME_OF_DAY}": resolve_weekday,
    r"(?:later )?today|tonight|this (?:afternoon|evening)|(?:the )?end of the day": lambda _, day: day,
    r"(?:right )?after (?:church|(?:this|the|sacrament) meeting|this(?! \w))": lambda _, day: day,
    r"(?:the )?end of (?:the|this) week|this week(?:end)?|the weekend": lambda _, day: find_week_end(day),
    r"next week(?!'s)": lambda _, day: day + timedelta(days=7),
}
RULES = [
    (re.compile(rf"\b{PREPOSITION}(?:{phrase})\b", re.ASCII), resolver)
    for phrase, resolver in RESOLVER_BY_PHRASE.items()
]


def find_date_phrases(text: str, meeting_date: date) -> list[DatePhrase]:
    """Return the future dates in `text`, from the most specific wording to the least."""
    lowercase_text = "".join(character.lower() if character.isascii() else character for character in text)
    phrases: list[DatePhrase] = []
    for pattern, resolver in RULES:
        for match in pattern.finditer(lowercase_text):
            is_taken = any(
                match.start() < item.end_offset and item.start_offset < match.end() for item in phrases
            )
            if is_taken or EXCLUDED_PREFIX.search(lowercase_text[: match.start()]):
                continue
            if due_date := resolver(match, meeting_date):
                phrases.append(
                    DatePhrase(due_date, *match.span(), bool(match["deadline"]), bool(match["event"]))
                )
    return phrases


def find_deadline(text: str, meeting_date: date) -> DatePhrase | None:
    """Return the phrase in `text` that says when the work is due, if there is one."""
    is_preparation = PREPARATION_VERB.search(text.lower()) is not None
    phrases = [
        phrase
        for phrase in find_date_phrases(text, meeting_date)
        if not phrase.is_event or (is_preparation and text.startswith("for ", phrase.start_offset))
    ]
    return min(
        phrases, key=lambda phrase: (not phrase.is_deadline, phrase.is_event, phrase.due_date), default=None
    )
