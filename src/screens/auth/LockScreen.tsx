import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Button, Notice } from '../../components';
import { useRecorder } from '../../lib/recording/hooks';
import { AuthPage } from './AuthPage';

/** Covers the whole window, including open sheets and dialogs. */
export function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useTranslation();
  const { active: activeRecording } = useRecorder();

  useEffect(() => Keyboard.dismiss(), []);

  const page = (
    <AuthPage title={t('auth.lock.title')} message={t('auth.lock.message')}>
      {activeRecording && <Notice icon="mic-outline" message={t('auth.lock.recording')} />}
      <Button icon="lock-open-outline" label={t('auth.lock.unlock')} onPress={onUnlock} />
    </AuthPage>
  );

  // iOS does not present a modal beside one that is open; Android stacks them in order of opening.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{page}</FullWindowOverlay>;
  }
  return (
    <Modal
      aria-label={t('auth.lock.title')}
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onUnlock}
    >
      {page}
    </Modal>
  );
}
