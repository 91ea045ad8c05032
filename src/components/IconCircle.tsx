import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type TintName, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tint?: TintName;
  size?: number;
  /** Sets the circle apart from the page, whose color is close to the neutral tint. */
  hasBorder?: boolean;
}

/** A decorative icon on a tinted circle. */
export function IconCircle({
  icon,
  tint = 'council',
  size = 32,
  hasBorder = false,
}: IconCircleProps): ReactElement {
  const { background: backgroundColor, border: borderColor } = useTheme().tints[tint];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor, borderColor, borderWidth: hasBorder ? 1 : 0 },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.53)} tint={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
