import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../components';
import type { Agenda } from '../../lib/api/agenda';
import { useCurrentMember } from '../../lib/api/me';
import { formatInstant } from '../../lib/dates';
import { spacing } from '../../theme';

interface MeetingHeadingProps {
  meeting: Agenda['meeting'];
  status: ReactNode;
  children: ReactNode;
}

/** Returns the meeting's date and time, and its location if it has one. */
export function listOccasionLines({ startsAt, location }: Agenda['meeting'], timeZone: string): string[] {
  const startText = `${formatInstant(startsAt, timeZone, 'fullDate')} · ${formatInstant(startsAt, timeZone, 'time')}`;
  return location ? [startText, location] : [startText];
}

export function MeetingHeading({ meeting, status, children }: MeetingHeadingProps): ReactElement {
  const { timeZone } = useCurrentMember();
  return (
    <Card>
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading" style={styles.title}>
          {meeting.title}
        </Text>
        <View>{status}</View>
      </View>
      <Text variant="secondary">{listOccasionLines(meeting, timeZone).join('\n')}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
