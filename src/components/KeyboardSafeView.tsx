import { type ComponentRef, type ReactElement, type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Fills its parent and shrinks above the keyboard, on iOS and on edge-to-edge Android. */
export function KeyboardSafeView({ children }: { children: ReactNode }): ReactElement {
  const containerRef = useRef<ComponentRef<typeof View>>(null);
  const [topOffset, setTopOffset] = useState(0);

  // KeyboardAvoidingView knows its position only within its parent, so it needs the height of what is above.
  function measureTopOffset() {
    containerRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTopOffset(pageY));
  }

  return (
    <View ref={containerRef} onLayout={measureTopOffset} style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={topOffset} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
