import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeaderButtonProps {
  label: string;
  /** Replaces the visible label, which remains the accessible name. */
  icon?: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A white icon or text button for the navigation header. */
export function HeaderButton({ label, icon, onPress, isDisabled }: HeaderButtonProps): ReactElement {
  if (icon) {
    return (
      <IconButton icon={icon} label={label} onPress={onPress} isDisabled={isDisabled} color="onHeader" />
    );
  }
  return (
    <Touchable aria-label={label} onPress={() => onPress()} isDisabled={isDisabled} style={styles.button}>
      <Text variant="title" color="onHeader" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.md },
});
