import type { ReactElement } from 'react';

import { CheckIndicator } from './CheckIndicator';
import { RowContent, type RowContentProps, useRowStyles } from './RowContent';
import { Touchable } from './Touchable';

interface CheckRowProps extends Omit<RowContentProps, 'isDestructive'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

/** A row that toggles its checkbox when pressed anywhere. */
export function CheckRow({ isChecked, onChange, isDisabled, ...contentProps }: CheckRowProps): ReactElement {
  const styles = useRowStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <RowContent {...contentProps} />
      <CheckIndicator isChecked={isChecked} shape="square" />
    </Touchable>
  );
}
