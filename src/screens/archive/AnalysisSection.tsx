import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill, ProgressBar, RowGroup, Section, Text } from '../../components';
import { useActionItems } from '../../lib/api/actionItems';
import type { Agenda } from '../../lib/api/agenda';
import { type DraftEntry, type EntryKind, isEntryKept } from '../../lib/api/draftEntries';
import { spacing } from '../../theme';
import { TimeChart } from './TimeChart';

interface AnalysisSectionProps {
  agenda: Agenda;
  entries: DraftEntry[];
}

/** An agenda item with any entry counts as one topic. */
function countTopics(entries: DraftEntry[]) {
  const topicEntries = entries.filter((entry) => entry.kind === 'topic' || entry.agendaItemId !== null);
  return new Set(topicEntries.map(({ id, agendaItemId }) => agendaItemId ?? id)).size;
}

export function AnalysisSection({ agenda, entries }: AnalysisSectionProps): ReactElement {
  const { t } = useTranslation();
  const actionItems = useActionItems({ meetingId: agenda.meeting.id }).data;
  const trackedItems = actionItems?.filter(({ status }) => status !== 'cancelled') ?? [];
  const doneCount = trackedItems.filter(({ status }) => status === 'done').length;
  const overdueCount = trackedItems.filter(({ isOverdue }) => isOverdue).length;
  const doneLabel = t('archive.analysis.doneCount', { doneCount, count: trackedItems.length });
  const keptEntries = entries.filter(isEntryKept);
  const countEntries = (kind: EntryKind) => keptEntries.filter((entry) => entry.kind === kind).length;
  const counts = {
    topic: countTopics(keptEntries),
    decision: countEntries('decision'),
    // The meeting's action items include those that were added outside the review.
    actionItem: actionItems ? trackedItems.length : countEntries('actionItem'),
  };

  return (
    <Section title={t('archive.analysis.title')}>
      <RowGroup>
        <View style={styles.counts}>
          {(['topic', 'decision', 'actionItem'] as const).map((kind) => {
            const count = counts[kind];
            return (
              <View key={kind} accessible style={styles.count}>
                <Text variant="heading" color="primary">
                  {count}
                </Text>
                <Text variant="caption">{t(`archive.analysis.count.${kind}`, { count })}</Text>
              </View>
            );
          })}
        </View>
        <View style={styles.panel}>
          <Text role="heading" aria-level={3} variant="title">
            {t('archive.analysis.time')}
          </Text>
          <TimeChart items={agenda.items} />
        </View>
        {trackedItems.length > 0 && (
          <View style={styles.panel}>
            <Text role="heading" aria-level={3} variant="title">
              {t('archive.analysis.followThrough')}
            </Text>
            <View style={styles.progressLabels}>
              <Text variant="secondary">{doneLabel}</Text>
              {overdueCount > 0 && (
                <Pill tint="danger" label={t('archive.analysis.overdueCount', { count: overdueCount })} />
              )}
            </View>
            <ProgressBar progress={doneCount / trackedItems.length} label={doneLabel} tint="success" />
          </View>
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  count: { flexGrow: 1, minWidth: 76, alignItems: 'center' },
  panel: { gap: spacing.sm, padding: spacing.lg },
  progressLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
