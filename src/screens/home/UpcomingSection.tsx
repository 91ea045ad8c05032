import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, ListRow, RowGroup, Section } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { type MeetingSummary, useMeetingList } from '../../lib/api/meetings';
import { useSeriesList } from '../../lib/api/series';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MeetingRow } from '../meetings/MeetingRow';
import { NextMeetingCard } from './NextMeetingCard';

const VISIBLE_MEETING_COUNT = 3;

export function UpcomingSection({
  meetings,
  today,
}: {
  meetings: MeetingSummary[];
  today: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isLeader, isAdmin } = useCurrentMember();
  const seriesList = useSeriesList().data;
  const needsSeries = isLeader && !isAdmin && seriesList?.length === 0;
  const hasSacramentSeries = seriesList?.some(({ type }) => type === 'sacrament');
  const [nextMeeting, ...laterMeetings] = meetings.slice(0, VISIBLE_MEETING_COUNT);
  const hasPastMeetings = Boolean(useMeetingList('past', { isEnabled: !nextMeeting }).data?.length);
  const createAction = { label: t('meetings.create'), onPress: () => navigation.navigate('MeetingEditor') };

  function getEmptyMessage() {
    if (needsSeries) return t('home.empty.noSeries');
    return t(isLeader && !hasPastMeetings ? 'home.empty.leader' : 'home.empty.member');
  }

  return (
    <Section title={nextMeeting && t(nextMeeting.status === 'live' ? 'home.happeningNow' : 'home.upNext')}>
      {nextMeeting ? (
        <NextMeetingCard meeting={nextMeeting} today={today} />
      ) : (
        <Card>
          <EmptyState
            icon="calendar-outline"
            title={t(hasPastMeetings ? 'meetings.list.empty.upcoming' : 'home.empty.title')}
            message={getEmptyMessage()}
            action={isLeader && !needsSeries ? createAction : undefined}
          />
        </Card>
      )}
      <RowGroup>
        {laterMeetings.map((meeting) => (
          <MeetingRow key={meeting.id} meeting={meeting} />
        ))}
        {(nextMeeting || hasPastMeetings) && (
          <ListRow
            icon="calendar-outline"
            title={t('home.allMeetings')}
            onPress={() => navigation.navigate('MeetingList')}
          />
        )}
        {hasSacramentSeries && (
          <ListRow
            icon="musical-notes-outline"
            tint="sacrament"
            title={t('home.planSacrament')}
            onPress={() => navigation.navigate('SacramentPlanner')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
