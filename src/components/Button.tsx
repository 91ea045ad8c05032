import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, createStyles, radius, sizes, spacing, useIsLargeText, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text' | 'destructiveText';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'primary',
  destructive: 'onDanger',
  text: 'primary',
  destructiveText: 'danger',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact' | 'large';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  isDisabled?: boolean;
  /** The accessible name, where `label` alone is ambiguous. */
  'aria-label'?: string;
}

/** A labelled button that fills the width of a column and fits its label in a row. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isPending = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const labelColor = LABEL_COLORS[variant];
  const labelVariant = ({ compact: 'label', regular: 'title', large: 'header' } as const)[size];

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isPending}
      isDisabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], isPending && styles.pending]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !isPending && !isLargeText && (
        <Icon name={icon} size={size === 'compact' ? 18 : 20} color={labelColor} />
      )}
      <Text variant={labelVariant} color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: { paddingHorizontal: spacing.md },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  large: { minHeight: 64, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.primary },
  destructive: { backgroundColor: colors.danger },
  text: { paddingHorizontal: spacing.sm },
  destructiveText: { paddingHorizontal: spacing.sm },
  pending: { opacity: 1 },
  label: { flexShrink: 1 },
}));
