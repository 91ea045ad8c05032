import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { RowContent, type RowContentProps, useRowStyles } from './RowContent';
import { Touchable } from './Touchable';

interface RadioRowProps extends Omit<RowContentProps, 'isDestructive'> {
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
}

/** One of several exclusive choices, for a RowGroup with `role="radiogroup"`. */
export function RadioRow({ isSelected, onPress, isDisabled, ...contentProps }: RadioRowProps): ReactElement {
  const styles = useRowStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <RowContent {...contentProps} />
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={26}
        color={isSelected ? 'primary' : 'outline'}
      />
    </Touchable>
  );
}
