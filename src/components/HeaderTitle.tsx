import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';
import { Logo } from './Logo';
import { Text } from './Text';

/** The room for the back button and one header button, with their margins. */
const BUTTONS_WIDTH = 136;

interface HeaderTitleProps {
  title: string;
  hasLogo?: boolean;
}

/** The navigation header's title, optionally after the logo. */
export function HeaderTitle({ title, hasLogo = false }: HeaderTitleProps): ReactElement {
  // A native header does not limit a custom title's width, so a long title would run under its buttons.
  const maxWidth = useWindowDimensions().width - (hasLogo ? 2 * spacing.lg : BUTTONS_WIDTH);

  return (
    <View style={[styles.row, { maxWidth }]}>
      {hasLogo && <Logo />}
      <Text
        role="heading"
        variant="header"
        color="onHeader"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.md },
  title: { flexShrink: 1 },
});
