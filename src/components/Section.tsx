import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';
import { Text } from './Text';

export interface SectionProps extends Partial<SectionHeaderProps> {
  footnote?: string;
  children: ReactNode;
}

/** A labelled group of cards or rows, with an optional action and footnote. */
export function Section({ title, footnote, children, ...headerProps }: SectionProps): ReactElement {
  return (
    <View>
      {title ? <SectionHeader title={title} {...headerProps} /> : null}
      <View style={styles.content}>
        {children}
        {footnote ? <Text variant="caption">{footnote}</Text> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
