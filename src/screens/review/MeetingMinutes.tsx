import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryPlaceholder, Screen } from '../../components';
import { useAgenda } from '../../lib/api/agenda';
import { useDraftEntries } from '../../lib/api/draftEntries';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ApprovedMinutes } from '../archive/ApprovedMinutes';
import { DraftMinutes } from './DraftMinutes';

/** A meeting's draft until it is approved, and its approved minutes afterwards. */
export function MeetingMinutes({ meetingId }: { meetingId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isPolling, setIsPolling] = useState(false);
  const agendaQuery = useAgenda(meetingId, { isPolling });
  const agenda = agendaQuery.data;
  const entryQuery = useDraftEntries(meetingId, { refetchKey: agenda?.meeting.revision });
  const status = agenda?.meeting.status;
  const isDraft = status === 'review' || status === 'processing';

  // Another leader or the worker can change a draft at any moment.
  if (isPolling !== isDraft) setIsPolling(isDraft);

  useLayoutEffect(() => {
    navigation.setOptions({ title: t(isDraft ? 'review.title' : 'archive.title') });
  }, [isDraft, navigation, t]);

  if (!agenda || !entryQuery.data) {
    return (
      <Screen>
        <QueryPlaceholder query={agenda ? entryQuery : agendaQuery} noAccessMessage={t('archive.noAccess')} />
      </Screen>
    );
  }
  if (!isDraft && status !== 'approved') {
    return (
      <Screen>
        <EmptyState
          icon="document-text-outline"
          title={t('review.notEnded.title')}
          message={t('review.notEnded.message')}
          action={{
            label: t('review.notEnded.action'),
            onPress: () => navigation.replace('Meeting', { meetingId }),
          }}
        />
      </Screen>
    );
  }

  const Minutes = isDraft ? DraftMinutes : ApprovedMinutes;
  return (
    <Minutes
      agenda={agenda}
      entries={entryQuery.data}
      query={entryQuery.error ? entryQuery : agendaQuery}
      onRefresh={() => Promise.all([agendaQuery.refetch(), entryQuery.refetch()])}
    />
  );
}
