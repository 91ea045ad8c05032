import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

/** A button that shows only an icon. */
export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  size = 22,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} isDisabled={isDisabled} style={styles.button}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
