import type { QueryClient } from '@tanstack/react-query';

import type { ActionItem } from '../actionItems/rules';
import { type CachedMeeting, getCachedMeetings, listCachedResponses } from '../api/cachedRecords';
import { SEARCH_GROUPS, type SearchKind, type SearchResult } from '../api/search';

/** A searchable piece of text, and the result that it leads to. */
export interface Passage {
  text: string;
  result: Omit<SearchResult, 'snippet'>;
}

const SENTENCE_PATTERN = /[^.!?\n]+[.!?]*/g;

function buildResult(kind: SearchKind, sourceId: string, meeting?: CachedMeeting): Passage['result'] {
  return {
    kind,
    sourceId,
    meetingId: meeting?.id ?? null,
    meetingTitle: meeting?.title ?? null,
    meetingStartsAt: meeting?.startsAt ?? null,
    startSec: null,
    assigneeId: null,
    status: null,
  };
}

function listMeetingPassages(meeting: CachedMeeting): Passage[] {
  const minutesText = meeting.status === 'approved' ? (meeting.minutesText ?? '') : '';
  const result = buildResult('meeting', meeting.id, meeting);
  return [meeting.title, ...(minutesText.match(SENTENCE_PATTERN) ?? [])].map((text) => ({
    text: text.trim(),
    result,
  }));
}

function listDecisionPassages(queryClient: QueryClient, meetings: CachedMeeting[]): Passage[] {
  return listCachedResponses(queryClient, 'GET /meetings/{meeting_id}/draft-entries').flatMap(
    ({ value, request }) => {
      const meeting = meetings.find(({ id }) => id === request.path.meeting_id);
      if (!value || meeting?.status !== 'approved') return [];
      return value
        .filter(({ kind, review }) => kind === 'decision' && (review === 'accepted' || review === 'edited'))
        .map(({ id, text }) => ({ text, result: buildResult('decision', id, meeting) }));
    },
  );
}

function listTranscriptPassages(queryClient: QueryClient, meetings: CachedMeeting[]): Passage[] {
  return listCachedResponses(queryClient, 'GET /meetings/{meeting_id}/transcripts').flatMap(
    ({ value, request }) => {
      const meeting = meetings.find(({ id }) => id === request.path.meeting_id);
      if (!value || !meeting) return [];
      return value.flatMap(({ recordingId, segments }) =>
        segments.map(({ text, startSec }) => ({
          text,
          result: { ...buildResult('transcript', recordingId, meeting), startSec },
        })),
      );
    },
  );
}

function buildActionItemPassage(item: ActionItem): Passage {
  const { meetingId, meetingTitle, meetingStartsAt, assigneeId, status } = item;
  return {
    text: item.title,
    result: {
      ...buildResult('actionItem', item.id),
      meetingId,
      meetingTitle,
      meetingStartsAt,
      assigneeId,
      status,
    },
  };
}

function listEarlierResultPassages(queryClient: QueryClient): Passage[] {
  return listCachedResponses(queryClient, 'GET /search')
    .flatMap(({ value }) => SEARCH_GROUPS.flatMap(({ name }) => value?.[name].items ?? []))
    .map(({ snippet, ...result }) => ({ text: snippet.text, result }));
}

/** Returns the cached text that the server would search: minutes and decisions only once approved. */
export function listCachedPassages(queryClient: QueryClient, actionItems: readonly ActionItem[]): Passage[] {
  const meetings = [...getCachedMeetings(queryClient).values()].map(({ value }) => value);
  return [
    ...meetings.flatMap(listMeetingPassages),
    ...listDecisionPassages(queryClient, meetings),
    ...actionItems.map(buildActionItemPassage),
    ...listTranscriptPassages(queryClient, meetings),
    ...listEarlierResultPassages(queryClient),
  ];
}
