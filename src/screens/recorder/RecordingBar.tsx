import { NavigationContainerRefContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName, Text, Touchable, useAnnouncement } from '../../components';
import { useLocalRecordings, useRecorder, useUploadPercent } from '../../lib/recording/hooks';
import type { LocalRecording } from '../../lib/recording/LocalRecordingStore';
import type { ActiveRecording } from '../../lib/recording/Recorder';
import { useRecordingControllers } from '../../lib/recording/RecorderProvider';
import { useStoreValue } from '../../lib/recording/ValueStore';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { sizes, spacing, type TintName, useTheme } from '../../theme';
import { ElapsedTime } from './ElapsedTime';

/** The bar is on every screen, so its text grows less than the content's. */
const MAX_FONT_SCALE = 1.4;

interface BarProps {
  icon: IconName;
  label: string;
  /** Without a tint, the bar is solid red. */
  tint?: TintName;
  onPress(): void;
  children?: ReactNode;
}

function Bar({ icon, label, tint, onPress, children }: BarProps) {
  const { colors, tints } = useTheme();
  const insets = useSafeAreaInsets();
  const foreground = { color: 'onDanger', tint } as const;
  const backgroundColor = tint ? tints[tint].background : colors.danger;

  return (
    <View style={{ backgroundColor, paddingLeft: insets.left, paddingRight: insets.right }}>
      <Touchable aria-label={label} onPress={() => onPress()} style={styles.bar}>
        <Icon name={icon} size={18} {...foreground} />
        <Text
          variant="label"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}
          {...foreground}
        >
          {label}
        </Text>
        {children}
        <Icon name="chevron-forward" size={18} {...foreground} />
      </Touchable>
    </View>
  );
}

function ActiveBar({
  active: { meetingId, meetingTitle, pauseReason, warnings },
}: {
  active: ActiveRecording;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tint = pauseReason ? 'warning' : undefined;
  const status = pauseReason
    ? t('recorder.bar.paused')
    : warnings[0] && t(`recorder.alerts.${warnings[0]}.title`);
  useAnnouncement(status);

  return (
    <Bar
      icon={pauseReason ? 'pause' : warnings[0] ? 'warning' : 'mic'}
      label={status ?? t('recorder.bar.recording', { title: meetingTitle })}
      tint={tint}
      onPress={() => navigation.navigate('Recorder', { meetingId }, { pop: true })}
    >
      <ElapsedTime variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} color="onDanger" tint={tint} />
    </Bar>
  );
}

function UnsentBar({ recording: { id, meetingId, status } }: { recording: LocalRecording }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const percent = useUploadPercent(id);
  const openProcessing = () => navigation.navigate('Processing', { meetingId }, { pop: true });

  if (status === 'recovered' || status === 'refused') {
    return (
      <Bar icon="alert-circle" tint="warning" label={t(`recorder.bar.${status}`)} onPress={openProcessing} />
    );
  }
  const label = t(percent === null ? 'recorder.bar.waiting' : 'recorder.bar.uploading');
  return (
    <Bar icon="cloud-upload-outline" tint="council" label={label} onPress={openProcessing}>
      {percent !== null && (
        <Text variant="label" tint="council" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('recorder.processing.percent', { percent })}
        </Text>
      )}
    </Bar>
  );
}

function useCurrentRoute(): { name: string; params?: { meetingId?: string } } | undefined {
  const container = use(NavigationContainerRefContext);
  const subscribe = useCallback(
    (listener: () => void) => container?.addListener('state', listener) ?? (() => undefined),
    [container],
  );
  const name = useSyncExternalStore(subscribe, () => container?.getCurrentRoute()?.name);
  const params = useSyncExternalStore(subscribe, () => container?.getCurrentRoute()?.params);
  return name === undefined ? undefined : { name, params };
}

/** Above the tabs: leads to the running recording, or to one that has not reached the server. */
export function RecordingBar(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const route = useCurrentRoute();
  const { active } = useRecorder();
  const { uploader } = useRecordingControllers();
  const shownMeetingId = route?.name === 'Processing' ? route.params?.meetingId : undefined;
  const isElsewhere = ({ meetingId }: LocalRecording) => meetingId !== shownMeetingId;
  const unsent = useLocalRecordings().filter(
    (recording) => recording.status !== 'capturing' && isElsewhere(recording),
  );
  const nextUnsent = unsent.find(({ status }) => status !== 'refused') ?? unsent[0];
  const late = useStoreValue(uploader.lateRecordings).find(isElsewhere);

  if (active) return route?.name === 'Recorder' ? null : <ActiveBar active={active} />;
  if (late) {
    return (
      <Bar
        icon="information-circle"
        tint="warning"
        label={t('recorder.bar.late')}
        onPress={() => {
          uploader.dismissLateRecording(late.id);
          navigation.navigate('Processing', { meetingId: late.meetingId }, { pop: true });
        }}
      />
    );
  }
  return nextUnsent ? <UnsentBar recording={nextUnsent} /> : null;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
