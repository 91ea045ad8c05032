import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice, Pill, ProgressBar, Text } from '../../components';
import type { Agenda } from '../../lib/api/agenda';
import type { DraftEntry } from '../../lib/api/draftEntries';
import { useCurrentMember } from '../../lib/api/me';
import { useGetMemberName } from '../../lib/api/members';
import { formatInstant } from '../../lib/dates';
import { spacing } from '../../theme';
import { MeetingHeading } from '../archive/MeetingHeading';

interface ReviewHeadingProps {
  meeting: Agenda['meeting'];
  entries: DraftEntry[];
}

export function ReviewHeading({ meeting, entries }: ReviewHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { isLeader, timeZone } = useCurrentMember();
  const getMemberName = useGetMemberName();
  const reviewedCount = entries.filter(({ review }) => review !== 'pending').length;
  const progressLabel = t('review.progress', { reviewedCount, totalCount: entries.length });

  function getIntroduction() {
    if (!isLeader) return t('review.memberNotice');
    if (entries.length === 0) return t('review.introEmpty');
    const isRecorded = entries.some(({ recordingId }) => recordingId !== null);
    return t(isRecorded ? 'review.introRecorded' : 'review.introTyped');
  }

  return (
    <>
      <MeetingHeading
        meeting={meeting}
        status={<Pill label={t('review.draft')} tint="warning" icon="create-outline" />}
      >
        {entries.length > 0 && (
          <View style={styles.progress}>
            <View style={styles.progressBar}>
              <ProgressBar progress={reviewedCount / entries.length} label={progressLabel} />
            </View>
            <Text aria-hidden variant="chip" color="textSecondary">
              {progressLabel}
            </Text>
          </View>
        )}
        <Text variant="caption">{getIntroduction()}</Text>
      </MeetingHeading>
      {meeting.reopenedAt && (
        <Notice
          tint="warning"
          icon="lock-open-outline"
          title={t('review.reopened', {
            name: getMemberName(meeting.reopenedBy) ?? t('archive.unknownMember'),
            date: formatInstant(meeting.reopenedAt, timeZone, 'date'),
          })}
          message={t('review.reopenedMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progressBar: { flex: 1 },
});
