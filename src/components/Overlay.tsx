import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createStyles } from '../theme';
import { KeyboardSafeView } from './KeyboardSafeView';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  /** Called for a press on the scrim, Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** The keyboard-safe modal and scrim behind Sheet and Dialog. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  const styles = useStyles();

  // The modal has no native transition, because iOS refuses to present one while another is animating out.
  return (
    <Modal
      aria-label={label}
      animationType="none"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onRequestClose()}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardSafeView>
          <View onAccessibilityEscape={onRequestClose} style={styles.content}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onRequestClose()}
              style={StyleSheet.absoluteFill}
            />
            {children}
          </View>
        </KeyboardSafeView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1 },
}));
