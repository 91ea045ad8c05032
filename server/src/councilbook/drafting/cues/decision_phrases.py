"""How a council proposes, settles, reverses and postpones a question."""

from councilbook.drafting.cues.fragments import LATER, MONTH, SCHEDULING_VERB, START
from councilbook.drafting.cues.names import Cue

DECISION_PHRASES = {
    Cue.GROUP_PLAN: r"we (?:will|shall), we are going to, let's, we are (?:not )?\w+ing",
    Cue.PROPOSAL: r"""
        what if, how about, what about, i (?:would )?(?:propose|suggest|move|recommend|vote|say we),
        could we, can we, should we, shall we, why do not we, why not, i think we,
        i would (?:like|rather|say|prefer|go), we could, my (?:vote|suggestion|recommendation|proposal),
        (?:proposal|motion) is, i lean""",
    Cue.RESOLUTION: r"""
        (?:we|let's) (?:will |are |are going to )?(?:go|going|stick|sticking|stay) (?:with|for|to),
        we (?:have |are )?(?:decided|agreed|settled), (?:the|our|my) decision, we will (?:not )?\w+,
        let's (?!see|say|hope|talk|think|hear|look|start with|begin|pray|move on|get started)\w+,
        it is (?:going to be|approved), (?:is|are) (?:approved|cancelled|canceled|off|adopted),
        i (?:will )?approve, we are (?:not )?(?:doing|moving|keeping|calling|holding|having|dropping),
        i am (?:sold|persuaded|convinced|comfortable), i feel good about, the answer is""",
    Cue.RATIFICATION: rf"""
        (?:that is|it is|we are|then) (?:decided|settled|agreed|approved|unanimous|official|final),
        that is (?:the plan|the decision|a yes|a go|what we will do|what we are doing), that settles,
        (?:motion|that|it) (?:carries|passes|carried), {START}(?:carried|approved|decided|settled|done|sold),
        (?:let's|we will) (?:do|go with|try) (?:it|that)$, so ordered, ayes have it, stands? approved,
        the way to go,
        (?<!course )(?<!so )(?<!yes )(?<!think )(?<=\w )it is(?: then)?$, go ahead$, lock (?:it|that)""",
    Cue.CONCLUSION: r"""
        ^(?:okay |all right |good |fine |well |great )*(?:then|so), then$, in that case, after all""",
    Cue.NEW_RULE: r"""
        from (?:now|here) on, going forward, no more, no longer, starting (?:in|on|next|this|with|the),
        (?:stays|moves|goes|switches|shifts|remains|starts|meets|gets), instead, effective,
        this (?:year|time), (?:cap|limit|budget) (?:is|of|at|it), will be,
        (?:move|keep|cancel|switch|change|combine|hold)""",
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
        (?:scratch|strike|forget|undo|scrap) (?:that|the|it|what|about|\w+day), change of plans?, never mind,
        (?:take|taking) (?:that|it) back, on second thought, changed? (?:my|our) minds?,
        (?:move|put|switch|change) it back, that (?:changes|kills), overrule, reverse, rescind, so much for,
        (?:un-?decide|unmake), spoke too soon""",
    Cue.REPLACEMENT: r"""
        instead, after all, back to (?:the|what|our|\w+day), make (?:it|that) (?:the|\w+day),
        (?:stays|leave it) where, (?:stays|back) on""",
    Cue.MOTION: rf"""
        i (?:would |will )?(?:like to )?move (?:that|to|we|approval),
        {START}move (?:that we|to approve|we), (?:make|entertain) a motion, motion (?:is )?(?:to|that),
        it is proposed, our recommendation (?:is )?that, (?:i|we) (?:would )?propose""",
    Cue.FAILED_VOTE: r"""
        motion (?:fails|failed|dies|does not|is (?:defeated|withdrawn|lost)), (?:nays|noes) have it,
        withdraw (?:the|my) (?:motion|proposal), (?:lack|want) of a second""",
    Cue.POSTPONED_DISCUSSION: rf"""
        (?:let's|we will|we can|we should|going to|suggest we) (?:table|revisit|shelve), is tabled,
        (?:let's|we|we will|we can) (?:talk about|speak about|discuss|come back to|circle back) .*{LATER},
        (?:put|keep|leave) .*on the agenda,
        (?:let's|we will) (?:save|take) (?:it|that) (?:for|until|up in) {MONTH}""",
    Cue.UNREACHED_ITEM: r"""
        (?:not|never) (?:going to )?(?:get|got) (?:to|into) (?!church|go|see)\w+, (?:out of|no|not have) time,
        (?:supposed|wanted|meant|going|hoped) to (?:talk about|discuss|go over|cover|bring up),
        not (?:today|tonight|now|in \w+ minutes)""",
    Cue.LATER_MEETING: f"{LATER}, next week",
    Cue.DEFERRAL: rf"""
        (?:let's|we|will|can|should|to|^) ?(?:table|defer|postpone|park|shelve|revisit) (?:it|that|this|the),
        revisit, tabled, parking lot item, (?:come|circle) back to \w+,
        (?:can|have to|will) (?:wait|keep) (?:until|till|for), {SCHEDULING_VERB} .*{LATER},
        (?:on|to|for) (?:the|our|next) (?:\S+ )?agenda for, {LATER} (?:we|let's|i want),
        (?:is|one|thing|topic|conversation) for {LATER}, first thing {LATER}, (?:not|no time) today,
        (?:talk about|discuss|take up|bring it back) .*(?:in {MONTH}|after the \w+),
        (?:has to|have to|will) be {LATER}, (?:postponed|deferred) (?:to|until), hold until,
        (?:sit|sleep) on (?:it|that), (?:on|at) {LATER}$, take (?:it|that) up, that can wait, ^{LATER}$,
        (?:a|an) {MONTH} (?:conversation|thing|problem|item), get (?:to|into) (?:it|that) then""",
}
