"""Word lists that the other modules share."""


def parse_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


FILLERS = parse_words("um umm uh uhh er erm eh ah hm hmm mm mmm mm-hmm uh-huh mhm huh")

# Removed before cue matching, so that "I'll just go" matches the same cue as "I'll go".
SOFTENERS = parse_words(
    "just also actually really certainly definitely basically honestly possibly personally happily gladly"
)

STOP_WORDS = parse_words("""
    a about actually after again ago ahead all almost along already alright also always am an and another
    any anybody anyone anything anyway are around as at away back basically be because been before being
    bit both but by can cannot cause certainly come could course definitely did do does doing done down
    each either else enough even ever everybody everyone everything far few fine for from get gets getting
    give go goes going gone good got great guess had has have having he her here hers hey him his honestly
    how i if in instead into is it its just keep kind know let let's like little look lot make many may
    maybe me mean might mind mine more most much must my myself need needs never next no nobody nope not
    nothing now of off oh ok okay on once one ones only onto or other our ours out over own perfect
    perhaps please pretty probably put quite rather really right said same say see shall she should since
    so some somebody someone something sorry sort sounds still stuff such sure take than thank thanks that
    the their them then there these they thing things think this those though through till to too try
    until up us very want wants was way we well were what whatever when where whether which while who
    whole why will willing with would yeah yep yes yet you your yours
""")

TASK_VERBS = parse_words("""
    add announce apply approach arrange ask assign attend bake book borrow bring build buy call cancel
    carry catch chase check circulate clean clear collect compile complete conduct confirm contact cook
    coordinate copy count cover create deliver design dig distribute divide do double-check draft draw
    drive drop e-mail email extend figure file fill find finish fix follow forward gather get give go grab
    hand handle hang haul have head help host hunt install interview introduce invite lead leave let line
    list load lock look mail make measure meet mention message move nail notify obtain order organise
    organize own pass pay phone pick pin place plan post prepare present price print pull purchase put
    reach rebook reconcile record recruit register remind rent repair replace report request reschedule
    research reserve return review revise rework rewrite ring round run scan schedule see send set share
    shoot shop sign sit sort speak split stop submit swing take talk teach tell test text touch track train
    translate turn type unlock update upload verify visit work write
""")

# Verbs that carry no task without an object: "I'll do it" needs the sentence that it answers.
LIGHT_VERBS = parse_words("care cover do get handle have help manage own see take work")

COUNCIL_TERMS = parse_words("""
    amen baptism baptisms baptized bishop bishopric bless blessing brethren brother calling callings chapel
    choir christ church clerk congregation council counselor deacon deacons devotional easter elder elders
    fireside gospel heavenly hymn hymns jesus lord ministering ministry missionaries missionary nursery
    parish pastor pray prayer presidency priesthood priests pulpit quorum sabbath sacrament scripture
    scriptures seminary sermon sister sisters stake sunday sundays temple testimony tithing vestry ward
    worship youth
""")

WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
MONTHS = (
    *("january", "february", "march", "april", "may", "june"),
    *("july", "august", "september", "october", "november", "december"),
)
TIME_WORDS = parse_words("today tonight tomorrow week weeks weekend month morning afternoon evening night")

HONORIFICS = parse_words("brother sister bishop president elder pastor father reverend deacon mr mrs ms dr")

# Names that are also common words, and so count as names only when capitalized.
AMBIGUOUS_NAMES = parse_words("""
    april art august baker bill bishop black bob brown carol chase christian cook dawn day drew faith
    frank grace grant green hall hope jack joy june king long mark max may page park pat penny price ray
    rich rob rose sue summer wade ward white will wood young
""")
