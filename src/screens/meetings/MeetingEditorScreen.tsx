import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Notice, QueryPlaceholder, Screen } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useMeeting } from '../../lib/api/meetings';
import { useSeriesList } from '../../lib/api/series';
import type { ScreenProps } from '../../navigation/types';
import { EditMeetingForm } from './EditMeetingForm';
import { LeadersOnlyState } from './LeadersOnlyState';
import { NewMeetingForm } from './NewMeetingForm';

export function MeetingEditorScreen({ navigation, route }: ScreenProps<'MeetingEditor'>): ReactElement {
  const { t } = useTranslation();
  const { isLeader } = useCurrentMember();
  const { meetingId, seriesId } = route.params ?? {};

  useLayoutEffect(() => {
    if (meetingId) navigation.setOptions({ title: t('meetings.editor.editTitle') });
  }, [meetingId, navigation, t]);

  if (!isLeader) return <LeadersOnlyState />;
  return meetingId ? <ExistingMeeting meetingId={meetingId} /> : <NewMeeting seriesId={seriesId} />;
}

function ExistingMeeting({ meetingId }: { meetingId: string }) {
  const { t } = useTranslation();
  const query = useMeeting(meetingId);
  if (query.data && query.data.status !== 'approved') return <EditMeetingForm meeting={query.data} />;
  return (
    <Screen>
      {query.data ? (
        <Notice icon="lock-closed-outline" message={t('sync.errors.meeting_approved')} />
      ) : (
        <QueryPlaceholder query={query} noAccessMessage={t('agenda.noAccess')} />
      )}
    </Screen>
  );
}

function NewMeeting({ seriesId }: { seriesId?: string }) {
  const { t } = useTranslation();
  const { isAdmin } = useCurrentMember();
  const query = useSeriesList();
  if (query.data && (isAdmin || query.data.length > 0)) {
    return <NewMeetingForm seriesList={query.data} initialSeriesId={seriesId} />;
  }
  return (
    <Screen>
      {query.data ? (
        <EmptyState
          icon="people-outline"
          title={t('meetings.editor.noSeries.title')}
          message={t('meetings.editor.noSeries.message')}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
