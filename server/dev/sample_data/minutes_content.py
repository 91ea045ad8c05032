"""What the sample ward's past meetings discussed. People are keys of `SampleWard.members`."""

from dataclasses import dataclass


@dataclass(frozen=True)
class SampleAssignment:
    title: str
    assignee_key: str
    due_after_days: int
    is_done: bool = True


@dataclass(frozen=True)
class SampleItem:
    title: str
    presenter_key: str
    planned_minutes: int
    actual_minutes: int
    notes: str = ""
    decisions: tuple[str, ...] = ()
    assignments: tuple[SampleAssignment, ...] = ()
    future_topics: tuple[str, ...] = ()
    # Pairs of a speaker and their words.
    turns: tuple[tuple[str, str], ...] = ()


@dataclass(frozen=True)
class SampleMeeting:
    key: str
    series_key: str
    days_ago: int
    items: tuple[SampleItem, ...]
    absent_keys: tuple[str, ...] = ()


MEETING_IN_REVIEW = SampleMeeting(
    "councilInReview",
    "council",
    days_ago=1,
    items=(
        SampleItem(
            "Opening prayer",
            "councilMember",
            2,
            2,
            turns=(("bishop", "Good morning, everyone. Thank you for coming out in the snow."),),
        ),
        SampleItem(
            "Ward dinner",
            "president",
            15,
            19,
            notes="About 140 people came last year. The cultural hall is free on two Fridays.",
            turns=(
                ("president", "Last year we had about a hundred and forty people and ran short of tables."),
                ("councilMember", "The youth asked whether they could serve instead of using a buffet."),
                ("president", "I like that. It gives the older members a chance to stay seated."),
                ("bishop", "Then we agreed that the youth will serve the meal at the ward dinner."),
                ("bishop", "Will, could you borrow twelve tables from the stake center by Friday?"),
                ("councilMember", "Yes, I can do that."),
            ),
        ),
        SampleItem(
            "Snow removal for older members",
            "councilMember",
            10,
            8,
            turns=(
                ("councilMember", "Six households on the east side cannot clear their own driveways."),
                ("admin", "The elders quorum has two snow blowers that nobody is using."),
                ("bishop", "Then we agreed that a neighbor will clear each of those driveways."),
                ("bishop", "Maria, can you call the six households by next Wednesday?"),
                ("president", "Sure, I will."),
            ),
        ),
        SampleItem(
            "Temple day",
            "admin",
            10,
            12,
            turns=(
                ("admin", "The temple has room for thirty people on the last Saturday of the month."),
                ("president", "Several young parents would come if we arranged child care."),
                ("admin", "I'll send the temple sign-up sheet to the ward tomorrow."),
                ("bishop", "We can talk about babysitting at our next meeting."),
                ("bishop", "Thank you, all. That is everything for today."),
            ),
        ),
    ),
)

APPROVED_MEETINGS = (
    SampleMeeting(
        "approvedCouncil",
        "council",
        days_ago=15,
        absent_keys=("councilMember",),
        items=(
            SampleItem("Opening prayer", "president", 2, 2),
            SampleItem(
                "Food drive",
                "president",
                15,
                22,
                notes="The county pantry is short of canned protein and diapers.",
                decisions=("Collect donations in the foyer on the first two Sundays of the month",),
                assignments=(
                    SampleAssignment("Print the food drive flyers", "admin", 5),
                    SampleAssignment("Deliver the donations to the county pantry", "assignee", 24, False),
                ),
                turns=(
                    ("president", "The county pantry called. They are short of canned protein and diapers."),
                    ("admin", "We could leave two bins in the foyer."),
                    ("bishop", "Let's collect in the foyer on the first two Sundays of the month."),
                    ("admin", "I will print the flyers this week."),
                    ("president", "Grace has a truck and offered to deliver the donations."),
                ),
            ),
            SampleItem(
                "Welcoming new families",
                "bishop",
                15,
                11,
                notes="Three families moved into the new apartments on Juniper Street.",
                decisions=("Visit every new family within two weeks of their arrival",),
                assignments=(SampleAssignment("Update the welcome packet", "Emily Larsen", 10),),
                turns=(
                    ("bishop", "Three families moved into the new apartments on Juniper Street."),
                    ("president", "One of them waited a month before anybody knocked on their door."),
                    ("bishop", "From now on we visit every new family within two weeks."),
                ),
            ),
            SampleItem(
                "Building cleaning",
                "admin",
                10,
                9,
                decisions=("Move Saturday cleaning from eight to nine o'clock",),
                future_topics=("Emergency preparedness plan",),
                turns=(
                    ("admin", "Only two families came to clean last Saturday. Eight o'clock is early."),
                    ("bishop", "Move it to nine, then. We'll take up the emergency plan another time."),
                ),
            ),
        ),
    ),
    SampleMeeting(
        "approvedBishopric",
        "bishopric",
        days_ago=12,
        items=(
            SampleItem(
                "Annual budget",
                "admin",
                20,
                26,
                notes="The allowance is four percent higher than last year.",
                decisions=("Give the whole increase to the youth camp",),
                assignments=(SampleAssignment("Send each presidency its budget", "admin", 7),),
            ),
            SampleItem(
                "Youth interviews", "bishop", 10, 7, decisions=("Hold interviews on Tuesday evenings",)
            ),
        ),
    ),
    SampleMeeting(
        "olderCouncil",
        "council",
        days_ago=29,
        items=(
            SampleItem(
                "Choir",
                "councilMember",
                10,
                10,
                notes="The choir needs more tenors and a second accompanist.",
                decisions=("Rehearse right after the second hour",),
                assignments=(
                    SampleAssignment("Ask Don Whitaker to accompany the choir", "councilMember", 7),
                ),
            ),
            SampleItem(
                "Family history night",
                "president",
                15,
                18,
                decisions=("Open the family history room on Thursday evenings",),
            ),
        ),
    ),
)
