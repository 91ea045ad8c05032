import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components';
import { type ActionItem, isUnfinished } from '../../lib/actionItems/rules';
import { spacing } from '../../theme';
import { useStatusControl } from './useStatusControl';

export function StatusButtons({ item }: { item: ActionItem }): ReactElement {
  const { t } = useTranslation();
  const { setStatus } = useStatusControl(item);

  if (!isUnfinished(item.status)) {
    return (
      <Button
        variant="secondary"
        icon="refresh"
        label={t('actions.detail.reopen')}
        onPress={() => setStatus('open')}
      />
    );
  }
  const otherStatus = item.status === 'open' ? 'inProgress' : 'open';
  return (
    <View style={styles.row}>
      <View style={styles.button}>
        <Button
          variant="secondary"
          label={t(`actions.detail.${otherStatus}`)}
          onPress={() => setStatus(otherStatus)}
        />
      </View>
      <View style={styles.button}>
        <Button icon="checkmark" label={t('actions.detail.done')} onPress={() => setStatus('done')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
