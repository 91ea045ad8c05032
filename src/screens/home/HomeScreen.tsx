import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  FloatingButton,
  ListRow,
  QueryPlaceholder,
  RowGroup,
  Screen,
  Section,
  StaleNotice,
  Text,
} from '../../components';
import { useOverdueCount } from '../../lib/api/actionItems';
import { useCurrentMember } from '../../lib/api/me';
import { type MeetingSummary, useMeetingList } from '../../lib/api/meetings';
import { useMembers } from '../../lib/api/members';
import { useSchedules } from '../../lib/api/schedules';
import { DATE_FORMAT, DISPLAY_FORMATS, toZonedTime } from '../../lib/dates';
import { MINUTE_MS, useServerTime } from '../../lib/useServerTime';
import type { ScreenProps } from '../../navigation/types';
import { MyActionsSection } from '../actions/MyActionsSection';
import { MeetingRow } from '../meetings/MeetingRow';
import { MeetingPrefetcher, selectPrefetchedMeetings } from './MeetingPrefetcher';
import { SetupSection } from './SetupSection';
import { UpcomingSection } from './UpcomingSection';

const VISIBLE_REVIEW_COUNT = 3;

function getPartOfDay(hour: number) {
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

/** Live meetings first, then the planned ones in their order. */
function sortNextMeetings(meetings: MeetingSummary[]): MeetingSummary[] {
  return [
    ...meetings.filter(({ status }) => status === 'live'),
    ...meetings.filter(({ status }) => status !== 'live' && status !== 'cancelled'),
  ];
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { member, organization, isLeader, isAdmin, timeZone } = useCurrentMember();
  const now = toZonedTime(useServerTime(MINUTE_MS), timeZone);
  const query = useMeetingList('upcoming');
  const unapprovedMeetings = useMeetingList('unapproved', { isEnabled: isLeader }).data ?? [];
  const meetings = sortNextMeetings(query.data ?? []);
  const overdueCount = useOverdueCount();
  // Someone who attends no meeting uses the app only for their action items.
  const areActionsFirst = !isLeader && query.data !== undefined && meetings.length === 0;
  // Cached here for planning and running meetings offline.
  useMembers();
  useSchedules({ isEnabled: isLeader });

  useLayoutEffect(() => navigation.setOptions({ title: organization.name }), [navigation, organization.name]);

  return (
    <Screen
      onRefresh={async () => query.isOffline || queryClient.invalidateQueries()}
      floatingButton={
        isLeader &&
        meetings.length > 0 && (
          <FloatingButton label={t('meetings.new')} onPress={() => navigation.navigate('MeetingEditor')} />
        )
      }
    >
      <StaleNotice query={query} />
      <View>
        <Text role="heading" variant="heading">
          {t(`home.greeting.${getPartOfDay(now.hour())}`, { name: member.displayName.split(' ')[0] })}
        </Text>
        <Text variant="secondary">{now.format(DISPLAY_FORMATS.weekdayDate)}</Text>
      </View>
      {areActionsFirst && <MyActionsSection />}
      {overdueCount > 0 && !areActionsFirst && meetings[0]?.status !== 'live' && (
        <RowGroup>
          <ListRow
            icon="alarm-outline"
            tint="danger"
            title={t('home.overdue', { count: overdueCount })}
            onPress={() => navigation.navigate('ActionList')}
          />
        </RowGroup>
      )}
      {query.data ? (
        <UpcomingSection meetings={meetings} today={now.format(DATE_FORMAT)} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
      {isAdmin && meetings.length > 0 && <SetupSection />}
      {isLeader && unapprovedMeetings.length > 0 && (
        <Section
          title={t('home.toReview')}
          detail={
            unapprovedMeetings.length > VISIBLE_REVIEW_COUNT
              ? t('home.moreToReview', { count: unapprovedMeetings.length - VISIBLE_REVIEW_COUNT })
              : undefined
          }
        >
          <RowGroup>
            {unapprovedMeetings.slice(0, VISIBLE_REVIEW_COUNT).map((meeting) => (
              <MeetingRow key={meeting.id} meeting={meeting} />
            ))}
          </RowGroup>
        </Section>
      )}
      {!areActionsFirst && <MyActionsSection />}
      {selectPrefetchedMeetings(meetings).map((meeting) => (
        <MeetingPrefetcher key={meeting.id} meeting={meeting} />
      ))}
    </Screen>
  );
}
