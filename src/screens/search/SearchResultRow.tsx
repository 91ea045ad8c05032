import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HighlightedText, type IconName, ListRow, PersonChip, Pill } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useGetMemberName } from '../../lib/api/members';
import type { SearchKind, SearchResult } from '../../lib/api/search';
import { formatDuration, formatInstant } from '../../lib/dates';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { TintName } from '../../theme';
import { StatusPill } from '../actions/ActionItemPills';

export const KIND_STYLES: Record<SearchKind, { icon: IconName; tint: TintName }> = {
  meeting: { icon: 'calendar-outline', tint: 'council' },
  decision: { icon: 'checkmark-done-outline', tint: 'success' },
  actionItem: { icon: 'checkmark-circle-outline', tint: 'person' },
  transcript: { icon: 'mic-outline', tint: 'sacrament' },
};

export function SearchResultRow({ result, query }: { result: SearchResult; query: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useCurrentMember();
  const assigneeName = useGetMemberName()(result.assigneeId);
  const { kind, sourceId, snippet, meetingId, meetingTitle, meetingStartsAt, startSec, status } = result;
  const date = meetingStartsAt ? formatInstant(meetingStartsAt, timeZone, 'date') : undefined;
  const snippetText = (
    <HighlightedText
      variant={kind === 'meeting' ? 'secondary' : 'body'}
      text={snippet.text}
      ranges={snippet.highlights}
    />
  );

  function openSource() {
    if (kind === 'actionItem') navigation.navigate('ActionDetail', { actionItemId: sourceId });
    else if (meetingId && startSec !== null)
      navigation.navigate('Transcript', { meetingId, recordingId: sourceId, startSec });
    else if (meetingId) navigation.navigate('Meeting', { meetingId });
  }

  if (kind === 'meeting') {
    return (
      <ListRow
        {...KIND_STYLES.meeting}
        overline={date}
        title={<HighlightedText variant="title" text={meetingTitle ?? ''} query={query} />}
        subtitle={snippet.highlights.length > 0 && snippet.text !== meetingTitle && snippetText}
        onPress={openSource}
      />
    );
  }
  return (
    <ListRow
      {...KIND_STYLES[kind]}
      overline={date && `${meetingTitle} · ${date}`}
      title={snippetText}
      onPress={openSource}
    >
      {startSec !== null && (
        <Pill icon="time-outline" label={t('search.moment', { time: formatDuration(startSec) })} />
      )}
      {status && <StatusPill status={status} />}
      {assigneeName && <PersonChip name={assigneeName} />}
    </ListRow>
  );
}
