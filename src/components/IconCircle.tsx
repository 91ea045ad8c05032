import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type TintName, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tint?: TintName;
  size?: number;
}

/** A decorative icon on a tinted circle. */
export function IconCircle({ icon, tint = 'council', size = 32 }: IconCircleProps): ReactElement {
  const { tints } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tints[tint].background }]}>
      <Icon name={icon} size={Math.round(size * 0.53)} tint={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
