import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Pill, Text, Touchable } from '../../components';
import type { DraftEntry } from '../../lib/api/draftEntries';
import { useGetMemberName } from '../../lib/api/members';
import { spacing } from '../../theme';
import { Assignment } from './Assignment';
import { removeTitlePrefix } from './entryRules';
import type { ReviewActions } from './useReviewActions';

const STATUS_STYLES = {
  pending: { icon: 'time-outline', tint: 'warning' },
  accepted: { icon: 'checkmark', tint: 'success' },
  edited: { icon: 'checkmark', tint: 'success' },
  rejected: { icon: 'close', tint: 'neutral' },
} as const;

interface EntryCardProps {
  entry: DraftEntry;
  itemTitle: string | undefined;
  source: ReactNode;
  /** Absent for a viewer who may not review. */
  actions: ReviewActions | undefined;
}

export function EntryCard({ entry, itemTitle, source, actions }: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const markerName = useGetMemberName()(entry.markedAt && entry.createdBy);
  const isPending = entry.review === 'pending';
  const isRejected = entry.review === 'rejected';
  const text = removeTitlePrefix(entry.text, itemTitle) || t('review.emptyMark');
  const context = [text !== itemTitle && itemTitle, markerName && t('review.markedBy', { name: markerName })]
    .filter(Boolean)
    .join(' · ');
  const status = <Pill label={t(`review.status.${entry.review}`)} {...STATUS_STYLES[entry.review]} />;

  function renderAssignment() {
    if (entry.kind !== 'actionItem' || isRejected) return null;
    if (!actions) return <Assignment entry={entry} />;
    return (
      <Touchable onPress={() => actions.editEntry(entry)} style={styles.assignment}>
        <Assignment entry={entry} />
      </Touchable>
    );
  }

  function renderControls() {
    if (!actions) return <View style={styles.statusOnly}>{status}</View>;
    const editButton = (
      <Button
        label={t('common.edit')}
        variant="text"
        size="compact"
        onPress={() => actions.editEntry(entry)}
      />
    );
    if (!isPending) {
      return (
        <View style={styles.controls}>
          <View style={styles.status}>{status}</View>
          {!isRejected && editButton}
          <Button
            label={t('common.undo')}
            variant="text"
            size="compact"
            onPress={() => actions.undoReview(entry)}
          />
        </View>
      );
    }
    return (
      <View style={[styles.controls, styles.pendingControls]}>
        <Button
          label={t('review.reject')}
          variant="destructiveText"
          size="compact"
          onPress={() => actions.rejectEntries([entry])}
        />
        {editButton}
        <View style={styles.accept}>
          <Button
            label={t('review.accept')}
            icon="checkmark"
            variant="secondary"
            size="compact"
            onPress={() => actions.acceptEntry(entry)}
          />
        </View>
      </View>
    );
  }

  return (
    <Card aria-label={`${t(`review.kind.${entry.kind}`)}: ${text}`}>
      <View style={styles.words}>
        {context ? <Text variant="caption">{context}</Text> : null}
        <Text
          variant={entry.kind === 'summary' || entry.kind === 'topic' ? 'body' : 'bodyStrong'}
          color={isRejected || !entry.text ? 'textMuted' : 'text'}
          style={isRejected && styles.rejected}
        >
          {text}
        </Text>
      </View>
      {renderAssignment()}
      {!isRejected && source}
      {renderControls()}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: 2 },
  rejected: { textDecorationLine: 'line-through' },
  // The margins keep the 44-point target from making the card taller.
  assignment: { justifyContent: 'center', marginVertical: -spacing.sm, paddingVertical: spacing.sm },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: -spacing.sm,
  },
  pendingControls: { marginLeft: -spacing.sm, marginTop: spacing.xs, marginBottom: 0 },
  accept: { minWidth: 124, marginLeft: 'auto' },
  status: { flexGrow: 1, flexDirection: 'row' },
  statusOnly: { flexDirection: 'row' },
});
