import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text, type TextProps } from '../../components';
import { formatDuration } from '../../lib/dates';
import { useElapsedSec } from '../../lib/recording/hooks';

/** The active recording's length. Only this component renders as it grows. */
export function ElapsedTime({ style, ...textProps }: TextProps): ReactElement {
  const { t } = useTranslation();
  const time = formatDuration(useElapsedSec());
  return (
    <Text
      role="timer"
      aria-label={t('recorder.elapsed', { time })}
      numberOfLines={1}
      style={[styles.time, style]}
      {...textProps}
    >
      {time}
    </Text>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
