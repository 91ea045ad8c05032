import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { Section, type SectionProps } from './Section';

/** A labelled card of form fields. */
export function FormGroup({ children, ...sectionProps }: SectionProps): ReactElement {
  return (
    <Section {...sectionProps}>
      <Card style={styles.fields}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
