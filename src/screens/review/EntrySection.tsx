import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Section, Text } from '../../components';
import type { DraftEntry, EntryKind } from '../../lib/api/draftEntries';
import { spacing } from '../../theme';
import type { ReviewActions } from './useReviewActions';

interface EntrySectionProps {
  kind: EntryKind;
  entries: DraftEntry[];
  actions: ReviewActions | undefined;
  renderEntry: (entry: DraftEntry) => ReactElement;
}

export function EntrySection({ kind, entries, actions, renderEntry }: EntrySectionProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`review.section.${kind}`);
  const pendingEntries = entries.filter(({ review }) => review === 'pending');
  const canAdd = kind !== 'summary' || entries.every(({ review }) => review === 'rejected');

  function getFootnote() {
    if (!actions || pendingEntries.length === 0) return undefined;
    if (kind === 'futureTopic') return t('review.futureTopicFootnote');
    const isGenerated = pendingEntries.some(({ createdBy, isModified }) => !createdBy && !isModified);
    return kind === 'summary' && isGenerated ? t('review.summaryFootnote') : undefined;
  }

  return (
    <Section
      title={title}
      footnote={getFootnote()}
      action={
        actions && canAdd
          ? {
              label: t('common.add'),
              icon: 'add',
              'aria-label': t(`review.add.${kind}`),
              onPress: () => actions.addEntry(kind),
            }
          : undefined
      }
    >
      {entries.length === 0 && (
        <Text variant="secondary" color="textMuted">
          {t('review.emptySection')}
        </Text>
      )}
      {entries.map(renderEntry)}
      {actions && pendingEntries.length > 1 && (
        <View style={styles.batchControls}>
          <Button
            label={t('review.rejectAll')}
            aria-label={t('review.sectionAction', { action: t('review.rejectAll'), section: title })}
            variant="destructiveText"
            size="compact"
            onPress={() => actions.rejectEntries(pendingEntries)}
          />
          <Button
            label={t('review.acceptAll')}
            aria-label={t('review.sectionAction', { action: t('review.acceptAll'), section: title })}
            icon="checkmark-done"
            size="compact"
            onPress={() => actions.acceptEntries(pendingEntries)}
          />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  batchControls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
