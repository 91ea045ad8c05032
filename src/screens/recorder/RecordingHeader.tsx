import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle, Text } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useGetMemberName } from '../../lib/api/members';
import { formatInstant } from '../../lib/dates';
import { spacing, type TintName, useIsLargeText } from '../../theme';

interface RecordingHeaderProps {
  startedAt: string;
  startedBy?: string;
  durationSec: number;
  tint?: TintName;
  /** A control after the text. */
  children?: ReactNode;
}

export function RecordingHeader({
  startedAt,
  startedBy,
  durationSec,
  tint,
  children,
}: RecordingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useCurrentMember();
  const isLargeText = useIsLargeText();
  const name = useGetMemberName()(startedBy);
  const length =
    durationSec < 60
      ? t('recorder.processing.secondCount', { count: Math.ceil(durationSec) })
      : t('common.minuteCount', { count: Math.round(durationSec / 60) });
  const details = [durationSec > 0 && length, name].filter(Boolean).join(' · ');

  return (
    <View style={styles.header}>
      {!isLargeText && <IconCircle icon="mic-outline" tint={tint} />}
      <View style={styles.text}>
        <Text variant="title">
          {t('recorder.processing.recordingTitle', { time: formatInstant(startedAt, timeZone, 'time') })}
        </Text>
        {details ? <Text variant="secondary">{details}</Text> : null}
      </View>
      {children ? <View style={styles.control}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  // The margins keep the control's 44-point target from narrowing the text.
  control: { marginHorizontal: -spacing.md },
});
