import { Checkbox as ExpoCheckbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius, useTheme } from '../theme';

/** The enclosing control owns the role, the focus and the press, so expo-checkbox must take none of them. */
const NON_INTERACTIVE_PROPS = { 'aria-hidden': true, inert: true };

interface CheckIndicatorProps {
  isChecked: boolean;
  shape: 'circle' | 'square';
}

/** The drawing of a checkbox, for Checkbox and CheckRow. */
export function CheckIndicator({ isChecked, shape }: CheckIndicatorProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View {...NON_INTERACTIVE_PROPS} style={[styles.outline, styles[shape], isChecked && styles.checked]}>
      <ExpoCheckbox value={isChecked} color={colors.checkbox} style={!isChecked && styles.hidden} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  circle: { width: 26, height: 26, borderRadius: radius.pill },
  square: { width: 24, height: 24, borderRadius: 6 },
  checked: { borderColor: colors.checkbox, backgroundColor: colors.checkbox },
  hidden: { opacity: 0 },
}));
