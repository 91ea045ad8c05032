import type { ReactElement } from 'react';

import { createStyles, radius, shadows, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

/** The labelled creation button, for the `floatingButton` prop of Screen and ListScreen. */
export function FloatingButton({ label, onPress, icon = 'add' }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={22} color="onPrimary" />
      <Text variant="title" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg + spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
