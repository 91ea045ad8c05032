import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ColorName, createStyles, radius, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type StepStatus = 'complete' | 'current' | 'upcoming' | 'failed';

export interface Step {
  label: string;
  status: StepStatus;
  /** A date, a percentage or the cause of a failure. */
  detail?: string;
  /** Shown below the detail, such as a ProgressBar or a Button. */
  content?: ReactNode;
}

const MARKERS: Record<StepStatus, { name: IconName; color: ColorName }> = {
  complete: { name: 'checkmark-circle', color: 'primary' },
  current: { name: 'radio-button-on', color: 'primary' },
  upcoming: { name: 'ellipse-outline', color: 'outline' },
  failed: { name: 'alert-circle', color: 'danger' },
};

/** A vertical sequence of steps and the status of each. */
export function StepTracker({ steps }: { steps: readonly Step[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="list">
      {steps.map(({ label, status, detail, content }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={label} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View accessible role="img" aria-label={t(`common.step.${status}`, { label })}>
                <Icon {...MARKERS[status]} size={26} />
              </View>
              {!isLast && (
                <View style={[styles.connector, status === 'complete' && styles.completeConnector]} />
              )}
            </View>
            <View style={[styles.content, !isLast && styles.contentSpacing]}>
              <Text
                variant={status === 'upcoming' ? 'body' : 'title'}
                color={status === 'upcoming' ? 'textMuted' : 'text'}
              >
                {label}
              </Text>
              {detail ? (
                <Text variant="secondary" color={status === 'failed' ? 'danger' : 'textSecondary'}>
                  {detail}
                </Text>
              ) : null}
              {content}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, borderRadius: radius.pill, backgroundColor: colors.border },
  completeConnector: { backgroundColor: colors.primary },
  content: { flex: 1, gap: spacing.xs, paddingTop: 2 },
  contentSpacing: { paddingBottom: spacing.lg },
}));
