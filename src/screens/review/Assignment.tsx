import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PersonChip, Pill } from '../../components';
import type { DraftEntry } from '../../lib/api/draftEntries';
import { useGetMemberName } from '../../lib/api/members';
import { formatDate } from '../../lib/dates';
import { spacing } from '../../theme';

/** The assignee and due date of an action entry. */
export function Assignment({ entry }: { entry: DraftEntry }): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useGetMemberName();
  return (
    <View style={styles.row}>
      <PersonChip name={getMemberName(entry.assigneeId)} />
      <Pill
        icon="calendar-outline"
        label={
          entry.dueDate
            ? t('review.due', { date: formatDate(entry.dueDate, 'shortDate') })
            : t('review.noDueDate')
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
