"""Talk that runs the meeting, or that only sounds like a commitment."""

from councilbook.drafting.cues.fragments import REPORTING_VERB, START
from councilbook.drafting.cues.names import Cue

DISCOURSE_PHRASES = {
    Cue.PROCEDURE: r"""
        (?:like to|will) pray, adjourned, (?:get|dim|hit|off|on) the lights$, start us off,
        (?:offer|give|say|have) (?:us )?(?:the|a|our) (?:opening |closing )?(?:prayer|benediction|invocation),
        you (?:please )?(?:pray|close|open|start)(?: us| for us| with|$), lead us, (?:get|let's) started,
        let's (?:start|begin|close)(?: with| by| off| there| here|$), let's pray(?! about| on| over),
        let's (?:wrap|move on|keep moving|adjourn|kneel|go around|stop there), let's sing(?: hymn|$),
        read (?:it |them |that |those |us )?(?:back|through), run (?:us )?through,
        (?:NAME|you) close(?: for us| us)?$, (?:walk|take|catch) us (?:through|up),
        (?:tell|update|remind|show) us, give us (?:an|your) update, spiritual thought,
        has (?:a|the|our) thought, (?:close|shut|get) (?:the|that) door, speak up,
        (?:hear|see) (?:me|us|my screen), share (?:my|your) screen, say that again, repeat that, unmute,
        (?:pass|hand) me, take (?:the )?(?:notes|minutes), fill us in, (?:i|we) will (?:close|pray|open),
        close us out, call it a (?:night|day), (?:go ahead and|let's) begin, (?:out of|at) time$,
        turn (?:it|that|my \w+) off, (?:come|call \w+ \w+|call \w+) to order, we will excuse,
        (?:let's|we)(?: will| should| can)? (?:go ahead and |all )?(?:get|keep) (?:going|rolling|moving)$,
        (?:let's|we will|we) (?:go ahead and |now )?(?:(?:dive|jump|dig) (?:right )?in(?:to)?|hear|turn to),
        let's (?:skip|jump|go|move|get) (?:down|ahead|back|on|along) to, let's (?:get|head) to (?!work)\w+,
        (?:start|open|begin|close|end|finish) with (?:a |the )?(?:word of )?(?:prayer|hymn|song|thought),
        we (?:begin|start|finish|are done)$, let's (?:go|stop|take a break|take five|call it)$,
        (?:share|read) (?:a|one|this) (?:quick |short )?(?:verse|scripture|thought|quote),
        raise your hands?, (?:hang|hold) on (?:i|let me), be right back, (?:on|off) mute,
        (?:stop|start) sharing, let's get out of here, i (?:am going to|will) (?:go|head) home,
        (?:take|have|grab) a (?:seat|chair), i am (?:looking at|pulling up|checking my)""",
    Cue.FIGURE_OF_SPEECH: r"""
        i will (?:be honest|admit|say|bet|tell you|be quick|be brief|confess|never|take your word|start),
        i can (?:see|tell|imagine|hear|say|live), let me (?:see|think|say|tell you|be|finish|know|guess),
        let me (?:check|look|pull|find)(?: it| that)?(?: up| here)?$, let's (?:see|say|hope|face), believe,
        we will see, i will keep (?:it|this) (?:short|brief), i will (?:go first|stop|shut), you imagine,
        i have to say, i will (?:give|grant) you that, can i (?:ask|say|bring|add|jump)""",
    Cue.HYPOTHETICAL: r"""
        if(?! you (?:could|would|can|want|like)), suppose, imagine, unless, in theory, in case""",
    Cue.COUNTERFACTUAL: r"""
        if .* (?:i|we) (?:would|might)(?! like| love), (?:i|we) would .* if(?! you), some ?day,
        one of these (?:days|years), i wish, in a perfect world, hypothetically, if .* ever, would have""",
    Cue.HEDGE: r"""
        maybe, might, perhaps, \w+ i (?:think|guess)$, i wonder, i do not know, not sure, probably,
        eventually, at some point""",
    Cue.QUOTATION: r"""
        (?<!i )(?<!you )(?<!we )(?:said|says|saying), (?:told|tells|telling) (?:me|us|him|her|them), quote,
        (?:he|she) (?:goes|was like|wrote|writes|asked|promised|taught), (?:i|we) (?:said|told)""",
    Cue.QUOTED_PLEDGE: rf"""
        {REPORTING_VERB} (?:\w+ )?(?:\w+ )?(?:i|we) (?:will|am going|are going|can),
        (?:he|she|they) (?:said|says|told \w+|promised) (?:that )?(?:he|she|they) (?:will|would|is|are)""",
    Cue.PAST: r"""
        already, yesterday, last (?:week|night|month|year|time|meeting|\w+day), ago, used to, was going to,
        (?:i|we|he|she|they|NAME) (?:have |has |had )?(?:(?!need)\w+ed|sent|got(?! to| the)|did|took|went),
        (?:i|we|he|she|they|NAME) (?:made|met|spoke|bought|brought|had|was|were|found|gave)""",
    Cue.QUESTION: rf"""
        {START}(?:who|what|when|where|why|how|which) (?:is|are|was|do|does|did|about|time|many|much|else),
        {START}(?:is|are|do|does|did|have|has|was|were|should|shall) (?:i|you|we|he|she|it|they|that|there)
    """,
    Cue.THANKS: r"""
        thanks, thank you, bless you, appreciate,
        you are (?:a lifesaver|a good man|a saint|an angel|a gem|the best)""",
    Cue.TRANSITION: r"""
        next (?:item|up|thing|on), moving on, move on, anything else, what else, (?:last|one more) thing,
        ^(?:okay |all right )?next, item (?:two|three|four|five), other business, you had, over to you""",
    Cue.RECAP: r"""
        recap, to (?:summarize|summarise|sum up), read (?:it|them|that|those|\w+ \w+) back, read back,
        (?:review|go over|run through|go through|read|run down) (?:the |our |us the )?(?:assignments|list),
        (?:the|our) action items, who (?:has|is doing|is got) what, what (?:do|have) (?:we|you) (?:have|got)$,
        here is what i (?:have|wrote), ^(?:so |okay |all right )*assignments, in summary, wrap up,
        reading (?:it|my notes) back, review of the assignments""",
    Cue.PRAYER_OPENING: r"""
        ^(?:our |dear |kind |most |gracious |loving |and |o )*(?:heavenly father|father in heaven),
        ^(?:our |dear |gracious |loving |almighty |o )+(?:father|lord|god),
        ^(?:father|lord|god) (?:we|thank)""",
    Cue.PETITION: r"""
        thee, thy, thou, (?:please|to) bless, ^(?:and )?bless (?!you|her heart|his heart), we pray""",
    Cue.AMEN: "amen(?! to), in the name of jesus, in jesus name",
    Cue.SCRIPTURE: "verses?, nephi, mosiah, moroni, hath, ye, unto, saith, shalt, the savior, the lord",
}
