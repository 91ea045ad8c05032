import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radius, spacing, type TintName, useTheme } from '../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Colors the border. */
  tint?: TintName;
  /** Makes the card a button; it must then contain no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** A bordered, padded surface with gaps between its children. */
export function Card({
  children,
  tint,
  onPress,
  'aria-label': accessibleName,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const { tints } = useTheme();
  const cardStyle = [styles.card, tint && { borderColor: tints[tint].text }, style];

  if (onPress) {
    return (
      <Touchable
        aria-label={accessibleName}
        onPress={() => onPress()}
        style={cardStyle}
        pressedStyle={styles.pressed}
      >
        {children}
      </Touchable>
    );
  }
  return (
    <View role={accessibleName ? 'group' : undefined} aria-label={accessibleName} style={cardStyle}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.inset },
}));
