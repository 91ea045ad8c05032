import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Logo } from './Logo';
import { Text } from './Text';

interface HeaderTitleProps {
  title: string;
  hasLogo?: boolean;
}

/** The navigation header's title, optionally after the logo. */
export function HeaderTitle({ title, hasLogo = false }: HeaderTitleProps): ReactElement {
  return (
    <View style={styles.row}>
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
