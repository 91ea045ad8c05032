import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import { layoutStyles } from './layoutStyles';
import { Snackbar } from './Snackbar';

const MESSAGE_DURATION_MS = 5_000;
const UNDO_DURATION_MS = 10_000;
const DEFAULT_TAB_BAR_HEIGHT = 56;

interface SnackbarMessage {
  text: string;
  onUndo?: () => void;
}

interface SnackbarControls {
  showMessage: (text: string) => void;
  showUndo: (text: string, onUndo: () => void) => void;
}

const SnackbarContext = createContext<SnackbarControls | null>(null);

/** The height that the snackbar covers above the tab bar; 0 while it is hidden. */
export const SnackbarHeightContext = createContext(0);

interface SnackbarProviderProps {
  children: ReactNode;
  /** The height of the tab bar, without the safe area inset. */
  bottomOffset?: number;
}

/** Shows one message at a time above the tab bar; a new message replaces the current one. */
export function SnackbarProvider({
  children,
  bottomOffset = DEFAULT_TAB_BAR_HEIGHT,
}: SnackbarProviderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [height, setHeight] = useState(0);
  const controls = useMemo<SnackbarControls>(
    () => ({
      showMessage: (text) => setMessage({ text }),
      showUndo: (text, onUndo) => setMessage({ text, onUndo }),
    }),
    [],
  );

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeout = setTimeout(
      () => setMessage(null),
      message.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [message]);

  function undoAction() {
    setMessage(null);
    message?.onUndo?.();
  }

  return (
    <SnackbarContext value={controls}>
      <SnackbarHeightContext value={message ? height : 0}>{children}</SnackbarHeightContext>
      {message && (
        <View
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={[layoutStyles.column, styles.container, { bottom: insets.bottom + bottomOffset }]}
        >
          <Snackbar
            text={message.text}
            onUndo={message.onUndo && undoAction}
            onDismiss={() => setMessage(null)}
          />
        </View>
      )}
    </SnackbarContext>
  );
}

/** Returns the functions that show a snackbar. Their identity is stable. */
export function useSnackbar(): SnackbarControls {
  const controls = use(SnackbarContext);
  if (!controls) throw new Error('useSnackbar requires a SnackbarProvider ancestor.');
  return controls;
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
});
