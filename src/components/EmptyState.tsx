import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TintName } from '../theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tint?: TintName;
  action?: ButtonProps;
}

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({ icon, title, message, tint, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tint={tint} size={64} hasBorder />
      <View style={styles.text}>
        <Text role="heading" aria-level={2} variant="header" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { gap: spacing.sm, width: '100%', maxWidth: 360 },
});
