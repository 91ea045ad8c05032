import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type TintName, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Partial<Record<TintName, IconName>> = {
  danger: 'alert-circle-outline',
  warning: 'warning-outline',
  success: 'checkmark-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  /** A `danger` notice is an alert, and screen readers announce it. */
  tint?: TintName;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline banner for a read-only state, a warning or a form error. */
export function Notice({
  message,
  title,
  tint = 'council',
  icon = DEFAULT_ICONS[tint] ?? 'information-circle-outline',
  action,
}: NoticeProps): ReactElement {
  const { tints } = useTheme();
  const isAlert = tint === 'danger';
  useAnnouncement(isAlert ? message : null);

  return (
    <View
      style={[styles.notice, { backgroundColor: tints[tint].background, borderColor: tints[tint].border }]}
    >
      <Icon name={icon} tint={tint} />
      <View style={styles.content}>
        {title ? (
          <Text variant="label" tint={tint}>
            {title}
          </Text>
        ) : null}
        <Text role={isAlert ? 'alert' : undefined} variant="secondary" tint={tint}>
          {message}
        </Text>
        {action && (
          <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" tint={tint} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  content: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
