import { useEffect, useRef } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
const TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

interface SheetMotion {
  animatedStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Props for the view that drags the sheet. */
  dragHandlers: ViewProps;
}

/** Slides a sheet in, and calls `onDismiss` when it is dragged down by `DISMISS_DISTANCE`. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const offset = useSharedValue(ENTRY_OFFSET);
  const dragStartY = useRef(0);
  const animatedStyle = useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  return {
    animatedStyle,
    dragHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: ({ nativeEvent }) => {
        dragStartY.current = nativeEvent.pageY;
      },
      onResponderMove: ({ nativeEvent }) => offset.set(Math.max(0, nativeEvent.pageY - dragStartY.current)),
      onResponderTerminate: () => offset.set(withTiming(0, TIMING)),
      onResponderRelease: ({ nativeEvent }) => {
        offset.set(withTiming(0, TIMING));
        if (nativeEvent.pageY - dragStartY.current >= DISMISS_DISTANCE) onDismiss();
      },
    },
  };
}
