import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryPlaceholder, Screen } from '../../components';
import { useAgenda } from '../../lib/api/agenda';
import { useDraftEntries } from '../../lib/api/draftEntries';
import { useCurrentMember } from '../../lib/api/me';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ApprovedMinutes } from '../archive/ApprovedMinutes';
import { DraftMinutes } from './DraftMinutes';
import { type EditorSubject, EntryEditorSheet } from './EntryEditorSheet';

/** A meeting's draft until it is approved, and its approved minutes afterwards. */
export function MeetingMinutes({ meetingId }: { meetingId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isLeader } = useCurrentMember();
  const [isPolling, setIsPolling] = useState(false);
  // The editor opens from here, so that another leader's approval does not unmount it.
  const [editorSubject, setEditorSubject] = useState<EditorSubject | null>(null);
  const agendaQuery = useAgenda(meetingId, { isPolling });
  const agenda = agendaQuery.data;
  const entryQuery = useDraftEntries(meetingId, { refetchKey: agenda?.meeting.revision });
  const status = agenda?.meeting.status;
  const isDraft = status === 'review' || status === 'processing';

  // Another leader or the worker can change a draft at any moment, and an open editor awaits a reopening.
  const shouldPoll = isDraft || editorSubject !== null;
  if (isPolling !== shouldPoll) setIsPolling(shouldPoll);

  const draftTitleKey = isLeader ? 'review.title' : 'review.memberTitle';
  const titleKey = isDraft ? draftTitleKey : 'archive.title';
  useLayoutEffect(() => {
    navigation.setOptions({ title: t(titleKey) });
  }, [navigation, t, titleKey]);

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

  const minutesProps = {
    agenda,
    entries: entryQuery.data,
    query: entryQuery.error ? entryQuery : agendaQuery,
    onRefresh: () => Promise.all([agendaQuery.refetch(), entryQuery.refetch()]),
  };
  return (
    <>
      {isDraft ? (
        <DraftMinutes {...minutesProps} onOpenEditor={setEditorSubject} />
      ) : (
        <ApprovedMinutes {...minutesProps} />
      )}
      {editorSubject && (
        <EntryEditorSheet agenda={agenda} subject={editorSubject} onClose={() => setEditorSubject(null)} />
      )}
    </>
  );
}
