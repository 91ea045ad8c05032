"""Full-text search.

`@@` is not leakproof, so a query under a policy cannot use the GIN index. The definer function
`search_visible_documents` therefore finds the ids, and the text is then read under the policies.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, text
from sqlalchemy.orm import Session

from councilbook.search.models import SearchKind
from councilbook.search.schemas import SearchGroup, SearchQuery, SearchResult, SearchResults
from councilbook.search.snippets import build_snippet, split_words

# LIMIT 1 keeps each lateral subquery a lookup by primary key.
SELECT_MATCHES = text("""
    SELECT matches.kind, matches.source_id, source.*,
           meeting.title AS meeting_title, meeting.starts_at AS meeting_starts_at
    FROM search_visible_documents(:kinds, :query, :offset, :limit) WITH ORDINALITY AS matches
    CROSS JOIN LATERAL (
        SELECT id AS meeting_id, coalesce(CASE WHEN status = 'approved' THEN minutes_text END, '') AS text,
               NULL::float8 AS start_sec, NULL::uuid AS assignee_id, NULL::text AS status
        FROM meetings WHERE matches.kind = 'meeting' AND id = matches.source_id
        UNION ALL
        SELECT meeting_id, text, NULL, NULL, NULL
        FROM draft_entries WHERE matches.kind = 'decision' AND id = matches.source_id
        UNION ALL
        SELECT meeting_id, title, NULL, assignee_id, status
        FROM action_items WHERE matches.kind = 'actionItem' AND id = matches.source_id
        UNION ALL
        SELECT meeting_id, text, start_sec, NULL, NULL
        FROM transcript_segments JOIN recordings ON recordings.id = recording_id
        WHERE matches.kind = 'transcript' AND recording_id = matches.source_id
            AND segment_index = matches.segment_index
        LIMIT 1
    ) AS source
    LEFT JOIN LATERAL (SELECT title, starts_at FROM meetings WHERE id = source.meeting_id LIMIT 1) AS meeting
        ON true
    ORDER BY matches.ordinality
""")


def search_records(session: Session, query: SearchQuery) -> SearchResults:
    kinds = [query.kind] if query.kind else list(SearchKind)
    parameters = {
        "kinds": [kind.value for kind in kinds],
        "query": query.q,
        "offset": query.offset,
        # The extra row shows whether there is a next page.
        "limit": query.limit + 1,
    }
    rows = session.execute(SELECT_MATCHES, parameters).all()
    return SearchResults(
        meetings=_build_group(rows, SearchKind.MEETING, query),
        decisions=_build_group(rows, SearchKind.DECISION, query),
        action_items=_build_group(rows, SearchKind.ACTION_ITEM, query),
        transcripts=_build_group(rows, SearchKind.TRANSCRIPT, query),
    )


def _build_group(rows: Sequence[Row[Any]], kind: SearchKind, query: SearchQuery) -> SearchGroup:
    group_rows = [row for row in rows if row.kind == kind]
    query_words = split_words(query.q)
    return SearchGroup(
        items=[
            SearchResult.model_validate({**row._mapping, "snippet": build_snippet(row.text, query_words)})
            for row in group_rows[: query.limit]
        ],
        has_more=len(group_rows) > query.limit,
    )
