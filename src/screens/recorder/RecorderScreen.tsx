import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Card, Pill, Screen, Text } from '../../components';
import { useAgenda } from '../../lib/api/agenda';
import { isOffRecord } from '../../lib/recording/AgendaFollower';
import { useRecorder } from '../../lib/recording/hooks';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { ElapsedTime } from './ElapsedTime';
import { LevelMeter } from './LevelMeter';
import { RecorderAlerts } from './RecorderAlerts';

/** Below this width, the timer's h:mm:ss does not fit at its full size. */
const NARROW_WIDTH = 380;

export function RecorderScreen({ route, navigation }: ScreenProps<'Recorder'>): ReactElement | null {
  const { t } = useTranslation();
  const { meetingId } = route.params;
  const recorder = useRecorder();
  const active = recorder.active?.meetingId === meetingId ? recorder.active : null;
  const agenda = useAgenda(meetingId).data;
  const isFocused = useIsFocused();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  const hasStopped = active === null;

  useEffect(() => {
    if (hasStopped && isFocused) navigation.replace('Processing', { meetingId });
  }, [hasStopped, isFocused, meetingId, navigation]);

  if (!active) return null;

  const isPaused = active.pauseReason !== null;
  const isItemOffRecord = agenda !== undefined && isOffRecord(agenda);
  const currentItem = agenda?.items.find(({ id }) => id === agenda.meeting.currentItemId);

  return (
    <Screen
      footer={
        <View style={styles.controls}>
          <View style={styles.mainControl}>
            <Button
              size="large"
              icon={isPaused ? 'mic' : 'pause'}
              label={t(isPaused ? 'recorder.resume' : 'recorder.pause')}
              isDisabled={isPaused && isItemOffRecord}
              onPress={isPaused ? recorder.resume : recorder.pause}
            />
          </View>
          <View style={styles.stopControl}>
            <Button
              size="large"
              variant="secondary"
              icon="stop"
              label={t('recorder.stop')}
              onPress={recorder.stop}
            />
          </View>
        </View>
      }
    >
      <RecorderAlerts active={active} isOffRecord={isItemOffRecord} />
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text variant="heading" align="center">
            {active.meetingTitle}
          </Text>
          {currentItem && (
            <Text variant="secondary" align="center">
              {t('recorder.currentItem', { title: currentItem.title })}
            </Text>
          )}
        </View>
        <View style={styles.heading}>
          <View>
            <Pill
              tint={isPaused ? 'warning' : 'danger'}
              icon={isPaused ? 'pause' : 'ellipse'}
              label={t(isPaused ? 'recorder.paused' : 'recorder.recording')}
            />
          </View>
          <ElapsedTime
            variant="timer"
            color={isPaused ? 'textMuted' : 'link'}
            style={isNarrow && styles.narrowTimer}
          />
        </View>
        <LevelMeter isPaused={isPaused} />
        <Text variant="secondary" align="center">
          {t(isPaused ? 'recorder.pausedHint' : 'recorder.hint')}
        </Text>
      </Card>
      <Button
        variant="text"
        icon="list-outline"
        label={t('recorder.openAgenda')}
        onPress={() => navigation.navigate('Meeting', { meetingId }, { pop: true })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.xs },
  narrowTimer: { fontSize: 56, lineHeight: 70 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainControl: { flexGrow: 3 },
  stopControl: { flexGrow: 1 },
});
