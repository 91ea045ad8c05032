import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, Notice, RowGroup, Section, Skeleton, Text } from '../../components';
import type { QueryState } from '../../lib/api/queryState';
import { type Transcript, useGetSpeakerName } from '../../lib/api/transcripts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';

const PREVIEW_SEGMENT_COUNT = 3;

interface TranscriptSectionProps {
  meetingId: string;
  query: QueryState<Transcript[]>;
  isRecorded: boolean;
}

/** The first lines of the transcript, and a row that opens all of it. */
export function TranscriptSection({ meetingId, query, isRecorded }: TranscriptSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getSpeakerName = useGetSpeakerName();
  const transcript = query.data?.[0];

  function renderPlaceholder() {
    if (!isRecorded || query.data) {
      return (
        <Text variant="secondary" color="textMuted">
          {t(isRecorded ? 'archive.transcript.noneInSection' : 'archive.transcript.notRecorded')}
        </Text>
      );
    }
    if (query.isOffline) {
      return <Notice tint="neutral" icon="cloud-offline-outline" message={t('archive.transcript.offline')} />;
    }
    if (!query.error) return <Skeleton rowCount={1} />;
    return (
      <Notice
        tint="warning"
        message={t('archive.transcript.loadFailed')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }

  return (
    <Section title={t('archive.transcript.title')}>
      {transcript ? (
        <RowGroup>
          <View style={styles.preview}>
            {transcript.segments.slice(0, PREVIEW_SEGMENT_COUNT).map(({ speaker, text }, index) => (
              <Text key={index} variant="secondary" numberOfLines={2}>
                <Text variant="label">{`${getSpeakerName(transcript, speaker)}: `}</Text>
                {text}
              </Text>
            ))}
          </View>
          <ListRow
            icon="reader-outline"
            title={t('archive.transcript.open')}
            onPress={() => navigation.navigate('Transcript', { meetingId })}
          />
        </RowGroup>
      ) : (
        renderPlaceholder()
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm, padding: spacing.lg },
});
